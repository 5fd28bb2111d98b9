import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useUserSession } from './contextHooks';

/** Calls `effect` whenever the app becomes active, such as on a return from the system settings. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        runEffect();
      }
    });
    return () => subscription.remove();
  }, []);
}

/** A tab stays mounted, so returning to it does not by itself refetch a stale query. */
export function useRefetchOnScreenFocus(queryKey: QueryKey): void {
  const { queryClient } = useUserSession();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
