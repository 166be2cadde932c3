import { useTranslation } from 'react-i18next';

import { CsvFileError } from '@/domain/imports/csv/csvFileError';
import type { CsvField, CsvTable, RowIssueReason } from '@/domain/imports/csv/types';

const FIELD_LABEL_KEYS = {
  date: 'logDay.date',
  peak: 'peakSearch.placeholder',
  hillNumber: 'imports.columns.hillNumber',
  height: 'peak.height',
  lists: 'tabs.lists',
  weather: 'logDay.weather',
  temperature: 'imports.columns.temperature',
  companions: 'logDay.companions',
  notes: 'logDay.notes',
} as const satisfies Record<CsvField, string>;

const ISSUE_MESSAGE_KEYS = {
  peakMissing: 'imports.issues.peakMissing',
  peakUnknown: 'imports.issues.peakUnknown',
  peakAmbiguous: 'imports.issues.peakAmbiguous',
  heightMismatch: 'imports.issues.heightMismatch',
  heightInvalid: 'imports.issues.heightInvalid',
  dateMissing: 'imports.issues.dateMissing',
  dateIncomplete: 'imports.issues.dateIncomplete',
  dateInvalid: 'dayErrors.dateInvalid',
  dateTooEarly: 'dayErrors.dateTooEarly',
  dateInFuture: 'dayErrors.dateInFuture',
  dateOrderRequired: 'imports.issues.dateOrderRequired',
  weatherUnknown: 'imports.issues.weatherUnknown',
  temperatureInvalid: 'dayErrors.temperatureInvalid',
  tooManyCompanions: 'dayErrors.tooManyCompanions',
  companionTooLong: 'dayErrors.companionTooLong',
  notesTooLong: 'dayErrors.notesTooLong',
  joinedNotesTooLong: 'imports.issues.joinedNotesTooLong',
  extraCells: 'imports.issues.extraCells',
} as const satisfies Record<RowIssueReason, string>;

/** Puts the fields, issues and errors of CSV import in the user's words. */
export function useCsvText() {
  const { t } = useTranslation();
  return {
    getFieldLabel: (field: CsvField) => t(FIELD_LABEL_KEYS[field]),
    getIssueMessage: (reason: RowIssueReason) => t(ISSUE_MESSAGE_KEYS[reason]),
    getColumnName: ({ headers }: CsvTable, columnIndex: number) =>
      headers[columnIndex] || t('imports.columns.numbered', { number: columnIndex + 1 }),

    describeFileError(error: unknown): string {
      if (!(error instanceof CsvFileError)) return t('imports.errors.unreadable');
      switch (error.code) {
        case 'tooLarge':
        case 'tooManyRows':
        case 'empty':
          return t(`imports.csv.errors.${error.code}`);
        case 'malformed':
          return t('imports.csv.errors.malformed', { number: error.rowNumber });
        default:
          return t('imports.csv.errors.notText');
      }
    },
  };
}
