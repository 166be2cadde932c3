import { createUpsert, PROFILE_ID } from '@/domain/records/logRecord';
import { BEN_NEVIS_ID, MATTERHORN_ID } from '@/testing/builders';
import {
  buildAlmostCompleteList,
  buildCompleteList,
  buildDayRecord,
} from '@/testing/recordBuilders';

import type { PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

const ROUND_QUERY = '?listId=adirondack-46&roundNumber=1';
const LONG_NAME = 'Very Long Holder Name with a Double-Barrelled Surname and Middle Names <b>& Co';
const LONG_TITLE =
  'Every summit that we could see from the kitchen window of the old hut at Zermatt';
const PEAK_IDS = [BEN_NEVIS_ID, MATTERHORN_ID];
const LONG_TITLE_RECORDS = [
  createUpsert('customList', { id: 'window-list', title: LONG_TITLE, peakIds: PEAK_IDS }),
  buildDayRecord({ peakIds: PEAK_IDS }),
];

async function loadProLog(app: PreviewApp, holderName = 'Holder Name') {
  await app.commitRecords([
    ...buildCompleteList(),
    createUpsert('profile', { id: PROFILE_ID, holderName }),
  ]);
  await app.applyControl('pro', 'annual');
}

async function openCertificate(app: PreviewApp, holderName?: string) {
  await loadProLog(app, holderName);
  await app.navigateTo(`/certificate${ROUND_QUERY}`);
}

async function openImageSheet(app: PreviewApp, exporterMode: string) {
  await openCertificate(app);
  await app.applyControl('certificateExport', exporterMode);
  await app.pressControl(app.t('certificates.image'));
}

export default {
  async 'round-complete'(app) {
    await loadProLog(app);
    await app.navigateTo(`/round-complete${ROUND_QUERY}`);
  },
  'certificates-empty': (app) => app.navigateTo('/certificates'),
  async certificates(app) {
    await loadProLog(app);
    await app.commitRecords(LONG_TITLE_RECORDS);
    await app.navigateTo('/certificates');
  },
  certificate: (app) => openCertificate(app),
  async 'certificate-long-name'(app) {
    await loadProLog(app, LONG_NAME);
    await app.commitRecords(LONG_TITLE_RECORDS);
    await app.navigateTo('/certificate?listId=window-list&roundNumber=1');
  },
  'certificate-name-prompt': (app) => openCertificate(app, ''),
  async 'certificate-nameless'(app) {
    await openCertificate(app, '');
    await app.pressControl(app.t('common.cancel'));
  },
  async 'certificate-locked'(app) {
    await app.commitRecords(buildCompleteList());
    await app.navigateTo(`/certificate${ROUND_QUERY}`);
  },
  async 'certificate-incomplete'(app) {
    await app.commitRecords(buildAlmostCompleteList());
    await app.navigateTo(`/certificate${ROUND_QUERY}`);
  },
  'certificate-image': (app) => openImageSheet(app, 'succeed'),
  async 'certificate-save-denied'(app) {
    await openImageSheet(app, 'denied');
    await app.pressControl(app.t('certificates.saveImage'));
    await app.findControl(app.t('common.openSettings')).waitFor();
  },
  async 'certificate-export-failed'(app) {
    await openImageSheet(app, 'fail');
    await app.pressControl(app.t('certificates.shareImage'));
    await app.page.getByText(app.t('certificates.exportFailed')).first().waitFor();
  },
} satisfies Scenes;
