import { unescapeFormula } from '../../csvExport';
import { hasText } from './tableLayout';
import type { ColumnMapping, CsvField, CsvRow, CsvTable, FieldTexts, RowIssue } from './types';

/** What people and spreadsheets write in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/a|na|nan|null|none)$/i;

/** Returns the text of each field of `row`, with `corrections` in place of its cells. */
export function readFieldTexts(
  { cells }: CsvRow,
  mapping: ColumnMapping,
  corrections: Partial<FieldTexts> | undefined,
  isAppExport: boolean,
): FieldTexts {
  const readText = (field: CsvField) => {
    const columnIndex = mapping[field];
    const cell = columnIndex === undefined ? undefined : cells[columnIndex];
    return corrections?.[field] ?? (cell ? unescapeFormula(cell) : '');
  };
  const readValue = (field: CsvField) => {
    const text = readText(field).trim();
    return text !== '' && PLACEHOLDER_PATTERN.test(text) ? '' : text;
  };
  return {
    date: readValue('date'),
    peak: readText('peak').trim(),
    hillNumber: readValue('hillNumber'),
    height: readValue('height'),
    lists: readText('lists').trim(),
    weather: readValue('weather'),
    temperature: readValue('temperature'),
    companions: isAppExport ? readText('companions') : readValue('companions'),
    notes: isAppExport ? readText('notes') : readText('notes').trim(),
  };
}

/**
 * Reports text beyond the last column, which an unquoted delimiter causes. The issue's text is the
 * notes joined with that text, so that the user can accept it as the corrected notes.
 */
export function findExtraCellsIssue(
  { cells }: CsvRow,
  notes: string,
  { headers, delimiter }: CsvTable,
): RowIssue | null {
  if (cells.length <= headers.length) return null;
  const extraCells = cells.slice(headers.length).filter(hasText);
  if (extraCells.length === 0) return null;
  const text = [notes, ...extraCells].filter(hasText).join(delimiter);
  return { reason: 'extraCells', field: 'notes', text };
}
