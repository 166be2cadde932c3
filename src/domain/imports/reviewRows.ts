import type { CalendarDate } from '../calendarDate';
import type { ProposedDay } from './importProposal';
import type { ReviewAscent, ReviewDay } from './importReview';

/** One item of the virtualised review. */
export type ReviewRow = { key: string; day: ReviewDay } & (
  { kind: 'day' } | { kind: 'ascent'; ascent: ReviewAscent; isFirst: boolean; isLast: boolean }
);

// An edit keeps the identity of the other days, so their rows are reused and do not render again.
const rowsByDay = new WeakMap<ReviewDay, ReviewRow[]>();

function createDayRows(day: ReviewDay): ReviewRow[] {
  const ascentRows = day.ascents.map((ascent, index): ReviewRow => ({
    kind: 'ascent',
    key: `${day.id}/${ascent.peakId}`,
    day,
    ascent,
    isFirst: index === 0,
    isLast: index === day.ascents.length - 1,
  }));
  return [{ kind: 'day', key: String(day.id), day }, ...ascentRows];
}

export function listReviewRows(days: readonly ReviewDay[]): ReviewRow[] {
  return days.flatMap((day) => {
    const rows = rowsByDay.get(day) ?? createDayRows(day);
    rowsByDay.set(day, rows);
    return rows;
  });
}

/** Moves the days that need a date to the start, where a long review shows them at once. */
export function orderDaysForReview(
  days: readonly ProposedDay[],
  today: CalendarDate,
): ProposedDay[] {
  const needsDate = ({ date }: ProposedDay) => date === null || date > today;
  return [...days.filter(needsDate), ...days.filter((day) => !needsDate(day))];
}
