import { COUNTING_SCORE_COUNT, TEAM_SIZE } from './standings.js';
import type { RunnerStrength } from './teamStrength.js';

/** A runner is inactive after this many final weeks as a member without a counted run. */
export const INACTIVITY_WEEK_COUNT = 3;

export interface EligibleMember extends RunnerStrength {
  userId: string;
  isInactive: boolean;
}

/** Runners without a baseline, then ascending baselines, then inactive runners. */
function compareMembers(left: EligibleMember, right: EligibleMember): number {
  return (
    Number(left.isInactive) - Number(right.isInactive) ||
    (left.baselineTenths ?? 0) - (right.baselineTenths ?? 0)
  );
}

/** Puts every member on one of the fewest possible teams. Sizes differ by at most one. */
export function groupMembersByBaseline(members: readonly EligibleMember[]): EligibleMember[][] {
  const sortedMembers = members.toSorted(compareMembers);
  const teamCount = Math.ceil(members.length / TEAM_SIZE);
  const groups: EligibleMember[][] = [];
  let startIndex = 0;
  while (groups.length < teamCount) {
    const teamSize = Math.ceil((members.length - startIndex) / (teamCount - groups.length));
    groups.push(sortedMembers.slice(startIndex, startIndex + teamSize));
    startIndex += teamSize;
  }
  return groups;
}

/** How many of `memberCount` members fit on teams of four or five. At most three do not. */
export function countGroupableMembers(memberCount: number): number {
  const maxTeamCount = Math.floor(memberCount / COUNTING_SCORE_COUNT);
  return Math.min(memberCount, maxTeamCount * TEAM_SIZE);
}
