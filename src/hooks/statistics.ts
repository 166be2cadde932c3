import { useMemo } from 'react';

import type { AscentIndex } from '@/domain/days/ascentIndex';
import { type PeakList, selectActiveLists } from '@/domain/lists/peakList';
import { calculateListProgress, type ListProgress } from '@/domain/rounds/rounds';
import {
  type AdvancedStatistics,
  type BasicStatistics,
  calculateAdvancedStatistics,
  calculateBasicStatistics,
} from '@/domain/statistics';

import { useAscentIndex } from './ascents';
import { useLists } from './lists';
import { usePeaksById } from './peaks';
import { useFocusedValue } from './useFocusedValue';

/** Returns the active lists, then every inactive list on which a peak has been climbed. */
function calculateReportedProgresses(
  lists: readonly PeakList[],
  ascents: AscentIndex,
): ListProgress[] {
  const startedInactiveLists = lists.filter(
    (list) =>
      list.activatedAt === null && list.peakIds.some((peakId) => ascents.daysByPeakId.has(peakId)),
  );
  return [...selectActiveLists(lists), ...startedInactiveLists].map((list) =>
    calculateListProgress(list, ascents),
  );
}

/** The free statistics. They are recalculated only while the screen has focus. */
export function useBasicStatistics(): BasicStatistics {
  const ascents = useFocusedValue(useAscentIndex());
  const peaksById = useFocusedValue(usePeaksById());
  return useMemo(() => calculateBasicStatistics(ascents, peaksById), [ascents, peaksById]);
}

/** The Pro statistics. They are recalculated only while the screen has focus. */
export function useAdvancedStatistics(): AdvancedStatistics {
  const ascents = useFocusedValue(useAscentIndex());
  const peaksById = useFocusedValue(usePeaksById());
  const lists = useFocusedValue(useLists());
  return useMemo(
    () =>
      calculateAdvancedStatistics(ascents, peaksById, calculateReportedProgresses(lists, ascents)),
    [ascents, peaksById, lists],
  );
}
