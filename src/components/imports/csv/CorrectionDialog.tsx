import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/shared/DiscardDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { getCorrectableTexts, listCorrectableFields } from '@/domain/imports/csv/rowChoices';
import type { CsvField, DoubtfulRow, FieldTexts } from '@/domain/imports/csv/types';
import { useToday } from '@/hooks/device';

import { useCsvText } from './useCsvText';

interface CorrectionProps {
  row: DoubtfulRow;
  onSave(texts: Partial<FieldTexts>): void;
  onClose(): void;
}

interface CorrectionFormProps extends CorrectionProps {
  onEdit(hasChanges: boolean): void;
}

function CorrectionForm({ row, onEdit, onSave, onClose }: CorrectionFormProps) {
  const { t } = useTranslation();
  const { getFieldLabel, getIssueMessage } = useCsvText();
  const today = useToday();
  const fields = listCorrectableFields(row);
  const [initialTexts] = useState(() => getCorrectableTexts(row));
  const [texts, setTexts] = useState(initialTexts);

  function updateText(field: CsvField, text: string) {
    const nextTexts = { ...texts, [field]: text };
    setTexts(nextTexts);
    onEdit(fields.some((candidate) => nextTexts[candidate] !== initialTexts[candidate]));
  }

  function findErrorMessage(field: CsvField): string | null {
    const issue = row.issues.find((candidate) => candidate.field === field);
    return issue && texts[field] === initialTexts[field] ? getIssueMessage(issue.reason) : null;
  }

  return (
    <>
      {fields.map((field, index) => (
        <Section key={field} title={getFieldLabel(field)}>
          <TextField
            label={getFieldLabel(field)}
            value={texts[field] ?? ''}
            autoFocus={index === 0}
            autoCorrect={false}
            multiline={field === 'notes' || field === 'companions'}
            className="max-h-48 py-3"
            errorMessage={findErrorMessage(field)}
            onChangeText={(text) => updateText(field, text)}
          />
          {field === 'date' && (
            <AppText variant="small" color="textMuted" className="px-1">
              {t('imports.rows.dateHint', { example: today })}
            </AppText>
          )}
        </Section>
      ))}
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={t('common.save')} onPress={() => onSave(texts)} />
      </ButtonRow>
    </>
  );
}

/** Edits the cells that keep a row out of the import. */
export function CorrectionDialog({ row, onSave, onClose }: CorrectionProps) {
  const { t } = useTranslation();
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasChanges ? () => setIsConfirmingDiscard(true) : onClose;
  return (
    <>
      <Dialog
        title={t('imports.rowNumber', { number: row.rowNumber })}
        message={row.texts.peak || undefined}
        onClose={requestClose}
      >
        <CorrectionForm row={row} onEdit={setHasChanges} onSave={onSave} onClose={requestClose} />
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog onClose={() => setIsConfirmingDiscard(false)} onConfirm={onClose} />
      )}
    </>
  );
}
