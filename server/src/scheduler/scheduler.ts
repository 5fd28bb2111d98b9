import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { deleteExpiredAuthRecords } from '../auth/authCleanup.js';
import type { Dependencies } from '../dependencies.js';
import { recheckDueEntitlements } from '../membership/entitlementRecheck.js';
import { findNextDueStep } from '../rules/weekSteps.js';
import { closeWeek, markWeekClosing } from './closeWeek.js';
import { openWeek } from './openWeek.js';
import { startRecurringJob, type RecurringJob } from './recurringJob.js';
import { listWeeks } from './weekQueries.js';

const WEEK_STEP_INTERVAL_MS = 10_000;

const STEP_FUNCTIONS = { openWeek, markWeekClosing, closeWeek };

/**
 * Runs every due step in due-time order, and waits for one that another process is running.
 * Rejects at the first failure. That step is rolled back, and the next call starts with it.
 */
export async function runDueSteps(
  dependencies: Pick<Dependencies, 'pool' | 'clock' | 'logger'>,
): Promise<void> {
  for (;;) {
    const step = findNextDueStep(await listWeeks(dependencies.pool), dependencies.clock.getNow());
    if (!step) {
      return;
    }
    await STEP_FUNCTIONS[step.name](dependencies, step.weekId);
  }
}

/**
 * Starts each job on its own timer, so that a store outage cannot delay a close.
 * The returned function stops the timers and waits for the jobs that are running.
 */
export function startScheduler(dependencies: Dependencies): () => Promise<void> {
  const stopController = new AbortController();
  const jobs: RecurringJob[] = [
    {
      name: 'runDueSteps',
      intervalMs: WEEK_STEP_INTERVAL_MS,
      run: () => runDueSteps(dependencies),
    },
    {
      name: 'recheckDueEntitlements',
      intervalMs: millisecondsInMinute,
      run: () => recheckDueEntitlements(dependencies, stopController.signal),
    },
    {
      name: 'deleteExpiredAuthRecords',
      intervalMs: millisecondsInHour,
      run: () => deleteExpiredAuthRecords(dependencies),
    },
  ];
  const stopFunctions = jobs.map((job) => startRecurringJob(job, dependencies.logger));

  return async function stopScheduler() {
    stopController.abort();
    await Promise.all(stopFunctions.map((stopJob) => stopJob()));
  };
}
