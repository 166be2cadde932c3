import { useSyncExternalStore } from 'react';

import type { Entitlement } from '@/domain/entitlement';

import { useRuntime } from './runtime';

export function useEntitlement(): Entitlement {
  const { subscribe, getEntitlement } = useRuntime().entitlementController;
  return useSyncExternalStore(subscribe, getEntitlement);
}

export function useIsPro(): boolean {
  const { subscribe, getEntitlement } = useRuntime().entitlementController;
  return useSyncExternalStore(subscribe, () => getEntitlement().pro);
}
