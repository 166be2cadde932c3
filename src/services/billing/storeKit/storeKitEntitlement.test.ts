import { buildStatus, buildTransaction, LAST_WEEK, NEXT_WEEK } from '../testing/fakeStoreKitModule';
import { buildNativeError } from '../testing/nativeError';
import { flushPromises, setUpStoreKit } from '../testing/setUpStores';

const MONTHLY = buildTransaction('monthly');
const EXPIRED_MONTHLY = buildTransaction('monthly', { expiresAt: LAST_WEEK });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a listed purchase', () => {
  it('grants lifetime', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction('lifetime')]);
    expect(await billing.getEntitlement()).toMatchObject({ pro: true, product: 'lifetime' });
  });

  it('keeps Pro until the expiry when renewal is off', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.getCurrentEntitlements.mockResolvedValue([MONTHLY]);
    storeKit.getSubscriptionStatuses.mockResolvedValue([
      buildStatus(MONTHLY, { willAutoRenew: false }),
    ]);
    expect(await billing.getEntitlement()).toMatchObject({
      pro: true,
      expiresAt: NEXT_WEEK,
      willRenew: false,
    });
  });

  it('extends access to the end of the grace period', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.getCurrentEntitlements.mockResolvedValue([EXPIRED_MONTHLY]);
    storeKit.getSubscriptionStatuses.mockResolvedValue([
      buildStatus(EXPIRED_MONTHLY, { state: 'inGracePeriod', gracePeriodExpiresAt: NEXT_WEEK }),
    ]);
    expect(await billing.getEntitlement()).toMatchObject({
      pro: true,
      isInGracePeriod: true,
      expiresAt: NEXT_WEEK,
    });
  });

  it('is trusted when the status cannot be read', async () => {
    const { storeKit, networkMonitor, billing } = setUpStoreKit();
    networkMonitor.setOnline(false);
    storeKit.getCurrentEntitlements.mockResolvedValue([EXPIRED_MONTHLY]);
    storeKit.getSubscriptionStatuses.mockRejectedValue(buildNativeError('unreachable'));
    expect(await billing.getEntitlement()).toMatchObject({ pro: true, willRenew: null });
  });

  it.each([{ isRevoked: true }, { isUpgraded: true }, { productId: 'other.product' }])(
    'grants nothing with %j',
    async (overrides) => {
      const { storeKit, billing } = setUpStoreKit();
      storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction('monthly', overrides)]);
      expect((await billing.getEntitlement()).pro).toBe(false);
    },
  );

  it('neither grants nor ends Pro when it is not verified', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.getCurrentEntitlements.mockResolvedValue([{ ...MONTHLY, isVerified: false }]);
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'failed' });
  });

  it('names a subscription that renews beside lifetime', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction('lifetime'), MONTHLY]);
    storeKit.getSubscriptionStatuses.mockResolvedValue([buildStatus(MONTHLY)]);
    expect((await billing.getEntitlement()).redundantSubscription).toBe('monthly');
  });

  it('does not name a cancelled subscription beside lifetime', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction('lifetime'), MONTHLY]);
    storeKit.getSubscriptionStatuses.mockResolvedValue([
      buildStatus(MONTHLY, { willAutoRenew: false }),
    ]);
    expect((await billing.getEntitlement()).redundantSubscription).toBeNull();
  });
});

