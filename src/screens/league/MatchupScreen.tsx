import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { MatchupContent } from '../../components/matchup/MatchupContent';
import { SkeletonCard } from '../../components/skeleton/SkeletonCard';
import { SkeletonGroup } from '../../components/skeleton/SkeletonGroup';
import { SkeletonRows } from '../../components/skeleton/SkeletonRows';
import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useMatchupQuery } from '../../hooks/leagueHooks';
import type { RouteProps } from '../../navigation/routeParams';
import { hasErrorCode } from '../../services/api/requestError';

function MatchupSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonCard bodyHeight={36} />
      <SkeletonRows rowCount={5} />
      <SkeletonRows rowCount={5} />
    </SkeletonGroup>
  );
}

export function MatchupScreen({ route }: RouteProps<'Matchup'>): ReactElement {
  const { weekId } = route.params;
  const { t } = useTranslation();
  const { formatWeekId } = useDateFormatters();
  const matchupQuery = useMatchupQuery(weekId);
  const refreshControl = useSyncRefreshControl();
  return (
    <StackScreen
      title={t('matchup.title')}
      subtitle={t('common.weekOf', { date: formatWeekId(weekId) })}
    >
      <ScrollContent refreshControl={refreshControl}>
        {hasErrorCode(matchupQuery.error, 'notFound') ? (
          <EmptyState
            icon="people-outline"
            title={t('matchup.notFound.title')}
            message={t('matchup.notFound.message')}
          />
        ) : (
          <QueryContent query={matchupQuery} skeleton={<MatchupSkeleton />}>
            {(matchup) => <MatchupContent matchup={matchup} />}
          </QueryContent>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
