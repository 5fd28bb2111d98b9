/** Writes a failure that needs no action from the runner to the device's log, and nowhere else. */
export function logError(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed:`, error instanceof Error ? error.message : error);
}
