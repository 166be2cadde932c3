import { type CalendarDate, getCalendarYear } from './calendarDate';
import { findPeakRange } from './catalog/catalog';
import type { PeaksById, Range } from './catalog/types';
import type { AscentIndex } from './days/ascentIndex';
import { createCompanionKey, type DaySummary } from './days/dayOut';
import type { PeakList } from './lists/peakList';
import { calculatePercentComplete, type ListProgress } from './rounds/rounds';

export interface DatedAscent {
  dayId: string;
  date: CalendarDate;
  /** Can be absent from `PeaksById`; see `resolvePeaks`. */
  peakId: string;
}

export interface YearCount {
  year: number;
  ascentCount: number;
  dayCount: number;
}

export interface BasicStatistics {
  distinctPeakCount: number;
  ascentCount: number;
  /** The sum of the summit height over all ascents. An unknown peak adds 0. */
  heightClimbedM: number;
  dayCount: number;
  /** The year with the most ascents; a tie goes to the later year. Null for an empty log. */
  bestYear: YearCount | null;
  /** The first peak of the earliest day. */
  firstAscent: DatedAscent | null;
  /** The last peak of the latest day. */
  latestAscent: DatedAscent | null;
}

/** The progress of the current round of `list`. */
export interface ListCompletion {
  list: PeakList;
  roundNumber: number;
  climbedCount: number;
  totalCount: number;
  percentComplete: number;
  completedRoundCount: number;
}

export interface RangeCount {
  range: Range;
  distinctPeakCount: number;
  ascentCount: number;
}

export interface CompanionCount {
  /** The spelling on the latest day. */
  name: string;
  dayCount: number;
}

export interface AdvancedStatistics {
  /** Every year from the first ascent to the latest, ascending, years with no ascent included. */
  years: YearCount[];
  /** In the order of `listProgresses`. */
  lists: ListCompletion[];
  /** Most distinct peaks first, then most ascents. Peaks with no range are omitted. */
  ranges: RangeCount[];
  /** Most days first, then the most recent. */
  companions: CompanionCount[];
}

function countByYear(sortedDays: readonly DaySummary[]): YearCount[] {
  const years: YearCount[] = [];
  let current: YearCount | undefined;
  for (const day of sortedDays) {
    const dayYear = getCalendarYear(day.date);
    while (!current || current.year < dayYear) {
      current = { year: current ? current.year + 1 : dayYear, ascentCount: 0, dayCount: 0 };
      years.push(current);
    }
    current.ascentCount += day.peakIds.length;
    current.dayCount += 1;
  }
  return years;
}

function findBestYear(ascendingYears: readonly YearCount[]): YearCount | null {
  const maxAscentCount = Math.max(...ascendingYears.map((year) => year.ascentCount));
  return ascendingYears.findLast((year) => year.ascentCount === maxAscentCount) ?? null;
}

function findAscent(day: DaySummary | undefined, peakIndex: number): DatedAscent | null {
  const peakId = day?.peakIds.at(peakIndex);
  return day && peakId !== undefined ? { dayId: day.id, date: day.date, peakId } : null;
}

function countByRange({ daysByPeakId }: AscentIndex, peaksById: PeaksById): RangeCount[] {
  const countsByRangeId = new Map<string, RangeCount>();
  daysByPeakId.forEach((peakDays, peakId) => {
    const peak = peaksById.get(peakId);
    const range = peak && findPeakRange(peak);
    if (!range) return;
    const count = countsByRangeId.get(range.id) ?? { range, distinctPeakCount: 0, ascentCount: 0 };
    count.distinctPeakCount += 1;
    count.ascentCount += peakDays.length;
    countsByRangeId.set(range.id, count);
  });
  return [...countsByRangeId.values()].sort(
    (a, b) =>
      b.distinctPeakCount - a.distinctPeakCount ||
      b.ascentCount - a.ascentCount ||
      (a.range.id < b.range.id ? -1 : 1),
  );
}

function countByCompanion(sortedDays: readonly DaySummary[]): CompanionCount[] {
  const entriesByKey = new Map<string, { name: string; days: Set<DaySummary> }>();
  const keysByName = new Map<string, string>();
  for (const day of [...sortedDays].reverse()) {
    for (const name of day.companions) {
      const key = keysByName.get(name) ?? createCompanionKey(name);
      keysByName.set(name, key);
      const entry = entriesByKey.get(key);
      if (entry) entry.days.add(day);
      else entriesByKey.set(key, { name, days: new Set([day]) });
    }
  }
  return [...entriesByKey.values()]
    .map(({ name, days }) => ({ name, dayCount: days.size }))
    .sort((a, b) => b.dayCount - a.dayCount);
}

function summarizeList({ list, rounds, currentRound }: ListProgress): ListCompletion {
  return {
    list,
    roundNumber: currentRound.number,
    climbedCount: currentRound.climbedCount,
    totalCount: currentRound.totalCount,
    percentComplete: calculatePercentComplete(currentRound),
    completedRoundCount: rounds.filter((round) => round.state === 'complete').length,
  };
}

/** Calculates the free statistics. They cover the whole log, whatever the lists and rounds. */
export function calculateBasicStatistics(
  { days, daysByPeakId }: AscentIndex,
  peaksById: PeaksById,
): BasicStatistics {
  let ascentCount = 0;
  let heightClimbedM = 0;
  daysByPeakId.forEach((peakDays, peakId) => {
    ascentCount += peakDays.length;
    heightClimbedM += peakDays.length * (peaksById.get(peakId)?.heightM ?? 0);
  });
  return {
    distinctPeakCount: daysByPeakId.size,
    ascentCount,
    heightClimbedM,
    dayCount: days.length,
    bestYear: findBestYear(countByYear(days)),
    firstAscent: findAscent(days.at(0), 0),
    latestAscent: findAscent(days.at(-1), -1),
  };
}

export function calculateAdvancedStatistics(
  ascents: AscentIndex,
  peaksById: PeaksById,
  listProgresses: readonly ListProgress[],
): AdvancedStatistics {
  return {
    years: countByYear(ascents.days),
    lists: listProgresses.map(summarizeList),
    ranges: countByRange(ascents, peaksById),
    companions: countByCompanion(ascents.days),
  };
}
