import { createUpsert } from '@/domain/records/logRecord';
import { BEN_NEVIS_ID } from '@/testing/builders';
import {
  buildActivationRecords,
  buildDayRecord,
  getListPeakIds,
  MOUNT_MARCY_ID,
} from '@/testing/recordBuilders';

import type { PreviewApp } from './support/previewApp';
import { testJourney } from './support/testBrowser';

const waitForHeading = (app: PreviewApp, name: string) =>
  app.page.getByRole('heading', { name, exact: true }).waitFor();

const waitForProgress = (app: PreviewApp, name: RegExp) =>
  app.page.getByRole('progressbar', { name }).waitFor();

async function chooseDate(app: PreviewApp, label: string, date: string): Promise<void> {
  await app.pressControl(new RegExp(`^${label},`));
  await app.enterText(label, date);
  await app.pressControl('Done');
}

testJourney('a newcomer adds a list, logs two peaks and undoes a deletion', async (app) => {
  await app.pressControl('Choose my lists');
  await app.pressControl('Add Munros');
  await app.pressControl('Done');
  await app.pressControl(/^Munros, Round 1, 0 of 282/);

  await app.pressControl('Select Ben Macdui');
  await app.pressControl('Select Braeriach');
  await app.pressControl('Log 2 peaks');
  await app.pressControl('Save day');
  await app.page.getByText('Munros: 2 new peaks, 2/282').waitFor();

  await app.pressControl('Back');
  await app.pressControl('Journal');
  await app.pressControl(/Ben Macdui, Braeriach/);
  await app.pressControl('Delete day');
  await app.pressControl('Undo');
  await app.page.getByText('1 day out · 2 ascents').waitFor();
});

testJourney('a veteran enters old days and a second round begun in 2015', async (app) => {
  await app.pressControl('Skip');
  const peakIds = getListPeakIds('adirondack-46').filter((peakId) => peakId !== MOUNT_MARCY_ID);
  await app.commitRecords([
    ...buildActivationRecords('adirondack-46'),
    buildDayRecord({ date: '2008-07-01', peakIds }),
  ]);
  await app.pressControl(/^Adirondack 46, Round 1, 45 of 46/);

  await app.pressControl('Select Mount Marcy');
  await app.pressControl('Log 1 peak');
  await chooseDate(app, 'Date', '2009-08-15');
  await app.pressControl('Save and add another');
  await waitForHeading(app, 'Adirondack 46');
  await app.pressControl('Done');

  await chooseDate(app, 'Date', '2016-06-04');
  await app.pressControl('Add a peak, in any language');
  await app.enterText('Peak name', 'algonquin');
  await app.pressControl(/^Algonquin Peak/);
  await app.pressControl('Save day');

  await app.pressControl('Start new round');
  await chooseDate(app, 'Start date', '2015-01-01');
  await app.pressControl('Start round');
  await waitForProgress(app, /Round 2, 1 of 46 climbed/);

  await app.pressControl('Round 2');
  await app.pressControl(/^Round 1 · Complete/);
  await waitForProgress(app, /Round 1, 46 of 46 climbed/);
});

testJourney('a lapsed subscriber keeps every list and frees one to log on it', async (app) => {
  await app.pressControl('Skip');
  await app.applyControl('pro', 'annual');
  await app.commitRecords([
    createUpsert('customList', { id: 'own', title: 'Family hills', peakIds: [BEN_NEVIS_ID] }),
    ...buildActivationRecords('munros', 'wainwrights', 'alps-4000', 'corbetts', 'own'),
  ]);
  await app.applyControl('pro', 'expire');

  await app.pressControl(/^Family hills.*Read-only$/);
  await app.pressControl('List options');
  await app.pressControl('Edit list');
  await app.findControl(/^Subscribe/).waitFor();
  await app.pressControl('Close');
  await app.pressControl('Back');

  await app.pressControl(/^Wainwrights/);
  await app.pressControl('List options');
  await app.pressControl(/^Deactivate list/);
  await app.pressControl(/^Alpine 4000ers.*Alps$/);
  await app.pressControl('Select Mont Blanc');
  await app.pressControl('Log 1 peak');
  await app.pressControl('Save day');
  await waitForProgress(app, /1 of 82 climbed/);
});
