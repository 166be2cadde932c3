import { simulateHistory } from './testing/simulateHistory';

const HISTORY_COUNT = 100;

// `scripts/simulateSync.ts` runs more histories, or repeats the one with a given seed.
test('sync convergence', async () => {
  for (let seed = 1; seed <= HISTORY_COUNT; seed++) {
    await expect(simulateHistory(seed)).resolves.toBeUndefined();
  }
});
