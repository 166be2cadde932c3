import Papa from 'papaparse';

import { isFullDateText } from './dateText';
import { type ColumnMapping, CSV_FIELDS, type CsvField, type CsvRow } from './types';
import { findHeaderField } from './vocabulary';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16_384;
const SAMPLE_ROW_COUNT = 30;
const MAX_SAMPLED_COLUMN_COUNT = 200;
/** One recognised cell can be a title or a data value. */
const MIN_HEADER_FIELD_COUNT = 2;
const INTEGER_PATTERN = /^\s*\d+\s*$/;

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Maps each field to the first column whose header names it. */
export function detectColumnMapping(headers: readonly string[]): ColumnMapping {
  const headerFields = headers.slice(0, MAX_SAMPLED_COLUMN_COUNT).map(findHeaderField);
  const mapping: Partial<Record<CsvField, number>> = {};
  for (const field of CSV_FIELDS) {
    if (headerFields.includes(field)) mapping[field] = headerFields.indexOf(field);
  }
  if (headerFields.includes('genericName')) mapping.peak ??= headerFields.indexOf('genericName');
  return mapping;
}

/** Tells whether `mapping` has the columns that an ascent needs. */
export function isMappingComplete({ date, peak, hillNumber }: ColumnMapping): boolean {
  return date !== undefined && (peak !== undefined || hillNumber !== undefined);
}

function countHeaderFields(cells: readonly string[]): number {
  const fieldCount = Object.keys(detectColumnMapping(cells)).length;
  return fieldCount >= MIN_HEADER_FIELD_COUNT ? fieldCount : 0;
}

/** Returns the size of the largest group of `records` with the same cell count, from two cells. */
function countAlignedRecords(records: readonly string[][]): number {
  const cellCounts = records.map((cells) => cells.length).filter((cellCount) => cellCount > 1);
  return Math.max(
    0,
    ...cellCounts.map((cellCount) => cellCounts.filter((other) => other === cellCount).length),
  );
}

/**
 * Returns the delimiter that reveals the most headers, then the most regular rows. papaparse's own
 * guess reads only ten rows and is misled by a title above the header and by decimal commas.
 */
export function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [best] = DELIMITERS.map((delimiter) => {
    const records = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' }).data;
    const firstRecords = records.slice(0, SAMPLE_ROW_COUNT);
    return {
      delimiter,
      fieldCount: Math.max(0, ...firstRecords.map(countHeaderFields)),
      alignedCount: countAlignedRecords(firstRecords),
    };
  }).sort((a, b) => b.fieldCount - a.fieldCount || b.alignedCount - a.alignedCount);
  return best?.delimiter ?? ',';
}

/** Returns the index in `rows` at which the table starts, and whether that row is a header. */
export function findTableStart(rows: readonly CsvRow[]): { index: number; isHeader: boolean } {
  const firstRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const fieldCounts = firstRows.map(({ cells }) => countHeaderFields(cells));
  const maxFieldCount = Math.max(0, ...fieldCounts);
  if (maxFieldCount > 0) return { index: fieldCounts.indexOf(maxFieldCount), isHeader: true };

  const index = Math.max(
    0,
    firstRows.findIndex(({ cells }) => cells.filter(hasText).length > 1),
  );
  const cells = rows[index]?.cells.slice(0, MAX_SAMPLED_COLUMN_COUNT) ?? [];
  const isData = cells.some((cell) => isFullDateText(cell) || INTEGER_PATTERN.test(cell));
  return { index, isHeader: !isData };
}
