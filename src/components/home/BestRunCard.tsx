import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/accountHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Home } from '../../types/api';
import {
  formatDistance,
  formatHandicap,
  formatPace,
  formatPoints,
  formatSignedPoints,
} from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardFooterLink } from '../common/CardFooterLink';
import { CardHeader } from '../common/CardHeader';
import { StatRow } from '../common/StatRow';

interface BestRunCardProps {
  bestRun: NonNullable<Home['bestRun']>;
  handicap: number;
  adjusted: number;
}

export function BestRunCard({ bestRun, handicap, adjusted }: BestRunCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { units } = useUser();
  const { baselineDifference } = bestRun;
  return (
    <Card>
      <CardHeader
        icon="flash"
        title={t('home.bestRun.title')}
        accessory={
          baselineDifference !== null && (
            <AppText variant="label" color={baselineDifference > 0 ? 'successText' : 'textCaption'}>
              {t('home.bestRun.onBaseline', { points: formatSignedPoints(baselineDifference) })}
            </AppText>
          )
        }
      />
      <StatRow
        stats={[
          { label: t('home.bestRun.rawScore'), value: formatPoints(bestRun.rawScore) },
          { label: t('home.bestRun.handicap'), value: formatHandicap(handicap) },
          { label: t('home.bestRun.adjusted'), value: formatPoints(adjusted) },
        ]}
      />
      <CardFooterLink
        label={t('home.run', {
          distance: formatDistance(bestRun.distanceMi, units),
          pace: formatPace(bestRun.paceSecPerMi, units),
        })}
        onPress={() => navigation.navigate('RunDetail', { runId: bestRun.id })}
      />
    </Card>
  );
}
