import type { StoreKitTransaction } from '../../../../modules/billing';
import { buildTransaction, LAST_WEEK } from '../testing/fakeStoreKitModule';
import { buildNativeError } from '../testing/nativeError';
import { flushPromises, setUpStoreKit } from '../testing/setUpStores';

/** The payment sheet returns `transaction`, and the listing does not contain it yet. */
function setUpPayment(transaction: StoreKitTransaction) {
  const context = setUpStoreKit();
  context.storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction });
  context.storeKit.getUnfinishedTransactions.mockResolvedValue([transaction]);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  it("returns the store's prices in plan order", async () => {
    expect(await setUpStoreKit().billing.getProducts()).toEqual([
      { product: 'monthly', displayPrice: '2,99 €', priceMicros: 2_990_000 },
      { product: 'annual', displayPrice: '19,99 €', priceMicros: 19_990_000 },
      { product: 'lifetime', displayPrice: '49,99 €', priceMicros: 49_990_000 },
    ]);
  });

  it.each([
    [true, 'productUnavailable'],
    [false, 'unreachable'],
  ])('rejects an empty result when isOnline is %s as %s', async (isOnline, expectedCode) => {
    const { storeKit, networkMonitor, billing } = setUpStoreKit();
    networkMonitor.setOnline(isOnline);
    storeKit.getProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('purchaseProduct', () => {
  it('grants a verified purchase before the listing shows it', async () => {
    const { billing } = setUpPayment(buildTransaction('annual'));
    expect(await billing.purchaseProduct('annual')).toMatchObject({
      outcome: 'purchased',
      entitlement: { pro: true, product: 'annual' },
    });
  });

  it('finishes a verified purchase', async () => {
    const { storeKit, billing } = setUpPayment(buildTransaction('annual'));
    await billing.purchaseProduct('annual');
    await flushPromises();
    expect(storeKit.finishTransaction).toHaveBeenCalledWith('transaction-annual');
  });

  it('grants a purchase when the status cannot be read', async () => {
    const { storeKit, billing } = setUpPayment(buildTransaction('annual'));
    storeKit.getSubscriptionStatuses.mockRejectedValue(buildNativeError('unreachable'));
    expect((await billing.purchaseProduct('annual')).outcome).toBe('purchased');
  });

  it('rejects an unverified purchase and leaves it unfinished', async () => {
    const { storeKit, billing } = setUpPayment(buildTransaction('annual', { isVerified: false }));
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({ code: 'failed' });
    await flushPromises();
    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  it('rejects a replayed transaction that has expired', async () => {
    const { billing } = setUpPayment(buildTransaction('annual', { expiresAt: LAST_WEEK }));
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({ code: 'failed' });
  });

  it('applies an upgrade at once', async () => {
    const { storeKit, billing } = setUpPayment(buildTransaction('annual'));
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction('monthly')]);
    expect(await billing.purchaseProduct('annual')).toMatchObject({
      outcome: 'purchased',
      entitlement: { product: 'annual' },
    });
  });

  it('schedules a downgrade and keeps the current plan', async () => {
    const { billing } = setUpPayment(buildTransaction('annual'));
    expect(await billing.purchaseProduct('monthly')).toMatchObject({
      outcome: 'scheduled',
      entitlement: { product: 'annual' },
    });
  });

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ] as const)('reports the status %s as %s', async (status, expectedOutcome) => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.purchaseProduct.mockResolvedValue({ status });
    expect(await billing.purchaseProduct('annual')).toEqual({ outcome: expectedOutcome });
  });

  it('reports a thrown cancellation as cancelled', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.purchaseProduct.mockRejectedValue(buildNativeError('cancelled'));
    expect(await billing.purchaseProduct('annual')).toEqual({ outcome: 'cancelled' });
  });

  it('rejects an unknown status', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.purchaseProduct.mockResolvedValue({ status: 'unknown' });
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({ code: 'failed' });
  });

  it('opens no sheet when payments are restricted', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.canMakePayments.mockResolvedValue(false);
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({ code: 'notAllowed' });
    expect(storeKit.purchaseProduct).not.toHaveBeenCalled();
  });

  it.each([
    ['unreachable', 'unreachable'],
    ['notAllowed', 'notAllowed'],
    ['productUnavailable', 'productUnavailable'],
    ['ERR_UNEXPECTED', 'failed'],
  ])('maps the native code %s to %s', async (nativeCode, expectedCode) => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.purchaseProduct.mockRejectedValue(buildNativeError(nativeCode));
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({
      name: 'BillingError',
      code: expectedCode,
    });
  });
});

describe('openSubscriptionManagement', () => {
  it("shows the App Store's sheet", async () => {
    const { storeKit, billing } = setUpStoreKit();
    await billing.openSubscriptionManagement('annual');
    expect(storeKit.showManageSubscriptions).toHaveBeenCalledTimes(1);
  });
});
