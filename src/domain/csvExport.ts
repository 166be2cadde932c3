import Papa from 'papaparse';

import { getLocalizedName } from './catalog/names';
import type { PeaksById } from './catalog/types';
import { COMPANION_SEPARATOR, compareDays, type DayOut } from './days/dayOut';
import type { PeakList } from './lists/peakList';

export const CSV_EXPORT_COLUMNS = [
  'date',
  'peak',
  'height_m',
  'lists',
  'weather',
  'temperature_c',
  'companions',
  'notes',
] as const;
export const CSV_LINE_END = '\r\n';
export const LIST_TITLE_SEPARATOR = ';';

const DAYS_PER_SLICE = 200;
// Text that already has apostrophes before the formula character gets one more, so that
// `unescapeFormula` restores it exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export interface CsvExportInput {
  days: readonly DayOut[];
  peaksById: PeaksById;
  lists: readonly PeakList[];
  languageTag: string;
  getListTitle(list: PeakList): string;
}

interface CsvExportOptions {
  /** Awaited between slices of work, so that the JavaScript thread stays responsive. */
  yieldToEventLoop(): Promise<void>;
}

type ExportCell = string | number | null;

/** Removes the apostrophe that the export puts before text that a spreadsheet would evaluate. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function indexListTitles({ lists, getListTitle }: CsvExportInput): Map<string, string[]> {
  const titlesByPeakId = new Map<string, string[]>();
  for (const list of lists) {
    const title = getListTitle(list);
    for (const peakId of list.peakIds) {
      titlesByPeakId.set(peakId, [...(titlesByPeakId.get(peakId) ?? []), title]);
    }
  }
  return titlesByPeakId;
}

function formatRows(rows: ExportCell[][]): string {
  return (
    Papa.unparse(rows, { newline: CSV_LINE_END, escapeFormulae: FORMULA_PATTERN }) + CSV_LINE_END
  );
}

/**
 * Returns the text of the export, byte order mark included, to be written as UTF-8. An ascent of a
 * peak missing from `peaksById` keeps its row, with the peak id as its name.
 */
export async function createCsvExport(
  input: CsvExportInput,
  { yieldToEventLoop }: CsvExportOptions,
): Promise<string> {
  const titlesByPeakId = indexListTitles(input);
  const createRow = (day: DayOut, peakId: string): ExportCell[] => {
    const peak = input.peaksById.get(peakId);
    return [
      day.date,
      peak ? getLocalizedName(peak, input.languageTag) : peakId,
      // Unrounded, because import tells peaks of the same name apart by their exact height.
      peak?.heightM ?? null,
      titlesByPeakId.get(peakId)?.join(LIST_TITLE_SEPARATOR) ?? null,
      day.weatherCondition,
      day.temperatureC,
      day.companions.join(COMPANION_SEPARATOR),
      day.notes,
    ];
  };

  const sortedDays = [...input.days].sort(compareDays);
  const slices = [Papa.BYTE_ORDER_MARK, formatRows([[...CSV_EXPORT_COLUMNS]])];
  for (let startIndex = 0; startIndex < sortedDays.length; startIndex += DAYS_PER_SLICE) {
    await yieldToEventLoop();
    const rows = sortedDays
      .slice(startIndex, startIndex + DAYS_PER_SLICE)
      .flatMap((day) => day.peakIds.map((peakId) => createRow(day, peakId)));
    slices.push(formatRows(rows));
  }
  return slices.join('');
}
