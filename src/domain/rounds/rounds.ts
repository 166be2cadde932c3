import { type CalendarDate, MIN_CALENDAR_DATE } from '../calendarDate';
import type { AscentIndex } from '../days/ascentIndex';
import type { DaySummary } from '../days/dayOut';
import type { PeakList } from '../lists/peakList';
import type { RoundStart } from '../records/logRecord';

export type RoundState = 'open' | 'complete' | 'closed';

type RoundBoundary = Pick<RoundStart, 'number' | 'startedOn' | 'startedAt'>;

export interface Round {
  number: number;
  /** `MIN_CALENDAR_DATE` for round 1, which is never displayed; display `firstAscentOn`. */
  startedOn: CalendarDate;
  firstAscentOn: CalendarDate | null;
  completedOn: CalendarDate | null;
  state: RoundState;
  climbedCount: number;
  totalCount: number;
  /** The first day within the round's window on which each climbed member was climbed. */
  firstDayByPeakId: ReadonlyMap<string, DaySummary>;
}

export interface ListProgress {
  list: PeakList;
  /** In ascending order of number; never empty. */
  rounds: readonly Round[];
  currentRound: Round;
}

const FIRST_BOUNDARY: RoundBoundary = { number: 1, startedOn: MIN_CALENDAR_DATE, startedAt: null };

function compareStartTimes(a: RoundBoundary, b: RoundBoundary): number {
  if (a.startedOn !== b.startedOn) return a.startedOn < b.startedOn ? -1 : 1;
  return (a.startedAt ?? 0) - (b.startedAt ?? 0);
}

/** Keeps the earliest start of each round number, since two devices can start the same round. */
function listBoundaries(roundStarts: readonly RoundStart[]): RoundBoundary[] {
  return [FIRST_BOUNDARY, ...roundStarts]
    .sort((a, b) => a.number - b.number || compareStartTimes(a, b))
    .filter((boundary, index, sorted) => boundary.number !== sorted[index - 1]?.number);
}

function isAtOrAfter(day: DaySummary, { startedOn, startedAt }: RoundBoundary): boolean {
  if (day.date !== startedOn) return day.date > startedOn;
  return startedAt === null || day.createdAt >= startedAt;
}

/** Returns the index of the first of `sortedDays` that does not precede `boundary`, or their count. */
function findBoundaryIndex(sortedDays: readonly DaySummary[], boundary: RoundBoundary): number {
  let lowIndex = 0;
  let highIndex = sortedDays.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (isAtOrAfter(sortedDays[middleIndex] as DaySummary, boundary)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

function summarizeRound(
  { number, startedOn }: RoundBoundary,
  firstDayByPeakId: ReadonlyMap<string, DaySummary>,
  totalCount: number,
  isLatest: boolean,
): Round {
  const dates = Array.from(firstDayByPeakId.values(), (day) => day.date).sort();
  const isComplete = totalCount > 0 && dates.length === totalCount;
  const incompleteState = isLatest ? 'open' : 'closed';
  return {
    number,
    startedOn,
    firstAscentOn: dates[0] ?? null,
    completedOn: isComplete ? (dates.at(-1) ?? null) : null,
    state: isComplete ? 'complete' : incompleteState,
    climbedCount: dates.length,
    totalCount,
    firstDayByPeakId,
  };
}

/** Derives every round of `list` from the ascents. Round state is never stored or synced. */
export function calculateListProgress(
  list: PeakList,
  ascents: Pick<AscentIndex, 'daysByPeakId'>,
): ListProgress {
  const boundaries = listBoundaries(list.roundStarts);
  const windows = boundaries.map((boundary, index) => ({
    boundary,
    nextBoundary: boundaries[index + 1],
    firstDayByPeakId: new Map<string, DaySummary>(),
  }));

  for (const peakId of list.peakIds) {
    const days = ascents.daysByPeakId.get(peakId);
    if (!days) continue;
    // A day belongs to exactly one round: the one before the first boundary that it precedes.
    let startIndex = 0;
    windows.forEach(({ nextBoundary, firstDayByPeakId }) => {
      const endIndex = nextBoundary ? findBoundaryIndex(days, nextBoundary) : days.length;
      if (endIndex <= startIndex) return;
      firstDayByPeakId.set(peakId, days[startIndex] as DaySummary);
      startIndex = endIndex;
    });
  }

  const rounds = windows.map(({ boundary, firstDayByPeakId }, index) =>
    summarizeRound(boundary, firstDayByPeakId, list.peakIds.length, index === windows.length - 1),
  );
  return { list, rounds, currentRound: rounds[rounds.length - 1] as Round };
}

/** Rounds down, so that only a complete round shows 100. */
export function calculatePercentComplete(round: Pick<Round, 'climbedCount' | 'totalCount'>) {
  return round.totalCount === 0 ? 0 : Math.floor((round.climbedCount * 100) / round.totalCount);
}
