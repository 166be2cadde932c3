import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { FOCUS_DELAY_MS } from '@/components/ui/Overlay';
import type { Marker } from '@/domain/map/markers';
import { useServices } from '@/hooks/runtime';

/** Returns screen reader focus to a pin when its card closes. Give `pinRef` to the pin `pinKey`. */
export function useFocusReturn(markers: readonly Marker[]) {
  const { accessibilityMonitor } = useServices();
  const pinRef = useRef<View>(null);
  const selectedKey = markers.find(
    (marker) => marker.kind === 'pin' && marker.size === 'selected',
  )?.key;
  const [pinKey, setPinKey] = useState(selectedKey);
  if (selectedKey !== undefined && selectedKey !== pinKey) setPinKey(selectedKey);

  useEffect(() => {
    if (selectedKey !== undefined || pinKey === undefined) return;
    const timeoutId = setTimeout(() => {
      if (pinRef.current) accessibilityMonitor.focusView(pinRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [accessibilityMonitor, selectedKey, pinKey]);

  return { pinKey, pinRef };
}
