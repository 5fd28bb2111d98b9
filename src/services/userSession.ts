import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { Adapters } from '../adapters/adapters';
import type { StoredSession } from '../adapters/tokenStorage';
import { createHttpClient } from './api/httpClient';
import {
  createPersistOptions,
  createQueryClient,
  queryKeys,
  type PersistOptions,
} from './queryCache';
import { createRunSync, type RunSync } from './sync/runSync';
import { createUserStorage, type UserStorage } from './userStorage';

/** The services of one signed-in user. Nothing in it outlives the session or serves another user. */
export interface UserSession {
  http: AxiosInstance;
  storage: UserStorage;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  runSync: RunSync;
  /** Stops timers and subscriptions. Stored data is kept. */
  dispose(): void;
}

export function createUserSession(
  adapters: Adapters,
  { userId, sessionToken }: StoredSession,
  onTokenRejected: (errorCode: 'unauthenticated' | 'accountDeleted') => void,
): UserSession {
  const storage = createUserStorage(userId);
  const queryClient = createQueryClient();
  const http = createHttpClient({
    apiBaseUrl: adapters.apiBaseUrl,
    httpAdapter: adapters.httpAdapter,
    sessionToken,
    onSettled: (error) => {
      runSync.recordRequestResult(error);
      if (error?.code === 'unauthenticated' || error?.code === 'accountDeleted') {
        onTokenRejected(error.code);
      } else if (error?.code === 'membershipRequired') {
        void queryClient.invalidateQueries({ queryKey: queryKeys.user });
      }
    },
  });
  const runSync = createRunSync({ adapters, http, queryClient, storage });
  return {
    http,
    storage,
    queryClient,
    persistOptions: createPersistOptions(storage),
    runSync,
    dispose() {
      runSync.dispose();
      void queryClient.cancelQueries();
    },
  };
}
