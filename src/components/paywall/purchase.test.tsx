import { advanceTime, applyChange, navigateTo, pressControl, renderApp } from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { openPaywall } from '@/hooks/access';
import { STORE_TIMEOUT_MS } from '@/services/billing/storeTimeout';

import { SLOW_RESPONSE_MS } from '../../../dev/billing.fake';
import {
  addThirdList,
  BUY_ANNUAL,
  BUY_LIFETIME,
  BUY_MONTHLY,
  queryPaywall,
  readActiveListIds,
} from './testing/paywallActions';

const CONFIRMATION = 'Pro is on. Thank you!';

describe('store outcomes', () => {
  test.each([
    ['monthly', /^Monthly/, BUY_MONTHLY],
    ['lifetime', /^Lifetime/, BUY_LIFETIME],
  ])('buys %s when that plan is selected', async (expectedProduct, planName, buttonName) => {
    const { runtime } = await addThirdList();
    await pressControl(planName);
    await pressControl(buttonName);
    expect(runtime.entitlementController.getEntitlement().product).toBe(expectedProduct);
  });

  test('a purchase closes the Paywall and adds the third list', async () => {
    const { runtime } = await addThirdList();
    await pressControl(BUY_ANNUAL);
    expect(queryPaywall()).toBeNull();
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
    expect(await readActiveListIds(runtime)).toContain('corbetts');
  });

  test('a cancelled purchase returns to the offer without an error', async () => {
    const { services } = await addThirdList('cancel');
    await pressControl(BUY_ANNUAL);
    expect(screen.getByRole('button', { name: BUY_ANNUAL })).toBeEnabled();
    expect(services.accessibilityMonitor.announcedMessages).toEqual([]);
  });

  test.each([
    ['fail', /^The store couldn’t complete that/],
    ['offline', /^Can’t reach the store/],
  ] as const)('a purchase in mode %s says why and can be retried', async (mode, message) => {
    const { services } = await addThirdList();
    services.billing.setMode(mode);
    await pressControl(BUY_ANNUAL);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_ANNUAL })).toBeEnabled();
  });

  test('a pending purchase grants nothing', async () => {
    const { runtime } = await addThirdList('pending');
    await pressControl(BUY_ANNUAL);
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(await readActiveListIds(runtime)).not.toContain('corbetts');
  });

  test('an approval with the Paywall open adds the third list', async () => {
    const { runtime, services } = await addThirdList('pending');
    await pressControl(BUY_ANNUAL);
    await applyChange(services.billing.approvePendingPurchase);
    expect(queryPaywall()).toBeNull();
    expect(await readActiveListIds(runtime)).toContain('corbetts');
  });

  test('an approval after the Paywall closed is confirmed and adds no list', async () => {
    const { runtime, services } = await addThirdList('pending');
    await pressControl(BUY_ANNUAL);
    await pressControl('Done');
    await applyChange(services.billing.approvePendingPurchase);
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
    expect(await readActiveListIds(runtime)).not.toContain('corbetts');
  });

  test('a payment sheet outlasts the store timeout', async () => {
    const { runtime, services } = await addThirdList();
    services.billing.setMode('slow');
    await pressControl(BUY_ANNUAL);
    await advanceTime(STORE_TIMEOUT_MS);
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
    await advanceTime(SLOW_RESPONSE_MS - STORE_TIMEOUT_MS);
    expect(await readActiveListIds(runtime)).toContain('corbetts');
  });

  test('two quick presses open one payment sheet', async () => {
    const { services } = await addThirdList();
    const purchaseProduct = jest.spyOn(services.billing, 'purchaseProduct');
    const purchaseButton = screen.getByRole('button', { name: BUY_ANNUAL });
    fireEvent.press(purchaseButton);
    fireEvent.press(purchaseButton);
    await advanceTime();
    expect(purchaseProduct).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  test('closes the Paywall and adds the third list', async () => {
    const { runtime, services } = await addThirdList();
    jest
      .spyOn(services.billing, 'restorePurchases')
      .mockResolvedValue({ ...FREE_ENTITLEMENT, pro: true, product: 'lifetime' });
    await pressControl('Restore purchases');
    expect(queryPaywall()).toBeNull();
    expect(await readActiveListIds(runtime)).toContain('corbetts');
  });

  test.each([
    ['succeed', /^No active purchase/],
    ['fail', /^The store couldn’t complete that/],
  ] as const)('with no purchase in mode %s says why and stays open', async (mode, message) => {
    await addThirdList(mode);
    await pressControl('Restore purchases');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe('the interrupted action', () => {
  async function interruptAction() {
    const app = await renderApp();
    const interruptedAction = jest.fn(() => router.canGoBack());
    await applyChange(() => openPaywall('widgets', interruptedAction));
    return { ...app, interruptedAction };
  }

  test('runs after the Paywall has left the stack', async () => {
    const { interruptedAction } = await interruptAction();
    await pressControl(BUY_ANNUAL);
    expect(interruptedAction).toHaveReturnedWith(false);
  });

  test('does not run again after a later purchase', async () => {
    const { interruptedAction } = await interruptAction();
    await pressControl(BUY_ANNUAL);
    await navigateTo('/paywall');
    await pressControl(/^Lifetime/);
    await pressControl(BUY_LIFETIME);
    await pressControl('Done');
    expect(interruptedAction).toHaveBeenCalledTimes(1);
  });

  test('is dropped when the user goes back', async () => {
    const { interruptedAction } = await interruptAction();
    await applyChange(router.back);
    await navigateTo('/paywall');
    await pressControl(BUY_ANNUAL);
    expect(interruptedAction).not.toHaveBeenCalled();
  });

  test('waits while another screen covers the Paywall', async () => {
    const { interruptedAction, services } = await interruptAction();
    await navigateTo('/settings/privacy');
    await applyChange(() => services.billing.grantProduct('annual'));
    expect(interruptedAction).not.toHaveBeenCalled();
    await pressControl('Back');
    expect(interruptedAction).toHaveBeenCalledTimes(1);
  });
});
