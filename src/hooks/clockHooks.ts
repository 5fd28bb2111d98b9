import { useSyncExternalStore } from 'react';
import { useAdapters } from './contextHooks';

const POLL_INTERVAL_MS = 10_000;

function subscribeToInterval(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the current time, and rerenders only when that value changes. */
export function useClockSelector<Value extends string | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  const { clock } = useAdapters();
  return useSyncExternalStore(subscribeToInterval, () => selectValue(clock.getNow()));
}

export function useHasPassed(instant: string): boolean {
  return useClockSelector((now) => now >= new Date(instant));
}
