import {
  deriveEntitlement,
  FREE_ENTITLEMENT,
  getManagedSubscription,
  getScheduledEndTime,
  mergeEntitlement,
  type OwnedProduct,
} from './entitlement';

const CHECKED_AT = 5_000;
const MONTHLY: OwnedProduct = {
  product: 'monthly',
  state: 'active',
  expiresAt: 9_000,
  willRenew: true,
};
const LIFETIME: OwnedProduct = {
  product: 'lifetime',
  state: 'active',
  expiresAt: null,
  willRenew: null,
};

const deriveFrom = (...ownedProducts: OwnedProduct[]) =>
  deriveEntitlement(ownedProducts, CHECKED_AT);

describe('deriveEntitlement', () => {
  it('is the free tier when nothing is owned', () => {
    expect(deriveFrom()).toEqual({ ...FREE_ENTITLEMENT, checkedAt: CHECKED_AT });
  });

  it('describes an active subscription', () => {
    expect(deriveFrom(MONTHLY)).toMatchObject({
      pro: true,
      product: 'monthly',
      expiresAt: 9_000,
      willRenew: true,
    });
  });

  it('grants a listed subscription whose expiry is past', () => {
    expect(deriveFrom({ ...MONTHLY, expiresAt: CHECKED_AT - 1 }).pro).toBe(true);
  });

  it('grants a subscription in its grace period', () => {
    expect(deriveFrom({ ...MONTHLY, state: 'gracePeriod' })).toMatchObject({
      pro: true,
      isInGracePeriod: true,
    });
  });

  it('grants nothing for a suspended subscription', () => {
    expect(deriveFrom({ ...MONTHLY, state: 'suspended' })).toMatchObject({
      pro: false,
      isSuspended: true,
    });
  });

  it('ranks annual above monthly', () => {
    expect(deriveFrom(MONTHLY, { ...MONTHLY, product: 'annual' }).product).toBe('annual');
  });

  it('ranks lifetime above a subscription', () => {
    expect(deriveFrom(MONTHLY, LIFETIME)).toMatchObject({ product: 'lifetime', expiresAt: null });
  });

  it('names a subscription that still renews beside lifetime', () => {
    expect(deriveFrom(MONTHLY, LIFETIME).redundantSubscription).toBe('monthly');
  });

  it('does not name a cancelled subscription beside lifetime', () => {
    expect(deriveFrom({ ...MONTHLY, willRenew: false }, LIFETIME).redundantSubscription).toBeNull();
  });
});

describe('mergeEntitlement', () => {
  const lapsed = { ...FREE_ENTITLEMENT, hasLapsed: true };

  it.each([
    ['marks a lapse when Pro ends', deriveFrom(MONTHLY), deriveFrom(), true],
    ['keeps the lapse across later answers', lapsed, deriveFrom(), true],
    ['clears the lapse when Pro returns', lapsed, deriveFrom(MONTHLY), false],
    ['marks no lapse for a user who never had Pro', FREE_ENTITLEMENT, deriveFrom(), false],
  ])('%s', (_title, cached, storeAnswer, expectedHasLapsed) => {
    expect(mergeEntitlement(cached, storeAnswer).hasLapsed).toBe(expectedHasLapsed);
  });
});

describe('getScheduledEndTime', () => {
  it('is the expiry when renewal is off', () => {
    expect(getScheduledEndTime(deriveFrom({ ...MONTHLY, willRenew: false }))).toBe(9_000);
  });

  it.each([true, null])('is null when willRenew is %s', (willRenew) => {
    expect(getScheduledEndTime(deriveFrom({ ...MONTHLY, willRenew }))).toBeNull();
  });
});

describe('getManagedSubscription', () => {
  it('is the subscription that grants Pro', () => {
    expect(getManagedSubscription(deriveFrom(MONTHLY))).toBe('monthly');
  });

  it('is the subscription that runs beside lifetime', () => {
    expect(getManagedSubscription(deriveFrom(MONTHLY, LIFETIME))).toBe('monthly');
  });

  it('is null for lifetime alone', () => {
    expect(getManagedSubscription(deriveFrom(LIFETIME))).toBeNull();
  });
});
