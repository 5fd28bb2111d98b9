/**
 * Wraps a `task` that never rejects, so that one execution runs at a time. Calls during an execution
 * share one further execution, because the current one may have read its input already.
 */
export function createSerialTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let latestExecution: Promise<unknown> = Promise.resolve();
  let pendingExecution: Promise<Result> | null = null;

  return function requestExecution() {
    pendingExecution ??= latestExecution.then(() => {
      pendingExecution = null;
      return task();
    });
    latestExecution = pendingExecution;
    return pendingExecution;
  };
}
