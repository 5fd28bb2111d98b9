import { convertMicromilesToMiles, convertMilesToMicromiles } from './arithmetic.js';
import { calculatePaceSecPerMi, calculateRawScoreTenths, type RunMeasurement } from './rawScore.js';
import {
  isWithinDistanceAndPaceLimits,
  MAX_PACE_SEC_PER_MI,
  MIN_PACE_SEC_PER_MI,
} from './runStatus.js';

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

/** The qualifying plan nearest to a counted run. Rounding alone could cross a limit in km. */
export function roundRunToPlan(run: RunMeasurement, unit: DistanceUnit): RunPlan {
  const unitsPerMile = UNITS_PER_MILE[unit];
  const tenthsPerMile = 10 * unitsPerMile;
  const distanceTenths = Math.round(
    convertMicromilesToMiles(run.distanceMicromiles) * tenthsPerMile,
  );
  const paceSec = Math.round(calculatePaceSecPerMi(run) / unitsPerMile);
  // The additional second keeps a duration that is rounded down within the limit.
  const minPaceSec = Math.ceil(MIN_PACE_SEC_PER_MI / unitsPerMile) + 1;
  const maxPaceSec = Math.floor(MAX_PACE_SEC_PER_MI / unitsPerMile);
  return {
    unit,
    distanceTenths: Math.max(distanceTenths, Math.ceil(tenthsPerMile)),
    paceSec: Math.min(Math.max(paceSec, minPaceSec), maxPaceSec),
  };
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
