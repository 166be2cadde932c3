import type { ImportTaskOptions } from '../importFile';
import { findProvenOrder } from './dateText';
import { createDayCollector } from './dayCollector';
import { loadPeakIndex } from './peakIndex';
import { createRowReader, getFieldHeader } from './rowReader';
import { visitInSlices } from './slicedWork';
import { hasText } from './tableLayout';
import type {
  ColumnMapping,
  CsvChoices,
  CsvImportContext,
  CsvProposal,
  CsvRow,
  CsvTable,
  DateOrder,
  DoubtfulRow,
} from './types';

const ROWS_PER_SLICE = 500;

/** Returns the order that the column proves, or null when it proves neither or both. */
async function detectDateOrder(
  rows: readonly CsvRow[],
  columnIndex: number | undefined,
  options: ImportTaskOptions,
): Promise<DateOrder | null> {
  if (columnIndex === undefined) return null;
  const dateTexts = new Set(rows.map(({ cells }) => cells[columnIndex] ?? ''));
  const provenOrders = new Set<DateOrder>();
  const addOrder = (text: string) => {
    const order = findProvenOrder(text.trim());
    if (order !== null) provenOrders.add(order);
  };
  await visitInSlices([...dateTexts], ROWS_PER_SLICE, addOrder, options);
  const [order, otherOrder] = provenOrders;
  return order && !otherOrder ? order : null;
}

function listUnmappedColumnIndexes({ headers, rows }: CsvTable, mapping: ColumnMapping): number[] {
  const mappedIndexes = new Set(Object.values(mapping));
  const unmappedIndexes = new Set<number>();
  for (const { cells } of rows) {
    if (mappedIndexes.size + unmappedIndexes.size >= headers.length) break;
    cells.forEach((cell, index) => {
      const isUnmapped = index < headers.length && !mappedIndexes.has(index);
      if (isUnmapped && hasText(cell)) unmappedIndexes.add(index);
    });
  }
  return [...unmappedIndexes].sort((a, b) => a - b);
}

/**
 * Turns the rows of `table` into days. Each row ends up in a day, in `doubtfulRows` or in
 * `choices.skippedRowNumbers`. The result depends only on the first four arguments, which it does
 * not change. Rejects with `ImportCancelledError` once `options.signal` is aborted.
 */
export async function proposeCsvDays(
  table: CsvTable,
  mapping: ColumnMapping,
  choices: CsvChoices,
  context: CsvImportContext,
  options: ImportTaskOptions,
): Promise<CsvProposal> {
  const preparationOptions = { ...options, onProgress: undefined };
  const index = await loadPeakIndex(context.peaks, preparationOptions);
  const dateOrder =
    choices.dateOrder ?? (await detectDateOrder(table.rows, mapping.date, preparationOptions));
  const readRow = createRowReader({ table, mapping, choices, context, index, dateOrder });
  const collector = createDayCollector({
    isAppExport: table.isAppExport,
    weatherHeader: getFieldHeader(table, mapping, 'weather'),
    temperatureHeader: getFieldHeader(table, mapping, 'temperature'),
  });

  const doubtfulRows: DoubtfulRow[] = [];
  const addRow = (csvRow: CsvRow) => {
    if (choices.skippedRowNumbers?.has(csvRow.rowNumber)) return;
    const row = readRow(csvRow);
    if ('issues' in row) {
      doubtfulRows.push(row);
      return;
    }
    const issue = collector.addRow(row);
    if (issue === null) return;
    const { rowNumber, texts, nameKey } = row;
    doubtfulRows.push({ rowNumber, texts, nameKey, issues: [issue], candidatePeaks: [] });
  };
  await visitInSlices(table.rows, ROWS_PER_SLICE, addRow, options);

  return {
    days: collector.listDays(),
    doubtfulRows,
    notices: collector.listNotices(),
    dateOrder,
    isDateOrderRequired: doubtfulRows.some(({ issues }) =>
      issues.some(({ reason }) => reason === 'dateOrderRequired'),
    ),
    unmappedColumnIndexes: listUnmappedColumnIndexes(table, mapping),
  };
}
