import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  readPreferences,
  updatePreferences,
  type UserPreferences,
} from '../services/userPreferences';
import { useUserSession } from './contextHooks';

const PREFERENCES_QUERY_KEY = ['preferences'];

export function usePreferencesQuery(): UseQueryResult<UserPreferences> {
  const { storage } = useUserSession();
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: () => readPreferences(storage),
    // Only usePreferencesMutation changes the stored value, and it updates this query.
    staleTime: Infinity,
  });
}

export function usePreferencesMutation(): UseMutationResult<
  UserPreferences,
  Error,
  Partial<UserPreferences>
> {
  const { storage, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (update: Partial<UserPreferences>) => updatePreferences(storage, update),
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences),
  });
}
