export const INITIAL_RETRY_DELAY_MS = 5_000;
export const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Doubles with each consecutive failure, and is never less than the cloud's `retryAfterMs`. */
export function calculateRetryDelayMs(failureCount: number, retryAfterMs = 0): number {
  const backoffMs = INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.max(Math.min(backoffMs, MAX_RETRY_DELAY_MS), retryAfterMs);
}
