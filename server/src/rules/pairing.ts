import {
  calculateOneSidedCost,
  calculatePairCost,
  calculateRotationCost,
  type PairingTeam,
} from './pairingCost.js';

/**
 * Teams are paired within groups of neighbors, which keeps the cost linear in the team count.
 * Three weeks of history are too few to force a rematch among this many teams. It must be even.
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

/** The matchup that each team of `group` would play if it were the unpaired one. */
function listOneSidedMatchups(
  group: readonly PairingTeam[],
  allTeams: readonly PairingTeam[],
): Matchup[] {
  const teamsById = new Map(allTeams.map((team) => [team.id, team]));
  return group.map((team) => {
    const { opponent, cost } = allTeams
      .filter((opponent) => opponent !== team)
      .map((opponent) => ({ opponent, cost: calculateOneSidedCost(team, opponent) }))
      .reduce((cheapest, option) => (option.cost < cheapest.cost ? option : cheapest));
    return {
      team,
      opponent,
      isOneSided: true,
      cost: cost + calculateRotationCost(team, teamsById),
    };
  });
}

/** An exhaustive search, memoized on the set of remaining teams: bit i stands for `group[i]`. */
function findCheapestPairing(
  group: readonly PairingTeam[],
  allTeams: readonly PairingTeam[],
): Pairing {
  const pairingsByMask = new Map<number, Pairing>([[0, { matchups: [], cost: 0 }]]);

  /** An odd set first chooses its unpaired team. An even set chooses its first team's opponent. */
  function listChoices(remainingMask: number): { matchup: Matchup; usedMask: number }[] {
    const indexes = [...group.keys()].filter((index) => remainingMask & (1 << index));
    if (indexes.length % 2 === 1) {
      return listOneSidedMatchups(group, allTeams).map((matchup, index) => ({
        matchup,
        usedMask: 1 << index,
      }));
    }
    const teamIndex = indexes[0]!;
    const team = group[teamIndex]!;
    return indexes.slice(1).map((opponentIndex) => {
      const opponent = group[opponentIndex]!;
      return {
        matchup: { team, opponent, isOneSided: false, cost: calculatePairCost(team, opponent) },
        usedMask: (1 << teamIndex) | (1 << opponentIndex),
      };
    });
  }

  function pairRemainingTeams(remainingMask: number): Pairing {
    const memoizedPairing = pairingsByMask.get(remainingMask);
    if (memoizedPairing) {
      return memoizedPairing;
    }
    let cheapest: Pairing = { matchups: [], cost: Infinity };
    for (const { matchup, usedMask } of listChoices(remainingMask)) {
      if (matchup.cost >= cheapest.cost) {
        continue;
      }
      const rest = pairRemainingTeams(remainingMask & ~usedMask);
      if (matchup.cost + rest.cost < cheapest.cost) {
        cheapest = { matchups: [matchup, ...rest.matchups], cost: matchup.cost + rest.cost };
      }
    }
    pairingsByMask.set(remainingMask, cheapest);
    return cheapest;
  }

  return pairRemainingTeams((1 << group.length) - 1);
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
    for (const { team, opponent, isOneSided } of findCheapestPairing(group, sortedTeams).matchups) {
      opponentIdsByTeamId.set(team.id, opponent.id);
      if (!isOneSided) {
        opponentIdsByTeamId.set(opponent.id, team.id);
      }
    }
  }
  return opponentIdsByTeamId;
}
