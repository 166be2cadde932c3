import type { CalendarDate } from '../../calendarDate';
import type { Peak } from '../../catalog/types';
import type { ProposedDay } from '../importProposal';

export const CSV_FIELDS = [
  'date',
  'peak',
  'hillNumber',
  'height',
  'lists',
  'weather',
  'temperature',
  'companions',
  'notes',
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

/** The column index of each field that has a column. */
export type ColumnMapping = Readonly<Partial<Record<CsvField, number>>>;

/** The text of every field of one row. A field without a column is empty. */
export type FieldTexts = Record<CsvField, string>;

export interface CsvRow {
  /** One-based, as a spreadsheet numbers it: blank rows count, and line breaks in a cell do not. */
  rowNumber: number;
  cells: readonly string[];
}

/** A row with text that holds no ascent. */
export interface IgnoredRow extends CsvRow {
  reason: 'title' | 'repeatedHeader' | 'totals';
}

export interface DecodingOptions {
  /** The user's language. Its Windows code page decides between similar encodings. */
  languageTag?: string;
  /** The user's choice, which replaces detection. */
  encoding?: string;
}

export interface LegacyEncoding {
  /** The name in the Encoding Standard, in lower case. */
  name: string;
  /** The bytes around the first non-ASCII one, by which the user can compare encodings. */
  excerptBytes: Uint8Array;
}

export interface CsvTable {
  /** One entry per column. All are empty when the file has no header row. */
  headers: readonly string[];
  rows: readonly CsvRow[];
  ignoredRows: readonly IgnoredRow[];
  detectedMapping: ColumnMapping;
  delimiter: string;
  /** The header is that of the app's own export. */
  isAppExport: boolean;
  /** Null when the file is Unicode or ASCII. */
  legacyEncoding: LegacyEncoding | null;
}

/** `yearFirst` affects only dates with a two-digit year, and is never detected. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface CsvChoices {
  /** Overrides the order that the date column decides. */
  dateOrder?: DateOrder;
  /** Keyed by `DoubtfulRow.nameKey`. Applies to each row of that name that has no peak. */
  peakIdsByNameKey?: ReadonlyMap<string, string>;
  /** Takes precedence over the file and over `peakIdsByNameKey`. */
  peakIdsByRowNumber?: ReadonlyMap<number, string>;
  /** Replacement text for cells. An empty string clears the cell. */
  correctionsByRowNumber?: ReadonlyMap<number, Partial<FieldTexts>>;
  skippedRowNumbers?: ReadonlySet<number>;
  /** Keeps weather text that names no condition in the day's notes. */
  movesUnknownWeatherToNotes?: boolean;
}

export interface TitledList {
  title: string;
  peakIds: readonly string[];
}

export interface CsvImportContext {
  /** Pass the same array on each call: its name index is cached by identity. */
  peaks: readonly Peak[];
  today: CalendarDate;
  /** Lets the lists column decide between peaks of the same name and height. */
  lists?: readonly TitledList[];
}

export type PeakIssueReason = 'peakMissing' | 'peakUnknown' | 'peakAmbiguous' | 'heightMismatch';

export type DateIssueReason =
  | 'dateMissing'
  | 'dateIncomplete'
  | 'dateInvalid'
  | 'dateTooEarly'
  | 'dateInFuture'
  | 'dateOrderRequired';

export type RowIssueReason =
  | PeakIssueReason
  | DateIssueReason
  | 'heightInvalid'
  | 'weatherUnknown'
  | 'temperatureInvalid'
  | 'tooManyCompanions'
  | 'companionTooLong'
  | 'notesTooLong'
  | 'joinedNotesTooLong'
  | 'extraCells';

export interface RowIssue {
  reason: RowIssueReason;
  /** The field whose correction resolves the issue. */
  field: CsvField;
  text: string;
}

/** A row that stays out of the proposed days until the user corrects or skips it. */
export interface DoubtfulRow {
  rowNumber: number;
  texts: FieldTexts;
  /** Never empty. */
  issues: readonly RowIssue[];
  /** Null when the row names no peak. */
  nameKey: string | null;
  /** Empty unless the peak is in doubt. */
  candidatePeaks: readonly Peak[];
}

export type DateConvention = 'twoDigitYear' | 'serialDate';

/** An interpretation of an imported row that the review must disclose. */
export interface RowNotice {
  kind: DateConvention | 'repeatedAscent' | 'weatherMovedToNotes';
  rowNumber: number;
  text: string;
  date: CalendarDate;
}

export interface CsvProposal {
  /** Oldest first. */
  days: ProposedDay[];
  doubtfulRows: DoubtfulRow[];
  notices: RowNotice[];
  /** The order in force, or null when neither the column nor the user decided it. */
  dateOrder: DateOrder | null;
  /** At least one row has the issue `dateOrderRequired`. */
  isDateOrderRequired: boolean;
  /** The columns that hold text and that no field reads. */
  unmappedColumnIndexes: number[];
}
