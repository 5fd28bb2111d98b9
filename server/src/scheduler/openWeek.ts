import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import { runInTransaction } from '../db/transaction.js';
import { lockWeekExclusive } from '../db/weekLocks.js';
import type { Dependencies } from '../dependencies.js';
import { calculateBaselineTenths, calculateHandicapTenths } from '../rules/handicap.js';
import { pairTeams } from '../rules/pairing.js';
import { assignRosters, listRosterMembers, type RosterCandidate } from '../rules/rosters.js';
import { generateTeamNames } from '../rules/teamNames.js';
import { calculateExpectedTotalTenths } from '../rules/teamStrength.js';
import { getSeasonMonth, type WeekId } from '../rules/weeks.js';
import { splitIntoBatches, TEAM_BATCH_SIZE } from './batches.js';
import {
  fetchRosterCandidates,
  insertMatchups,
  insertMissingTeams,
  insertRosterSlots,
  listMonthTeams,
  type WeekTeam,
} from './openWeekQueries.js';
import { insertOpenWeek } from './weekQueries.js';

async function listRosterCandidates(
  client: PoolClient,
  weekId: WeekId,
): Promise<RosterCandidate[]> {
  const candidates: RosterCandidate[] = [];
  for await (const rows of fetchRosterCandidates(client, weekId)) {
    for (const row of rows) {
      candidates.push({
        userId: row.userId,
        isMember: row.isMember,
        isParticipationPaused: row.isParticipationPaused,
        isInactive: row.isInactive,
        previousSlot: row.previousSlot,
        baselineTenths: calculateBaselineTenths(row.earlierBestsTenths),
        handicapTenths: calculateHandicapTenths(row.earlierBestsTenths),
      });
    }
  }
  return candidates;
}

/** The month's teams and any new ones, each with its roster for `weekId`. */
async function buildWeekTeams(client: PoolClient, weekId: WeekId): Promise<WeekTeam[]> {
  const monthTeams = await listMonthTeams(client, weekId);
  const candidates = await listRosterCandidates(client, weekId);
  const monthTeamsById = new Map(monthTeams.map((team) => [team.id, team]));
  const unusedNames = generateTeamNames(
    getSeasonMonth(weekId),
    new Set(monthTeams.map((team) => team.name)),
  );
  return assignRosters([...monthTeamsById.keys()], candidates).map(({ teamId, slots }) =>
    teamId === null
      ? { id: randomUUID(), name: unusedNames.next().value, earlierOpponentIds: [], slots }
      : { ...monthTeamsById.get(teamId)!, slots },
  );
}

function pairTeamsWithMembers(teams: readonly WeekTeam[]): Map<string, string> {
  return pairTeams(
    teams
      .filter((team) => listRosterMembers(team).length > 0)
      .map((team) => ({
        id: team.id,
        expectedTotalTenths: calculateExpectedTotalTenths(listRosterMembers(team)),
        earlierOpponentIds: team.earlierOpponentIds,
      })),
  );
}

async function storeWeekTeams(
  client: PoolClient,
  weekId: WeekId,
  teams: readonly WeekTeam[],
  opponentIdsByTeamId: ReadonlyMap<string, string>,
): Promise<void> {
  // All teams come first: a matchup can reference an opponent from a later batch.
  for (const batch of splitIntoBatches(teams, TEAM_BATCH_SIZE)) {
    await insertMissingTeams(client, weekId, batch);
  }
  for (const batch of splitIntoBatches(teams, TEAM_BATCH_SIZE)) {
    await insertMatchups(client, weekId, batch, opponentIdsByTeamId);
    await insertRosterSlots(client, weekId, batch);
  }
}

/** Stores the week with its rosters and pairings. Does nothing if the week has been opened. */
export async function openWeek(
  { pool, logger }: Pick<Dependencies, 'pool' | 'logger'>,
  weekId: WeekId,
): Promise<void> {
  const hasOpened = await runInTransaction(pool, async (client) => {
    await lockWeekExclusive(client, weekId);
    if (!(await insertOpenWeek(client, weekId))) {
      return false;
    }
    const teams = await buildWeekTeams(client, weekId);
    await storeWeekTeams(client, weekId, teams, pairTeamsWithMembers(teams));
    return true;
  });
  if (hasOpened) {
    logger.info({ weekId }, 'week opened');
  }
}
