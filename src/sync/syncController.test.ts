import { writeSetAsideBatch } from '@/db/syncRepository';
import { createUpsert } from '@/domain/records/logRecord';
import { encodeBatch } from '@/domain/sync/batchFormat';
import { INITIAL_RETRY_DELAY_MS } from '@/domain/sync/retryDelay';
import { CloudError } from '@/services/sync/blobStore';
import { buildDayOut } from '@/testing/builders';

import { createFakeNetworkMonitor, type FakeNetworkMonitor } from '../../dev/networkMonitor.fake';
import { type FakeCloudStorage, SLOW_CLOUD_DELAY_MS } from '../../dev/syncstore.fake';
import { COMMIT_SYNC_DELAY_MS, createSyncController, type SyncController } from './syncController';
import type { SyncState } from './syncState';
import { openTestDevice, type TestDevice } from './testing/testDevice';

let device: TestDevice;
let otherDevice: TestDevice;
let networkMonitor: FakeNetworkMonitor;
let controller: SyncController;
const day = buildDayOut({ id: 'day' });

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getStatus = () => controller.getState().status;

async function startController(): Promise<void> {
  controller.start();
  await advanceTime();
}

function recordStates(): SyncState[] {
  const states: SyncState[] = [];
  controller.subscribe(() => states.push(controller.getState()));
  return states;
}

async function uploadDayWithPhoto(photoPath: string): Promise<void> {
  await otherDevice.photoStore.writePhoto(photoPath, Uint8Array.of(1));
  await otherDevice.saveDay(buildDayOut({ photoPath }));
  await otherDevice.runSync();
}

beforeEach(async () => {
  jest.useFakeTimers();
  const storage: FakeCloudStorage = new Map();
  device = await openTestDevice(storage);
  otherDevice = await openTestDevice(storage);
  networkMonitor = createFakeNetworkMonitor();
  const { logStore, syncStore, photoStore, clock } = device;
  controller = createSyncController({ logStore, syncStore, photoStore, clock, networkMonitor });
});

afterEach(() => {
  controller.stop();
  jest.useRealTimers();
});

describe('triggers', () => {
  test('syncs on start and records when', async () => {
    await startController();
    expect(controller.getState()).toMatchObject({
      status: 'upToDate',
      lastSyncedAt: expect.any(Number),
    });
  });

  test('syncs shortly after a local commit', async () => {
    await startController();
    await device.saveDay(day);
    await advanceTime(COMMIT_SYNC_DELAY_MS - 1);
    expect(getStatus()).toBe('changesWaiting');
    await advanceTime(1);
    expect(getStatus()).toBe('upToDate');
  });

  test('syncs on reconnect', async () => {
    networkMonitor.setOnline(false);
    await device.saveDay(day);
    await startController();
    expect(controller.getState()).toMatchObject({ status: 'offline', pendingChangeCount: 1 });
    networkMonitor.setOnline(true);
    await advanceTime();
    expect(controller.getState()).toMatchObject({ status: 'upToDate', pendingChangeCount: 0 });
  });

  test('merges the requests made during a run into one further run', async () => {
    const listBlobs = jest.spyOn(device.blobStore, 'listBlobs');
    controller.start();
    await Promise.all([controller.requestSync(), controller.requestSync()]);
    expect(listBlobs).toHaveBeenCalledTimes(2);
  });

  test('starts no run after stop', async () => {
    await startController();
    await device.saveDay(day);
    controller.stop();
    await advanceTime(COMMIT_SYNC_DELAY_MS);
    expect(await device.blobStore.listBlobs()).toEqual([]);
  });

  test('saves a day while a slow run is in progress', async () => {
    device.cloud.setMode('slow');
    controller.start();
    await advanceTime(SLOW_CLOUD_DELAY_MS);
    await device.saveDay(day);
    expect(getStatus()).toBe('syncing');
    expect(await device.listDays()).toEqual([day]);
  });

  test('pushes a new day before a restore of photos ends', async () => {
    for (let index = 0; index < 10; index++) await uploadDayWithPhoto(`photos/${index}.jpg`);
    controller.subscribeToPhotos(() => device.cloud.setMode('slow'));
    await startController();
    await device.saveDay(day);
    await advanceTime(7 * SLOW_CLOUD_DELAY_MS);
    expect(controller.getState()).toMatchObject({ pendingChangeCount: 0, isRestoring: true });
  });

  test('retries set-aside records on start, even offline', async () => {
    const batch = encodeBatch([{ ...createUpsert('dayOut', day), updatedAt: 1 }]);
    await writeSetAsideBatch(device.database, 'batch', batch);
    networkMonitor.setOnline(false);
    await startController();
    expect(await device.listDays()).toEqual([day]);
  });
});

