import Papa from 'papaparse';

import { CSV_EXPORT_COLUMNS, CSV_LINE_END } from '../../csvExport';
import type { ImportTaskOptions } from '../importFile';
import { CsvFileError } from './csvFileError';
import { yieldOrCancel } from './slicedWork';
import { detectDelimiter, hasText } from './tableLayout';
import type { CsvRow } from './types';

const RECORDS_PER_SLICE = 2000;
const EXPORT_HEADER_LINE = CSV_EXPORT_COLUMNS.join(',') + CSV_LINE_END;
/** Excel's delimiter declaration. A spreadsheet neither shows nor numbers this line. */
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?[,;\t]*\n/i;
const LEADING_BOM_PATTERN = /^\uFEFF+/;

interface Dialect {
  body: string;
  delimiter: string;
  newline: '\n' | '\r\n';
}

function detectDialect(text: string): Dialect {
  // The export's line ends are known, so those inside its notes are kept as they are.
  if (text.startsWith(EXPORT_HEADER_LINE)) {
    return { body: text, delimiter: ',', newline: CSV_LINE_END };
  }
  // papaparse accepts one kind of line end per file, and edited files mix them.
  const normalizedText = text.split('\r\n').join('\n').split('\r').join('\n');
  const [declaration = '', declaredDelimiter] = DELIMITER_LINE_PATTERN.exec(normalizedText) ?? [];
  const body = normalizedText.slice(declaration.length);
  return { body, delimiter: declaredDelimiter ?? detectDelimiter(body), newline: '\n' };
}

/** Splits `text` into its non-blank rows. Stops early once there are more than `maxRowCount`. */
export async function parseRows(
  text: string,
  maxRowCount: number,
  options: ImportTaskOptions,
): Promise<{ rows: CsvRow[]; delimiter: string }> {
  const { body, delimiter, newline } = detectDialect(text);
  const rows: CsvRow[] = [];
  let recordCount = 0;
  let remainingText = body;

  while (remainingText !== '' && rows.length <= maxRowCount) {
    await yieldOrCancel(options);
    // papaparse drops a leading byte order mark without counting it in `meta.cursor`.
    remainingText = remainingText.replace(LEADING_BOM_PATTERN, '');
    const { data, errors, meta } = Papa.parse<string[]>(remainingText, {
      delimiter,
      newline,
      preview: RECORDS_PER_SLICE,
      // Fast mode would split all of `remainingText` for every slice.
      fastMode: false,
    });
    // After an unbalanced quote, the following rows would disappear into one cell.
    const quoteError = errors.find((error) => error.type === 'Quotes');
    if (quoteError) {
      const rowNumber = recordCount + (quoteError.row ?? 0) + 1;
      throw new CsvFileError('malformed', `${quoteError.code} in row ${rowNumber}`, rowNumber);
    }
    for (const cells of data) {
      recordCount += 1;
      if (cells.some(hasText)) rows.push({ rowNumber: recordCount, cells });
    }
    remainingText = data.length < RECORDS_PER_SLICE ? '' : remainingText.slice(meta.cursor);
    options.onProgress?.(1 - remainingText.length / body.length);
  }
  return { rows, delimiter };
}
