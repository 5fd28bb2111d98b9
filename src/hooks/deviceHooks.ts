import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAdapters } from './contextHooks';

const MIN_REGULAR_WIDTH = 360;

/** The phone's connectivity. Unlike the offline banner, it ignores failed requests. */
export function useIsConnected(): boolean {
  const { connectivity } = useAdapters();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}

/** True on a narrow window, and on a wider one with a large `fontScale`. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
