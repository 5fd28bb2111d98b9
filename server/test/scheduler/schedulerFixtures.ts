import { addSeconds } from 'date-fns';
import { getClosesAt, getOpensAt } from '../../src/rules/weeks.js';
import { openWeek } from '../../src/scheduler/openWeek.js';
import { runDueSteps } from '../../src/scheduler/scheduler.js';
import { syncRawScore } from '../league/leagueFixtures.js';
import { createTestMember } from '../support/apiClient.js';
import { clock, dependencies, pool } from '../support/testServer.js';

// The four weeks of the season month 2027-01, and the first week of the next month.
export const WEEK_1 = '2027-01-04';
export const WEEK_2 = '2027-01-11';
export const WEEK_3 = '2027-01-18';
export const WEEK_4 = '2027-01-25';
export const RESHUFFLE_WEEK = '2027-02-01';

export async function runStepsAt(instant) {
  clock.setNow(instant);
  await runDueSteps(dependencies);
}

export function runStepsAtOpen(weekId) {
  return runStepsAt(getOpensAt(weekId));
}

export function runStepsAtClose(weekId) {
  return runStepsAt(getClosesAt(weekId));
}

/** Memberships begin one second apart, so members with equal baselines are grouped in order. */
export async function createMembers(memberCount, profile = {}) {
  const members = [];
  while (members.length < memberCount) {
    members.push(await createTestMember(profile));
    clock.setNow(addSeconds(clock.getNow(), 1));
  }
  return members;
}

/** Opens WEEK_1 as the first week. With ten members, members 0-4 play members 5-9. */
export async function startLeague(memberCount, profile = {}) {
  clock.setNow('2027-01-01T00:00:00Z');
  const members = await createMembers(memberCount, profile);
  clock.setNow(getOpensAt(WEEK_1));
  await openWeek(dependencies, WEEK_1);
  return members;
}

/** Starts a league with one member for each of `rawScores`, run in `weekId`. 0 is no run. */
export async function startLeagueWithScores(rawScores, weekId = WEEK_1) {
  const members = await startLeague(rawScores.length);
  for (const [memberIndex, rawScore] of rawScores.entries()) {
    if (rawScore > 0) {
      await syncRawScore(members[memberIndex], rawScore, weekId);
    }
  }
  return members;
}

export async function getWeekStates() {
  const { rows } = await pool.query('SELECT id, state FROM weeks');
  return Object.fromEntries(rows.map((week) => [week.id, week.state]));
}

export async function listSlots(weekId) {
  const { rows } = await pool.query(
    `SELECT user_id AS "userId", team_id AS "teamId", slot_index AS "slotIndex",
            is_reserved AS "isReserved"
     FROM roster_slots WHERE week_id = $1 ORDER BY team_id, slot_index`,
    [weekId],
  );
  return rows;
}

export async function findSlot(member, weekId) {
  const slot = (await listSlots(weekId)).find(({ userId }) => userId === member.id);
  return slot && { teamId: slot.teamId, slotIndex: slot.slotIndex, isReserved: slot.isReserved };
}

/** One row for each team, by name, so that the results of two leagues can be compared. */
export async function listMatchups(weekId) {
  const { rows } = await pool.query(
    `SELECT team.name AS "teamName", opponent.name AS "opponentName", result,
            total_tenths AS "totalTenths", opponent_total_tenths AS "opponentTotalTenths"
     FROM matchups
     JOIN teams AS team ON team.id = team_id
     LEFT JOIN teams AS opponent ON opponent.id = opponent_team_id
     WHERE week_id = $1 ORDER BY team.name`,
    [weekId],
  );
  return rows;
}

export async function findWeeklyScore(member, weekId) {
  const { rows } = await pool.query(
    'SELECT * FROM weekly_scores WHERE user_id = $1 AND week_id = $2',
    [member.id, weekId],
  );
  return rows[0];
}
