import { queryOptions } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { readPeaks } from '@/db/listRepository';
import type { PeaksById } from '@/domain/catalog/types';

import { usePreloadedQuery } from './preloadedQuery';
import { useRuntime } from './runtime';

export const createPeaksQuery = (database: Database) =>
  queryOptions({
    queryKey: ['peaks'],
    queryFn: () => readPeaks(database),
    meta: { recordTypes: ['customPeak'] },
    gcTime: Infinity,
  });

/** Every catalogue and custom peak. */
export function usePeaksById(): PeaksById {
  return usePreloadedQuery(createPeaksQuery(useRuntime().logStore.database));
}
