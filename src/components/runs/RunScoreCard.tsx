import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Run } from '../../types/api';
import { formatPoints } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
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
  const isCounted = run.status === 'counted';
  return (
    <Card>
      <CardHeader
        icon="flash"
        title={t(isCounted ? 'runs.score.title' : 'runs.score.excludedTitle')}
      />
      <AppText variant="heading" color={isCounted ? 'textPrimary' : 'textSecondary'}>
        {t('runs.score.arithmetic', {
          distance: formatPoints(run.scoreParts.distance),
          pace: formatPoints(run.scoreParts.pace),
          rawScore: formatPoints(run.rawScore),
        })}
      </AppText>
      <Button
        label={t('scoring.title')}
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('ScoringGuide')}
      />
    </Card>
  );
}
