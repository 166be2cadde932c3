import assert from 'node:assert/strict';

import type { PreviewApp } from './support/previewApp';
import { testJourney } from './support/testBrowser';

const LONG_PRESS_DURATION_MS = 600;

async function findCenter(app: PreviewApp, controlName: RegExp) {
  const box = await app.findControl(controlName).boundingBox();
  assert(box, `control ${controlName} has no bounding box`);
  return [box.x + box.width / 2, box.y + box.height / 2] as const;
}

async function dragControl(app: PreviewApp, sourceName: RegExp, targetName: RegExp) {
  const { mouse } = app.page;
  const target = await findCenter(app, targetName);
  await mouse.move(...(await findCenter(app, sourceName)));
  await mouse.down();
  await app.page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await mouse.move(...target, { steps: 30 });
  await app.waitUntilSettled();
  await mouse.up();
}

testJourney(
  'a custom list keeps its own peak and its dragged order after a restart',
  async (app) => {
    await app.pressControl('Choose my lists');
    await app.applyControl('pro', 'annual');
    await app.pressControl(/^New custom list/);
    await app.enterText('List name', 'Family hills');

    await app.pressControl('Add peaks');
    for (const peakName of ['Ben Nevis', 'Scafell Pike']) {
      await app.enterText('Peak name', peakName);
      await app.pressControl(new RegExp(`^${peakName}`));
    }
    await app.pressControl('Done');

    await app.pressControl('Your own peak');
    await app.enterText('Peak name', 'Box Hill');
    await app.enterText('Latitude', '51,2552; -0,3087');
    await app.enterText('Height in metres', '224');
    await app.pressControl('Add to list');

    await dragControl(app, /^Box Hill/, /^Ben Nevis/);
    await app.findControl(/^Box Hill.*Position 1 of 3/).waitFor();
    await app.pressControl('Save list');
    await app.findControl('List options').waitFor();

    await app.restartApp();
    await app.pressControl(/^Family hills/);
    await app.pressControl('List options');
    await app.pressControl('Edit list');
    await app.findControl(/^Box Hill, Your own peak, 224 m, Position 1 of 3/).waitFor();
    await app.findControl(/^Ben Nevis.*Position 2 of 3/).waitFor();
  },
);
