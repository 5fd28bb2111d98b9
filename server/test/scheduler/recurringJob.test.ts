import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startRecurringJob } from '../../src/scheduler/recurringJob.js';
import { createRecordingLogger } from '../support/recordingLogger.js';

const INTERVAL_MS = 1000;
const SLOW_RUN_DURATION_MS = 10 * INTERVAL_MS;

function startJob(run) {
  const { logger, logEntries } = createRecordingLogger();
  const stopJob = startRecurringJob({ name: 'testJob', intervalMs: INTERVAL_MS, run }, logger);
  return { stopJob, logEntries };
}

function createSlowRun() {
  return vi.fn(() => new Promise((resolve) => setTimeout(resolve, SLOW_RUN_DURATION_MS)));
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('startRecurringJob', () => {
  it('runs at once and after each interval', async () => {
    const run = vi.fn();
    startJob(run);

    await vi.advanceTimersByTimeAsync(2 * INTERVAL_MS);

    expect(run).toHaveBeenCalledTimes(3);
  });

  it('logs a failure with the job name', async () => {
    const { logEntries } = startJob(vi.fn().mockRejectedValueOnce(new Error('connection lost')));

    await vi.advanceTimersByTimeAsync(0);

    expect(logEntries).toMatchObject([{ jobName: 'testJob', err: { message: 'connection lost' } }]);
  });

  it('runs again after a failure', async () => {
    const run = vi.fn().mockRejectedValueOnce(new Error('connection lost'));
    startJob(run);

    await vi.advanceTimersByTimeAsync(INTERVAL_MS);

    expect(run).toHaveBeenCalledTimes(2);
  });

  it('starts no run while the previous one is in progress', async () => {
    const run = createSlowRun();
    startJob(run);

    await vi.advanceTimersByTimeAsync(SLOW_RUN_DURATION_MS);

    expect(run).toHaveBeenCalledTimes(1);
  });

  it('waits for the run in progress when it is stopped', async () => {
    const onStopped = vi.fn();
    startJob(createSlowRun()).stopJob().then(onStopped);

    await vi.advanceTimersByTimeAsync(SLOW_RUN_DURATION_MS - 1);

    expect(onStopped).not.toHaveBeenCalled();
  });

  it('leaves no timer when it is stopped during a run', async () => {
    const { stopJob } = startJob(createSlowRun());

    await Promise.all([stopJob(), vi.advanceTimersByTimeAsync(SLOW_RUN_DURATION_MS)]);

    expect(vi.getTimerCount()).toBe(0);
  });
});
