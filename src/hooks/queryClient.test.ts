import { QueryObserver } from '@tanstack/react-query';

import { listDayOuts } from '@/db/dayOutRepository';
import { createUpsert, PROFILE_ID } from '@/domain/records/logRecord';
import { openTestDevice } from '@/sync/testing/testDevice';
import { buildDayRecord } from '@/testing/recordBuilders';

import { CLOUD_INVALIDATION_INTERVAL_MS, createQueryClient } from './queryClient';

const BATCH_COUNT = 50;
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function observeDayCount() {
  const { logStore, database } = await openTestDevice(new Map());
  const queryFn = jest.fn(async () => (await listDayOuts(database)).length);
  const observer = new QueryObserver(createQueryClient(logStore), {
    queryKey: ['dayCount'],
    queryFn,
    meta: { recordTypes: ['dayOut'] },
  });
  observer.subscribe(() => undefined);
  await advanceTime();
  queryFn.mockClear();

  async function pullBatches(batchCount: number): Promise<void> {
    for (let index = 0; index < batchCount; index++) {
      await logStore.commitPulledRecords([{ ...buildDayRecord(), updatedAt: 1 }], async () => {});
      await advanceTime(10);
    }
  }
  return { logStore, queryFn, pullBatches, getDayCount: () => observer.getCurrentResult().data };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows a single pulled batch at once', async () => {
  const { pullBatches, getDayCount } = await observeDayCount();
  await pullBatches(1);
  expect(getDayCount()).toBe(1);
});

test('reloads twice for a series of pulled batches', async () => {
  const { pullBatches, queryFn } = await observeDayCount();
  await pullBatches(BATCH_COUNT);
  await advanceTime(5 * CLOUD_INVALIDATION_INTERVAL_MS);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('shows the last batch of a series within the interval', async () => {
  const { pullBatches, getDayCount } = await observeDayCount();
  await pullBatches(BATCH_COUNT);
  await advanceTime(CLOUD_INVALIDATION_INTERVAL_MS);
  expect(getDayCount()).toBe(BATCH_COUNT);
});

test('shows a local write at once during a series', async () => {
  const { logStore, pullBatches, getDayCount } = await observeDayCount();
  await pullBatches(2);
  await logStore.commitLocalChanges([buildDayRecord()]);
  await advanceTime();
  expect(getDayCount()).toBe(3);
});

test('shows the collected batches after a local write of another type', async () => {
  const { logStore, pullBatches, getDayCount } = await observeDayCount();
  await pullBatches(2);
  await logStore.commitLocalChanges([createUpsert('profile', { id: PROFILE_ID, holderName: 'A' })]);
  await advanceTime();
  expect(getDayCount()).toBe(2);
});

describe('a commit during a read', () => {
  const READ_DURATION_MS = 50;

  async function createSlowObserver() {
    const { logStore, database } = await openTestDevice(new Map());
    const observer = new QueryObserver(createQueryClient(logStore), {
      queryKey: ['dayCount'],
      queryFn: async () => {
        const days = await listDayOuts(database);
        await new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS));
        return days.length;
      },
      meta: { recordTypes: ['dayOut'] },
    });
    return { logStore, observer };
  }

  test('restarts the first read of a query', async () => {
    const { logStore, observer } = await createSlowObserver();
    observer.subscribe(() => undefined);
    await logStore.commitLocalChanges([buildDayRecord()]);
    await advanceTime(2 * READ_DURATION_MS);
    expect(observer.getCurrentResult().data).toBe(1);
  });

  test('leaves a query without observers stale, so that it is read again', async () => {
    const { logStore, observer } = await createSlowObserver();
    void observer.refetch();
    await advanceTime(READ_DURATION_MS);
    void observer.refetch();
    await logStore.commitLocalChanges([buildDayRecord()]);
    await advanceTime(READ_DURATION_MS);

    observer.subscribe(() => undefined);
    await advanceTime(READ_DURATION_MS);
    expect(observer.getCurrentResult().data).toBe(1);
  });
});
