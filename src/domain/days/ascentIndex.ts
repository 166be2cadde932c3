import { compareDays, type DaySummary } from './dayOut';

/** Every ascent in the log. All arrays are in `compareDays` order, oldest first. */
export interface AscentIndex {
  days: readonly DaySummary[];
  daysByPeakId: ReadonlyMap<string, readonly DaySummary[]>;
}

/** Indexes `sortedDays`, which must be in `compareDays` order. */
export function createAscentIndex(sortedDays: readonly DaySummary[]): AscentIndex {
  const daysByPeakId = new Map<string, DaySummary[]>();
  for (const day of sortedDays) {
    for (const peakId of day.peakIds) {
      const peakDays = daysByPeakId.get(peakId);
      if (peakDays) peakDays.push(day);
      else daysByPeakId.set(peakId, [day]);
    }
  }
  return { days: sortedDays, daysByPeakId };
}

/** Returns the entries of `daysByPeakId` for those of `peakIds` that have an ascent. */
export function selectPeakDays({ daysByPeakId }: AscentIndex, peakIds: readonly string[]) {
  const selectedDays = new Map<string, readonly DaySummary[]>();
  for (const peakId of peakIds) {
    const peakDays = daysByPeakId.get(peakId);
    if (peakDays) selectedDays.set(peakId, peakDays);
  }
  return selectedDays;
}

function replaceDay(days: readonly DaySummary[], dayId: string, replacement: DaySummary | null) {
  const updatedDays = days.filter((day) => day.id !== dayId);
  if (replacement) {
    const previousIndex = updatedDays.findLastIndex((day) => compareDays(day, replacement) < 0);
    updatedDays.splice(previousIndex + 1, 0, replacement);
  }
  return updatedDays;
}

/** Returns `index` with the day `dayId` added, replaced or, when `replacement` is null, removed. */
export function updateAscentIndex(
  index: AscentIndex,
  dayId: string,
  replacement: DaySummary | null,
): AscentIndex {
  const previousPeakIds = index.days.find((day) => day.id === dayId)?.peakIds ?? [];
  const nextPeakIds = replacement?.peakIds ?? [];
  const daysByPeakId = new Map(index.daysByPeakId);
  for (const peakId of new Set([...previousPeakIds, ...nextPeakIds])) {
    const peakReplacement = nextPeakIds.includes(peakId) ? replacement : null;
    const peakDays = replaceDay(daysByPeakId.get(peakId) ?? [], dayId, peakReplacement);
    if (peakDays.length > 0) daysByPeakId.set(peakId, peakDays);
    else daysByPeakId.delete(peakId);
  }
  return { days: replaceDay(index.days, dayId, replacement), daysByPeakId };
}
