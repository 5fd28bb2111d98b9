import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { HistoryList } from '../../components/history/HistoryList';
import { TabScreen } from '../../components/layout/TabScreen';
import { SkeletonCard } from '../../components/skeleton/SkeletonCard';
import { SkeletonGroup } from '../../components/skeleton/SkeletonGroup';
import { SkeletonRows } from '../../components/skeleton/SkeletonRows';
import { useHistoryQuery } from '../../hooks/leagueHooks';
import { useRefetchOnScreenFocus } from '../../hooks/lifecycleHooks';
import { queryKeys } from '../../services/queryCache';

function HistorySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonCard bodyHeight={150} />
      <SkeletonRows rowCount={4} />
    </SkeletonGroup>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const historyQuery = useHistoryQuery();
  useRefetchOnScreenFocus(queryKeys.history);
  return (
    <TabScreen title={t('common.tabs.history')}>
      <HistoryList
        query={historyQuery}
        placeholder={
          <QueryContent query={historyQuery} skeleton={<HistorySkeleton />}>
            {() => (
              <EmptyState
                icon="stats-chart-outline"
                title={t('history.empty.title')}
                message={t('history.empty.message')}
              />
            )}
          </QueryContent>
        }
      />
    </TabScreen>
  );
}
