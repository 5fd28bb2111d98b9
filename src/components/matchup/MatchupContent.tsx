import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import type { Matchup } from '../../types/api';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { ReportNameDialog, type ReportTarget } from './ReportNameDialog';
import { Roster } from './Roster';
import { TotalsCard } from './TotalsCard';

interface MatchupContentProps {
  matchup: Matchup;
}

export function MatchupContent({ matchup }: MatchupContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayTime } = useDateFormatters();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const { weekId, weekState, closesAt, team, opponent } = matchup;
  const isWeekFinal = weekState === 'final';
  return (
    <>
      <TotalsCard matchup={matchup} />
      {weekState === 'closing' && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('matchup.closing.title')}
          message={t('matchup.closing.message', { syncDeadline: formatWeekdayTime(closesAt) })}
        />
      )}
      <Roster team={team} isWeekFinal={isWeekFinal} onReport={setReportTarget} />
      {opponent && <Roster team={opponent} isWeekFinal={isWeekFinal} onReport={setReportTarget} />}
      <AppText variant="caption" color="textCaption" style={styles.hint}>
        {t('matchup.report.hint')}
      </AppText>
      {reportTarget && (
        <ReportNameDialog
          weekId={weekId}
          target={reportTarget}
          onClose={() => setReportTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
