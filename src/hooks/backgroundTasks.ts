import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listReferencedPhotoPaths } from '@/db/dayOutRepository';
import type { LogStore } from '@/db/logStore';
import { CATALOG_PEAKS } from '@/domain/catalog/catalog';
import { precomputeSearchKeys } from '@/domain/search/peakSearch';
import type { PhotoStore } from '@/services/photoStore';

import { useOnForeground } from './device';
import { invalidatePhoto } from './photos';
import { useRuntime, useServices } from './runtime';

const PRECOMPUTATION_SLICE_SIZE = 80;
const PRECOMPUTATION_INTERVAL_MS = 30;

export function useEntitlementRefresh(): void {
  const { entitlementController } = useRuntime();
  useEffect(() => entitlementController.start(), [entitlementController]);
  useOnForeground(() => void entitlementController.refreshEntitlement());
}

export function useSyncSchedule(): void {
  const { syncController } = useRuntime();
  const queryClient = useQueryClient();
  useEffect(() => {
    syncController.start();
    return () => syncController.stop();
  }, [syncController]);
  useEffect(
    () => syncController.subscribeToPhotos((photoPath) => invalidatePhoto(queryClient, photoPath)),
    [syncController, queryClient],
  );
  useOnForeground(() => void syncController.requestSync());
}

async function removeUnusedPhotos(photoStore: PhotoStore, logStore: LogStore): Promise<void> {
  // Files are listed first, so a photo that is added meanwhile is never a candidate.
  const storedPaths = await photoStore.listPhotoPaths();
  const referencedPaths = new Set(await listReferencedPhotoPaths(logStore.database));
  for (const photoPath of storedPaths) {
    if (!referencedPaths.has(photoPath)) await photoStore.deletePhoto(photoPath);
  }
}

/** Runs only at launch, when no Undo can restore a deleted day. A failure waits for the next launch. */
export function useUnusedPhotoRemoval(): void {
  const { photoStore } = useServices();
  const { logStore } = useRuntime();
  useEffect(() => {
    removeUnusedPhotos(photoStore, logStore).catch(() => undefined);
  }, [photoStore, logStore]);
}

/** Prepares peak search in short slices after launch, so that the first search is as fast as the rest. */
export function useSearchKeyPrecomputation(): void {
  useEffect(() => {
    let startIndex = 0;
    const intervalId = setInterval(() => {
      precomputeSearchKeys(CATALOG_PEAKS.slice(startIndex, startIndex + PRECOMPUTATION_SLICE_SIZE));
      startIndex += PRECOMPUTATION_SLICE_SIZE;
      if (startIndex >= CATALOG_PEAKS.length) clearInterval(intervalId);
    }, PRECOMPUTATION_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}
