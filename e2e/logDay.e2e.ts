import assert from 'node:assert/strict';

import type { PreviewApp } from './support/previewApp';
import { previewUrl, testJourney } from './support/testBrowser';

async function logRidgeWalk(app: PreviewApp): Promise<void> {
  await app.pressControl('Choose my lists');
  await app.pressControl('Add Munros');
  await app.pressControl('Done');

  await app.pressControl('Log a day');
  await app.pressControl('Add a peak, in any language');
  await app.enterText('Peak name', 'cairn toul');
  await app.pressControl(/^Cairn Toul/);
  await app.pressControl('Add Sgor an Lochain Uaine');
  await app.pressControl('Add Braeriach');
  await app.pressControl('Cloud');
  await app.enterText('Add a companion', 'Dad;Hill club');
  await app.pressControl('Add photo');
  await app.pressControl('Take a photo');
  await app.findControl('Summit photo').waitFor();
  await app.pressControl('Save day');
  await app.findControl(/^Munros, Round 1, 3 of 282 climbed/).waitFor();
}

testJourney('a ridge walk advances the Munros and is still there after a restart', async (app) => {
  await logRidgeWalk(app);
  await app.restartApp();

  await app.findControl(/^Munros, Round 1, 3 of 282 climbed/).waitFor();
  await app.pressControl('Journal');
  await app.page.getByText('1 day out · 3 ascents').waitFor();
  await app
    .findControl(/Cairn Toul, Sgor an Lochain Uaine, Braeriach, Cloud · Dad, Hill club/)
    .waitFor();
  await app.pressControl(/^View photo/);
  await app.page.getByRole('img', { name: 'Summit photo' }).first().waitFor();
});

testJourney("a free user's offline journey makes no network request", async (app) => {
  const requestedUrls: string[] = [];
  app.page.on('request', (request) => requestedUrls.push(request.url()));
  await app.restartApp();
  await app.applyControl('network', 'offline');

  await logRidgeWalk(app);
  for (const tabName of ['Journal', 'Map', 'Stats']) await app.pressControl(tabName);

  const isBundledResource = (url: string) =>
    url.startsWith(previewUrl) || /^(data|blob):/.test(url);
  assert.deepEqual(
    requestedUrls.filter((url) => !isBundledResource(url)),
    [],
  );
});
