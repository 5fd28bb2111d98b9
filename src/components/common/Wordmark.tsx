import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextVariant } from '../../theme';
import { AppText } from './AppText';

interface WordmarkProps {
  variant: TextVariant;
}

export function Wordmark({ variant }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant={variant} role="heading" numberOfLines={1} adjustsFontSizeToFit>
      {t('common.wordmark.first')}{' '}
      <AppText variant={variant} color="primaryText">
        {t('common.wordmark.second')}
      </AppText>
    </AppText>
  );
}
