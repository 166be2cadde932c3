import type { Clock } from '@/domain/clock';
import { deriveEntitlement, PRO_PRODUCTS, type ProProduct } from '@/domain/entitlement';

import type {
  StoreKitModule,
  StoreKitStatus,
  StoreKitTransaction,
} from '../../../../modules/billing';
import { BillingError, type PurchaseResult } from '../billing';
import { PRODUCT_IDS } from '../productIds';
import type { StoreAdapter, StoreAnswer } from '../storeAdapter';
import { applyStoreTimeout } from '../storeTimeout';
import { listOwnedProducts } from './storeKitOwnership';

const MICROS_PER_UNIT = 1_000_000;

export function createStoreKitAdapter(storeKit: StoreKitModule, clock: Clock): StoreAdapter {
  async function readStatuses(transactions: StoreKitTransaction[]): Promise<StoreKitStatus[]> {
    // Monthly and annual belong to one subscription group.
    const groupId = transactions.find((item) => item.subscriptionGroupId)?.subscriptionGroupId;
    return groupId ? applyStoreTimeout(storeKit.getSubscriptionStatuses(groupId)) : [];
  }

  /** Never rejects: when the statuses cannot be read, `transactions` are trusted as they are. */
  async function deriveFromTransactions(transactions: StoreKitTransaction[]) {
    const statuses = await readStatuses(transactions).catch(() => []);
    return deriveEntitlement(listOwnedProducts(transactions, statuses), clock.getNow());
  }

  /** Safe before the cache is written, because a finished purchase stays in the store's listing. */
  async function finishVerifiedTransactions(): Promise<void> {
    try {
      const transactions = await storeKit.getUnfinishedTransactions();
      for (const { transactionId, isVerified } of transactions) {
        if (isVerified) await storeKit.finishTransaction(transactionId);
      }
    } catch {
      // The transaction stays unfinished, and the next query finishes it.
    }
  }

  async function queryEntitlement(): Promise<StoreAnswer> {
    void finishVerifiedTransactions();
    const listed = await storeKit.getCurrentEntitlements();
    if (listOwnedProducts(listed, []).length > 0) {
      return { entitlement: await deriveFromTransactions(listed), isRevoked: false };
    }
    assertVerified(listed);

    // The listing cannot report a failure, so its emptiness needs confirmation.
    const latest = await storeKit.getLatestTransactions(Object.values(PRODUCT_IDS));
    assertVerified(latest);
    const isRevoked =
      latest.length > 0 && latest.every((item) => item.isRevoked || item.isUpgraded);
    const statuses = isRevoked ? [] : await readStatuses(latest);
    const entitlement = deriveEntitlement(listOwnedProducts([], statuses), clock.getNow());
    return { entitlement, isRevoked };
  }

  async function completePurchase(
    product: ProProduct,
    transaction: StoreKitTransaction,
  ): Promise<PurchaseResult> {
    assertVerified([transaction]);
    const listed = await storeKit.getCurrentEntitlements();
    // The listing can lag behind the purchase, and the sheet can replay an expired transaction.
    const isCurrent = transaction.expiresAt === null || transaction.expiresAt > clock.getNow();
    const entitlement = await deriveFromTransactions(isCurrent ? [transaction, ...listed] : listed);
    void finishVerifiedTransactions();
    if (!entitlement.pro) {
      throw new BillingError('failed', `transactionId ${transaction.transactionId} grants nothing`);
    }
    const isDowngrade = transaction.productId !== PRODUCT_IDS[product];
    return { outcome: isDowngrade ? 'scheduled' : 'purchased', entitlement };
  }

  return {
    queryEntitlement,
    async getProducts() {
      const storeProducts = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return PRO_PRODUCTS.flatMap((product) =>
        storeProducts
          .filter(({ productId }) => productId === PRODUCT_IDS[product])
          .map(({ displayPrice, price }) => ({
            product,
            displayPrice,
            priceMicros: Math.round(price * MICROS_PER_UNIT),
          })),
      );
    },
    async purchaseProduct(product) {
      if (!(await storeKit.canMakePayments())) {
        throw new BillingError('notAllowed', 'canMakePayments is false');
      }
      const result = await storeKit.purchaseProduct(PRODUCT_IDS[product]);
      switch (result.status) {
        case 'success':
          return completePurchase(product, result.transaction);
        case 'pending':
          return { outcome: 'pending' };
        case 'userCancelled':
          return { outcome: 'cancelled' };
        case 'unknown':
          throw new BillingError('failed', 'the purchase result has an unknown status');
      }
    },
    syncPurchases: () => storeKit.syncPurchases(),
    subscribe(listener) {
      const subscription = storeKit.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => storeKit.showManageSubscriptions(),
  };
}

function assertVerified(transactions: readonly StoreKitTransaction[]): void {
  const unverified = transactions.find((transaction) => !transaction.isVerified);
  if (unverified) {
    throw new BillingError('failed', `transactionId ${unverified.transactionId} is not verified`);
  }
}
