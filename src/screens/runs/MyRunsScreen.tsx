import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { RunList } from '../../components/runs/RunList';
import { SyncHelpLink } from '../../components/runs/SyncHelpLink';
import { SkeletonGroup } from '../../components/skeleton/SkeletonGroup';
import { SkeletonRows } from '../../components/skeleton/SkeletonRows';
import { SyncButton } from '../../components/sync/SyncButton';
import { useHealthStoreName } from '../../hooks/healthHooks';
import { useRefetchOnScreenFocus } from '../../hooks/lifecycleHooks';
import { useRunsQuery } from '../../hooks/runHooks';
import { queryKeys } from '../../services/queryCache';

function MyRunsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={3} />
      <SkeletonRows rowCount={3} />
    </SkeletonGroup>
  );
}

export function MyRunsScreen(): ReactElement {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  const runsQuery = useRunsQuery();
  useRefetchOnScreenFocus(queryKeys.runs);
  return (
    <TabScreen title={t('common.tabs.runs')} accessory={<SyncButton />}>
      <RunList
        query={runsQuery}
        placeholder={
          <QueryContent query={runsQuery} skeleton={<MyRunsSkeleton />}>
            {() => (
              <EmptyState
                icon="footsteps-outline"
                title={t('runs.empty.title')}
                message={t('runs.empty.message', { storeName })}
              >
                <SyncHelpLink />
              </EmptyState>
            )}
          </QueryContent>
        }
      />
    </TabScreen>
  );
}
