import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useCsvExport } from '@/hooks/csvExport';
import { useOpenLogDay } from '@/hooks/navigation';
import { showSnackbar } from '@/store/snackbarStore';

export function CsvExportRow() {
  const { t } = useTranslation();
  const openLogDay = useOpenLogDay();
  const { isExporting, startExport } = useCsvExport({
    onEmptyLog: () =>
      showSnackbar({
        message: t('csvExport.empty'),
        action: { label: t('logDay.title'), onPress: () => openLogDay() },
      }),
    onError: (): void =>
      showSnackbar({
        message: t('csvExport.failed'),
        action: { label: t('common.retry'), onPress: startExport },
      }),
  });
  const busyMessage = isExporting ? t('csvExport.busy') : undefined;
  useAnnouncement(busyMessage);

  return (
    <MenuRow
      icon={Share}
      label={t('csvExport.action')}
      value={busyMessage}
      accessory={isExporting ? <Spinner /> : undefined}
      isDisabled={isExporting}
      onPress={startExport}
    />
  );
}
