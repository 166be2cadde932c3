import { CATALOG_PEAKS } from '@/domain/catalog/catalog';
import { TEST_TODAY } from '@/testing/builders';

import type { ImportFile, ImportTaskOptions } from '../../importFile';
import { proposeCsvDays } from '../proposeCsvDays';
import { readCsvTable } from '../readCsvTable';
import type { CsvChoices, CsvImportContext, CsvProposal } from '../types';

export const TEST_OPTIONS: ImportTaskOptions = { yieldToEventLoop: () => Promise.resolve() };
export const TEST_CONTEXT: CsvImportContext = { peaks: CATALOG_PEAKS, today: TEST_TODAY };

export const SPREADSHEET_SAMPLE = [
  '\uFEFFHill;Height;Date;With',
  'Ben Lomond;974;03.04.1996;',
  'Schiehallion;1083;25.07.1997;Companion A',
  'Ben Hope;927;1998;',
  'Ben Nevis;1345;1999-08;',
  'Carn Mor Dearg;1221;;',
  'Ben More;966;12.05.2001;',
  'Carn Dearg;;13.05.2001;',
  'Unlisted Test Hill;300;14.05.2001;',
  '',
].join('\r\n');

export const HILL_BAGGING_SAMPLE = [
  'hillnumber,hillname,class,metres,climbed,mylog',
  '2359,"Scafell Pike","Ma,W","978.07","25/03/2015","Clear on top"',
  '278,"Ben Nevis","Ma,M","1344.5","02/06/2016",""',
  '2779,"Whernside","Ma","736.6","05/05/2014",""',
  '',
].join('\n');

export function buildCsvFile(content: string | Uint8Array): ImportFile {
  const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
  return { name: 'log.csv', sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

export function readTable(content: string | Uint8Array) {
  return readCsvTable(buildCsvFile(content), TEST_OPTIONS);
}

/** Imports `lines` with the detected column mapping. */
export async function importLines(
  lines: readonly string[],
  choices: CsvChoices = {},
  context = TEST_CONTEXT,
): Promise<CsvProposal> {
  const table = await readTable(lines.join('\n'));
  return proposeCsvDays(table, table.detectedMapping, choices, context, TEST_OPTIONS);
}

export function listPeakIds({ days }: Pick<CsvProposal, 'days'>): string[] {
  return days.flatMap(({ ascents }) => ascents.map(({ peakId }) => peakId));
}

export function listIssueReasons({ doubtfulRows }: CsvProposal): string[] {
  return doubtfulRows.flatMap(({ issues }) => issues.map(({ reason }) => reason));
}
