import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  dismissRecap,
  fetchHistoryPage,
  fetchHome,
  fetchMatchup,
  reportName,
} from '../services/api/leagueApi';
import { queryKeys } from '../services/queryCache';
import type { HistoryPage, HistoryWeek, Home, Matchup, NameReport } from '../types/api';
import { useUserSession } from './appContexts';

export function useHomeQuery(): UseQueryResult<Home> {
  const { http } = useUserSession();
  return useQuery({ queryKey: queryKeys.home, queryFn: () => fetchHome(http) });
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
