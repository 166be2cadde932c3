// Usage: node --import tsx writeDaysUntilKilled.ts databasePath firstDayIndex
// Prints the id of each day after its commit.
import { writeSync } from 'node:fs';

import { createUpsert } from '@/domain/records/logRecord';
import { buildDayOut } from '@/testing/builders';
import { openTestLogStore } from '@/testing/openTestLogStore';

/** Ends the process by itself if the parent never kills it. */
const MAX_DAY_COUNT = 2_000;

async function writeDays(databasePath: string | undefined, firstDayIndex: number): Promise<void> {
  const logStore = await openTestLogStore({ databasePath });
  for (let dayIndex = firstDayIndex; dayIndex < firstDayIndex + MAX_DAY_COUNT; dayIndex++) {
    const day = buildDayOut({ id: `day-${dayIndex}`, notes: 'n'.repeat(2_000) });
    await logStore.commitLocalChanges([createUpsert('dayOut', day)]);
    writeSync(1, `${day.id}\n`);
  }
}

void writeDays(process.argv[2], Number(process.argv[3]));
