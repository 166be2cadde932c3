import { addCalendarDays, type CalendarDate } from '../../calendarDate';
import {
  COMPANION_SEPARATOR,
  MAX_COMPANION_COUNT,
  MAX_COMPANION_LENGTH,
  MAX_NOTES_LENGTH,
  type WeatherCondition,
} from '../../days/dayOut';
import { parseDateText } from './dateText';
import { findExtraCellsIssue, readFieldTexts } from './fieldTexts';
import { matchPeak, type PeakMatch } from './matchPeak';
import {
  getHeaderHeightUnits,
  getHeaderTemperatureUnit,
  parseTemperatureC,
} from './measurementText';
import type { PeakIndex } from './peakIndex';
import type {
  ColumnMapping,
  CsvChoices,
  CsvField,
  CsvImportContext,
  CsvRow,
  CsvTable,
  DateConvention,
  DateOrder,
  DoubtfulRow,
  FieldTexts,
  RowIssue,
  RowIssueReason,
} from './types';
import { findWeatherCondition } from './vocabulary';

const TYPED_COMPANION_SEPARATOR_PATTERN = /[;,、，；\n]/;

/** A row whose every value is usable. */
export interface AscentRow {
  rowNumber: number;
  texts: FieldTexts;
  nameKey: string | null;
  peakId: string;
  date: CalendarDate;
  dateConvention: DateConvention | null;
  /** Null with non-empty `texts.weather` when that text belongs in the notes. */
  weatherCondition: WeatherCondition | null;
  temperatureC: number | null;
  companions: readonly string[];
}

export interface RowReaderInput {
  table: CsvTable;
  mapping: ColumnMapping;
  choices: CsvChoices;
  context: CsvImportContext;
  index: PeakIndex;
  dateOrder: DateOrder | null;
}

/** Returns a cache of computed values. A log repeats its dates, peaks and weather many times. */
function createCache<Value>(): (key: string, computeValue: () => Value) => Value {
  const valuesByKey = new Map<string, Value>();
  return (key, computeValue) => {
    const value = valuesByKey.get(key) ?? computeValue();
    valuesByKey.set(key, value);
    return value;
  };
}

function splitCompanions(text: string, isAppExport: boolean): string[] {
  if (text === '') return [];
  return text
    .split(isAppExport ? COMPANION_SEPARATOR : TYPED_COMPANION_SEPARATOR_PATTERN)
    .map((companion) => companion.trim())
    .filter((companion) => companion !== '');
}

export function getFieldHeader(table: CsvTable, mapping: ColumnMapping, field: CsvField): string {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? '' : (table.headers[columnIndex] ?? '');
}

function createPeakReader({ table, mapping, choices, context, index }: RowReaderInput) {
  const rules = {
    index,
    lists: context.lists ?? [],
    heightUnits: getHeaderHeightUnits(getFieldHeader(table, mapping, 'height')),
    isAppExport: table.isAppExport,
  };
  const getMatch = createCache<PeakMatch>();

  return (rowNumber: number, texts: FieldTexts): PeakMatch => {
    const cacheKey = `${texts.peak}\0${texts.hillNumber}\0${texts.height}\0${texts.lists}`;
    const match = getMatch(cacheKey, () => matchPeak(texts, rules));
    const { nameKey } = match;
    const chosenPeakId =
      choices.peakIdsByRowNumber?.get(rowNumber) ??
      (match.peak || nameKey === null ? undefined : choices.peakIdsByNameKey?.get(nameKey));
    const chosenPeak = chosenPeakId === undefined ? undefined : index.peaksById.get(chosenPeakId);
    return chosenPeak ? { nameKey, peak: chosenPeak } : match;
  };
}

/** Returns a function that reads one row on its own, without regard to the rest of its day. */
export function createRowReader(input: RowReaderInput): (row: CsvRow) => AscentRow | DoubtfulRow {
  const { table, mapping, choices, context } = input;
  // A day logged before a flight across the date line is exported with tomorrow's date.
  const maxDate = table.isAppExport ? addCalendarDays(context.today, 1) : context.today;
  const dateRules = { order: input.dateOrder, maxDate };
  const temperatureUnit = getHeaderTemperatureUnit(getFieldHeader(table, mapping, 'temperature'));
  const readPeak = createPeakReader(input);
  const getDate = createCache<ReturnType<typeof parseDateText>>();
  const getWeather = createCache<WeatherCondition | undefined>();
  const getTemperature = createCache<number>();

  return (row) => {
    const { rowNumber } = row;
    const corrections = choices.correctionsByRowNumber?.get(rowNumber);
    const texts = readFieldTexts(row, mapping, corrections, table.isAppExport);
    const issues: RowIssue[] = [];
    const addIssue = (reason: RowIssueReason, field: CsvField) =>
      issues.push({ reason, field, text: texts[field] });

    const match = readPeak(rowNumber, texts);
    if (!match.peak) addIssue(match.reason, match.reason === 'heightInvalid' ? 'height' : 'peak');

    const reading = getDate(texts.date, () => parseDateText(texts.date, dateRules));
    if (reading.date === null) addIssue(reading.reason, 'date');

    const weatherCondition = texts.weather
      ? getWeather(texts.weather, () => findWeatherCondition(texts.weather))
      : null;
    if (weatherCondition === undefined && !choices.movesUnknownWeatherToNotes) {
      addIssue('weatherUnknown', 'weather');
    }

    const temperatureC = texts.temperature
      ? getTemperature(texts.temperature, () =>
          parseTemperatureC(texts.temperature, temperatureUnit),
        )
      : null;
    if (Number.isNaN(temperatureC)) addIssue('temperatureInvalid', 'temperature');

    const companions = splitCompanions(texts.companions, table.isAppExport);
    if (companions.length > MAX_COMPANION_COUNT) addIssue('tooManyCompanions', 'companions');
    if (companions.some((companion) => companion.length > MAX_COMPANION_LENGTH)) {
      addIssue('companionTooLong', 'companions');
    }

    if (texts.notes.length > MAX_NOTES_LENGTH) addIssue('notesTooLong', 'notes');
    const extraCellsIssue = findExtraCellsIssue(row, texts.notes, table);
    if (extraCellsIssue && corrections?.notes === undefined) issues.push(extraCellsIssue);

    const { nameKey } = match;
    if (!match.peak || reading.date === null || issues.length > 0) {
      const candidatePeaks = match.peak ? [] : match.candidatePeaks;
      return { rowNumber, texts, issues, nameKey, candidatePeaks };
    }
    return {
      rowNumber,
      texts,
      nameKey,
      peakId: match.peak.id,
      date: reading.date,
      dateConvention: reading.convention,
      weatherCondition: weatherCondition ?? null,
      temperatureC,
      companions,
    };
  };
}
