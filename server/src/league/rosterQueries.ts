// SQL fragments for the statements that read a matchup from the caller's side. Each of those
// statements provides the caller's id as input."userId".
// The arguments are SQL expressions, never request values.

export interface TeamRow<Runner> {
  id: string;
  name: string;
  /** In slot order, without the empty and reserved slots. */
  runners: Runner[];
}

/** A FROM item: the caller's row of `matchups`, or no row in a week without a team. */
export function buildOwnMatchupSql(weekIdSql: string): string {
  return `
    matchups JOIN roster_slots AS own_slot
      ON own_slot.week_id = matchups.week_id AND own_slot.team_id = matchups.team_id
      AND own_slot.user_id = input."userId" AND own_slot.week_id = ${weekIdSql} AND NOT own_slot.is_reserved`;
}

/** The display name of the runner in `slots`, or NULL when the caller has reported it. */
export const ROSTER_NAME_SQL = `
  (SELECT display_name FROM users
   WHERE users.id = slots.user_id AND NOT EXISTS (
     SELECT FROM name_reports
     WHERE reporter_user_id = input."userId" AND reported_user_id = users.id
       AND name_reports.display_name = users.display_name))`;

/**
 * A `TeamRow` as JSON for the week of `matchups`, or NULL when `teamIdSql` is NULL. `runnerSql`
 * selects one runner's fields and refers to that runner's row of roster_slots as `slots`.
 */
export function buildTeamJson(teamIdSql: string, runnerSql: string): string {
  return `
    (SELECT json_build_object('id', teams.id, 'name', teams.name, 'runners', ARRAY(
       SELECT runner FROM roster_slots AS slots, LATERAL (${runnerSql}) AS runner
       WHERE slots.week_id = matchups.week_id AND slots.team_id = teams.id AND NOT slots.is_reserved
       ORDER BY slots.slot_index))
     FROM teams WHERE teams.id = ${teamIdSql})`;
}
