import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readAscentIndex } from '@/db/dayOutRepository';
import { readLists, readPeaks } from '@/db/listRepository';
import { findRecordValue, listRecordValues } from '@/db/recordRepository';
import { selectVisiblePeaks } from '@/domain/lists/customPeak';
import { createTombstone, createUpsert, PROFILE_ID } from '@/domain/records/logRecord';
import { calculateListProgress } from '@/domain/rounds/rounds';
import { BEN_NEVIS_ID, buildDayOut, buildRoundStart } from '@/testing/builders';

import { openNodeSqliteConnection } from '../../dev/node/nodeSqliteConnection';
import type { FakeCloudStorage } from '../../dev/syncstore.fake';
import { createFaultInjector } from './testing/faultInjector';
import { DAY_MS, openTestDevice, syncDevices, type TestDevice } from './testing/testDevice';

let storage: FakeCloudStorage;
let first: TestDevice;
let second: TestDevice;
const day = buildDayOut({ id: 'day' });
const otherDay = buildDayOut({ id: 'other-day' });

beforeEach(async () => {
  storage = new Map();
  first = await openTestDevice(storage);
  second = await openTestDevice(storage);
});

describe('merging', () => {
  test('a delete stays deleted when a phone returns after 90 days', async () => {
    await first.saveDay(day);
    await syncDevices(first, second);
    await second.saveDay({ ...day, notes: 'edited before the delete' });
    first.advanceClock(DAY_MS);
    await first.deleteDay(day.id);
    await first.runSync();
    [first, second].forEach((device) => device.advanceClock(90 * DAY_MS));
    await syncDevices(first, second);
    expect([await first.listDays(), await second.listDays()]).toEqual([[], []]);
  });

  test('a late upload of an old edit is still pulled', async () => {
    await second.saveDay(day);
    first.advanceClock(30 * DAY_MS);
    await first.saveDay(otherDay);
    await first.runSync();
    await syncDevices(second, first);
    expect(await first.listDays()).toEqual([day, otherDay]);
  });

  test('both phones start round 2 and get one round 2 with the earlier start', async () => {
    const createStart = (startedOn: string) =>
      createUpsert('roundStart', buildRoundStart({ listId: 'munros', startedOn }));
    await first.logStore.commitLocalChanges([createStart('2025-01-01')]);
    second.advanceClock(DAY_MS);
    await second.logStore.commitLocalChanges([createStart('2025-03-01')]);
    await syncDevices(first, second);

    for (const { database } of [first, second]) {
      const ascents = await readAscentIndex(database);
      const munros = (await readLists(database)).find(({ id }) => id === 'munros');
      expect(munros && calculateListProgress(munros, ascents).rounds).toMatchObject([
        { number: 1 },
        { number: 2, startedOn: '2025-01-01' },
      ]);
    }
  });

  test('a half-finished restore removes no certificate', async () => {
    const certificate = {
      id: 'list:1',
      listId: 'list',
      roundNumber: 1,
      holderName: 'Holder',
      issuedOn: day.date,
    };
    await first.logStore.commitLocalChanges([
      createUpsert('customList', { id: 'list', title: 'One hill', peakIds: [BEN_NEVIS_ID] }),
      createUpsert('certificate', certificate),
    ]);
    await first.runSync();
    const [certificateBatchName] = await first.blobStore.listBlobs();
    await first.saveDay(day);
    await first.runSync();

    jest.spyOn(second.blobStore, 'listBlobs').mockResolvedValue([`${certificateBatchName}`]);
    await syncDevices(second, first);

    expect(await second.listDays()).toEqual([]);
    expect(await listRecordValues(second.database, 'certificate')).toEqual([certificate]);
    expect(await listRecordValues(first.database, 'certificate')).toEqual([certificate]);
  });

  test('a fresh install overwrites nothing', async () => {
    const createProfile = (holderName: string) =>
      createUpsert('profile', { id: PROFILE_ID, holderName });
    await first.logStore.commitLocalChanges([createProfile('Holder')]);
    second.advanceClock(DAY_MS);
    await second.logStore.commitLocalChanges([{ ...createProfile(''), updatedAt: 0 }]);
    await syncDevices(second, first);
    for (const { database } of [first, second]) {
      expect(await findRecordValue(database, 'profile', PROFILE_ID)).toMatchObject({
        holderName: 'Holder',
      });
    }
  });

  test('a database copied to a second phone by a backup restore syncs correctly', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'cairnbook-'));
    const backupPath = join(directory, 'backup.db');
    await first.saveDay(buildDayOut({ id: 'synced' }));
    await first.runSync();
    await first.saveDay(buildDayOut({ id: 'queued' }));
    await first.database.runStatement('VACUUM INTO ?', [backupPath]);
    const copy = await openTestDevice(storage, openNodeSqliteConnection(backupPath));

    await first.saveDay(buildDayOut({ id: 'on-original' }));
    await copy.saveDay(buildDayOut({ id: 'on-copy' }));
    await syncDevices(first, copy);
    const days = await copy.listDays();
    await copy.database.close();
    rmSync(directory, { recursive: true });

    expect(days.map(({ id }) => id)).toEqual(['synced', 'queued', 'on-original', 'on-copy']);
    expect(await first.listDays()).toEqual(days);
  });

  test('a day that uses a custom peak deleted elsewhere keeps its peak', async () => {
    await first.logStore.commitLocalChanges([
      createUpsert('customPeak', { id: 'knoll', name: 'Knoll', lat: 56, lon: -4, heightM: 300 }),
      createUpsert('customList', { id: 'list', title: 'Local hills', peakIds: ['knoll'] }),
    ]);
    await syncDevices(first, second);
    await second.saveDay({ ...day, peakIds: ['knoll'] });
    await first.logStore.commitLocalChanges([createTombstone('customList', 'list')]);
    await syncDevices(first, second);

    const visiblePeaks = selectVisiblePeaks(
      await readPeaks(first.database),
      await readLists(first.database),
      await readAscentIndex(first.database),
    );
    expect(visiblePeaks.filter((peak) => peak.isCustom)).toMatchObject([{ defaultName: 'Knoll' }]);
  });
});

