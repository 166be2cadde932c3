import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import { listReferencedPhotoPaths } from '@/db/dayOutRepository';
import { resetSyncState } from '@/db/syncRepository';
import { createUpsert, type LogRecord } from '@/domain/records/logRecord';
import { serializeRecordValue } from '@/domain/records/recordVersion';
import {
  BEN_LOMOND_ID,
  BEN_NEVIS_ID,
  buildDayOut,
  buildRoundStart,
  SCAFELL_PIKE_ID,
} from '@/testing/builders';

import { openNodeSqliteConnection } from '../../../dev/node/nodeSqliteConnection';
import { createSeededRandom, type SeededRandom } from '../../../dev/seededRandom';
import type { FakeCloudStorage } from '../../../dev/syncstore.fake';
import { createFaultInjector, type FaultInjector } from './faultInjector';
import { DAY_MS, openTestDevice, type TestDevice } from './testDevice';

const CLOCK_ERRORS_MS = [-DAY_MS, 0, DAY_MS];
const ACTION_COUNT = 60;
const MAX_FAULT_STEP_COUNT = 50;
const PEAK_IDS = [BEN_NEVIS_ID, BEN_LOMOND_ID, SCAFELL_PIKE_ID];

interface Simulation {
  random: SeededRandom;
  faults: FaultInjector;
  devices: TestDevice[];
  /** Every version that any device committed. */
  committedRecords: LogRecord[];
  createId(): string;
}

type Action = (device: TestDevice, simulation: Simulation) => Promise<unknown>;

const createDay: Action = async (device, { random, createId }) => {
  const id = createId();
  const photoPath = random.getBoolean(0.3) ? `photos/${id}.jpg` : null;
  if (photoPath) await device.photoStore.writePhoto(photoPath, Uint8Array.of(1));
  await device.saveDay(buildDayOut({ id, photoPath, createdAt: device.clock.getNow() }));
};

const editDay: Action = async (device, { random, createId }) => {
  const days = await device.listDays();
  if (days.length === 0) return;
  const peakIds = PEAK_IDS.slice(random.getInteger(0, PEAK_IDS.length - 1));
  await device.saveDay({ ...random.pickItem(days), peakIds, notes: createId() });
};

const deleteDay: Action = async (device, { random }) => {
  const days = await device.listDays();
  if (days.length > 0) await device.deleteDay(random.pickItem(days).id);
};

const startRound: Action = (device, { random, createId }) => {
  const startedOn = `2025-01-0${random.getInteger(1, 9)}`;
  const roundStart = buildRoundStart({ id: createId(), listId: 'munros', startedOn });
  return device.logStore.commitLocalChanges([createUpsert('roundStart', roundStart)]);
};

const changeCloudMode: Action = async (device, { random }) =>
  device.cloud.setMode(
    random.pickItem(['available', 'available', 'available', 'offline', 'full', 'signedOut']),
  );

const advanceClocks: Action = async (_device, { random, devices }) => {
  const durationMs = random.getInteger(1, 2 * DAY_MS);
  devices.forEach((device) => device.advanceClock(durationMs));
};

const eraseCloudRarely: Action = async (device, { random }) => {
  if (random.getBoolean(0.1)) device.cloud.eraseCloud();
};

async function syncAndConfirm(device: TestDevice) {
  const outcome = await device.runSync();
  if (outcome.status !== 'cloudCopyMissing') return outcome;
  await resetSyncState(device.database, outcome.accountId);
  return device.runSync();
}

const syncWithFault: Action = async (device, { random, faults }) => {
  const code = random.pickItem(['offline', 'signedOut', 'retryLater', 'failed'] as const);
  faults.scheduleFault(random.getInteger(0, MAX_FAULT_STEP_COUNT), code);
  await device.runSync();
  faults.cancelFault();
};

const syncWithConcurrentEdit: Action = async (device, simulation) => {
  const { blobStore } = device;
  const { putBlob } = blobStore;
  blobStore.putBlob = async (name, bytes) => {
    blobStore.putBlob = putBlob;
    await editDay(device, simulation);
    await putBlob(name, bytes);
  };
  await device.runSync();
  blobStore.putBlob = putBlob;
};

