import type { BlobStore } from '@/services/sync/blobStore';
import { createCloudKitBlobStore } from '@/services/sync/cloudKit/cloudKitBlobStore';
import { createFakeCloudKitModule } from '@/services/sync/cloudKit/testing/fakeCloudKitModule';
import {
  type MockDriveServer,
  startMockDriveServer,
} from '@/services/sync/drive/testing/mockDriveServer';
import { buildDayOut } from '@/testing/builders';

import { openTestDevice, syncDevices, type TestDevice } from './testing/testDevice';

const PHOTO_PATH = 'photos/summit.jpg';
const PHOTO_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);
const photoDay = buildDayOut({ id: 'photo-day', notes: '山頂 🏔️', photoPath: PHOTO_PATH });

async function openDeviceOn(blobStore: BlobStore): Promise<TestDevice> {
  const device = await openTestDevice(new Map());
  Object.assign(device.blobStore, blobStore);
  return device;
}

async function savePhotoDay(device: TestDevice): Promise<void> {
  await device.photoStore.writePhoto(PHOTO_PATH, PHOTO_BYTES);
  await device.saveDay(photoDay);
}

/** Two devices create, edit and delete days. Resolves to what a third device then restores. */
async function restoreAfterEdits(createBlobStore: () => BlobStore) {
  const first = await openDeviceOn(createBlobStore());
  const second = await openDeviceOn(createBlobStore());
  await savePhotoDay(first);
  await first.saveDay(buildDayOut({ id: 'deleted-day' }));
  await syncDevices(first, second);
  await second.saveDay({ ...photoDay, companions: ['Holder'] });
  await first.deleteDay('deleted-day');
  await syncDevices(first, second);

  const third = await openDeviceOn(createBlobStore());
  return {
    outcome: await third.runSync(),
    days: await third.listDays(),
    photoBytes: [...(await third.photoStore.readPhoto(PHOTO_PATH))],
  };
}

const EXPECTED_RESTORE = {
  outcome: { status: 'upToDate' },
  days: [{ ...photoDay, companions: ['Holder'] }],
  photoBytes: [...PHOTO_BYTES],
};

test('restores an edited log through the CloudKit adapter', async () => {
  const nativeModule = createFakeCloudKitModule();
  const restored = await restoreAfterEdits(() => createCloudKitBlobStore(nativeModule));
  expect(restored).toEqual(EXPECTED_RESTORE);
});

describe('Drive adapter', () => {
  let server: MockDriveServer;

  beforeEach(async () => {
    server = await startMockDriveServer();
  });

  afterEach(() => server.close());

  test('restores an edited log across short pages and a lost response', async () => {
    server.api.maxPageSize = 2;
    server.queueFault('dropResponse', 'POST');
    expect(await restoreAfterEdits(server.createBlobStore)).toEqual(EXPECTED_RESTORE);
  });

  test('downloads a photo again after a truncated response', async () => {
    const first = await openDeviceOn(server.createBlobStore());
    const second = await openDeviceOn(server.createBlobStore());
    await savePhotoDay(first);
    await first.runSync();
    await second.runSync({
      onProgress({ phase, completedCount }) {
        if (phase !== 'downloadingRecords' || completedCount === 0) return;
        server.queueFault({ status: 200, body: PHOTO_BYTES.subarray(0, 100) });
      },
    });
    await second.runSync();
    expect([...(await second.photoStore.readPhoto(PHOTO_PATH))]).toEqual([...PHOTO_BYTES]);
  });

  test('reports a missing cloud copy after the app data folder is deleted', async () => {
    const device = await openDeviceOn(server.createBlobStore());
    await savePhotoDay(device);
    await syncDevices(device);
    server.api.files = [];
    expect(await device.runSync()).toMatchObject({ status: 'cloudCopyMissing' });
  });
});
