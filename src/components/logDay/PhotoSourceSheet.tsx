import Camera from 'lucide-react-native/icons/camera';
import Expand from 'lucide-react-native/icons/expand';
import Images from 'lucide-react-native/icons/images';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { openPhoto } from '@/hooks/navigation';
import { useServices } from '@/hooks/runtime';
import type { PhotoSource } from '@/services/photoPicker';

interface PhotoSourceSheetProps {
  photoPath: string | null;
  deniedSources: readonly PhotoSource[];
  onPick(source: PhotoSource): void;
  onRemove(): void;
  onClose(): void;
}

export function PhotoSourceSheet({
  photoPath,
  deniedSources,
  onPick,
  onRemove,
  onClose,
}: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  const isCameraDenied = deniedSources.includes('camera');
  const closeAfter = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet title={photoPath ? t('photo.title') : t('photo.add')} onClose={onClose}>
      {deniedSources.length > 0 && (
        <Banner
          icon={ShieldAlert}
          title={isCameraDenied ? t('photo.cameraDenied') : t('photo.libraryDenied')}
          message={t('photo.deniedMessage')}
        >
          <Button
            label={t('common.openSettings')}
            variant="secondary"
            onPress={closeAfter(() => void systemLinks.openAppSettings())}
          />
        </Banner>
      )}
      <RowCard>
        {photoPath !== null && (
          <MenuRow
            icon={Expand}
            label={t('photo.view')}
            onPress={closeAfter(() => openPhoto(photoPath))}
          />
        )}
        {!isCameraDenied && (
          <MenuRow
            icon={Camera}
            label={t('photo.take')}
            onPress={closeAfter(() => onPick('camera'))}
          />
        )}
        {/* The system's library picker works without the library permission. */}
        <MenuRow
          icon={Images}
          label={t('photo.choose')}
          onPress={closeAfter(() => onPick('library'))}
        />
        {photoPath !== null && (
          <MenuRow
            icon={Trash}
            label={t('photo.remove')}
            isDestructive
            hasChevron={false}
            onPress={closeAfter(onRemove)}
          />
        )}
      </RowCard>
    </Sheet>
  );
}
