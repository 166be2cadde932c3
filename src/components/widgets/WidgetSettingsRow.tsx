import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { ProBadge } from '@/components/shared/ProBadge';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAccess } from '@/hooks/access';
import { useFormatter } from '@/hooks/runtime';
import { useWidgetList } from '@/hooks/widgets';

export function WidgetSettingsRow() {
  const { t } = useTranslation();
  const { getListTitle } = useFormatter();
  const list = useWidgetList();
  const isAllowed = useAccess().isAllowed({ type: 'useFeature', feature: 'widgets' });
  const choiceName = list ? getListTitle(list) : t('widgets.allPeaks');
  return (
    <MenuRow
      label={t('widgets.title')}
      icon={LayoutGrid}
      value={isAllowed ? choiceName : t('common.pro')}
      accessory={isAllowed ? undefined : <ProBadge />}
      onPress={() => router.navigate('/settings/widget')}
    />
  );
}
