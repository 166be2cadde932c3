import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';

import type { CertificateExporter, CertificateImage } from '@/services/certificateExporter';

import { downloadFile, fetchBase64 } from './browserFiles';

async function downloadImage(
  { viewRef, pixelSize }: CertificateImage,
  title: string,
): Promise<void> {
  downloadFile(`${title}.png`, await captureRef(viewRef, { ...pixelSize, result: 'data-uri' }));
}

/** Downloads the image, and the HTML that a phone would print to PDF. */
export const browserCertificateExporter: CertificateExporter = {
  readFontBase64: (fontAsset) => fetchBase64(Asset.fromModule(fontAsset).uri),
  sharePdf: async ({ html }, title) =>
    downloadFile(`${title}.html`, URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
  shareImage: downloadImage,
  saveImageToLibrary: (image, title) => downloadImage(image, title).then(() => 'saved'),
};
