import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import { hasErrorCode } from './api/requestError';
import type { UserStorage } from './userStorage';

/** The library's defaults (5 minutes in memory, 24 hours on disk) are too short for offline use. */
const CACHE_MAX_AGE_MS = 14 * millisecondsInDay;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
/** A stored cache of another version is discarded. Increase it when a response changes shape. */
const CACHE_FORMAT_VERSION = '1';
/** The cache is one stored value, and Android cannot read a value of more than 2 MB. */
const MAX_PERSISTED_PAGE_COUNT = 5;

export const queryKeys = {
  user: ['user'],
  /** The prefix of every query that a synced or hidden run can change. */
  league: ['league'],
  home: ['league', 'home'],
  history: ['league', 'history'],
  runs: ['league', 'runs'],
  run: (runId: string): string[] => ['league', 'run', runId],
  matchup: (weekId: string): string[] => ['league', 'matchup', weekId],
};

export type PersistOptions = PersistQueryClientProviderProps['persistOptions'];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // By default an offline request pauses. It must fail, so that a screen can say so.
      queries: {
        networkMode: 'always',
        gcTime: CACHE_MAX_AGE_MS,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'serviceUnavailable'),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function limitPageCount(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/**
 * Only server data is persisted: a restored copy of local data can be older than its source.
 * Unlike the default, this keeps the data of a query whose refetch failed.
 */
function shouldPersistQuery(query: Query): boolean {
  const isServerQuery = [queryKeys.user, queryKeys.league].some((queryKey) =>
    matchQuery({ queryKey }, query),
  );
  return isServerQuery && query.state.data !== undefined;
}

export function createPersistOptions(storage: UserStorage): PersistOptions {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queryCache' }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      serializeData: limitPageCount,
    },
  };
}
