import { applyChange, pressControl, renderApp, type RenderAppOptions } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { readLists } from '@/db/listRepository';
import { selectActiveLists } from '@/domain/lists/peakList';
import type { Runtime } from '@/hooks/runtime';
import { buildActivationRecords } from '@/testing/recordBuilders';

import type { FakeBillingMode } from '../../../../dev/billing.fake';

export const BUY_ANNUAL = 'Subscribe for $19.99 a year';
export const BUY_MONTHLY = 'Subscribe for $2.99 a month';
export const BUY_LIFETIME = 'Buy once for $49.99';

export const queryPaywall = () => screen.queryByRole('link', { name: 'Privacy policy' });

export async function readActiveListIds({ logStore }: Runtime): Promise<string[]> {
  return selectActiveLists(await readLists(logStore.database)).map((list) => list.id);
}

/** Opens the Paywall by adding the Corbetts as a third list, with the store in `mode`. */
export async function addThirdList(mode: FakeBillingMode = 'succeed') {
  const app = await renderApp({
    url: '/add-list',
    records: buildActivationRecords('munros', 'wainwrights'),
  });
  app.services.billing.setMode(mode);
  await pressControl('Add Corbetts');
  return app;
}

/** Launches with an annual subscription, which then expires. */
export async function renderLapsedApp(options: RenderAppOptions = {}) {
  const app = await renderApp({ ...options, isPro: true });
  await applyChange(app.services.billing.expireEntitlement);
  return app;
}
