import { AccessibilityInfo, Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AccessibilityMonitor, AccessibilitySettings } from '../accessibilityMonitor';

export function createAccessibilityMonitor(): AccessibilityMonitor {
  // Motion counts as reduced until the system answers, so that nothing animates by mistake.
  const store = createStore<AccessibilitySettings>(() => ({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: true,
    fontScale: Dimensions.get('window').fontScale,
  }));
  const setScreenReaderEnabled = (isScreenReaderEnabled: boolean) =>
    store.setState({ isScreenReaderEnabled });
  const setReduceMotionEnabled = (isReduceMotionEnabled: boolean) =>
    store.setState({ isReduceMotionEnabled });

  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled);
  void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotionEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReaderEnabled);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotionEnabled);
  Dimensions.addEventListener('change', ({ window: { fontScale } }) =>
    store.setState({ fontScale }),
  );

  return {
    getSettings: store.getState,
    subscribe: store.subscribe,
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