describe('an empty listing', () => {
  function setUpFormerSubscriber() {
    const context = setUpStoreKit();
    context.storeKit.getLatestTransactions.mockResolvedValue([EXPIRED_MONTHLY]);
    context.storeKit.getSubscriptionStatuses.mockResolvedValue([
      buildStatus(EXPIRED_MONTHLY, { state: 'expired' }),
    ]);
    return context;
  }

  it('ends Pro when the status confirms the expiry', async () => {
    const { billing } = setUpFormerSubscriber();
    expect(await billing.getEntitlement()).toMatchObject({ pro: false, isSuspended: false });
  });

  it('is no answer offline', async () => {
    const { networkMonitor, billing } = setUpFormerSubscriber();
    networkMonitor.setOnline(false);
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('is no answer when the status cannot be read', async () => {
    const { storeKit, billing } = setUpFormerSubscriber();
    storeKit.getSubscriptionStatuses.mockRejectedValue(buildNativeError('unreachable'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('is overruled by a renewal that only the status shows', async () => {
    const { storeKit, billing } = setUpFormerSubscriber();
    storeKit.getSubscriptionStatuses.mockResolvedValue([buildStatus(MONTHLY)]);
    expect(await billing.getEntitlement()).toMatchObject({ pro: true, expiresAt: NEXT_WEEK });
  });

  it('is a suspension during billing retry', async () => {
    const { storeKit, billing } = setUpFormerSubscriber();
    storeKit.getSubscriptionStatuses.mockResolvedValue([
      buildStatus(EXPIRED_MONTHLY, { state: 'inBillingRetryPeriod' }),
    ]);
    expect(await billing.getEntitlement()).toMatchObject({ pro: false, isSuspended: true });
  });

  it('ends Pro offline after a refund', async () => {
    const { storeKit, networkMonitor, billing } = setUpStoreKit();
    networkMonitor.setOnline(false);
    storeKit.getLatestTransactions.mockResolvedValue([
      buildTransaction('lifetime', { isRevoked: true }),
    ]);
    expect((await billing.getEntitlement()).pro).toBe(false);
  });

  it('is no answer offline when the refund concerns another product', async () => {
    const { storeKit, networkMonitor, billing } = setUpFormerSubscriber();
    networkMonitor.setOnline(false);
    storeKit.getLatestTransactions.mockResolvedValue([
      EXPIRED_MONTHLY,
      buildTransaction('lifetime', { isRevoked: true }),
    ]);
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('unfinished transactions', () => {
  it('finishes only the verified ones', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.getUnfinishedTransactions.mockResolvedValue([
      buildTransaction('annual', { isVerified: false }),
      MONTHLY,
    ]);
    await billing.getEntitlement();
    await flushPromises();
    expect(storeKit.finishTransaction.mock.calls).toEqual([[MONTHLY.transactionId]]);
  });

  it('grants Pro when finishing fails', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.getCurrentEntitlements.mockResolvedValue([MONTHLY]);
    storeKit.getUnfinishedTransactions.mockResolvedValue([MONTHLY]);
    storeKit.finishTransaction.mockRejectedValue(buildNativeError('failed'));
    expect((await billing.getEntitlement()).pro).toBe(true);
  });
});

describe('restorePurchases', () => {
  it('returns what the sync downloaded', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.syncPurchases.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([MONTHLY]);
    });
    expect(await billing.restorePurchases()).toMatchObject({ product: 'monthly' });
  });

  it('returns null when the sign-in prompt is cancelled', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.syncPurchases.mockRejectedValue(buildNativeError('cancelled'));
    expect(await billing.restorePurchases()).toBeNull();
  });

  it('rejects when the sync fails', async () => {
    const { storeKit, billing } = setUpStoreKit();
    storeKit.syncPurchases.mockRejectedValue(buildNativeError('unreachable'));
    await expect(billing.restorePurchases()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('is the only call that shows the sign-in prompt', async () => {
    const { storeKit, billing } = setUpStoreKit();
    await billing.getEntitlement();
    expect(storeKit.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('subscribe', () => {
  it('reports a transaction update', () => {
    const { emitUpdate, billing } = setUpStoreKit();
    const listener = jest.fn();
    billing.subscribe(listener);
    emitUpdate();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a regained connection, and not a lost one', () => {
    const { networkMonitor, billing } = setUpStoreKit();
    const listener = jest.fn();
    billing.subscribe(listener);
    networkMonitor.setOnline(false);
    networkMonitor.setOnline(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after unsubscribing', () => {
    const { emitUpdate, networkMonitor, billing } = setUpStoreKit();
    networkMonitor.setOnline(false);
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);
    unsubscribe();
    emitUpdate();
    networkMonitor.setOnline(true);
    expect(listener).not.toHaveBeenCalled();
  });
});
