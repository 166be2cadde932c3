import type { IdGenerator } from '../clock';
import { type AscentIndex, createAscentIndex } from '../days/ascentIndex';
import { compareDays, type DayOut, type DayOutDetails } from '../days/dayOut';
import type { PeakList } from '../lists/peakList';
import { calculateListProgress } from '../rounds/rounds';

export type ImportSource = 'gpx' | 'csv';

/** `createdAt` ascends to `now`, which keeps days of the same date in the order of `details`. */
export function createImportedDays(
  details: readonly DayOutDetails[],
  source: ImportSource,
  { now, generateId }: { now: number; generateId: IdGenerator },
): DayOut[] {
  const firstCreatedAt = now - details.length + 1;
  return details.map((day, index) => ({
    ...day,
    id: generateId(),
    source,
    createdAt: firstCreatedAt + index,
  }));
}

/** Returns the first round of `lists` that adding `days` completes, or null. */
export function findCompletedRound(
  lists: readonly PeakList[],
  ascents: AscentIndex,
  days: readonly DayOut[],
): { listId: string; roundNumber: number } | null {
  const updatedAscents = createAscentIndex([...ascents.days, ...days].sort(compareDays));
  for (const list of lists) {
    const previousRounds = calculateListProgress(list, ascents).rounds;
    const round = calculateListProgress(list, updatedAscents).rounds.find(
      ({ state }, index) => state === 'complete' && previousRounds[index]?.state !== 'complete',
    );
    if (round) return { listId: list.id, roundNumber: round.number };
  }
  return null;
}
