import {
  type InfiniteData,
  keepPreviousData,
  replaceEqualDeep,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  FIRST_JOURNAL_CURSOR,
  JOURNAL_PAGE_SIZE,
  type JournalPage,
  readJournalPage,
} from '@/db/journalRepository';
import { filterPeaksByName } from '@/domain/search/peakSearch';
import { createSearchKey } from '@/domain/search/searchKey';

import { usePeaksById } from './peaks';
import { useRuntime } from './runtime';

type JournalPages = InfiniteData<JournalPage>;

/** Keeps the object of each unchanged day, wherever it moved, so that its row does not re-render. */
function shareUnchangedDays(previous: JournalPages | undefined, next: JournalPages): JournalPages {
  // Placeholder data passes through here on every render, and must keep its identity.
  if (next === previous) return next;
  const previousDays = previous?.pages.flatMap((page) => page.days) ?? [];
  const previousDaysById = new Map(previousDays.map((day) => [day.id, day]));
  const pages = next.pages.map((page) => ({
    ...page,
    days: page.days.map((day) => replaceEqualDeep(previousDaysById.get(day.id), day)),
  }));
  return { ...next, pages };
}

/** Pages of the days that match `query`, newest first. It refetches only while its screen shows. */
export function useJournalPages(query: string) {
  const { database } = useRuntime().logStore;
  const peaksById = usePeaksById();
  const searchKey = createSearchKey(query);

  return useInfiniteQuery({
    queryKey: ['journal', searchKey],
    queryFn: ({ pageParam }) => {
      const peaks = searchKey === '' ? [] : filterPeaksByName([...peaksById.values()], query);
      const filter = { searchKey, peakIds: peaks.map((peak) => peak.id) };
      return readJournalPage(database, filter, pageParam);
    },
    initialPageParam: FIRST_JOURNAL_CURSOR,
    getNextPageParam: ({ days }) => (days.length === JOURNAL_PAGE_SIZE ? days.at(-1) : undefined),
    meta: { recordTypes: ['dayOut', 'customPeak'] },
    structuralSharing: (previous, next) =>
      shareUnchangedDays(previous as JournalPages | undefined, next as JournalPages),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
