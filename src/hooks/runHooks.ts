import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { hasErrorCode } from '../services/api/requestError';
import { fetchRun, fetchRunPage, hideRun, unhideRun } from '../services/api/runsApi';
import { queryKeys } from '../services/queryCache';
import type { Run, RunPage } from '../types/api';
import { useUserSession } from './contextHooks';

export type RunsQuery = UseInfiniteQueryResult<InfiniteData<RunPage>>;

const MAX_RESTORED_PAGE_COUNT = 3;

/** A refetch requests every cached page in turn, so a launch keeps only the newest pages. */
function trimCachedPages(queryClient: QueryClient): void {
  const state = queryClient.getQueryState<InfiniteData<RunPage>>(queryKeys.runs);
  if (state?.data && state.data.pages.length > MAX_RESTORED_PAGE_COUNT) {
    const pages = state.data.pages.slice(0, MAX_RESTORED_PAGE_COUNT);
    const pageParams = state.data.pageParams.slice(0, MAX_RESTORED_PAGE_COUNT);
    queryClient.setQueryData(
      queryKeys.runs,
      { pages, pageParams },
      { updatedAt: state.dataUpdatedAt },
    );
    // setQueryData clears a pending invalidation.
    void queryClient.invalidateQueries({ queryKey: queryKeys.runs });
  }
}

function useRunPagesQuery({ enabled }: { enabled: boolean }): RunsQuery {
  const { http } = useUserSession();
  return useInfiniteQuery({
    queryKey: queryKeys.runs,
    queryFn: ({ pageParam }) => fetchRunPage(http, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled,
  });
}

export function useRunsQuery(): RunsQuery {
  const { queryClient } = useUserSession();
  // A layout effect runs before the query's refetch on mount.
  useLayoutEffect(() => trimCachedPages(queryClient), [queryClient]);
  return useRunPagesQuery({ enabled: true });
}

/** Uses the list's copy of the run while that is newer, so a run opens at once and offline. */
export function useRunQuery(
  runId: string,
): Pick<UseQueryResult<Run>, 'data' | 'error' | 'refetch'> {
  const { http } = useUserSession();
  const listQuery = useRunPagesQuery({ enabled: false });
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: queryKeys.run(runId),
    queryFn: () => fetchRun(http, runId),
  });
  if (hasErrorCode(error, 'notFound')) {
    return { data: undefined, error, refetch };
  }
  const listedRun = listQuery.data?.pages
    .flatMap((page) => page.runs)
    .find(({ id }) => id === runId);
  const newestRun = listedRun && listQuery.dataUpdatedAt > dataUpdatedAt ? listedRun : data;
  return { data: newestRun, error, refetch };
}

export function useRunHiddenMutation(
  runId: string,
): UseMutationResult<Run, Error, { isHidden: boolean }> {
  const { http, queryClient } = useUserSession();
  return useMutation({
    mutationFn: ({ isHidden }) => (isHidden ? hideRun(http, runId) : unhideRun(http, runId)),
    onSuccess: (run) => {
      queryClient.setQueryData(queryKeys.run(runId), run);
      void queryClient.invalidateQueries({ queryKey: queryKeys.league });
    },
  });
}
