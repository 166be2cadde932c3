import { applyChange, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import type { OwnedProduct } from '@/domain/entitlement';

import { queryPaywall, renderLapsedApp } from './testing/paywallActions';

const url = '/settings/subscription';

async function renderSubscription(changes: Partial<OwnedProduct> = {}, initialUrl = url) {
  const app = await renderApp({ url: initialUrl, isPro: true });
  await applyChange(() => app.services.billing.updateSubscription(changes));
  return app;
}

test('leads a free user from Settings to the Paywall', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('Subscription, Free');
  await pressControl('See Cairnbook Pro');
  expect(queryPaywall()).toBeOnTheScreen();
});

test('shows the plan and its renewal date', async () => {
  await renderSubscription();
  expect(screen.getByRole('heading', { name: 'Annual' })).toBeOnTheScreen();
  expect(screen.getByText('Renews on 2 August 2027')).toBeOnTheScreen();
});

test('shows the end date after renewal is turned off in the store', async () => {
  await renderSubscription();
  await pressControl('Manage subscription');
  expect(screen.getByText('Ends on 2 August 2027')).toBeOnTheScreen();
});

test("says why the store's subscription page did not open", async () => {
  const { services } = await renderSubscription();
  services.billing.setMode('offline');
  await pressControl('Manage subscription');
  expect(screen.getByText(/^Can’t reach the store/)).toBeOnTheScreen();
});

test.each([
  ['gracePeriod', 'Payment problem'],
  ['suspended', 'Your subscription is on hold'],
] as const)('explains the state %s and links to the store', async (state, expectedTitle) => {
  await renderSubscription({ state });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeEnabled();
});

test('shows a payment problem in Settings', async () => {
  await renderSubscription({ state: 'gracePeriod' }, '/settings');
  const name = 'Subscription, Payment problem, Annual';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('says that a lapse keeps the log', async () => {
  await renderLapsedApp({ url });
  expect(screen.getByRole('heading', { name: 'Ended' })).toBeOnTheScreen();
  expect(screen.getByText(/are all kept/)).toBeOnTheScreen();
});

test('confirms a restore from Settings', async () => {
  await renderApp({ url: '/settings', isPro: true });
  await pressControl('Restore purchases');
  expect(screen.getByText('Purchase restored. Pro is on.')).toBeOnTheScreen();
});

test('shows no message when the sign-in prompt of a restore is cancelled', async () => {
  const { services } = await renderApp({ url });
  jest.spyOn(services.billing, 'restorePurchases').mockResolvedValue(null);
  await pressControl('Restore purchases');
  expect(services.accessibilityMonitor.announcedMessages).toEqual([]);
});
