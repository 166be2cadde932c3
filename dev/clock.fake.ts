import type { Clock } from '@/domain/clock';

export interface FakeClock extends Clock {
  setNow(epochMs: number): void;
}

/** Advances by 1 ms on every read, so that consecutive events have distinct times. */
export function createFakeClock(startEpochMs: number): FakeClock {
  let now = startEpochMs;
  return {
    getNow: () => now++,
    setNow(epochMs) {
      now = epochMs;
    },
  };
}
