import {
  addCalendarDays,
  type CalendarDate,
  getCalendarYear,
  isCalendarDate,
  MIN_CALENDAR_DATE,
} from '../../calendarDate';
import { parseDecimalText } from '../../decimalText';
import { findNamedMonth } from './dateWords';
import type { DateConvention, DateIssueReason, DateOrder } from './types';

const MAX_DATE_TEXT_LENGTH = 80;
const MONTH_COUNT = 12;
const MAX_DAY_OF_MONTH = 31;
/** Serial 0 of a spreadsheet's 1900 date system, for serials from March 1900 onward. */
const SERIAL_EPOCH: CalendarDate = '1899-12-30';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_SUFFIX_PATTERN =
  /(T|[\s,]+(at\s)?)\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)?\s*([ap]\.?m\.?)?\s*(Z|UTC|GMT)?([+-]\d{2}(:?\d{2})?)?$/i;
const SERIAL_PATTERN = /^(\d{5})([.,]\d+)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const NUMBER_PATTERN = /\p{Nd}+/gu;
const YEAR_MARKER_PATTERN = /[年년]/;
const WEEKDAY_PREFIX_PATTERN = /^\p{L}+\.?,?\s\d+[./-]\d+[./-]\d+$/u;
// A mark of uncertainty ("3/4/1996?"), or the initial of a Japanese era ("R6.6.15").
const QUALIFIER_PATTERN = /[?~<>≈]|^[a-z]\.?\s?\d/i;

type DateParts = readonly [year: string, month: string, day: string];

/** What the text of a date says before the day and month order is applied. */
type DateShape =
  | { kind: 'ordered'; parts: DateParts }
  | { kind: 'unordered'; numbers: readonly [string, string, string] }
  | { kind: 'serial'; dayCount: number }
  | { kind: 'unusable'; reason: DateIssueReason };

export type DateReading =
  | { date: CalendarDate; convention: DateConvention | null }
  | { date: null; reason: DateIssueReason };

export interface DateRules {
  order: DateOrder | null;
  maxDate: CalendarDate;
}

const INVALID: DateShape = { kind: 'unusable', reason: 'dateInvalid' };
const INCOMPLETE: DateShape = { kind: 'unusable', reason: 'dateIncomplete' };

/** Returns the digit groups of `text` in ASCII digits, leading zeros included. */
function splitNumbers(text: string): string[] {
  return (text.match(NUMBER_PATTERN) ?? []).map((digits) =>
    Number.isNaN(Number(digits))
      ? String(parseDecimalText(digits)).padStart(digits.length, '0')
      : digits,
  );
}

function readSpelledShape(text: string): DateShape {
  const month = findNamedMonth(text);
  const [first, second, third, ...otherNumbers] = splitNumbers(text);
  if (month === 'unreadable' || otherNumbers.length > 0) return INVALID;
  if (first === undefined) return month === 'none' ? INVALID : INCOMPLETE;
  if (second === undefined) return INCOMPLETE;

  const isYearFirst = first.length > 2 || YEAR_MARKER_PATTERN.test(text);
  if (third !== undefined) {
    // With three numbers, a month name can only be a weekday that is spelled like one.
    if (month !== 'none' && !WEEKDAY_PREFIX_PATTERN.test(text)) return INVALID;
    return isYearFirst
      ? { kind: 'ordered', parts: [first, second, third] }
      : { kind: 'unordered', numbers: [first, second, third] };
  }
  if (month === 'none') return INCOMPLETE;
  const [year, day] = isYearFirst ? [first, second] : [second, first];
  return { kind: 'ordered', parts: [year, String(month), day] };
}

function readShape(cellText: string): DateShape {
  if (cellText === '') return { kind: 'unusable', reason: 'dateMissing' };
  if (cellText.length > MAX_DATE_TEXT_LENGTH) return INVALID;
  const text = cellText.normalize('NFKC').replace(TIME_SUFFIX_PATTERN, '');
  if (QUALIFIER_PATTERN.test(text)) return INVALID;

  const serialMatch = SERIAL_PATTERN.exec(text);
  if (serialMatch) return { kind: 'serial', dayCount: Number(serialMatch[1]) };
  return readSpelledShape(text.replace(COMPACT_DATE_PATTERN, '$1-$2-$3'));
}

/** Returns the only order in which `first` and `second` can be a day and a month, or null. */
function findPossibleOrder(first: number, second: number): DateOrder | null {
  const isDayOnly = (value: number) => value > MONTH_COUNT && value <= MAX_DAY_OF_MONTH;
  if (isDayOnly(first) && second <= MONTH_COUNT) return 'dayFirst';
  if (isDayOnly(second) && first <= MONTH_COUNT) return 'monthFirst';
  return null;
}

/** Returns the order that `text` proves, or null when it fits both orders or needs none. */
export function findProvenOrder(text: string): DateOrder | null {
  if (ISO_DATE_PATTERN.test(text)) return null;
  const shape = readShape(text);
  if (shape.kind !== 'unordered') return null;
  return findPossibleOrder(Number(shape.numbers[0]), Number(shape.numbers[1]));
}

/** Tells whether `text` spells out a day, a month and a year, in any order. */
export function isFullDateText(text: string): boolean {
  const { kind } = readShape(text.trim());
  return kind === 'ordered' || kind === 'unordered';
}

function checkDate(
  date: string,
  convention: DateConvention | null,
  { maxDate }: DateRules,
): DateReading {
  if (!isCalendarDate(date)) return { date: null, reason: 'dateInvalid' };
  if (date < MIN_CALENDAR_DATE) return { date: null, reason: 'dateTooEarly' };
  if (date > maxDate) return { date: null, reason: 'dateInFuture' };
  return { date, convention };
}

/** Returns the latest year that ends in `twoDigitYear` and is not after the year of `maxDate`. */
function expandYear(twoDigitYear: number, maxDate: CalendarDate): number {
  const maxYear = getCalendarYear(maxDate);
  return maxYear - ((maxYear - twoDigitYear) % 100);
}

function readParts([year, month, day]: DateParts, rules: DateRules): DateReading {
  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return year.length === 2
    ? checkDate(`${expandYear(Number(year), rules.maxDate)}-${monthAndDay}`, 'twoDigitYear', rules)
    : checkDate(`${year}-${monthAndDay}`, null, rules);
}

function readUnordered(
  [first, second, third]: readonly [string, string, string],
  rules: DateRules,
): DateReading {
  if (rules.order === 'yearFirst') return readParts([first, second, third], rules);
  const order = rules.order ?? findPossibleOrder(Number(first), Number(second));
  if (order === 'monthFirst') return readParts([third, first, second], rules);

  const reading = readParts([third, second, first], rules);
  if (order === 'dayFirst' || Number(first) === Number(second)) return reading;
  const isUsable = reading.date !== null || readParts([third, first, second], rules).date !== null;
  return isUsable ? { date: null, reason: 'dateOrderRequired' } : reading;
}

/** Reads the trimmed text of a date cell. A time after the date is ignored, zone included. */
export function parseDateText(text: string, rules: DateRules): DateReading {
  if (ISO_DATE_PATTERN.test(text)) return checkDate(text, null, rules);
  const shape = readShape(text);
  switch (shape.kind) {
    case 'ordered':
      return readParts(shape.parts, rules);
    case 'unordered':
      return readUnordered(shape.numbers, rules);
    case 'serial':
      return checkDate(addCalendarDays(SERIAL_EPOCH, shape.dayCount), 'serialDate', rules);
    case 'unusable':
      return { date: null, reason: shape.reason };
  }
}
