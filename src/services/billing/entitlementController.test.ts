import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';

import { createFakeBilling, SLOW_RESPONSE_MS } from '../../../dev/billing.fake';
import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeKeyValueStorage } from '../../../dev/keyValueStorage.fake';
import { ENTITLEMENT_STORAGE_KEY } from './entitlementCache';
import { createEntitlementController } from './entitlementController';
import { STORE_TIMEOUT_MS } from './storeTimeout';
import { flushPromises } from './testing/setUpStores';

function setUpController() {
  const clock = createFakeClock(Date.UTC(2027, 0, 10));
  const billing = createFakeBilling({ clock });
  const storage = createFakeKeyValueStorage();
  const createController = () => createEntitlementController({ billing, storage, clock });
  return { clock, billing, storage, createController, controller: createController() };
}

async function setUpSubscriber() {
  const context = setUpController();
  await context.controller.purchaseProduct('monthly');
  return context;
}

/** Leaves the next `getEntitlement` call unanswered until the returned function is called. */
function deferNextAnswer(billing: ReturnType<typeof createFakeBilling>) {
  let resolveAnswer: (answer: Entitlement) => void;
  const answer = new Promise<Entitlement>((resolve) => (resolveAnswer = resolve));
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(answer);
  return (entitlement: Entitlement) => resolveAnswer(entitlement);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('cache', () => {
  it('restores Pro after a restart without the store', async () => {
    const { billing, createController } = await setUpSubscriber();
    billing.setMode('offline');
    const restarted = createController();
    await restarted.loadCachedEntitlement();
    expect(restarted.getEntitlement()).toMatchObject({ pro: true, product: 'monthly' });
  });

  it.each(['{', 'null', '{"pro":"yes"}'])('reads the invalid value %s as free', async (json) => {
    const { storage, controller } = setUpController();
    await storage.setItem(ENTITLEMENT_STORAGE_KEY, json);
    await controller.loadCachedEntitlement();
    expect(controller.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('detects a lapse when the store answers before the cache is loaded', async () => {
    const { billing, createController } = await setUpSubscriber();
    billing.expireEntitlement();
    const restarted = createController();
    await restarted.refreshEntitlement();
    await restarted.loadCachedEntitlement();
    expect(restarted.getEntitlement()).toMatchObject({ pro: false, hasLapsed: true });
  });

  it('grants a purchase when the cache cannot be written', async () => {
    const { storage, controller } = setUpController();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));
    expect(await controller.purchaseProduct('annual')).toEqual({ outcome: 'purchased' });
    expect(controller.getEntitlement().pro).toBe(true);
  });

  it('returns the same snapshot between answers', async () => {
    const { controller } = await setUpSubscriber();
    expect(controller.getEntitlement()).toBe(controller.getEntitlement());
  });
});

describe('refreshEntitlement', () => {
  it('ends Pro when the store lists nothing', async () => {
    const { billing, controller } = await setUpSubscriber();
    billing.expireEntitlement();
    expect(await controller.refreshEntitlement()).toEqual({ outcome: 'refreshed' });
    expect(controller.getEntitlement()).toMatchObject({ pro: false, hasLapsed: true });
  });

  it('keeps Pro offline, even past expiresAt', async () => {
    const { clock, billing, controller } = await setUpSubscriber();
    clock.setNow(Date.UTC(2030, 0, 1));
    billing.expireEntitlement();
    billing.setMode('offline');
    expect(await controller.refreshEntitlement()).toEqual({
      outcome: 'failed',
      code: 'unreachable',
    });
    expect(controller.getEntitlement().pro).toBe(true);
  });

  it('keeps Pro when the store times out', async () => {
    const { billing, controller } = await setUpSubscriber();
    deferNextAnswer(billing);
    const refresh = controller.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    expect(await refresh).toEqual({ outcome: 'failed', code: 'timeout' });
    expect(controller.getEntitlement().pro).toBe(true);
  });

  it('applies an answer that arrives after the timeout', async () => {
    const { billing, controller } = setUpController();
    billing.grantProduct('lifetime');
    billing.setMode('slow');
    void controller.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(controller.getEntitlement().pro).toBe(true);
  });

  it('discards an answer that arrives after a newer one', async () => {
    const { billing, controller } = setUpController();
    const sendStaleAnswer = deferNextAnswer(billing);
    const staleRefresh = controller.refreshEntitlement();
    billing.grantProduct('annual');
    await controller.refreshEntitlement();
    sendStaleAnswer(FREE_ENTITLEMENT);
    await staleRefresh;
    expect(controller.getEntitlement().pro).toBe(true);
  });

  it('discards an answer requested while the payment sheet was open', async () => {
    const { billing, controller } = setUpController();
    const purchase = controller.purchaseProduct('annual');
    const sendStaleAnswer = deferNextAnswer(billing);
    const staleRefresh = controller.refreshEntitlement();
    await purchase;
    sendStaleAnswer(FREE_ENTITLEMENT);
    await staleRefresh;
    expect(controller.getEntitlement().pro).toBe(true);
  });
});

describe('start', () => {
  it('finds a purchase made while the app was closed', async () => {
    const { billing, controller } = setUpController();
    billing.grantProduct('annual');
    controller.start();
    await flushPromises();
    expect(controller.getEntitlement().product).toBe('annual');
  });

  it('grants a pending purchase when it is approved', async () => {
    const { billing, controller } = setUpController();
    controller.start();
    billing.setMode('pending');
    await controller.purchaseProduct('annual');
    billing.approvePendingPurchase();
    await flushPromises();
    expect(controller.getEntitlement().product).toBe('annual');
  });

  it('ignores store updates after it is stopped', async () => {
    const { billing, controller } = setUpController();
    const stopController = controller.start();
    await flushPromises();
    stopController();
    billing.grantProduct('annual');
    await flushPromises();
    expect(controller.getEntitlement().pro).toBe(false);
  });
});

describe('getProducts', () => {
  it('times out when the store is slow', async () => {
    const { billing, controller } = setUpController();
    billing.setMode('slow');
    const assertion = expect(controller.getProducts()).rejects.toMatchObject({ code: 'timeout' });
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    await assertion;
  });
});

describe('purchaseProduct', () => {
  it('notifies subscribers of a purchase', async () => {
    const { controller } = setUpController();
    const listener = jest.fn();
    controller.subscribe(listener);
    await controller.purchaseProduct('lifetime');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancel', { outcome: 'cancelled' }],
    ['pending', { outcome: 'pending' }],
    ['fail', { outcome: 'failed', code: 'failed' }],
    ['offline', { outcome: 'failed', code: 'unreachable' }],
  ] as const)('grants nothing in mode %s', async (mode, expectedOutcome) => {
    const { billing, controller } = setUpController();
    billing.setMode(mode);
    expect(await controller.purchaseProduct('annual')).toEqual(expectedOutcome);
    expect(controller.getEntitlement().pro).toBe(false);
  });

  it('accepts a result that takes longer than the store timeout', async () => {
    const { billing, controller } = setUpController();
    billing.setMode('slow');
    const purchase = controller.purchaseProduct('annual');
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(await purchase).toEqual({ outcome: 'purchased' });
  });

  it('opens one payment sheet for a double tap', async () => {
    const { billing, controller } = setUpController();
    const purchaseSpy = jest.spyOn(billing, 'purchaseProduct');
    await Promise.all([controller.purchaseProduct('annual'), controller.purchaseProduct('annual')]);
    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it('allows a retry after a failure', async () => {
    const { billing, controller } = setUpController();
    billing.setMode('fail');
    await controller.purchaseProduct('annual');
    billing.setMode('succeed');
    expect(await controller.purchaseProduct('annual')).toEqual({ outcome: 'purchased' });
  });
});

describe('restorePurchases', () => {
  it('grants what the store account owns', async () => {
    const { billing, controller } = setUpController();
    billing.grantProduct('lifetime');
    expect(await controller.restorePurchases()).toEqual({ outcome: 'restored' });
    expect(controller.getEntitlement().product).toBe('lifetime');
  });

  it('reports an account with no purchase', async () => {
    const { controller } = setUpController();
    expect(await controller.restorePurchases()).toEqual({ outcome: 'nothingToRestore' });
  });

  it('keeps Pro when the sign-in prompt is cancelled', async () => {
    const { billing, controller } = await setUpSubscriber();
    jest.spyOn(billing, 'restorePurchases').mockResolvedValue(null);
    expect(await controller.restorePurchases()).toEqual({ outcome: 'cancelled' });
    expect(controller.getEntitlement().pro).toBe(true);
  });

  it('keeps Pro when the store refuses', async () => {
    const { billing, controller } = await setUpSubscriber();
    billing.setMode('fail');
    expect(await controller.restorePurchases()).toEqual({ outcome: 'failed', code: 'failed' });
    expect(controller.getEntitlement().pro).toBe(true);
  });
});

describe('openSubscriptionManagement', () => {
  it('reads the renewal setting again afterwards', async () => {
    const { controller } = await setUpSubscriber();
    await controller.openSubscriptionManagement();
    await flushPromises();
    expect(controller.getEntitlement()).toMatchObject({ pro: true, willRenew: false });
  });
});
