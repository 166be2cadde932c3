import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Marker } from '@/domain/map/markers';
import type { Pin } from '@/domain/map/pins';

import { useFormatter } from '../runtime';

/** Returns a function that gives a pin's announcement, such as "Ben Nevis, climbed, 2 May 2025". */
export function usePinLabel(): (pin: Pin) => string {
  const { t } = useTranslation();
  const { getName, formatCalendarDate } = useFormatter();
  return useCallback(
    ({ peak, climbedOn }) =>
      climbedOn === null
        ? t('map.pin.unclimbed', { name: getName(peak) })
        : t('map.pin.climbed', {
            name: getName(peak),
            date: formatCalendarDate(climbedOn, 'long'),
          }),
    [t, getName, formatCalendarDate],
  );
}

/** Formatting hundreds of dates on every redraw would cost more than the layout does. */
function cacheByPin(getLabel: (pin: Pin) => string): (pin: Pin) => string {
  const labelsByPin = new WeakMap<Pin, string>();
  return (pin) => {
    const label = labelsByPin.get(pin) ?? getLabel(pin);
    labelsByPin.set(pin, label);
    return label;
  };
}

export function useMarkerLabel(): (marker: Marker) => string {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const getPinLabel = usePinLabel();
  return useMemo(() => {
    const getCachedPinLabel = cacheByPin(getPinLabel);
    return (marker) => {
      if (marker.kind === 'cluster') {
        const { pins } = marker.cluster;
        const { peak } = pins.reduce((a, b) => (b.peak.heightM > a.peak.heightM ? b : a));
        return t('map.cluster', {
          count: pins.length,
          climbedCount: marker.climbedCount,
          name: getName(peak),
        });
      }
      return getCachedPinLabel(marker.pin);
    };
  }, [t, getName, getPinLabel]);
}
