import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillingStoreName } from '../../hooks/membershipHooks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SkeletonBlock } from '../skeleton/SkeletonBlock';
import { SkeletonGroup } from '../skeleton/SkeletonGroup';

interface OfferPlaceholderProps {
  isConnected: boolean;
  isLoading: boolean;
  onRetry: () => void;
}

/** Replaces OfferCard while the store's price is unknown. */
export function OfferPlaceholder({
  isConnected,
  isLoading,
  onRetry,
}: OfferPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const storeName = useBillingStoreName();

  if (isConnected && isLoading) {
    return (
      <Card>
        <SkeletonGroup>
          <SkeletonBlock width="55%" height={18} />
          <SkeletonBlock width="45%" height={44} />
          <SkeletonBlock />
          <SkeletonBlock width="80%" />
        </SkeletonGroup>
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="rowTitle">{t('membership.offer.name')}</AppText>
      <AppText color="textSecondary">
        {isConnected
          ? t('membership.offer.loadFailed', { storeName })
          : t('membership.offer.offline')}
      </AppText>
      {isConnected && (
        <Button label={t('common.retry')} variant="tonal" isCompact onPress={onRetry} />
      )}
    </Card>
  );
}
