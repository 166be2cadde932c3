import type { View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AccessibilityMonitor, AccessibilitySettings } from '@/services/accessibilityMonitor';

export interface FakeAccessibilityMonitor extends AccessibilityMonitor {
  setSettings(settings: Partial<AccessibilitySettings>): void;
  announcedMessages: string[];
  focusedViews: View[];
}

export function createFakeAccessibilityMonitor(): FakeAccessibilityMonitor {
  const store = createStore<AccessibilitySettings>(() => ({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    fontScale: 1,
  }));
  const announcedMessages: string[] = [];
  const focusedViews: View[] = [];
  return {
    getSettings: store.getState,
    setSettings: store.setState,
    subscribe: store.subscribe,
    announceMessage: (message) => void announcedMessages.push(message),
    focusView: (view) => void focusedViews.push(view),
    announcedMessages,
    focusedViews,
  };
}
