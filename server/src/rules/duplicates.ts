import { getMeasurement, isWithinDistanceAndPaceLimits, type RunRecord } from './runStatus.js';

const MIN_OVERLAP_PERCENT = 80;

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

/** Splits the runs wherever none is in progress, so that only nearby runs are compared. */
function splitAtGaps<Run extends RunRecord>(runs: readonly Run[]): Run[][] {
  const segments: Run[][] = [];
  let segmentEndMs = -Infinity;
  for (const run of runs.toSorted(compareStart)) {
    if (run.startAt.getTime() > segmentEndMs) {
      segments.push([]);
    }
    segments.at(-1)!.push(run);
    segmentEndMs = Math.max(segmentEndMs, run.endAt.getTime());
  }
  return segments;
}

function findConnectedCopies<Run extends RunRecord>(runs: readonly Run[]): Run[][] {
  let groups: Run[][] = [];
  for (const run of runs) {
    const matchingGroups = groups.filter((group) => group.some((other) => areCopies(run, other)));
    const otherGroups = groups.filter((group) => !matchingGroups.includes(group));
    groups = [...otherGroups, [run].concat(...matchingGroups)];
  }
  return groups;
}

/**
 * Partitions one runner's runs into groups of copies; a run without a copy is a group of one.
 * A copy of a copy is in the same group, so the groups do not depend on the order of `runs`.
 */
export function groupCopies<Run extends RunRecord>(runs: readonly Run[]): Run[][] {
  return splitAtGaps(runs).flatMap(findConnectedCopies);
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
