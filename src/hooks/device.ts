import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { AccessibilitySettings } from '@/services/accessibilityMonitor';

import { useServices } from './runtime';

const LARGE_FONT_SCALE = 1.3;
const TODAY_CHECK_INTERVAL_MS = 10_000;

function useAccessibilityValue<Value>(select: (settings: AccessibilitySettings) => Value): Value {
  const { subscribe, getSettings } = useServices().accessibilityMonitor;
  return useSyncExternalStore(subscribe, () => select(getSettings()));
}

export const useIsScreenReaderEnabled = () =>
  useAccessibilityValue((settings) => settings.isScreenReaderEnabled);

export const useIsReduceMotionEnabled = () =>
  useAccessibilityValue((settings) => settings.isReduceMotionEnabled);

export const useFontScale = () => useAccessibilityValue((settings) => settings.fontScale);

/** True when text is so large that side-by-side content should stack. */
export const useIsLargeText = () =>
  useAccessibilityValue((settings) => settings.fontScale >= LARGE_FONT_SCALE);

export function useIsOnline(): boolean {
  const { subscribe, isOnline } = useServices().networkMonitor;
  return useSyncExternalStore(subscribe, isOnline);
}

/** Calls `listener` each time the app enters `targetState`. */
export function useOnAppState(targetState: AppStateStatus, listener: () => void): void {
  const onEnter = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === targetState) onEnter();
    });
    return () => subscription.remove();
  }, [targetState]);
}

export function useOnForeground(listener: () => void): void {
  useOnAppState('active', listener);
}

/** The device's local date. It advances at midnight and after a change of time zone. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.getNow()));

  useOnForeground(() => setToday(toCalendarDate(clock.getNow())));
  useEffect(() => {
    const intervalId = setInterval(
      () => setToday(toCalendarDate(clock.getNow())),
      TODAY_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock]);
  return today;
}
