import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useUserSession } from './appContexts';

/** A tab stays mounted, so returning to it does not by itself refetch a stale query. */
export function useRefetchOnScreenFocus(queryKey: QueryKey): void {
  const { queryClient } = useUserSession();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
