import type { HeightUnit } from '@/domain/units';
import { buildPeak } from '@/testing/builders';

import { createFormatter } from './createFormatter';
import { createTranslator } from './createTranslator';
import { LANGUAGE_TAGS, type LanguageTag } from './languages';
import { loadPluralRules } from './pluralRules';

function buildFormatter(languageTag: LanguageTag, regionCode = 'GB', heightUnit: HeightUnit = 'm') {
  return createFormatter({
    t: createTranslator(languageTag).t,
    languageTag,
    regionCode,
    heightUnit,
  });
}

describe('plural rules without Intl.Locale, as on Hermes', () => {
  const localeDescriptor = Object.getOwnPropertyDescriptor(Intl, 'Locale') ?? {};
  beforeAll(() => Reflect.deleteProperty(Intl, 'Locale'));
  afterAll(() => Object.defineProperty(Intl, 'Locale', localeDescriptor));

  test.each<[LanguageTag, number, string]>([
    ['ru', 21, 'one'],
    ['ru', 1003, 'few'],
    ['ar', 2, 'two'],
    ['cy', 6, 'many'],
    ['pt', 0, 'other'],
    ['pt-BR', 0, 'one'],
    ['zh-Hant', 1, 'other'],
  ])('%s puts %i in the category %s', (languageTag, count, expectedCategory) => {
    expect(new Intl.PluralRules(loadPluralRules(languageTag)).select(count)).toBe(expectedCategory);
  });

  test.each(LANGUAGE_TAGS)('%s resolves to its own rules', (languageTag) => {
    const pluralLocale = loadPluralRules(languageTag);
    expect(new Intl.PluralRules(pluralLocale).resolvedOptions().locale).toBe(pluralLocale);
  });

  test('French uses the singular for zero', () => {
    expect(createTranslator('fr').t('common.peakCount', { count: 0 })).toBe('0 sommet');
  });
});

test.each<[LanguageTag, string, string]>([
  ['en', 'GB', '2 Aug 2026'],
  ['en', 'US', 'Aug 2, 2026'],
  ['fr', 'CA', '2 août 2026'],
  ['ja', 'JP', '2026/08/02'],
])('formats a date in %s-%s', (languageTag, regionCode, expectedText) => {
  expect(buildFormatter(languageTag, regionCode).formatCalendarDate('2026-08-02')).toBe(
    expectedText,
  );
});

test('keeps the Gregorian year in Persian, in Persian digits', () => {
  expect(buildFormatter('fa').formatCalendarDate('2026-08-02')).toContain('۲۰۲۶');
});

test('writes a Persian month name in full', () => {
  expect(buildFormatter('fa').formatCalendarDate('2026-09-02')).toBe('۲ سپتامبر ۲۰۲۶');
});

test('writes a short Finnish date in numbers', () => {
  expect(buildFormatter('fi').formatCalendarDate('2026-08-02')).toBe('2.8.2026');
});

test('writes the day and the year of a Hindi date in the same digits', () => {
  expect(buildFormatter('hi').formatCalendarDate('2026-08-12', 'long')).toBe('12 अगस्त, 2026');
});

test('converts a height to whole feet', () => {
  expect(buildFormatter('en', 'US', 'ft').formatHeight(4401.2)).toBe('14,440 ft');
});

test('writes a negative temperature with a minus sign', () => {
  expect(buildFormatter('fr').formatTemperature(-3.5)).toBe('−3,5 °C');
});

test('names the southern and western hemispheres', () => {
  expect(
    buildFormatter('en').formatCoordinates(buildPeak({ lat: -32.6532, lon: -70.0109 })),
  ).toEqual(['32.6532°\u00a0S', '70.0109°\u00a0W']);
});

test('sorts names by the rules of the language', () => {
  expect(['Zugspitze', 'Ötztal'].sort(buildFormatter('sv').compareNames)).toEqual([
    'Zugspitze',
    'Ötztal',
  ]);
  expect(['Zugspitze', 'Ötztal'].sort(buildFormatter('de').compareNames)).toEqual([
    'Ötztal',
    'Zugspitze',
  ]);
});

test('isolates an inserted name in a right-to-left language', () => {
  expect(createTranslator('he').t('common.addNamed', { name: 'Ben Nevis' })).toContain(
    '\u2068Ben Nevis\u2069',
  );
});

test('leaves an unsigned number attached to its percent sign in a right-to-left language', () => {
  expect(createTranslator('he').t('paywall.saving', { percent: 45 })).toContain(' 45%');
});

test('isolates a negative temperature in a right-to-left language', () => {
  expect(buildFormatter('ar').formatTemperature(-4)).toMatch(/^\u2068\u200e?−4\u2069/);
});

test('starts joined parts with a right-to-left mark in a right-to-left language', () => {
  expect(buildFormatter('he').joinDetails(['Ben Nevis', 'שלג'])).toBe(
    '\u200f\u2068Ben Nevis\u2069 · \u2068שלג\u2069',
  );
});

test('joins Latin names left to right in a right-to-left language', () => {
  expect(buildFormatter('ar').joinList(['Conival', 'Ben More'])).toBe('Conival, Ben More');
});

test('returns a single part unchanged in a right-to-left language', () => {
  expect(buildFormatter('he').joinList(['שלג', null])).toBe('שלג');
});

test('separates Persian details with a bar, because a dot resembles the digit zero', () => {
  expect(buildFormatter('fa').joinDetails(['دور ۱', '۱۱۰'])).toContain(' | ');
});

test('joins absent parts to an empty string in a right-to-left language', () => {
  expect(buildFormatter('he').joinDetails([null, ''])).toBe('');
});

test.each<LanguageTag>(['ar', 'fa', 'he'])('a period in %s reads right to left', (languageTag) => {
  const period = { start: '2019', end: '2026' };
  expect(createTranslator(languageTag).t('rounds.period', period)).toBe('\u200f2019 – 2026');
});

test('inserts markup and translation syntax as plain text', () => {
  const name = '<b>& $t(common.add) {{name}}';
  expect(createTranslator('en').t('common.addNamed', { name })).toBe(`Add ${name}`);
});
