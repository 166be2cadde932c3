import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/services/networkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const onlineStore = createStore(() => true);
  return {
    isOnline: onlineStore.getState,
    setOnline: (isOnline) => onlineStore.setState(isOnline, true),
    subscribe: onlineStore.subscribe,
  };
}
