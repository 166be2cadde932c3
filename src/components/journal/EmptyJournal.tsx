import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { CsvImportRow, GpxImportRow } from '@/components/imports/ImportRows';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Section } from '@/components/ui/Section';
import { useOpenLogDay } from '@/hooks/navigation';

export function EmptyJournal() {
  const { t } = useTranslation();
  const openLogDay = useOpenLogDay();
  return (
    <>
      <EmptyView
        icon={BookOpen}
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
      >
        <Button label={t('logDay.title')} icon={Plus} onPress={() => openLogDay()} />
      </EmptyView>
      <Section title={t('imports.journalTitle')}>
        <RowCard>
          <CsvImportRow />
          <GpxImportRow />
        </RowCard>
      </Section>
    </>
  );
}
