import { applyChange, enterText, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { createUpsert } from '@/domain/records/logRecord';
import { BEN_NEVIS_ID } from '@/testing/builders';
import {
  buildActivationRecords,
  buildAlmostCompleteList,
  buildDayRecord,
  getListPeakIds,
  MOUNT_MARCY_ID,
} from '@/testing/recordBuilders';

const TEMPERATURE_ERROR = 'Enter a temperature from −90 to 60 °C';

async function completeTwoLists() {
  await renderApp({
    url: `/log-day?peakIds=${MOUNT_MARCY_ID}`,
    records: [
      ...buildAlmostCompleteList(),
      createUpsert('customList', { id: 'own', title: 'State tops', peakIds: [MOUNT_MARCY_ID] }),
      ...buildActivationRecords('own'),
    ],
  });
  await pressControl('Save day');
}

test('celebrates each list that one day completes, in turn', async () => {
  await completeTwoLists();
  expect(screen.getByRole('heading', { name: 'Adirondack 46' })).toBeOnTheScreen();

  await pressControl('Done');
  expect(screen.getByRole('heading', { name: 'State tops' })).toBeOnTheScreen();
});

test('does not return to the form after the last celebration', async () => {
  await completeTwoLists();
  await pressControl('Done');
  await pressControl('Done');

  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});

test('a save resumed after the Paywall counts a day that arrived meanwhile', async () => {
  const { services, runtime } = await renderApp({
    url: `/log-day?peakIds=${BEN_NEVIS_ID}`,
    records: buildActivationRecords('corbetts', 'wainwrights', 'munros'),
  });
  await pressControl('Save day');
  const peakIds = getListPeakIds('munros').filter((peakId) => peakId !== BEN_NEVIS_ID);
  await applyChange(() => runtime.logStore.commitLocalChanges([buildDayRecord({ peakIds })]));
  await applyChange(() => services.billing.grantProduct('annual'));

  expect(screen.getByText('You have stood on every summit.')).toBeOnTheScreen();
});

describe('with an invalid field', () => {
  beforeEach(async () => {
    await renderApp({ url: '/log-day' });
    await enterText('Temperature in °C', '99');
  });

  test('repeats the error above Save', () => {
    expect(screen.getAllByText(TEMPERATURE_ERROR, { includeHiddenElements: true })).toHaveLength(2);
  });

  test('tells a screen reader why Save is disabled', () => {
    expect(screen.getByHintText(TEMPERATURE_ERROR)).toHaveAccessibleName('Save day');
  });
});
