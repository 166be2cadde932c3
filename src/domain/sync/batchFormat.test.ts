import { buildDayOut } from '@/testing/builders';

import { createUpsert } from '../records/logRecord';
import { decodeBatch, encodeBatch, MAX_BATCH_LENGTH, MAX_BATCH_RECORD_COUNT } from './batchFormat';

const buildRecords = (recordCount: number, notes = '') =>
  Array.from({ length: recordCount }, () => ({
    ...createUpsert('dayOut', buildDayOut({ notes })),
    updatedAt: 1,
  }));

test('writes format version 1', () => {
  expect(encodeBatch([{ type: 'dayOut', id: 'day', updatedAt: 5, value: null }]).content).toBe(
    '{"formatVersion":1,"records":[{"type":"dayOut","id":"day","updatedAt":5,"value":null}]}',
  );
});

test('decodes what it encoded', () => {
  const records = buildRecords(3);
  expect(decodeBatch(encodeBatch(records).content)).toEqual({ records, setAside: null });
});

test('limits the number of records', () => {
  const records = buildRecords(MAX_BATCH_RECORD_COUNT + 1);
  expect(encodeBatch(records).recordCount).toBe(MAX_BATCH_RECORD_COUNT);
});

test('limits the length', () => {
  expect(encodeBatch(buildRecords(3, 'n'.repeat(MAX_BATCH_LENGTH / 3))).recordCount).toBe(2);
});

test('encodes a record that exceeds the length limit in a batch of its own', () => {
  expect(encodeBatch(buildRecords(2, 'n'.repeat(MAX_BATCH_LENGTH))).recordCount).toBe(1);
});

test('sets only the unreadable records aside, as a batch', () => {
  const content = JSON.stringify({ formatVersion: 1, records: [...buildRecords(1), { a: 1 }] });
  expect(decodeBatch(content).setAside).toEqual({
    content: '{"formatVersion":1,"records":[{"a":1}]}',
    recordCount: 1,
  });
});

test.each(['{"formatVersion":2,"records":[]}', '{"formatVersion":1', 'null', ''])(
  'sets the whole of %j aside',
  (content) => {
    expect(decodeBatch(content)).toEqual({ records: [], setAside: { content, recordCount: 1 } });
  },
);
