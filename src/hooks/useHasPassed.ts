import { useSyncExternalStore } from 'react';
import { useAdapters } from './appContexts';

const POLL_INTERVAL_MS = 10_000;

function subscribeToInterval(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Whether `instant` has passed. Unlike useNow, it rerenders only when the answer changes. */
export function useHasPassed(instant: string): boolean {
  const { clock } = useAdapters();
  return useSyncExternalStore(subscribeToInterval, () => clock.getNow() >= new Date(instant));
}
