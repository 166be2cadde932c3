import { PRO_PRODUCTS, type ProProduct } from '@/domain/entitlement';

import type { PlayModule, PlayProduct, PlayProductType } from '../../../../modules/billing';
import type { StoreProduct } from '../billing';
import { PRODUCT_IDS } from '../productIds';

export const PLAY_PRODUCT_TYPES: readonly PlayProductType[] = ['subs', 'inapp'];

interface PlayOffer {
  storeProduct: StoreProduct;
  /** Null for lifetime. */
  offerToken: string | null;
}

export function getProductType(product: ProProduct): PlayProductType {
  return product === 'lifetime' ? 'inapp' : 'subs';
}

/** Returns the offers on sale for `productType`, in the order of `PRO_PRODUCTS`. */
export async function queryOffers(
  play: PlayModule,
  productType: PlayProductType,
): Promise<PlayOffer[]> {
  const products = PRO_PRODUCTS.filter((product) => getProductType(product) === productType);
  const productIds = products.map((product) => PRODUCT_IDS[product]);
  const playProducts = await play.getProducts(productType, productIds);
  return products.flatMap((product) => {
    const playProduct = playProducts.find(({ productId }) => productId === PRODUCT_IDS[product]);
    return (playProduct && selectOffer(product, playProduct)) ?? [];
  });
}

/** Selects the base plan, because the Paywall states no introductory terms. */
function selectOffer(product: ProProduct, playProduct: PlayProduct): PlayOffer | null {
  const basePlan = playProduct.subscriptionOffers.find((offer) => offer.offerId === null);
  const price = basePlan?.pricingPhases.at(-1) ?? playProduct.oneTimePrice;
  if (!price) return null;
  return {
    storeProduct: {
      product,
      displayPrice: price.formattedPrice,
      priceMicros: price.priceAmountMicros,
    },
    offerToken: basePlan?.offerToken ?? null,
  };
}
