import type { Clock } from '@/domain/clock';
import { deriveEntitlement, type ProProduct } from '@/domain/entitlement';

import type { PlayModule, PlayPurchase, PlayPurchaseRequest } from '../../../../modules/billing';
import { hasErrorCode } from '../../errorCode';
import { BillingError, type PurchaseResult } from '../billing';
import { PRODUCT_IDS } from '../productIds';
import type { StoreAdapter } from '../storeAdapter';
import { applyStoreTimeout } from '../storeTimeout';
import { createPlayAcknowledger } from './playAcknowledger';
import {
  findReplacement,
  hasPendingPayment,
  listOwnedProducts,
  ownsProduct,
} from './playOwnership';
import { showPaymentSheet } from './playPaymentSheet';
import { getProductType, PLAY_PRODUCT_TYPES, queryOffers } from './playProducts';

const SUBSCRIPTION_CENTER_URL = 'https://play.google.com/store/account/subscriptions';

interface PlayAdapterOptions {
  clock: Clock;
  packageName: string;
  /** The Play Console's base64 RSA public key. When null, signatures are not checked. */
  licenseKey: string | null;
  openUrl(url: string): Promise<unknown>;
}

interface PurchaseListing {
  purchases: PlayPurchase[];
  /** A purchase was left out of `purchases` because its signature is invalid. */
  hasUnverifiedPurchase: boolean;
}

export function createPlayAdapter(
  play: PlayModule,
  { clock, packageName, licenseKey, openUrl }: PlayAdapterOptions,
): StoreAdapter {
  const acknowledger = createPlayAcknowledger(play);

  const deriveFromPurchases = (purchases: PlayPurchase[]) =>
    deriveEntitlement(listOwnedProducts(purchases), clock.getNow());

  /** A pending purchase grants nothing, so only a paid one needs a valid signature. */
  async function verifyPurchase({
    state,
    originalJson,
    signature,
  }: PlayPurchase): Promise<boolean> {
    if (licenseKey === null || state !== 'purchased') return true;
    return play.verifySignature(licenseKey, originalJson, signature);
  }

  /** Verifies `reportedPurchases`, and acknowledges those that are verified and paid. */
  async function acceptPurchases(reportedPurchases: PlayPurchase[]): Promise<PurchaseListing> {
    const validityFlags = await Promise.all(reportedPurchases.map(verifyPurchase));
    const purchases = reportedPurchases.filter((_, index) => validityFlags[index]);
    for (const { state, isAcknowledged, purchaseToken } of purchases) {
      if (state === 'purchased' && !isAcknowledged) acknowledger.acknowledgePurchase(purchaseToken);
    }
    return { purchases, hasUnverifiedPurchase: validityFlags.includes(false) };
  }

  async function queryPurchases(): Promise<PurchaseListing> {
    const listings = await Promise.all(
      PLAY_PRODUCT_TYPES.map((productType) => play.getPurchases(productType).then(acceptPurchases)),
    );
    return {
      purchases: listings.flatMap((listing) => listing.purchases),
      hasUnverifiedPurchase: listings.some((listing) => listing.hasUnverifiedPurchase),
    };
  }

  /** Returns an empty array when the outcome has to be read from a new query. */
  async function requestPayment(request: PlayPurchaseRequest): Promise<PlayPurchase[]> {
    try {
      return await showPaymentSheet(play, request);
    } catch (error) {
      if (hasErrorCode(error, 'alreadyOwned')) return [];
      throw error;
    }
  }

  function createPurchaseResult(product: ProProduct, purchases: PlayPurchase[]): PurchaseResult {
    if (ownsProduct(purchases, product)) {
      return { outcome: 'purchased', entitlement: deriveFromPurchases(purchases) };
    }
    if (hasPendingPayment(purchases, product)) return { outcome: 'pending' };
    throw new BillingError(
      'failed',
      `Play lists no verified, active purchase of product ${product}`,
    );
  }

  async function purchaseProduct(product: ProProduct): Promise<PurchaseResult> {
    const productType = getProductType(product);
    const [offers, { purchases: earlierPurchases }] = await applyStoreTimeout(
      Promise.all([queryOffers(play, productType), queryPurchases()]),
    );
    const offer = offers.find(({ storeProduct }) => storeProduct.product === product);
    if (!offer) throw new BillingError('productUnavailable', `product ${product} has no offer`);

    const productId = PRODUCT_IDS[product];
    const replacement = findReplacement(earlierPurchases, product);
    const reportedPurchases = await requestPayment({
      productType,
      productId,
      offerToken: offer.offerToken,
      replacement,
    });
    if (reportedPurchases.length === 0) {
      const { purchases } = await applyStoreTimeout(queryPurchases());
      return createPurchaseResult(product, purchases);
    }

    // The result uses no further query, whose failure would hide a completed payment.
    const { purchases } = await acceptPurchases(reportedPurchases);
    const retainedPurchases = earlierPurchases.filter(
      ({ purchaseToken }) => purchaseToken !== replacement?.oldPurchaseToken,
    );
    return createPurchaseResult(product, [...purchases, ...retainedPurchases]);
  }

  return {
    purchaseProduct,
    async getProducts() {
      const offers = await Promise.all(
        PLAY_PRODUCT_TYPES.map((productType) => queryOffers(play, productType)),
      );
      return offers.flat().map((offer) => offer.storeProduct);
    },
    async queryEntitlement() {
      const { purchases, hasUnverifiedPurchase } = await queryPurchases();
      const entitlement = deriveFromPurchases(purchases);
      if (!entitlement.pro && hasUnverifiedPurchase) {
        throw new BillingError('failed', 'a purchase signature does not match licenseKey');
      }
      // Play reports a refund only by omitting the purchase.
      return { entitlement, isRevoked: false };
    },
    subscribe(listener) {
      const subscription = play.addListener('onPurchasesUpdated', ({ errorCode }) => {
        if (errorCode === null) listener();
      });
      return () => subscription.remove();
    },
    async openSubscriptionManagement(product) {
      const query = product ? `?sku=${PRODUCT_IDS[product]}&package=${packageName}` : '';
      await openUrl(SUBSCRIPTION_CENTER_URL + query);
    },
  };
}
