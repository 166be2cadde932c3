import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { readAscentIndex } from '@/db/dayOutRepository';
import type { AscentIndex } from '@/domain/days/ascentIndex';

import { useRuntime } from './runtime';

export const createAscentsQuery = (database: Database) =>
  queryOptions({
    queryKey: ['ascents'],
    queryFn: () => readAscentIndex(database),
    meta: { recordTypes: ['dayOut'] },
    gcTime: Infinity,
  });

export function useAscentIndex(): AscentIndex {
  return useSuspenseQuery(createAscentsQuery(useRuntime().logStore.database)).data;
}
