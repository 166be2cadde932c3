import { PRO_PRODUCTS, type ProProduct } from '@/domain/entitlement';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<ProProduct, string> = {
  monthly: 'app.cairnbook.pro.monthly',
  annual: 'app.cairnbook.pro.annual',
  lifetime: 'app.cairnbook.pro.lifetime',
};

export function findProProduct(productId: string): ProProduct | undefined {
  return PRO_PRODUCTS.find((product) => PRODUCT_IDS[product] === productId);
}
