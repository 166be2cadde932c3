import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/runtime';
import { useCloudProviderName, useSyncValue } from '@/hooks/sync';

import { ConnectDriveButton } from './ConnectDriveButton';
import { UploadLogButton } from './UploadLogButton';

function SignedOutBanner() {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  const providerName = useCloudProviderName();
  return (
    <Banner
      icon={CloudOff}
      title={t(`sync.signedOut.${providerName}.title`)}
      message={t(`sync.signedOut.${providerName}.message`)}
    >
      {providerName === 'googleDrive' ? (
        <ConnectDriveButton />
      ) : (
        <Button
          label={t('common.openSettings')}
          variant="secondary"
          onPress={() => void systemLinks.openAppSettings()}
        />
      )}
    </Banner>
  );
}

function FullBanner() {
  const { t } = useTranslation();
  const providerName = useCloudProviderName();
  const pendingChangeCount = useSyncValue((state) => state.pendingChangeCount);
  // Records are uploaded first, so with an empty outbox the refused upload was a photo.
  const message =
    pendingChangeCount > 0
      ? t('sync.full.changes', { count: pendingChangeCount })
      : t('sync.full.photos');
  return (
    <Banner icon={CloudOff} title={t(`sync.full.${providerName}.title`)} message={message}>
      <AppText variant="small" color="textMuted" className="-mt-1.5 ps-8">
        {t(`sync.full.${providerName}.hint`)}
      </AppText>
    </Banner>
  );
}

/** Says why sync is paused and what resumes it. */
export function PausedBanner() {
  const { t } = useTranslation();
  const status = useSyncValue((state) => state.status);
  switch (status) {
    case 'signedOut':
      return <SignedOutBanner />;
    case 'full':
      return <FullBanner />;
    case 'accountChanged':
    case 'cloudCopyMissing':
      return (
        <Banner
          icon={CloudAlert}
          title={t(`sync.${status}.title`)}
          message={t(`sync.${status}.message`)}
        >
          {/* The key closes an open confirmation when its reason changes. */}
          <UploadLogButton key={status} />
        </Banner>
      );
    default:
      return null;
  }
}
