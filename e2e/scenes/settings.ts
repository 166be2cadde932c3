import { buildDayRecord } from '@/testing/recordBuilders';

import { matchText, type PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

async function pressSettingsRow(app: PreviewApp, label: string) {
  await app.navigateTo('/settings');
  await app.pressControl(matchText(label));
}

export default {
  settings: (app) => app.navigateTo('/settings'),
  'settings-holder-name': (app) => pressSettingsRow(app, app.t('holderName.label')),
  async 'settings-export-busy'(app) {
    await app.commitRecords([buildDayRecord()]);
    await app.page.evaluate(() => {
      cairnbookDev.fakes.fileSharer.shareTextFile = () => new Promise(() => {});
    });
    await pressSettingsRow(app, app.t('csvExport.action'));
  },
  async 'settings-export-failed'(app) {
    await app.commitRecords([buildDayRecord()]);
    await app.applyControl('csvExport', 'fail');
    await pressSettingsRow(app, app.t('csvExport.action'));
  },
  'settings-about': (app) => app.navigateTo('/settings/about'),
  'settings-privacy': (app) => app.navigateTo('/settings/privacy'),
} satisfies Scenes;
