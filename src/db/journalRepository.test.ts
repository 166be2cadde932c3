import fc from 'fast-check';

import { compareDays, type DayOut } from '@/domain/days/dayOut';
import { createUpsert } from '@/domain/records/logRecord';
import { BEN_LOMOND_ID, buildDayOut } from '@/testing/builders';
import { openTestLogStore } from '@/testing/openTestLogStore';

import { FIRST_JOURNAL_CURSOR, JOURNAL_PAGE_SIZE, readJournalPage } from './journalRepository';

const NO_FILTER = { searchKey: '', peakIds: [] };

async function storeDays(days: DayOut[]) {
  const store = await openTestLogStore();
  await store.commitLocalChanges(days.map((day) => createUpsert('dayOut', day)));
  return store.database;
}

test('pages through every day once, newest first, when dates and creation times tie', async () => {
  const dayArbitrary = fc.record({
    date: fc.constantFrom('2019-12-31', '2020-01-01'),
    createdAt: fc.nat(2),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(dayArbitrary, { maxLength: 100, size: 'max' }), async (overrides) => {
      const days = overrides.map(buildDayOut);
      const database = await storeDays(days);
      const pagedDays: DayOut[] = [];
      for (let pageIndex = 0; pageIndex <= days.length / JOURNAL_PAGE_SIZE; pageIndex++) {
        const page = await readJournalPage(
          database,
          NO_FILTER,
          pagedDays.at(-1) ?? FIRST_JOURNAL_CURSOR,
        );
        pagedDays.push(...page.days);
      }
      expect(pagedDays).toEqual(days.sort(compareDays).reverse());
    }),
    { numRuns: 20 },
  );
});

test('totals the whole year when the page holds part of it', async () => {
  const database = await storeDays(Array.from({ length: 45 }, () => buildDayOut()));
  const { yearTotals } = await readJournalPage(database, NO_FILTER, FIRST_JOURNAL_CURSOR);
  expect(yearTotals).toEqual([{ year: 2024, dayCount: 45, ascentCount: 45 }]);
});

test('totals only the days that match the filter', async () => {
  const database = await storeDays([buildDayOut(), buildDayOut({ peakIds: [BEN_LOMOND_ID] })]);
  const filter = { searchKey: 'lomond', peakIds: [BEN_LOMOND_ID] };
  const { yearTotals } = await readJournalPage(database, filter, FIRST_JOURNAL_CURSOR);
  expect(yearTotals).toEqual([{ year: 2024, dayCount: 1, ascentCount: 1 }]);
});

test('treats SQL wildcards in a search as text', async () => {
  const database = await storeDays([
    buildDayOut({ notes: '100% cloud' }),
    buildDayOut({ notes: 'clear' }),
  ]);
  const { days } = await readJournalPage(
    database,
    { searchKey: '%', peakIds: [] },
    FIRST_JOURNAL_CURSOR,
  );
  expect(days.map((day) => day.notes)).toEqual(['100% cloud']);
});
