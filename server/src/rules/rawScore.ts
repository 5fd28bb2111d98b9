import { divideHalfUp, MICROMILES_PER_MILE } from './arithmetic.js';

export interface RunMeasurement {
  distanceMicromiles: number;
  durationSec: number;
}

/** A mile earns 10 points, so 10,000 micromiles earn a tenth of a point. */
const MICROMILES_PER_TENTH = 10_000;
const PACE_FACTOR_SEC = 6000;

export function calculatePaceSecPerMi(run: RunMeasurement): number {
  return (run.durationSec * MICROMILES_PER_MILE) / run.distanceMicromiles;
}

/**
 * rawScore = 10 × miles + 60,000 ÷ pace. With pace = duration ÷ miles, that is
 * 10 × miles × (duration + 6,000) ÷ duration, which needs only one division.
 */
export function calculateRawScoreTenths({
  distanceMicromiles,
  durationSec,
}: RunMeasurement): number {
  return divideHalfUp(
    distanceMicromiles * (durationSec + PACE_FACTOR_SEC),
    MICROMILES_PER_TENTH * durationSec,
  );
}

/** The pace part is the remainder, so the two parts always add up to the raw score. */
export function calculateScoreParts(run: RunMeasurement): {
  distanceTenths: number;
  paceTenths: number;
} {
  const distanceTenths = divideHalfUp(run.distanceMicromiles, MICROMILES_PER_TENTH);
  return { distanceTenths, paceTenths: calculateRawScoreTenths(run) - distanceTenths };
}
