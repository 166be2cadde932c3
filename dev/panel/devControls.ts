import { fromBase64 } from '@exodus/bytes/base64.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';

import { toCalendarDate } from '@/domain/calendarDate';
import { PRO_PRODUCTS } from '@/domain/entitlement';
import type { Runtime } from '@/hooks/runtime';

import { FAKE_BILLING_MODES } from '../billing.fake';
import { FAKE_EXPORTER_MODES } from '../certificateExporter.fake';
import type { DevEnvironment } from '../createDevEnvironment';
import { FAKE_PHOTO_PICKER_MODES } from '../photoPicker.fake';
import { FAKE_PLACE_SEARCH_MODES } from '../placeSearch.fake';
import { createSampleLog, SAMPLE_PHOTO_PATHS } from '../sampleLog';
import samplePhotos from '../samplePhotos.json';
import { FAKE_CLOUD_MODES } from '../syncstore.fake';

/** Actions by option name, by control name. The dev panel and the e2e tests both use them. */
export type DevControls = Record<string, Record<string, () => unknown>>;

function mapOptions<Option extends string>(
  options: readonly Option[],
  apply: (option: Option) => unknown,
) {
  return Object.fromEntries(options.map((option) => [option, () => apply(option)]));
}

async function loadSampleLog({ services }: DevEnvironment, { logStore }: Runtime) {
  for (const [index, photoPath] of SAMPLE_PHOTO_PATHS.entries()) {
    await services.photoStore.writePhoto(photoPath, fromBase64(samplePhotos[index] ?? ''));
  }
  await logStore.commitLocalChanges(createSampleLog(toCalendarDate(services.clock.getNow())));
}

/** Returns to a first launch. The fake cloud keeps its data unless it was erased first. */
async function erasePhone({ logStore: { database }, syncController }: Runtime) {
  // A browser reloads at its current address, and only the tabs lead to onboarding.
  router.dismissTo('/');
  syncController.stop();
  const tables = await database.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  const dropStatements = tables.map(({ name }) => `DROP TABLE ${name};`).join('');
  await database.executeScript(
    `PRAGMA foreign_keys = OFF; ${dropStatements} PRAGMA user_version = 0;`,
  );
  await AsyncStorage.clear();
  await reloadAppAsync();
}

export function createDevControls(environment: DevEnvironment, runtime: Runtime): DevControls {
  const { services, fakes, cloudBlobs } = environment;
  const { billing, cloud, accessibilityMonitor } = fakes;
  const eraseCloud = () => [...cloudBlobs.keys()].forEach((name) => cloudBlobs.delete(name));
  const changeCloud = (change: () => unknown) => {
    change();
    void runtime.syncController.requestSync();
  };

  const serviceControls: DevControls = {
    log: {
      sample: () => loadSampleLog(environment, runtime),
      newPhone: () => erasePhone(runtime),
      eraseAll() {
        eraseCloud();
        return erasePhone(runtime);
      },
    },
    network: mapOptions(['online', 'offline'], (state) =>
      fakes.networkMonitor.setOnline(state === 'online'),
    ),
    store: mapOptions(FAKE_BILLING_MODES, billing.setMode),
    pro: {
      ...mapOptions(PRO_PRODUCTS, billing.grantProduct),
      expire: billing.expireEntitlement,
      approvePending: billing.approvePendingPurchase,
    },
    cloud: {
      ...mapOptions(FAKE_CLOUD_MODES, (mode) => changeCloud(() => cloud.setMode(mode))),
      switchAccount: () => changeCloud(() => cloud.switchAccount(services.generateId())),
      erase: () => changeCloud(eraseCloud),
    },
    placeSearch: mapOptions(FAKE_PLACE_SEARCH_MODES, fakes.placeSearch.setMode),
  };
  // A phone uses its real camera, share sheet and accessibility settings.
  if (services !== fakes) return serviceControls;

  return {
    ...serviceControls,
    photoAccess: mapOptions(FAKE_PHOTO_PICKER_MODES, fakes.photoPicker.setMode),
    csvExport: mapOptions(['succeed', 'fail'], (mode) =>
      fakes.fileSharer.setFailing(mode === 'fail'),
    ),
    certificateExport: mapOptions(FAKE_EXPORTER_MODES, fakes.certificateExporter.setMode),
    textSize: mapOptions(['100', '150', '200'], (percent) =>
      accessibilityMonitor.setSettings({ fontScale: Number(percent) / 100 }),
    ),
    screenReader: mapOptions(['off', 'on'], (state) =>
      accessibilityMonitor.setSettings({ isScreenReaderEnabled: state === 'on' }),
    ),
  };
}
