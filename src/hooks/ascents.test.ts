import { QueryObserver } from '@tanstack/react-query';

import { readAscentIndex } from '@/db/dayOutRepository';
import { createTombstone } from '@/domain/records/logRecord';
import { openTestDevice } from '@/sync/testing/testDevice';
import { buildDayRecord } from '@/testing/recordBuilders';

import { createAscentsQuery } from './ascents';
import { createQueryClient } from './queryClient';

const flushQueries = () => jest.advanceTimersByTimeAsync(0);

async function observeAscents() {
  const { logStore, database } = await openTestDevice(new Map());
  const observer = new QueryObserver(createQueryClient(logStore), createAscentsQuery(database));
  observer.subscribe(() => undefined);
  await flushQueries();

  async function expectStoredAscents(): Promise<void> {
    await flushQueries();
    expect(observer.getCurrentResult().data).toEqual(await readAscentIndex(database));
  }
  const pullDay = () =>
    logStore.commitPulledRecords([{ ...buildDayRecord(), updatedAt: 1 }], async () => {});
  return { logStore, pullDay, expectStoredAscents };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('matches the database after a day is added, moved and deleted', async () => {
  const { logStore, expectStoredAscents } = await observeAscents();
  for (const change of [
    buildDayRecord({ id: 'other', date: '2015-01-01' }),
    buildDayRecord({ id: 'day', date: '2020-01-01' }),
    buildDayRecord({ id: 'day', date: '2010-01-01', peakIds: ['alps-matterhorn'] }),
    createTombstone('dayOut', 'day'),
  ]) {
    await logStore.commitLocalChanges([change]);
    await expectStoredAscents();
  }
});

test('matches the database after a large import', async () => {
  const { logStore, expectStoredAscents } = await observeAscents();
  await logStore.commitLocalChanges(Array.from({ length: 50 }, () => buildDayRecord()));
  await expectStoredAscents();
});

test('includes the collected cloud days after a local save', async () => {
  const { logStore, pullDay, expectStoredAscents } = await observeAscents();
  await pullDay();
  await flushQueries();
  await pullDay();
  await logStore.commitLocalChanges([buildDayRecord()]);
  await expectStoredAscents();
});

test('includes a day that is saved while the index is being read', async () => {
  const { logStore, pullDay, expectStoredAscents } = await observeAscents();
  await Promise.all([pullDay(), logStore.commitLocalChanges([buildDayRecord()])]);
  await expectStoredAscents();
});
