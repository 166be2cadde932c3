import { createTombstone, createUpsert, type LogRecord } from '@/domain/records/logRecord';
import { BEN_LOMOND_ID, BEN_NEVIS_ID, buildDayOut, TEST_NOW } from '@/testing/builders';
import { openTestLogStore } from '@/testing/openTestLogStore';

import { listDayOuts, listPeakDayOuts, readAscentIndex } from './dayOutRepository';
import type { LogStore } from './logStore';

let store: LogStore;
const day = buildDayOut({ id: 'day', notes: 'local' });

beforeEach(async () => {
  store = await openTestLogStore();
});

const saveDay = (value = day) => store.commitLocalChanges([createUpsert('dayOut', value)]);
const pullRecord = (record: LogRecord) => store.commitPulledRecords([record], async () => {});
const pullDay = (notes: string, updatedAt: number) =>
  pullRecord({ ...createUpsert('dayOut', { ...day, notes }), updatedAt });
const readNotes = async () => (await listDayOuts(store.database)).map(({ notes }) => notes);
const readOutbox = () => store.database.selectRows('SELECT type, id FROM outbox');

test('stores SQL syntax, NUL and a lone surrogate as text', async () => {
  const notes = `'); DROP TABLE records; -- "山" \u0000 \ud83d`;
  await saveDay({ ...day, notes, companions: [notes] });
  expect(await listDayOuts(store.database)).toEqual([{ ...day, notes, companions: [notes] }]);
});

test('queues a local change in the outbox', async () => {
  await saveDay();
  expect(await readOutbox()).toEqual([{ type: 'dayOut', id: 'day' }]);
});

test('does not queue a pulled record', async () => {
  await pullDay('pulled', 1);
  expect(await readOutbox()).toEqual([]);
});

test('ignores a pulled record that is older than the stored version', async () => {
  await saveDay();
  await pullDay('pulled', TEST_NOW - 1);
  expect(await readNotes()).toEqual(['local']);
});

test('applies a local edit over a record from a clock that runs ahead', async () => {
  await pullDay('pulled', TEST_NOW + 86_400_000);
  await saveDay();
  expect(await readNotes()).toEqual(['local']);
});

test('resolves an updatedAt tie identically in either order', async () => {
  await pullDay('first', 5);
  await pullDay('second', 5);
  const expectedNotes = await readNotes();
  store = await openTestLogStore();
  await pullDay('second', 5);
  await pullDay('first', 5);
  expect(await readNotes()).toEqual(expectedNotes);
});

test('keeps a tombstone against an older version', async () => {
  await store.commitLocalChanges([createTombstone('dayOut', 'day')]);
  await pullDay('pulled', 1);
  expect(await readNotes()).toEqual([]);
});

test('replaces the ascents of an edited day', async () => {
  await saveDay();
  await saveDay({ ...day, peakIds: [BEN_LOMOND_ID] });
  expect(await listPeakDayOuts(store.database, BEN_NEVIS_ID)).toEqual([]);
});

test('reads the ascent index oldest first', async () => {
  const dates = ['2021-01-01', '2019-01-01', '2020-01-01'];
  await store.commitLocalChanges(
    dates.map((date) => createUpsert('dayOut', buildDayOut({ date }))),
  );
  const { days } = await readAscentIndex(store.database);
  expect(days.map(({ date }) => date)).toEqual(['2019-01-01', '2020-01-01', '2021-01-01']);
});

test('writes nothing when one record of a commit is invalid', async () => {
  const invalidDay = buildDayOut({ peakIds: [BEN_NEVIS_ID, BEN_NEVIS_ID] });
  await expect(
    store.commitLocalChanges([createUpsert('dayOut', day), createUpsert('dayOut', invalidDay)]),
  ).rejects.toMatchObject({ message: expect.stringContaining('fails its schema') });
  expect(await readNotes()).toEqual([]);
});

test('rolls pulled records back when the sync state cannot be stored', async () => {
  const record = { ...createUpsert('dayOut', day), updatedAt: 1 };
  const failUpdate = () => Promise.reject(new Error('disk I/O error'));
  await expect(store.commitPulledRecords([record], failUpdate)).rejects.toThrow('disk I/O error');
  expect(await readNotes()).toEqual([]);
});

test('commits overlapping writes one after another', async () => {
  await Promise.all([saveDay(buildDayOut()), saveDay(buildDayOut())]);
  expect(await readNotes()).toHaveLength(2);
});

test('does not notify listeners of a commit that changed nothing', async () => {
  await saveDay();
  const listener = jest.fn();
  store.subscribe(listener);
  await pullDay('pulled', 1);
  expect(listener).not.toHaveBeenCalled();
});
