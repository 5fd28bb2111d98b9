import { pairTeams } from '../../src/rules/pairing.js';

const MAX_WEEKS_PER_MONTH = 5;

function hasMetRecently(team, opponent) {
  return (
    team.earlierOpponentIds.slice(0, 3).includes(opponent.id) ||
    opponent.earlierOpponentIds.slice(0, 3).includes(team.id)
  );
}

export function findUnpairedTeamIds(opponentIds) {
  return [...opponentIds.keys()].filter((id) => opponentIds.get(opponentIds.get(id)) !== id);
}

/** An ordinary matchup counts once, and so does a one-sided matchup. */
export function countRematches(teams, opponentIds) {
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  return [...opponentIds]
    .filter(([id, opponentId]) => id < opponentId || opponentIds.get(opponentId) !== id)
    .filter(([id, opponentId]) => hasMetRecently(teamsById.get(id), teamsById.get(opponentId)))
    .length;
}

/** Brute force over every pairing, every unpaired team and every opponent of that team. */
export function calculateMinRematchCount(teams) {
  if (teams.length < 2) {
    return 0;
  }
  if (teams.length % 2 === 1) {
    return Math.min(
      ...teams.map((unpairedTeam, teamIndex) => {
        const otherTeams = teams.toSpliced(teamIndex, 1);
        const isRematch = otherTeams.every((opponent) => hasMetRecently(unpairedTeam, opponent));
        return Number(isRematch) + calculateMinRematchCount(otherTeams);
      }),
    );
  }
  const [team, ...otherTeams] = teams;
  return Math.min(
    ...otherTeams.map(
      (opponent, opponentIndex) =>
        Number(hasMetRecently(team, opponent)) +
        calculateMinRematchCount(otherTeams.toSpliced(opponentIndex, 1)),
    ),
  );
}

/** Pairs five consecutive weeks. `updateTeams` changes the teams before each week's pairing. */
export function simulateMonth(initialTeams, updateTeams = (teams, _weekIndex) => teams) {
  const weeks = [];
  let previousTeams = initialTeams;
  while (weeks.length < MAX_WEEKS_PER_MONTH) {
    const teams = updateTeams(previousTeams, weeks.length);
    const opponentIds = pairTeams(teams);
    weeks.push({ teams, opponentIds });
    previousTeams = teams.map((team) => ({
      ...team,
      earlierOpponentIds: [opponentIds.get(team.id) ?? null, ...team.earlierOpponentIds],
    }));
  }
  return weeks;
}
