import { queryOptions, useMutation } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { findRecordValue } from '@/db/recordRepository';
import { createUpsert, PROFILE_ID } from '@/domain/records/logRecord';

import { usePreloadedQuery } from './preloadedQuery';
import { useRuntime } from './runtime';

export const createHolderNameQuery = (database: Database) =>
  queryOptions({
    queryKey: ['holderName'],
    queryFn: async () => (await findRecordValue(database, 'profile', PROFILE_ID))?.holderName ?? '',
    meta: { recordTypes: ['profile'] },
    gcTime: Infinity,
  });

/** The name for new certificates, or an empty string. */
export function useHolderName(): string {
  return usePreloadedQuery(createHolderNameQuery(useRuntime().logStore.database));
}

export function useSaveHolderName() {
  const { logStore } = useRuntime();
  return useMutation({
    mutationFn: (holderName: string) =>
      logStore.commitLocalChanges([
        createUpsert('profile', { id: PROFILE_ID, holderName: holderName.trim() }),
      ]),
  });
}
