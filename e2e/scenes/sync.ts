import { buildDayRecord } from '@/testing/recordBuilders';

import type { FakeConsentMode } from '../../dev/syncstore.fake';
import type { PreviewApp } from '../support/previewApp';
import type { Scene, Scenes } from '../support/scenes';

const SYNC_PATH = '/settings/sync';

const waitForSync = (app: PreviewApp) =>
  app.page.evaluate(() => cairnbookDev.runtime.syncController.requestSync());

const logThreeDays = (app: PreviewApp) =>
  app.commitRecords([buildDayRecord(), buildDayRecord(), buildDayRecord()]);

/** Applies an option of the `cloud` control, with three changes waiting. */
const changeCloud = (optionName: string) => async (app: PreviewApp) => {
  await logThreeDays(app);
  await waitForSync(app);
  await app.applyControl('cloud', optionName);
  await logThreeDays(app);
  await waitForSync(app);
};

/** The preview has synced at launch, so the stored account is removed again. */
async function prepareInvitation(app: PreviewApp, consentMode: FakeConsentMode = 'grant') {
  await waitForSync(app);
  await app.page.evaluate(async (mode) => {
    const { fakes, runtime } = cairnbookDev;
    fakes.cloud.setProviderName('googleDrive');
    fakes.cloud.setMode('signedOut');
    fakes.cloud.setConsentMode(mode);
    await runtime.logStore.database.executeScript('UPDATE sync_state SET account_id = NULL');
    await runtime.syncController.requestSync();
  }, consentMode);
}

/** Leaves a first run suspended on the download of its second photo. */
async function suspendRestore(app: PreviewApp) {
  await app.applyControl('log', 'sample');
  await waitForSync(app);
  await app.page.evaluate(async () => {
    const { fakes, runtime } = cairnbookDev;
    const { photoStore, syncStore } = fakes;
    for (const path of await photoStore.listPhotoPaths()) await photoStore.deletePhoto(path);
    await runtime.logStore.database.executeScript('UPDATE sync_state SET last_synced_at = NULL');
    runtime.syncController.subscribeToPhotos(() => {
      syncStore.pullPhoto = () => new Promise(() => {});
    });
    void runtime.syncController.requestSync();
  });
  await app.page.waitForFunction(() => cairnbookDev.runtime.syncController.getState().isRestoring);
}

/** Runs `steps` in order, then opens `path`. */
const createScene =
  (path: string, ...steps: Scene[]): Scene =>
  async (app) => {
    for (const step of steps) await step(app);
    await app.navigateTo(path);
  };

export default {
  'sync-up-to-date': createScene(SYNC_PATH, waitForSync),
  'sync-restoring': createScene(SYNC_PATH, suspendRestore),
  'sync-restoring-lists': createScene('/', suspendRestore),
  'sync-offline': createScene(
    SYNC_PATH,
    waitForSync,
    (app) => app.applyControl('network', 'offline'),
    logThreeDays,
  ),
  'sync-failed': createScene(SYNC_PATH, changeCloud('failing')),
  'sync-set-aside': createScene(SYNC_PATH, (app) =>
    app.page.evaluate(async () => {
      const { logStore, syncController } = cairnbookDev.runtime;
      await logStore.database.executeScript("INSERT INTO set_aside_batches VALUES ('a', '', 1)");
      await syncController.requestSync();
    }),
  ),
  'sync-cloud-copy-missing': createScene(SYNC_PATH, changeCloud('erase')),
  async 'sync-upload-confirmation'(app) {
    await createScene(SYNC_PATH, changeCloud('switchAccount'))(app);
    await app.pressControl(app.t('sync.upload.action'));
  },
  'sync-icloud-signed-out': createScene(SYNC_PATH, changeCloud('signedOut')),
  'sync-icloud-full': createScene('/settings', changeCloud('full')),
  'sync-drive-invitation': createScene('/settings', prepareInvitation),
  async 'sync-drive-connect-failed'(app) {
    await prepareInvitation(app, 'fail');
    await app.navigateTo(SYNC_PATH);
    await app.pressControl(app.t('sync.connect.action'));
    await app.page.getByText(app.t('sync.connect.failed')).first().waitFor();
  },
} satisfies Scenes;
