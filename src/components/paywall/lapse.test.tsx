import {
  advanceTime,
  applyChange,
  enterText,
  launchApp,
  navigateTo,
  pressControl,
  renderApp,
} from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { listDayOuts } from '@/db/dayOutRepository';
import { createLogStore } from '@/db/logStore';
import { createUpsert } from '@/domain/records/logRecord';
import type { Runtime } from '@/hooks/runtime';
import { BEN_NEVIS_ID, MATTERHORN_ID, TEST_NOW } from '@/testing/builders';
import { buildActivationRecords, buildDayRecord } from '@/testing/recordBuilders';

import {
  BUY_ANNUAL,
  queryPaywall,
  readActiveListIds,
  renderLapsedApp,
} from './testing/paywallActions';

const TWO_YEARS_MS = 2 * 365 * 86_400_000;
const FOUR_LISTS = buildActivationRecords('munros', 'wainwrights', 'alps-4000', 'corbetts');
const MATTERHORN_DAY = buildDayRecord({ id: 'alpine-day', peakIds: [MATTERHORN_ID] });
/** A custom list, activated third, whose only peak is also a Munro. */
const OVERLAPPING_LISTS = [
  createUpsert('customList', { id: 'own-list', title: 'Favourites', peakIds: [BEN_NEVIS_ID] }),
  ...buildActivationRecords('munros', 'wainwrights', 'own-list'),
];

const readDays = ({ logStore }: Runtime) => listDayOuts(logStore.database);
const queryReadOnlyHeadline = () =>
  screen.queryByRole('heading', { name: 'Log on every list again' });

function getReadOnlyTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /Read-only$/ })
    .map((card) => String(card.props.accessibilityLabel).replace(/,.*/, ''));
}

describe('lists', () => {
  test('acceptance 11: lists 3 and 4 are read-only, and logging to them opens the Paywall', async () => {
    await renderLapsedApp({ records: FOUR_LISTS });
    expect(getReadOnlyTitles()).toEqual(['Alpine 4000ers', 'Corbetts']);
    expect(screen.getAllByText('Read-only')).toHaveLength(2);

    await pressControl(/^Alpine 4000ers/);
    await pressControl('Select Mont Blanc');
    await pressControl('Log 1 peak');
    expect(queryReadOnlyHeadline()).toBeOnTheScreen();
  });

  test('a lapse keeps every list and day', async () => {
    const { runtime } = await renderLapsedApp({ records: [...FOUR_LISTS, MATTERHORN_DAY] });
    expect(await readActiveListIds(runtime)).toHaveLength(4);
    expect(await readDays(runtime)).toHaveLength(1);
  });

  test('deactivating a writable list makes the next one writable', async () => {
    await renderLapsedApp({ records: FOUR_LISTS });
    await pressControl(/^Munros/);
    await pressControl('List options');
    await pressControl(/^Deactivate list/);
    expect(getReadOnlyTitles()).toEqual(['Corbetts']);
  });

  test('starting a round on a read-only list continues after a purchase', async () => {
    await renderLapsedApp({ url: '/lists/alps-4000', records: FOUR_LISTS });
    await pressControl('List options');
    await pressControl('Start new round');
    await pressControl(BUY_ANNUAL);
    expect(screen.getByText('Start round 2?')).toBeOnTheScreen();
  });

  test('editing a custom list opens the Paywall', async () => {
    await renderLapsedApp({ url: '/lists/own-list', records: OVERLAPPING_LISTS });
    await pressControl('List options');
    await pressControl('Edit list');
    expect(screen.getByRole('heading', { name: 'Make your own lists' })).toBeOnTheScreen();
  });
});

