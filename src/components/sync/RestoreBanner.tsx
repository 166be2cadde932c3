import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useSyncValue } from '@/hooks/sync';

import { SyncProgressBar } from './SyncProgressBar';

/** Explains an incomplete log while a new phone downloads it, and otherwise renders nothing. */
export function RestoreBanner() {
  const { t } = useTranslation();
  const isRestoring = useSyncValue((state) => state.isRestoring);
  if (!isRestoring) return null;
  return (
    <Banner icon={CloudDownload} tone="primary" title={t('sync.restoring')}>
      <SyncProgressBar />
    </Banner>
  );
}
