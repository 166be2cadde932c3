import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';

import { ProBadge } from '@/components/shared/ProBadge';
import { MenuRow } from '@/components/ui/MenuRow';
import type { GatedAction } from '@/domain/access';
import { useAccess } from '@/hooks/access';

const GPX_IMPORT_ACTION: GatedAction = { type: 'useFeature', feature: 'gpxImport' };

export function CsvImportRow() {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon={Table}
      label={t('imports.csv.title')}
      onPress={() => router.navigate('/import/csv')}
    />
  );
}

export function GpxImportRow() {
  const { t } = useTranslation();
  const { isAllowed, runWithAccess } = useAccess();
  const isLocked = !isAllowed(GPX_IMPORT_ACTION);
  return (
    <MenuRow
      icon={Route}
      label={t('imports.gpx.title')}
      value={isLocked ? t('common.pro') : undefined}
      accessory={isLocked ? <ProBadge /> : undefined}
      onPress={() => runWithAccess(GPX_IMPORT_ACTION, () => router.navigate('/import/gpx'))}
    />
  );
}
