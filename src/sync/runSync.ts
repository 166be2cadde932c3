import { readSyncSummary, writeAccountId, writeLastSyncedAt } from '@/db/syncRepository';
import { CloudError, hasCloudErrorCode } from '@/services/sync/blobStore';
import type { SyncStore } from '@/services/sync/syncStore';

import { deleteUnreferencedPhotos, downloadPhotos, uploadPhotos } from './photoSync';
import { pullNewBatches, pushOutbox } from './recordSync';
import type { SyncContext, SyncDependencies, SyncHooks } from './syncContext';
import { AccountChangedError, SyncInterruptedError } from './syncErrors';

export type SyncOutcome =
  | { status: 'upToDate' | 'interrupted' | 'offline' | 'signedOut' | 'full' }
  | { status: 'accountChanged' | 'cloudCopyMissing'; accountId: string }
  | { status: 'failed'; error: unknown };

async function getAccountId(syncStore: SyncStore): Promise<string> {
  const status = await syncStore.getStatus();
  if ('accountId' in status) return status.accountId;
  throw new CloudError(status.state, `cloud state is ${status.state}`);
}

/** Records go before photos. A full cloud stops the uploads, but not the downloads. */
async function exchangeChanges(context: SyncContext, accountId: string): Promise<SyncOutcome> {
  const { isCloudCopyMissing, skippedBatchCount, cloudPhotoPaths } = await pullNewBatches(context);
  if (isCloudCopyMissing) {
    // An account that signed in during the pull also lacks the known batches.
    await context.verifyAccount();
    return { status: 'cloudCopyMissing', accountId };
  }

  let isFull = false;
  let failedPhotoCount = 0;
  try {
    await pushOutbox(context);
    failedPhotoCount += await uploadPhotos(context, cloudPhotoPaths);
  } catch (error) {
    if (!hasCloudErrorCode(error, 'full')) throw error;
    isFull = true;
  }
  failedPhotoCount += await downloadPhotos(context, cloudPhotoPaths);
  if (skippedBatchCount === 0) await deleteUnreferencedPhotos(context, cloudPhotoPaths);

  if (isFull) return { status: 'full' };
  if (skippedBatchCount > 0 || failedPhotoCount > 0) {
    throw new Error(`skippedBatchCount ${skippedBatchCount}, failedPhotoCount ${failedPhotoCount}`);
  }
  await writeLastSyncedAt(context.logStore.database, context.clock.getNow());
  return { status: 'upToDate' };
}

function convertErrorToOutcome(error: unknown): SyncOutcome {
  if (error instanceof SyncInterruptedError) return { status: 'interrupted' };
  if (error instanceof AccountChangedError) {
    return { status: 'accountChanged', accountId: error.accountId };
  }
  if (hasCloudErrorCode(error, 'offline')) return { status: 'offline' };
  if (hasCloudErrorCode(error, 'signedOut')) return { status: 'signedOut' };
  return { status: 'failed', error };
}

/** Pulls and pushes once, and never rejects. A run that ends at any step is safe to repeat. */
export async function runSync(
  dependencies: SyncDependencies,
  hooks: SyncHooks,
): Promise<SyncOutcome> {
  const { logStore, syncStore } = dependencies;
  try {
    const accountId = await getAccountId(syncStore);
    const { accountId: storedAccountId } = await readSyncSummary(logStore.database);
    if (storedAccountId === null) await writeAccountId(logStore.database, accountId);
    else if (storedAccountId !== accountId) return { status: 'accountChanged', accountId };

    const verifyAccount = async () => {
      const currentAccountId = await getAccountId(syncStore);
      if (currentAccountId !== accountId) throw new AccountChangedError(currentAccountId);
    };
    return await exchangeChanges({ ...dependencies, ...hooks, verifyAccount }, accountId);
  } catch (error) {
    return convertErrorToOutcome(error);
  }
}
