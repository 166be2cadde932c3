import type { Entitlement } from '@/domain/entitlement';

import { hasErrorCode } from '../errorCode';
import type { NetworkMonitor } from '../networkMonitor';
import { type Billing, BillingError } from './billing';
import { convertToBillingError } from './nativeErrors';
import { applyStoreTimeout } from './storeTimeout';

export interface StoreAnswer {
  entitlement: Entitlement;
  /** The store reported a refund, which ends Pro even without a connection. */
  isRevoked: boolean;
}

/** One platform's store. Its promises may reject with the native module's errors. */
export interface StoreAdapter extends Pick<
  Billing,
  'getProducts' | 'purchaseProduct' | 'subscribe' | 'openSubscriptionManagement'
> {
  /** Rejects when an answer without Pro would rest on an incomplete or unverified listing. */
  queryEntitlement(): Promise<StoreAnswer>;
  /** Runs before a restore, for a store that has to be asked to download purchases again. */
  syncPurchases?(): Promise<void>;
}

/** Adds the rules that both stores share to `adapter`. */
export function createAdaptedBilling(
  adapter: StoreAdapter,
  networkMonitor: NetworkMonitor,
): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const wasOnline = networkMonitor.isOnline();
    const { entitlement, isRevoked } = await adapter.queryEntitlement().catch(throwBillingError);
    // Offline, both stores answer from a local cache that can miss a renewal.
    const stayedOnline = wasOnline && networkMonitor.isOnline();
    if (entitlement.pro || isRevoked || stayedOnline) return entitlement;
    throw new BillingError('unreachable', 'a listing read offline does not confirm a lapse');
  }

  return {
    getEntitlement,
    async getProducts() {
      const products = await adapter.getProducts().catch(throwBillingError);
      if (products.length > 0) return products;
      const code = networkMonitor.isOnline() ? 'productUnavailable' : 'unreachable';
      throw new BillingError(code, 'the store returned none of PRODUCT_IDS');
    },
    async purchaseProduct(product) {
      try {
        return await adapter.purchaseProduct(product);
      } catch (error) {
        if (hasErrorCode(error, 'cancelled')) return { outcome: 'cancelled' };
        throw convertToBillingError(error);
      }
    },
    async restorePurchases() {
      try {
        await adapter.syncPurchases?.();
      } catch (error) {
        if (hasErrorCode(error, 'cancelled')) return null;
        throw convertToBillingError(error);
      }
      return applyStoreTimeout(getEntitlement());
    },
    subscribe(listener) {
      const unsubscribeFromStore = adapter.subscribe(listener);
      const unsubscribeFromNetwork = networkMonitor.subscribe(() => {
        if (networkMonitor.isOnline()) listener();
      });
      return () => {
        unsubscribeFromStore();
        unsubscribeFromNetwork();
      };
    },
    openSubscriptionManagement: (product) =>
      adapter.openSubscriptionManagement(product).catch(throwBillingError),
  };
}

function throwBillingError(error: unknown): never {
  throw convertToBillingError(error);
}
