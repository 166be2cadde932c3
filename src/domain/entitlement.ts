import { z } from 'zod';

const SUBSCRIPTION_PRODUCTS = ['monthly', 'annual'] as const;
export const PRO_PRODUCTS = [...SUBSCRIPTION_PRODUCTS, 'lifetime'] as const;

export type SubscriptionProduct = (typeof SUBSCRIPTION_PRODUCTS)[number];
export type ProProduct = (typeof PRO_PRODUCTS)[number];

/** Times are epoch milliseconds. */
export const entitlementSchema = z.object({
  /** The only field that decides access. It stays true past `expiresAt` until the store answers. */
  pro: z.boolean(),
  product: z.enum(PRO_PRODUCTS).nullable(),
  /** The end of the paid or grace period. Null for lifetime, and always on Android. */
  expiresAt: z.number().nullable(),
  /** The time of the store's answer, or null before the first one. */
  checkedAt: z.number().nullable(),
  /** Null when `product` is not a subscription or the store did not say. */
  willRenew: z.boolean().nullable(),
  /** A renewal payment failed, and access continues until `expiresAt`. */
  isInGracePeriod: z.boolean(),
  /** Pro is off because the store paused the subscription or could not collect a payment. */
  isSuspended: z.boolean(),
  /** Pro is off, and was on earlier on this device. */
  hasLapsed: z.boolean(),
  /** A subscription that the store keeps charging for although lifetime is owned. */
  redundantSubscription: z.enum(SUBSCRIPTION_PRODUCTS).nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  product: null,
  expiresAt: null,
  checkedAt: null,
  willRenew: null,
  isInGracePeriod: false,
  isSuspended: false,
  hasLapsed: false,
  redundantSubscription: null,
};

/** A verified, paid and unrevoked purchase that the store lists now. */
export interface OwnedProduct {
  product: ProProduct;
  state: 'active' | 'gracePeriod' | 'suspended';
  expiresAt: number | null;
  willRenew: boolean | null;
}

const PRODUCTS_BY_PRECEDENCE: readonly ProProduct[] = ['lifetime', 'annual', 'monthly'];

/** Never compares `expiresAt` with the device clock: the store's listing decides. */
export function deriveEntitlement(
  ownedProducts: readonly OwnedProduct[],
  checkedAt: number,
): Entitlement {
  const [granting] = PRODUCTS_BY_PRECEDENCE.flatMap((product) =>
    ownedProducts.filter((owned) => owned.product === product && owned.state !== 'suspended'),
  );
  if (!granting) return { ...FREE_ENTITLEMENT, checkedAt, isSuspended: ownedProducts.length > 0 };

  const entitlement = { ...FREE_ENTITLEMENT, checkedAt, pro: true, product: granting.product };
  if (granting.product === 'lifetime') {
    return { ...entitlement, redundantSubscription: findRenewingSubscription(ownedProducts) };
  }
  return {
    ...entitlement,
    expiresAt: granting.expiresAt,
    willRenew: granting.willRenew,
    isInGracePeriod: granting.state === 'gracePeriod',
  };
}

function findRenewingSubscription(ownedProducts: readonly OwnedProduct[]) {
  const isRenewing = (product: SubscriptionProduct) =>
    ownedProducts.some((owned) => owned.product === product && owned.willRenew !== false);
  return SUBSCRIPTION_PRODUCTS.find(isRenewing) ?? null;
}

/** Returns `storeAnswer` with `hasLapsed`, which only the device's history can supply. */
export function mergeEntitlement(cached: Entitlement, storeAnswer: Entitlement): Entitlement {
  return { ...storeAnswer, hasLapsed: !storeAnswer.pro && (cached.pro || cached.hasLapsed) };
}

/** Returns the time at which Pro is certain to end: `expiresAt`, when renewal is turned off. */
export function getScheduledEndTime(entitlement: Entitlement): number | null {
  return entitlement.pro && entitlement.willRenew === false ? entitlement.expiresAt : null;
}

/** Returns the subscription that the store's management page should open on, if it is known. */
export function getManagedSubscription(entitlement: Entitlement): SubscriptionProduct | null {
  const { product, redundantSubscription } = entitlement;
  return product === 'lifetime' ? redundantSubscription : product;
}
