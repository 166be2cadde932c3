import type { CalendarDate } from '../../calendarDate';
import type { Peak } from '../../catalog/types';
import type { ImportFile, ImportTaskOptions } from '../importFile';
import type { ProposedDay } from '../importProposal';
import { CsvFileError } from './csvFileError';
import { proposeCsvDays } from './proposeCsvDays';
import { readCsvTable } from './readCsvTable';
import { isMappingComplete } from './tableLayout';

const UNINTERRUPTED: ImportTaskOptions = { yieldToEventLoop: () => Promise.resolve() };

/** Imports `file` with no user to ask. A question about the whole file is a `CsvFileError`. */
export async function previewCsvFile(
  file: ImportFile,
  context: { peaks: readonly Peak[]; today: CalendarDate },
): Promise<{ days: ProposedDay[]; unresolvedRowCount: number }> {
  const table = await readCsvTable(file, UNINTERRUPTED);
  if (!isMappingComplete(table.detectedMapping)) {
    throw new CsvFileError(
      'columnsRequired',
      `headers ${JSON.stringify(table.headers)} do not name both a date and a peak column`,
    );
  }
  const proposal = await proposeCsvDays(table, table.detectedMapping, {}, context, UNINTERRUPTED);
  const undecidedRow = proposal.doubtfulRows.find(({ issues }) =>
    issues.some(({ reason }) => reason === 'dateOrderRequired'),
  );
  if (undecidedRow) {
    const { rowNumber, texts } = undecidedRow;
    throw new CsvFileError(
      'dateOrderRequired',
      `date "${texts.date}" in row ${rowNumber} is valid with the day or the month first`,
      rowNumber,
    );
  }
  return { days: proposal.days, unresolvedRowCount: proposal.doubtfulRows.length };
}
