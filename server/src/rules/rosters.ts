import { matchByNearestBaseline } from './baselineMatching.js';
import { TEAM_SIZE } from './standings.js';
import {
  countGroupableMembers,
  groupMembersByBaseline,
  type EligibleMember,
} from './teamFormation.js';
import { calculateMeanBaselineTenths } from './teamStrength.js';

const SLOT_INDEXES = Array.from({ length: TEAM_SIZE }, (_, slotIndex) => slotIndex);

/** A user with a saved profile who is a member or had a slot in the previous week. */
export interface RosterCandidate extends EligibleMember {
  /** Whether the user has a membership that began before the week's rosters were due. */
  isMember: boolean;
  isParticipationPaused: boolean;
  previousSlot: { teamId: string; slotIndex: number } | null;
}

export interface RosterSlot {
  slotIndex: number;
  runner: EligibleMember;
  /** The slot is empty and kept for `runner`, whose membership has expired. */
  isReserved: boolean;
}

export interface Roster {
  /** Null for a team that is formed this week. */
  teamId: string | null;
  slots: RosterSlot[];
}

export function listRosterMembers(roster: Pick<Roster, 'slots'>): EligibleMember[] {
  return roster.slots.filter((slot) => !slot.isReserved).map((slot) => slot.runner);
}

function isEligible(candidate: RosterCandidate): boolean {
  return candidate.isMember && !candidate.isParticipationPaused;
}

function hasActiveMember(roster: Roster): boolean {
  return listRosterMembers(roster).some((member) => !member.isInactive);
}

function formNewRosters(members: readonly EligibleMember[]): Roster[] {
  return groupMembersByBaseline(members).map((group) => ({
    teamId: null,
    slots: group.map((runner, slotIndex) => ({ slotIndex, runner, isReserved: false })),
  }));
}

/** A member keeps the slot, an expired membership reserves it, and a pause releases it. */
function carryOverRosters(
  teamIds: readonly string[],
  candidates: readonly RosterCandidate[],
): Roster[] {
  const slotsByTeamId = new Map<string, RosterSlot[]>(teamIds.map((teamId) => [teamId, []]));
  for (const runner of candidates) {
    if (runner.previousSlot && !runner.isParticipationPaused) {
      const { teamId, slotIndex } = runner.previousSlot;
      slotsByTeamId.get(teamId)!.push({ slotIndex, runner, isReserved: !runner.isMember });
    }
  }
  return Array.from(slotsByTeamId, ([teamId, slots]) => ({ teamId, slots }));
}

function addToFirstFreeSlot(roster: Roster, runner: EligibleMember): void {
  const slotIndex = SLOT_INDEXES.find((index) =>
    roster.slots.every((slot) => slot.slotIndex !== index),
  )!;
  roster.slots.push({ slotIndex, runner, isReserved: false });
}

/**
 * Adds `members` to `rosters` in place: smallest team first, then nearest baseline.
 * Returns the members without a slot, in their original order.
 */
function fillFreeSlots(
  rosters: readonly Roster[],
  members: readonly EligibleMember[],
): EligibleMember[] {
  const unassignedMembers = new Set(members);
  for (let teamSize = 0; teamSize < TEAM_SIZE; teamSize += 1) {
    const smallestRosters = rosters.filter(
      (roster) => roster.slots.length < TEAM_SIZE && listRosterMembers(roster).length === teamSize,
    );
    const matches = matchByNearestBaseline(
      Array.from(unassignedMembers, (member) => ({
        member,
        baselineTenths: calculateMeanBaselineTenths([member]),
      })),
      smallestRosters.map((roster) => ({
        roster,
        baselineTenths: calculateMeanBaselineTenths(listRosterMembers(roster)),
      })),
    );
    for (const [{ member }, { roster }] of matches) {
      addToFirstFreeSlot(roster, member);
      unassignedMembers.delete(member);
    }
  }
  return [...unassignedMembers];
}

/**
 * A week's rosters: one for each team in `monthTeamIds`, even if it is empty, then the new teams.
 * A month without teams is reshuffled. `candidates` must be in order of membership start.
 */
export function assignRosters(
  monthTeamIds: readonly string[],
  candidates: readonly RosterCandidate[],
): Roster[] {
  const eligibleMembers = candidates.filter(isEligible);
  if (monthTeamIds.length === 0) {
    return formNewRosters(eligibleMembers);
  }

  const rosters = carryOverRosters(monthTeamIds, candidates);
  const activeRosters = rosters.filter(hasActiveMember);
  const inactiveRosters = rosters.filter((roster) => !hasActiveMember(roster));
  const waitingMembers = eligibleMembers.filter((member) => !member.previousSlot);

  const remainingMembers = fillFreeSlots(activeRosters, waitingMembers);
  const groupableCount = countGroupableMembers(remainingMembers.length);
  const newRosters = formNewRosters(remainingMembers.slice(0, groupableCount));
  fillFreeSlots(inactiveRosters, remainingMembers.slice(groupableCount));
  return [...rosters, ...newRosters];
}
