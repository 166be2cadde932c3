import { addCalendarDays, type CalendarDate, toCalendarDate } from '../calendarDate';
import type { RoundStart } from '../records/logRecord';
import type { ListProgress, Round } from './rounds';

export type RoundStartErrorCode = 'startInFuture' | 'startTooEarly';

/** Returns the earliest date to which the round after `currentRound` can be backdated. */
export function getEarliestStartDate(currentRound: Round): CalendarDate {
  return addCalendarDays(currentRound.completedOn ?? currentRound.startedOn, 1);
}

export function validateStartDate(
  startedOn: CalendarDate,
  currentRound: Round,
  today: CalendarDate,
): RoundStartErrorCode | null {
  if (startedOn > today) return 'startInFuture';
  // Starting today is always possible: `startedAt` keeps today's earlier days in `currentRound`.
  if (startedOn === today) return null;
  return startedOn < getEarliestStartDate(currentRound) ? 'startTooEarly' : null;
}

/** Builds the start of the next round. Throws if `startedOn` fails `validateStartDate`. */
export function createRoundStart(
  { list, currentRound }: ListProgress,
  { id, startedOn, now }: { id: string; startedOn: CalendarDate; now: number },
): RoundStart {
  const today = toCalendarDate(now);
  const errorCode = validateStartDate(startedOn, currentRound, today);
  if (errorCode) {
    throw new RangeError(`startedOn ${startedOn} is invalid for list ${list.id}: ${errorCode}`);
  }
  const start = { id, listId: list.id, number: currentRound.number + 1 };
  if (startedOn < today) return { ...start, startedOn, startedAt: null };

  // After a flight across the date line, the current round can hold dates later than today.
  const latestDate = currentRound.completedOn ?? currentRound.startedOn;
  return { ...start, startedOn: latestDate > today ? latestDate : today, startedAt: now };
}
