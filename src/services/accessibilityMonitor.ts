import type { View } from 'react-native';

export interface AccessibilitySettings {
  isScreenReaderEnabled: boolean;
  isReduceMotionEnabled: boolean;
  fontScale: number;
}

export interface AccessibilityMonitor {
  /** Returns the same object until a setting changes. */
  getSettings(): AccessibilitySettings;
  subscribe(listener: () => void): () => void;
  announceMessage(message: string): void;
  /** Moves screen reader focus to `view`. */
  focusView(view: View): void;
}
