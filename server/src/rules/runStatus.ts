import { MICROMILES_PER_MILE } from './arithmetic.js';
import { calculateRawScoreTenths, type RunMeasurement } from './rawScore.js';
import type { WeekId } from './weeks.js';

/** One mile at three decimals: treadmills store a mile as 1,609 m, which is 0.999786 mi. */
const MIN_DISTANCE_MICROMILES = 999_500;
const MIN_PACE_SEC_PER_MI = 180;
const MAX_PACE_SEC_PER_MI = 1200;
const FLAG_HEART_RATE_BPM = 80;
const FLAG_PACE_SEC_PER_MI = 600;

export const RUN_TYPES = ['outdoor', 'treadmill'] as const;
export const RUN_STATUSES = ['counted', 'tooShort', 'flagged', 'hidden', 'ineligible'] as const;
export const RUN_STATUS_REASONS = [
  'duplicate',
  'manualEntry',
  'noDistance',
  'paceOutOfRange',
  'lowHeartRate',
  'weekFinal',
] as const;

/** What the health store reported about a run, and the week that the run belongs to. */
export interface RunRecord {
  id: string;
  weekId: WeekId;
  startAt: Date;
  endAt: Date;
  type: (typeof RUN_TYPES)[number];
  /** Positive, or null without a distance. */
  distanceMicromiles: number | null;
  durationSec: number;
  /** Positive, or null without a heart rate. */
  avgHeartRate: number | null;
  isManualEntry: boolean;
  sourceName: string;
}

interface RunClassification {
  status: (typeof RUN_STATUSES)[number];
  statusReason: (typeof RUN_STATUS_REASONS)[number] | null;
}

export interface ScoredRun extends RunRecord, RunClassification {
  /** Null without a distance. */
  rawScoreTenths: number | null;
}

/** The inputs of a run's status that its own record does not hold. */
interface RunContext {
  isHidden: boolean;
  isDuplicate: boolean;
  /** The run was first received at or after its week's closesAt. */
  isLate: boolean;
}

/** Negative when the run is faster than `paceSecPerMi`, and positive when it is slower. */
function comparePace(run: RunMeasurement, paceSecPerMi: number): number {
  return run.durationSec * MICROMILES_PER_MILE - paceSecPerMi * run.distanceMicromiles;
}

/** At least one mile, at 180 to 1,200 s/mi inclusive. */
export function isWithinDistanceAndPaceLimits(run: RunMeasurement): boolean {
  return (
    run.distanceMicromiles >= MIN_DISTANCE_MICROMILES &&
    comparePace(run, MIN_PACE_SEC_PER_MI) >= 0 &&
    comparePace(run, MAX_PACE_SEC_PER_MI) <= 0
  );
}

/** Null without a distance. */
export function getMeasurement({
  distanceMicromiles,
  durationSec,
}: Pick<RunRecord, 'distanceMicromiles' | 'durationSec'>): RunMeasurement | null {
  return distanceMicromiles === null ? null : { distanceMicromiles, durationSec };
}

/** The order of the checks is part of the rule: the first exclusion that matches is reported. */
function classifyRun(run: RunRecord, context: RunContext): RunClassification {
  const measurement = getMeasurement(run);
  if (context.isHidden) {
    return { status: 'hidden', statusReason: null };
  }
  if (context.isDuplicate) {
    return { status: 'ineligible', statusReason: 'duplicate' };
  }
  if (run.isManualEntry) {
    return { status: 'ineligible', statusReason: 'manualEntry' };
  }
  if (!measurement) {
    return { status: 'ineligible', statusReason: 'noDistance' };
  }
  if (measurement.distanceMicromiles < MIN_DISTANCE_MICROMILES) {
    return { status: 'tooShort', statusReason: null };
  }
  if (!isWithinDistanceAndPaceLimits(measurement)) {
    return { status: 'ineligible', statusReason: 'paceOutOfRange' };
  }
  const isHeartRateLow = run.avgHeartRate !== null && run.avgHeartRate < FLAG_HEART_RATE_BPM;
  if (isHeartRateLow && comparePace(measurement, FLAG_PACE_SEC_PER_MI) < 0) {
    return { status: 'flagged', statusReason: 'lowHeartRate' };
  }
  if (context.isLate) {
    return { status: 'ineligible', statusReason: 'weekFinal' };
  }
  return { status: 'counted', statusReason: null };
}

/** An excluded run has a raw score too, so that the runner sees what it would have earned. */
export function scoreRun(run: RunRecord, context: RunContext): ScoredRun {
  const measurement = getMeasurement(run);
  const rawScoreTenths = measurement && calculateRawScoreTenths(measurement);
  // On Node 20, a spread that adds properties is several times slower than Object.assign.
  return Object.assign({}, run, classifyRun(run, context), { rawScoreTenths });
}
