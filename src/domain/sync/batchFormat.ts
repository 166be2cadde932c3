import { z } from 'zod';

import type { LogRecord } from '../records/logRecord';
import { parseLogRecord } from '../records/recordSchemas';

const BATCH_FORMAT_VERSION = 1;

// These bound the time for which applying one batch blocks the JavaScript thread.
export const MAX_BATCH_RECORD_COUNT = 200;
/** In UTF-16 code units of the serialized records. */
export const MAX_BATCH_LENGTH = 64_000;

export interface EncodedBatch {
  content: string;
  recordCount: number;
}

export interface DecodedBatch {
  records: LogRecord[];
  /** What this app version cannot read, as a batch. An unreadable batch counts as one record. */
  setAside: EncodedBatch | null;
}

const batchSchema = z.strictObject({
  formatVersion: z.literal(BATCH_FORMAT_VERSION),
  records: z.array(z.unknown()),
});

function joinRecords(serializedRecords: readonly string[]): EncodedBatch {
  return {
    content: `{"formatVersion":${BATCH_FORMAT_VERSION},"records":[${serializedRecords.join(',')}]}`,
    recordCount: serializedRecords.length,
  };
}

/** Encodes the longest prefix of `records` that fits in one batch, and at least the first record. */
export function encodeBatch(records: readonly LogRecord[]): EncodedBatch {
  const serializedRecords: string[] = [];
  let totalLength = 0;
  for (const { type, id, updatedAt, value } of records.slice(0, MAX_BATCH_RECORD_COUNT)) {
    const serializedRecord = JSON.stringify({ type, id, updatedAt, value });
    totalLength += serializedRecord.length;
    if (totalLength > MAX_BATCH_LENGTH && serializedRecords.length > 0) break;
    serializedRecords.push(serializedRecord);
  }
  return joinRecords(serializedRecords);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decodeBatch(content: string): DecodedBatch {
  const batch = batchSchema.safeParse(parseJson(content)).data;
  if (!batch) return { records: [], setAside: { content, recordCount: 1 } };

  const records: LogRecord[] = [];
  const unreadableRecords: string[] = [];
  for (const input of batch.records) {
    const record = parseLogRecord(input);
    if (record) records.push(record);
    else unreadableRecords.push(JSON.stringify(input));
  }
  return {
    records,
    setAside: unreadableRecords.length > 0 ? joinRecords(unreadableRecords) : null,
  };
}
