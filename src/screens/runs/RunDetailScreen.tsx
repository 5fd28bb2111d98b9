import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/common/QueryContent';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { HideRunControl } from '../../components/runs/HideRunControl';
import { RunScoreCard } from '../../components/runs/RunScoreCard';
import { RunStatusCard } from '../../components/runs/RunStatusCard';
import { RunSummary } from '../../components/runs/RunSummary';
import { SkeletonCard } from '../../components/skeleton/SkeletonCard';
import { SkeletonGroup } from '../../components/skeleton/SkeletonGroup';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useRunQuery } from '../../hooks/runHooks';
import type { RouteProps } from '../../navigation/routeParams';

function RunDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonCard bodyHeight={120} />
      <SkeletonCard bodyHeight={64} />
      <SkeletonCard bodyHeight={64} />
    </SkeletonGroup>
  );
}

export function RunDetailScreen({ route }: RouteProps<'RunDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useDateFormatters();
  const runQuery = useRunQuery(route.params.runId);
  const startAt = runQuery.data?.startAt;
  return (
    <StackScreen
      title={t(`runs.detail.title.${runQuery.data?.type ?? 'unknown'}`)}
      subtitle={
        startAt &&
        t('runs.detail.dateAndTime', { date: formatLongDate(startAt), time: formatTime(startAt) })
      }
    >
      <ScrollContent>
        <QueryContent query={runQuery} skeleton={<RunDetailSkeleton />}>
          {(run) => (
            <>
              <RunSummary run={run} />
              <RunStatusCard run={run} />
              <RunScoreCard run={run} />
              <HideRunControl run={run} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
