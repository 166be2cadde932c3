import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { launchChromium } from './launchChromium';
import { openPreviewApp, type PreviewApp } from './previewApp';

export const previewUrl =
  process.env.PREVIEW_URL ?? assert.fail('PREVIEW_URL is unset; run npm run test:e2e');

/** One browser for the test file that imports this module. */
export const browserLaunch = launchChromium();
after(async () => (await browserLaunch).close());

/** Defines a test that starts from a first launch and fails on any uncaught error in the page. */
export function testJourney(title: string, runJourney: (app: PreviewApp) => Promise<void>): void {
  test(title, async () => {
    const app = await openPreviewApp(await browserLaunch, { url: previewUrl });
    try {
      await runJourney(app);
      assert.deepEqual(app.pageErrors, []);
    } finally {
      await app.closeApp();
    }
  });
}
