// Literal responses. The in-memory API has no scoring rule: those exist only on the server.
import type { HistoryWeek, Home, Matchup, Run, Slot, User } from '../../src/types/api';

export const SEED_NOW = '2027-01-08T17:00:00Z';
const SEED_WEEK_ID = '2027-01-04';
const CLOSES_AT = '2027-01-11T12:00:00Z';

const TEAM = { id: '00000000-0000-4000-8000-0000000000a1', name: 'Harbor Hares', total: 761.1 };
const OPPONENT = { id: '00000000-0000-4000-8000-0000000000a2', name: 'Ridge Foxes', total: 763.8 };

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    authProvider: 'apple',
    displayName: 'Sam',
    email: null,
    units: 'mi',
    timeZone: 'America/New_York',
    createdAt: '2026-11-20T15:00:00Z',
    healthLinked: true,
    healthConsentAt: '2026-11-20T15:01:00Z',
    membershipState: 'active',
    trialEndsAt: null,
    baselineWeeks: 6,
    baseline: 140,
    billingAccountToken: '00000000-0000-4000-8000-0000000000b1',
    isParticipationPaused: false,
    nextAssignmentWeekId: '2027-01-11',
    ...overrides,
  };
}

export function buildNewUser(overrides: Partial<User> = {}): User {
  return buildUser({
    id: '00000000-0000-4000-8000-000000000002',
    authProvider: 'google',
    displayName: null,
    timeZone: 'UTC',
    createdAt: SEED_NOW,
    healthLinked: false,
    healthConsentAt: null,
    membershipState: 'none',
    baselineWeeks: 0,
    baseline: null,
    ...overrides,
  });
}

export function buildRun(overrides: Partial<Run> = {}): Run {
  return {
    id: 'reference-run',
    startAt: '2027-01-06T12:00:00Z',
    endAt: '2027-01-06T12:27:54Z',
    type: 'outdoor',
    distanceMi: 3.1,
    durationSec: 1674,
    avgHeartRate: 150,
    isManualEntry: false,
    sourceName: 'Apple Watch',
    paceSecPerMi: 540,
    rawScore: 142.1,
    scoreParts: { distance: 31, pace: 111.1 },
    status: 'counted',
    statusReason: null,
    isBest: true,
    weekId: SEED_WEEK_ID,
    closesAt: CLOSES_AT,
    ...overrides,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    weekId: SEED_WEEK_ID,
    runDeadlineAt: '2027-01-11T05:00:00Z',
    closesAt: CLOSES_AT,
    status: { kind: 'closeGap', pointDifference: 2.7 },
    team: { ...TEAM, scoringRunCount: 4 },
    opponent: { ...OPPONENT, scoringRunCount: 4 },
    margin: -2.7,
    baselineWeek: null,
    baseline: 140,
    handicap: 48,
    adjusted: 190.1,
    bestRun: {
      id: 'reference-run',
      distanceMi: 3.1,
      paceSecPerMi: 540,
      rawScore: 142.1,
      baselineDifference: 2.1,
    },
    runTargets: [
      { kind: 'farther', distanceMi: 3.4, paceSecPerMi: 540, pointGain: 3, takesLead: true },
      { kind: 'faster', distanceMi: 3.1, paceSecPerMi: 527, pointGain: 2.8, takesLead: true },
    ],
    teamNeed: null,
    isParticipationPaused: false,
    nextAssignmentWeekId: '2027-01-11',
    nextTeamWeekId: null,
    previousWeek: null,
    recap: null,
    ...overrides,
  };
}

export function buildSlot(overrides: Partial<Slot> = {}): Slot {
  return {
    displayName: 'Sam',
    isSelf: false,
    bestRaw: 142.1,
    handicap: 48,
    adjusted: 190.1,
    counts: true,
    baselineWeek: null,
    ...overrides,
  };
}

export function buildMatchup(overrides: Partial<Matchup> = {}): Matchup {
  return {
    weekId: SEED_WEEK_ID,
    weekState: 'open',
    closesAt: CLOSES_AT,
    result: 'pending',
    margin: -2.7,
    team: {
      ...TEAM,
      slots: [
        buildSlot({ displayName: 'Maya', bestRaw: 168.4, handicap: 30, adjusted: 198.4 }),
        buildSlot({ isSelf: true }),
        buildSlot({ displayName: 'Priya', bestRaw: 151, handicap: 38, adjusted: 189 }),
        buildSlot({ displayName: 'Tom', bestRaw: 139.6, handicap: 44, adjusted: 183.6 }),
        buildSlot({ displayName: 'Jo', bestRaw: 0, handicap: 40, adjusted: 0, counts: false }),
      ],
    },
    opponent: {
      ...OPPONENT,
      slots: [
        buildSlot({ displayName: 'Ines', bestRaw: 160.2, handicap: 35, adjusted: 195.2 }),
        buildSlot({ displayName: 'Kofi', bestRaw: 149.8, handicap: 42, adjusted: 191.8 }),
        buildSlot({ displayName: 'Lena', bestRaw: 155.3, handicap: 34, adjusted: 189.3 }),
        buildSlot({ displayName: 'Dev', bestRaw: 141.5, handicap: 46, adjusted: 187.5 }),
        buildSlot({ displayName: 'Ari', bestRaw: 131, handicap: 47, adjusted: 178, counts: false }),
      ],
    },
    projection: { teamTotal: 767.5, opponentTotal: 763.8 },
    ...overrides,
  };
}

export function buildHistoryWeek(overrides: Partial<HistoryWeek> = {}): HistoryWeek {
  return {
    weekId: '2026-12-28',
    opponentName: OPPONENT.name,
    result: 'loss',
    teamTotal: TEAM.total,
    opponentTotal: OPPONENT.total,
    bestRaw: 142.1,
    adjusted: 190.1,
    baseline: 140,
    ...overrides,
  };
}
