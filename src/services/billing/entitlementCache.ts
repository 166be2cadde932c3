import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';

import type { KeyValueStorage } from '../keyValueStorage';

export const ENTITLEMENT_STORAGE_KEY = 'entitlement';

/** A missing, unreadable or invalid value reads as the free tier until the store answers. */
export async function readEntitlementCache(storage: KeyValueStorage): Promise<Entitlement> {
  try {
    const json = await storage.getItem(ENTITLEMENT_STORAGE_KEY);
    return json === null ? FREE_ENTITLEMENT : entitlementSchema.parse(JSON.parse(json));
  } catch {
    return FREE_ENTITLEMENT;
  }
}

export async function writeEntitlementCache(
  storage: KeyValueStorage,
  entitlement: Entitlement,
): Promise<void> {
  try {
    await storage.setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement));
  } catch {
    // A full disk must not fail a paid purchase. The next store answer repeats the write.
  }
}
