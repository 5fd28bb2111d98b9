import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { isHealthLinked, type HealthAccess } from '../../adapters/health/healthReader';
import type { User } from '../../types/api';
import { isMember } from '../../utils/membership';
import { fetchUser, saveHealthAccess } from '../api/accountApi';
import { queryKeys } from '../queryCache';

/** Reading and uploading runs require consent and a membership. */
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
  if (getCachedUser(queryClient)?.healthLinked !== healthLinked) {
    await saveHealthAccess(http, { healthLinked });
    // The response's other fields can predate a concurrent update of the user.
    queryClient.setQueryData<User>(queryKeys.user, (user) => user && { ...user, healthLinked });
  }
}
