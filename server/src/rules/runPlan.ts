import { convertMicromilesToMiles, convertMilesToMicromiles } from './arithmetic.js';
import { calculatePaceSecPerMi, calculateRawScoreTenths, type RunMeasurement } from './rawScore.js';
import { isWithinDistanceAndPaceLimits } from './runStatus.js';

const UNITS_PER_MILE = { mi: 1, km: 1.609344 };

export type DistanceUnit = keyof typeof UNITS_PER_MILE;

/** A suggested run exactly as the app displays it: tenths of `unit` and whole seconds per `unit`. */
export interface RunPlan {
  unit: DistanceUnit;
  distanceTenths: number;
  paceSec: number;
}

export function convertPlanToMiles({ unit, distanceTenths, paceSec }: RunPlan): {
  distanceMi: number;
  paceSecPerMi: number;
} {
  return {
    distanceMi: distanceTenths / 10 / UNITS_PER_MILE[unit],
    paceSecPerMi: paceSec * UNITS_PER_MILE[unit],
  };
}

export function calculatePlanMicromiles(plan: RunPlan): number {
  return convertMilesToMicromiles(convertPlanToMiles(plan).distanceMi);
}

/**
 * The lowest raw score of a run that follows `plan`, whether its duration is rounded down or up to
 * whole seconds. It is 0 when either duration would not qualify.
 */
export function calculatePlanScoreTenths(plan: RunPlan): number {
  const distanceMicromiles = calculatePlanMicromiles(plan);
  const exactDurationSec = (plan.distanceTenths * plan.paceSec) / 10;
  const fasterRun = { distanceMicromiles, durationSec: Math.floor(exactDurationSec) };
  const slowerRun = { distanceMicromiles, durationSec: Math.ceil(exactDurationSec) };
  return isWithinDistanceAndPaceLimits(fasterRun) && isWithinDistanceAndPaceLimits(slowerRun)
    ? calculateRawScoreTenths(slowerRun)
    : 0;
}

/** The qualifying plan that is nearest to `run`, which must itself qualify. */
export function roundRunToPlan(run: RunMeasurement, unit: DistanceUnit): RunPlan {
  const tenthsPerMile = 10 * UNITS_PER_MILE[unit];
  const distanceTenths = Math.max(
    Math.round(convertMicromilesToMiles(run.distanceMicromiles) * tenthsPerMile),
    Math.ceil(tenthsPerMile),
  );
  const nearestPaceSec = Math.round(calculatePaceSecPerMi(run) / UNITS_PER_MILE[unit]);
  // At a pace limit, the nearest whole second per kilometer can lie just outside it.
  return [nearestPaceSec, nearestPaceSec + 1, nearestPaceSec - 1]
    .map((paceSec) => ({ unit, distanceTenths, paceSec }))
    .find((plan) => calculatePlanScoreTenths(plan) > 0)!;
}
