import { findPreferredCopy, groupCopies } from './duplicates.js';
import { scoreRun, type RunRecord, type ScoredRun } from './runStatus.js';
import type { WeekId } from './weeks.js';

/** One runner's stored runs that a change can affect, with all their copies. */
export interface RunSnapshot {
  runsById: ReadonlyMap<string, ScoredRun>;
  /** Every earlier week is closed: it is past its closesAt. */
  firstOpenWeekId: WeekId;
}

export interface SyncBatch {
  runs: readonly RunRecord[];
  deletedRunIds: readonly string[];
}

function isInOpenWeek(snapshot: RunSnapshot, run: RunRecord): boolean {
  return run.weekId >= snapshot.firstOpenWeekId;
}

/** A stored run of a closed week is frozen: no edit, deletion or copy changes it. */
function findFrozenRun(snapshot: RunSnapshot, runId: string): ScoredRun | undefined {
  const storedRun = snapshot.runsById.get(runId);
  return storedRun && !isInOpenWeek(snapshot, storedRun) ? storedRun : undefined;
}

/**
 * Whether a stored run among `copies` is hidden. If one is stored in an open week, frozen copies
 * are ignored: a frozen copy cannot be unhidden, so it would keep the others hidden permanently.
 */
function areCopiesHidden(snapshot: RunSnapshot, copies: readonly RunRecord[]): boolean {
  const storedCopies = copies.flatMap((copy) => snapshot.runsById.get(copy.id) ?? []);
  const openCopies = storedCopies.filter((copy) => isInOpenWeek(snapshot, copy));
  const relevantCopies = openCopies.length > 0 ? openCopies : storedCopies;
  return relevantCopies.some((copy) => copy.status === 'hidden');
}

/**
 * Copies can straddle a week boundary. If the closed week counted or flagged the run, the open
 * week's copies are duplicates. Otherwise one of them is scored, so that the run is not lost.
 */
function scoreCopies(
  snapshot: RunSnapshot,
  copies: readonly RunRecord[],
  isHidden: boolean,
): ScoredRun[] {
  const preferredCopy = findPreferredCopy(copies);
  const closedWeekRuns = copies
    .filter((copy) => !isInOpenWeek(snapshot, copy))
    .map(
      (copy) =>
        findFrozenRun(snapshot, copy.id) ??
        scoreRun(copy, { isHidden, isDuplicate: copy !== preferredCopy, isLate: true }),
    );

  const isScoredInClosedWeek = closedWeekRuns.some(({ status }) =>
    ['counted', 'flagged'].includes(status),
  );
  const openCopies = copies.filter((copy) => isInOpenWeek(snapshot, copy));
  const preferredOpenCopy = isScoredInClosedWeek ? undefined : findPreferredCopy(openCopies);
  const openWeekRuns = openCopies.map((copy) =>
    scoreRun(copy, { isHidden, isDuplicate: copy !== preferredOpenCopy, isLate: false }),
  );

  return [...closedWeekRuns, ...openWeekRuns];
}

/** An edit keeps the stored weekId. Of several records with one id, the last one applies. */
function mergeRuns(snapshot: RunSnapshot, syncedRuns: readonly RunRecord[]): RunRecord[] {
  const runsById = new Map<string, RunRecord>(snapshot.runsById);
  for (const run of syncedRuns) {
    if (!findFrozenRun(snapshot, run.id)) {
      runsById.set(run.id, { ...run, weekId: snapshot.runsById.get(run.id)?.weekId ?? run.weekId });
    }
  }
  return [...runsById.values()];
}

/** Returns every run of the snapshot and the batch that exists after the batch. */
export function applySyncBatch(snapshot: RunSnapshot, batch: SyncBatch): ScoredRun[] {
  const deletedRunIds = new Set(batch.deletedRunIds.filter((id) => !findFrozenRun(snapshot, id)));
  return groupCopies(mergeRuns(snapshot, batch.runs)).flatMap((copies) => {
    // Evaluated before the deletions: a health store can edit a workout by replacing its id,
    // and the replacement of a hidden run stays hidden.
    const isHidden = areCopiesHidden(snapshot, copies);
    // Grouped again, because a deleted run may have been the only link between two others.
    return groupCopies(copies.filter((copy) => !deletedRunIds.has(copy.id))).flatMap(
      (remainingCopies) => scoreCopies(snapshot, remainingCopies, isHidden),
    );
  });
}

/** Returns the run `runId` and its copies, after hiding or unhiding them. */
export function applyHidden(snapshot: RunSnapshot, runId: string, isHidden: boolean): ScoredRun[] {
  return groupCopies([...snapshot.runsById.values()])
    .filter((copies) => copies.some((copy) => copy.id === runId))
    .flatMap((copies) => scoreCopies(snapshot, copies, isHidden));
}