describe('logging', () => {
  async function saveMatterhornDay() {
    const app = await renderLapsedApp({ records: FOUR_LISTS });
    await navigateTo(`/log-day?peakIds=${MATTERHORN_ID}`);
    await enterText('Notes', 'Hörnli ridge');
    await pressControl('Save day');
    return app;
  }

  test('a peak that is only on a read-only list opens the form after a purchase', async () => {
    await renderLapsedApp({ url: `/peaks/${MATTERHORN_ID}`, records: FOUR_LISTS });
    await pressControl('Log a day here');
    await pressControl(BUY_ANNUAL);
    expect(screen.getByRole('button', { name: 'Remove Matterhorn' })).toBeOnTheScreen();
  });

  test('a peak that is also on a writable list is free from its own screen', async () => {
    const url = `/peaks/${BEN_NEVIS_ID}`;
    const { runtime } = await renderLapsedApp({ url, records: OVERLAPPING_LISTS });
    await pressControl('Log a day here');
    await pressControl('Save day');
    expect(await readDays(runtime)).toHaveLength(1);
  });

  test('the same peak opens the Paywall from the read-only list', async () => {
    await renderLapsedApp({ url: '/lists/own-list', records: OVERLAPPING_LISTS });
    await pressControl('Select Ben Nevis');
    await pressControl('Log 1 peak');
    expect(queryReadOnlyHeadline()).toBeOnTheScreen();
  });

  test('the form keeps its input when the Paywall is dismissed', async () => {
    const { runtime } = await saveMatterhornDay();
    expect(queryReadOnlyHeadline()).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Hörnli ridge');
    expect(await readDays(runtime)).toEqual([]);
  });

  test('a purchase saves the day once and closes the form', async () => {
    const { runtime } = await saveMatterhornDay();
    await pressControl(BUY_ANNUAL);
    expect(await readDays(runtime)).toMatchObject([{ notes: 'Hörnli ridge' }]);
    expect(screen.getByRole('button', { name: /^Alpine 4000ers.* 1 of 82/ })).toBeOnTheScreen();
  });

  test('editing a day on a read-only list is free', async () => {
    const records = [...FOUR_LISTS, MATTERHORN_DAY];
    const { runtime } = await renderLapsedApp({ url: '/log-day?dayId=alpine-day', records });
    await enterText('Notes', 'Windy');
    await pressControl('Save day');
    expect(await readDays(runtime)).toMatchObject([{ notes: 'Windy' }]);
  });

  test('deleting a day on a read-only list and undoing that are free', async () => {
    const records = [...FOUR_LISTS, MATTERHORN_DAY];
    const { runtime } = await renderLapsedApp({ url: '/log-day?dayId=alpine-day', records });
    await pressControl('Delete day');
    expect(await readDays(runtime)).toEqual([]);
    await pressControl('Undo');
    expect(await readDays(runtime)).toHaveLength(1);
  });
});

describe('writes that passed the interface check', () => {
  test('two quick activations cannot exceed the free limit', async () => {
    const records = buildActivationRecords('munros');
    const { runtime } = await renderApp({ url: '/add-list', records });
    fireEvent.press(screen.getByRole('button', { name: 'Add Corbetts' }));
    fireEvent.press(screen.getByRole('button', { name: 'Add Grahams' }));
    await advanceTime();
    expect(await readActiveListIds(runtime)).toEqual(['munros', 'corbetts']);
    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('a round is refused when Pro lapses with its dialog open', async () => {
    const url = '/lists/alps-4000';
    const { runtime, services } = await renderApp({ url, records: FOUR_LISTS, isPro: true });
    await pressControl('List options');
    await pressControl('Start new round');
    await applyChange(services.billing.expireEntitlement);
    const commitLocalChanges = jest.spyOn(runtime.logStore, 'commitLocalChanges');
    await pressControl('Start round');
    expect(commitLocalChanges).not.toHaveBeenCalled();
    expect(queryReadOnlyHeadline()).toBeOnTheScreen();
  });

  test('a day is refused when its list is read-only in the database but not yet on screen', async () => {
    const { runtime, services } = await renderApp({ url: `/log-day?peakIds=${MATTERHORN_ID}` });
    // A second store changes the database without notifying the screens.
    await createLogStore(runtime.logStore.database, services.clock).commitLocalChanges(FOUR_LISTS);
    await pressControl('Save day');
    expect(await readDays(runtime)).toEqual([]);
  });
});

describe('the cached entitlement', () => {
  test('keeps Pro through an offline restart, even past its expiry', async () => {
    const { services } = await renderApp({ records: FOUR_LISTS, isPro: true });
    services.billing.setMode('offline');
    services.clock.setNow(TEST_NOW + TWO_YEARS_MS);
    await launchApp(services);
    expect(screen.getByRole('button', { name: /^Corbetts.*to go, Scotland$/ })).toBeOnTheScreen();
  });

  test('keeps Pro until an unreachable store answers', async () => {
    const { services } = await renderApp({ records: FOUR_LISTS, isPro: true });
    services.billing.setMode('offline');
    await applyChange(services.billing.expireEntitlement);
    expect(getReadOnlyTitles()).toEqual([]);
    await applyChange(() => services.billing.setMode('succeed'));
    expect(getReadOnlyTitles()).toHaveLength(2);
  });
});

describe('a Pro route opened by a link', () => {
  test('is locked without Pro', async () => {
    await renderApp({ url: '/edit-list' });
    expect(screen.getByText('This is part of Cairnbook Pro.')).toBeOnTheScreen();
  });

  test('shows its screen after a purchase', async () => {
    await renderApp({ url: '/edit-list' });
    await pressControl('See Cairnbook Pro');
    await pressControl(BUY_ANNUAL);
    expect(queryPaywall()).toBeNull();
    expect(screen.queryByText('This is part of Cairnbook Pro.')).toBeNull();
  });
});
