import { describe, expect, it, vi } from 'vitest';
import { getClosesAt } from '../../src/rules/weeks.js';
import { startScheduler } from '../../src/scheduler/scheduler.js';
import { submitGooglePurchase } from '../membership/entitlementRequests.js';
import { createTestUser } from '../support/apiClient.js';
import { clock, dependencies, pool } from '../support/testServer.js';
import { getWeekStates, startLeague, WEEK_1 } from './schedulerFixtures.js';

const AFTER_TRIAL_END = '2027-03-20T00:00:00Z';

async function createTrialUser() {
  const user = await createTestUser();
  await submitGooglePurchase(user, `trial:${user.id}`).expect(200);
  return user;
}

/** Each job starts at once, and stopping waits for it. */
async function runEachJobOnce() {
  const stopScheduler = startScheduler(dependencies);
  await stopScheduler();
}

describe('startScheduler', () => {
  it('runs the due week steps', async () => {
    await startLeague(1);
    clock.setNow(getClosesAt(WEEK_1));

    await runEachJobOnce();

    expect(await getWeekStates()).toMatchObject({ [WEEK_1]: 'final' });
  });

  it('rechecks the due entitlements', async () => {
    const user = await createTrialUser();
    clock.setNow(AFTER_TRIAL_END);

    await runEachJobOnce();

    expect((await user.api.get('/me')).body.membershipState).toBe('expired');
  });

  it('deletes expired sessions', async () => {
    await createTestUser();
    clock.setNow('2028-01-08T00:00:00Z');

    await runEachJobOnce();

    expect((await pool.query('SELECT FROM sessions')).rowCount).toBe(0);
  });

  it('closes a week while a store request is pending', async () => {
    await startLeague(1);
    await createTrialUser();
    clock.setNow(AFTER_TRIAL_END);
    let failStoreRequest;
    const fetchPurchase = vi.fn(() => new Promise((_, reject) => (failStoreRequest = reject)));

    const stopScheduler = startScheduler({ ...dependencies, purchaseVerifier: { fetchPurchase } });

    await vi.waitFor(
      async () => {
        expect(fetchPurchase).toHaveBeenCalled();
        expect(await getWeekStates()).toMatchObject({ [WEEK_1]: 'final' });
      },
      { timeout: 30_000 },
    );
    failStoreRequest(new Error('The store request timed out'));
    await stopScheduler();
  });
});
