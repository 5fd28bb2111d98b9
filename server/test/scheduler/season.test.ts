import { addDays } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addWeeks } from '../../src/rules/weeks.js';
import { syncRawScore } from '../league/leagueFixtures.js';
import { deleteAccount, setMembershipState, setParticipationPaused } from '../support/apiClient.js';
import { buildRun, syncRuns } from '../support/runFixtures.js';
import {
  createMembers,
  listMatchups,
  runStepsAtClose,
  startLeague,
  WEEK_1,
} from './schedulerFixtures.js';

const SEASON_WEEK_IDS = Array.from({ length: 26 }, (_, weekIndex) => addWeeks(WEEK_1, weekIndex));

function removeMember({ members }, memberIndex) {
  return members.splice(memberIndex, 1)[0];
}

const EVENT_HANDLERS = {
  async join(league) {
    league.members.push(...(await createMembers(1)));
  },
  async expireMembership(league, memberIndex) {
    const user = removeMember(league, memberIndex);
    await setMembershipState(user, 'expired');
    league.expiredUsers.push(user);
  },
  async renewMemberships(league) {
    for (const user of league.expiredUsers.splice(0)) {
      await setMembershipState(user, 'active');
      league.members.push(user);
    }
  },
  deleteAccount: (league, memberIndex) => deleteAccount(removeMember(league, memberIndex)),
  pause: ({ members }, memberIndex) => setParticipationPaused(members[memberIndex], true),
  resume: ({ members }, memberIndex) => setParticipationPaused(members[memberIndex], false),
  async syncLateRun({ members }, memberIndex, weekId) {
    const startAt = addDays(`${weekId}T08:00:00Z`, -2).toISOString();
    await syncRuns(members[memberIndex], [
      buildRun({ startAt, distanceMi: 13, durationSec: 5400 }),
    ]);
  },
};

const weekPlans = fc.sample(
  fc.record({
    events: fc.array(
      fc.record({ name: fc.constantFrom(...Object.keys(EVENT_HANDLERS)), selector: fc.nat() }),
      { minLength: 2, maxLength: 5 },
    ),
    rawScores: fc.array(fc.option(fc.integer({ min: 110, max: 220 })), { minLength: 7 }),
  }),
  { seed: 20270104, numRuns: SEASON_WEEK_IDS.length, unbiased: true },
);

async function simulateWeek(league, weekId, { events, rawScores }) {
  for (const [memberIndex, member] of league.members.entries()) {
    const rawScore = rawScores[memberIndex % rawScores.length];
    if (rawScore !== null) {
      await syncRawScore(member, rawScore, weekId);
    }
  }
  for (const { name, selector } of events) {
    await EVENT_HANDLERS[name](league, selector % league.members.length, weekId);
  }
  await runStepsAtClose(weekId);
}

describe('a seeded 26-week season', () => {
  it('contains every kind of event', () => {
    const eventNames = weekPlans.flatMap((plan) => plan.events.map((event) => event.name));

    expect(new Set(eventNames)).toEqual(new Set(Object.keys(EVENT_HANDLERS)));
  });

  it('never changes a final result', async () => {
    const league = { members: await startLeague(23), expiredUsers: [] };
    const resultsAtClose = [];

    for (const [weekIndex, weekId] of SEASON_WEEK_IDS.entries()) {
      await simulateWeek(league, weekId, weekPlans[weekIndex]);
      resultsAtClose.push(await listMatchups(weekId));

      const finalWeekIds = SEASON_WEEK_IDS.slice(0, weekIndex + 1);
      expect(resultsAtClose[weekIndex].map((side) => side.result)).toContain('win');
      expect(await Promise.all(finalWeekIds.map(listMatchups))).toEqual(resultsAtClose);
    }
  });
});
