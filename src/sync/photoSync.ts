import { listReferencedPhotoPaths } from '@/db/dayOutRepository';
import {
  listPhotosUnreferencedSince,
  readSyncSummary,
  trackUnreferencedPhotos,
} from '@/db/syncRepository';
import { createBlobErrorFilter } from '@/services/sync/blobErrorFilter';
import { CloudError } from '@/services/sync/blobStore';

import type { SyncContext, SyncProgress } from './syncContext';
import { AccountChangedError, SyncInterruptedError } from './syncErrors';

/** Covers an Undo on any device, and a listing that shows a photo before the batch of its day. */
export const PHOTO_DELETION_DELAY_MS = 24 * 60 * 60_000;

/** Resolves to the number of photos that failed. One failed photo blocks no other. */
async function transferPhotos(
  context: SyncContext,
  phase: SyncProgress['phase'],
  photoPaths: readonly string[],
  transferPhoto: (photoPath: string) => Promise<void>,
): Promise<number> {
  const isLimitedToBlob = createBlobErrorFilter();
  let completedCount = 0;
  for (const photoPath of photoPaths) {
    if (context.shouldInterrupt()) throw new SyncInterruptedError();
    try {
      await transferPhoto(photoPath);
      completedCount += 1;
      context.onProgress({ phase, completedCount, totalCount: photoPaths.length });
    } catch (error) {
      if (error instanceof AccountChangedError) throw error;
      if (error instanceof CloudError && !isLimitedToBlob(error)) throw error;
    }
  }
  return photoPaths.length - completedCount;
}

/** Uploads each referenced photo that the cloud lacks. Resolves to the number that failed. */
export async function uploadPhotos(context: SyncContext, cloudPaths: ReadonlySet<string>) {
  const { logStore, photoStore, syncStore } = context;
  const referencedPaths = await listReferencedPhotoPaths(logStore.database);
  const localPaths = new Set(await photoStore.listPhotoPaths());
  const photoPaths = referencedPaths.filter(
    (path) => localPaths.has(path) && !cloudPaths.has(path),
  );
  return transferPhotos(context, 'uploadingPhotos', photoPaths, async (photoPath) => {
    await context.verifyAccount();
    await syncStore.pushPhoto(photoPath, await photoStore.readPhoto(photoPath));
  });
}

/** Downloads each referenced photo that this device lacks. Resolves to the number that failed. */
export async function downloadPhotos(context: SyncContext, cloudPaths: ReadonlySet<string>) {
  const { logStore, photoStore, syncStore } = context;
  const referencedPaths = await listReferencedPhotoPaths(logStore.database);
  const localPaths = new Set(await photoStore.listPhotoPaths());
  const photoPaths = referencedPaths.filter(
    (path) => cloudPaths.has(path) && !localPaths.has(path),
  );
  return transferPhotos(context, 'downloadingPhotos', photoPaths, async (photoPath) => {
    await photoStore.writePhoto(photoPath, await syncStore.pullPhoto(photoPath));
    context.onPhotoArrived(photoPath);
  });
}

/**
 * Deletes the cloud photos to which no day has referred for `PHOTO_DELETION_DELAY_MS`. Call it only
 * after every listed batch was applied: a partial log does not show which photos are in use.
 */
export async function deleteUnreferencedPhotos(
  context: SyncContext,
  cloudPaths: ReadonlySet<string>,
): Promise<void> {
  const { database } = context.logStore;
  // A set-aside day can refer to any photo, and a queued delete is not in the cloud yet.
  const { setAsideCount, pendingChangeCount } = await readSyncSummary(database);
  if (setAsideCount > 0 || pendingChangeCount > 0) return;

  const referencedPaths = new Set(await listReferencedPhotoPaths(database));
  const unreferencedPaths = [...cloudPaths].filter((path) => !referencedPaths.has(path));
  const now = context.clock.getNow();
  await trackUnreferencedPhotos(database, unreferencedPaths, now);
  for (const path of await listPhotosUnreferencedSince(database, now - PHOTO_DELETION_DELAY_MS)) {
    if (context.shouldInterrupt()) throw new SyncInterruptedError();
    await context.verifyAccount();
    await context.syncStore.deletePhoto(path);
  }
}
