import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { CsvSession } from '@/hooks/importsCsv';
import { useFormatter } from '@/hooks/runtime';

import { useCsvText } from './useCsvText';

export function UnmappedColumnsBanner({ session: { table, proposal } }: { session: CsvSession }) {
  const { t } = useTranslation();
  const { joinList } = useFormatter();
  const { getColumnName } = useCsvText();
  const columnIndexes = proposal?.unmappedColumnIndexes ?? [];
  if (columnIndexes.length === 0) return null;
  return (
    <Banner
      icon={EyeOff}
      title={t('imports.columns.unmapped')}
      message={joinList(columnIndexes.map((columnIndex) => getColumnName(table, columnIndex)))}
    />
  );
}
