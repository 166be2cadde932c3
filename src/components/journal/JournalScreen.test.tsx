import { enterText, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { listDayOuts } from '@/db/dayOutRepository';
import type { DayOut } from '@/domain/days/dayOut';
import { createUpsert } from '@/domain/records/logRecord';
import { BEN_LOMOND_ID, BEN_NEVIS_ID, buildDayOut, MATTERHORN_ID } from '@/testing/builders';

const alpineDay = buildDayOut({
  date: '2025-08-21',
  peakIds: [MATTERHORN_ID],
  companions: ['Guide'],
  photoPath: 'photos/summit.jpg',
});
const scottishDay = buildDayOut({
  date: '2019-05-04',
  peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID],
  notes: 'Snow bunting at the cairn',
});

async function openJournal(days: DayOut[] = [scottishDay, alpineDay]) {
  const { runtime } = await renderApp({
    url: '/journal',
    records: days.map((day) => createUpsert('dayOut', day)),
  });
  return { readDays: () => listDayOuts(runtime.logStore.database) };
}

const listEntryDates = () =>
  screen
    .queryAllByRole('button', { name: /^\d+ \w+ \d{4},/ })
    .map((entry) => String(entry.props.accessibilityLabel).split(',')[0]);

test('lists days newest first', async () => {
  await openJournal();
  expect(listEntryDates()).toEqual(['21 August 2025', '4 May 2019']);
});

test('heads each year with its totals', async () => {
  await openJournal();
  expect(screen.getByRole('heading', { name: '2019' })).toHaveTextContent(/1 day out · 2 ascents/);
});

test.each([
  ['a peak name in another language', 'cervin', '21 August 2025'],
  ['a companion', 'GUIDE', '21 August 2025'],
  ['a word in the notes', 'bunting', '4 May 2019'],
])('finds a day by %s', async (_, query, expectedDate) => {
  await openJournal();
  await enterText('Peaks, companions, notes', query);
  expect(listEntryDates()).toEqual([expectedDate]);
});

test('offers to log a day when the log is empty', async () => {
  await openJournal([]);
  await pressControl('Log a day');
  expect(screen.getByRole('button', { name: 'Save day' })).toBeOnTheScreen();
});

test('shows an edit after returning from the form', async () => {
  await openJournal();
  await pressControl(/^4 May 2019/);
  await enterText('Notes', 'Ptarmigan instead');
  await pressControl('Save day');
  expect(screen.getByText('Ptarmigan instead')).toBeOnTheScreen();
});

test('saves an edit to a day whose stored date is after today', async () => {
  const { readDays } = await openJournal([buildDayOut({ date: '2026-08-03' })]);
  await pressControl(/^3 August 2026/);
  await pressControl('Rain');
  await pressControl('Save day');
  expect(await readDays()).toMatchObject([{ date: '2026-08-03', weatherCondition: 'rain' }]);
});

test('removes a deleted day', async () => {
  await openJournal();
  await pressControl(/^21 August 2025/);
  await pressControl('Delete day');
  expect(listEntryDates()).toEqual(['4 May 2019']);
});

test('restores a deleted day whole on Undo', async () => {
  const { readDays } = await openJournal();
  await pressControl(/^21 August 2025/);
  await pressControl('Delete day');
  await pressControl('Undo');
  expect(await readDays()).toEqual([scottishDay, alpineDay]);
});

test('explains a photo whose file is not on this phone', async () => {
  await openJournal();
  await pressControl(/^View photo/);
  expect(screen.getByText('This photo isn’t here yet')).toBeOnTheScreen();
});
