import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { AppText } from '../common/AppText';

interface DisplayNameCounterProps {
  displayName: string;
}

/** For display only. The server enforces the limit. */
const MAX_LENGTH = 24;

export function DisplayNameCounter({ displayName }: DisplayNameCounterProps): ReactElement {
  const { t } = useTranslation();
  const length = countGraphemes(displayName.trim().replace(/\s+/g, ' '));
  return (
    <AppText variant="footnote" color={length > MAX_LENGTH ? 'errorText' : 'textCaption'}>
      {t('profile.displayName.counter', { length, maxLength: MAX_LENGTH })}
    </AppText>
  );
}
