import fc from 'fast-check';

import { addCalendarDays, isCalendarDate, toCalendarDate, toLocalDate } from './calendarDate';

// Samoa skipped 2011-12-30 and Kiritimati skipped 1994-12-31.
test.each(['1900-01-01', '2000-02-29', '2024-02-29', '2011-12-30', '1994-12-31'])(
  'accepts %s in any time zone',
  (text) => {
    expect(isCalendarDate(text)).toBe(true);
  },
);

test.each([
  '1900-02-29',
  '2023-02-29',
  '2024-04-31',
  '2024-13-01',
  '2024-00-10',
  '2024-01-00',
  '2024-1-1',
  '2024-01-01T00:00',
  '',
])('rejects %j', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test.each([
  [0, 0],
  [23, 59],
])('takes the local date at %i:%i', (hour, minute) => {
  expect(toCalendarDate(new Date(2026, 7, 2, hour, minute))).toBe('2026-08-02');
});

test.each([
  ['2024-02-28', 1, '2024-02-29'],
  ['2024-12-31', 1, '2025-01-01'],
  ['2024-04-01', -31, '2024-03-01'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});

test('a date survives conversion to a local Date and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50_000 }), (dayCount) => {
      const date = addCalendarDays('1900-01-01', dayCount);
      expect(toCalendarDate(toLocalDate(date))).toBe(date);
    }),
  );
});
