import { buildAlmostCompleteList, MOUNT_MARCY_ID } from '@/testing/recordBuilders';

import type { PreviewApp } from './support/previewApp';
import { testJourney } from './support/testBrowser';

const HOLDER_NAME = 'Holder Name';
const BUY_ANNUAL = 'Subscribe for $19.99 a year';

const waitForHeading = (app: PreviewApp, name: string) =>
  app.page.getByRole('heading', { name }).waitFor();

const waitForCertificate = (app: PreviewApp) =>
  app.page.getByRole('img', { name: new RegExp(HOLDER_NAME) }).waitFor();

async function reachFreeLimit(app: PreviewApp): Promise<void> {
  await app.enterText('Name on certificates', HOLDER_NAME);
  await app.pressControl('Choose my lists');
  await app.commitRecords(buildAlmostCompleteList());
  await app.pressControl('Add Munros');
  await app.pressControl('Add Alpine 4000ers');
  await waitForHeading(app, 'Room for every list');
}

testJourney('a free user buys Pro, earns a certificate and keeps it after a lapse', async (app) => {
  await reachFreeLimit(app);
  await app.pressControl(BUY_ANNUAL);
  await app.pressControl('Done');
  await app.findControl(/^Alpine 4000ers.*82 to go, Alps$/).waitFor();

  await app.navigateTo(`/peaks/${MOUNT_MARCY_ID}`);
  await app.pressControl('Log a day here');
  await app.pressControl('Save day');
  await app.pressControl('View certificate');
  await waitForCertificate(app);

  await app.applyControl('pro', 'expire');
  await app.restartApp();
  await app.pressControl(/^Alpine 4000ers.*Read-only$/);
  await app.pressControl('Select Mont Blanc');
  await app.pressControl('Log 1 peak');
  await waitForHeading(app, 'Log on every list again');
  await app.pressControl('Close');
  await app.pressControl('Back');

  await app.pressControl('Certificates');
  await app.pressControl(/^Round 1, Adirondack 46/);
  await waitForCertificate(app);
});
