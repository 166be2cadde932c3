import type { OwnedProduct, ProProduct } from '@/domain/entitlement';

import type { PlayPurchase, PlayReplacement } from '../../../../modules/billing';
import { findProProduct, PRODUCT_IDS } from '../productIds';

/** Play lists a subscription in its grace period as purchased, and gives the device no expiry. */
export function listOwnedProducts(purchases: readonly PlayPurchase[]): OwnedProduct[] {
  return purchases
    .filter((purchase) => purchase.state === 'purchased')
    .flatMap(({ productIds, isSuspended, isAutoRenewing }) =>
      productIds
        .flatMap((productId) => findProProduct(productId) ?? [])
        .map<OwnedProduct>((product) => ({
          product,
          state: isSuspended ? 'suspended' : 'active',
          expiresAt: null,
          willRenew: product === 'lifetime' ? null : isAutoRenewing,
        })),
    );
}

export function ownsProduct(purchases: readonly PlayPurchase[], product: ProProduct): boolean {
  return listOwnedProducts(purchases).some(
    (owned) => owned.product === product && owned.state !== 'suspended',
  );
}

export function hasPendingPayment(
  purchases: readonly PlayPurchase[],
  product: ProProduct,
): boolean {
  return purchases.some(({ state, productIds, pendingProductIds }) =>
    (state === 'pending' ? productIds : pendingProductIds).includes(PRODUCT_IDS[product]),
  );
}

/** Returns the subscription that buying `product` replaces. Without it Play would charge for both. */
export function findReplacement(
  purchases: readonly PlayPurchase[],
  product: ProProduct,
): PlayReplacement | null {
  if (product === 'lifetime') return null;
  const oldProductId = PRODUCT_IDS[product === 'annual' ? 'monthly' : 'annual'];
  const oldPurchase = purchases.find(
    ({ state, productIds }) => state === 'purchased' && productIds.includes(oldProductId),
  );
  if (!oldPurchase) return null;
  const mode = product === 'annual' ? 'chargeFullPrice' : 'withoutProration';
  return { oldProductId, oldPurchaseToken: oldPurchase.purchaseToken, mode };
}
