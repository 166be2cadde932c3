import type { Clock } from '@/domain/clock';
import type { LogRecord } from '@/domain/records/logRecord';
import { parseLogRecord } from '@/domain/records/recordSchemas';

import type { Database, SqlExecutor } from './database';
import { addToOutbox, type RecordWrite, writeRecords } from './recordWriter';

export interface LogCommit {
  origin: 'local' | 'cloud';
  records: readonly LogRecord[];
}

export type CommitListener = (commit: LogCommit) => void;

/** The single write path: every change to the log is one transaction through this interface. */
export interface LogStore {
  /** For reads, and for writes to tables that hold no part of the log. */
  database: Database;
  /**
   * Stamps `updatedAt` and queues the records for sync. A write with its own `updatedAt` is a
   * default value: it is stored only when no newer version exists.
   */
  commitLocalChanges(writes: readonly RecordWrite[]): Promise<void>;
  /** Merges pulled records. `updateSyncState` runs in the same transaction. */
  commitPulledRecords(
    records: readonly LogRecord[],
    updateSyncState: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void>;
  /** Calls `listener` after each commit that changed a record. Returns an unsubscribe function. */
  subscribe(listener: CommitListener): () => void;
}

/** Applies the rules for pulled records, so that nothing is stored here that another device refuses. */
function assertValidWrite(write: RecordWrite): void {
  if (parseLogRecord({ updatedAt: 0, ...write }) === null) {
    throw new TypeError(`record ${write.id} of type ${write.type} fails its schema`);
  }
}

export function createLogStore(database: Database, clock: Clock): LogStore {
  const listeners = new Set<CommitListener>();

  async function commitWrites(
    origin: LogCommit['origin'],
    writes: readonly RecordWrite[],
    afterWrite: (transaction: SqlExecutor, records: readonly LogRecord[]) => Promise<void>,
  ): Promise<void> {
    const records = await database.runTransaction(async (transaction) => {
      const acceptedRecords = await writeRecords(transaction, writes, clock.getNow());
      await afterWrite(transaction, acceptedRecords);
      return acceptedRecords;
    });
    if (records.length > 0) listeners.forEach((listener) => listener({ origin, records }));
  }

  return {
    database,
    async commitLocalChanges(writes) {
      writes.forEach(assertValidWrite);
      await commitWrites('local', writes, addToOutbox);
    },
    commitPulledRecords: (records, updateSyncState) =>
      commitWrites('cloud', records, updateSyncState),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
