import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/clock';
import { deriveEntitlement, type OwnedProduct, type ProProduct } from '@/domain/entitlement';
import { type Billing, BillingError, type StoreProduct } from '@/services/billing/billing';
import { STORE_TIMEOUT_MS } from '@/services/billing/storeTimeout';

export const FAKE_BILLING_MODES = [
  'succeed',
  'cancel',
  'fail',
  'pending',
  'slow',
  'offline',
] as const;

/**
 * `cancel` and `pending` affect purchases, `fail` purchases and restores, and `slow` and `offline`
 * every request.
 */
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

/** Serializable as JSON. */
export interface FakeBillingState {
  mode: FakeBillingMode;
  ownedProducts: OwnedProduct[];
  pendingProduct: ProProduct | null;
}

interface FakeBilling extends Billing {
  setMode(mode: FakeBillingMode): void;
  /** Acts as a purchase made on another device. A subscription replaces the other one. */
  grantProduct(product: ProProduct): void;
  /** Ends every subscription and refunds lifetime. */
  expireEntitlement(): void;
  approvePendingPurchase(): void;
  /** Changes the owned subscription, for example to `{ willRenew: false }`. */
  updateSubscription(changes: Partial<Omit<OwnedProduct, 'product'>>): void;
  getState(): FakeBillingState;
  /** Calls `listener` after any change of state. Returns an unsubscribe function. */
  subscribeToState(listener: (state: FakeBillingState) => void): () => void;
}

interface FakeBillingOptions {
  clock: Clock;
  initialState?: Partial<FakeBillingState>;
}

export const SLOW_RESPONSE_MS = STORE_TIMEOUT_MS + 5_000;

export const FAKE_PRODUCTS: readonly StoreProduct[] = [
  { product: 'monthly', displayPrice: '$2.99', priceMicros: 2_990_000 },
  { product: 'annual', displayPrice: '$19.99', priceMicros: 19_990_000 },
  { product: 'lifetime', displayPrice: '$49.99', priceMicros: 49_990_000 },
];

const DAY_MS = 86_400_000;
const PERIOD_MS = { monthly: 30 * DAY_MS, annual: 365 * DAY_MS };

export function createFakeBilling({ clock, initialState }: FakeBillingOptions): FakeBilling {
  const { getState, setState, subscribe } = createStore<FakeBillingState>(() => ({
    mode: 'succeed',
    ownedProducts: [],
    pendingProduct: null,
    ...initialState,
  }));

  const readEntitlement = () => deriveEntitlement(getState().ownedProducts, clock.getNow());

  /** Returns the mode that was set when the request started. */
  async function simulateRequest(): Promise<FakeBillingMode> {
    const { mode } = getState();
    if (mode === 'offline') throw new BillingError('unreachable', 'mode is offline');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return mode;
  }

  function grantProduct(product: ProProduct): void {
    const isLifetime = product === 'lifetime';
    const granted: OwnedProduct = {
      product,
      state: 'active',
      expiresAt: isLifetime ? null : clock.getNow() + PERIOD_MS[product],
      willRenew: isLifetime ? null : true,
    };
    const retained = getState().ownedProducts.filter((owned) =>
      isLifetime ? isSubscription(owned) : !isSubscription(owned),
    );
    setState({ ownedProducts: [...retained, granted], pendingProduct: null });
  }

  function updateSubscription(changes: Partial<OwnedProduct>): void {
    const ownedProducts = getState().ownedProducts.map((owned) =>
      isSubscription(owned) ? { ...owned, ...changes } : owned,
    );
    setState({ ownedProducts });
  }

  return {
    async getProducts() {
      await simulateRequest();
      return [...FAKE_PRODUCTS];
    },
    async purchaseProduct(product) {
      const mode = await simulateRequest();
      if (mode === 'fail') throw new BillingError('failed', 'mode is fail');
      if (mode === 'cancel') return { outcome: 'cancelled' };
      if (mode === 'pending') {
        setState({ pendingProduct: product });
        return { outcome: 'pending' };
      }
      // As on the App Store, a downgrade waits for the next renewal.
      if (product === 'monthly' && readEntitlement().product === 'annual') {
        return { outcome: 'scheduled', entitlement: readEntitlement() };
      }
      grantProduct(product);
      return { outcome: 'purchased', entitlement: readEntitlement() };
    },
    async restorePurchases() {
      const mode = await simulateRequest();
      if (mode === 'fail') throw new BillingError('failed', 'mode is fail');
      return readEntitlement();
    },
    async getEntitlement() {
      await simulateRequest();
      return readEntitlement();
    },
    subscribe: (listener) =>
      subscribe((state, previous) => {
        const hasReconnected = previous.mode === 'offline' && state.mode !== 'offline';
        if (hasReconnected || state.ownedProducts !== previous.ownedProducts) listener();
      }),
    /** Acts as a user who turns off renewal on the store's page. */
    async openSubscriptionManagement() {
      await simulateRequest();
      updateSubscription({ willRenew: false });
    },
    setMode: (mode) => setState({ mode }),
    grantProduct,
    expireEntitlement: () => setState({ ownedProducts: [] }),
    approvePendingPurchase() {
      const { pendingProduct } = getState();
      if (pendingProduct) grantProduct(pendingProduct);
    },
    updateSubscription,
    getState,
    subscribeToState: subscribe,
  };
}

function isSubscription(owned: OwnedProduct): boolean {
  return owned.product !== 'lifetime';
}
