import { buildActivationRecords, buildDayRecord, getListPeakIds } from '@/testing/recordBuilders';

import type { PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

async function openWithPro(app: PreviewApp) {
  await app.applyControl('pro', 'annual');
  await app.navigateTo('/settings/widget');
}

export default {
  'widget-empty': openWithPro,
  async 'widget-list'(app) {
    await app.commitRecords([
      ...buildActivationRecords('hyakumeizan', 'munros'),
      buildDayRecord({ peakIds: getListPeakIds('hyakumeizan').slice(0, 40) }),
    ]);
    await openWithPro(app);
    await app.pressControl(app.t('builtInLists.hyakumeizan.title'));
  },
  async 'widget-locked'(app) {
    await app.commitRecords([buildDayRecord()]);
    await app.navigateTo('/settings/widget');
  },
} satisfies Scenes;
