import { applyChange, enterText, navigateTo, pressControl, renderApp } from '@/testing/renderApp';

import { screen, within } from '@testing-library/react-native';

import { createTombstone, createUpsert } from '@/domain/records/logRecord';
import * as statisticsModule from '@/domain/statistics';
import { BEN_LOMOND_ID, BEN_NEVIS_ID, MATTERHORN_ID } from '@/testing/builders';
import {
  buildActivationRecords,
  buildCompleteList,
  buildDayRecord,
  getListPeakIds,
} from '@/testing/recordBuilders';

const THREE_DAY_LOG = [
  buildDayRecord({ date: '2019-05-04', peakIds: [BEN_LOMOND_ID], notes: 'First Munro' }),
  buildDayRecord({ date: '2021-06-01', peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID] }),
  buildDayRecord({ date: '2024-08-21', peakIds: [MATTERHORN_ID] }),
];

async function addPeakToForm(peakName: string) {
  await pressControl('Add a peak, in any language');
  await enterText('Peak name', peakName);
  await pressControl(new RegExp(`^${peakName},`));
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 2: a day with 3 peaks logged offline shows in the Journal, Stats and the map', async () => {
  await renderApp({
    url: '/stats',
    prepareServices: ({ networkMonitor }) => networkMonitor.setOnline(false),
  });
  const peakNames = ['Ben Macdui', 'Braeriach', 'Cairn Toul'];
  await pressControl('Log a day');
  for (const peakName of peakNames) await addPeakToForm(peakName);
  await pressControl('Cloud');
  await enterText('Add a companion', 'Dad;Hill club;');
  await pressControl('Save day');

  expect(screen.getByLabelText('3 peaks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days out, 1, 3 ascents')).toBeOnTheScreen();
  await pressControl('Journal');
  expect(screen.getAllByRole('button', { name: /Ben Macdui.*Cloud.*Dad/ })).toHaveLength(1);
  await pressControl('Map');
  for (const peakName of peakNames) {
    const name = `${peakName}, climbed, 2 August 2026`;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('acceptance 5: Stats totals are unchanged by a new round', async () => {
  const readTotals = () => [
    screen.getByLabelText(/^\d+ peaks$/).props['aria-label'],
    screen.getByText(/of height climbed$/).props.children,
    screen.getByLabelText(/^Days out/).props['aria-label'],
    screen.getByLabelText(/^Best year/).props['aria-label'],
  ];
  await renderApp({ url: '/stats', records: buildCompleteList(), isPro: true });
  const expectedTotals = readTotals();

  await pressControl(/^Adirondack 46, 100%/);
  await pressControl('List options');
  await pressControl(/^Start new round/);
  await pressControl('Start round');
  await pressControl('Back');

  expect(
    screen.getByLabelText('Adirondack 46, 0%, Round 2, 0 of 46 climbed, 1 round complete'),
  ).toBeOnTheScreen();
  expect(readTotals()).toEqual(expectedTotals);
});

test('shows the six free statistics', async () => {
  await renderApp({ url: '/stats', records: THREE_DAY_LOG });
  expect(screen.getByLabelText('3 peaks')).toBeOnTheScreen();
  expect(screen.getByText('7,770 m of height climbed')).toBeOnTheScreen();
  expect(screen.getByText('Adds up the summit height of every ascent.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days out, 3, 4 ascents')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best year, 2021, 2 ascents')).toBeOnTheScreen();
  expect(screen.getByLabelText('First ascent, Ben Lomond, 4 May 2019')).toBeOnTheScreen();
  expect(screen.getByLabelText('Latest ascent, Matterhorn, 21 Aug 2024')).toBeOnTheScreen();
});

test('opens the day of the first ascent', async () => {
  await renderApp({ url: '/stats', records: THREE_DAY_LOG });
  await pressControl(/^First ascent/);
  expect(screen.getByDisplayValue('First Munro')).toBeOnTheScreen();
});

test('names an ascent whose custom peak has not synced yet as unknown', async () => {
  await renderApp({ url: '/stats', records: [buildDayRecord({ peakIds: ['missing-peak'] })] });
  expect(screen.getByLabelText('First ascent, Unknown peak, 15 Jun 2024')).toBeOnTheScreen();
});

test('shows the empty state for an empty log', async () => {
  await renderApp({ url: '/stats', isPro: true });
  expect(screen.getByText('Start your life list')).toBeOnTheScreen();
});

test('calculates nothing while the tab is hidden', async () => {
  const { runtime } = await renderApp({ url: '/stats', records: THREE_DAY_LOG, isPro: true });
  await navigateTo('/journal');
  const calculateBasic = jest.spyOn(statisticsModule, 'calculateBasicStatistics');
  const calculateAdvanced = jest.spyOn(statisticsModule, 'calculateAdvancedStatistics');
  await applyChange(() => runtime.logStore.commitLocalChanges([buildDayRecord()]));
  expect(calculateBasic).not.toHaveBeenCalled();
  expect(calculateAdvanced).not.toHaveBeenCalled();

  await navigateTo('/stats');
  expect(screen.getByLabelText('Days out, 4, 5 ascents')).toBeOnTheScreen();
});

describe('without Pro', () => {
  test('shows the four advanced statistics as locked rows', async () => {
    await renderApp({ url: '/stats', records: THREE_DAY_LOG });
    expect(screen.getAllByRole('button', { name: /, Pro$/ })).toHaveLength(4);
    expect(screen.queryByRole('img', { name: /^Ascents by year/ })).toBeNull();
  });

  test('opens the Paywall from a locked row', async () => {
    await renderApp({ url: '/stats', records: THREE_DAY_LOG });
    await pressControl('Peaks by range, Pro');
    expect(screen.getByRole('radio', { name: /^Annual/ })).toBeOnTheScreen();
  });

  test('locks the advanced statistics again when Pro lapses', async () => {
    const { services } = await renderApp({ url: '/stats', records: THREE_DAY_LOG, isPro: true });
    await applyChange(services.billing.expireEntitlement);
    expect(screen.getByRole('button', { name: 'Ascents by year, Pro' })).toBeOnTheScreen();
  });
});

describe('with Pro', () => {
  test('gives the year chart a text alternative that includes empty years', async () => {
    await renderApp({ url: '/stats', records: THREE_DAY_LOG, isPro: true });
    expect(screen.getByRole('img', { name: 'Ascents by year, 2019 – 2024' })).toBeOnTheScreen();
    await pressControl('Show all (6), Ascents by year');
    expect(screen.getByLabelText('2021, 2 ascents, 1 day out')).toBeOnTheScreen();
    expect(screen.getByLabelText('2020, 0 ascents')).toBeOnTheScreen();
  });

  test('shows a single year as a row', async () => {
    await renderApp({ url: '/stats', records: [buildDayRecord()], isPro: true });
    expect(screen.getByLabelText('2024, 1 ascent, 1 day out')).toBeOnTheScreen();
  });

  test('shows a scale line when a 60-year chart has no room for its counts', async () => {
    const records = [
      buildDayRecord({ date: '1966-06-15' }),
      buildDayRecord({ date: '2025-06-15', peakIds: getListPeakIds('adirondack-46') }),
    ];
    await renderApp({ url: '/stats', records, isPro: true });
    const chart = screen.getByRole('img', { name: 'Ascents by year, 1966 – 2025' });
    expect(within(chart).getByText('46 ascents')).toBeOnTheScreen();
  });

  test('lists the active lists, then the inactive ones with an ascent', async () => {
    const records = [...buildActivationRecords('wainwrights'), buildDayRecord()];
    await renderApp({ url: '/stats', records, isPro: true });
    const rows = screen.getAllByRole('button', { name: /%, Round 1/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName('Wainwrights, 0%, Round 1, 0 of 214 climbed');
    expect(rows[1]).toHaveAccessibleName('Munros, 0%, Round 1, 1 of 282 climbed');
  });

  test('omits a deleted custom list', async () => {
    const records = [
      createUpsert('customList', { id: 'own-list', title: 'Favourites', peakIds: [BEN_NEVIS_ID] }),
      ...buildActivationRecords('own-list'),
      buildDayRecord(),
    ];
    const { runtime } = await renderApp({ url: '/stats', records, isPro: true });
    expect(screen.getByRole('button', { name: /^Favourites/ })).toBeOnTheScreen();
    const tombstone = createTombstone('customList', 'own-list');
    await applyChange(() => runtime.logStore.commitLocalChanges([tombstone]));
    expect(screen.queryByRole('button', { name: /^Favourites/ })).toBeNull();
  });

  test('counts the peaks and ascents of a range', async () => {
    await renderApp({ url: '/stats', records: THREE_DAY_LOG, isPro: true });
    expect(screen.getByLabelText(/^Loch Lomond.*, 1 peak, 2 ascents$/)).toBeOnTheScreen();
  });

  test('shows companions after the fifth only in the full list', async () => {
    const companions = ['A', 'B', 'C', 'D', 'E', 'F'].map((letter) => `Companion ${letter}`);
    await renderApp({ url: '/stats', records: [buildDayRecord({ companions })], isPro: true });
    expect(screen.queryByLabelText('Companion F, 1 day out')).toBeNull();
    await pressControl('Show all (6), Days by companion');
    expect(screen.getByLabelText('Companion F, 1 day out')).toBeOnTheScreen();
  });

  test('says what to do when there is no list, range or companion', async () => {
    const records = [buildDayRecord({ peakIds: ['missing-peak'] })];
    await renderApp({ url: '/stats', records, isPro: true });
    expect(screen.getByRole('button', { name: 'Add list' })).toBeOnTheScreen();
    expect(screen.getByText('None of your peaks has a known range yet.')).toBeOnTheScreen();
    expect(screen.getByText('Add companions to a day out to see them here.')).toBeOnTheScreen();
  });
});
