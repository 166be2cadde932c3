import { queryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Database } from '@/db/database';
import { readLists } from '@/db/listRepository';
import { type AscentIndex, selectPeakDays } from '@/domain/days/ascentIndex';
import { type PeakList, selectActiveLists } from '@/domain/lists/peakList';
import { calculateListProgress, type ListProgress } from '@/domain/rounds/rounds';

import { createAscentsQuery } from './ascents';
import { usePreloadedQuery } from './preloadedQuery';
import { useRuntime } from './runtime';

export const createListsQuery = (database: Database) =>
  queryOptions({
    queryKey: ['lists'],
    queryFn: () => readLists(database),
    meta: { recordTypes: ['customList', 'listActivation', 'roundStart'] },
    gcTime: Infinity,
    // Unchanged lists keep their identity, so that only the changed list's card renders again.
    structuralSharing: true,
  });

/** Every built-in and custom list, active or not. */
export function useLists(): readonly PeakList[] {
  return usePreloadedQuery(createListsQuery(useRuntime().logStore.database));
}

/** The active lists, in order of activation. */
export function useActiveLists(): readonly PeakList[] {
  const lists = useLists();
  return useMemo(() => selectActiveLists(lists), [lists]);
}

/** The caller re-renders only when the ascents of a member of `list` change. */
export function useListProgress(list: PeakList): ListProgress {
  const daysByPeakId = usePreloadedQuery({
    ...createAscentsQuery(useRuntime().logStore.database),
    select: useShallow((ascents: AscentIndex) => selectPeakDays(ascents, list.peakIds)),
  });
  return useMemo(() => calculateListProgress(list, { daysByPeakId }), [list, daysByPeakId]);
}
