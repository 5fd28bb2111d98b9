/** The margin that fills half of the bar: about one runner's adjusted score. */
const FULL_GAP_POINTS = 200;

/**
 * The filled share, from 0 to 1, of the leader's half of the gap bar. The square root keeps a gap
 * of a few points visible on a scale that extends to FULL_GAP_POINTS.
 */
export function calculateGapFraction(margin: number): number {
  return Math.min(1, Math.sqrt(Math.abs(margin) / FULL_GAP_POINTS));
}

export type AxisTicks = [top: number, middle: number, bottom: number];

/** Three evenly spaced integers that enclose `values`. */
export function calculateAxisTicks(values: readonly number[]): AxisTicks {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const middle = Math.round((minimum + maximum) / 2);
  const step = Math.ceil(Math.max(1, maximum - middle, middle - minimum));
  return [middle + step, middle, middle - step];
}
