export const REMATCH_WINDOW_WEEK_COUNT = 3;

/** A month has at most five weeks, so a team has at most four earlier ones. */
const MAX_EARLIER_WEEK_COUNT = 4;

// The pairing goals, most important first. Each weight exceeds any sum that the lower ones reach
// in a pairing group. The last goal, closeness, costs 1 per tenth of a point.
const REMATCH_COST = 1e13;
const UNPAIRED_RECENCY_COST = 1e11;
const REMATCH_RECENCY_COST = 1e8;

export interface PairingTeam {
  id: string;
  expectedTotalTenths: number;
  /** The team's opponent in each of its earlier weeks, most recent first. */
  earlierOpponentIds: readonly (string | null)[];
}

/** 3 if `team` played `opponent` last week, down to 1 for three weeks ago, and otherwise 0. */
function getMatchupRecency(team: PairingTeam, opponent: PairingTeam): number {
  const weekIndex = team.earlierOpponentIds.indexOf(opponent.id);
  return weekIndex === -1 ? 0 : Math.max(0, REMATCH_WINDOW_WEEK_COUNT - weekIndex);
}

/** Also covers a one-sided matchup, which is in the history of only one of the two teams. */
function getMeetingRecency(team: PairingTeam, opponent: PairingTeam): number {
  return Math.max(getMatchupRecency(team, opponent), getMatchupRecency(opponent, team));
}

function calculateMatchupCost(team: PairingTeam, opponent: PairingTeam, recency: number): number {
  return (
    (getMeetingRecency(team, opponent) > 0 ? REMATCH_COST : 0) +
    recency * REMATCH_RECENCY_COST +
    Math.abs(team.expectedTotalTenths - opponent.expectedTotalTenths)
  );
}

export function calculatePairCost(team: PairingTeam, opponent: PairingTeam): number {
  return calculateMatchupCost(team, opponent, getMeetingRecency(team, opponent));
}

/** Only `team` sees this matchup, so a meeting that it never saw is its least recent one. */
export function calculateOneSidedCost(team: PairingTeam, opponent: PairingTeam): number {
  return calculateMatchupCost(team, opponent, getMatchupRecency(team, opponent));
}

/** The cost of leaving `team` unpaired: the more recently it was unpaired, the higher. */
export function calculateRotationCost(
  team: PairingTeam,
  teamsById: ReadonlyMap<string, PairingTeam>,
): number {
  const unpairedWeekIndex = team.earlierOpponentIds.findIndex((opponentId, weekIndex) => {
    const opponent = opponentId === null ? undefined : teamsById.get(opponentId);
    return opponent !== undefined && opponent.earlierOpponentIds[weekIndex] !== team.id;
  });
  return unpairedWeekIndex === -1
    ? 0
    : (MAX_EARLIER_WEEK_COUNT - unpairedWeekIndex) * UNPAIRED_RECENCY_COST;
}
