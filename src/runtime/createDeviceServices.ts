import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createStoreBilling } from '@/services/billing/storeBilling';
import { createAccessibilityMonitor } from '@/services/device/accessibilityMonitor';
import { createCertificateExporter } from '@/services/device/certificateExporter';
import { getDeviceLocale } from '@/services/device/deviceLocale';
import { createFilePicker } from '@/services/device/filePicker';
import { createFileSharer } from '@/services/device/fileSharer';
import { createLayoutDirection } from '@/services/device/layoutDirection';
import { createNetworkMonitor } from '@/services/device/networkMonitor';
import { loadOutlineTiles } from '@/services/device/outlineTiles';
import { createPhotoPicker } from '@/services/device/photoPicker';
import { createPhotoStore } from '@/services/device/photoStore';
import { openSqliteConnection } from '@/services/device/sqliteConnection';
import { SystemDatePicker } from '@/services/device/SystemDatePicker';
import { createSystemLinks } from '@/services/device/systemLinks';
import { createTileMap } from '@/services/map/createTileMap';
import { createNativePlaceSearch } from '@/services/placeSearch/nativePlaceSearch';
import { DATABASE_NAME, type Services } from '@/services/services';
import { createCloudProvider } from '@/services/sync/createCloudProvider';
import { createSyncStore } from '@/services/sync/syncStore';
import { calculateNativeSha256 } from '@/sync/nativeSha256';
import { createWidgetPublisher } from '@/widgets/deviceWidgets';

/** Wires the real adapters. */
export function createDeviceServices(): Services {
  const clock = { getNow: Date.now };
  const networkMonitor = createNetworkMonitor();
  const cloudProvider = createCloudProvider();
  return {
    clock,
    generateId: randomUUID,
    openSqlConnection: () => openSqliteConnection(DATABASE_NAME),
    getDeviceLocale,
    storage: AsyncStorage,
    accessibilityMonitor: createAccessibilityMonitor(),
    networkMonitor,
    layoutDirection: createLayoutDirection(),
    systemLinks: createSystemLinks(),
    datePicker: {
      presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
      Component: SystemDatePicker,
    },
    photoPicker: createPhotoPicker(),
    photoStore: createPhotoStore(randomUUID),
    filePicker: createFilePicker(),
    fileSharer: createFileSharer(),
    certificateExporter: createCertificateExporter(),
    TileMap: createTileMap(),
    loadOutlineTiles,
    billing: createStoreBilling({ networkMonitor, clock }),
    placeSearch: createNativePlaceSearch(networkMonitor),
    cloudProvider,
    syncStore: createSyncStore(cloudProvider.blobStore, calculateNativeSha256),
    widgetPublisher: createWidgetPublisher(),
  };
}
