import type { OwnedProduct } from '@/domain/entitlement';

import type { StoreKitStatus, StoreKitTransaction } from '../../../../modules/billing';
import { findProProduct } from '../productIds';

const OWNED_STATES: Partial<Record<StoreKitStatus['state'], OwnedProduct['state']>> = {
  subscribed: 'active',
  inGracePeriod: 'gracePeriod',
  inBillingRetryPeriod: 'suspended',
};

/**
 * Combines `Transaction.currentEntitlements` with the subscription statuses. A listed transaction
 * always grants access. A status adds its details, a renewal that the listing missed, or a
 * suspension.
 */
export function listOwnedProducts(
  listedTransactions: readonly StoreKitTransaction[],
  statuses: readonly StoreKitStatus[],
): OwnedProduct[] {
  const fromStatuses = statuses.flatMap(convertStatus);
  const fromListing = listedTransactions.flatMap(convertTransaction);
  const hasGrantingStatus = ({ product }: OwnedProduct) =>
    fromStatuses.some((owned) => owned.product === product && owned.state !== 'suspended');
  return [...fromStatuses, ...fromListing.filter((owned) => !hasGrantingStatus(owned))];
}

function convertTransaction(transaction: StoreKitTransaction): OwnedProduct[] {
  const { productId, isVerified, isRevoked, isUpgraded, expiresAt } = transaction;
  const product = findProProduct(productId);
  if (!product || !isVerified || isRevoked || isUpgraded) return [];
  return [{ product, state: 'active', expiresAt, willRenew: null }];
}

function convertStatus(status: StoreKitStatus): OwnedProduct[] {
  const state = OWNED_STATES[status.state];
  if (!state) return [];
  return convertTransaction(status.transaction).map((owned) => ({
    ...owned,
    state,
    expiresAt: getLaterTime(owned.expiresAt, status.gracePeriodExpiresAt),
    willRenew: status.willAutoRenew,
  }));
}

function getLaterTime(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.max(first, second);
}
