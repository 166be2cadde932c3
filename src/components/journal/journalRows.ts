import type { JournalPage, YearTotal } from '@/db/journalRepository';
import { getCalendarYear } from '@/domain/calendarDate';
import type { DayOut } from '@/domain/days/dayOut';

export type JournalRow =
  { kind: 'year'; id: string; total: YearTotal } | { kind: 'day'; id: string; day: DayOut };

/** Flattens `pages` into rows, with one heading before the first day of each year. */
export function createJournalRows(pages: readonly JournalPage[]): JournalRow[] {
  const rows: JournalRow[] = [];
  let previousYear: number | null = null;
  for (const { days, yearTotals } of pages) {
    for (const day of days) {
      const year = getCalendarYear(day.date);
      const total =
        year === previousYear ? undefined : yearTotals.find((candidate) => candidate.year === year);
      if (total) rows.push({ kind: 'year', id: `year-${year}`, total });
      rows.push({ kind: 'day', id: day.id, day });
      previousYear = year;
    }
  }
  return rows;
}
