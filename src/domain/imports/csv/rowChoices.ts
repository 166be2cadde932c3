import {
  CSV_FIELDS,
  type CsvChoices,
  type CsvField,
  type DoubtfulRow,
  type FieldTexts,
} from './types';

export function isPeakInDoubt({ issues }: DoubtfulRow): boolean {
  return issues.some(({ field }) => field === 'peak' || field === 'height');
}

export function hasUnknownWeather({ issues }: DoubtfulRow): boolean {
  return issues.some(({ reason }) => reason === 'weatherUnknown');
}

/** Maps the number of each row whose peak is in doubt to every such row with the same name. */
export function groupRowsByName(rows: readonly DoubtfulRow[]): Map<number, DoubtfulRow[]> {
  const groupsByNameKey = new Map<string, DoubtfulRow[]>();
  const groupsByRowNumber = new Map<number, DoubtfulRow[]>();
  for (const row of rows) {
    if (row.nameKey === null || !isPeakInDoubt(row)) continue;
    const group = groupsByNameKey.get(row.nameKey) ?? [];
    group.push(row);
    groupsByNameKey.set(row.nameKey, group);
    groupsByRowNumber.set(row.rowNumber, group);
  }
  return groupsByRowNumber;
}

export function choosePeak(
  choices: CsvChoices,
  { rowNumber, nameKey }: DoubtfulRow,
  peakId: string,
  appliesToName: boolean,
): CsvChoices {
  if (appliesToName && nameKey !== null) {
    return { ...choices, peakIdsByNameKey: new Map(choices.peakIdsByNameKey).set(nameKey, peakId) };
  }
  const peakIdsByRowNumber = new Map(choices.peakIdsByRowNumber).set(rowNumber, peakId);
  return { ...choices, peakIdsByRowNumber };
}

export function skipRows(choices: CsvChoices, rows: readonly DoubtfulRow[]): CsvChoices {
  const rowNumbers = rows.map(({ rowNumber }) => rowNumber);
  const skippedRowNumbers = new Set([...(choices.skippedRowNumbers ?? []), ...rowNumbers]);
  return { ...choices, skippedRowNumbers };
}

export function correctRow(
  choices: CsvChoices,
  rowNumber: number,
  texts: Partial<FieldTexts>,
): CsvChoices {
  const corrections = { ...choices.correctionsByRowNumber?.get(rowNumber), ...texts };
  const correctionsByRowNumber = new Map(choices.correctionsByRowNumber);
  return { ...choices, correctionsByRowNumber: correctionsByRowNumber.set(rowNumber, corrections) };
}

/** Returns the fields of `row` that typing can correct. A peak is chosen, not typed. */
export function listCorrectableFields({ issues }: DoubtfulRow): CsvField[] {
  return CSV_FIELDS.filter(
    (field) => field !== 'peak' && issues.some((issue) => issue.field === field),
  );
}

/** Returns the text to start a correction from. For surplus cells it includes their text. */
export function getCorrectableTexts(row: DoubtfulRow): Partial<FieldTexts> {
  return Object.fromEntries(
    row.issues.filter(({ field }) => field !== 'peak').map(({ field, text }) => [field, text]),
  );
}
