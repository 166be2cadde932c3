import type { CalendarDate } from '../../calendarDate';
import { parseDateText } from './dateText';
import { hasText } from './tableLayout';
import type { ColumnMapping, CsvField, CsvTable, DateOrder } from './types';

const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];
const SAMPLED_ROW_COUNT = 200;
const SAMPLE_COUNT = 2;
const MAX_SAMPLE_LENGTH = 30;

export interface DateOrderExample {
  text: string;
  /** `date` is null when `text` is not a usable date in that order. */
  readings: { order: DateOrder; date: CalendarDate | null }[];
}

/** Gives `field` the column `columnIndex`, or none when null. A column has at most one field. */
export function assignColumn(
  mapping: ColumnMapping,
  field: CsvField,
  columnIndex: number | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherField, otherIndex]) => otherField !== field && otherIndex !== columnIndex,
  );
  const otherMapping = Object.fromEntries(otherEntries);
  return columnIndex === null ? otherMapping : { ...otherMapping, [field]: columnIndex };
}

/** Returns the first distinct values of a column, shortened for display. */
export function listColumnSamples({ rows }: CsvTable, columnIndex: number): string[] {
  const texts = rows.slice(0, SAMPLED_ROW_COUNT).map(({ cells }) => cells[columnIndex] ?? '');
  return [...new Set(texts.filter(hasText))]
    .slice(0, SAMPLE_COUNT)
    .map((text) => text.trim().replace(/\s+/g, ' '))
    .map((text) =>
      text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text,
    );
}

/** Returns the first date of a column whose meaning depends on the order. */
export function findDateOrderExample(
  { rows }: CsvTable,
  columnIndex: number,
  today: CalendarDate,
): DateOrderExample | null {
  for (const { cells } of rows) {
    const text = cells[columnIndex]?.trim() ?? '';
    const readDate = (order: DateOrder | null) => parseDateText(text, { order, maxDate: today });
    const reading = readDate(null);
    const yearFirstDate = readDate('yearFirst').date;
    const isOrderRequired = reading.date === null && reading.reason === 'dateOrderRequired';
    if (isOrderRequired || (yearFirstDate !== null && yearFirstDate !== reading.date)) {
      const orders = DATE_ORDERS.filter((order) => order !== 'yearFirst' || yearFirstDate !== null);
      return { text, readings: orders.map((order) => ({ order, date: readDate(order).date })) };
    }
  }
  return null;
}
