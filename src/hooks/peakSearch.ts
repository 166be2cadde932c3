import { useMemo } from 'react';

import type { Peak } from '@/domain/catalog/types';
import { selectVisiblePeaks } from '@/domain/lists/customPeak';
import { collectPeakIds } from '@/domain/lists/peakList';
import { type PeakSearchResult, searchPeaks } from '@/domain/search/peakSearch';

import { useAscentIndex } from './ascents';
import { useActiveLists, useLists } from './lists';
import { usePeaksById } from './peaks';
import { useFormatter } from './runtime';

const MAX_RESULT_COUNT = 50;

/** The peaks that search, suggestions and imports can offer. */
export function useVisiblePeaks(): readonly Peak[] {
  const peaksById = usePeaksById();
  const lists = useLists();
  const ascents = useAscentIndex();
  return useMemo(() => selectVisiblePeaks(peaksById, lists, ascents), [peaksById, lists, ascents]);
}

export function usePeakSearch(query: string): readonly PeakSearchResult[] {
  const peaks = useVisiblePeaks();
  const activeLists = useActiveLists();
  const { languageTag } = useFormatter();
  const preferredPeakIds = useMemo(() => collectPeakIds(activeLists), [activeLists]);
  return useMemo(
    () =>
      searchPeaks(peaks, query, {
        languageTag,
        preferredPeakIds,
        maxResultCount: MAX_RESULT_COUNT,
      }),
    [peaks, query, languageTag, preferredPeakIds],
  );
}
