import type { Units } from '../types/api';

const UNITS_PER_MILE: Record<Units, number> = { mi: 1, km: 1.609344 };

export const MISSING_VALUE = '–';

export function convertMilesToUnits(distanceMi: number, units: Units): number {
  return distanceMi * UNITS_PER_MILE[units];
}

export function formatDistance(distanceMi: number, units: Units, decimalCount = 2): string {
  return `${convertMilesToUnits(distanceMi, units).toFixed(decimalCount)} ${units}`;
}

/** "27:54" or "1:02:05". Rounding comes first, so the seconds never read 60. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatPace(paceSecPerMi: number, units: Units): string {
  return `${formatDuration(paceSecPerMi / UNITS_PER_MILE[units])}/${units}`;
}

export function formatPoints(points: number): string {
  return points.toFixed(1);
}

/** "+2.1" or "−2.1". */
export function formatSignedPoints(points: number): string {
  return `${points < 0 ? '−' : '+'}${formatPoints(Math.abs(points))}`;
}

/** "+48", or "0" without a handicap. */
export function formatHandicap(handicap: number): string {
  return handicap > 0 ? `+${handicap}` : '0';
}
