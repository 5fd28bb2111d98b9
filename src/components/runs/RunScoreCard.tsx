import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Run } from '../../types/api';
import { formatPoints } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardFooterLink } from '../common/CardFooterLink';
import { CardHeader } from '../common/CardHeader';

interface RunScoreCardProps {
  run: Run;
}

/** Null for a run without a distance, which has no score. */
export function RunScoreCard({ run }: RunScoreCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (run.rawScore === null || run.scoreParts === null) {
    return null;
  }
  const rawScore = formatPoints(run.rawScore);
  return (
    <Card>
      {run.status === 'counted' ? (
        <CardHeader
          icon="flash"
          title={t('runs.score.title')}
          accessory={
            <AppText variant="largeTitle" color="primaryText">
              {rawScore}
            </AppText>
          }
        />
      ) : (
        <CardHeader icon="flash-outline" title={t('runs.score.excludedTitle')} />
      )}
      <AppText color="textSecondary">
        {t('runs.score.arithmetic', {
          distance: formatPoints(run.scoreParts.distance),
          pace: formatPoints(run.scoreParts.pace),
          rawScore,
        })}
      </AppText>
      <CardFooterLink
        label={t('scoring.title')}
        onPress={() => navigation.navigate('ScoringGuide')}
      />
    </Card>
  );
}