describe('cloud states', () => {
  test.each(['offline', 'signedOut', 'full'] as const)(
    'keeps a change queued while the cloud is %s',
    async (mode) => {
      await first.saveDay(day);
      first.cloud.setMode(mode);
      expect(await first.runSync()).toEqual({ status: mode });
      expect(await first.readSummary()).toMatchObject({ pendingChangeCount: 1 });
    },
  );

  test('pulls while the cloud is full', async () => {
    await first.saveDay(day);
    await first.runSync();
    await second.saveDay(otherDay);
    second.cloud.setMode('full');
    await second.runSync();
    expect(await second.listDays()).toEqual([day, otherDay]);
  });

  test('downloads no record when nothing changed', async () => {
    await first.saveDay(day);
    await first.runSync();
    const getBlob = jest.spyOn(first.blobStore, 'getBlob');
    await first.runSync();
    expect(getBlob).not.toHaveBeenCalled();
  });

  test('keeps local data when the cloud copy is erased', async () => {
    await first.saveDay(day);
    await first.runSync();
    first.cloud.eraseCloud();
    expect(await first.runSync()).toMatchObject({ status: 'cloudCopyMissing' });
    expect(await first.listDays()).toEqual([day]);
  });

  test('does not report a missing cloud copy when an account signs in during the pull', async () => {
    await first.saveDay(buildDayOut());
    await first.runSync();
    jest.spyOn(first.blobStore, 'listBlobs').mockImplementationOnce(async () => {
      first.cloud.switchAccount('account-2');
      return [];
    });
    expect(await first.runSync()).toEqual({ status: 'accountChanged', accountId: 'account-2' });
  });

  test('uploads nothing to an account that signs in during a run', async () => {
    await first.saveDay(day);
    jest.spyOn(first.blobStore, 'listBlobs').mockImplementationOnce(async () => {
      first.cloud.switchAccount('account-2');
      return [];
    });
    expect(await first.runSync()).toEqual({ status: 'accountChanged', accountId: 'account-2' });
    expect(await first.blobStore.listBlobs()).toEqual([]);
  });
});

test('converges after a failure at each step of a run in turn', async () => {
  let hasPassedLastStep = false;
  for (let stepCount = 0; !hasPassedLastStep; stepCount++) {
    const faults = createFaultInjector();
    const sharedStorage: FakeCloudStorage = new Map();
    const healthy = await openTestDevice(sharedStorage);
    const faulty = await openTestDevice(
      sharedStorage,
      faults.wrapConnection(openNodeSqliteConnection()),
    );
    faults.instrumentBlobStore(faulty.blobStore);
    await healthy.saveDay(day);
    await healthy.runSync();
    await faulty.saveDay(otherDay);

    faults.scheduleFault(stepCount, 'offline');
    await faulty.runSync();
    hasPassedLastStep = faults.cancelFault();
    await syncDevices(faulty, healthy);

    expect(await faulty.listDays()).toEqual([day, otherDay]);
    expect(await healthy.listDays()).toEqual([day, otherDay]);
  }
});
