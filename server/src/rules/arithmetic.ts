// The rules calculate in integers: millionths of a mile, seconds and tenths of a point.
// Floating point misrounds real inputs, such as 3.19 mi in 1,760 s.

export const MICROMILES_PER_MILE = 1_000_000;
export const TENTHS_PER_POINT = 10;

export function convertMilesToMicromiles(distanceMi: number): number {
  return Math.round(distanceMi * MICROMILES_PER_MILE);
}

export function convertMicromilesToMiles(distanceMicromiles: number): number {
  return distanceMicromiles / MICROMILES_PER_MILE;
}

export function convertTenthsToPoints(tenths: number): number;
export function convertTenthsToPoints(tenths: number | null): number | null;
export function convertTenthsToPoints(tenths: number | null): number | null {
  return tenths === null ? null : tenths / TENTHS_PER_POINT;
}

/** Divides a non-negative safe integer by a positive one and rounds half up, exactly. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return remainder * 2 >= divisor ? quotient + 1 : quotient;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
