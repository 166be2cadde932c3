import { useSyncExternalStore } from 'react';

import { useServices } from '../runtime';

export function useFontScale(): number {
  const { subscribe, getSettings } = useServices().accessibilityMonitor;
  return useSyncExternalStore(subscribe, () => getSettings().fontScale);
}
