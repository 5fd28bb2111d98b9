import { describe, expect, it } from 'vitest';
import { truncateTables } from '../../dev/devDatabase.js';
import { syncEarlierBests, syncRawScore } from '../league/leagueFixtures.js';
import { setMembershipState } from '../support/apiClient.js';
import { createRecordingLogger } from '../support/recordingLogger.js';
import { clock, configureApp, pool } from '../support/testServer.js';
import {
  createMembers,
  findSlot,
  listMatchups,
  RESHUFFLE_WEEK,
  runStepsAtClose,
  runStepsAtOpen,
  startLeague,
  WEEK_1,
  WEEK_2,
  WEEK_3,
  WEEK_4,
} from './schedulerFixtures.js';

/** Simulates four weeks, and returns the results of the two that are open before any downtime. */
async function simulateMonth({ hasDowntime }) {
  const members = await startLeague(15);
  await runStepsAtOpen(WEEK_2);
  for (const member of members) {
    await syncEarlierBests(member, [140, 150]);
  }
  for (const [weekIndex, weekId] of [WEEK_1, WEEK_2, WEEK_3, WEEK_4].entries()) {
    for (const [memberIndex, member] of members.entries()) {
      await syncRawScore(member, 120 + memberIndex * (weekIndex + 1), weekId);
    }
    if (!hasDowntime) {
      await runStepsAtClose(weekId);
    }
  }
  await runStepsAtClose(WEEK_4);
  return [...(await listMatchups(WEEK_1)), ...(await listMatchups(WEEK_2))];
}

describe('runDueSteps after three weeks of downtime', () => {
  it('reaches the same results for the weeks that were already open', async () => {
    const expectedResults = await simulateMonth({ hasDowntime: false });
    await truncateTables(pool);

    const results = await simulateMonth({ hasDowntime: true });

    expect(results.filter((side) => side.result !== null)).toHaveLength(6);
    expect(results).toEqual(expectedResults);
  });

  it('runs the missed steps in due-time order', async () => {
    await startLeague(10);
    const { logger, logEntries } = createRecordingLogger();
    configureApp({ logger });

    await runStepsAtOpen(RESHUFFLE_WEEK);

    expect(logEntries.map((entry) => [entry.msg, entry.weekId])).toEqual([
      ['week opened', WEEK_2],
      ['week marked closing', WEEK_1],
      ['week closed', WEEK_1],
      ['week opened', WEEK_3],
      ['week marked closing', WEEK_2],
      ['week closed', WEEK_2],
      ['week opened', WEEK_4],
      ['week marked closing', WEEK_3],
      ['week closed', WEEK_3],
      ['week opened', RESHUFFLE_WEEK],
    ]);
  });

  it('assigns a new member from the first week that was due after the membership began', async () => {
    await startLeague(4);
    clock.setNow('2027-01-13T12:00:00Z');
    const [newMember] = await createMembers(1);

    await runStepsAtOpen(RESHUFFLE_WEEK);

    expect(await findSlot(newMember, WEEK_2)).toBeUndefined();
    expect(await findSlot(newMember, WEEK_3)).toMatchObject({ slotIndex: 4 });
  });

  it('applies an expiry during the downtime to every missed week', async () => {
    const [member] = await startLeague(4);
    clock.setNow('2027-01-28T12:00:00Z');
    await setMembershipState(member, 'expired');

    await runStepsAtOpen(RESHUFFLE_WEEK);

    expect(await findSlot(member, WEEK_2)).toMatchObject({ isReserved: true });
  });
});
