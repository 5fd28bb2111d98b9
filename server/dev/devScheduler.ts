import pLimit from 'p-limit';
import type { Dependencies } from '../src/dependencies.js';
import { startScheduler } from '../src/scheduler/scheduler.js';

export interface DevScheduler {
  /** Stops the scheduler during `task`, so that it cannot open a week in the middle of a seed. */
  runWhilePaused(task: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

export function startDevScheduler(dependencies: Dependencies): DevScheduler {
  const runExclusively = pLimit(1);
  let stopScheduler = startScheduler(dependencies);
  return {
    runWhilePaused: (task) =>
      runExclusively(async () => {
        await stopScheduler();
        try {
          await task();
        } finally {
          stopScheduler = startScheduler(dependencies);
        }
      }),
    stop: () => runExclusively(() => stopScheduler()),
  };
}
