import type { DayOut } from '@/domain/days/dayOut';

import type { SqlExecutor } from './database';
import { SELECT_DAY_OUTS } from './dayOutRepository';
import { selectJsonValues } from './recordRepository';

export const JOURNAL_PAGE_SIZE = 30;

/** Matches a day by its companions and notes, or by one of its peaks. An empty key matches all. */
export interface JournalFilter {
  searchKey: string;
  peakIds: readonly string[];
}

export type JournalCursor = Pick<DayOut, 'date' | 'createdAt' | 'id'>;

export interface YearTotal {
  year: number;
  dayCount: number;
  ascentCount: number;
}

export interface JournalPage {
  /** Newest first. */
  days: DayOut[];
  /** The totals of the whole of each year that `days` touches, under the same filter. */
  yearTotals: YearTotal[];
}

export const FIRST_JOURNAL_CURSOR: JournalCursor = { date: '9999-99-99', createdAt: 0, id: '' };

const MATCHES_FILTER = `(
  ?1 = '' OR instr(search_key, ?1) > 0 OR day_outs.id IN (
    SELECT day_out_id FROM ascents WHERE peak_id IN (SELECT value FROM json_each(?2))
  )
)`;

/** Reads the days that precede `cursor`. The cost depends on the page, not on the size of the log. */
export async function readJournalPage(
  executor: SqlExecutor,
  filter: JournalFilter,
  cursor: JournalCursor,
): Promise<JournalPage> {
  const filterParameters = [filter.searchKey, JSON.stringify(filter.peakIds)];
  const days = await selectJsonValues<DayOut>(
    executor,
    `${SELECT_DAY_OUTS}
     WHERE ${MATCHES_FILTER} AND (date, created_at, day_outs.id) < (?3, ?4, ?5)
     ORDER BY date DESC, created_at DESC, day_outs.id DESC LIMIT ${JOURNAL_PAGE_SIZE}`,
    [...filterParameters, cursor.date, cursor.createdAt, cursor.id],
  );
  const yearTotals = await executor.selectRows<YearTotal>(
    `SELECT CAST(years.value AS INTEGER) AS year, count(*) AS dayCount, sum(ascent_count) AS ascentCount
     FROM json_each(?3) AS years
     CROSS JOIN day_outs ON date BETWEEN years.value || '-01-01' AND years.value || '-12-31'
     WHERE ${MATCHES_FILTER} GROUP BY years.key`,
    [...filterParameters, JSON.stringify([...new Set(days.map((day) => day.date.slice(0, 4)))])],
  );
  return { days, yearTotals };
}
