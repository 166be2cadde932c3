import type { CalendarDate } from '../../calendarDate';
import {
  createCompanionKey,
  MAX_COMPANION_COUNT,
  MAX_NOTES_LENGTH,
  type WeatherCondition,
} from '../../days/dayOut';
import type { ProposedDay } from '../importProposal';
import type { AscentRow } from './rowReader';
import type { RowIssue, RowNotice } from './types';

const NOTES_SEPARATOR = '\n';

interface DayDraft {
  date: CalendarDate;
  peakIds: Set<string>;
  weatherCondition: WeatherCondition | null;
  temperatureC: number | null;
  companions: readonly string[];
  notes: readonly string[];
}

export interface DayCollectorOptions {
  isAppExport: boolean;
  /** Label the weather and temperature text that moves to the notes. Can be empty. */
  weatherHeader: string;
  temperatureHeader: string;
}

export interface DayCollector {
  /** Adds `row` to its day, or returns the issue that prevents it and changes nothing. */
  addRow(row: AscentRow): RowIssue | null;
  listDays(): ProposedDay[];
  listNotices(): RowNotice[];
}

function createDraft({ date, weatherCondition, temperatureC }: AscentRow): DayDraft {
  return { date, peakIds: new Set(), weatherCondition, temperatureC, companions: [], notes: [] };
}

function mergeCompanions(companions: readonly string[], additions: readonly string[]) {
  if (companions.length === 0) return additions;
  const knownKeys = new Set(companions.map(createCompanionKey));
  return [...companions, ...additions.filter((name) => !knownKeys.has(createCompanionKey(name)))];
}

/** Returns the weather and temperature of `row` that the fields of `draft` cannot hold. */
function listSurplusWeather(row: AscentRow, draft: DayDraft, options: DayCollectorOptions) {
  const addLabel = (header: string, text: string) => (header ? `${header}: ${text}` : text);
  const differs = <Value>(rowValue: Value | null, dayValue: Value | null) =>
    rowValue !== null && dayValue !== null && rowValue !== dayValue;
  const isUnknownWeather = row.texts.weather !== '' && row.weatherCondition === null;

  const surplusTexts: string[] = [];
  if (isUnknownWeather || differs(row.weatherCondition, draft.weatherCondition)) {
    surplusTexts.push(addLabel(options.weatherHeader, row.texts.weather));
  }
  if (differs(row.temperatureC, draft.temperatureC)) {
    surplusTexts.push(addLabel(options.temperatureHeader, row.texts.temperature));
  }
  return surplusTexts;
}

function convertDraft(draft: DayDraft): ProposedDay {
  return {
    date: draft.date,
    weatherCondition: draft.weatherCondition,
    temperatureC: draft.temperatureC,
    companions: draft.companions,
    notes: draft.notes.join(NOTES_SEPARATOR),
    ascents: [...draft.peakIds].map((peakId) => ({ peakId, isSuggested: true, evidence: null })),
  };
}

/** Groups rows into days: by all of a day's details in the app's export, otherwise by date. */
export function createDayCollector(options: DayCollectorOptions): DayCollector {
  const draftsByKey = new Map<string, DayDraft>();
  const draftsByDate = new Map<CalendarDate, DayDraft[]>();
  const notices: RowNotice[] = [];

  function createDayKey({ date, weatherCondition, temperatureC, texts }: AscentRow): string {
    if (!options.isAppExport) return date;
    return `${date}\0${weatherCondition}\0${temperatureC}\0${texts.companions}\0${texts.notes}`;
  }

  function findDraft(dayKey: string, row: AscentRow): DayDraft | undefined {
    const draft = draftsByKey.get(dayKey);
    // The export repeats a peak only for a second day with the same details.
    return options.isAppExport && draft?.peakIds.has(row.peakId) ? undefined : draft;
  }

  function registerDraft(dayKey: string, draft: DayDraft): void {
    draftsByKey.set(dayKey, draft);
    const dateDrafts = draftsByDate.get(draft.date) ?? [];
    dateDrafts.push(draft);
    draftsByDate.set(draft.date, dateDrafts);
  }

  function addNotice({ rowNumber, date }: AscentRow, kind: RowNotice['kind'], text: string): void {
    notices.push({ kind, rowNumber, text, date });
  }

  function addRow(row: AscentRow): RowIssue | null {
    const dayKey = createDayKey(row);
    const existingDraft = findDraft(dayKey, row);
    const draft = existingDraft ?? createDraft(row);

    const companions = mergeCompanions(draft.companions, row.companions);
    if (companions.length > MAX_COMPANION_COUNT) {
      return { reason: 'tooManyCompanions', field: 'companions', text: row.texts.companions };
    }
    const surplusTexts = listSurplusWeather(row, draft, options);
    const newNotes = [row.texts.notes, ...surplusTexts].filter(
      (note) => note !== '' && !draft.notes.includes(note),
    );
    const notes = newNotes.length > 0 ? [...draft.notes, ...newNotes] : draft.notes;
    if (newNotes.length > 0 && notes.join(NOTES_SEPARATOR).length > MAX_NOTES_LENGTH) {
      return { reason: 'joinedNotesTooLong', field: 'notes', text: row.texts.notes };
    }

    if (row.dateConvention) addNotice(row, row.dateConvention, row.texts.date);
    if (draft.peakIds.has(row.peakId)) addNotice(row, 'repeatedAscent', row.texts.peak);
    for (const text of surplusTexts) addNotice(row, 'weatherMovedToNotes', text);

    if (!existingDraft) registerDraft(dayKey, draft);
    draft.peakIds.add(row.peakId);
    draft.weatherCondition ??= row.weatherCondition;
    draft.temperatureC ??= row.temperatureC;
    draft.companions = companions;
    draft.notes = notes;
    return null;
  }

  return {
    addRow,
    listDays: () =>
      [...draftsByDate.keys()]
        .sort()
        .flatMap((date) => draftsByDate.get(date) ?? [])
        .map(convertDraft),
    listNotices: () => notices,
  };
}
