import type { Day, Locale, Month } from 'date-fns';
import { format } from 'date-fns/format';

import { createSearchKey } from '../../search/searchKey';
import { DATE_LOCALE_LOADERS } from '../../dateLocales';

// Full stops and apostrophes stay inside a word, as in "ม.ค." and "d’abril".
const WORD_PATTERN = /\p{L}[\p{L}\p{M}.'’׳]*/gu;
const DIGIT_PATTERN = /\p{Nd}/u;

const MONTH_INDEXES: Month[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const WEEKDAY_INDEXES: Day[] = [0, 1, 2, 3, 4, 5, 6];
const NAME_FORMS = [
  { width: 'wide', context: 'formatting' },
  { width: 'wide', context: 'standalone' },
  { width: 'abbreviated', context: 'formatting' },
  { width: 'abbreviated', context: 'standalone' },
] as const;
/** Abbreviations that spreadsheets write and date-fns does not. */
const EXTRA_MONTHS_BY_WORD = { mrz: 3, sept: 9 };
const SAMPLE_YEAR = 2024;
const SAMPLE_DAY = 15;
const EXTRA_FILLER_WORDS = 'st nd rd th of the er года року r';

interface DateVocabulary {
  /** Null for a word that names different months in different languages, such as "listopad". */
  monthsByWord: Map<string, number | null>;
  /** Weekdays, ordinal suffixes and particles such as "de" and "年". */
  fillerWords: Set<string>;
}

function splitWords(text: string): string[] {
  return (text.match(WORD_PATTERN) ?? []).map(createSearchKey);
}

function addMonthWord(word: string, monthIndex: Month, { monthsByWord }: DateVocabulary): void {
  const month = monthIndex + 1;
  const isContested = monthsByWord.has(word) && monthsByWord.get(word) !== month;
  monthsByWord.set(word, isContested ? null : month);
}

function addMonthNames({ localize }: Locale, vocabulary: DateVocabulary): void {
  for (const monthIndex of MONTH_INDEXES) {
    for (const name of new Set(NAME_FORMS.map((form) => localize.month(monthIndex, form)))) {
      const [word, ...otherWords] = splitWords(name);
      if (word === undefined || otherWords.length > 0 || DIGIT_PATTERN.test(name)) continue;
      addMonthWord(word, monthIndex, vocabulary);
    }
  }
}

function addWeekdayNames({ localize }: Locale, { fillerWords }: DateVocabulary): void {
  const names = WEEKDAY_INDEXES.flatMap((weekdayIndex) =>
    NAME_FORMS.map((form) => localize.day(weekdayIndex, form)),
  );
  [...new Set(names)].flatMap(splitWords).forEach((word) => fillerWords.add(word));
}

/** A word in the long dates of several months is a filler. Any other is an inflected month name. */
function addLongDateWords(locale: Locale, vocabulary: DateVocabulary): void {
  const wordsByMonthIndex = MONTH_INDEXES.map((monthIndex) =>
    splitWords(format(new Date(SAMPLE_YEAR, monthIndex, SAMPLE_DAY), 'PPP', { locale })),
  );
  for (const monthIndex of MONTH_INDEXES) {
    const words = wordsByMonthIndex[monthIndex] ?? [];
    for (const word of words) {
      const monthCount = wordsByMonthIndex.filter((others) => others.includes(word)).length;
      if (monthCount > 1) vocabulary.fillerWords.add(word);
      else addMonthWord(word, monthIndex, vocabulary);
    }
  }
}

let cachedVocabulary: DateVocabulary | undefined;

function getVocabulary(): DateVocabulary {
  if (cachedVocabulary) return cachedVocabulary;
  const vocabulary: DateVocabulary = {
    monthsByWord: new Map(Object.entries(EXTRA_MONTHS_BY_WORD)),
    fillerWords: new Set(splitWords(EXTRA_FILLER_WORDS)),
  };
  for (const locale of Object.values(DATE_LOCALE_LOADERS).map((loadLocale) => loadLocale())) {
    addMonthNames(locale, vocabulary);
    addWeekdayNames(locale, vocabulary);
    addLongDateWords(locale, vocabulary);
  }
  cachedVocabulary = vocabulary;
  return vocabulary;
}

/**
 * Returns the month, from 1 to 12, that the words of `text` name, or 'none' when they name no
 * month. Returns 'unreadable' for an unknown word, a contested month name or several months.
 */
export function findNamedMonth(text: string): number | 'none' | 'unreadable' {
  const words = splitWords(text);
  if (words.length === 0) return 'none';
  const { monthsByWord, fillerWords } = getVocabulary();
  const [word, ...otherWords] = words.filter((candidate) => !fillerWords.has(candidate));
  if (otherWords.length > 0) return 'unreadable';
  // A month name can also be a filler ("mar" is Tuesday in Spanish). A weekday precedes the month.
  const monthWord = word ?? words.filter((candidate) => monthsByWord.has(candidate)).pop();
  return monthWord === undefined ? 'none' : (monthsByWord.get(monthWord) ?? 'unreadable');
}
