import type { PlayModule, PlayPurchase, PlayPurchaseRequest } from '../../../../modules/billing';

function involvesProduct(purchase: PlayPurchase, productId: string): boolean {
  return [...purchase.productIds, ...purchase.pendingProductIds].includes(productId);
}

/**
 * Resolves when the sheet closes, to the purchases that Play reported, which can be none. Rejects
 * with a `PlayErrorCode` as `code`.
 */
export function showPaymentSheet(
  play: PlayModule,
  request: PlayPurchaseRequest,
): Promise<PlayPurchase[]> {
  return new Promise((resolve, reject) => {
    const subscription = play.addListener('onPurchasesUpdated', ({ errorCode, purchases }) => {
      // An earlier pending purchase of another product can complete while the sheet is open.
      const isUnrelated =
        purchases.length > 0 && !purchases.some((item) => involvesProduct(item, request.productId));
      if (errorCode === null && isUnrelated) return;
      subscription.remove();
      if (errorCode === null) resolve(purchases);
      else reject(Object.assign(new Error(`errorCode ${errorCode}`), { code: errorCode }));
    });
    play.launchPurchase(request).catch((error: unknown) => {
      subscription.remove();
      reject(error);
    });
  });
}
