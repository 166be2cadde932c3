import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface PdfDocument {
  html: string;
  /** In points, 72 to the inch. */
  pageSize: { width: number; height: number };
}

export interface CertificateImage {
  viewRef: RefObject<View | null>;
  /** The size of the PNG. */
  pixelSize: { width: number; height: number };
}

/** `title` is the user's text. It becomes the file name once unsafe characters are replaced. */
export interface CertificateExporter {
  /** Returns the bytes of a bundled font as base64, for embedding in `PdfDocument.html`. */
  readFontBase64(fontAsset: number): Promise<string>;
  sharePdf(pdf: PdfDocument, title: string): Promise<void>;
  shareImage(image: CertificateImage, title: string): Promise<void>;
  saveImageToLibrary(image: CertificateImage, title: string): Promise<'saved' | 'denied'>;
}
