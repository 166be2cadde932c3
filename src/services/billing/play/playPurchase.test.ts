import type { PlayPurchase, PlayPurchasesEvent } from '../../../../modules/billing';
import { PRODUCT_IDS } from '../productIds';
import { STORE_TIMEOUT_MS } from '../storeTimeout';
import { buildPurchase } from '../testing/fakePlayModule';
import { buildNativeError } from '../testing/nativeError';
import { flushPromises, setUpPlay } from '../testing/setUpStores';

const NEW_ANNUAL = buildPurchase('annual', { isAcknowledged: false });

/** The payment sheet closes with `event`. */
function setUpPayment(event: Partial<PlayPurchasesEvent>, earlierPurchases: PlayPurchase[] = []) {
  const context = setUpPlay(earlierPurchases);
  context.play.launchPurchase.mockImplementation(async () => context.emitUpdate(event));
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  it('returns the base plan prices in plan order', async () => {
    expect(await setUpPlay().billing.getProducts()).toEqual([
      { product: 'monthly', displayPrice: '3 €', priceMicros: 3_000_000 },
      { product: 'annual', displayPrice: '20 €', priceMicros: 20_000_000 },
      { product: 'lifetime', displayPrice: '50 €', priceMicros: 50_000_000 },
    ]);
  });

  it('omits products that are not on sale', async () => {
    const { play, billing } = setUpPlay();
    play.getProducts.mockResolvedValueOnce([]);
    expect(await billing.getProducts()).toMatchObject([{ product: 'lifetime' }]);
  });
});

describe('the purchase request', () => {
  it("carries the base plan's offer token", async () => {
    const { play, billing } = setUpPayment({ errorCode: 'cancelled' });
    await billing.purchaseProduct('annual');
    expect(play.launchPurchase).toHaveBeenCalledWith({
      productType: 'subs',
      productId: PRODUCT_IDS.annual,
      offerToken: 'base-annual',
      replacement: null,
    });
  });

  it('has no offer token and replaces no subscription for lifetime', async () => {
    const { play, billing } = setUpPayment({ errorCode: 'cancelled' }, [buildPurchase('annual')]);
    await billing.purchaseProduct('lifetime');
    expect(play.launchPurchase).toHaveBeenCalledWith({
      productType: 'inapp',
      productId: PRODUCT_IDS.lifetime,
      offerToken: null,
      replacement: null,
    });
  });

  it.each([
    ['monthly', 'annual', 'chargeFullPrice'],
    ['annual', 'monthly', 'withoutProration'],
  ] as const)('replaces %s by %s in mode %s', async (oldProduct, newProduct, expectedMode) => {
    const { play, billing } = setUpPayment({ errorCode: 'cancelled' }, [buildPurchase(oldProduct)]);
    await billing.purchaseProduct(newProduct);
    expect(play.launchPurchase.mock.lastCall?.[0].replacement).toEqual({
      oldProductId: PRODUCT_IDS[oldProduct],
      oldPurchaseToken: `token-${oldProduct}`,
      mode: expectedMode,
    });
  });

  it('is not sent when the existing purchases cannot be read', async () => {
    const { play, billing } = setUpPlay();
    play.getPurchases.mockRejectedValue(buildNativeError('unreachable'));
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({ code: 'unreachable' });
    expect(play.launchPurchase).not.toHaveBeenCalled();
  });

  it('is not sent for a product that is not on sale', async () => {
    const { play, billing } = setUpPlay();
    play.getProducts.mockResolvedValue([]);
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({
      code: 'productUnavailable',
    });
  });
});

