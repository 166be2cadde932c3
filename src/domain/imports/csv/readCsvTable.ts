import { CSV_EXPORT_COLUMNS } from '../../csvExport';
import type { ImportFile, ImportTaskOptions } from '../importFile';
import { CsvFileError } from './csvFileError';
import { isFullDateText } from './dateText';
import { decodeText } from './decodeText';
import { parseRows } from './parseRows';
import { visitInSlices, yieldOrCancel } from './slicedWork';
import { detectColumnMapping, findTableStart, hasText } from './tableLayout';
import type { CsvRow, CsvTable, DecodingOptions, IgnoredRow } from './types';
import { createTermKey, isTotalsLabel } from './vocabulary';

export const MAX_CSV_BYTES = 10 * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 50_000;

/** Title, header and totals rows do not count toward `MAX_CSV_ROW_COUNT`. */
const MAX_PARSED_ROW_COUNT = MAX_CSV_ROW_COUNT + 1000;
const ROWS_PER_SLICE = 1000;

function checkSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_CSV_BYTES) return;
  throw new CsvFileError(
    'tooLarge',
    `sizeBytes ${sizeBytes} exceeds MAX_CSV_BYTES ${MAX_CSV_BYTES}`,
  );
}

function checkRowCount(rowCount: number, maxRowCount: number): void {
  if (rowCount <= maxRowCount) return;
  throw new CsvFileError(
    'tooManyRows',
    `rowCount ${rowCount} exceeds MAX_CSV_ROW_COUNT ${MAX_CSV_ROW_COUNT}`,
  );
}

async function readText(file: ImportFile, options: ImportTaskOptions & DecodingOptions) {
  checkSize(file.sizeBytes);
  const bytes = await file.readBytes();
  // An Android content provider can report a size of 0.
  checkSize(bytes.length);
  const { text, legacyEncoding } = decodeText(bytes, options);
  await yieldOrCancel(options);
  if (text.includes('\0')) {
    throw new CsvFileError('notText', `file ${file.name} contains NUL characters`);
  }
  return { text, legacyEncoding };
}

function findIgnoreReason({ cells }: CsvRow, headers: readonly string[]) {
  if (headers.length > 0 && headers.every((header, index) => cells[index]?.trim() === header)) {
    return 'repeatedHeader';
  }
  // The date test keeps the ascent of a peak that is named like a totals label.
  if (isTotalsLabel(cells.find(hasText) ?? '') && !cells.some(isFullDateText)) return 'totals';
  return null;
}

function isExportHeader(headers: readonly string[]): boolean {
  const headerKeys = new Set(headers.map(createTermKey));
  return CSV_EXPORT_COLUMNS.every((column) => headerKeys.has(createTermKey(column)));
}

/** Reads `file` into a table. Rejects with `CsvFileError` or `ImportCancelledError`. */
export async function readCsvTable(
  file: ImportFile,
  options: ImportTaskOptions & DecodingOptions,
): Promise<CsvTable> {
  const { text, legacyEncoding } = await readText(file, options);
  const { rows: parsedRows, delimiter } = await parseRows(text, MAX_PARSED_ROW_COUNT, options);
  checkRowCount(parsedRows.length, MAX_PARSED_ROW_COUNT);

  const start = findTableStart(parsedRows);
  const headerCells = start.isHeader ? parsedRows[start.index]?.cells : undefined;
  const headers = headerCells?.map((cell) => cell.trim()) ?? [];
  const rows: CsvRow[] = [];
  const ignoredRows = parsedRows
    .slice(0, start.index)
    .map((row): IgnoredRow => ({ ...row, reason: 'title' }));
  let maxCellCount = 0;
  const addRow = (row: CsvRow) => {
    const reason = findIgnoreReason(row, headers);
    if (reason === null) rows.push(row);
    else ignoredRows.push({ ...row, reason });
    maxCellCount = Math.max(maxCellCount, row.cells.length);
  };
  const bodyRows = parsedRows.slice(start.isHeader ? start.index + 1 : start.index);
  await visitInSlices(bodyRows, ROWS_PER_SLICE, addRow, { ...options, onProgress: undefined });

  checkRowCount(rows.length, MAX_CSV_ROW_COUNT);
  if (rows.length === 0) throw new CsvFileError('empty', `file ${file.name} has no data rows`);
  return {
    headers: start.isHeader ? headers : Array<string>(maxCellCount).fill(''),
    rows,
    ignoredRows,
    detectedMapping: detectColumnMapping(headers),
    delimiter,
    isAppExport: isExportHeader(headers),
    legacyEncoding,
  };
}
