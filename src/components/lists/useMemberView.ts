import { useMemo, useState } from 'react';

import { resolvePeaks } from '@/domain/catalog/catalog';
import type { Peak } from '@/domain/catalog/types';
import type { PeakList } from '@/domain/lists/peakList';
import type { Round } from '@/domain/rounds/rounds';
import { filterPeaksByName } from '@/domain/search/peakSearch';
import { usePeaksById } from '@/hooks/peaks';
import { useFormatter } from '@/hooks/runtime';

/** `position` is the order in which the user arranged a custom list. */
export type MemberOrder = 'position' | 'height' | 'name';
export type MemberFilter = 'all' | 'climbed' | 'toGo';

export type MemberView = ReturnType<typeof useMemberView>;

/** The sort order, filter and search of a list's screen, and the peaks that they select. */
export function useMemberView(list: PeakList, round: Round) {
  const peaksById = usePeaksById();
  const { compareNames, getName } = useFormatter();
  const [order, setOrder] = useState<MemberOrder>(list.kind === 'custom' ? 'position' : 'height');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const [query, setQuery] = useState('');
  const [isSearching, setIsSearching] = useState(false);

  const sortedPeaks = useMemo(() => {
    const peaks = resolvePeaks(list.peakIds, peaksById);
    if (order === 'height') return peaks.sort((a, b) => b.heightM - a.heightM);
    if (order === 'name') return peaks.sort((a, b) => compareNames(getName(a), getName(b)));
    return peaks;
  }, [list.peakIds, peaksById, order, compareNames, getName]);

  const peaks = useMemo(() => {
    const matchesFilter = (peak: Peak) =>
      filter === 'all' || round.firstDayByPeakId.has(peak.id) === (filter === 'climbed');
    return (query === '' ? sortedPeaks : filterPeaksByName(sortedPeaks, query)).filter(
      matchesFilter,
    );
  }, [sortedPeaks, filter, query, round]);

  return {
    peaks,
    order,
    setOrder,
    filter,
    setFilter,
    query,
    setQuery,
    isSearching,
    startSearch: () => setIsSearching(true),
    endSearch() {
      setIsSearching(false);
      setQuery('');
    },
  };
}
