import {
  advanceTime,
  applyChange,
  enterText,
  navigateTo,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { findRecordValue } from '@/db/recordRepository';
import { createUpsert, PROFILE_ID } from '@/domain/records/logRecord';
import { CLOUD_INVALIDATION_INTERVAL_MS } from '@/hooks/queryClient';
import { COMMIT_SYNC_DELAY_MS } from '@/sync/syncController';
import { calculateNodeSha256, openTestDevice, type TestDevice } from '@/sync/testing/testDevice';
import { BEN_NEVIS_ID, buildDayOut } from '@/testing/builders';
import { buildActivationRecords } from '@/testing/recordBuilders';

import {
  type FakeCloudMode,
  type FakeCloudStorage,
  SLOW_CLOUD_DELAY_MS,
} from '../../../dev/syncstore.fake';

const PHOTO_PATH = 'photos/summit.jpg';
const PHOTO_BYTES = Uint8Array.of(255, 216, 255);
const HOLDER_NAME = 'Holder Name';
const day = buildDayOut({ id: 'day', peakIds: [BEN_NEVIS_ID], notes: 'Clear on top' });

let storage: FakeCloudStorage;
let otherPhone: TestDevice;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  storage = new Map();
  otherPhone = await openTestDevice(storage);
});

/** Launches the app as a phone with an empty database on the shared cloud. */
const launchPhone = (options: RenderAppOptions & { mode?: FakeCloudMode } = {}) =>
  renderApp({
    ...options,
    cloudOptions: { storage, mode: options.mode, calculateSha256: calculateNodeSha256 },
  });

async function saveOnOtherPhone(savedDay = day): Promise<void> {
  await otherPhone.saveDay(savedDay);
  await otherPhone.runSync();
}

async function changeAppState(state: AppStateStatus): Promise<void> {
  const { mock } = jest.mocked(AppState.addEventListener);
  const listeners = mock.calls
    .filter(([type]) => type === 'change')
    .map(([, listener]) => listener);
  await applyChange(() => listeners.forEach((listener) => listener(state)));
}

const queryJournalEntry = () => screen.queryByRole('button', { name: /Ben Nevis/ });

describe('triggers', () => {
  test('pulls at launch', async () => {
    await saveOnOtherPhone();
    await launchPhone({ url: '/journal' });
    expect(queryJournalEntry()).toBeOnTheScreen();
  });

  test('pulls on foreground', async () => {
    await launchPhone({ url: '/journal' });
    await saveOnOtherPhone();
    await changeAppState('active');
    expect(queryJournalEntry()).toBeOnTheScreen();
  });

  test('pulls on reconnect', async () => {
    const { services } = await launchPhone({ url: '/journal' });
    await applyChange(() => services.networkMonitor.setOnline(false));
    await saveOnOtherPhone();
    await applyChange(() => services.networkMonitor.setOnline(true));
    expect(queryJournalEntry()).toBeOnTheScreen();
  });

  test('pushes a waiting change at once when the app enters the background', async () => {
    await launchPhone({ url: `/log-day?peakIds=${BEN_NEVIS_ID}` });
    await pressControl('Save day');
    await changeAppState('background');
    await otherPhone.runSync();
    expect(await otherPhone.listDays()).toHaveLength(1);
  });

  test('pushes shortly after a day is saved', async () => {
    await launchPhone({ url: `/log-day?peakIds=${BEN_NEVIS_ID}` });
    await pressControl('Save day');
    await advanceTime(COMMIT_SYNC_DELAY_MS);
    await launchPhone({ url: '/journal' });
    expect(queryJournalEntry()).toBeOnTheScreen();
  });
});

describe('a new phone', () => {
  beforeEach(() =>
    launchPhone({
      records: [
        ...buildActivationRecords('munros'),
        createUpsert('dayOut', { ...day, photoPath: PHOTO_PATH }),
        createUpsert('profile', { id: PROFILE_ID, holderName: HOLDER_NAME }),
      ],
      prepareServices: ({ photoStore }) => photoStore.writePhoto(PHOTO_PATH, PHOTO_BYTES),
    }),
  );

  test('restores lists with their progress', async () => {
    await launchPhone();
    await advanceTime(CLOUD_INVALIDATION_INTERVAL_MS);
    expect(screen.getByRole('button', { name: /Munros, Round 1, 1 of 282/ })).toBeOnTheScreen();
  });

  test('restores photos', async () => {
    const { services } = await launchPhone();
    expect([...(await services.photoStore.readPhoto(PHOTO_PATH))]).toEqual([...PHOTO_BYTES]);
  });

  test('restores the holder name', async () => {
    await launchPhone({ url: '/settings' });
    expect(screen.getByText(HOLDER_NAME)).toBeOnTheScreen();
  });

  test.each(['/', '/journal'])('shows a banner on %s only during the restore', async (url) => {
    await launchPhone({ url, mode: 'slow' });
    await advanceTime(2 * SLOW_CLOUD_DELAY_MS);
    expect(screen.getByText('Restoring your log')).toBeOnTheScreen();
    await advanceTime(2 * SLOW_CLOUD_DELAY_MS);
    expect(screen.queryByText('Restoring your log')).toBeNull();
  });

  test('overwrites nothing when onboarding is skipped before the restore', async () => {
    const expectedBlobNames = await otherPhone.blobStore.listBlobs();
    const { services, runtime } = await launchPhone({
      settings: { hasCompletedOnboarding: false },
      prepareServices: ({ networkMonitor }) => networkMonitor.setOnline(false),
    });
    await pressControl('Skip');
    await applyChange(() => services.networkMonitor.setOnline(true));
    await advanceTime(COMMIT_SYNC_DELAY_MS);
    const profile = await findRecordValue(runtime.logStore.database, 'profile', PROFILE_ID);
    expect(profile?.holderName).toBe(HOLDER_NAME);
    expect(await otherPhone.blobStore.listBlobs()).toEqual(expectedBlobNames);
  });
});

describe('an open form', () => {
  async function openDayForm() {
    await saveOnOtherPhone();
    const { runtime } = await launchPhone({ url: '/journal' });
    await pressControl(/Ben Nevis/);
    return async function pullChanges() {
      await applyChange(runtime.syncController.requestSync);
      await advanceTime(CLOUD_INVALIDATION_INTERVAL_MS);
    };
  }

  test('keeps its values when an edit of its day is pulled', async () => {
    const pullChanges = await openDayForm();
    await saveOnOtherPhone({ ...day, notes: 'Edited elsewhere' });
    await pullChanges();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(day.notes);
  });

  test('keeps typed text when a delete of its day is pulled', async () => {
    const pullChanges = await openDayForm();
    await enterText('Notes', 'Typed here');
    await otherPhone.deleteDay(day.id);
    await otherPhone.runSync();
    await pullChanges();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed here');
  });
});

test('logs a day while a slow cloud has not answered', async () => {
  const { runtime } = await launchPhone({ url: '/journal', mode: 'slow' });
  await navigateTo(`/log-day?peakIds=${BEN_NEVIS_ID}`);
  await pressControl('Save day');
  expect(runtime.syncController.getState()).toMatchObject({ isRunning: true, lastSyncedAt: null });
  expect(queryJournalEntry()).toBeOnTheScreen();
});
