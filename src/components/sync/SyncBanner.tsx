import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useSyncDisplayStatus } from '@/hooks/sync';

import { ConnectDriveButton } from './ConnectDriveButton';
import { PausedBanner } from './PausedBanner';

/** The notice at the top of Settings. It renders nothing unless sync needs the user to act. */
export function SyncBanner() {
  const { t } = useTranslation();
  const displayStatus = useSyncDisplayStatus();
  if (displayStatus !== 'notConnected') return <PausedBanner />;
  return (
    <Banner
      icon={CloudUpload}
      tone="primary"
      title={t('sync.invitation.title')}
      message={t('sync.invitation.message')}
    >
      <ConnectDriveButton />
    </Banner>
  );
}
