import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { MenuRow } from '@/components/ui/MenuRow';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { listColumnSamples } from '@/domain/imports/csv/columnChoices';
import { isMappingComplete } from '@/domain/imports/csv/tableLayout';
import { CSV_FIELDS, type CsvField } from '@/domain/imports/csv/types';
import type { CsvSession } from '@/hooks/importsCsv';
import { useFormatter } from '@/hooks/runtime';

import { SummaryCard } from '../SummaryCard';
import { DateOrderSection } from './DateOrderSection';
import { EncodingSection } from './EncodingSection';
import { OptionPicker } from './OptionPicker';
import { UnmappedColumnsBanner } from './UnmappedColumnsBanner';
import { useCsvText } from './useCsvText';

export function ColumnsStep({ session, onContinue }: { session: CsvSession; onContinue(): void }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const { getFieldLabel, getColumnName } = useCsvText();
  const [editedField, setEditedField] = useState<CsvField | null>(null);
  const { table, mapping, dateOrder, dateOrderExample } = session;
  useAnnouncement(t('imports.columns.message'));

  function describeColumn(columnIndex: number | null) {
    if (columnIndex === null) return { label: t('imports.columns.none') };
    const description = joinDetails(listColumnSamples(table, columnIndex)) || undefined;
    return { label: getColumnName(table, columnIndex), description };
  }

  function findErrorMessage(): string | null {
    if (!isMappingComplete(mapping)) return t('imports.columns.required');
    return dateOrderExample && dateOrder === null ? t('imports.columns.orderRequired') : null;
  }

  const errorMessage = findErrorMessage();
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button
        label={t('imports.continue')}
        isDisabled={errorMessage !== null}
        isBusy={session.isProposing || session.encodingChange.isPending}
        onPress={onContinue}
      />
    </>
  );
  return (
    <Screen header={<NavigationBar title={t('imports.csv.title')} isModal />} footer={footer}>
      <ScreenScroll>
        <SummaryCard
          fileLabel={session.fileName}
          title={t('imports.rowCount', { count: table.rows.length })}
          message={t('imports.columns.message')}
        />
        <DateOrderSection session={session} />
        <EncodingSection session={session} />
        <Section title={t('imports.columns.title')}>
          <UnmappedColumnsBanner session={session} />
          <RowCard>
            {CSV_FIELDS.map((field) => {
              const { label, description } = describeColumn(mapping[field] ?? null);
              return (
                <MenuRow
                  key={field}
                  label={getFieldLabel(field)}
                  value={label}
                  description={description}
                  onPress={() => setEditedField(field)}
                />
              );
            })}
          </RowCard>
        </Section>
      </ScreenScroll>
      {editedField && (
        <OptionPicker
          title={getFieldLabel(editedField)}
          values={[null, ...table.headers.keys()]}
          selectedValue={mapping[editedField] ?? null}
          describeValue={describeColumn}
          onSelect={(columnIndex) => session.setColumn(editedField, columnIndex)}
          onClose={() => setEditedField(null)}
        />
      )}
    </Screen>
  );
}
