import { createHash } from 'node:crypto';

import type { SqlConnection } from '@/db/database';
import { listDayOuts } from '@/db/dayOutRepository';
import { createLogStore } from '@/db/logStore';
import { openDatabase } from '@/db/openDatabase';
import { readSyncSummary } from '@/db/syncRepository';
import type { DayOut } from '@/domain/days/dayOut';
import { createTombstone, createUpsert } from '@/domain/records/logRecord';
import type { HashFunction } from '@/services/sync/syncStore';
import { TEST_NOW } from '@/testing/builders';

import { createFakeClock } from '../../../dev/clock.fake';
import { openNodeSqliteConnection } from '../../../dev/node/nodeSqliteConnection';
import { createFakePhotoStore } from '../../../dev/photoStore.fake';
import { createFakeCloud, type FakeCloudStorage } from '../../../dev/syncstore.fake';
import { runSync } from '../runSync';
import type { SyncHooks } from '../syncContext';

export const DAY_MS = 86_400_000;

export const calculateNodeSha256: HashFunction = async (text) =>
  createHash('sha256').update(text).digest('hex');

const DEFAULT_HOOKS: SyncHooks = {
  onProgress: () => undefined,
  onPhotoArrived: () => undefined,
  shouldInterrupt: () => false,
};

/** Opens a device with its own SQLite database, clock and photos, on the cloud in `storage`. */
export async function openTestDevice(
  storage: FakeCloudStorage,
  connection: SqlConnection = openNodeSqliteConnection(),
) {
  const clock = createFakeClock(TEST_NOW);
  const database = await openDatabase(connection);
  const logStore = createLogStore(database, clock);
  const cloud = createFakeCloud({ storage, calculateSha256: calculateNodeSha256 });
  const photoStore = createFakePhotoStore();
  const dependencies = { logStore, syncStore: cloud.syncStore, photoStore, clock };
  return {
    ...dependencies,
    database,
    cloud,
    blobStore: cloud.provider.blobStore,
    runSync: (hooks: Partial<SyncHooks> = {}) =>
      runSync(dependencies, { ...DEFAULT_HOOKS, ...hooks }),
    saveDay: (day: DayOut) => logStore.commitLocalChanges([createUpsert('dayOut', day)]),
    deleteDay: (id: string) => logStore.commitLocalChanges([createTombstone('dayOut', id)]),
    listDays: () => listDayOuts(database),
    readSummary: () => readSyncSummary(database),
    advanceClock: (durationMs: number) => clock.setNow(clock.getNow() + durationMs),
  };
}

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;

/** Syncs each of `devices` in turn, twice, so that each receives the changes of all others. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.runSync();
}

/** Uploads `content` under its valid batch name, as another app version would. */
export async function putRawBatch({ blobStore }: TestDevice, content: string): Promise<void> {
  const name = `batch-${await calculateNodeSha256(content)}.json`;
  await blobStore.putBlob(name, new Uint8Array(Buffer.from(content)));
}
