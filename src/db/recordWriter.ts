import { type DayOut, summarizeDay } from '@/domain/days/dayOut';
import type { LogRecord, RecordChange } from '@/domain/records/logRecord';
import {
  calculateNextUpdatedAt,
  isNewerVersion,
  type RecordVersion,
  serializeRecordValue,
} from '@/domain/records/recordVersion';
import { createSearchKey } from '@/domain/search/searchKey';

import type { SqlExecutor } from './database';

// Each statement takes its rows as one JSON array, so a write of any size costs the same number of
// calls into the driver.

/** A local change has no `updatedAt` and is stamped on write. A pulled record keeps its own. */
export type RecordWrite = RecordChange & { updatedAt?: number };

type SerializedRecord = LogRecord & RecordVersion;

const getRecordKey = ({ type, id }: { type: string; id: string }) => `${type}/${id}`;

async function readVersions(transaction: SqlExecutor, writes: readonly RecordWrite[]) {
  const rows = await transaction.selectRows<RecordVersion & { type: string; id: string }>(
    `SELECT records.type, records.id, updated_at AS updatedAt, payload
     FROM json_each(?) AS keys
     CROSS JOIN records ON records.type = keys.value ->> 0 AND records.id = keys.value ->> 1`,
    [JSON.stringify(writes.map(({ type, id }) => [type, id]))],
  );
  return new Map<string, RecordVersion>(rows.map((row) => [getRecordKey(row), row]));
}

function createDayIndexRow(day: DayOut) {
  const summary = JSON.stringify(summarizeDay(day));
  const searchKey = [...day.companions, day.notes].map(createSearchKey).join('\n');
  return [day.id, day.date, day.createdAt, day.peakIds.length, day.photoPath, summary, searchKey];
}

async function indexDays(transaction: SqlExecutor, records: readonly LogRecord[]): Promise<void> {
  const dayRecords = records.filter((record) => record.type === 'dayOut');
  if (dayRecords.length === 0) return;
  const days = dayRecords.flatMap((record) => record.value ?? []);

  await transaction.runStatement(
    'DELETE FROM day_outs WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(dayRecords.map((record) => record.id))],
  );
  await transaction.runStatement(
    `INSERT INTO day_outs (id, date, created_at, ascent_count, photo_path, summary, search_key)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [JSON.stringify(days.map(createDayIndexRow))],
  );
  await transaction.runStatement(
    'INSERT INTO ascents (day_out_id, peak_id) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(days.flatMap((day) => day.peakIds.map((peakId) => [day.id, peakId])))],
  );
}

/** The only function that writes the log. Returns the records that replaced a stored version. */
export async function writeRecords(
  transaction: SqlExecutor,
  writes: readonly RecordWrite[],
  now: number,
): Promise<LogRecord[]> {
  const versionsByKey = await readVersions(transaction, writes);
  const acceptedByKey = new Map<string, SerializedRecord>();
  for (const write of writes) {
    const key = getRecordKey(write);
    const current = acceptedByKey.get(key) ?? versionsByKey.get(key);
    const candidate = {
      ...write,
      updatedAt: write.updatedAt ?? calculateNextUpdatedAt(now, current),
      payload: serializeRecordValue(write.value),
    };
    if (!current || isNewerVersion(candidate, current)) acceptedByKey.set(key, candidate);
  }

  const accepted = [...acceptedByKey.values()];
  // `WHERE true` separates the SELECT from ON CONFLICT for SQLite's parser.
  await transaction.runStatement(
    `INSERT INTO records (type, id, updated_at, payload)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET updated_at = excluded.updated_at, payload = excluded.payload`,
    [JSON.stringify(accepted.map((row) => [row.type, row.id, row.updatedAt, row.payload]))],
  );
  await indexDays(transaction, accepted);
  return accepted;
}

export async function addToOutbox(transaction: SqlExecutor, records: readonly LogRecord[]) {
  await transaction.runStatement(
    'INSERT OR IGNORE INTO outbox (type, id) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(records.map(({ type, id }) => [type, id]))],
  );
}