describe('backoff', () => {
  const failRequests = (error: CloudError) =>
    jest.spyOn(device.blobStore, 'getAccount').mockRejectedValue(error);

  test.each(['failed', 'offline'] as const)('doubles the delay after each %s run', async (code) => {
    const getAccount = failRequests(new CloudError(code, 'test'));
    await startController();
    await advanceTime(3 * INITIAL_RETRY_DELAY_MS - 1);
    expect(getAccount).toHaveBeenCalledTimes(2);
    await advanceTime(1);
    expect(getAccount).toHaveBeenCalledTimes(3);
    expect(getStatus()).toBe(code);
  });

  test('waits for retryAfterMs despite a local commit', async () => {
    const getAccount = failRequests(new CloudError('retryLater', 'HTTP 429', 60_000));
    await startController();
    await device.saveDay(day);
    await advanceTime(59_999);
    expect(getAccount).toHaveBeenCalledTimes(1);
  });

  test('does not poll while signed out', async () => {
    device.cloud.setMode('signedOut');
    await startController();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('state', () => {
  test('reports the progress of a restore', async () => {
    await uploadDayWithPhoto('photos/summit.jpg');
    const states = recordStates();
    await startController();
    expect(states.filter((state) => state.isRestoring).map((state) => state.progress)).toEqual([
      { phase: 'downloadingRecords', completedCount: 0, totalCount: 1 },
      { phase: 'downloadingRecords', completedCount: 1, totalCount: 1 },
      { phase: 'downloadingPhotos', completedCount: 1, totalCount: 1 },
    ]);
  });

  test('notifies when a photo arrives', async () => {
    await uploadDayWithPhoto('photos/summit.jpg');
    const listener = jest.fn();
    controller.subscribeToPhotos(listener);
    await startController();
    expect(listener.mock.calls).toEqual([['photos/summit.jpg']]);
  });

  test.each(['signedOut', 'full'] as const)('stays %s during a repeated run', async (mode) => {
    await device.saveDay(day);
    device.cloud.setMode(mode);
    await startController();
    const states = recordStates();
    await controller.requestSync();
    expect(states.map(({ status }) => status)).toEqual([mode, mode]);
  });

  test('keeps the snapshot when a commit changes no field', async () => {
    await startController();
    await device.saveDay(day);
    await advanceTime();
    const snapshot = controller.getState();
    await device.saveDay(day);
    await advanceTime();
    expect(controller.getState()).toBe(snapshot);
  });
});

describe.each([
  ['accountChanged', () => device.cloud.switchAccount('account-2')],
  ['cloudCopyMissing', () => device.cloud.eraseCloud()],
])('%s', (expectedStatus, changeCloud) => {
  beforeEach(async () => {
    await device.saveDay(day);
    await startController();
    changeCloud();
    await device.saveDay(buildDayOut());
    await controller.requestSync();
  });

  test('uploads nothing before confirmation', async () => {
    expect(getStatus()).toBe(expectedStatus);
    expect(await device.blobStore.listBlobs()).toEqual([]);
  });

  test('uploads the whole log after confirmation', async () => {
    await controller.confirmUpload();
    otherDevice.cloud.switchAccount((await device.blobStore.getAccount()).id);
    await otherDevice.runSync();
    expect(await otherDevice.listDays()).toEqual(await device.listDays());
  });

  test('asks again when another account signs in before the confirmation', async () => {
    device.cloud.switchAccount('account-3');
    await controller.confirmUpload();
    expect(getStatus()).toBe('accountChanged');
  });
});
