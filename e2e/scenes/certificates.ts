import { createUpsert, PROFILE_ID } from '@/domain/records/logRecord';
import { BEN_NEVIS_ID, MATTERHORN_ID } from '@/testing/builders';
import {
  buildAlmostCompleteList,
  buildCompleteList,
  buildDayRecord,
} from '@/testing/recordBuilders';

import type { PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

const WAINWRIGHTS_QUERY = '?listId=wainwrights&roundNumber=1';
const LONG_NAME = 'Maximiliane Wilhelmina Featherstonehaugh-Cholmondeley of Achnashellach <b>& Co';
const LONG_TITLE =
  'Every summit that we could see from the kitchen window of the old hut at Zermatt';

async function loadProLog(app: PreviewApp, holderName = 'Morag Sinclair') {
  await app.applyControl('log', 'sample');
  await app.commitRecords([createUpsert('profile', { id: PROFILE_ID, holderName })]);
  await app.applyControl('pro', 'annual');
}

async function openCertificate(app: PreviewApp, holderName?: string) {
  await loadProLog(app, holderName);
  await app.navigateTo(`/certificate${WAINWRIGHTS_QUERY}`);
}

async function openImageSheet(app: PreviewApp, exporterMode = 'succeed') {
  await openCertificate(app);
  await app.applyControl('certificateExport', exporterMode);
  await app.pressControl(app.t('certificates.image'));
}

async function openAsFreeUser(app: PreviewApp, href: string) {
  await app.applyControl('log', 'sample');
  await app.navigateTo(href);
}

export default {
  async 'round-complete'(app) {
    await loadProLog(app);
    await app.navigateTo(`/round-complete${WAINWRIGHTS_QUERY}`);
  },
  'round-complete-free': (app) => openAsFreeUser(app, `/round-complete${WAINWRIGHTS_QUERY}`),
  'certificates-empty': (app) => app.navigateTo('/certificates'),
  async 'certificates-lapsed'(app) {
    await loadProLog(app);
    await app.applyControl('pro', 'expire');
    await app.commitRecords(buildCompleteList());
    await app.navigateTo('/certificates');
  },
  async certificates(app) {
    await loadProLog(app);
    await app.commitRecords(buildCompleteList());
    await app.navigateTo('/certificates');
  },
  certificate: (app) => openCertificate(app),
  async 'certificate-long-name'(app) {
    const peakIds = [BEN_NEVIS_ID, MATTERHORN_ID];
    await loadProLog(app, LONG_NAME);
    await app.commitRecords([
      createUpsert('customList', { id: 'window-list', title: LONG_TITLE, peakIds }),
      buildDayRecord({ peakIds }),
    ]);
    await app.navigateTo('/certificate?listId=window-list&roundNumber=1');
  },
  'certificate-name-prompt': (app) => openCertificate(app, ''),
  async 'certificate-nameless'(app) {
    await openCertificate(app, '');
    await app.pressControl(app.t('common.cancel'));
  },
  'certificate-locked': (app) => openAsFreeUser(app, `/certificate${WAINWRIGHTS_QUERY}`),
  async 'certificate-incomplete'(app) {
    await app.commitRecords(buildAlmostCompleteList());
    await app.navigateTo('/certificate?listId=adirondack-46&roundNumber=1');
  },
  'certificate-image': (app) => openImageSheet(app),
  async 'certificate-save-denied'(app) {
    await openImageSheet(app, 'denied');
    await app.pressControl(app.t('certificates.saveImage'));
  },
  async 'certificate-export-failed'(app) {
    await openImageSheet(app, 'fail');
    await app.pressControl(app.t('certificates.shareImage'));
  },
} satisfies Scenes;
