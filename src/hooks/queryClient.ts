import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';

import type { CommitListener, LogStore } from '@/db/logStore';
import type { RecordType } from '@/domain/records/logRecord';

import { ASCENTS_QUERY_KEY, updateCachedAscents } from './ascents';

declare module '@tanstack/react-query' {
  interface Register {
    /** A commit that changes a record of one of `recordTypes` invalidates the query. */
    queryMeta: { recordTypes: readonly RecordType[] };
  }
}

/** A restore commits once per batch, and cloud commits refresh the queries at most this often. */
export const CLOUD_INVALIDATION_INTERVAL_MS = 2_000;

/**
 * A local commit invalidates at once, and so does the first of a series of cloud commits. The rest
 * of the series is collected until the interval ends.
 */
function createCommitInvalidator(queryClient: QueryClient): CommitListener {
  const changedTypes = new Set<RecordType>();
  let isThrottled = false;

  function invalidateChangedTypes({ areAscentsCurrent = false } = {}): void {
    const types = new Set(changedTypes);
    changedTypes.clear();
    function isAffected({ queryKey, meta }: Query): boolean {
      if (areAscentsCurrent && queryKey[0] === ASCENTS_QUERY_KEY[0]) return false;
      return meta?.recordTypes.some((type) => types.has(type)) ?? false;
    }
    // Invalidation does not restart a first read, or a read without observers. Either would finish
    // with rows from before the commit, and mark them as current.
    void queryClient.cancelQueries({
      predicate: (query) =>
        isAffected(query) && (query.state.data === undefined || !query.isActive()),
    });
    void queryClient.invalidateQueries({ predicate: isAffected });
  }

  function runThrottledInvalidation(): void {
    isThrottled = changedTypes.size > 0;
    if (!isThrottled) return;
    invalidateChangedTypes();
    setTimeout(runThrottledInvalidation, CLOUD_INVALIDATION_INTERVAL_MS);
  }

  return ({ origin, records }) => {
    // The cached index lacks the days of any collected cloud commit.
    const areAscentsCurrent =
      origin === 'local' &&
      !changedTypes.has('dayOut') &&
      updateCachedAscents(queryClient, records);
    for (const { type } of records) changedTypes.add(type);
    if (origin === 'local') invalidateChangedTypes({ areAscentsCurrent });
    else if (!isThrottled) runThrottledInvalidation();
  };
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

  logStore.subscribe(createCommitInvalidator(queryClient));
  return queryClient;
}
