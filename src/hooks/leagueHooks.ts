import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import {
  dismissRecap,
  fetchHistoryPage,
  fetchHome,
  fetchMatchup,
  reportName,
} from '../services/api/leagueApi';
import { queryKeys } from '../services/queryCache';
import type { HistoryPage, HistoryWeek, Home, Matchup, NameReport } from '../types/api';
import { useAdapters, useUserSession } from './contextHooks';

const MIN_HOME_REFETCH_DELAY_MS = 30_000;
const MAX_HOME_REFETCH_DELAY_MS = 10 * millisecondsInMinute;

/**
 * Home changes when the previous week closes and, later, at the run deadline. The minimum delay
 * repeats the request until the server has made that transition too.
 */
function calculateHomeRefetchDelayMs(home: Home, now: Date): number {
  const nextTransitionAt = home.previousWeek?.closesAt ?? home.runDeadlineAt;
  const remainingMs = Date.parse(nextTransitionAt) - now.getTime();
  return Math.min(Math.max(remainingMs, MIN_HOME_REFETCH_DELAY_MS), MAX_HOME_REFETCH_DELAY_MS);
}

export function useHomeQuery(): UseQueryResult<Home> {
  const { clock } = useAdapters();
  const { http } = useUserSession();
  return useQuery({
    queryKey: queryKeys.home,
    queryFn: () => fetchHome(http),
    refetchInterval: ({ state: { data: home } }) =>
      home ? calculateHomeRefetchDelayMs(home, clock.getNow()) : false,
  });
}

export function useMatchupQuery(weekId: string): UseQueryResult<Matchup> {
  const { http } = useUserSession();
  return useQuery({
    queryKey: queryKeys.matchup(weekId),
    queryFn: () => fetchMatchup(http, weekId),
  });
}

function selectHistoryWeeks({ pages }: InfiniteData<HistoryPage>): HistoryWeek[] {
  return pages.flatMap((page) => page.weeks);
}

export function useHistoryQuery(): UseInfiniteQueryResult<HistoryWeek[]> {
  const { http } = useUserSession();
  return useInfiniteQuery({
    queryKey: queryKeys.history,
    queryFn: ({ pageParam }) => fetchHistoryPage(http, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectHistoryWeeks,
  });
}

export function useDismissRecapMutation(weekId: string): UseMutationResult<void, Error, void> {
  const { http, queryClient } = useUserSession();
  return useMutation({
    mutationFn: () => dismissRecap(http, weekId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.home }),
  });
}

export function useReportNameMutation(weekId: string): UseMutationResult<void, Error, NameReport> {
  const { http, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (report: NameReport) => reportName(http, weekId, report),
    // The name is also masked in other weeks' matchups and in the recap.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.league }),
  });
}
