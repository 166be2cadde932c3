import { MutationCache, QueryClient } from '@tanstack/react-query';

import type { LogStore } from '@/db/logStore';
import type { RecordType } from '@/domain/records/logRecord';

declare module '@tanstack/react-query' {
  interface Register {
    /** A commit that changes a record of one of `recordTypes` invalidates the query. */
    queryMeta: { recordTypes: readonly RecordType[] };
  }
}

/** Creates a client whose queries follow `logStore`, whether a change is local, imported or synced. */
export function createQueryClient(logStore: LogStore): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // The data is local, so networkMode 'always' keeps queries and mutations running offline.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: false,
        throwOnError: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    // A mutation resolves only after the refetches that its commit started.
    mutationCache: new MutationCache({
      onSuccess: () =>
        queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false }),
    }),
  });

  logStore.subscribe(({ records }) => {
    const changedTypes = new Set(records.map((record) => record.type));
    void queryClient.invalidateQueries({
      predicate: (query) => query.meta?.recordTypes.some((type) => changedTypes.has(type)) ?? false,
    });
  });
  return queryClient;
}
