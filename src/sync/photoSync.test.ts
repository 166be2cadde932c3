import { CloudError } from '@/services/sync/blobStore';
import { buildDayOut } from '@/testing/builders';

import type { FakeCloudStorage } from '../../dev/syncstore.fake';
import { PHOTO_DELETION_DELAY_MS } from './photoSync';
import { openTestDevice, putRawBatch, syncDevices, type TestDevice } from './testing/testDevice';

const PHOTO_PATH = 'photos/summit.jpg';
const PHOTO_NAME = 'photo-summit.jpg';
const PHOTO_BYTES = Uint8Array.of(255, 216, 255);
const day = buildDayOut({ id: 'day', photoPath: PHOTO_PATH });

let first: TestDevice;
let second: TestDevice;

beforeEach(async () => {
  const storage: FakeCloudStorage = new Map();
  first = await openTestDevice(storage);
  second = await openTestDevice(storage);
  await first.photoStore.writePhoto(PHOTO_PATH, PHOTO_BYTES);
  await first.saveDay(day);
});

async function syncAcrossDeletionDelay(device: TestDevice): Promise<void> {
  await device.runSync();
  device.advanceClock(PHOTO_DELETION_DELAY_MS);
  await device.runSync();
}

test('copies the photo of a day to the other device', async () => {
  await syncDevices(first, second);
  expect([...(await second.photoStore.readPhoto(PHOTO_PATH))]).toEqual([...PHOTO_BYTES]);
});

test('delivers a day whose photo does not fit in the cloud', async () => {
  jest.spyOn(first.syncStore, 'pushPhoto').mockRejectedValue(new CloudError('full', 'quota'));
  await syncDevices(first, second);
  expect(await second.listDays()).toEqual([day]);
});

test('is up to date with a day whose photo is not in the cloud yet', async () => {
  await first.runSync({ shouldInterrupt: () => true });
  expect(await second.runSync()).toEqual({ status: 'upToDate' });
});

test('uploads the other photos when one file is unreadable', async () => {
  await first.photoStore.writePhoto('photos/second.jpg', PHOTO_BYTES);
  await first.saveDay(buildDayOut({ photoPath: 'photos/second.jpg' }));
  jest.spyOn(first.photoStore, 'readPhoto').mockRejectedValueOnce(new Error('I/O error'));
  expect(await first.runSync()).toMatchObject({ status: 'failed' });
  expect(await first.blobStore.listBlobs()).toContain(PHOTO_NAME);
});

test('downloads the other photos when the cloud fails to serve one', async () => {
  await first.photoStore.writePhoto('photos/second.jpg', PHOTO_BYTES);
  await first.saveDay(buildDayOut({ photoPath: 'photos/second.jpg' }));
  await first.runSync();
  const serverError = new CloudError('retryLater', '500');
  jest.spyOn(second.syncStore, 'pullPhoto').mockRejectedValueOnce(serverError);
  expect(await second.runSync()).toMatchObject({ status: 'failed' });
  expect(await second.photoStore.listPhotoPaths()).toHaveLength(1);
});

test('does not upload a photo to which no day refers', async () => {
  await first.deleteDay(day.id);
  await first.runSync();
  expect(await first.blobStore.listBlobs()).not.toContain(PHOTO_NAME);
});

test('uploads again a referenced photo that the cloud lacks', async () => {
  await first.runSync();
  await first.blobStore.deleteBlob(PHOTO_NAME);
  await first.runSync();
  expect(await first.blobStore.listBlobs()).toContain(PHOTO_NAME);
});

test('deletes the cloud photo of a deleted day after the delay', async () => {
  await first.runSync();
  await first.deleteDay(day.id);
  await syncAcrossDeletionDelay(first);
  expect(await first.blobStore.listBlobs()).not.toContain(PHOTO_NAME);
});

test('keeps the cloud photo when a delete is undone on a device without the file', async () => {
  await first.runSync();
  await second.runSync({ shouldInterrupt: () => true });
  await second.deleteDay(day.id);
  await second.runSync();
  await second.saveDay(day);
  await syncAcrossDeletionDelay(second);
  expect(await second.blobStore.listBlobs()).toContain(PHOTO_NAME);
});

test('deletes no cloud photo from a half-restored device', async () => {
  await first.runSync();
  jest.spyOn(second.blobStore, 'getBlob').mockRejectedValue(new CloudError('failed', 'HTTP 400'));
  await syncAcrossDeletionDelay(second);
  expect(await second.blobStore.listBlobs()).toContain(PHOTO_NAME);
});

test('deletes no cloud photo while a record is set aside', async () => {
  await second.blobStore.putBlob(PHOTO_NAME, PHOTO_BYTES);
  await putRawBatch(second, '{"formatVersion":2}');
  await syncAcrossDeletionDelay(second);
  expect(await second.blobStore.listBlobs()).toContain(PHOTO_NAME);
});

test('keeps the cloud photo until the delete of its day is uploaded', async () => {
  await first.runSync();
  await first.deleteDay(day.id);
  first.cloud.setMode('full');
  await syncAcrossDeletionDelay(first);
  expect(await first.blobStore.listBlobs()).toContain(PHOTO_NAME);
});
