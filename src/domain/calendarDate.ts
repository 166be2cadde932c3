import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

/** A `YYYY-MM-DD` date with no time zone. String order equals chronological order. */
export type CalendarDate = string;

export const MIN_CALENDAR_DATE: CalendarDate = '1900-01-01';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
// Daylight saving transitions can skip midnight, never noon.
const NOON_HOUR = 12;

function splitCalendarDate(date: CalendarDate): [year: number, monthIndex: number, day: number] {
  return [getCalendarYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

/** Does not depend on the device's time zone, which can have skipped a date that exists elsewhere. */
export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  return new Date(Date.UTC(...splitCalendarDate(text))).toISOString().startsWith(text);
}

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns noon on `date` in the device's time zone, for date pickers and formatters. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(...splitCalendarDate(date), NOON_HOUR);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}
