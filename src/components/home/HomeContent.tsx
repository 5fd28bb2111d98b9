import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPassed } from '../../hooks/clockHooks';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Home } from '../../types/api';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { SettingsRow } from '../common/SettingsRow';
import { ReminderOfferCard } from '../reminders/ReminderOfferCard';
import { RejectedRunsNotice } from '../sync/RejectedRunsNotice';
import { BaselineProgressCard } from './BaselineProgressCard';
import { BestRunCard } from './BestRunCard';
import { MatchupCard } from './MatchupCard';
import { NoTeamCard } from './NoTeamCard';
import { RecapCard } from './RecapCard';
import { StatusCard } from './StatusCard';

interface HomeContentProps {
  home: Home;
}

/** The matchup and the status come first, so that a small phone shows both without scrolling. */
export function HomeContent({ home }: HomeContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatWeekdayTime } = useDateFormatters();
  // Only a cached response can describe a week that has ended.
  const hasWeekEnded = useHasPassed(home.runDeadlineAt);
  const { team, bestRun, baselineWeek, previousWeek, recap } = home;
  const isOnBreak = home.isParticipationPaused && team === null;
  return (
    <>
      {team ? <MatchupCard home={home} team={team} /> : <NoTeamCard home={home} />}
      {hasWeekEnded && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('home.weekEnded.title')}
          message={t('home.weekEnded.message')}
        />
      )}
      {!hasWeekEnded && !isOnBreak && <StatusCard home={home} />}
      <RejectedRunsNotice />
      {team && home.isParticipationPaused && (
        <Card variant="list">
          <SettingsRow
            icon="pause"
            label={t('home.break.upcomingTitle')}
            caption={t('home.break.upcomingMessage')}
            onPress={() => navigation.navigate('Participation')}
          />
        </Card>
      )}
      {previousWeek && !hasWeekEnded && (
        <Card variant="list">
          <SettingsRow
            icon="hourglass"
            label={t('home.previousWeek.title')}
            caption={t('home.previousWeek.message', {
              syncDeadline: formatWeekdayTime(previousWeek.closesAt),
            })}
            onPress={() => navigation.navigate('Matchup', { weekId: previousWeek.weekId })}
          />
        </Card>
      )}
      {baselineWeek !== null && <BaselineProgressCard baselineWeek={baselineWeek} />}
      {bestRun && (
        <BestRunCard bestRun={bestRun} handicap={home.handicap} adjusted={home.adjusted} />
      )}
      {recap && !hasWeekEnded && <RecapCard key={recap.weekId} recap={recap} />}
      <ReminderOfferCard />
      <Card variant="list">
        <SettingsRow
          icon="calculator"
          label={t('scoring.title')}
          caption={t('home.scoringGuideMessage')}
          onPress={() => navigation.navigate('ScoringGuide')}
        />
      </Card>
    </>
  );
}
