import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import { type CalendarDate, toLocalDate } from '@/domain/calendarDate';
import { findPeakRange } from '@/domain/catalog/catalog';
import { getLocalizedName } from '@/domain/catalog/names';
import type { Coordinates, NamedEntity, Peak } from '@/domain/catalog/types';
import { DATE_LOCALE_LOADERS } from '@/domain/dateLocales';
import type { DayOutDetails } from '@/domain/days/dayOut';
import type { PeakList } from '@/domain/lists/peakList';
import { convertFromMetres, type HeightUnit } from '@/domain/units';

import { isolateText } from './createTranslator';
import { getIntlLocale, LANGUAGES, type LanguageTag } from './languages';

/** date-fns patterns. In British English: 2 Aug 2026; 2 August 2026; Sunday, 2 August 2026. */
const DATE_PATTERNS = {
  short: 'PP',
  long: 'PPP',
  full: 'PPPP',
  month: 'LLL',
  day: 'd',
  dateTime: 'PPp',
};
const DATE_PATTERN_OVERRIDES: Partial<Record<LanguageTag, Partial<typeof DATE_PATTERNS>>> = {
  // Persian does not abbreviate month names, but date-fns cuts them to three letters.
  fa: { short: 'PPP', month: 'LLLL' },
  // A short Finnish date is numeric, but date-fns writes an uninflected month stem.
  fi: { short: 'P', dateTime: 'Pp' },
};
const MONTH_FIRST_REGION_CODES = ['US', 'CA', 'PH'];
const COORDINATE_DIGITS = { minimumFractionDigits: 4, maximumFractionDigits: 4 };
const RIGHT_TO_LEFT_MARK = '\u200f';
const RIGHT_TO_LEFT_SCRIPT_PATTERN = /[\u0590-\u06ff]/;
const ARABIC_COMMA = '،';
/** The Arabic-Indic and Persian zeros, which a middle dot beside a number would be read as. */
const DOT_SHAPED_ZEROS = ['\u0660', '\u06f0'];
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** date-fns writes the day of a long Hindi date in Devanagari digits, beside a year in ASCII digits. */
function replaceDevanagariDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

export interface FormatterOptions {
  t: TFunction;
  languageTag: LanguageTag;
  regionCode: string | null;
  heightUnit: HeightUnit;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Turns domain values into text in the user's language and units. */
export function createFormatter({ t, languageTag, regionCode, heightUnit }: FormatterOptions) {
  const isAmerican = languageTag === 'en' && MONTH_FIRST_REGION_CODES.includes(regionCode ?? '');
  const dateLocale = DATE_LOCALE_LOADERS[isAmerican ? 'en-US' : languageTag]();
  const datePatterns = { ...DATE_PATTERNS, ...DATE_PATTERN_OVERRIDES[languageTag] };
  const intlLocale = getIntlLocale(languageTag);
  const numberFormat = new Intl.NumberFormat(intlLocale, { maximumFractionDigits: 1 });
  const coordinateFormat = new Intl.NumberFormat(intlLocale, COORDINATE_DIGITS);
  const { direction } = LANGUAGES[languageTag];
  const listSeparator = t('common.listSeparator');

  const formatNumber = (value: number) => numberFormat.format(value);
  const digits = Array.from({ length: 10 }, (_, digit) => formatNumber(digit));
  const detailSeparator = DOT_SHAPED_ZEROS.includes(formatNumber(0)) ? ' | ' : ' · ';
  /** Rewrites ASCII digits in the locale's own, with no grouping: for years, dates and times. */
  const localizeDigits = (text: string | number) =>
    String(text).replace(/\d/g, (digit) => digits[Number(digit)] ?? digit);
  const formatWithPattern = (date: Date | number, pattern: string) =>
    localizeDigits(replaceDevanagariDigits(format(date, pattern, { locale: dateLocale })));
  const formatTemperature = (temperatureC: number) =>
    t('units.celsius', { value: formatNumber(temperatureC).replace('-', '−') });

  function joinParts(parts: readonly (string | null | undefined)[], separator: string): string {
    const presentParts = parts.filter((part): part is string => Boolean(part));
    if (direction === 'ltr' || presentParts.length <= 1) return presentParts.join(separator);
    // A line of Latin names stays left to right, so that a name that wraps remains in one piece.
    if (!RIGHT_TO_LEFT_SCRIPT_PATTERN.test(presentParts.join(''))) {
      return presentParts.join(separator.replace(ARABIC_COMMA, ','));
    }
    // A paragraph takes its direction from the first letter or mark outside any isolate.
    return RIGHT_TO_LEFT_MARK + presentParts.map(isolateText).join(separator);
  }
  /** Joins the non-empty `parts` as a list: names, or the phrases of an accessible label. */
  const joinList = (parts: readonly (string | null | undefined)[]) =>
    joinParts(parts, listSeparator);

  return {
    languageTag,
    direction,
    heightUnit,
    formatNumber,
    localizeDigits,
    formatTemperature,
    joinList,
    /** Joins the non-empty `parts` of one line of details. */
    joinDetails: (parts: readonly (string | null | undefined)[]) =>
      joinParts(parts, detailSeparator),
    compareNames: new Intl.Collator(intlLocale).compare,
    getName: (entity: NamedEntity) => getLocalizedName(entity, languageTag),

    getRangeName(peak: Peak): string | null {
      const range = findPeakRange(peak);
      return range ? getLocalizedName(range, languageTag) : null;
    },
    getListTitle: (list: PeakList): string =>
      list.kind === 'custom' ? list.title : t(`builtInLists.${list.id}.title`),
    getListRegion: (list: PeakList): string =>
      list.kind === 'custom' ? t('lists.customRegion') : t(`builtInLists.${list.id}.region`),

    formatCalendarDate: (date: CalendarDate, style: keyof typeof DATE_PATTERNS = 'short') =>
      formatWithPattern(toLocalDate(date), datePatterns[style]),
    formatDateTime: (epochMs: number) => formatWithPattern(epochMs, datePatterns.dateTime),
    /** Formats a height or a short distance in the user's unit, rounded to a whole number. */
    formatHeight: (heightM: number): string =>
      t(`units.${heightUnit}`, {
        value: formatNumber(Math.round(convertFromMetres(heightM, heightUnit))),
      }),
    formatCoordinates: ({ lat, lon }: Coordinates): [latitude: string, longitude: string] => [
      t(lat < 0 ? 'units.south' : 'units.north', { value: coordinateFormat.format(Math.abs(lat)) }),
      t(lon < 0 ? 'units.west' : 'units.east', { value: coordinateFormat.format(Math.abs(lon)) }),
    ],
    /** Returns an empty string when the day has neither a condition nor a temperature. */
    formatWeather: (day: Pick<DayOutDetails, 'weatherCondition' | 'temperatureC'>) =>
      joinList([
        day.weatherCondition && t(`weather.${day.weatherCondition}`),
        day.temperatureC === null ? null : formatTemperature(day.temperatureC),
      ]),
  };
}
