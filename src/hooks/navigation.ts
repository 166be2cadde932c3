import { router } from 'expo-router';

import { useAccess } from './access';

// Unlike `push`, `navigate` adds no second copy of the current screen after a double tap.

export function openPeak(peakId: string): void {
  router.navigate({ pathname: '/peaks/[peakId]', params: { peakId } });
}

export function openList(listId: string): void {
  router.navigate({ pathname: '/lists/[listId]', params: { listId } });
}

export function openDayOut(dayId: string): void {
  router.navigate({ pathname: '/log-day', params: { dayId } });
}

/** Opens a new Log day form with no access check. */
export function openLogDay(peakIds: readonly string[]): void {
  router.navigate({ pathname: '/log-day', params: { peakIds: peakIds.join(',') } });
}

/** Returns a function that opens a new Log day form, through the Paywall when the peaks need it. */
export function useOpenLogDay() {
  const { runWithAccess } = useAccess();
  return (peakIds: readonly string[] = []) =>
    runWithAccess({ type: 'logDay', peakIds }, () => openLogDay(peakIds));
}

export function openPhoto(photoPath: string): void {
  router.navigate({ pathname: '/photo', params: { photoPath } });
}
