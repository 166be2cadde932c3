import outlinesAsset from '@assets/map/outlines.tiles';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';

import type { SqlConnection } from '@/db/database';
import { getDeviceLocale } from '@/services/device/deviceLocale';
import { encodePhoto } from '@/services/device/photoEncoder';

import { createFakeCertificateExporter } from '../certificateExporter.fake';
import type { FakeServices } from '../createFakeServices';
import { createFakeFilePicker } from '../filePicker.fake';
import { createFakeFileSharer } from '../fileSharer.fake';
import { openPersistedMap } from '../persistedMap';
import { createFakePhotoPicker } from '../photoPicker.fake';
import { createFakePhotoStore, JPEG_DATA_URI_PREFIX } from '../photoStore.fake';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserCertificateExporter } from './browserCertificateExporter';
import { chooseFiles, downloadFile, fetchBase64 } from './browserFiles';
import { addHeadingLevels } from './headingLevels';
import { trackConnection, waitUntilIdle } from './idleMonitor';
import { imitatePhoneStyles } from './phoneStyles';

/** Replaces the in-memory fakes of device features with stand-ins that a person can use in a browser. */
export async function createBrowserServices(
  fakes: FakeServices,
  fakesConnection: SqlConnection,
): Promise<FakeServices> {
  const photoStore = createFakePhotoStore(
    await openPersistedMap(fakesConnection, 'photos', { encode: String, decode: String }),
  );
  const outlineTiles = fetch(Asset.fromModule(outlinesAsset).uri).then((response) =>
    response.json(),
  );
  imitatePhoneStyles(fakes.accessibilityMonitor);
  addHeadingLevels();
  globalThis.cairnbookBrowser = { waitUntilIdle, accessibilityMonitor: fakes.accessibilityMonitor };

  return {
    ...fakes,
    generateId: randomUUID,
    openSqlConnection: async () => trackConnection(await fakes.openSqlConnection()),
    getDeviceLocale,
    storage: AsyncStorage,
    layoutDirection: {
      async applyDirection(direction) {
        document.documentElement.dir = direction;
      },
    },
    loadOutlineTiles: () => outlineTiles,
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    photoStore: {
      ...photoStore,
      importPhoto: async (sourceUri) =>
        photoStore.importPhoto(
          JPEG_DATA_URI_PREFIX + (await fetchBase64(await encodePhoto(sourceUri))),
        ),
    },
    photoPicker: createFakePhotoPicker(async () => {
      const [file] = await chooseFiles({ accept: 'image/*' });
      return file
        ? { outcome: 'picked', uri: URL.createObjectURL(file) }
        : { outcome: 'cancelled' };
    }),
    filePicker: createFakeFilePicker(async ({ allowsMultiple }) =>
      (await chooseFiles({ multiple: allowsMultiple })).map((file) => ({
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        deleteCopy() {},
      })),
    ),
    fileSharer: createFakeFileSharer(({ fileName, text, mimeType }) =>
      downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: mimeType }))),
    ),
    certificateExporter: createFakeCertificateExporter(browserCertificateExporter),
  };
}
