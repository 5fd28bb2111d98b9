import { useClockSelector } from './useClockSelector';

export function useHasPassed(instant: string): boolean {
  return useClockSelector((now) => now >= new Date(instant));
}
