import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';
import { useSyncDisplayStatus } from '@/hooks/sync';

export function SyncSettingsRow() {
  const { t } = useTranslation();
  const displayStatus = useSyncDisplayStatus();
  return (
    <MenuRow
      icon={Cloud}
      label={t('sync.title')}
      value={t(`sync.status.${displayStatus}`)}
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}
