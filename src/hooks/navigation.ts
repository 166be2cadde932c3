import { router } from 'expo-router';

import type { GatedAction } from '@/domain/access';

import { useAccess } from './access';

export function openPeak(peakId: string): void {
  router.push({ pathname: '/peaks/[peakId]', params: { peakId } });
}

export function openList(listId: string): void {
  router.push({ pathname: '/lists/[listId]', params: { listId } });
}

export function openDayOut(dayId: string): void {
  router.navigate({ pathname: '/log-day', params: { dayId } });
}

/** Returns a function that opens the Log day form, through the Paywall when the peaks need it. */
export function useOpenLogDay() {
  const { runWithAccess } = useAccess();
  return (peakIds: readonly string[] = [], sourceListId?: string) => {
    const action: GatedAction = sourceListId
      ? { type: 'writeToList', listId: sourceListId }
      : { type: 'logDay', peakIds };
    runWithAccess(action, () =>
      router.navigate({ pathname: '/log-day', params: { peakIds: peakIds.join(',') } }),
    );
  };
}

export function openPhoto(photoPath: string): void {
  router.navigate({ pathname: '/photo', params: { photoPath } });
}
