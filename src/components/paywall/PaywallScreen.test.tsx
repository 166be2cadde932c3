import { advanceTime, applyChange, navigateTo, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { STORE_TIMEOUT_MS } from '@/services/billing/storeTimeout';

import {
  addThirdList,
  BUY_ANNUAL,
  BUY_LIFETIME,
  BUY_MONTHLY,
  queryPaywall,
  readActiveListIds,
} from './testing/paywallActions';

const TIMEOUT_MESSAGE = 'The store is taking too long. Try again in a moment.';

describe('the offer', () => {
  test('acceptance 3: a third list opens the Paywall and stays inactive', async () => {
    const { runtime } = await addThirdList();
    expect(screen.getByRole('heading', { name: 'Room for every list' })).toBeOnTheScreen();
    expect(await readActiveListIds(runtime)).toEqual(['munros', 'wainwrights']);
  });

  test.each([
    ['gpxImport', 'Turn GPX tracks into days out'],
    ['unknown', 'Get more from every summit'],
  ])('the feature parameter %s gives the headline "%s"', async (feature, expectedHeadline) => {
    await renderApp({ url: `/paywall?feature=${feature}` });
    expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
  });

  test("shows each plan's title, period and store price, with annual selected", async () => {
    await renderApp({ url: '/paywall' });
    const getPlan = (name: string) => screen.getByRole('radio', { name });
    expect(getPlan('Annual, Save 44%, Renews each year, $19.99')).toBeChecked();
    expect(getPlan('Monthly, Renews each month, $2.99')).not.toBeChecked();
    expect(getPlan('Lifetime, Pay once, $49.99')).not.toBeChecked();
  });

  test('states automatic renewal, how to cancel and that Pro is optional', async () => {
    await renderApp({ url: '/paywall' });
    expect(screen.getByText(/^Renews automatically until you cancel in/)).toBeOnTheScreen();
    expect(screen.getByText(/^Pro is optional/)).toBeOnTheScreen();
  });

  test('opens the terms and the privacy policy', async () => {
    const { systemLinks } = (await renderApp({ url: '/paywall' })).services;
    await pressControl('Terms of use');
    await pressControl('Privacy policy');
    expect(systemLinks.openedUrls).toEqual([systemLinks.termsUrl, systemLinks.privacyUrl]);
  });

  test('opens the in-app privacy page when the build has no privacy URL', async () => {
    await renderApp({
      url: '/paywall',
      prepareServices: ({ systemLinks }) => Object.assign(systemLinks, { privacyUrl: null }),
    });
    await pressControl('Privacy policy');
    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });
});

describe('loading prices', () => {
  test('shows a spinner until a slow store times out', async () => {
    await addThirdList('slow');
    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
    await advanceTime(STORE_TIMEOUT_MS);
    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });

  test('shows the spinner again during a retry', async () => {
    await addThirdList('slow');
    await advanceTime(STORE_TIMEOUT_MS);
    await pressControl('Try again');
    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
  });

  test('shows the plans after a successful retry', async () => {
    const { services } = await addThirdList('offline');
    expect(screen.getByText(/^Can’t reach the store/)).toBeOnTheScreen();
    services.billing.setMode('succeed');
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: BUY_ANNUAL })).toBeEnabled();
  });

  test('loads the plans when the connection returns', async () => {
    const { services } = await addThirdList('offline');
    await applyChange(() => services.networkMonitor.setOnline(false));
    services.billing.setMode('succeed');
    await applyChange(() => services.networkMonitor.setOnline(true));
    expect(screen.getByRole('button', { name: BUY_ANNUAL })).toBeEnabled();
  });

  test('does not delay a write that follows a dismissal', async () => {
    await addThirdList('slow');
    await pressControl('Close');
    await navigateTo('/lists/munros');
    await pressControl('List options');
    await pressControl(/^Deactivate list/);
    expect(screen.getByText('List deactivated: Munros')).toBeOnTheScreen();
  });
});

describe('changing plan', () => {
  async function openAsSubscriber(product: 'monthly' | 'annual') {
    const app = await renderApp({
      url: '/settings/subscription',
      prepareServices: ({ billing }) => billing.grantProduct(product),
    });
    await pressControl('Change plan');
    return app;
  }

  async function buyLifetime() {
    await pressControl(/^Lifetime/);
    await pressControl(BUY_LIFETIME);
  }

  test('does not sell the current plan again', async () => {
    await openAsSubscriber('annual');
    await pressControl(/^Annual, Your plan/);
    expect(screen.getByRole('button', { name: 'Your plan' })).toBeDisabled();
  });

  test('closes after an upgrade to annual', async () => {
    await openAsSubscriber('monthly');
    await pressControl(BUY_ANNUAL);
    expect(queryPaywall()).toBeNull();
    expect(screen.getByRole('heading', { name: 'Annual' })).toBeOnTheScreen();
  });

  test('says that a downgrade starts at the next renewal', async () => {
    await openAsSubscriber('annual');
    await pressControl(BUY_MONTHLY);
    expect(screen.getByText('Your new plan starts at your next renewal.')).toBeOnTheScreen();
  });

  test('closes after the same plan is bought again following a lapse', async () => {
    const { services } = await openAsSubscriber('annual');
    await applyChange(services.billing.expireEntitlement);
    await pressControl(BUY_ANNUAL);
    expect(queryPaywall()).toBeNull();
  });

  test('warns before the purchase that lifetime does not stop a subscription', async () => {
    await openAsSubscriber('annual');
    await pressControl(/^Lifetime/);
    expect(screen.getByText(/^Lifetime doesn’t stop your subscription/)).toBeOnTheScreen();
  });

  test('stays open after buying lifetime until the subscription is cancelled', async () => {
    await openAsSubscriber('annual');
    await buyLifetime();
    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.getByText('Cancel your subscription')).toBeOnTheScreen();
    await pressControl('Manage subscription');
    expect(queryPaywall()).toBeNull();
  });

  test('offers no plan to an owner of lifetime', async () => {
    await renderApp({
      url: '/settings/subscription',
      prepareServices: ({ billing }) => billing.grantProduct('lifetime'),
    });
    await navigateTo('/paywall');
    expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
