import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { truncateTables } from '../../dev/devDatabase.js';
import { RUNNER_BATCH_SIZE, TEAM_BATCH_SIZE } from '../../src/scheduler/batches.js';
import { calculateMinRematchCount, countRematches } from '../rules/pairingFixtures.js';
import { pool } from '../support/testServer.js';
import {
  listMatchups,
  listSlots,
  runStepsAtClose,
  runStepsAtOpen,
  WEEK_1,
} from './schedulerFixtures.js';

const PREVIOUS_MONTH_WEEK_ID = '2027-02-22';
const MONTH_WEEK_IDS = ['2027-03-01', '2027-03-08', '2027-03-15', '2027-03-22', '2027-03-29'];
const ELIGIBLE_USER = { membershipState: 'active', isPaused: false, displayName: 'Runner' };

const rawScoresTenths = fc.option(fc.integer({ min: 600, max: 3000 }));
const eligibleUsers = rawScoresTenths.map((rawScoreTenths) => ({
  ...ELIGIBLE_USER,
  rawScoreTenths,
}));
const arbitraryUsers = fc.record({
  membershipState: fc.constantFrom('trial', 'active', 'expired', 'none'),
  isPaused: fc.boolean(),
  displayName: fc.option(fc.constant('Runner')),
  rawScoreTenths: rawScoresTenths,
});

function isEligible({ membershipState, isPaused, displayName }) {
  return ['trial', 'active'].includes(membershipState) && !isPaused && displayName !== null;
}

/** Inserts `users` in bulk. Those with a rawScoreTenths get one counted run in `weekId`. */
async function insertUsers(users, weekId) {
  const rows = users.map((user) => ({ ...user, id: randomUUID() }));
  await pool.query(
    `WITH input AS (
       SELECT * FROM json_to_recordset($1) AS (id uuid, "membershipState" text, "isPaused" boolean,
                                               "displayName" text, "rawScoreTenths" integer)
     ), inserted_users AS (
       INSERT INTO users (id, auth_provider, provider_subject, display_name, membership_state,
                          is_participation_paused, created_at, member_since)
       SELECT id, 'google', id, "displayName", "membershipState", "isPaused", $3::timestamptz,
              CASE WHEN "membershipState" IN ('trial', 'active') THEN $3::timestamptz END
       FROM input
     )
     INSERT INTO runs (user_id, id, week_id, start_at, end_at, received_at, type, duration_sec,
                       is_manual_entry, source_name, raw_score_tenths, status)
     SELECT id, id, $2::date, $2::date, $2::date, $2::date, 'outdoor', 1800, false, 'Test Watch',
            "rawScoreTenths", 'counted'
     FROM input WHERE "rawScoreTenths" IS NOT NULL`,
    [JSON.stringify(rows), weekId, '2027-01-01T00:00:00Z'],
  );
  return rows;
}

/** Opens the five weeks of a month for each generated league, then calls `assertLeague`. */
async function assertEveryLeague(userArbitrary, { minLength, maxLength }, assertLeague) {
  const leagues = fc.array(userArbitrary, { minLength, maxLength, size: 'max' });
  await fc.assert(
    fc.asyncProperty(leagues, async (league) => {
      await truncateTables(pool);
      const users = await insertUsers(league, PREVIOUS_MONTH_WEEK_ID);
      await runStepsAtOpen(PREVIOUS_MONTH_WEEK_ID);
      await runStepsAtOpen(MONTH_WEEK_IDS.at(-1));
      await assertLeague(users);
    }),
    { seed: 20270301, numRuns: 25 },
  );
}

describe('a generated league', () => {
  it('has each eligible member on exactly one team after a reshuffle', async () => {
    const mixedUsers = fc.oneof({ arbitrary: eligibleUsers, weight: 3 }, arbitraryUsers);

    await assertEveryLeague(mixedUsers, { minLength: 1, maxLength: 200 }, async (users) => {
      const assignedIds = (await listSlots(MONTH_WEEK_IDS[0])).map((slot) => slot.userId);

      const eligibleIds = users.filter(isEligible).map((user) => user.id);
      expect(assignedIds.sort()).toEqual(eligibleIds.sort());
    });
  });

  it('has an opponent for each of two or more teams in every week', async () => {
    await assertEveryLeague(eligibleUsers, { minLength: 6, maxLength: 200 }, async (users) => {
      for (const weekId of MONTH_WEEK_IDS) {
        const pairedTeams = (await listMatchups(weekId)).filter(
          ({ teamName, opponentName }) => opponentName !== null && opponentName !== teamName,
        );

        expect(pairedTeams).toHaveLength(Math.ceil(users.length / 5));
      }
    });
  });

  it('has the brute-force minimum of rematches each week with up to 10 teams', async () => {
    await assertEveryLeague(eligibleUsers, { minLength: 6, maxLength: 50 }, async () => {
      const earlierWeeks = [];
      for (const weekId of MONTH_WEEK_IDS) {
        const matchups = await listMatchups(weekId);
        const opponentIds = new Map(matchups.map((side) => [side.teamName, side.opponentName]));
        const teams = matchups.map(({ teamName }) => ({
          id: teamName,
          earlierOpponentIds: earlierWeeks.map((week) => week.get(teamName)),
        }));

        expect(countRematches(teams, opponentIds)).toBe(calculateMinRematchCount(teams));
        earlierWeeks.unshift(opponentIds);
      }
    });
  });
});

describe('a league larger than one batch', () => {
  it('gets a result for every team', async () => {
    const user = { ...ELIGIBLE_USER, rawScoreTenths: 1500 };
    await insertUsers(Array(RUNNER_BATCH_SIZE + 5).fill(user), WEEK_1);
    await runStepsAtOpen(WEEK_1);

    await runStepsAtClose(WEEK_1);

    expect(await listMatchups(WEEK_1)).toMatchObject(
      Array(TEAM_BATCH_SIZE + 1).fill({ totalTenths: 6000, result: 'tie' }),
    );
  });
});
