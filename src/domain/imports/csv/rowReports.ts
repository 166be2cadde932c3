import type { CalendarDate } from '../../calendarDate';
import { hasText } from './tableLayout';
import type { CsvChoices, CsvProposal, CsvRow, CsvTable } from './types';

const REPORT_KINDS = [
  'skipped',
  'ignored',
  'twoDigitYear',
  'serialDate',
  'repeatedAscent',
  'weatherMovedToNotes',
] as const;

export interface ReportedRow {
  rowNumber: number;
  text: string;
  /** The date that the row was imported on, or null when it was left out. */
  date: CalendarDate | null;
}

/** The rows that the import left out, or interpreted, for one reason. */
export interface RowReport {
  kind: (typeof REPORT_KINDS)[number];
  rows: readonly ReportedRow[];
}

function toOmittedRow({ rowNumber, cells }: CsvRow): ReportedRow {
  return { rowNumber, text: cells.filter(hasText).join(' · '), date: null };
}

/** Returns each report that has rows. */
export function listRowReports(
  table: CsvTable,
  { skippedRowNumbers }: CsvChoices,
  { notices }: CsvProposal,
): RowReport[] {
  function listRows(kind: RowReport['kind']): ReportedRow[] {
    if (kind === 'ignored') return table.ignoredRows.map(toOmittedRow);
    if (kind === 'skipped') {
      return table.rows.filter((row) => skippedRowNumbers?.has(row.rowNumber)).map(toOmittedRow);
    }
    return notices.filter((notice) => notice.kind === kind);
  }
  return REPORT_KINDS.map((kind) => ({ kind, rows: listRows(kind) })).filter(
    ({ rows }) => rows.length > 0,
  );
}
