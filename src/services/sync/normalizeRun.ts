import type { SyncedRun } from '../../types/api';

/** The server accepts 200 UTF-16 code units, and a code point takes at most two. */
const MAX_SOURCE_NAME_CODE_POINT_COUNT = 100;

/** Control characters and lone surrogates, which the server rejects or no screen can display. */
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

function normalizeMeasurement(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value > 0 ? value : null;
}

/**
 * Converts another app's values to ones that are valid for the server's request schema.
 * The fields have a fixed order, so two versions of a run can be compared as JSON.
 */
export function normalizeRun(run: SyncedRun): SyncedRun {
  return {
    id: run.id,
    startAt: run.startAt,
    endAt: run.endAt,
    type: run.type,
    distanceMi: normalizeMeasurement(run.distanceMi),
    durationSec: normalizeMeasurement(run.durationSec) ?? 0,
    avgHeartRate: normalizeMeasurement(run.avgHeartRate),
    isManualEntry: run.isManualEntry,
    sourceName: Array.from(run.sourceName.replace(UNSTORABLE_CHARACTERS, '').trim())
      .slice(0, MAX_SOURCE_NAME_CODE_POINT_COUNT)
      .join(''),
  };
}
