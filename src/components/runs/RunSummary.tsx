import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/accountHooks';
import { useHealthStoreName } from '../../hooks/healthHooks';
import { spacing } from '../../theme';
import type { Run } from '../../types/api';
import { formatDistance, formatDistanceValue } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Separator } from '../common/Separator';
import { StatRow } from '../common/StatRow';
import { buildRunStats } from './runText';

interface RunSummaryProps {
  run: Run;
}

/** What the health store recorded. */
export function RunSummary({ run }: RunSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useUser();
  const healthStoreName = useHealthStoreName();
  const stats = buildRunStats(
    run,
    run.avgHeartRate === null ? ['duration', 'pace'] : ['duration', 'pace', 'heartRate'],
    units,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        {run.distanceMi !== null && (
          <View
            accessible
            aria-label={`${t('runs.stats.distance')}: ${formatDistance(run.distanceMi, units)}`}
            style={styles.distance}
          >
            <AppText variant="display">{formatDistanceValue(run.distanceMi, units)}</AppText>
            <AppText variant="heading" color="textCaption">
              {units}
            </AppText>
          </View>
        )}
        <AppText variant="footnote" color="textSecondary" numberOfLines={2} style={styles.source}>
          {t('runs.detail.source', { sourceName: run.sourceName.trim() || healthStoreName })}
        </AppText>
      </View>
      <Separator />
      <StatRow stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  headline: { marginBottom: spacing.xs },
  distance: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  source: { textAlign: 'center' },
});
