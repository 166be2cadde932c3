import { createHash } from 'node:crypto';

import { createUpsert } from '@/domain/records/logRecord';
import { buildDayOut } from '@/testing/builders';

import { createFakeCloud, type FakeCloud } from '../../../dev/syncstore.fake';
import type { BlobStore } from './blobStore';
import type { PulledBatch, SyncStore } from './syncStore';

let cloud: FakeCloud;
let syncStore: SyncStore;
let blobStore: BlobStore;

beforeEach(() => {
  cloud = createFakeCloud();
  syncStore = cloud.syncStore;
  blobStore = cloud.provider.blobStore;
});

const buildRecord = () => ({
  ...createUpsert('dayOut', buildDayOut({ notes: '山頂' })),
  updatedAt: 1,
});
const pushBatch = async (record = buildRecord()) =>
  (await syncStore.pushRecords([record])).batchName;

async function pullBatches(...since: string[]) {
  const batches: PulledBatch[] = [];
  const result = await syncStore.pullRecords(new Set(since), {
    applyBatch: async (batch) => void batches.push(batch),
    onProgress: () => undefined,
  });
  return { ...result, batches };
}

test('names a batch by the SHA-256 of its bytes', async () => {
  const name = await pushBatch();
  const hash = createHash('sha256').update(await blobStore.getBlob(name));
  expect(name).toBe(`batch-${hash.digest('hex')}.json`);
});

test('stores a repeated push once', async () => {
  const record = buildRecord();
  await pushBatch(record);
  await pushBatch(record);
  expect(await blobStore.listBlobs()).toHaveLength(1);
});

test('pulls only the batches that are not in since', async () => {
  const record = buildRecord();
  const name = await pushBatch(record);
  const { batches } = await pullBatches(await pushBatch());
  expect(batches).toEqual([{ name, records: [record], setAside: null }]);
});

test('ignores a blob of an unknown kind', async () => {
  await blobStore.putBlob('track-1.gpx', Uint8Array.of(1));
  expect(await pullBatches()).toMatchObject({ batches: [], skippedBatchCount: 0 });
});

test('skips a batch that does not match its hash', async () => {
  await pushBatch();
  await blobStore.putBlob(`batch-${'0'.repeat(64)}.json`, Uint8Array.of(1));
  expect(await pullBatches()).toMatchObject({ batches: [{}], skippedBatchCount: 1 });
});

test('reports a known batch that is gone', async () => {
  const name = await pushBatch();
  cloud.eraseCloud();
  expect(await pullBatches(name)).toMatchObject({ isCloudCopyMissing: true });
});

test('does not report a known batch that only the listing omits', async () => {
  const name = await pushBatch();
  jest.spyOn(blobStore, 'listBlobs').mockResolvedValue([]);
  expect(await pullBatches(name)).toMatchObject({ isCloudCopyMissing: false });
});

test('lists a photo by its photoPath', async () => {
  await syncStore.pushPhoto('photos/a-1.jpg', Uint8Array.of(1));
  expect([...(await pullBatches()).cloudPhotoPaths]).toEqual(['photos/a-1.jpg']);
});

test.each(['signedOut', 'offline'] as const)('reports the state %s', async (mode) => {
  cloud.setMode(mode);
  expect(await syncStore.getStatus()).toEqual({ state: mode });
});

test('reports full from a refused upload until the next accepted one', async () => {
  cloud.setMode('full');
  await expect(pushBatch()).rejects.toMatchObject({ code: 'full' });
  expect(await syncStore.getStatus()).toMatchObject({ state: 'full' });
  cloud.setMode('available');
  await pushBatch();
  expect(await syncStore.getStatus()).toMatchObject({ state: 'available' });
});
