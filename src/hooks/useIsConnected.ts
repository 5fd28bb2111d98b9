import { useEffect, useState } from 'react';
import { useAdapters } from './appContexts';

/** The phone's connectivity. Unlike the offline banner, it ignores failed requests. */
export function useIsConnected(): boolean {
  const { connectivity } = useAdapters();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
