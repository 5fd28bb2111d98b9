import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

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
