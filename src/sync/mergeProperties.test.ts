import fc from 'fast-check';

import { createTombstone, createUpsert, type LogRecord } from '@/domain/records/logRecord';
import { buildDayOut } from '@/testing/builders';
import { openTestLogStore } from '@/testing/openTestLogStore';

// Few ids and timestamps, so that conflicts and ties are frequent.
const recordArbitrary = fc
  .record({
    id: fc.constantFrom('a', 'b', 'c'),
    updatedAt: fc.nat(3),
    notes: fc.option(fc.string({ maxLength: 3 })),
  })
  .map(({ id, updatedAt, notes }): LogRecord => {
    if (notes === null) return { ...createTombstone('dayOut', id), updatedAt };
    return { ...createUpsert('dayOut', buildDayOut({ id, notes, createdAt: 1 })), updatedAt };
  });
const recordsArbitrary = fc.array(recordArbitrary, { maxLength: 6 });

async function mergeBatches(...batches: LogRecord[][]) {
  const { database, commitPulledRecords } = await openTestLogStore();
  for (const records of batches) await commitPulledRecords(records, async () => {});
  const rows = await database.selectRows<{ id: string; updated_at: number }>(
    'SELECT * FROM records LEFT JOIN day_outs USING (id) ORDER BY id',
  );
  await database.close();
  return rows;
}

test('merging does not depend on the order of batches', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (first, second) => {
      expect(await mergeBatches(first, second)).toEqual(await mergeBatches(second, first));
    }),
  ));

test('merging does not depend on batch boundaries', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const singleRecordBatches = records.map((record) => [record]);
      expect(await mergeBatches(...singleRecordBatches)).toEqual(await mergeBatches(records));
    }),
  ));

test('merging a batch again changes nothing', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (first, second) => {
      expect(await mergeBatches(first, second, first)).toEqual(await mergeBatches(first, second));
    }),
  ));

test('merging keeps the newest updatedAt of each record', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const rows = await mergeBatches(records);
      for (const { id, updatedAt } of records) {
        expect(rows.find((row) => row.id === id)?.updated_at).toBeGreaterThanOrEqual(updatedAt);
      }
    }),
  ));
