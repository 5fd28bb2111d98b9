// A sync loads and rescores whole weeks of a user's runs. These limits bound that work.
import type { RunSnapshot } from '../rules/runChanges.js';
import type { RunRecord } from '../rules/runStatus.js';
import type { WeekId } from '../rules/weeks.js';
import type { RejectedRun } from './runSchemas.js';

export const MAX_WEEK_RUN_COUNT = 1000;

/** A batch of one run loads at most six weeks, so a smaller batch can always succeed. */
export const MAX_SNAPSHOT_RUN_COUNT = 7 * MAX_WEEK_RUN_COUNT;

/** Rejects each new run whose week is full. An edit of a stored run is always accepted. */
export function applyWeekRunLimit(
  snapshot: RunSnapshot,
  runs: readonly RunRecord[],
): { acceptedRuns: RunRecord[]; excessRuns: RejectedRun[] } {
  const runCountsByWeekId = new Map<WeekId, number>();
  for (const { weekId } of snapshot.runsById.values()) {
    runCountsByWeekId.set(weekId, (runCountsByWeekId.get(weekId) ?? 0) + 1);
  }

  const acceptedRuns: RunRecord[] = [];
  const excessRuns: RejectedRun[] = [];
  for (const run of runs) {
    const runCount = runCountsByWeekId.get(run.weekId) ?? 0;
    if (snapshot.runsById.has(run.id)) {
      acceptedRuns.push(run);
    } else if (runCount < MAX_WEEK_RUN_COUNT) {
      acceptedRuns.push(run);
      runCountsByWeekId.set(run.weekId, runCount + 1);
    } else {
      excessRuns.push({ id: run.id, code: 'tooManyRuns' });
    }
  }
  return { acceptedRuns, excessRuns };
}
