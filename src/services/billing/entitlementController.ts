import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/clock';
import {
  type Entitlement,
  FREE_ENTITLEMENT,
  getManagedSubscription,
  mergeEntitlement,
  type ProProduct,
} from '@/domain/entitlement';

import type { KeyValueStorage } from '../keyValueStorage';
import {
  type Billing,
  type BillingErrorCode,
  getBillingErrorCode,
  type PurchaseResult,
  type StoreProduct,
} from './billing';
import { readEntitlementCache, writeEntitlementCache } from './entitlementCache';
import { applyStoreTimeout } from './storeTimeout';

interface BillingFailure {
  outcome: 'failed';
  code: BillingErrorCode;
}

type RefreshOutcome = { outcome: 'refreshed' } | BillingFailure;
export type PurchaseOutcome = { outcome: PurchaseResult['outcome'] } | BillingFailure;
type RestoreOutcome = { outcome: 'restored' | 'nothingToRestore' | 'cancelled' } | BillingFailure;

/** Owns the cached entitlement. A method that returns an outcome never rejects. */
export interface EntitlementController {
  /** Reads the cache, once. Await it before the first render. */
  loadCachedEntitlement(): Promise<void>;
  /** Returns the same object until the entitlement is replaced. */
  getEntitlement(): Entitlement;
  subscribe(listener: () => void): () => void;
  /** Refreshes now and after each store update. Returns a stop function. */
  start(): () => void;
  /** Reports a timeout after `STORE_TIMEOUT_MS`, and still applies a later answer. */
  refreshEntitlement(): Promise<RefreshOutcome>;
  /** Rejects with a `BillingError`, at the latest after `STORE_TIMEOUT_MS`. */
  getProducts(): Promise<StoreProduct[]>;
  /** Has no timeout. A call made while a payment sheet is open shares that sheet's outcome. */
  purchaseProduct(product: ProProduct): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  /** Rejects with a `BillingError`. */
  openSubscriptionManagement(): Promise<void>;
}

interface EntitlementControllerOptions {
  billing: Billing;
  storage: KeyValueStorage;
  clock: Clock;
}

export function createEntitlementController({
  billing,
  storage,
  clock,
}: EntitlementControllerOptions): EntitlementController {
  const entitlementStore = createStore<Entitlement>(() => FREE_ENTITLEMENT);
  let cacheLoad: Promise<void> | null = null;
  let activePurchase: Promise<PurchaseOutcome> | null = null;
  // A refresh takes its sequence number when it starts. A purchase or restore takes one when it
  // ends, which makes every refresh that overlapped it stale.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function takeSequenceNumber(): number {
    lastSequenceNumber += 1;
    return lastSequenceNumber;
  }

  function loadCachedEntitlement(): Promise<void> {
    cacheLoad ??= readEntitlementCache(storage).then((cached) =>
      entitlementStore.setState(cached, true),
    );
    return cacheLoad;
  }

  async function applyAnswer(storeAnswer: Entitlement, sequenceNumber: number): Promise<void> {
    await loadCachedEntitlement();
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    const merged = mergeEntitlement(entitlementStore.getState(), storeAnswer);
    const entitlement = { ...merged, checkedAt: clock.getNow() };
    entitlementStore.setState(entitlement, true);
    await writeEntitlementCache(storage, entitlement);
  }

  async function refreshEntitlement(): Promise<RefreshOutcome> {
    const sequenceNumber = takeSequenceNumber();
    try {
      await applyStoreTimeout(
        billing.getEntitlement().then((answer) => applyAnswer(answer, sequenceNumber)),
      );
      return { outcome: 'refreshed' };
    } catch (error) {
      return createFailure(error);
    }
  }

  async function runPurchase(product: ProProduct): Promise<PurchaseOutcome> {
    try {
      const result = await billing.purchaseProduct(product);
      if ('entitlement' in result) await applyAnswer(result.entitlement, takeSequenceNumber());
      return { outcome: result.outcome };
    } catch (error) {
      return createFailure(error);
    }
  }

  return {
    loadCachedEntitlement,
    refreshEntitlement,
    getEntitlement: entitlementStore.getState,
    subscribe: entitlementStore.subscribe,
    start() {
      const unsubscribe = billing.subscribe(() => void refreshEntitlement());
      void refreshEntitlement();
      return unsubscribe;
    },
    getProducts: () => applyStoreTimeout(billing.getProducts()),
    purchaseProduct(product) {
      activePurchase ??= runPurchase(product).finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },
    async restorePurchases() {
      try {
        const answer = await billing.restorePurchases();
        if (answer === null) return { outcome: 'cancelled' };
        await applyAnswer(answer, takeSequenceNumber());
        return { outcome: answer.pro ? 'restored' : 'nothingToRestore' };
      } catch (error) {
        return createFailure(error);
      }
    },
    async openSubscriptionManagement() {
      await billing.openSubscriptionManagement(getManagedSubscription(entitlementStore.getState()));
      // The iOS sheet closes without a foreground event, and turning off renewal emits no update.
      void refreshEntitlement();
    },
  };
}

function createFailure(error: unknown): BillingFailure {
  return { outcome: 'failed', code: getBillingErrorCode(error) };
}
