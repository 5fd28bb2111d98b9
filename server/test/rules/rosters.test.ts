import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { assignRosters, listRosterMembers } from '../../src/rules/rosters.js';

function buildCandidate(overrides = {}) {
  return {
    userId: randomUUID(),
    baselineTenths: 1500,
    handicapTenths: 0,
    isInactive: false,
    isMember: true,
    isParticipationPaused: false,
    previousSlot: null,
    ...overrides,
  };
}

function buildCandidates(candidateCount, overrides = {}) {
  return Array.from({ length: candidateCount }, () => buildCandidate(overrides));
}

/** Candidates who held the first `memberCount` slots of `teamId` in the previous week. */
function buildTeam(teamId, memberCount, overrides = {}) {
  return Array.from({ length: memberCount }, (_, slotIndex) =>
    buildCandidate({ previousSlot: { teamId, slotIndex }, ...overrides }),
  );
}

function listTeamSizes(rosters) {
  return rosters.map((roster) => listRosterMembers(roster).length);
}

function findSlot(rosters, candidate) {
  return rosters
    .flatMap(({ teamId, slots }) => slots.map((slot) => ({ teamId, ...slot })))
    .find((slot) => slot.runner === candidate);
}

describe('assignRosters in a month without teams', () => {
  it.each([
    [0, []],
    [1, [1]],
    [5, [5]],
    [6, [3, 3]],
    [7, [4, 3]],
    [11, [4, 4, 3]],
    [23, [5, 5, 5, 4, 4]],
  ])('splits %i members into teams of %j', (memberCount, expectedSizes) => {
    expect(listTeamSizes(assignRosters([], buildCandidates(memberCount)))).toEqual(expectedSizes);
  });

  it('forms a team under four only for 1, 2, 3, 6, 7 and 11 members', () => {
    const memberCounts = Array.from({ length: 200 }, (_, index) => index + 1);

    const countsWithSmallTeam = memberCounts.filter((memberCount) =>
      listTeamSizes(assignRosters([], buildCandidates(memberCount))).some((size) => size < 4),
    );

    expect(countsWithSmallTeam).toEqual([1, 2, 3, 6, 7, 11]);
  });

  it('groups consecutive baselines', () => {
    const candidates = [1800, 1200, 1700, 1100, 1900, 1300].map((baselineTenths) =>
      buildCandidate({ baselineTenths }),
    );

    const teams = assignRosters([], candidates).map(listRosterMembers);

    expect(teams.map((members) => members.map((member) => member.baselineTenths))).toEqual([
      [1100, 1200, 1300],
      [1700, 1800, 1900],
    ]);
  });

  it('groups runners without a baseline together', () => {
    const newcomers = buildCandidates(5, { baselineTenths: null });
    const candidates = newcomers.flatMap((newcomer) => [buildCandidate(), newcomer]);

    expect(assignRosters([], candidates).map(listRosterMembers)).toContainEqual(newcomers);
  });

  it('groups inactive runners last, whatever their baselines', () => {
    const inactiveRunners = [null, 1000, 1400, 1600, 2000].map((baselineTenths) =>
      buildCandidate({ baselineTenths, isInactive: true }),
    );

    const rosters = assignRosters([], [...inactiveRunners, ...buildCandidates(5)]);

    expect(listRosterMembers(rosters.at(-1))).toEqual(inactiveRunners);
  });

  it('reserves no slot for an expired membership', () => {
    expect(assignRosters([], buildTeam('lastMonthTeam', 5, { isMember: false }))).toEqual([]);
  });
});

