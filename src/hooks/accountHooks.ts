import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import {
  fetchUser,
  saveHealthAccess,
  saveParticipation,
  saveProfile,
} from '../services/api/accountApi';
import { queryKeys } from '../services/queryCache';
import type { HealthAccessUpdate, ParticipationUpdate, ProfileUpdate, User } from '../types/api';
import { useSessionManager, useUserSession } from './contextHooks';

export function useUserQuery(): UseQueryResult<User> {
  const { http } = useUserSession();
  return useQuery({
    queryKey: queryKeys.user,
    queryFn: () => fetchUser(http),
    // A screen mounts this hook for a current user. nextAssignmentWeekId changes with time alone.
    refetchOnMount: 'always',
  });
}

/** The signed-in user, from the cache. The navigator loads it before it shows any screen. */
export function useUser(): User {
  const { http } = useUserSession();
  const { data: user } = useQuery({
    queryKey: queryKeys.user,
    queryFn: () => fetchUser(http),
    enabled: false,
  });
  if (!user) {
    throw new Error('useUser was called before the user query had data');
  }
  return user;
}

function useUserMutation<Update>(
  saveUpdate: (http: AxiosInstance, update: Update) => Promise<User>,
): UseMutationResult<User, Error, Update> {
  const { http, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (update: Update) => saveUpdate(http, update),
    onSuccess: async (user) => {
      // A GET /me that started before the update would overwrite its result.
      await queryClient.cancelQueries({ queryKey: queryKeys.user });
      queryClient.setQueryData(queryKeys.user, user);
      void queryClient.invalidateQueries({ queryKey: queryKeys.league });
    },
  });
}

export function useProfileMutation(): UseMutationResult<User, Error, ProfileUpdate> {
  return useUserMutation(saveProfile);
}

export function useHealthAccessMutation(): UseMutationResult<User, Error, HealthAccessUpdate> {
  return useUserMutation(saveHealthAccess);
}

export function useParticipationMutation(): UseMutationResult<User, Error, ParticipationUpdate> {
  return useUserMutation(saveParticipation);
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const { deleteAccount } = useSessionManager();
  const userSession = useUserSession();
  return useMutation({ mutationFn: () => deleteAccount(userSession) });
}
