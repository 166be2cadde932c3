import {
  BEN_LOMOND_ID,
  BEN_NEVIS_ID,
  buildAscentIndex,
  buildDayOut,
  buildList,
  buildRoundStart,
  TEST_NOW,
  TEST_TODAY,
} from '@/testing/builders';

import type { DayOut } from '../days/dayOut';
import type { RoundStart } from '../records/logRecord';
import { calculateListProgress } from './rounds';
import { createRoundStart, validateStartDate } from './roundStarts';

const buildCompletingDay = (date: string) =>
  buildDayOut({ date, peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID], createdAt: TEST_NOW - 1 });
const calculateProgress = (days: DayOut[], roundStarts: RoundStart[] = []) =>
  calculateListProgress(buildList({ roundStarts }), buildAscentIndex(days));
const startRound = (days: DayOut[], startedOn = TEST_TODAY, roundStarts?: RoundStart[]) =>
  createRoundStart(calculateProgress(days, roundStarts), { id: 'start', startedOn, now: TEST_NOW });

describe('validateStartDate', () => {
  test.each([
    ['2024-06-15', 'startTooEarly'],
    ['2024-06-16', null],
    [TEST_TODAY, null],
    ['2026-08-03', 'startInFuture'],
  ])('after a completion on 2024-06-15, %s gives %s', (startedOn, expectedCode) => {
    const { currentRound } = calculateProgress([buildCompletingDay('2024-06-15')]);
    expect(validateStartDate(startedOn, currentRound, TEST_TODAY)).toBe(expectedCode);
  });

  test.each([
    ['2025-01-01', 'startTooEarly'],
    ['2025-01-02', null],
  ])('after an unfinished round from 2025-01-01, %s gives %s', (startedOn, expectedCode) => {
    const { currentRound } = calculateProgress([], [buildRoundStart({ startedOn: '2025-01-01' })]);
    expect(validateStartDate(startedOn, currentRound, TEST_TODAY)).toBe(expectedCode);
  });
});

describe('createRoundStart', () => {
  test('stores the moment of a start today', () => {
    expect(startRound([])).toEqual({
      id: 'start',
      listId: 'test-list',
      number: 2,
      startedOn: TEST_TODAY,
      startedAt: TEST_NOW,
    });
  });

  test('stores no moment for a backdated start', () => {
    expect(startRound([], '2020-01-01')).toMatchObject({
      startedOn: '2020-01-01',
      startedAt: null,
    });
  });

  test('numbers the round after the current one', () => {
    expect(startRound([], TEST_TODAY, [buildRoundStart({ number: 2 })]).number).toBe(3);
  });

  test('throws for an invalid startedOn', () => {
    expect(() => startRound([], '2026-08-03')).toThrow('startInFuture');
  });

  test.each([
    ['today', TEST_TODAY],
    ['tomorrow, across the date line', '2026-08-03'],
  ])('starts at 0 and keeps a round completed %s', (_, completedOn) => {
    const days = [buildCompletingDay(completedOn)];
    expect(calculateProgress(days, [startRound(days)]).rounds).toMatchObject([
      { state: 'complete', completedOn },
      { state: 'open', climbedCount: 0 },
    ]);
  });
});
