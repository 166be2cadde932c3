import { format } from 'date-fns/format';

import { TEST_TODAY } from '@/testing/builders';

import { DATE_LOCALE_LOADERS } from '../../dateLocales';
import { type DateRules, parseDateText } from './dateText';

const UNDECIDED: DateRules = { order: null, maxDate: TEST_TODAY };

describe('parseDateText', () => {
  it.each([
    '2024-06-15',
    '2024/6/15',
    '2024. 06. 15.',
    '20240615',
    '15.06.2024',
    '6/15/2024',
    '15 June 2024',
    'June 15th, 2024',
    'Sat 15-JUN-2024',
    'Saturday, the 15th of June 2024',
    '15 de junio de 2024',
    '15. Juni 2024',
    '15 июня 2024 г.',
    '2024年6月15日',
    '２０２４年６月１５日(土)',
    '2024년 6월 15일',
    '١٥/٠٦/٢٠٢٤',
    '2024-06-15T23:30:00.000-07:00',
    '15/06/2024 00:10',
    '6/15/2024 9:05:00 PM',
  ])('reads %s', (text) => {
    expect(parseDateText(text, UNDECIDED)).toEqual({ date: '2024-06-15', convention: null });
  });

  it.each([
    ['15-Jun-24', '2024-06-15'],
    ['25/07/97', '1997-07-25'],
    ['25/07/27', '1927-07-25'],
  ])('gives %s the latest century that is not in the future', (text, date) => {
    expect(parseDateText(text, UNDECIDED)).toEqual({ date, convention: 'twoDigitYear' });
  });

  it.each(['45458', '45458.75'])('reads the spreadsheet serial %s', (text) => {
    expect(parseDateText(text, UNDECIDED)).toEqual({
      date: '2024-06-15',
      convention: 'serialDate',
    });
  });

  it.each([
    ['dayFirst', '2005-04-03'],
    ['monthFirst', '2005-03-04'],
    ['yearFirst', '2003-04-05'],
  ] as const)('applies the order %s', (order, date) => {
    expect(parseDateText('03/04/05', { ...UNDECIDED, order }).date).toBe(date);
  });

  it('needs no order when the day equals the month', () => {
    expect(parseDateText('05/05/2014', UNDECIDED).date).toBe('2014-05-05');
  });

  it('tells a weekday from the month that is spelled like it', () => {
    expect(parseDateText('mar. 4 juin 2024', UNDECIDED).date).toBe('2024-06-04');
  });

  it.each([
    ['', 'dateMissing'],
    ['1998', 'dateIncomplete'],
    ['1999-08', 'dateIncomplete'],
    ['August 1999', 'dateIncomplete'],
    ['15 June', 'dateIncomplete'],
    ['03/04/1996', 'dateOrderRequired'],
    ['2023-02-29', 'dateInvalid'],
    ['31/04/2020', 'dateInvalid'],
    ['14-15 June 2024', 'dateInvalid'],
    ['before 15 June 2024', 'dateInvalid'],
    ['15/06/2024?', 'dateInvalid'],
    ['R6.6.15', 'dateInvalid'],
    ['15 listopada 2024', 'dateInvalid'],
    ['1899-12-31', 'dateTooEarly'],
    ['2026-08-03', 'dateInFuture'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseDateText(text, UNDECIDED)).toEqual({ date: null, reason });
  });

  it('reads the long date of every interface language, except for contested month names', () => {
    const unreadTexts = Object.values(DATE_LOCALE_LOADERS)
      .map((loadLocale) => loadLocale())
      .flatMap((locale) =>
        Array.from({ length: 12 }, (_, monthIndex) => new Date(2024, monthIndex, 15, 12))
          .map((date) => ({ date, text: format(date, 'PPP', { locale }) }))
          .filter(
            ({ date, text }) => parseDateText(text, UNDECIDED).date !== format(date, 'yyyy-MM-dd'),
          )
          .map(({ text }) => text),
      );

    expect(unreadTexts).toEqual(['15. listopada 2024.', '15 listopada 2024']);
  });
});
