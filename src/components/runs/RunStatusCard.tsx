import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../hooks/accountHooks';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useHealthStoreName } from '../../hooks/healthHooks';
import { spacing } from '../../theme';
import type { Run } from '../../types/api';
import { formatPace } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RunTagBadge } from './RunTagBadge';
import { getRunTag } from './runText';

interface RunStatusCardProps {
  run: Run;
}

// Quoted in the explanations only. The server applies these limits.
const FASTEST_PACE_SEC_PER_MI = 180;
const SLOWEST_PACE_SEC_PER_MI = 1200;
const FLAG_PACE_SEC_PER_MI = 600;

/** Whether the run counts. If it does not, the reason and what the runner can do. */
export function RunStatusCard({ run }: RunStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useUser();
  const { formatWeekdayTime } = useDateFormatters();
  const storeName = useHealthStoreName();
  const tag = getRunTag(run);
  const outcome = run.statusReason ?? tag;
  return (
    <Card style={styles.card}>
      <RunTagBadge tag={tag} />
      <AppText variant="heading" role="heading">
        {t([`runs.outcomes.${outcome}.title`, `runs.outcomes.${tag}.title`])}
      </AppText>
      <AppText color="textSecondary">
        {t([`runs.outcomes.${outcome}.message`, `runs.outcomes.${tag}.message`], {
          storeName,
          minimumDistance: t(`scoring.minimumDistance.${units}`),
          fastestPace: formatPace(FASTEST_PACE_SEC_PER_MI, units),
          slowestPace: formatPace(SLOWEST_PACE_SEC_PER_MI, units),
          flagPace: formatPace(FLAG_PACE_SEC_PER_MI, units),
          closesAt: formatWeekdayTime(run.closesAt),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.sm },
});
