// Usage: npx tsx scripts/simulateSync.ts [historyCount] [firstSeed]
import { simulateHistory } from '@/sync/testing/simulateHistory';

async function simulateHistories(historyCount: number, firstSeed: number): Promise<void> {
  if (!Number.isInteger(historyCount) || !Number.isInteger(firstSeed)) {
    throw new RangeError(
      `historyCount ${historyCount} and firstSeed ${firstSeed} must be integers`,
    );
  }
  for (let completedCount = 1; completedCount <= historyCount; completedCount++) {
    await simulateHistory(firstSeed + completedCount - 1);
    if (completedCount % 500 === 0 || completedCount === historyCount) {
      console.log(`${completedCount} of ${historyCount} histories converged`);
    }
  }
}

const [historyCount = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
simulateHistories(historyCount, firstSeed).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
