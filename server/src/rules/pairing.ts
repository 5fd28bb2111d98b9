import {
  calculateOneSidedCost,
  calculatePairCost,
  calculateRotationCost,
  type PairingTeam,
} from './pairingCost.js';

/**
 * The sorted teams are paired within groups of this size, which keeps the running time linear in
 * the team count. It must be even, and large enough that a pairing without a rematch exists.
 */
const GROUP_SIZE = 10;

interface Matchup {
  team: PairingTeam;
  opponent: PairingTeam;
  isOneSided: boolean;
  cost: number;
}

interface Pairing {
  matchups: Matchup[];
  cost: number;
}

/** The last group also takes the remainder, so only it can have an odd size. */
function splitIntoGroups(sortedTeams: readonly PairingTeam[]): PairingTeam[][] {
  const groupCount = Math.max(1, Math.floor(sortedTeams.length / GROUP_SIZE));
  return Array.from({ length: groupCount }, (_, groupIndex) => {
    const startIndex = groupIndex * GROUP_SIZE;
    const isLastGroup = groupIndex === groupCount - 1;
    return sortedTeams.slice(startIndex, isLastGroup ? undefined : startIndex + GROUP_SIZE);
  });
}

function findMinCostOption<Option extends { cost: number }>(options: readonly Option[]): Option {
  return options.reduce((best, option) => (option.cost < best.cost ? option : best));
}

function addMatchup(pairing: Pairing, matchup: Matchup): Pairing {
  return { matchups: [matchup, ...pairing.matchups], cost: pairing.cost + matchup.cost };
}

/** The matchup that each team of `group` would play if it were the unpaired one. */
function listOneSidedMatchups(
  group: readonly PairingTeam[],
  allTeams: readonly PairingTeam[],
): Matchup[] {
  const teamsById = new Map(allTeams.map((team) => [team.id, team]));
  return group.map((team) => {
    const { opponent, cost } = findMinCostOption(
      allTeams
        .filter((opponent) => opponent !== team)
        .map((opponent) => ({ opponent, cost: calculateOneSidedCost(team, opponent) })),
    );
    const rotationCost = calculateRotationCost(team, teamsById);
    return { team, opponent, isOneSided: true, cost: cost + rotationCost };
  });
}

/** An exhaustive search, memoized on the set of remaining teams: bit i stands for `group[i]`. */
function findMinCostPairing(
  group: readonly PairingTeam[],
  allTeams: readonly PairingTeam[],
): Pairing {
  const pairingsByMask = new Map<number, Pairing>([[0, { matchups: [], cost: 0 }]]);

  /** `mask` must hold an even number of teams. Tries each opponent for the first of them. */
  function pairRemainingTeams(mask: number): Pairing {
    const memoizedPairing = pairingsByMask.get(mask);
    if (memoizedPairing) {
      return memoizedPairing;
    }
    const indexes = [...group.keys()].filter((index) => mask & (1 << index));
    const teamIndex = indexes[0]!;
    const team = group[teamIndex]!;
    let bestPairing: Pairing = { matchups: [], cost: Infinity };
    for (const opponentIndex of indexes.slice(1)) {
      const opponent = group[opponentIndex]!;
      const cost = calculatePairCost(team, opponent);
      if (cost < bestPairing.cost) {
        const otherPairs = pairRemainingTeams(mask & ~(1 << teamIndex) & ~(1 << opponentIndex));
        const pairing = addMatchup(otherPairs, { team, opponent, isOneSided: false, cost });
        bestPairing = findMinCostOption([bestPairing, pairing]);
      }
    }
    pairingsByMask.set(mask, bestPairing);
    return bestPairing;
  }

  const groupMask = (1 << group.length) - 1;
  if (group.length % 2 === 0) {
    return pairRemainingTeams(groupMask);
  }
  return findMinCostOption(
    listOneSidedMatchups(group, allTeams).map((matchup, teamIndex) =>
      addMatchup(pairRemainingTeams(groupMask & ~(1 << teamIndex)), matchup),
    ),
  );
}

/**
 * Maps each team's id to its opponent's id. With an odd team count, one team's opponent does not
 * map back to it. A single team has no entry.
 */
export function pairTeams(teams: readonly PairingTeam[]): Map<string, string> {
  const opponentIdsByTeamId = new Map<string, string>();
  if (teams.length < 2) {
    return opponentIdsByTeamId;
  }
  const sortedTeams = teams.toSorted(
    (left, right) => right.expectedTotalTenths - left.expectedTotalTenths,
  );
  for (const group of splitIntoGroups(sortedTeams)) {
    for (const { team, opponent, isOneSided } of findMinCostPairing(group, sortedTeams).matchups) {
      opponentIdsByTeamId.set(team.id, opponent.id);
      if (!isOneSided) {
        opponentIdsByTeamId.set(opponent.id, team.id);
      }
    }
  }
  return opponentIdsByTeamId;
}
