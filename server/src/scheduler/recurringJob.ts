import type { Logger } from 'pino';

export interface RecurringJob {
  name: string;
  intervalMs: number;
  run: () => Promise<unknown>;
}

/**
 * Runs `job` now, and again `intervalMs` after each run has ended, whether or not it failed.
 * The returned function cancels the timer and waits for a run in progress.
 */
export function startRecurringJob(job: RecurringJob, logger: Logger): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runAndReschedule();

  async function runAndReschedule(): Promise<void> {
    try {
      await job.run();
    } catch (error) {
      logger.error({ err: error, jobName: job.name }, 'scheduled job failed and will be retried');
    }
    timer = setTimeout(() => {
      currentRun = runAndReschedule();
    }, job.intervalMs);
  }

  return async function stopRecurringJob() {
    // A run sets the next timer as it ends, so the timer is cleared after the run.
    await currentRun;
    clearTimeout(timer);
  };
}
