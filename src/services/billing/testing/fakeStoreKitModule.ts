import type { ProProduct } from '@/domain/entitlement';

import type {
  StoreKitModule,
  StoreKitStatus,
  StoreKitTransaction,
} from '../../../../modules/billing';
import { PRODUCT_IDS } from '../productIds';

export const NOW = Date.UTC(2027, 0, 10);
export const NEXT_WEEK = Date.UTC(2027, 0, 17);
export const LAST_WEEK = Date.UTC(2027, 0, 3);

export function buildTransaction(
  product: ProProduct,
  overrides: Partial<StoreKitTransaction> = {},
): StoreKitTransaction {
  const isLifetime = product === 'lifetime';
  return {
    transactionId: `transaction-${product}`,
    productId: PRODUCT_IDS[product],
    subscriptionGroupId: isLifetime ? null : 'group-1',
    expiresAt: isLifetime ? null : NEXT_WEEK,
    isVerified: true,
    isRevoked: false,
    isUpgraded: false,
    ...overrides,
  };
}

export function buildStatus(
  transaction: StoreKitTransaction,
  overrides: Partial<StoreKitStatus> = {},
): StoreKitStatus {
  return {
    state: 'subscribed',
    transaction,
    willAutoRenew: true,
    gracePeriodExpiresAt: null,
    ...overrides,
  };
}

/** An App Store account with no purchases, whose payment sheet is cancelled. */
export function createFakeStoreKitModule() {
  const listeners = new Set<() => void>();
  const storeKit: jest.Mocked<StoreKitModule> = {
    canMakePayments: jest.fn().mockResolvedValue(true),
    getProducts: jest.fn().mockResolvedValue([
      { productId: PRODUCT_IDS.lifetime, displayPrice: '49,99 €', price: 49.99 },
      { productId: PRODUCT_IDS.monthly, displayPrice: '2,99 €', price: 2.99 },
      { productId: PRODUCT_IDS.annual, displayPrice: '19,99 €', price: 19.99 },
    ]),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'userCancelled' }),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    getLatestTransactions: jest.fn().mockResolvedValue([]),
    getSubscriptionStatuses: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    showManageSubscriptions: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    }),
  };
  return { storeKit, emitUpdate: () => listeners.forEach((listener) => listener()) };
}
