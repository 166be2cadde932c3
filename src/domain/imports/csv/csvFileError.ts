import { ImportFileError } from '../importFile';

export type CsvFileErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'empty'
  | 'notText'
  | 'unsupportedEncoding'
  | 'malformed'
  // Only `previewCsvFile` throws these two. The review screen asks the user instead.
  | 'columnsRequired'
  | 'dateOrderRequired';

export class CsvFileError extends ImportFileError<CsvFileErrorCode> {
  constructor(
    code: CsvFileErrorCode,
    message: string,
    /** The row that caused the refusal, or null when the cause is the whole file. */
    readonly rowNumber: number | null = null,
  ) {
    super(code, message);
  }
}
