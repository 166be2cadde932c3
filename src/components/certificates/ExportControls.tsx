import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowCard } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/runtime';

import type { CertificatePage } from './certificatePage';
import { useCertificateExport } from './useCertificateExport';

interface ExportControlsProps {
  page: CertificatePage;
  viewRef: RefObject<View | null>;
}

export function ExportControls({ page, viewRef }: ExportControlsProps) {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  const { pendingFormat, isLibraryDenied, dismissDenial, sharePdf, shareImage, saveImage } =
    useCertificateExport(page, viewRef);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheetAndRun(action: () => void) {
    setIsSheetOpen(false);
    action();
  }

  function openAppSettings() {
    dismissDenial();
    void systemLinks.openAppSettings();
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t('certificates.image')}
          icon={ImageIcon}
          variant="secondary"
          isBusy={pendingFormat === 'image'}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          label={t('certificates.sharePdf')}
          icon={Share}
          isBusy={pendingFormat === 'pdf'}
          onPress={sharePdf}
        />
      </ButtonRow>
      {isSheetOpen && (
        <Sheet title={t('certificates.image')} onClose={() => setIsSheetOpen(false)}>
          <RowCard>
            <MenuRow
              icon={Share}
              label={t('certificates.shareImage')}
              hasChevron={false}
              onPress={() => closeSheetAndRun(shareImage)}
            />
            <MenuRow
              icon={Download}
              label={t('certificates.saveImage')}
              hasChevron={false}
              onPress={() => closeSheetAndRun(saveImage)}
            />
          </RowCard>
        </Sheet>
      )}
      {isLibraryDenied && (
        <ConfirmDialog
          title={t('photo.libraryDenied')}
          message={t('certificates.saveDenied')}
          confirmLabel={t('common.openSettings')}
          onConfirm={openAppSettings}
          onClose={dismissDenial}
        />
      )}
    </>
  );
}
