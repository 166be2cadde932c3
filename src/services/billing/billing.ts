import type { Entitlement, ProProduct, SubscriptionProduct } from '@/domain/entitlement';

export interface StoreProduct {
  product: ProProduct;
  /** The store's localized price for one billing period. Show it unchanged. */
  displayPrice: string;
  /** The same price in millionths of the currency unit, for comparing plans. */
  priceMicros: number;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  /** The plan changes at the next renewal. `entitlement` still names the current plan. */
  | { outcome: 'scheduled'; entitlement: Entitlement }
  /** Awaits approval or payment, and grants nothing yet. Completion arrives as a store update. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

export const BILLING_ERROR_CODES = [
  'unreachable',
  'timeout',
  'notAllowed',
  'productUnavailable',
  'failed',
] as const;

export type BillingErrorCode = (typeof BILLING_ERROR_CODES)[number];

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    detail: string,
  ) {
    super(`billing error ${code}: ${detail}`);
    this.name = 'BillingError';
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}

/** The app store. Every promise rejects with a `BillingError`. */
export interface Billing {
  /** Returns the products on sale, at least one, in the order of `PRO_PRODUCTS`. */
  getProducts(): Promise<StoreProduct[]>;
  /** Opens the payment sheet and settles when it closes, so it must not be given a timeout. */
  purchaseProduct(product: ProProduct): Promise<PurchaseResult>;
  /** Can show a sign-in prompt. Resolves to null when the user cancels that prompt. */
  restorePurchases(): Promise<Entitlement | null>;
  /** Resolves without Pro only when the store confirms that; otherwise rejects. */
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when `getEntitlement` may have a new answer. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Opens the store's own page for cancelling a subscription or correcting its payment method. */
  openSubscriptionManagement(product: SubscriptionProduct | null): Promise<void>;
}
