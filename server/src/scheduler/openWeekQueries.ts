import type { PoolClient } from 'pg';
import type { Queryable } from '../db/pool.js';
import { buildWeeklyBestsColumns } from '../league/weeklyBestsQueries.js';
import type { RosterCandidate, RosterSlot } from '../rules/rosters.js';
import type { WeeklyBests } from '../rules/standings.js';
import { INACTIVITY_WEEK_COUNT } from '../rules/teamFormation.js';
import type { RunnerStrength } from '../rules/teamStrength.js';
import { addWeeks, getOpensAt, getSeasonMonth, type WeekId } from '../rules/weeks.js';
import { fetchInBatches, RUNNER_BATCH_SIZE } from './batches.js';

export type RosterCandidateRow = Omit<RosterCandidate, keyof RunnerStrength> &
  Pick<WeeklyBests, 'earlierBestsTenths'>;

export interface MonthTeam {
  id: string;
  name: string;
  /** One entry for each earlier week of the team, most recent first. */
  earlierOpponentIds: (string | null)[];
}

export interface WeekTeam extends MonthTeam {
  slots: RosterSlot[];
}

/** The teams that exist in the season month of `weekId`. */
export async function listMonthTeams(db: Queryable, weekId: WeekId): Promise<MonthTeam[]> {
  const { rows } = await db.query<MonthTeam>(
    `SELECT team_id AS id, (SELECT name FROM teams WHERE teams.id = team_id) AS name,
            json_agg(opponent_team_id ORDER BY week_id DESC) AS "earlierOpponentIds"
     FROM matchups WHERE week_id >= to_date($1, 'YYYY-MM')
     GROUP BY team_id ORDER BY name`,
    [getSeasonMonth(weekId)],
  );
  return rows;
}

/**
 * In order of membership start. FOR KEY SHARE makes the deletion of a candidate's account wait
 * until the rosters are committed, and leaves out an account whose deletion came first.
 */
export function fetchRosterCandidates(
  client: PoolClient,
  weekId: WeekId,
): AsyncGenerator<RosterCandidateRow[]> {
  return fetchInBatches<RosterCandidateRow>(client, {
    text: `
      WITH inactivity_window AS (
        SELECT min(id) AS first_week_id, max(id) AS last_week_id, count(*) = $4 AS is_complete
        FROM (SELECT id FROM weeks WHERE state = 'final' ORDER BY id DESC LIMIT $4) AS final_weeks
      ),
      -- Materialized in id order, which reads the index on runs sequentially.
      candidates AS MATERIALIZED (
        SELECT users.id, member_since, is_participation_paused, slot.team_id, slot.slot_index,
               bests."earlierBestsTenths",
               is_complete AND member_since <= first_week_id::timestamp AT TIME ZONE 'UTC' AND (
                 SELECT min(runs.week_id) FROM runs
                 WHERE runs.user_id = users.id AND status = 'counted'
                   AND runs.week_id BETWEEN first_week_id AND last_week_id
               ) IS NULL AS is_inactive
        FROM users
        CROSS JOIN inactivity_window
        CROSS JOIN LATERAL (SELECT ${buildWeeklyBestsColumns('users.id', '$1')}) AS bests
        LEFT JOIN roster_slots AS slot ON slot.user_id = users.id AND slot.week_id = $2
        WHERE display_name IS NOT NULL AND (member_since < $3 OR slot.team_id IS NOT NULL)
        ORDER BY users.id
        FOR KEY SHARE OF users
      )
      SELECT id AS "userId", (member_since < $3) IS TRUE AS "isMember",
             is_participation_paused AS "isParticipationPaused",
             is_inactive IS TRUE AS "isInactive",
             CASE WHEN team_id IS NOT NULL
               THEN json_build_object('teamId', team_id, 'slotIndex', slot_index)
             END AS "previousSlot",
             to_json("earlierBestsTenths") AS "earlierBestsTenths"
      FROM candidates ORDER BY member_since, id`,
    values: [weekId, addWeeks(weekId, -1), getOpensAt(weekId), INACTIVITY_WEEK_COUNT],
    batchSize: RUNNER_BATCH_SIZE,
  });
}

/** Teams that are already stored stay as they are. */
export async function insertMissingTeams(
  db: Queryable,
  weekId: WeekId,
  teams: readonly WeekTeam[],
): Promise<void> {
  await db.query(
    `INSERT INTO teams (season_month, id, name) SELECT $1, * FROM unnest($2::uuid[], $3::text[])
     ON CONFLICT (id) DO NOTHING`,
    [getSeasonMonth(weekId), teams.map((team) => team.id), teams.map((team) => team.name)],
  );
}

export async function insertMatchups(
  db: Queryable,
  weekId: WeekId,
  teams: readonly WeekTeam[],
  opponentIdsByTeamId: ReadonlyMap<string, string>,
): Promise<void> {
  await db.query(
    `INSERT INTO matchups (week_id, team_id, opponent_team_id)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[])`,
    [
      weekId,
      teams.map((team) => team.id),
      teams.map((team) => opponentIdsByTeamId.get(team.id) ?? null),
    ],
  );
}

export async function insertRosterSlots(
  db: Queryable,
  weekId: WeekId,
  teams: readonly WeekTeam[],
): Promise<void> {
  const slots = teams.flatMap((team) => team.slots);
  await db.query(
    `INSERT INTO roster_slots (week_id, team_id, slot_index, user_id, is_reserved)
     SELECT $1, * FROM unnest($2::uuid[], $3::smallint[], $4::uuid[], $5::boolean[])`,
    [
      weekId,
      teams.flatMap((team) => team.slots.map(() => team.id)),
      slots.map((slot) => slot.slotIndex),
      slots.map((slot) => slot.runner.userId),
      slots.map((slot) => slot.isReserved),
    ],
  );
}
