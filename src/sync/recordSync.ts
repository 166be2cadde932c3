import type { LogStore } from '@/db/logStore';
import { addToOutbox } from '@/db/recordWriter';
import {
  convertOutboxEntry,
  listOutboxEntries,
  removeOutboxEntries,
} from '@/db/syncOutboxRepository';
import {
  addToCursor,
  listSetAsideBatches,
  readCursor,
  readSyncSummary,
  writeSetAsideBatch,
} from '@/db/syncRepository';
import { decodeBatch, MAX_BATCH_RECORD_COUNT } from '@/domain/sync/batchFormat';
import type { PullResult } from '@/services/sync/syncStore';

import type { SyncContext } from './syncContext';

/** Applies each new batch and adds its name to the cursor in one transaction. */
export async function pullNewBatches(context: SyncContext): Promise<PullResult> {
  const { logStore, syncStore } = context;
  return syncStore.pullRecords(await readCursor(logStore.database), {
    applyBatch: ({ name, records, setAside }) =>
      logStore.commitPulledRecords(records, async (transaction) => {
        await addToCursor(transaction, name);
        await writeSetAsideBatch(transaction, name, setAside);
      }),
    onProgress: (completedCount, totalCount) =>
      context.onProgress({ phase: 'downloadingRecords', completedCount, totalCount }),
  });
}

/** Uploads batches until the outbox is empty. An entry is removed after the cloud confirms it. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const { database } = context.logStore;
  let completedCount = 0;
  let entries = await listOutboxEntries(database, MAX_BATCH_RECORD_COUNT);
  while (entries.length > 0) {
    await context.verifyAccount();
    const records = entries.map(convertOutboxEntry);
    const { batchName, recordCount } = await context.syncStore.pushRecords(records);
    const pushedEntries = entries.slice(0, recordCount);
    await database.runTransaction(async (transaction) => {
      await removeOutboxEntries(transaction, pushedEntries);
      await addToCursor(transaction, batchName);
    });

    completedCount += recordCount;
    const totalCount = completedCount + (await readSyncSummary(database)).pendingChangeCount;
    context.onProgress({ phase: 'uploadingRecords', completedCount, totalCount });
    entries = await listOutboxEntries(database, MAX_BATCH_RECORD_COUNT);
  }
}

/** Applies the set-aside records that this app version can read. Needs no network. */
export async function retrySetAsideBatches(logStore: LogStore): Promise<void> {
  for (const { name, content } of await listSetAsideBatches(logStore.database)) {
    const { records, setAside } = decodeBatch(content);
    if (records.length === 0) continue;
    await logStore.commitPulledRecords(records, async (transaction) => {
      await writeSetAsideBatch(transaction, name, setAside);
      // The batch may come from a previous account or from a cloud copy that was erased since.
      await addToOutbox(transaction, records);
    });
  }
}
