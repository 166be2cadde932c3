import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/hooks/runtime';

import { FOCUS_DELAY_MS } from './Overlay';

/** Returns a ref for an accessible view that takes screen reader focus when it appears. */
export function useInitialFocus() {
  const { accessibilityMonitor } = useServices();
  const ref = useRef<View>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (ref.current) accessibilityMonitor.focusView(ref.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [accessibilityMonitor]);

  return ref;
}
