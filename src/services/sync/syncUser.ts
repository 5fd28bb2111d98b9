import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { isHealthLinked, type HealthAccess } from '../../adapters/health/healthReader';
import type { User } from '../../types/api';
import { isMember } from '../../utils/membership';
import { fetchUser, saveHealthAccess } from '../api/accountApi';
import { queryKeys } from '../queryCache';

/** Nothing is read or uploaded for any other user. */
export function canSyncRuns(user: User | undefined): boolean {
  return user !== undefined && user.healthConsentAt !== null && isMember(user);
}

export function getCachedUser(queryClient: QueryClient): User | undefined {
  return queryClient.getQueryData<User>(queryKeys.user);
}

/** Fetches a stale or absent user. A failure keeps the cached one, so sync also queues offline. */
export function prefetchUser(http: AxiosInstance, queryClient: QueryClient): Promise<void> {
  return queryClient.prefetchQuery({ queryKey: queryKeys.user, queryFn: () => fetchUser(http) });
}

export async function updateHealthLinked(
  http: AxiosInstance,
  queryClient: QueryClient,
  healthAccess: HealthAccess,
): Promise<void> {
  const healthLinked = isHealthLinked(healthAccess);
  if (getCachedUser(queryClient)?.healthLinked === healthLinked) {
    return;
  }
  // The update also asserts consent, so it must not follow a withdrawal that the cache lacks:
  // one made on another phone, or one whose mutation is still in flight.
  const currentUser = await fetchUser(http);
  if (
    canSyncRuns(currentUser) &&
    canSyncRuns(getCachedUser(queryClient)) &&
    queryClient.isMutating() === 0
  ) {
    await saveHealthAccess(http, { hasConsent: true, healthLinked });
    queryClient.setQueryData<User>(queryKeys.user, (user) => user && { ...user, healthLinked });
  }
}
