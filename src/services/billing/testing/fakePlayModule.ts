import type { ProProduct } from '@/domain/entitlement';

import type {
  PlayModule,
  PlayProduct,
  PlayPurchase,
  PlayPurchasesEvent,
} from '../../../../modules/billing';
import { PRODUCT_IDS } from '../productIds';

const VALID_SIGNATURE = 'valid-signature';

export function buildPurchase(
  product: ProProduct,
  overrides: Partial<PlayPurchase> = {},
): PlayPurchase {
  return {
    productIds: [PRODUCT_IDS[product]],
    purchaseToken: `token-${product}`,
    state: 'purchased',
    isAcknowledged: true,
    isAutoRenewing: product !== 'lifetime',
    isSuspended: false,
    pendingProductIds: [],
    originalJson: '{}',
    signature: VALID_SIGNATURE,
    ...overrides,
  };
}

function buildPrice(priceEuros: number) {
  return { formattedPrice: `${priceEuros} €`, priceAmountMicros: priceEuros * 1_000_000 };
}

/** The trial offer precedes the base plan, as Play does not order offers. */
function buildSubscription(product: ProProduct, priceEuros: number): PlayProduct {
  const price = buildPrice(priceEuros);
  return {
    productId: PRODUCT_IDS[product],
    oneTimePrice: null,
    subscriptionOffers: [
      { offerId: 'trial', offerToken: `trial-${product}`, pricingPhases: [buildPrice(0), price] },
      { offerId: null, offerToken: `base-${product}`, pricingPhases: [price] },
    ],
  };
}

const PRODUCTS_BY_TYPE = {
  subs: [buildSubscription('annual', 20), buildSubscription('monthly', 3)],
  inapp: [
    { productId: PRODUCT_IDS.lifetime, oneTimePrice: buildPrice(50), subscriptionOffers: [] },
  ],
};

export function createFakePlayModule(initialPurchases: PlayPurchase[] = []) {
  const listeners = new Set<(event: PlayPurchasesEvent) => void>();
  let purchases = initialPurchases;

  const play: jest.Mocked<PlayModule> = {
    getProducts: jest.fn(async (productType, productIds) =>
      PRODUCTS_BY_TYPE[productType].filter(({ productId }) => productIds.includes(productId)),
    ),
    getPurchases: jest.fn(async (productType) =>
      purchases.filter(
        ({ productIds }) => productIds.includes(PRODUCT_IDS.lifetime) === (productType === 'inapp'),
      ),
    ),
    launchPurchase: jest.fn().mockResolvedValue(undefined),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    verifySignature: jest.fn(
      async (_licenseKey, _json, signature) => signature === VALID_SIGNATURE,
    ),
    addListener: jest.fn((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    }),
  };

  return {
    play,
    getListenerCount: () => listeners.size,
    setPurchases(nextPurchases: PlayPurchase[]) {
      purchases = nextPurchases;
    },
    emitUpdate(event: Partial<PlayPurchasesEvent>) {
      listeners.forEach((listener) => listener({ errorCode: null, purchases: [], ...event }));
    },
  };
}
