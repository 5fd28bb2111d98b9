import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** A registered task keeps its options, so a new interval needs the task to be unregistered first. */
const TASK_NAME = 'syncRuns';
const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Runs `task` periodically, at times that the system chooses. `task` resolves with whether it
 * succeeded. Call this while the bundle loads: a background launch mounts no component.
 */
export function registerBackgroundTask(task: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await task()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
