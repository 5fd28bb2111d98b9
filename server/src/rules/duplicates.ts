import { getMeasurement, isWithinDistanceAndPaceLimits, type RunRecord } from './runStatus.js';

const MIN_OVERLAP_PERCENT = 80;

interface CopyGroup {
  runs: RunRecord[];
  /** The latest end of `runs`. */
  endMs: number;
}

function calculateElapsedMs(run: RunRecord): number {
  return run.endAt.getTime() - run.startAt.getTime();
}

function areCopies(left: RunRecord, right: RunRecord): boolean {
  const overlapMs =
    Math.min(left.endAt.getTime(), right.endAt.getTime()) -
    Math.max(left.startAt.getTime(), right.startAt.getTime());
  const longerElapsedMs = Math.max(calculateElapsedMs(left), calculateElapsedMs(right));
  return overlapMs * 100 >= longerElapsedMs * MIN_OVERLAP_PERCENT;
}

function compareStart(left: RunRecord, right: RunRecord): number {
  return left.startAt.getTime() - right.startAt.getTime();
}

/**
 * Partitions one runner's runs into groups of copies; a run without a copy is a group of one.
 * A copy of a copy is in the same group, so the groups do not depend on the order of `runs`.
 */
export function groupCopies(runs: readonly RunRecord[]): RunRecord[][] {
  const endedGroups: CopyGroup[] = [];
  let ongoingGroups: CopyGroup[] = [];
  for (const run of runs.toSorted(compareStart)) {
    const mergedGroup = { runs: [run], endMs: run.endAt.getTime() };
    const nextOngoingGroups = [mergedGroup];
    for (const group of ongoingGroups) {
      if (group.endMs < run.startAt.getTime()) {
        // The runs are in start order, so no later run can overlap this group.
        endedGroups.push(group);
      } else if (group.runs.some((other) => areCopies(run, other))) {
        mergedGroup.runs = mergedGroup.runs.concat(group.runs);
        mergedGroup.endMs = Math.max(mergedGroup.endMs, group.endMs);
      } else {
        nextOngoingGroups.push(group);
      }
    }
    ongoingGroups = nextOngoingGroups;
  }
  return [...endedGroups, ...ongoingGroups].map((group) => group.runs);
}

function isWithinLimits(run: RunRecord): boolean {
  const measurement = getMeasurement(run);
  return measurement !== null && isWithinDistanceAndPaceLimits(measurement);
}

/** Negative when `left` is preferred. */
function comparePreference(left: RunRecord, right: RunRecord): number {
  return (
    Number(left.isManualEntry) - Number(right.isManualEntry) ||
    Number(!isWithinLimits(left)) - Number(!isWithinLimits(right)) ||
    Number(left.avgHeartRate === null) - Number(right.avgHeartRate === null) ||
    compareStart(left, right) ||
    (left.id < right.id ? -1 : 1)
  );
}

export function findPreferredCopy(copies: readonly RunRecord[]): RunRecord | undefined {
  return copies.toSorted(comparePreference)[0];
}
