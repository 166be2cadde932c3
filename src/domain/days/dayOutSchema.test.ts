import { BEN_NEVIS_ID, buildDayOut } from '@/testing/builders';

import type { DayOut } from './dayOut';
import { createEnteredDateSchema, type DayOutErrorCode, dayOutDetailsSchema } from './dayOutSchema';

const createCompanions = (count: number) => Array.from({ length: count }, (_, i) => `Walker ${i}`);
const parseDay = (overrides: Partial<DayOut>) =>
  dayOutDetailsSchema.safeParse(buildDayOut(overrides));

describe('dayOutDetailsSchema', () => {
  test.each<[string, Partial<DayOut>]>([
    ['the date 1900-01-01', { date: '1900-01-01' }],
    ['a stored date in the future', { date: '2999-01-01' }],
    ['−90 °C', { temperatureC: -90 }],
    ['60 °C', { temperatureC: 60 }],
    ['20 companions', { companions: createCompanions(20) }],
    ['a companion of 60 characters', { companions: ['x'.repeat(60)] }],
    ['notes of 2,000 characters', { notes: 'x'.repeat(2000) }],
    ['a relative photoPath', { photoPath: 'photos/a-1.jpg' }],
  ])('accepts %s', (_, overrides) => {
    expect(parseDay(overrides).error).toBeUndefined();
  });

  test.each<[string, DayOutErrorCode, Partial<DayOut>]>([
    ['the date 1899-12-31', 'dateTooEarly', { date: '1899-12-31' }],
    ['a nonexistent date', 'dateInvalid', { date: '2023-02-29' }],
    ['no peak', 'peaksRequired', { peakIds: [] }],
    ['a repeated peak', 'peaksRepeated', { peakIds: [BEN_NEVIS_ID, BEN_NEVIS_ID] }],
    ['−90.1 °C', 'temperatureInvalid', { temperatureC: -90.1 }],
    ['60.1 °C', 'temperatureInvalid', { temperatureC: 60.1 }],
    ['a NaN temperature', 'temperatureInvalid', { temperatureC: NaN }],
    ['21 companions', 'tooManyCompanions', { companions: createCompanions(21) }],
    ['a companion of 61 characters', 'companionTooLong', { companions: ['x'.repeat(61)] }],
    ['notes of 2,001 characters', 'notesTooLong', { notes: 'x'.repeat(2001) }],
  ])('rejects %s with %s', (_, expectedCode, overrides) => {
    expect(parseDay(overrides).error?.issues.map((issue) => issue.message)).toEqual([expectedCode]);
  });

  test('rejects an empty companion', () => {
    expect(parseDay({ companions: [''] }).success).toBe(false);
  });

  test.each(['file:///photos/a.jpg', '/photos/a.jpg', 'photos/../a.jpg', 'photos/a.png'])(
    'rejects the photoPath %s',
    (photoPath) => {
      expect(parseDay({ photoPath }).success).toBe(false);
    },
  );
});

describe('createEnteredDateSchema', () => {
  const today = '2026-08-02';
  const listCodes = (date: string, storedDate?: string) =>
    createEnteredDateSchema(today, storedDate)
      .safeParse(date)
      .error?.issues.map((issue) => issue.message) ?? [];

  test('accepts today', () => {
    expect(listCodes(today)).toEqual([]);
  });

  test('rejects tomorrow', () => {
    expect(listCodes('2026-08-03')).toEqual(['dateInFuture']);
  });

  test('accepts an unchanged storedDate after today', () => {
    expect(listCodes('2026-08-03', '2026-08-03')).toEqual([]);
  });

  test('rejects a change to another date after today', () => {
    expect(listCodes('2026-08-04', '2026-08-03')).toEqual(['dateInFuture']);
  });

  test.each(['', 'yesterday', '2026-13-01'])('reports only dateInvalid for %j', (date) => {
    expect(listCodes(date)).toEqual(['dateInvalid']);
  });
});