/** An action's frequency is the number of times that it is listed. */
const ACTIONS: readonly Action[] = [
  ...[createDay, createDay, createDay, editDay, editDay, editDay, deleteDay, startRound],
  ...[changeCloudMode, advanceClocks, eraseCloudRarely],
  ...[syncAndConfirm, syncAndConfirm, syncWithConcurrentEdit],
  ...[syncWithFault, syncWithFault, syncWithFault],
];

async function readTables({ database }: TestDevice): Promise<string> {
  return JSON.stringify([
    await database.selectRows('SELECT * FROM records ORDER BY type, id'),
    await database.selectRows('SELECT * FROM day_outs ORDER BY id'),
    await database.selectRows('SELECT * FROM ascents ORDER BY day_out_id, peak_id'),
  ]);
}

/** Each record must hold its newest committed version, so only a delete can remove a day. */
async function assertNothingLost({ database }: TestDevice, committedRecords: readonly LogRecord[]) {
  const rows = await database.selectRows<{ id: string; payload: string | null }>(
    'SELECT id, payload FROM records',
  );
  for (const id of new Set(committedRecords.map((record) => record.id))) {
    const versions = committedRecords.filter((record) => record.id === id);
    const newestUpdatedAt = Math.max(...versions.map((version) => version.updatedAt));
    const expectedPayloads = versions
      .filter((version) => version.updatedAt === newestUpdatedAt)
      .map((version) => serializeRecordValue(version.value));
    const row = rows.find((candidate) => candidate.id === id);
    assert.ok(row && expectedPayloads.includes(row.payload), `record ${id} is missing or stale`);
  }
}

async function assertPhotosPresent({ database, photoStore }: TestDevice): Promise<void> {
  const localPaths = await photoStore.listPhotoPaths();
  for (const photoPath of await listReferencedPhotoPaths(database)) {
    assert.ok(localPaths.includes(photoPath), `photoPath ${photoPath} is missing`);
  }
}

async function assertConvergence(simulation: Simulation, restoredDevice: TestDevice) {
  const { devices, committedRecords } = simulation;
  // The first pass exchanges records, the second uploads the photos of days that a late edit
  // brought back, and the third downloads them.
  for (const device of [...devices, ...devices, ...devices, restoredDevice]) {
    device.cloud.setMode('available');
    assert.equal((await syncAndConfirm(device)).status, 'upToDate');
  }
  await assertNothingLost(restoredDevice, committedRecords);
  const expectedTables = await readTables(restoredDevice);
  for (const device of [...devices, restoredDevice]) {
    assert.equal(await readTables(device), expectedTables);
    await assertPhotosPresent(device);
  }
}

/**
 * Plays the random history of `seed` on three devices. Rejects unless they, and a fourth device that
 * restores from the cloud, end identical with nothing lost.
 */
export async function simulateHistory(seed: number): Promise<void> {
  const storage: FakeCloudStorage = new Map();
  let idCount = 0;
  const simulation: Simulation = {
    random: createSeededRandom(seed),
    faults: createFaultInjector(),
    devices: [],
    committedRecords: [],
    createId: () => `id-${++idCount}`,
  };
  const { random, faults, devices, committedRecords } = simulation;
  for (let deviceIndex = 0; deviceIndex < 3; deviceIndex++) {
    const device = await openTestDevice(storage, faults.wrapConnection(openNodeSqliteConnection()));
    faults.instrumentBlobStore(device.blobStore);
    device.advanceClock(random.pickItem(CLOCK_ERRORS_MS));
    device.logStore.subscribe(({ origin, records }) => {
      if (origin === 'local') committedRecords.push(...records);
    });
    devices.push(device);
  }
  const restoredDevice = await openTestDevice(storage);

  try {
    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
      await random.pickItem(ACTIONS)(random.pickItem(devices), simulation);
    }
    await assertConvergence(simulation, restoredDevice);
  } catch (error) {
    throw new Error(`history with seed ${seed} failed: ${String(error)}`, { cause: error });
  } finally {
    for (const device of [...devices, restoredDevice]) await device.database.close();
    // The SQLite driver frees its statements only between turns of the event loop.
    await setImmediate();
  }
}
