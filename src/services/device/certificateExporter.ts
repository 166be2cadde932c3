import { File } from 'expo-file-system';
import { Asset as LibraryAsset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CertificateExporter, CertificateImage } from '../certificateExporter';
import { openAssetFile } from './assetFile';
import { prepareExportFile } from './exportFile';

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

async function writeImageFile(image: CertificateImage, title: string): Promise<File> {
  // react-native-view-shot takes the size in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(image.viewRef, {
    format: 'png',
    result: 'base64',
    width: image.pixelSize.width / pixelsPerUnit,
    height: image.pixelSize.height / pixelsPerUnit,
  });
  const file = prepareExportFile(title, 'png');
  file.write(base64, { encoding: 'base64' });
  return file;
}

export function createCertificateExporter(): CertificateExporter {
  return {
    readFontBase64: async (fontAsset) => (await openAssetFile(fontAsset)).base64(),

    async sharePdf({ html, pageSize }, title) {
      const { uri } = await printToFileAsync({ html, ...pageSize, margins: NO_MARGINS });
      const file = prepareExportFile(title, 'pdf');
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    async shareImage(image, title) {
      const file = await writeImageFile(image, title);
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    },

    async saveImageToLibrary(image, title) {
      const isWriteOnly = true;
      const permission = await requestPermissionsAsync(isWriteOnly);
      if (!permission.granted) return 'denied';
      const file = await writeImageFile(image, title);
      await LibraryAsset.create(file.uri);
      return 'saved';
    },
  };
}
