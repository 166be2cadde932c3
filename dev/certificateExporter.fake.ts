import type { CertificateExporter, PdfDocument } from '@/services/certificateExporter';

export const FAKE_EXPORTER_MODES = ['succeed', 'denied', 'fail'] as const;
type FakeExporterMode = (typeof FAKE_EXPORTER_MODES)[number];

interface ExportedCertificate {
  destination: 'sharedPdf' | 'sharedImage' | 'library';
  title: string;
  pdf?: PdfDocument;
}

interface FakeCertificateExporter extends CertificateExporter {
  exportedCertificates: ExportedCertificate[];
  setMode(mode: FakeExporterMode): void;
}

/** Records each export, then passes it to `delegate` if that implements the method. */
export function createFakeCertificateExporter(
  delegate: Partial<CertificateExporter> = {},
): FakeCertificateExporter {
  const exportedCertificates: ExportedCertificate[] = [];
  let mode: FakeExporterMode = 'succeed';

  function recordExport(certificate: ExportedCertificate): void {
    if (mode === 'fail') throw new Error('mode is fail');
    exportedCertificates.push(certificate);
  }

  return {
    exportedCertificates,
    readFontBase64: delegate.readFontBase64 ?? (async () => 'Zm9udA=='),
    async sharePdf(pdf, title) {
      recordExport({ destination: 'sharedPdf', title, pdf });
      await delegate.sharePdf?.(pdf, title);
    },
    async shareImage(image, title) {
      recordExport({ destination: 'sharedImage', title });
      await delegate.shareImage?.(image, title);
    },
    async saveImageToLibrary(image, title) {
      if (mode === 'denied') return 'denied';
      recordExport({ destination: 'library', title });
      return (await delegate.saveImageToLibrary?.(image, title)) ?? 'saved';
    },
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
