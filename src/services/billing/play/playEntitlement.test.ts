import { STORE_TIMEOUT_MS } from '../storeTimeout';
import { buildPurchase } from '../testing/fakePlayModule';
import { buildNativeError } from '../testing/nativeError';
import { setUpPlay } from '../testing/setUpStores';
import { ACKNOWLEDGE_RETRY_DELAYS_MS } from './playAcknowledger';

const UNACKNOWLEDGED = buildPurchase('lifetime', { isAcknowledged: false });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getEntitlement', () => {
  it('grants a subscription, with no expiry', async () => {
    const { billing } = setUpPlay([buildPurchase('annual')]);
    expect(await billing.getEntitlement()).toMatchObject({
      pro: true,
      product: 'annual',
      expiresAt: null,
      willRenew: true,
    });
  });

  it('keeps a cancelled subscription while Play lists it', async () => {
    const { billing } = setUpPlay([buildPurchase('annual', { isAutoRenewing: false })]);
    expect(await billing.getEntitlement()).toMatchObject({ pro: true, willRenew: false });
  });

  it('grants nothing for a suspended subscription', async () => {
    const { billing } = setUpPlay([buildPurchase('annual', { isSuspended: true })]);
    expect(await billing.getEntitlement()).toMatchObject({ pro: false, isSuspended: true });
  });

  it.each(['pending', 'unspecified'] as const)('grants nothing in the state %s', async (state) => {
    const { billing } = setUpPlay([buildPurchase('lifetime', { state })]);
    expect(await billing.getEntitlement()).toMatchObject({ pro: false, isSuspended: false });
  });

  it('ends Pro when a refunded purchase leaves the listing', async () => {
    const { setPurchases, billing } = setUpPlay([buildPurchase('lifetime')]);
    await billing.getEntitlement();
    setPurchases([]);
    expect((await billing.getEntitlement()).pro).toBe(false);
  });

  it('grants a purchase listed offline', async () => {
    const { networkMonitor, billing } = setUpPlay([buildPurchase('lifetime')]);
    networkMonitor.setOnline(false);
    expect((await billing.getEntitlement()).pro).toBe(true);
  });

  it('has no answer when the connection drops during an empty query', async () => {
    const { networkMonitor, billing } = setUpPlay();
    const query = billing.getEntitlement();
    networkMonitor.setOnline(false);
    await expect(query).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('has no answer when the connection returns during an empty query', async () => {
    const { networkMonitor, billing } = setUpPlay();
    networkMonitor.setOnline(false);
    const query = billing.getEntitlement();
    networkMonitor.setOnline(true);
    await expect(query).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('has no answer when one of the two queries fails', async () => {
    const { play, billing } = setUpPlay();
    play.getPurchases.mockRejectedValueOnce(buildNativeError('unreachable'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('neither grants nor ends Pro for an invalid signature', async () => {
    const { billing } = setUpPlay([buildPurchase('lifetime', { signature: 'invalid' })]);
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'failed' });
  });

  it('checks no signature without a license key', async () => {
    const { play, billing } = setUpPlay([buildPurchase('lifetime')], null);
    expect((await billing.getEntitlement()).pro).toBe(true);
    expect(play.verifySignature).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  it('acknowledges a purchase that completed while the app was closed', async () => {
    const { play, billing } = setUpPlay([UNACKNOWLEDGED]);
    await billing.getEntitlement();
    expect(play.acknowledgePurchase.mock.calls).toEqual([['token-lifetime']]);
  });

  it.each([{ isAcknowledged: true }, { state: 'pending' }, { signature: 'invalid' }] as const)(
    'skips a purchase with %j',
    async (overrides) => {
      const { play, billing } = setUpPlay([
        buildPurchase('annual'),
        { ...UNACKNOWLEDGED, ...overrides },
      ]);
      await billing.getEntitlement();
      expect(play.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  it('grants Pro when it fails', async () => {
    const { play, billing } = setUpPlay([UNACKNOWLEDGED]);
    play.acknowledgePurchase.mockRejectedValue(buildNativeError('unreachable'));
    expect((await billing.getEntitlement()).pro).toBe(true);
  });

  it('retries until it succeeds', async () => {
    const { play, billing } = setUpPlay([UNACKNOWLEDGED]);
    play.acknowledgePurchase.mockRejectedValueOnce(buildNativeError('unreachable'));
    await billing.getEntitlement();
    await jest.runAllTimersAsync();
    expect(play.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it('starts no second attempt while a retry is scheduled', async () => {
    const { play, billing } = setUpPlay([UNACKNOWLEDGED]);
    play.acknowledgePurchase.mockRejectedValue(buildNativeError('unreachable'));
    await billing.getEntitlement();
    await billing.getEntitlement();
    expect(play.acknowledgePurchase).toHaveBeenCalledTimes(1);
  });

  it('starts again at the next query after the last retry', async () => {
    const { play, billing } = setUpPlay([UNACKNOWLEDGED]);
    play.acknowledgePurchase.mockRejectedValue(buildNativeError('unreachable'));
    await billing.getEntitlement();
    await jest.runAllTimersAsync();
    await billing.getEntitlement();
    expect(play.acknowledgePurchase).toHaveBeenCalledTimes(ACKNOWLEDGE_RETRY_DELAYS_MS.length + 2);
  });
});

describe('restorePurchases', () => {
  it("returns the account's purchases", async () => {
    const { billing } = setUpPlay([buildPurchase('monthly')]);
    expect(await billing.restorePurchases()).toMatchObject({ product: 'monthly' });
  });

  it('times out when Play does not answer', async () => {
    const { play, billing } = setUpPlay();
    play.getPurchases.mockReturnValue(new Promise(() => undefined));
    const assertion = expect(billing.restorePurchases()).rejects.toMatchObject({ code: 'timeout' });
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    await assertion;
  });
});

describe('subscribe', () => {
  it('reports an updated purchase, and not a closed sheet', () => {
    const { emitUpdate, billing } = setUpPlay();
    const listener = jest.fn();
    billing.subscribe(listener);
    emitUpdate({ errorCode: 'cancelled' });
    emitUpdate({ purchases: [UNACKNOWLEDGED] });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('openSubscriptionManagement', () => {
  it.each([
    ['annual', '?sku=app.cairnbook.pro.annual&package=app.cairnbook'],
    [null, ''],
  ] as const)(
    'opens the subscription center for the product %s',
    async (product, expectedQuery) => {
      const { openUrl, billing } = setUpPlay();
      await billing.openSubscriptionManagement(product);
      expect(openUrl).toHaveBeenCalledWith(
        `https://play.google.com/store/account/subscriptions${expectedQuery}`,
      );
    },
  );
});
