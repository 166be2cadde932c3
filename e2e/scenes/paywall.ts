import type { OwnedProduct, ProProduct } from '@/domain/entitlement';

import { FAKE_PRODUCTS, type FakeBillingMode } from '../../dev/billing.fake';
import { matchText, type PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

const PAYWALL_URL = '/paywall?feature=moreLists';
const SUBSCRIPTION_URL = '/settings/subscription';

async function openPaywall(app: PreviewApp, mode: FakeBillingMode) {
  await app.applyControl('store', mode);
  await app.navigateTo(PAYWALL_URL);
}

async function buyProduct(app: PreviewApp, product: ProProduct) {
  const price = FAKE_PRODUCTS.find((offered) => offered.product === product)?.displayPrice ?? '';
  await app.page.getByRole('radio', { name: matchText(price) }).click();
  await app.pressControl(app.t(`paywall.plan.${product}.buy`, { price }));
}

async function openAsSubscriber(
  app: PreviewApp,
  url: string,
  changes: Partial<Omit<OwnedProduct, 'product'>> = {},
) {
  await app.applyControl('pro', 'annual');
  await app.page.evaluate((value) => cairnbookDev.fakes.billing.updateSubscription(value), changes);
  await app.navigateTo(url);
}

export default {
  paywall: (app) => app.navigateTo(PAYWALL_URL),
  'paywall-loading': (app) => openPaywall(app, 'slow'),
  'paywall-offline': (app) => openPaywall(app, 'offline'),
  async 'paywall-failed'(app) {
    await app.navigateTo(PAYWALL_URL);
    await app.page.getByRole('radiogroup').waitFor();
    await app.applyControl('store', 'fail');
    await buyProduct(app, 'annual');
  },
  'paywall-suspended': (app) => openAsSubscriber(app, PAYWALL_URL, { state: 'suspended' }),
  async 'paywall-scheduled'(app) {
    await openAsSubscriber(app, '/paywall');
    await buyProduct(app, 'monthly');
  },
  async 'paywall-lifetime-while-subscribed'(app) {
    await openAsSubscriber(app, '/paywall');
    await buyProduct(app, 'lifetime');
  },
  'paywall-gate': (app) => app.navigateTo('/edit-list'),
  'subscription-free': (app) => app.navigateTo(SUBSCRIPTION_URL),
  'subscription-renewing': (app) => openAsSubscriber(app, SUBSCRIPTION_URL),
  'subscription-grace': (app) => openAsSubscriber(app, SUBSCRIPTION_URL, { state: 'gracePeriod' }),
  async 'subscription-lapsed'(app) {
    await openAsSubscriber(app, SUBSCRIPTION_URL);
    await app.applyControl('pro', 'expire');
  },
} satisfies Scenes;
