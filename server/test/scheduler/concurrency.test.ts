import { subSeconds } from 'date-fns';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPool } from '../../src/db/pool.js';
import { getClosesAt, getOpensAt } from '../../src/rules/weeks.js';
import { runDueSteps } from '../../src/scheduler/scheduler.js';
import { deleteAccount } from '../support/apiClient.js';
import {
  terminateBlockedConnection,
  waitForBlockedConnections,
} from '../support/databaseProbes.js';
import { createRecordingLogger } from '../support/recordingLogger.js';
import { buildRun, listRuns, syncRuns } from '../support/runFixtures.js';
import { clock, databaseUrl, dependencies, pool } from '../support/testServer.js';
import {
  findWeeklyScore,
  getWeekStates,
  listMatchups,
  listSlots,
  runStepsAt,
  startLeague,
  startLeagueWithScores,
  WEEK_1,
  WEEK_2,
} from './schedulerFixtures.js';

const CLOSES_AT = getClosesAt(WEEK_1);

/** Runs the due steps on a separate pool, as another server process does. */
async function runStepsInOtherProcess(logger = dependencies.logger) {
  const otherPool = createPool(databaseUrl, dependencies.logger);
  try {
    await runDueSteps({ pool: otherPool, clock, logger });
  } finally {
    await otherPool.end();
  }
}

/** Blocks every write to `tableName` until the returned function is called. */
async function blockWrites(tableName) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  return () => client.query('COMMIT');
}

/**
 * One team with scores of 150, 142.1 and 130, one second before closesAt. `sendWrites` deletes the
 * account with 130, hides the 142.1 and syncs a run that scores 120, all at once.
 */
async function prepareConcurrentWrites() {
  const [, deletingMember, hidingMember, syncingMember] = await startLeagueWithScores([
    150, 130, 0, 0,
  ]);
  await runStepsAt(subSeconds(CLOSES_AT, 1));
  const hiddenRun = buildRun();
  await syncRuns(hidingMember, [hiddenRun]);
  const sendWrites = () =>
    Promise.all([
      hidingMember.api.post(`/runs/${hiddenRun.id}/hide`),
      syncRuns(syncingMember, [buildRun({ distanceMi: 2, durationSec: 1200 })]),
      deleteAccount(deletingMember),
    ]);
  return { sendWrites, syncingMember };
}

describe('two schedulers', () => {
  it('run each step once', async () => {
    await startLeague(10);
    const { logger, logEntries } = createRecordingLogger();
    clock.setNow(CLOSES_AT);
    const unblockWrites = await blockWrites('weekly_scores');

    const schedulers = [runStepsInOtherProcess(logger), runStepsInOtherProcess(logger)];
    await waitForBlockedConnections(2);
    await Promise.all([unblockWrites(), ...schedulers]);

    expect(logEntries.map((entry) => entry.msg).sort()).toEqual([
      'week closed',
      'week marked closing',
      'week opened',
    ]);
  });

  it('include the writes that were accepted before closesAt and commit after it', async () => {
    const { sendWrites, syncingMember } = await prepareConcurrentWrites();
    const unblockWrites = await blockWrites('runs');
    const writes = sendWrites();
    await waitForBlockedConnections(3);

    clock.setNow(CLOSES_AT);
    const schedulers = [runStepsInOtherProcess(), runStepsInOtherProcess()];
    await waitForBlockedConnections(5);
    const [[hideResponse]] = await Promise.all([writes, unblockWrites(), ...schedulers]);

    expect(hideResponse.status).toBe(200);
    expect(await listRuns(syncingMember)).toMatchObject([{ status: 'counted' }]);
    expect(await listMatchups(WEEK_1)).toMatchObject([{ totalTenths: 1500 + 1200 }]);
  });

  it('exclude the writes that reach a process with a slower clock during the close', async () => {
    const { sendWrites, syncingMember } = await prepareConcurrentWrites();
    const unblockWrites = await blockWrites('weekly_scores');
    clock.setNow(CLOSES_AT);
    const schedulers = [runStepsInOtherProcess(), runStepsInOtherProcess()];
    await waitForBlockedConnections(2);

    clock.setNow(subSeconds(CLOSES_AT, 1));
    const writes = sendWrites();
    await waitForBlockedConnections(5);
    const [[hideResponse]] = await Promise.all([writes, unblockWrites(), ...schedulers]);

    expect(hideResponse.status).toBe(409);
    expect(await listRuns(syncingMember)).toMatchObject([{ statusReason: 'weekFinal' }]);
    expect(await listMatchups(WEEK_1)).toMatchObject([{ totalTenths: 1500 + 1421 + 1300 }]);
  });
});

describe('an account deletion', () => {
  it('empties the new slot when it arrives during openWeek', async () => {
    const [member, teammate] = await startLeague(2);
    const unblockWrites = await blockWrites('matchups');
    clock.setNow(getOpensAt(WEEK_2));
    const scheduler = runStepsInOtherProcess();
    await waitForBlockedConnections(1);

    const deletion = deleteAccount(member);
    await waitForBlockedConnections(2);
    await Promise.all([unblockWrites(), scheduler, deletion]);

    expect(await listSlots(WEEK_2)).toMatchObject([{ userId: teammate.id }]);
  });

  it('leaves the user out of an openWeek that starts before the deletion commits', async () => {
    const [member, teammate] = await startLeague(2);
    const unblockWrites = await blockWrites('runs');
    const deletion = pool.query('DELETE FROM users WHERE id = $1', [member.id]);
    await waitForBlockedConnections(1);

    clock.setNow(getOpensAt(WEEK_2));
    const scheduler = runStepsInOtherProcess();
    await waitForBlockedConnections(2);
    await Promise.all([unblockWrites(), scheduler, deletion]);

    expect(await listSlots(WEEK_2)).toMatchObject([{ userId: teammate.id }]);
  });
});

describe('a terminated connection', () => {
  /** Terminates the step that is due at `dueAt` when it first writes to matchups. */
  async function terminateStep(dueAt) {
    await runStepsAt(subSeconds(dueAt, 1));
    const unblockWrites = await blockWrites('matchups');
    const stepFailure = expect(runStepsAt(dueAt)).rejects.toThrow(/terminat/);
    await terminateBlockedConnection();
    await stepFailure;
    await unblockWrites();
  }

  it('rolls back a close that has already written weekly scores', async () => {
    const [member] = await startLeagueWithScores([150]);

    await terminateStep(CLOSES_AT);

    expect(await getWeekStates()).toMatchObject({ [WEEK_1]: 'closing' });
    expect(await findWeeklyScore(member, WEEK_1)).toBeUndefined();
  });

  it('leaves a close that the retry completes', async () => {
    await startLeagueWithScores([150]);
    await terminateStep(CLOSES_AT);

    await runDueSteps(dependencies);

    expect(await getWeekStates()).toMatchObject({ [WEEK_1]: 'final' });
    expect(await listMatchups(WEEK_1)).toMatchObject([{ totalTenths: 1500 }]);
  });

  it('leaves an openWeek that the retry completes', async () => {
    await startLeague(5);
    await terminateStep(getOpensAt(WEEK_2));

    await runDueSteps(dependencies);

    expect(await listSlots(WEEK_2)).toHaveLength(5);
  });
});
