import type { EncodedBatch } from '@/domain/sync/batchFormat';

import type { Database, SqlExecutor } from './database';
import { selectJsonValues } from './recordRepository';

export interface SyncSummary {
  /** The account that the cursor belongs to. Null before the first contact with a cloud. */
  accountId: string | null;
  lastSyncedAt: number | null;
  pendingChangeCount: number;
  setAsideCount: number;
}

export async function readSyncSummary(executor: SqlExecutor): Promise<SyncSummary> {
  const [summary] = await executor.selectRows<SyncSummary>(
    `SELECT account_id AS accountId, last_synced_at AS lastSyncedAt,
       (SELECT count(*) FROM outbox) AS pendingChangeCount,
       (SELECT coalesce(sum(record_count), 0) FROM set_aside_batches) AS setAsideCount
     FROM sync_state`,
  );
  if (!summary) throw new Error('table sync_state has no row');
  return summary;
}

export function writeAccountId(executor: SqlExecutor, accountId: string): Promise<void> {
  return executor.runStatement('UPDATE sync_state SET account_id = ?', [accountId]);
}

export function writeLastSyncedAt(executor: SqlExecutor, epochMs: number): Promise<void> {
  return executor.runStatement('UPDATE sync_state SET last_synced_at = ?', [epochMs]);
}

export async function readCursor(executor: SqlExecutor): Promise<Set<string>> {
  const sql = 'SELECT json_quote(name) AS json FROM applied_batches';
  return new Set(await selectJsonValues<string>(executor, sql));
}

export function addToCursor(executor: SqlExecutor, batchName: string): Promise<void> {
  return executor.runStatement('INSERT OR IGNORE INTO applied_batches VALUES (?)', [batchName]);
}

/** Empties the cursor and queues the whole log, tombstones included, for upload to `accountId`. */
export function resetSyncState(database: Database, accountId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await writeAccountId(transaction, accountId);
    await transaction.executeScript(`
      UPDATE sync_state SET last_synced_at = NULL;
      DELETE FROM applied_batches;
      DELETE FROM unreferenced_photos;
      INSERT OR IGNORE INTO outbox (type, id) SELECT type, id FROM records;
    `);
  });
}

export function listSetAsideBatches(executor: SqlExecutor) {
  return executor.selectRows<{ name: string; content: string }>(
    'SELECT name, content FROM set_aside_batches',
  );
}

/** Replaces the unreadable part of `batchName`. A null `setAside` removes it. */
export function writeSetAsideBatch(
  executor: SqlExecutor,
  batchName: string,
  setAside: EncodedBatch | null,
): Promise<void> {
  if (setAside === null) {
    return executor.runStatement('DELETE FROM set_aside_batches WHERE name = ?', [batchName]);
  }
  return executor.runStatement(
    'INSERT OR REPLACE INTO set_aside_batches (name, content, record_count) VALUES (?, ?, ?)',
    [batchName, setAside.content, setAside.recordCount],
  );
}

/** Makes `photoPaths` the tracked set. A path that is already tracked keeps its `first_seen_at`. */
export async function trackUnreferencedPhotos(
  executor: SqlExecutor,
  photoPaths: readonly string[],
  now: number,
): Promise<void> {
  const pathsJson = JSON.stringify(photoPaths);
  await executor.runStatement(
    'DELETE FROM unreferenced_photos WHERE photo_path NOT IN (SELECT value FROM json_each(?))',
    [pathsJson],
  );
  await executor.runStatement(
    'INSERT OR IGNORE INTO unreferenced_photos SELECT value, ? FROM json_each(?)',
    [now, pathsJson],
  );
}

export function listPhotosUnreferencedSince(executor: SqlExecutor, epochMs: number) {
  return selectJsonValues<string>(
    executor,
    'SELECT json_quote(photo_path) AS json FROM unreferenced_photos WHERE first_seen_at <= ?',
    [epochMs],
  );
}
