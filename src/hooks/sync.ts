import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { type DisplayStatus, getDisplayStatus } from '@/sync/displayStatus';
import type { SyncState } from '@/sync/syncState';

import { useRuntime, useServices } from './runtime';

/** Re-renders only when the result of `select` changes. `select` must not create an object. */
export function useSyncValue<Value>(select: (state: SyncState) => Value): Value {
  const { subscribe, getState } = useRuntime().syncController;
  return useSyncExternalStore(subscribe, () => select(getState()));
}

export const useCloudProviderName = () => useServices().cloudProvider.name;

export function useSyncDisplayStatus(): DisplayStatus {
  const providerName = useCloudProviderName();
  return useSyncValue((state) => getDisplayStatus(state, providerName));
}

/** Shows Google's consent prompt and then syncs. A cancelled prompt is not an error. */
export function useConnectDrive() {
  const { cloudProvider } = useServices();
  const { syncController } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      if (cloudProvider.name !== 'googleDrive') {
        throw new Error(`cloudProvider.name is ${cloudProvider.name}, expected googleDrive`);
      }
      if (!(await cloudProvider.connectAccount())) return;
      await syncController.requestSync();
      const { status, hasConnected } = syncController.getState();
      if (!hasConnected || status === 'signedOut') {
        throw new Error(`status is ${status} after consent was granted`);
      }
    },
  });
}
