import { z } from 'zod';

import { type CalendarDate, isCalendarDate, MIN_CALENDAR_DATE } from '../calendarDate';
import {
  MAX_COMPANION_COUNT,
  MAX_COMPANION_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TEMPERATURE_C,
  MIN_TEMPERATURE_C,
  PHOTO_PATH_PATTERN,
  WEATHER_CONDITIONS,
} from './dayOut';

/** The zod issue messages of this module. The interface translates them. */
export type DayOutErrorCode =
  | 'dateInvalid'
  | 'dateTooEarly'
  | 'dateInFuture'
  | 'peaksRequired'
  | 'peaksRepeated'
  | 'temperatureInvalid'
  | 'tooManyCompanions'
  | 'companionTooLong'
  | 'notesTooLong';

const withCode = (code: DayOutErrorCode) => ({ error: code });

export const calendarDateSchema = z
  .string()
  .refine(isCalendarDate, { ...withCode('dateInvalid'), abort: true })
  .refine((date) => date >= MIN_CALENDAR_DATE, withCode('dateTooEarly'));

/** The rules that hold for every stored day. None of them depends on the current date. */
export const dayOutDetailsSchema = z.object({
  date: calendarDateSchema,
  peakIds: z
    .array(z.string().min(1))
    .min(1, withCode('peaksRequired'))
    .refine((peakIds) => new Set(peakIds).size === peakIds.length, withCode('peaksRepeated')),
  weatherCondition: z.enum(WEATHER_CONDITIONS).nullable(),
  temperatureC: z
    .number(withCode('temperatureInvalid'))
    .min(MIN_TEMPERATURE_C, withCode('temperatureInvalid'))
    .max(MAX_TEMPERATURE_C, withCode('temperatureInvalid'))
    .nullable(),
  companions: z
    .array(z.string().min(1).max(MAX_COMPANION_LENGTH, withCode('companionTooLong')))
    .max(MAX_COMPANION_COUNT, withCode('tooManyCompanions')),
  photoPath: z.string().regex(PHOTO_PATH_PATTERN).nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH, withCode('notesTooLong')),
});

/**
 * Validates a date entered on this device. `storedDate` stays valid even when it is after `today`,
 * as it is after a flight across the date line.
 */
export function createEnteredDateSchema(today: CalendarDate, storedDate?: CalendarDate) {
  return calendarDateSchema.refine(
    (date) => date <= today || date === storedDate,
    withCode('dateInFuture'),
  );
}
