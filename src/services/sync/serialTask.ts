/**
 * Wraps a `task` that never rejects, so that one execution runs at a time. Calls during an execution
 * share one further execution, because the current one may have read its input already.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let latestExecution = Promise.resolve();
  let isExecutionPending = false;

  return function requestExecution() {
    if (!isExecutionPending) {
      isExecutionPending = true;
      latestExecution = latestExecution.then(() => {
        isExecutionPending = false;
        return task();
      });
    }
    return latestExecution;
  };
}
