const INITIAL_DELAY_MS = 5_000;
const MAX_DELAY_MS = 120_000;

interface RetryTimer {
  /** Schedules one retry. A pending retry is rescheduled only if `retryAfterMs` is set. */
  scheduleRetry(retryAfterMs: number | null): void;
  /** Cancels the pending retry and restarts the backoff. */
  resetBackoff(): void;
}

/** Exponential backoff. It is reset when `retry` resolves without scheduling another retry. */
export function createRetryTimer(retry: () => Promise<void>): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_DELAY_MS;

  function resetBackoff(): void {
    clearTimeout(timer);
    timer = undefined;
    delayMs = INITIAL_DELAY_MS;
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
