import type { Pool } from 'pg';
import { defineBatchedQuery } from '../db/batchedQuery.js';
import type { MatchupResult, WeeklyBests, WeeklyScore } from '../rules/standings.js';
import type { WeekId } from '../rules/weeks.js';
import {
  buildOwnMatchupSql,
  buildTeamJson,
  ROSTER_NAME_SQL,
  type TeamRow,
} from './rosterQueries.js';
import { buildWeeklyBestsColumns } from './weeklyBestsQueries.js';

export interface SlotRow {
  slotIndex: number;
  displayName: string | null;
  isSelf: boolean;
}

export type LiveSlotRow = SlotRow & WeeklyBests;

export type SlotScore = Omit<WeeklyScore, 'baselineTenths'>;

export type FinalSlotRow = SlotRow & SlotScore & { counts: boolean };

export interface LiveMatchupRow {
  weekState: 'open' | 'closing';
  team: TeamRow<LiveSlotRow>;
  opponent: TeamRow<LiveSlotRow> | null;
}

export interface FinalMatchupRow {
  weekState: 'final';
  team: TeamRow<FinalSlotRow>;
  opponent: TeamRow<FinalSlotRow> | null;
  totalTenths: number;
  /** 0 without an opponent. */
  opponentTotalTenths: number;
  result: MatchupResult | null;
}

const SLOT_COLUMNS = `
  slots.slot_index AS "slotIndex", ${ROSTER_NAME_SQL} AS "displayName",
  slots.user_id = input."userId" AS "isSelf"`;

const LIVE_SLOT_SQL = `SELECT ${SLOT_COLUMNS}, ${buildWeeklyBestsColumns('slots.user_id', 'input."weekId"')}`;

const FINAL_SLOT_SQL = `
  SELECT ${SLOT_COLUMNS}, best_raw_tenths AS "bestRawTenths", handicap_tenths AS "handicapTenths",
         adjusted_tenths AS "adjustedTenths", baseline_week AS "baselineWeek", counts
  FROM weekly_scores WHERE user_id = slots.user_id AND week_id = input."weekId"`;

const MATCHUP_SQL = `
  SELECT CASE weeks.state
    WHEN 'final' THEN json_build_object(
      'weekState', weeks.state,
      'team', ${buildTeamJson('matchups.team_id', FINAL_SLOT_SQL)},
      'opponent', ${buildTeamJson('matchups.opponent_team_id', FINAL_SLOT_SQL)},
      'totalTenths', total_tenths,
      'opponentTotalTenths', coalesce(opponent_total_tenths, 0),
      'result', result)
    ELSE json_build_object(
      'weekState', weeks.state,
      'team', ${buildTeamJson('matchups.team_id', LIVE_SLOT_SQL)},
      'opponent', ${buildTeamJson('matchups.opponent_team_id', LIVE_SLOT_SQL)})
    END AS matchup
  FROM ${buildOwnMatchupSql('input."weekId"')} JOIN weeks ON weeks.id = matchups.week_id`;

const selectMatchup = defineBatchedQuery<
  { userId: string; weekId: WeekId },
  { matchup: LiveMatchupRow | FinalMatchupRow }
>({
  name: 'selectMatchup',
  inputTypes: { userId: 'uuid', weekId: 'date' },
  text: MATCHUP_SQL,
});

export async function findMatchup(
  pool: Pool,
  userId: string,
  weekId: WeekId,
): Promise<LiveMatchupRow | FinalMatchupRow | undefined> {
  const [row] = await selectMatchup(pool, { userId, weekId });
  return row?.matchup;
}
