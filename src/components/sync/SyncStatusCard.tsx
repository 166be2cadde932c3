import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsLargeText, useIsOnline } from '@/hooks/device';
import { useFormatter, useRuntime } from '@/hooks/runtime';
import { useCloudProviderName, useSyncValue } from '@/hooks/sync';
import type { DisplayStatus } from '@/sync/displayStatus';
import type { ColorToken } from '@/theme/colors';

import { SyncProgressBar } from './SyncProgressBar';

type ConnectedStatus = Exclude<DisplayStatus, 'notConnected'>;

const STATUS_STYLES = {
  upToDate: { icon: CloudCheck, color: 'primary', className: 'bg-primarySubtle' },
  syncing: { icon: CloudSync, color: 'primary', className: 'bg-primarySubtle' },
  changesWaiting: { icon: CloudUpload, color: 'primary', className: 'bg-primarySubtle' },
  offline: { icon: CloudOff, color: 'textMuted', className: 'bg-surfaceMuted' },
  paused: { icon: Pause, color: 'accent', className: 'bg-accentSubtle' },
  failed: { icon: CloudAlert, color: 'danger', className: 'bg-dangerSubtle' },
} satisfies Record<ConnectedStatus, { icon: LucideIcon; color: ColorToken; className: string }>;

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="small" color="textMuted" className="shrink">
        {label}
      </AppText>
      <AppText variant="data" className="shrink">
        {value}
      </AppText>
    </View>
  );
}

export function SyncStatusCard({ status }: { status: ConnectedStatus }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatter();
  const { syncController } = useRuntime();
  const providerName = useCloudProviderName();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const { isRunning, isRestoring, lastSyncedAt, pendingChangeCount } = useSyncValue(
    (state) => state,
  );
  const { icon, color, className } = STATUS_STYLES[status];
  const title =
    status === 'syncing' && isRestoring ? t('sync.restoring') : t(`sync.status.${status}`);
  useAnnouncement(title);

  return (
    <Card contourPatternIndex={1} className="gap-4 p-4">
      <View className={`gap-3 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <View className={`h-14 w-14 items-center justify-center rounded-full ${className}`}>
          <Icon icon={icon} color={color} size={28} strokeWidth={1.7} />
        </View>
        <View className="shrink gap-0.5">
          <AppText variant="data" color="textMuted">
            {t(`sync.provider.${providerName}`)}
          </AppText>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
      </View>
      {status !== 'paused' && <AppText color="textMuted">{t(`sync.message.${status}`)}</AppText>}
      <SyncProgressBar />
      <View className="gap-2 border-t border-border pt-3">
        <DetailRow
          label={t('sync.lastSynced')}
          value={lastSyncedAt === null ? t('sync.neverSynced') : formatDateTime(lastSyncedAt)}
        />
        {pendingChangeCount > 0 && (
          <DetailRow label={t('sync.changesWaiting')} value={formatNumber(pendingChangeCount)} />
        )}
      </View>
      <Button
        label={t('sync.syncNow')}
        icon={RefreshCw}
        variant={status === 'paused' ? 'secondary' : 'primary'}
        isBusy={isRunning}
        isDisabled={!isOnline}
        onPress={() => void syncController.requestSync()}
      />
    </Card>
  );
}
