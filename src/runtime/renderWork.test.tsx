import { recordRenders } from '@/testing/renderRecorder';

import {
  advanceTime,
  applyChange,
  enterText,
  navigateTo,
  pressControl,
  renderApp,
} from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { BEN_NEVIS_ID } from '@/testing/builders';
import { type RecordedQuery, recordQueries } from '@/testing/queryRecorder';
import { buildActivationRecords, buildDayRecord } from '@/testing/recordBuilders';

const RECORDS = [...buildActivationRecords('munros'), buildDayRecord({ date: '2020-06-01' })];
const HIDDEN_TABS_PATTERN = /\/(Journal|Map|Statistics)Screen\b/;

const getComponentNames = (renderPaths: readonly string[]) =>
  renderPaths.map((path) => path.split('/').at(-1));

/** Records the renders of one keystroke, before a search field reports its query. */
function recordKeystroke(label: string, text: string) {
  const field = screen.getByLabelText(label);
  return recordRenders(async () => fireEvent.changeText(field, text));
}

async function openFormOverVisitedTabs() {
  const queries: RecordedQuery[] = [];
  await renderApp({
    records: RECORDS,
    prepareServices: (services) => recordQueries(services, queries),
  });
  for (const tabName of ['Journal', 'Map', 'Stats', 'Lists']) await pressControl(tabName);
  await navigateTo(`/peaks/${BEN_NEVIS_ID}`);
  await pressControl('Log a day here');
  queries.length = 0;
  return { getStatements: () => queries.map(({ sql }) => sql) };
}

test.each([
  { url: '/journal', label: 'Peaks, companions, notes' },
  { url: '/search', label: 'Peak name' },
])('a keystroke in the search field of $url renders only that field', async ({ url, label }) => {
  await renderApp({ url, records: RECORDS });
  await enterText(label, 'be');
  const renderPaths = await recordKeystroke(label, 'ben');
  expect(getComponentNames(renderPaths)).toContain('SearchField');
  expect(renderPaths.filter((path) => !path.includes('/SearchField'))).toEqual([]);
});

test('a keystroke in the search field of a list renders only that field', async () => {
  await renderApp({ url: '/lists/munros', records: RECORDS });
  await pressControl('Search');
  const renderPaths = await recordKeystroke('Search this list', 'b');
  expect(getComponentNames(renderPaths)).toContain('SearchField');
  expect(renderPaths.filter((path) => !path.includes('/SearchField'))).toEqual([]);
});

test.each(['Notes', 'Add a companion', 'Temperature in °C'])(
  'typing in "%s" does not render the peaks of the day',
  async (label) => {
    await renderApp({ url: '/log-day', records: RECORDS });
    const componentNames = getComponentNames(await recordRenders(() => enterText(label, '5')));
    expect(componentNames).toContain('TextField');
    expect(componentNames).not.toContain('PeaksSection');
  },
);

test('a save renders no hidden tab', async () => {
  await openFormOverVisitedTabs();
  const renderPaths = await recordRenders(async () => {
    await pressControl('Save day');
    await advanceTime();
  });
  expect(getComponentNames(renderPaths)).toContain('PeakHero');
  expect(renderPaths.filter((path) => HIDDEN_TABS_PATTERN.test(path))).toEqual([]);
});

test('a save reads neither the hidden Journal nor the whole log', async () => {
  const { getStatements } = await openFormOverVisitedTabs();
  await pressControl('Save day');
  expect(getStatements()).toContain('COMMIT');
  // The open peak reads its own days, by `peak_id = ?`.
  const dayReads = getStatements().filter((sql) => /^\s*SELECT[^]*day_outs/.test(sql));
  expect(dayReads).toEqual([expect.stringContaining('peak_id = ?)')]);
});

test('a save renders only the new day in the Journal', async () => {
  const { runtime } = await renderApp({ url: '/journal', records: RECORDS });
  const renderPaths = await recordRenders(async () => {
    await applyChange(() =>
      runtime.logStore.commitLocalChanges([buildDayRecord({ date: '2020-05-01' })]),
    );
    await advanceTime();
  });
  expect(getComponentNames(renderPaths).filter((name) => name === 'JournalEntry')).toHaveLength(1);
});

test('a save renders only the card of the list that it changes', async () => {
  const records = buildActivationRecords('munros', 'alps-4000');
  const { runtime } = await renderApp({ records });
  const renderPaths = await recordRenders(() =>
    applyChange(() =>
      runtime.logStore.commitLocalChanges([buildDayRecord({ peakIds: [BEN_NEVIS_ID] })]),
    ),
  );
  expect(getComponentNames(renderPaths).filter((name) => name === 'RoundCard')).toHaveLength(1);
});
