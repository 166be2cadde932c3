import { buildActivationRecords } from '@/testing/recordBuilders';

import type { PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

async function openWithPro(app: PreviewApp) {
  await app.applyControl('pro', 'annual');
  await app.navigateTo('/settings/widget');
}

async function openWithSampleLog(app: PreviewApp) {
  await app.applyControl('log', 'sample');
  await openWithPro(app);
}

export default {
  'widget-empty': openWithPro,
  'widget-total': openWithSampleLog,
  async 'widget-list'(app) {
    await openWithSampleLog(app);
    await app.pressControl(app.t('builtInLists.munros.title'));
  },
  async 'widget-long-title'(app) {
    await app.commitRecords(buildActivationRecords('hyakumeizan'));
    await openWithPro(app);
    await app.pressControl(app.t('builtInLists.hyakumeizan.title'));
  },
  async 'widget-locked'(app) {
    await app.applyControl('log', 'sample');
    await app.navigateTo('/settings/widget');
  },
} satisfies Scenes;
