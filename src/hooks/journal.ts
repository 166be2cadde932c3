import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { FIRST_JOURNAL_CURSOR, JOURNAL_PAGE_SIZE, readJournalPage } from '@/db/journalRepository';
import { filterPeaksByName } from '@/domain/search/peakSearch';
import { createSearchKey } from '@/domain/search/searchKey';

import { usePeaksById } from './peaks';
import { useRuntime } from './runtime';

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
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
