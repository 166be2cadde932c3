import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { useServices } from '@/hooks/runtime';
import { showSnackbar } from '@/store/snackbarStore';

import type { CertificatePage } from './certificatePage';
import { createCertificatePdf } from './certificatePdf';

/** A4 at 150 pixels to the inch, which is close to the view's own resolution on a phone. */
const IMAGE_PIXEL_SIZE = { width: 1240, height: 1754 };

type ExportFormat = 'pdf' | 'image';

/** Shares or saves `page`, one export at a time. `viewRef` is its CertificateView. */
export function useCertificateExport(page: CertificatePage, viewRef: RefObject<View | null>) {
  const { t } = useTranslation();
  const { certificateExporter: exporter } = useServices();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  // A second tap can arrive before `pendingFormat` has disabled the buttons.
  const isExporting = useRef(false);
  const image = { viewRef, pixelSize: IMAGE_PIXEL_SIZE };

  async function runExport(format: ExportFormat, exportFile: () => Promise<void>) {
    if (isExporting.current) return;
    isExporting.current = true;
    setPendingFormat(format);
    try {
      await exportFile();
    } catch {
      showSnackbar({ message: t('certificates.exportFailed') });
    }
    isExporting.current = false;
    setPendingFormat(null);
  }

  async function sharePdf() {
    await exporter.sharePdf(await createCertificatePdf(page, exporter), page.title);
  }

  async function saveImage() {
    if ((await exporter.saveImageToLibrary(image, page.title)) === 'denied') {
      setIsLibraryDenied(true);
      return;
    }
    playSuccessHaptic();
    showSnackbar({ message: t('certificates.saved') });
  }

  return {
    pendingFormat,
    isLibraryDenied,
    dismissDenial: () => setIsLibraryDenied(false),
    sharePdf: () => void runExport('pdf', sharePdf),
    shareImage: () => void runExport('image', () => exporter.shareImage(image, page.title)),
    saveImage: () => void runExport('image', saveImage),
  };
}
