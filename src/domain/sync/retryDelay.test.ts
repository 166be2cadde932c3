import { calculateRetryDelayMs, MAX_RETRY_DELAY_MS } from './retryDelay';

test('doubles with each failure', () => {
  expect([1, 2, 3].map((count) => calculateRetryDelayMs(count))).toEqual([5_000, 10_000, 20_000]);
});

test('stops growing at the maximum', () => {
  expect(calculateRetryDelayMs(5_000)).toBe(MAX_RETRY_DELAY_MS);
});

test('is at least retryAfterMs', () => {
  expect(calculateRetryDelayMs(1, 2 * MAX_RETRY_DELAY_MS)).toBe(2 * MAX_RETRY_DELAY_MS);
});
