import { type CalendarDate, MIN_CALENDAR_DATE } from '../calendarDate';
import type { AscentIndex } from '../days/ascentIndex';
import type { DayOutDetails } from '../days/dayOut';
import type { ProposedAscent, ProposedDay } from './importProposal';

export interface ReviewAscent extends ProposedAscent {
  /** The log already has this peak on the day's date. */
  isAlreadyLogged: boolean;
  isSelected: boolean;
  /** The selection on a date where the peak is not logged: the suggestion, until toggled. */
  isSelectedIfNew: boolean;
}

export interface ReviewDay extends ProposedDay {
  /** Stable while the review is open. */
  id: number;
  ascents: readonly ReviewAscent[];
}

/** Immutable. An edit keeps the identity of every day that it does not change. */
export interface ImportReview {
  days: readonly ReviewDay[];
  nextDayId: number;
  ascentIndex: AscentIndex;
}

export type ReviewDateError = 'dateMissing' | 'dateTooEarly' | 'dateInFuture';

export interface ReviewSummary {
  selectedDayCount: number;
  selectedAscentCount: number;
  alreadyLoggedCount: number;
  /** The days whose date prevents saving. */
  invalidDayIds: number[];
  canSave: boolean;
}

/** Searches the peak's days by bisection: a local hill can have thousands of ascents. */
function isLoggedOn(ascentIndex: AscentIndex, peakId: string, date: CalendarDate): boolean {
  const days = ascentIndex.daysByPeakId.get(peakId) ?? [];
  let lowIndex = 0;
  let highIndex = days.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((days[middleIndex]?.date ?? date) < date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return days[lowIndex]?.date === date;
}

function evaluateAscent(
  { peakId, isSuggested, evidence }: ProposedAscent,
  isSelectedIfNew: boolean,
  date: CalendarDate | null,
  ascentIndex: AscentIndex,
): ReviewAscent {
  const isAlreadyLogged = date !== null && isLoggedOn(ascentIndex, peakId, date);
  const isSelected = isSelectedIfNew && !isAlreadyLogged;
  return { peakId, isSuggested, evidence, isAlreadyLogged, isSelected, isSelectedIfNew };
}

/** Days with equal keys are one day out. */
function createDayKey(day: ProposedDay): string {
  const { date, weatherCondition, temperatureC, companions, notes } = day;
  return JSON.stringify([date, weatherCondition, temperatureC, companions, notes]);
}

function updateDay(
  review: ImportReview,
  dayId: number,
  createUpdatedDay: (day: ReviewDay) => ReviewDay,
): ImportReview {
  const days = review.days.map((day) => (day.id === dayId ? createUpdatedDay(day) : day));
  return { ...review, days };
}

function hasSelectedAscent(day: ReviewDay): boolean {
  return day.ascents.some((ascent) => ascent.isSelected);
}

export function createImportReview(
  proposedDays: readonly ProposedDay[],
  ascentIndex: AscentIndex,
): ImportReview {
  const days = proposedDays.map((day, id) => ({
    ...day,
    id,
    ascents: day.ascents.map((ascent) =>
      evaluateAscent(ascent, ascent.isSuggested, day.date, ascentIndex),
    ),
  }));
  return { days, nextDayId: days.length, ascentIndex };
}

/**
 * Unselects the ascents that `ascentIndex` has gained since they were evaluated. A duplicate that
 * the user selected deliberately stays selected.
 */
export function updateLoggedAscents(review: ImportReview, ascentIndex: AscentIndex): ImportReview {
  const days = review.days.map((day) => ({
    ...day,
    ascents: day.ascents.map((ascent) =>
      ascent.isAlreadyLogged
        ? ascent
        : evaluateAscent(ascent, ascent.isSelectedIfNew, day.date, ascentIndex),
    ),
  }));
  return { ...review, days, ascentIndex };
}

export function toggleAscent(review: ImportReview, dayId: number, peakId: string): ImportReview {
  return updateDay(review, dayId, (day) => ({
    ...day,
    ascents: day.ascents.map((ascent) =>
      ascent.peakId === peakId
        ? { ...ascent, isSelected: !ascent.isSelected, isSelectedIfNew: !ascent.isSelected }
        : ascent,
    ),
  }));
}

/** Sets the day's date and checks its peaks against the log again. The day keeps its position. */
export function changeDayDate(
  review: ImportReview,
  dayId: number,
  date: CalendarDate,
): ImportReview {
  return updateDay(review, dayId, (day) => {
    if (day.date === date) return day;
    const ascents = day.ascents.map((ascent) =>
      evaluateAscent(ascent, ascent.isSelectedIfNew, date, review.ascentIndex),
    );
    return { ...day, date, ascents };
  });
}

/** Adds `ascent` to `day`. If the day already lists the peak, a selected entry is kept. */
function addAscent(day: ReviewDay, ascent: ReviewAscent): ReviewDay {
  if (day.ascents.some(({ peakId, isSelected }) => peakId === ascent.peakId && isSelected)) {
    return day;
  }
  const otherAscents = day.ascents.filter(({ peakId }) => peakId !== ascent.peakId);
  return { ...day, ascents: [...otherAscents, ascent] };
}

/**
 * Moves one ascent to the day that has `date` and the same details, or to a new day placed after
 * its current one. A day left without ascents is removed.
 */
export function moveAscentToDate(
  review: ImportReview,
  dayId: number,
  peakId: string,
  date: CalendarDate,
): ImportReview {
  const sourceDay = review.days.find((day) => day.id === dayId);
  const ascent = sourceDay?.ascents.find((candidate) => candidate.peakId === peakId);
  if (!sourceDay || !ascent || sourceDay.date === date) return review;

  const movedAscent = evaluateAscent(ascent, ascent.isSelectedIfNew, date, review.ascentIndex);
  const newDay = { ...sourceDay, id: review.nextDayId, date, ascents: [movedAscent] };
  const targetDay = review.days.find(
    (day) => day.date === date && createDayKey(day) === createDayKey(newDay),
  );
  const remainingAscents = sourceDay.ascents.filter((candidate) => candidate !== ascent);
  const replacementDays = [
    ...(remainingAscents.length > 0 ? [{ ...sourceDay, ascents: remainingAscents }] : []),
    ...(targetDay ? [] : [newDay]),
  ];
  const days = review.days.flatMap((day) => {
    if (day === sourceDay) return replacementDays;
    return day === targetDay ? addAscent(day, movedAscent) : day;
  });
  return { ...review, days, nextDayId: review.nextDayId + 1 };
}

/** A day with no selected ascent is not saved, so its date is never an error. */
export function getDateError(day: ReviewDay, today: CalendarDate): ReviewDateError | null {
  if (!hasSelectedAscent(day)) return null;
  if (day.date === null) return 'dateMissing';
  if (day.date < MIN_CALENDAR_DATE) return 'dateTooEarly';
  return day.date > today ? 'dateInFuture' : null;
}

/** Counts each listed day, including two that `toDayOutDetails` will merge. */
export function summarizeReview(review: ImportReview, today: CalendarDate): ReviewSummary {
  let selectedDayCount = 0;
  let selectedAscentCount = 0;
  let alreadyLoggedCount = 0;
  const invalidDayIds: number[] = [];
  for (const day of review.days) {
    for (const ascent of day.ascents) {
      if (ascent.isSelected) selectedAscentCount += 1;
      if (ascent.isAlreadyLogged) alreadyLoggedCount += 1;
    }
    if (hasSelectedAscent(day)) selectedDayCount += 1;
    if (getDateError(day, today)) invalidDayIds.push(day.id);
  }
  const canSave = selectedDayCount > 0 && invalidDayIds.length === 0;
  return { selectedDayCount, selectedAscentCount, alreadyLoggedCount, invalidDayIds, canSave };
}

/**
 * Returns the selected ascents as days to save. Days with the same date and details become one.
 * Throws a RangeError if a selected day has a date error; check `canSave` first.
 */
export function toDayOutDetails(review: ImportReview, today: CalendarDate): DayOutDetails[] {
  const detailsByKey = new Map<string, DayOutDetails>();
  for (const day of review.days.filter(hasSelectedAscent)) {
    const { date, weatherCondition, temperatureC, companions, notes } = day;
    const dateError = getDateError(day, today);
    if (date === null || dateError) {
      throw new RangeError(`day ${day.id} with date ${date} has error ${dateError}`);
    }
    const dayKey = createDayKey(day);
    const selectedIds = day.ascents
      .filter(({ isSelected }) => isSelected)
      .map(({ peakId }) => peakId);
    const peakIds = [...new Set([...(detailsByKey.get(dayKey)?.peakIds ?? []), ...selectedIds])];
    detailsByKey.set(dayKey, {
      date,
      peakIds,
      weatherCondition,
      temperatureC,
      companions,
      photoPath: null,
      notes,
    });
  }
  return [...detailsByKey.values()];
}
