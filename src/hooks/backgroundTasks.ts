import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { CATALOG_PEAKS } from '@/domain/catalog/catalog';
import { precomputeSearchKeys } from '@/domain/search/peakSearch';

import { useOnAppState, useOnForeground } from './device';
import { invalidatePhoto } from './photos';
import { useRuntime } from './runtime';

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
  // Timers stop in the background, so a day saved just before the phone is locked is sent now.
  useOnAppState('background', () => {
    if (syncController.getState().pendingChangeCount > 0) void syncController.requestSync();
  });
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