describe('assignRosters in a month with teams', () => {
  const LAST_SLOT = { teamId: 'A', slotIndex: 4 };

  it('keeps a member in the same slot', () => {
    const member = buildCandidate({ previousSlot: LAST_SLOT });

    const rosters = assignRosters(['A'], [member]);

    expect(findSlot(rosters, member)).toMatchObject({ ...LAST_SLOT, isReserved: false });
  });

  it('does not give a reserved slot to a waiting member', () => {
    const expiredRunner = buildCandidate({ previousSlot: LAST_SLOT, isMember: false });
    const waitingMember = buildCandidate();

    const rosters = assignRosters(['A'], [...buildTeam('A', 4), expiredRunner, waitingMember]);

    expect(findSlot(rosters, waitingMember)).toBeUndefined();
  });

  it('fills a free slot between occupied ones', () => {
    const waitingMember = buildCandidate();

    const rosters = assignRosters(['A'], [...buildTeam('A', 5).toSpliced(2, 1), waitingMember]);

    expect(findSlot(rosters, waitingMember)).toMatchObject({ teamId: 'A', slotIndex: 2 });
  });

  it('fills the smallest team before the one with the nearest baseline', () => {
    const teams = [...buildTeam('A', 4), ...buildTeam('B', 3, { baselineTenths: 2000 })];
    const waitingMember = buildCandidate();

    const rosters = assignRosters(['A', 'B'], [...teams, waitingMember]);

    expect(findSlot(rosters, waitingMember).teamId).toBe('B');
  });

  it('evens out team sizes', () => {
    const teams = [...buildTeam('A', 1), ...buildTeam('B', 3), ...buildTeam('C', 4)];

    const rosters = assignRosters(['A', 'B', 'C'], [...teams, ...buildCandidates(4)]);

    expect(listTeamSizes(rosters)).toEqual([4, 4, 4]);
  });

  it.each([
    [900, 'A'],
    [1349, 'A'],
    [1351, 'B'],
    [2500, 'C'],
  ])('assigns a baseline of %i to the nearest equal-sized team, %s', (baselineTenths, teamId) => {
    const teams = [
      ...buildTeam('A', 4, { baselineTenths: 1200 }),
      ...buildTeam('B', 4, { baselineTenths: 1500 }),
      ...buildTeam('C', 4, { baselineTenths: 1800 }),
    ];
    const waitingMember = buildCandidate({ baselineTenths });

    const rosters = assignRosters(['C', 'A', 'B'], [...teams, waitingMember]);

    expect(findSlot(rosters, waitingMember).teamId).toBe(teamId);
  });

  it('gives the only free slot to the waiting member with the nearest baseline', () => {
    const waitingMembers = [1000, 1520, 2000].map((baselineTenths) =>
      buildCandidate({ baselineTenths }),
    );

    const rosters = assignRosters(['A'], [...buildTeam('A', 4), ...waitingMembers]);

    expect(findSlot(rosters, waitingMembers[1])).toMatchObject(LAST_SLOT);
  });

  it.each([1400, 1500, 1600])(
    'gives the only free slot to the earliest of the members with baseline %i',
    (baselineTenths) => {
      const waitingMembers = buildCandidates(3, { baselineTenths });

      const rosters = assignRosters(['A'], [...buildTeam('A', 4), ...waitingMembers]);

      expect(findSlot(rosters, waitingMembers[0])).toMatchObject(LAST_SLOT);
    },
  );

  it.each([
    [3, []],
    [4, [4]],
    [7, [5]],
    [8, [4, 4]],
    [11, [5, 5]],
    [13, [5, 4, 4]],
    [20, [5, 5, 5, 5]],
  ])('groups %i members without a slot into new teams of %j', (memberCount, expectedSizes) => {
    const rosters = assignRosters(['A'], [...buildTeam('A', 5), ...buildCandidates(memberCount)]);

    expect(listTeamSizes(rosters.slice(1))).toEqual(expectedSizes);
  });

  it('leaves the most recent member waiting', () => {
    const recentMember = buildCandidate({ baselineTenths: null });

    const rosters = assignRosters(
      ['A'],
      [...buildTeam('A', 5), ...buildCandidates(5), recentMember],
    );

    expect(findSlot(rosters, recentMember)).toBeUndefined();
  });

  it('fills a team with an active runner before a smaller inactive team', () => {
    const teams = [...buildTeam('A', 2, { isInactive: true }), ...buildTeam('B', 4)];

    const rosters = assignRosters(['A', 'B'], [...teams, buildCandidate()]);

    expect(listTeamSizes(rosters)).toEqual([2, 5]);
  });

  it('fills a team with an active runner before a team without members', () => {
    const rosters = assignRosters(['A', 'B'], [...buildTeam('B', 4), buildCandidate()]);

    expect(listTeamSizes(rosters)).toEqual([0, 5]);
  });

  it('fills an inactive team only with the members who fit on no new team', () => {
    const inactiveTeam = buildTeam('A', 2, { isInactive: true });

    const rosters = assignRosters(['A'], [...inactiveTeam, ...buildCandidates(6)]);

    expect(listTeamSizes(rosters)).toEqual([3, 5]);
  });
});