describe('the purchase result', () => {
  it('grants a paid purchase before the listing shows it', async () => {
    const { billing } = setUpPayment({ purchases: [NEW_ANNUAL] });
    expect(await billing.purchaseProduct('annual')).toMatchObject({
      outcome: 'purchased',
      entitlement: { pro: true, product: 'annual' },
    });
  });

  it('acknowledges a paid purchase', async () => {
    const { play, billing } = setUpPayment({ purchases: [NEW_ANNUAL] });
    await billing.purchaseProduct('annual');
    expect(play.acknowledgePurchase.mock.calls).toEqual([['token-annual']]);
  });

  it('applies a downgrade at once', async () => {
    const { billing } = setUpPayment({ purchases: [buildPurchase('monthly')] }, [
      buildPurchase('annual'),
    ]);
    expect(await billing.purchaseProduct('monthly')).toMatchObject({
      entitlement: { product: 'monthly' },
    });
  });

  it('names the subscription that lifetime does not cancel', async () => {
    const { billing } = setUpPayment({ purchases: [buildPurchase('lifetime')] }, [
      buildPurchase('annual'),
    ]);
    expect(await billing.purchaseProduct('lifetime')).toMatchObject({
      entitlement: { product: 'lifetime', redundantSubscription: 'annual' },
    });
  });

  it('is pending for an unpaid purchase', async () => {
    const { billing } = setUpPayment({ purchases: [{ ...NEW_ANNUAL, state: 'pending' }] });
    expect(await billing.purchaseProduct('annual')).toEqual({ outcome: 'pending' });
  });

  it('is pending for an unpaid plan change', async () => {
    const changingPurchase = buildPurchase('monthly', { pendingProductIds: [PRODUCT_IDS.annual] });
    const { billing } = setUpPayment({ purchases: [changingPurchase] }, [buildPurchase('monthly')]);
    expect(await billing.purchaseProduct('annual')).toEqual({ outcome: 'pending' });
  });

  it('rejects an invalid signature', async () => {
    const { billing } = setUpPayment({ purchases: [{ ...NEW_ANNUAL, signature: 'invalid' }] });
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({ code: 'failed' });
  });

  it('is cancelled when the sheet is dismissed', async () => {
    const { billing } = setUpPayment({ errorCode: 'cancelled' });
    expect(await billing.purchaseProduct('annual')).toEqual({ outcome: 'cancelled' });
  });

  it.each(['unreachable', 'notAllowed', 'productUnavailable', 'failed'] as const)(
    'rejects when the sheet closes with %s',
    async (errorCode) => {
      const { billing } = setUpPayment({ errorCode });
      await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({
        name: 'BillingError',
        code: errorCode,
      });
    },
  );

  it('grants a product that is already owned', async () => {
    const { play, setPurchases, billing } = setUpPlay();
    play.launchPurchase.mockImplementation(async () => {
      setPurchases([buildPurchase('lifetime')]);
      throw buildNativeError('alreadyOwned');
    });
    expect((await billing.purchaseProduct('lifetime')).outcome).toBe('purchased');
  });

  it('does not grant an already owned subscription that is suspended', async () => {
    const { billing } = setUpPayment({ errorCode: 'alreadyOwned' }, [
      buildPurchase('annual', { isSuspended: true }),
    ]);
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('the payment sheet', () => {
  it('has no timeout', async () => {
    const { emitUpdate, billing } = setUpPlay();
    const purchase = billing.purchaseProduct('annual');
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS * 10);
    emitUpdate({ purchases: [NEW_ANNUAL] });
    expect((await purchase).outcome).toBe('purchased');
  });

  it("stays open through another product's update", async () => {
    const { emitUpdate, billing } = setUpPlay();
    const purchase = billing.purchaseProduct('annual');
    await flushPromises();
    emitUpdate({ purchases: [buildPurchase('lifetime')] });
    emitUpdate({ errorCode: 'cancelled' });
    expect(await purchase).toEqual({ outcome: 'cancelled' });
  });

  it('removes its listener when it closes', async () => {
    const { getListenerCount, billing } = setUpPayment({ purchases: [NEW_ANNUAL] });
    await billing.purchaseProduct('annual');
    expect(getListenerCount()).toBe(0);
  });

  it('removes its listener when it fails to open', async () => {
    const { play, getListenerCount, billing } = setUpPlay();
    play.launchPurchase.mockRejectedValue(buildNativeError('notAllowed'));
    await expect(billing.purchaseProduct('annual')).rejects.toMatchObject({ code: 'notAllowed' });
    expect(getListenerCount()).toBe(0);
  });
});
