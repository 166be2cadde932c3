import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { readAscentIndex } from '@/db/dayOutRepository';
import { type AscentIndex, updateAscentIndex } from '@/domain/days/ascentIndex';
import { summarizeDay } from '@/domain/days/dayOut';
import type { LogRecord } from '@/domain/records/logRecord';

import { usePreloadedQuery } from './preloadedQuery';
import { useRuntime } from './runtime';

export const ASCENTS_QUERY_KEY = ['ascents'];

/** Each day is applied separately, so reading the log again is faster for a large import. */
const MAX_APPLIED_DAY_COUNT = 5;

export const createAscentsQuery = (database: Database) =>
  queryOptions({
    queryKey: ASCENTS_QUERY_KEY,
    queryFn: () => readAscentIndex(database),
    meta: { recordTypes: ['dayOut'] },
    gcTime: Infinity,
  });

/**
 * Applies the committed `records` to the cached index, so that a save does not read the whole log.
 * Returns false, and changes nothing, when the index must be read again instead.
 */
export function updateCachedAscents(
  queryClient: QueryClient,
  records: readonly LogRecord[],
): boolean {
  const dayRecords = records.filter((record) => record.type === 'dayOut');
  const state = queryClient.getQueryState<AscentIndex>(ASCENTS_QUERY_KEY);
  if (!state?.data || state.isInvalidated || state.fetchStatus !== 'idle') return false;
  if (dayRecords.length > MAX_APPLIED_DAY_COUNT) return false;

  let ascents = state.data;
  for (const { id, value } of dayRecords) {
    ascents = updateAscentIndex(ascents, id, value && summarizeDay(value));
  }
  queryClient.setQueryData(ASCENTS_QUERY_KEY, ascents);
  return true;
}

export function useAscentIndex(): AscentIndex {
  return usePreloadedQuery(createAscentsQuery(useRuntime().logStore.database));
}
