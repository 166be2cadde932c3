import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EmptyView } from '@/components/ui/EmptyView';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useSyncDisplayStatus, useSyncValue } from '@/hooks/sync';

import { ConnectDriveButton } from './ConnectDriveButton';
import { PausedBanner } from './PausedBanner';
import { SyncExplanation } from './SyncExplanation';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen() {
  const { t } = useTranslation();
  const displayStatus = useSyncDisplayStatus();
  const hasSetAsideRecords = useSyncValue((state) => state.setAsideCount > 0);
  return (
    <Screen header={<NavigationBar title={t('sync.title')} />}>
      <ScreenScroll>
        {displayStatus === 'paused' && <PausedBanner />}
        {hasSetAsideRecords && (
          <Banner
            icon={CircleArrowUp}
            title={t('sync.setAside.title')}
            message={t('sync.setAside.message')}
          />
        )}
        {displayStatus === 'notConnected' ? (
          <EmptyView
            icon={CloudUpload}
            title={t('sync.invitation.title')}
            message={t('sync.invitation.message')}
          >
            <ConnectDriveButton />
          </EmptyView>
        ) : (
          <SyncStatusCard status={displayStatus} />
        )}
        <SyncExplanation />
      </ScreenScroll>
    </Screen>
  );
}
