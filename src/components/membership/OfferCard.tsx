import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Offer } from '../../adapters/billing/billing';
import { useAdapters } from '../../hooks/contextHooks';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

interface OfferCardProps {
  offer: Offer;
}

/** App Review requires the billed amount to be more prominent than the trial. */
export function OfferCard({ offer }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useAdapters().billing;
  const { displayPrice: price, trialPeriod } = offer;
  const trialLength =
    trialPeriod &&
    t(`membership.offer.trialLength.${trialPeriod.unit}`, { count: trialPeriod.count });
  const billingTerms = trialLength
    ? t('membership.offer.trialTerms', { trialLength, price })
    : t('membership.offer.paidTerms', { price });

  return (
    <Card variant="tinted" style={styles.card} accessible>
      <View style={styles.header}>
        <AppText variant="rowTitle">{t('membership.offer.name')}</AppText>
        {trialLength !== null && (
          <Badge tone="emphatic" label={t('membership.offer.trialBadge', { trialLength })} />
        )}
      </View>
      <View style={styles.priceRow}>
        <AppText variant="headline" numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </AppText>
        <AppText variant="rowTitle" color="textSecondary">
          {t('membership.offer.perMonth')}
        </AppText>
      </View>
      <AppText variant="footnote" color="textSecondary">
        {billingTerms} {t(`membership.offer.cancellation.${store}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
