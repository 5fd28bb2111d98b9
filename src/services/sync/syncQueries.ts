import type { QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../api/requestError';
import { queryKeys } from '../queryCache';

export async function refetchQueries(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.user }),
    queryClient.invalidateQueries({ queryKey: queryKeys.league }),
  ]);
}

export async function refetchAfterUpload(queryClient: QueryClient): Promise<void> {
  // Invalidation does not cancel a query's first fetch, whose response can predate the upload.
  await queryClient.cancelQueries({ queryKey: queryKeys.league });
  await refetchQueries(queryClient);
}

/** Waits for a Home request in flight. Rejects if the latest one failed with a transient error. */
export async function waitForHome(queryClient: QueryClient): Promise<void> {
  await queryClient.refetchQueries(
    { queryKey: queryKeys.home, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  const error = queryClient.getQueryState(queryKeys.home)?.error;
  if (error && isTransientError(error)) {
    throw error;
  }
}
