import { millisecondsInHour, secondsInDay } from 'date-fns/constants';
import { convertMilesToMicromiles } from '../rules/arithmetic.js';
import type { RunRecord } from '../rules/runStatus.js';
import { getWeekId } from '../rules/weeks.js';
import type { RejectedRun, SyncedRun } from './runSchemas.js';

// Within these two limits, distance_micromiles and raw_score_tenths fit their integer columns,
// and every product in the scoring rules is a safe integer.
const MAX_DISTANCE_MI = 1000;
const MAX_DURATION_SEC = 14 * secondsInDay;

/** An earlier start comes from a device whose clock was not set. */
const MIN_START_MS = Date.parse('2000-01-01T00:00:00Z');
const MAX_CLOCK_SKEW_MS = millisecondsInHour;
const MAX_HEART_RATE_BPM = 300;

function findRejectionCode(run: SyncedRun, now: Date): RejectedRun['code'] | null {
  const startMs = Date.parse(run.startAt);
  const endMs = Date.parse(run.endAt);
  if (Math.round(run.durationSec) < 1 || run.durationSec > MAX_DURATION_SEC) {
    return 'invalidDuration';
  }
  if (run.distanceMi !== null && (run.distanceMi < 0 || run.distanceMi > MAX_DISTANCE_MI)) {
    return 'invalidDistance';
  }
  if (endMs < startMs) {
    return 'endBeforeStart';
  }
  if (endMs > now.getTime() + MAX_CLOCK_SKEW_MS) {
    return 'endInFuture';
  }
  return startMs < MIN_START_MS ? 'startTooEarly' : null;
}

/** An impossible heart rate is a sensor fault. It is stored as absent, and the run still counts. */
function normalizeHeartRate(avgHeartRate: number | null): number | null {
  return avgHeartRate !== null && avgHeartRate > 0 && avgHeartRate <= MAX_HEART_RATE_BPM
    ? avgHeartRate
    : null;
}

function convertToRunRecord(run: SyncedRun, timeZone: string): RunRecord {
  const startAt = new Date(run.startAt);
  const distanceMicromiles = convertMilesToMicromiles(run.distanceMi ?? 0);
  return {
    id: run.id,
    weekId: getWeekId(startAt, timeZone),
    startAt,
    endAt: new Date(run.endAt),
    type: run.type,
    distanceMicromiles: distanceMicromiles > 0 ? distanceMicromiles : null,
    durationSec: Math.round(run.durationSec),
    avgHeartRate: normalizeHeartRate(run.avgHeartRate),
    isManualEntry: run.isManualEntry,
    sourceName: run.sourceName,
  };
}

/** Separates the impossible items of a batch, so that they never fail the others. */
export function parseSyncedRuns(
  syncedRuns: readonly SyncedRun[],
  timeZone: string,
  now: Date,
): { runs: RunRecord[]; rejectedRuns: RejectedRun[] } {
  const runs: RunRecord[] = [];
  const rejectedRuns: RejectedRun[] = [];
  for (const syncedRun of syncedRuns) {
    const code = findRejectionCode(syncedRun, now);
    if (code) {
      rejectedRuns.push({ id: syncedRun.id, code });
    } else {
      runs.push(convertToRunRecord(syncedRun, timeZone));
    }
  }
  return { runs, rejectedRuns };
}
