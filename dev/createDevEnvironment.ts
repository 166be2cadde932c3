import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { SqlConnection } from '@/db/database';
import { openSqliteConnection } from '@/services/device/sqliteConnection';
import type { Services } from '@/services/services';

import { createFakeServices, type FakeServices } from './createFakeServices';
import { openPersistedMap } from './persistedMap';

// The dev entry never opens the production database, although a development build shares its directory.
const LOG_DATABASE_NAME = 'dev-log.db';
const FAKES_DATABASE_NAME = 'dev-fakes.db';
const BILLING_STORAGE_KEY = 'dev.billing';

export interface DevEnvironment {
  /** What the app receives. */
  services: Services;
  /** The fakes behind the dev panel's switches. On a phone, only some of them are in `services`. */
  fakes: FakeServices;
  /** The fake cloud's blobs for its first account. */
  cloudBlobs: Map<string, Uint8Array>;
  fakesConnection: SqlConnection;
}

async function createPhoneServices(fakes: FakeServices): Promise<Services> {
  const { createDeviceServices } = await import('@/runtime/createDeviceServices');
  const { openSqlConnection, networkMonitor, billing, placeSearch, cloudProvider, syncStore } =
    fakes;
  return {
    ...createDeviceServices(),
    openSqlConnection,
    networkMonitor,
    billing,
    placeSearch,
    cloudProvider,
    syncStore,
  };
}

/** Fakes the store, the cloud, place search and the network, and in a browser the device too. */
export async function createDevEnvironment(): Promise<DevEnvironment> {
  const fakesConnection = await openSqliteConnection(FAKES_DATABASE_NAME);
  const cloudBlobs = await openPersistedMap<Uint8Array>(fakesConnection, 'cloud_blobs', {
    encode: toBase64,
    decode: fromBase64,
  });
  const fakes = createFakeServices({
    clock: { getNow: Date.now },
    openSqlConnection: () => openSqliteConnection(LOG_DATABASE_NAME),
    billingState: JSON.parse((await AsyncStorage.getItem(BILLING_STORAGE_KEY)) ?? '{}'),
    cloudOptions: {
      providerName: Platform.OS === 'android' ? 'googleDrive' : 'icloud',
      storage: new Map([['account-1', cloudBlobs]]),
    },
  });
  fakes.billing.subscribeToState(
    (state) => void AsyncStorage.setItem(BILLING_STORAGE_KEY, JSON.stringify(state)),
  );

  if (Platform.OS !== 'web') {
    return { services: await createPhoneServices(fakes), fakes, cloudBlobs, fakesConnection };
  }
  const { createBrowserServices } = await import('./browser/createBrowserServices');
  const browserFakes = await createBrowserServices(fakes, fakesConnection);
  return { services: browserFakes, fakes: browserFakes, cloudBlobs, fakesConnection };
}
