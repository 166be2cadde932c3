import { writeSetAsideBatch } from '@/db/syncRepository';
import { createUpsert } from '@/domain/records/logRecord';
import { encodeBatch, MAX_BATCH_RECORD_COUNT } from '@/domain/sync/batchFormat';
import { CloudError } from '@/services/sync/blobStore';
import { buildDayOut } from '@/testing/builders';

import type { FakeCloudStorage } from '../../dev/syncstore.fake';
import { retrySetAsideBatches } from './recordSync';
import { openTestDevice, putRawBatch, syncDevices, type TestDevice } from './testing/testDevice';

let first: TestDevice;
let second: TestDevice;
const day = buildDayOut({ id: 'day' });
const dayRecord = { ...createUpsert('dayOut', day), updatedAt: 1 };

beforeEach(async () => {
  const storage: FakeCloudStorage = new Map();
  first = await openTestDevice(storage);
  second = await openTestDevice(storage);
});

test('pushes an edit made during the upload of the same record', async () => {
  await first.saveDay(day);
  const { putBlob } = first.blobStore;
  jest.spyOn(first.blobStore, 'putBlob').mockImplementationOnce(async (name, bytes) => {
    await first.saveDay({ ...day, notes: 'edited' });
    await putBlob(name, bytes);
  });
  await syncDevices(first, second);
  expect(await second.listDays()).toMatchObject([{ notes: 'edited' }]);
});

test('pushes a log that needs several batches', async () => {
  const days = Array.from({ length: 2 * MAX_BATCH_RECORD_COUNT + 1 }, () =>
    buildDayOut({ notes: 'n'.repeat(300) }),
  );
  await first.logStore.commitLocalChanges(days.map((value) => createUpsert('dayOut', value)));
  await syncDevices(first, second);
  expect(await second.listDays()).toEqual(days);
});

test('carries NUL, a lone surrogate and an emoji unchanged', async () => {
  const notes = '山 \u0000 \ud83d 🏔';
  await first.saveDay({ ...day, notes });
  await syncDevices(first, second);
  expect(await second.listDays()).toMatchObject([{ notes }]);
});

test('sets an invalid record aside and applies the rest of its batch', async () => {
  const records = [{ type: 'hut', id: 'hut', updatedAt: 1, value: {} }, dayRecord];
  await putRawBatch(first, JSON.stringify({ formatVersion: 1, records }));
  await first.runSync();
  expect(await first.listDays()).toEqual([day]);
  expect(await first.readSummary()).toMatchObject({ setAsideCount: 1 });
});

test('sets a batch of a newer format aside and completes the run', async () => {
  await putRawBatch(first, JSON.stringify({ formatVersion: 2, records: [dayRecord] }));
  expect(await first.runSync()).toEqual({ status: 'upToDate' });
  expect(await first.readSummary()).toMatchObject({ setAsideCount: 1 });
});

test('applies a record that an earlier app version set aside', async () => {
  await writeSetAsideBatch(first.database, 'batch', encodeBatch([dayRecord]));
  await retrySetAsideBatches(first.logStore);
  expect(await first.listDays()).toEqual([day]);
  expect(await first.readSummary()).toMatchObject({ setAsideCount: 0 });
});

test('keeps a set-aside record that is still unreadable', async () => {
  await writeSetAsideBatch(first.database, 'batch', { content: '{}', recordCount: 1 });
  await retrySetAsideBatches(first.logStore);
  expect(await first.readSummary()).toMatchObject({ setAsideCount: 1 });
});

test('pulls a batch again after a truncated download', async () => {
  await first.saveDay(day);
  await first.runSync();
  jest.spyOn(second.blobStore, 'getBlob').mockResolvedValueOnce(Uint8Array.of(123));
  expect(await second.runSync()).toMatchObject({ status: 'failed' });
  await second.runSync();
  expect(await second.listDays()).toEqual([day]);
});

test('pushes although a batch in the cloud is corrupt', async () => {
  await first.blobStore.putBlob(`batch-${'0'.repeat(64)}.json`, Uint8Array.of(255));
  await first.saveDay(day);
  await syncDevices(first, second);
  expect(await second.listDays()).toEqual([day]);
});

test('pushes although the cloud fails to serve one batch', async () => {
  await second.saveDay(buildDayOut());
  await second.runSync();
  jest.spyOn(first.blobStore, 'getBlob').mockRejectedValue(new CloudError('retryLater', '500'));
  await first.saveDay(day);
  await syncDevices(first, second);
  expect(await second.listDays()).toContainEqual(day);
});
