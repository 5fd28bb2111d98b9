import { subMinutes } from 'date-fns/subMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../hooks/accountHooks';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { i18n } from '../../i18n';
import { spacing } from '../../theme';
import type { Home } from '../../types/api';
import { formatPoints } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RunTargetList } from './RunTargetList';

interface StatusCardProps {
  home: Home;
}

function describeTeamNeed({ teamNeed, bestRun, team, opponent, margin }: Home): string | null {
  if (teamNeed === 'fourthRunner' && !bestRun) {
    return i18n.t('home.teamNeed.fourthRunnerSelf');
  }
  if (teamNeed) {
    return i18n.t(`home.teamNeed.${teamNeed}`);
  }
  const isLeading = margin !== null && margin > 0;
  if (isLeading && team && opponent && opponent.scoringRunCount < team.scoringRunCount) {
    return i18n.t('home.status.opponentHasFewerRuns', { count: opponent.scoringRunCount });
  }
  return null;
}

export function StatusCard({ home }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useUser();
  const { formatWeekdayTime } = useDateFormatters();
  const { status, team, bestRun, runTargets, teamNeed } = home;
  // A runner who is waiting for a team is also told that no run has qualified yet.
  const statusKind = bestRun ? status.kind : 'noQualifyingRun';
  const teamNeedText = describeTeamNeed(home);
  return (
    <Card variant="tinted" style={styles.card}>
      <AppText variant="tag" color="primaryText" style={styles.heading}>
        {t(team ? 'home.status.teamHeading' : 'home.status.soloHeading')}
      </AppText>
      <AppText variant="title" role="heading" aria-live="polite">
        {t(`home.status.title.${statusKind}`, {
          points: formatPoints(status.pointDifference ?? 0),
        })}
      </AppText>
      {teamNeedText && <AppText style={styles.teamNeed}>{teamNeedText}</AppText>}
      <RunTargetList targets={runTargets.filter((target) => !target.takesLead)} />
      <RunTargetList targets={runTargets.filter((target) => target.takesLead)} />
      {runTargets.length === 0 && (
        <AppText color="textSecondary">
          {teamNeed
            ? t('home.status.hint.noLeadTarget')
            : t(`home.status.hint.${statusKind}`, {
                distance: t(`scoring.minimumDistance.${units}`),
              })}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.deadlines}>
        {t('home.deadlines', {
          // Monday at 00:00 is easy to misread as Monday night, so the last minute is shown.
          runDeadline: formatWeekdayTime(subMinutes(home.runDeadlineAt, 1)),
          syncDeadline: formatWeekdayTime(home.closesAt),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.lg },
  heading: { letterSpacing: 0.8, textTransform: 'uppercase' },
  teamNeed: { fontWeight: '600' },
  deadlines: { marginTop: spacing.xs },
});
