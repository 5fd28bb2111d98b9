import { useEffect, useState } from 'react';
import { useAdapters } from './appContexts';

/** The current time. Rerenders the calling component every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const { clock } = useAdapters();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
