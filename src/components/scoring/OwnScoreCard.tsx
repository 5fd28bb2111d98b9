import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Home } from '../../types/api';
import { formatHandicap, formatPoints, MISSING_VALUE } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { StatRow } from '../common/StatRow';

interface OwnScoreCardProps {
  home: Home;
}

export function OwnScoreCard({ home }: OwnScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const { baseline, baselineWeek, handicap, bestRun } = home;
  const adjusted = bestRun ? formatPoints(home.adjusted) : MISSING_VALUE;
  return (
    <Card variant="tinted">
      <CardHeader
        icon="person"
        title={t('scoring.ownScore.title')}
        accessory={
          baselineWeek !== null && (
            <AppText variant="label" color="primaryText">
              {t('common.baselineWeek', { week: baselineWeek })}
            </AppText>
          )
        }
      />
      <StatRow
        stats={[
          {
            label: t('scoring.ownScore.baseline'),
            value: baseline === null ? MISSING_VALUE : formatPoints(baseline),
          },
          { label: t('scoring.ownScore.handicap'), value: formatHandicap(handicap) },
          { label: t('scoring.ownScore.adjusted'), value: adjusted },
        ]}
      />
      <AppText variant="footnote" color="textSecondary" style={styles.arithmetic}>
        {bestRun
          ? t('scoring.ownScore.arithmetic', {
              rawScore: formatPoints(bestRun.rawScore),
              handicap,
              adjusted,
            })
          : t('scoring.ownScore.noRun')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  arithmetic: { textAlign: 'center' },
});
