const FIRST_DELAY_MS = 5_000;
const MAX_DELAY_MS = 120_000;

export interface RetryTimer {
  /** Schedules one retry. A pending retry is kept, unless `retryAfterMs` postpones it. */
  scheduleRetry(retryAfterMs: number | null): void;
  /** Cancels the pending retry and restarts the backoff. */
  resetBackoff(): void;
}

/** Exponential backoff. A `retry` that schedules no further retry has succeeded. */
export function createRetryTimer(retry: () => Promise<void>): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_DELAY_MS;

  function resetBackoff(): void {
    clearTimeout(timer);
    timer = undefined;
    delayMs = FIRST_DELAY_MS;
  }

  async function runRetry(): Promise<void> {
    timer = undefined;
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    await retry();
    if (timer === undefined) {
      resetBackoff();
    }
  }

  function scheduleRetry(retryAfterMs: number | null): void {
    if (timer === undefined || retryAfterMs !== null) {
      clearTimeout(timer);
      timer = setTimeout(() => void runRetry(), Math.max(delayMs, retryAfterMs ?? 0));
    }
  }

  return { scheduleRetry, resetBackoff };
}
