import { chooseDate, enterText, navigateTo, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { createUpsert, type RecordChange } from '@/domain/records/logRecord';
import { BEN_LOMOND_ID, buildRoundStart, TEST_TODAY } from '@/testing/builders';
import {
  buildActivationRecords,
  buildAlmostCompleteList,
  buildCompleteList,
  buildDayRecord,
  MOUNT_MARCY_ID,
} from '@/testing/recordBuilders';
import { sortByRowPosition } from '@/testing/sortByRowPosition';

const openAdirondacks = (records: RecordChange[]) =>
  renderApp({ url: '/lists/adirondack-46', records });
const openMunros = () =>
  renderApp({
    url: '/lists/munros',
    records: [...buildActivationRecords('munros'), buildDayRecord({ peakIds: [BEN_LOMOND_ID] })],
  });

const getProgressLabel = () => screen.getByRole('progressbar').props['aria-label'];
const listPeakNames = () =>
  sortByRowPosition(screen.getAllByRole('checkbox')).map((mark) =>
    String(mark.props.accessibilityLabel).replace('Select ', ''),
  );

describe('peaks', () => {
  test('sorts by height at first', async () => {
    await openMunros();
    expect(listPeakNames().slice(0, 2)).toEqual(['Ben Nevis', 'Ben Macdui']);
  });

  test('sorts by name', async () => {
    await openAdirondacks([]);
    await pressControl('Sort by, Height');
    await pressControl('Name');
    expect(listPeakNames().slice(0, 2)).toEqual(['Algonquin Peak', 'Allen Mountain']);
  });

  test('shows only climbed peaks, with their dates, under Climbed', async () => {
    await openMunros();
    await pressControl('Climbed 1');
    expect(listPeakNames()).toEqual(['Ben Lomond']);
    expect(
      screen.getByRole('button', { name: /^Ben Lomond, climbed, 15 Jun 2024/ }),
    ).toBeOnTheScreen();
  });

  test('shows only unclimbed peaks under To go', async () => {
    await openAdirondacks(buildAlmostCompleteList());
    await pressControl('To go 1');
    expect(listPeakNames()).toEqual(['Mount Marcy']);
  });

  test('searches within the list', async () => {
    await openMunros();
    await pressControl('Search');
    await enterText('Search this list', 'schiehal');
    expect(listPeakNames()).toEqual(['Schiehallion']);
  });

  test('shows every peak again when the search is closed', async () => {
    await openMunros();
    await pressControl('Search');
    await enterText('Search this list', 'schiehal');
    await pressControl('Close');
    expect(listPeakNames()).toContain('Ben Nevis');
  });

  test('opens Log day with the selected peaks', async () => {
    await openMunros();
    await pressControl('Select Ben Nevis');
    await pressControl('Select Braeriach');
    await pressControl('Log 2 peaks');
    await pressControl('Save day');
    expect(getProgressLabel()).toContain('3 of 282 climbed');
  });
});

describe('rounds', () => {
  const secondRound = createUpsert('roundStart', buildRoundStart({ listId: 'adirondack-46' }));

  test('acceptance 5: a new round after a completed one shows 0 of the total', async () => {
    await openAdirondacks(buildCompleteList());
    await pressControl('Start new round');
    await pressControl('Start round');
    expect(getProgressLabel()).toBe('Adirondack 46, Round 2, 0 of 46 climbed, 46 to go');
  });

  test('acceptance 6: deleting the day of the final peak reopens the round', async () => {
    await openAdirondacks(buildCompleteList());
    await navigateTo('/log-day?dayId=final-day');
    await pressControl('Delete day');
    expect(getProgressLabel()).toBe('Adirondack 46, Round 1, 45 of 46 climbed, 1 to go');
  });

  test('keeps a day logged earlier today out of a round started now', async () => {
    await openAdirondacks([
      ...buildAlmostCompleteList(),
      buildDayRecord({ date: TEST_TODAY, peakIds: [MOUNT_MARCY_ID] }),
    ]);
    await pressControl('Start new round');
    await pressControl('Start round');
    expect(getProgressLabel()).toContain('Round 2, 0 of 46');
  });

  test('counts the ascents since a backdated start', async () => {
    await openAdirondacks([
      ...buildCompleteList(),
      buildDayRecord({ date: '2025-05-01', peakIds: [MOUNT_MARCY_ID] }),
    ]);
    await pressControl('Start new round');
    await chooseDate(/^Start date/, '2025-01-01');
    await pressControl('Start round');
    expect(getProgressLabel()).toContain('Round 2, 1 of 46');
  });

  test('refuses a start on or before the previous completion', async () => {
    await openAdirondacks(buildCompleteList());
    await pressControl('Start new round');
    await chooseDate(/^Start date/, '2024-06-15');
    expect(screen.getByText('Choose 16 Jun 2024 or later')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start round' })).toBeDisabled();
  });

  test('selects an earlier round, dated from its first ascent', async () => {
    await openAdirondacks([...buildCompleteList(), secondRound]);
    await pressControl('Round 2');
    await pressControl(/^Round 1 · Complete.*1 Jul 2020 – 15 Jun 2024/);
    expect(getProgressLabel()).toContain('Round 1, 46 of 46');
  });

  test('removes the latest round after confirmation', async () => {
    await openAdirondacks([...buildCompleteList(), secondRound]);
    await pressControl('List options');
    await pressControl('Remove round 2');
    await pressControl('Remove');
    expect(getProgressLabel()).toContain('Round 1, 46 of 46');
  });

  test('keeps the rounds of a list that is deactivated and added again', async () => {
    await openAdirondacks([...buildCompleteList(), secondRound]);
    await pressControl('List options');
    await pressControl(/^Deactivate list/);
    await pressControl('Add list');
    await pressControl('Add Adirondack 46');
    await pressControl('Done');
    expect(screen.getByRole('button', { name: /^Adirondack 46, Round 2/ })).toBeOnTheScreen();
  });
});
