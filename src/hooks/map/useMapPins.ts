import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { selectActiveLists } from '@/domain/lists/peakList';
import { type PinPeriod, selectPins } from '@/domain/map/pins';

import { useAscentIndex } from '../ascents';
import { useLists } from '../lists';
import { usePeaksById } from '../peaks';
import { useFocusedValue } from '../useFocusedValue';
import { useRouteParameter } from '../useRouteParameter';

type MapParams = { peakId?: string };

/** One opening of `/map?peakId=...`. Opening the same peak again makes a new object. */
interface PeakLink {
  peakId: string;
}

export type MapPins = ReturnType<typeof useMapPins>;

/** The filter, the pins that it selects, the selected pin and the peak that a link opened. */
export function useMapPins() {
  const lists = useFocusedValue(useLists());
  const peaksById = useFocusedValue(usePeaksById());
  const ascents = useFocusedValue(useAscentIndex());
  const peakIdParam = useRouteParameter('peakId');
  const navigation = useNavigation<{ setParams(params: MapParams): void }>();

  const [listId, setListId] = useState<string | null>(null);
  const [period, setPeriod] = useState<PinPeriod>('currentRound');
  const [selectedPeakId, setSelectedPeakId] = useState<string | null>(null);
  const [isListShown, setIsListShown] = useState(false);
  const [link, setLink] = useState<PeakLink | null>(null);
  const [appliedParam, setAppliedParam] = useState<string>();

  const activeLists = useMemo(() => selectActiveLists(lists), [lists]);
  const list = activeLists.find(({ id }) => id === listId) ?? null;

  if (peakIdParam !== appliedParam) {
    setAppliedParam(peakIdParam);
    if (peakIdParam !== undefined && peaksById.has(peakIdParam)) {
      setLink({ peakId: peakIdParam });
      setSelectedPeakId(peakIdParam);
      setIsListShown(false);
      if (!list?.peakIds.includes(peakIdParam)) setListId(null);
    }
  }
  // The parameter is removed once applied, so that a later link to the same peak is noticed.
  useEffect(() => {
    if (peakIdParam !== undefined) navigation.setParams({ peakId: undefined });
  }, [navigation, peakIdParam]);

  const pins = useMemo(
    () =>
      selectPins(
        { lists, peaksById, ascents },
        { list, period, linkedPeakId: link?.peakId ?? null },
      ),
    [lists, peaksById, ascents, list, period, link],
  );

  return {
    activeLists,
    list,
    /** True when the selected list is in round 2 or later. */
    hasLaterRound: list !== null && list.roundStarts.length > 0,
    period,
    pins,
    link,
    isListShown: isListShown && pins.length > 0,
    setIsListShown,
    selectedPin: pins.find((pin) => pin.peak.id === selectedPeakId) ?? null,
    selectPeak: setSelectedPeakId,
    selectPeriod: setPeriod,
    selectList(nextListId: string | null): void {
      setListId(nextListId);
      setPeriod('currentRound');
      setSelectedPeakId(null);
      setLink(null);
    },
  };
}
