import type { ReactElement } from 'react';
import { QueryContent } from '../../components/common/QueryContent';
import { Wordmark } from '../../components/common/Wordmark';
import { HomeContent } from '../../components/home/HomeContent';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { SkeletonCard } from '../../components/skeleton/SkeletonCard';
import { SkeletonGroup } from '../../components/skeleton/SkeletonGroup';
import { ReconnectCard } from '../../components/sync/ReconnectCard';
import { SyncButton } from '../../components/sync/SyncButton';
import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import { useHomeQuery } from '../../hooks/leagueHooks';
import { useRefetchOnScreenFocus } from '../../hooks/lifecycleHooks';
import { queryKeys } from '../../services/queryCache';

function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonCard bodyHeight={84} />
      <SkeletonCard bodyHeight={120} />
      <SkeletonCard bodyHeight={36} />
    </SkeletonGroup>
  );
}

export function HomeScreen(): ReactElement {
  const homeQuery = useHomeQuery();
  const refreshControl = useSyncRefreshControl();
  useRefetchOnScreenFocus(queryKeys.home);
  return (
    <TabScreen title={<Wordmark variant="largeTitle" />} accessory={<SyncButton />}>
      <ScrollContent refreshControl={refreshControl}>
        <ReconnectCard />
        <QueryContent query={homeQuery} skeleton={<HomeSkeleton />}>
          {(home) => <HomeContent home={home} />}
        </QueryContent>
      </ScrollContent>
    </TabScreen>
  );
}
