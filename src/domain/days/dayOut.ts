import type { CalendarDate } from '../calendarDate';

export const WEATHER_CONDITIONS = [
  'clear',
  'cloud',
  'rain',
  'snow',
  'wind',
  'fog',
  'mixed',
] as const;
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

export const DAY_OUT_SOURCES = ['manual', 'gpx', 'csv'] as const;
export type DayOutSource = (typeof DAY_OUT_SOURCES)[number];

export const MAX_COMPANION_COUNT = 20;
export const MAX_COMPANION_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const MIN_TEMPERATURE_C = -90;
export const MAX_TEMPERATURE_C = 60;
export const COMPANION_SEPARATOR = ';';
export const PHOTO_PATH_PATTERN = /^photos\/[\w-]+\.jpg$/;

/** The fields that a user enters or an import supplies. */
export interface DayOutDetails {
  date: CalendarDate;
  /** Distinct ids in the order climbed. Each is one ascent. */
  peakIds: readonly string[];
  weatherCondition: WeatherCondition | null;
  temperatureC: number | null;
  companions: readonly string[];
  /** Relative to the document directory, whose absolute path changes between app updates. */
  photoPath: string | null;
  notes: string;
}

export interface DayOut extends DayOutDetails {
  id: string;
  source: DayOutSource;
  /** Epoch milliseconds. */
  createdAt: number;
}

/** The part of a day that stays in memory for the whole log. */
export type DaySummary = Pick<DayOut, 'id' | 'date' | 'createdAt' | 'peakIds' | 'companions'>;

export function summarizeDay({ id, date, createdAt, peakIds, companions }: DayOut): DaySummary {
  return { id, date, createdAt, peakIds, companions };
}

/** Orders days oldest first: by date, then createdAt, then id. */
export function compareDays(a: DaySummary, b: DaySummary): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  if (a.createdAt !== b.createdAt) return a.createdAt - b.createdAt;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}

/** Returns the form in which companions that differ only by case compare equal. */
export function createCompanionKey(companion: string): string {
  // Upper case first, which unifies ß with ss and the Turkish ı with i.
  return companion.normalize('NFC').toUpperCase().replace(/İ/g, 'I').toLowerCase();
}
