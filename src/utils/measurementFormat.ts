import type { Units } from '../types/api';

const UNITS_PER_MILE: Record<Units, number> = { mi: 1, km: 1.609344 };

/** The server compares the one-mile minimum at three decimals. */
const MIN_QUALIFYING_DISTANCE_MI = 0.9995;
const MAX_TOO_SHORT_DISTANCE: Record<Units, number> = { mi: 0.99, km: 1.6 };

export const MISSING_VALUE = '–';

/** "3.10". A too-short run is never rounded up to the minimum, "1.00" mi or "1.61" km. */
export function formatDistanceValue(distanceMi: number, units: Units, decimalCount = 2): string {
  const distance = distanceMi * UNITS_PER_MILE[units];
  const isTooShort = distanceMi < MIN_QUALIFYING_DISTANCE_MI;
  const displayedDistance = isTooShort
    ? Math.min(distance, MAX_TOO_SHORT_DISTANCE[units])
    : distance;
  return displayedDistance.toFixed(decimalCount);
}

/** "3.10 mi" */
export function formatDistance(distanceMi: number, units: Units, decimalCount?: number): string {
  return `${formatDistanceValue(distanceMi, units, decimalCount)} ${units}`;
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
