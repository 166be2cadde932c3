import { z } from 'zod';

import type { CalendarDate } from '../calendarDate';
import { parseDecimalText } from '../decimalText';
import { COMPANION_SEPARATOR, createCompanionKey, type DayOutDetails } from './dayOut';
import { createEnteredDateSchema, dayOutDetailsSchema } from './dayOutSchema';

export interface CompanionsInput {
  chips: string[];
  /** Typed but not yet a chip. It is saved too. */
  text: string;
}

export interface DayFormValues extends Pick<
  DayOutDetails,
  'date' | 'weatherCondition' | 'photoPath' | 'notes'
> {
  peakIds: string[];
  temperatureC: string;
  companions: CompanionsInput;
}

/** Appends the non-empty `names` that are not in `companions` yet, ignoring case. */
export function addCompanions(companions: readonly string[], names: readonly string[]): string[] {
  const merged = [...companions];
  for (const name of names.map((untrimmedName) => untrimmedName.trim())) {
    const isKnown = merged.some(
      (companion) => createCompanionKey(companion) === createCompanionKey(name),
    );
    if (name !== '' && !isKnown) merged.push(name);
  }
  return merged;
}

/** Turns every name that `text` ends with a separator into a chip. */
export function applyCompanionText({ chips }: CompanionsInput, text: string): CompanionsInput {
  const names = text.split(COMPANION_SEPARATOR);
  const unfinishedName = names.pop() ?? '';
  return { chips: addCompanions(chips, names), text: unfinishedName.trimStart() };
}

export function createEmptyDayForm(date: CalendarDate, peakIds: readonly string[]): DayFormValues {
  return {
    date,
    peakIds: [...peakIds],
    weatherCondition: null,
    temperatureC: '',
    companions: { chips: [], text: '' },
    photoPath: null,
    notes: '',
  };
}

export function convertDayToForm(day: DayOutDetails): DayFormValues {
  return {
    date: day.date,
    peakIds: [...day.peakIds],
    weatherCondition: day.weatherCondition,
    temperatureC: day.temperatureC === null ? '' : String(day.temperatureC),
    companions: { chips: [...day.companions], text: '' },
    photoPath: day.photoPath,
    notes: day.notes,
  };
}

/** Converts form values to `DayOutDetails`. `storedDate` is the date of the day being edited. */
export function createDayFormSchema(today: CalendarDate, storedDate?: CalendarDate) {
  const { shape } = dayOutDetailsSchema;
  return dayOutDetailsSchema.extend({
    date: createEnteredDateSchema(today, storedDate),
    temperatureC: z
      .string()
      .transform((text) => (text.trim() === '' ? null : parseDecimalText(text)))
      .pipe(shape.temperatureC),
    companions: z.custom<CompanionsInput>().transform(({ chips, text }, context) => {
      const companions = addCompanions(chips, [text]);
      // Reported on the field as a whole, because the chips have no inputs of their own.
      const [issue] = shape.companions.safeParse(companions).error?.issues ?? [];
      if (issue) context.addIssue(issue.message);
      return companions;
    }),
    notes: z.string().trim().pipe(shape.notes),
  });
}
