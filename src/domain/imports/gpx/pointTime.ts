import lookUpTimeZone from '@photostructure/tz-lookup';
import { millisecondsInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '../../calendarDate';
import type { Coordinates } from '../../catalog/types';

export interface PointTime {
  /** Without a zone, this is the written time read as UTC. */
  epochMs: number;
  format: 'zoned' | 'zoneless' | 'dateOnly';
}

export interface SummitTime {
  date: CalendarDate;
  /** `HH:mm`, or null when the file gives only a date. */
  localTime: string | null;
}

const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(Z|[+-]\d\d(?::?\d\d)?)?)?$/;
const MIN_EPOCH_MS = Date.UTC(1980, 0, 1);
const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;
const LONGITUDE_DEGREES_PER_HOUR = 15;

/** Returns null for a time that is unreadable, before 1980 or after `now`. */
export function parsePointTime(text: string, now: number): PointTime | null {
  const [, date, clockTime, zone] = TIME_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  if (!date) return null;
  const epochMs = parseISO(`${date}T${clockTime ?? '00:00'}${zone ?? 'Z'}`).getTime();
  // A time without a zone is in the future only if it is so in every zone.
  const maxEpochMs = zone ? now : now + MAX_UTC_OFFSET_MS;
  if (!(epochMs >= MIN_EPOCH_MS && epochMs <= maxEpochMs)) return null;
  if (zone) return { epochMs, format: 'zoned' };
  return { epochMs, format: clockTime ? 'zoneless' : 'dateOnly' };
}

/** Returns null if the device's time zone database lacks `timeZone`. */
function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  } catch {
    // Hermes on Android reports an unknown zone as a Java exception, not always a RangeError.
    return null;
  }
}

// Creating a formatter takes milliseconds on Hermes, so each zone has one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function getFormatter(timeZone: string): Intl.DateTimeFormat | null {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  return formattersByTimeZone.get(timeZone) ?? null;
}

function formatUtcTime(epochMs: number): SummitTime {
  const isoText = new Date(epochMs).toISOString();
  return { date: isoText.slice(0, 10), localTime: isoText.slice(11, 16) };
}

/** The separators differ between engines, and iOS can impose the device's 12-hour setting. */
function parseFormattedTime(text: string): SummitTime {
  const [month, day, year, hourText, minute] = text.split(/\D+/);
  const hoursPerCycle = /[AP]M/i.test(text) ? 12 : 24;
  const hour = (Number(hourText) % hoursPerCycle) + (/PM/i.test(text) ? 12 : 0);
  return {
    date: `${year}-${month}-${day}`,
    localTime: `${String(hour).padStart(2, '0')}:${minute}`,
  };
}

/** Returns the date and time on a clock at `summit`. The device's time zone has no effect. */
export function toSummitTime({ epochMs, format }: PointTime, summit: Coordinates): SummitTime {
  if (format === 'dateOnly') return { date: formatUtcTime(epochMs).date, localTime: null };
  if (format === 'zoneless') return formatUtcTime(epochMs);

  const formatter = getFormatter(lookUpTimeZone(summit.lat, summit.lon));
  if (!formatter) {
    const nauticalOffsetHours = Math.round(summit.lon / LONGITUDE_DEGREES_PER_HOUR);
    return formatUtcTime(epochMs + nauticalOffsetHours * millisecondsInHour);
  }
  return parseFormattedTime(formatter.format(epochMs));
}
