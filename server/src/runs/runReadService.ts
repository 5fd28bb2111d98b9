import type { Session } from '../auth/sessionQueries.js';
import type { Queryable } from '../db/pool.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import { convertMicromilesToMiles, convertTenthsToPoints } from '../rules/arithmetic.js';
import { calculatePaceSecPerMi, calculateScoreParts } from '../rules/rawScore.js';
import { getMeasurement } from '../rules/runStatus.js';
import { getClosesAt, getWeekId } from '../rules/weeks.js';
import { decodeRunCursor, encodeRunCursor } from './runCursor.js';
import { findRun, listRunsAfterCursor, type RunRow } from './runQueries.js';
import { RUN_PAGE_SIZE, type Run, type RunPage } from './runSchemas.js';

function convertRowToRun(row: RunRow): Run {
  const measurement = getMeasurement(row);
  const scoreParts = measurement && calculateScoreParts(measurement);
  return {
    id: row.id,
    startAt: row.startAt,
    endAt: row.endAt,
    type: row.type,
    distanceMi: measurement && convertMicromilesToMiles(measurement.distanceMicromiles),
    durationSec: row.durationSec,
    avgHeartRate: row.avgHeartRate,
    isManualEntry: row.isManualEntry,
    sourceName: row.sourceName,
    paceSecPerMi: measurement && calculatePaceSecPerMi(measurement),
    rawScore: convertTenthsToPoints(row.rawScoreTenths),
    scoreParts: scoreParts && {
      distance: convertTenthsToPoints(scoreParts.distanceTenths),
      pace: convertTenthsToPoints(scoreParts.paceTenths),
    },
    status: row.status,
    statusReason: row.statusReason,
    isBest: row.isBest,
    weekId: row.weekId,
    closesAt: getClosesAt(row.weekId).toISOString(),
  };
}

export async function getRun(db: Queryable, userId: string, runId: string): Promise<Run> {
  const row = await findRun(db, userId, runId);
  if (!row) {
    throw new ApiError('notFound', `The caller has no run with id ${runId}`);
  }
  return convertRowToRun(row);
}

export async function listRuns(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  { userId, timeZone }: Pick<Session, 'userId' | 'timeZone'>,
  encodedCursor: string | undefined,
): Promise<RunPage> {
  const cursor = encodedCursor ? decodeRunCursor(encodedCursor) : null;
  // The extra row shows whether another page follows.
  const rows = await listRunsAfterCursor(pool, userId, cursor, RUN_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, RUN_PAGE_SIZE);
  return {
    runs: pageRows.map(convertRowToRun),
    currentWeekId: getWeekId(clock.getNow(), timeZone),
    nextCursor: rows.length > RUN_PAGE_SIZE ? encodeRunCursor(pageRows.at(-1)!) : null,
  };
}
