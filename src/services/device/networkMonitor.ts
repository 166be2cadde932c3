import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../networkMonitor';

/** Reports online until the system says otherwise. The listener lasts as long as the app runs. */
export function createNetworkMonitor(): NetworkMonitor {
  // The probe would request a Google URL. Without it, `isInternetReachable` is always false on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const onlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false, true));
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
