const REMATCH_WINDOW_WEEK_COUNT = 3;

/** A month has at most five weeks, so a team has at most four earlier ones. */
const MAX_EARLIER_WEEK_COUNT = 4;

// The costs of the pairing goals, most important first. Each exceeds the largest possible sum of
// the later ones in a group, so a later goal only breaks ties. The last goal, a small difference in
// expected total, costs 1 per tenth of a point.
const REMATCH_COST = 1e14;
const REPEATED_OPPONENT_COST = 1e12;
const UNPAIRED_RECENCY_COST = 1e10;
const OPPONENT_RECENCY_COST = 1e8;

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

/** Both histories are read, because a one-sided matchup is in only one of them. */
function calculateRematchCost(team: PairingTeam, opponent: PairingTeam): number {
  const hasMet = getMatchupRecency(team, opponent) > 0 || getMatchupRecency(opponent, team) > 0;
  return hasMet ? REMATCH_COST : 0;
}

/** The part of a matchup's cost that depends only on the history of `team`. */
function calculateSideCost(team: PairingTeam, opponent: PairingTeam): number {
  const recency = getMatchupRecency(team, opponent);
  return (
    (recency > 0 ? REPEATED_OPPONENT_COST : 0) +
    recency * OPPONENT_RECENCY_COST +
    Math.abs(team.expectedTotalTenths - opponent.expectedTotalTenths)
  );
}

export function calculateOneSidedCost(team: PairingTeam, opponent: PairingTeam): number {
  return calculateRematchCost(team, opponent) + calculateSideCost(team, opponent);
}

export function calculatePairCost(team: PairingTeam, opponent: PairingTeam): number {
  return calculateOneSidedCost(team, opponent) + calculateSideCost(opponent, team);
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
