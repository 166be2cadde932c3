import {
  BEN_LOMOND_ID,
  BEN_NEVIS_ID,
  buildAscentIndex,
  buildDayOut,
  buildList,
  buildRoundStart,
  MATTERHORN_ID,
} from '@/testing/builders';

import type { DayOut } from '../days/dayOut';
import type { RoundStart } from '../records/logRecord';
import { calculateListProgress, calculatePercentComplete } from './rounds';

const nevisDay = buildDayOut({ date: '2020-05-01', peakIds: [BEN_NEVIS_ID] });
const lomondDay = buildDayOut({ date: '2021-05-01', peakIds: [BEN_LOMOND_ID] });

const calculateRounds = (days: DayOut[], roundStarts: RoundStart[] = []) =>
  calculateListProgress(buildList({ roundStarts }), buildAscentIndex(days)).rounds;
const listClimbedCounts = (days: DayOut[], roundStarts?: RoundStart[]) =>
  calculateRounds(days, roundStarts).map((round) => round.climbedCount);
const listStates = (days: DayOut[], roundStarts?: RoundStart[]) =>
  calculateRounds(days, roundStarts).map((round) => round.state);

describe('counting', () => {
  test('counts an ascent on 1900-01-01 in round 1', () => {
    expect(listClimbedCounts([buildDayOut({ date: '1900-01-01' })])).toEqual([1]);
  });

  test('counts a stored ascent dated after today', () => {
    expect(listClimbedCounts([buildDayOut({ date: '2999-01-01' })])).toEqual([1]);
  });

  test('does not count a peak outside the list', () => {
    expect(listClimbedCounts([buildDayOut({ peakIds: [MATTERHORN_ID] })])).toEqual([0]);
  });

  test('counts a repeated peak once', () => {
    expect(listClimbedCounts([nevisDay, buildDayOut({ peakIds: [BEN_NEVIS_ID] })])).toEqual([1]);
  });

  test('reports the first counted ascent', () => {
    const otherDay = buildDayOut({ date: '2010-01-01', peakIds: [MATTERHORN_ID] });
    expect(calculateRounds([otherDay, lomondDay, nevisDay])[0]?.firstAscentOn).toBe(nevisDay.date);
  });
});

describe('round windows', () => {
  const startedOn = '2025-01-01';
  const timedStart = buildRoundStart({ startedOn, startedAt: 100 });

  test.each([
    ['dated before the start', { date: '2024-12-31', createdAt: 200 }, [1, 0]],
    ['dated after the start', { date: '2025-01-02', createdAt: 1 }, [0, 1]],
    ['on the start date, created before startedAt', { date: startedOn, createdAt: 99 }, [1, 0]],
    ['on the start date, created at startedAt', { date: startedOn, createdAt: 100 }, [0, 1]],
  ])('assigns a day %s to one round', (_, overrides, expectedCounts) => {
    expect(listClimbedCounts([buildDayOut(overrides)], [timedStart])).toEqual(expectedCounts);
  });

  test('assigns every day on a backdated start date to the new round', () => {
    const backdatedStart = buildRoundStart({ startedOn, startedAt: null });
    expect(listClimbedCounts([buildDayOut({ date: startedOn })], [backdatedStart])).toEqual([0, 1]);
  });

  test('keeps the earlier of two starts of the same round', () => {
    const laterStart = buildRoundStart({ startedOn: '2025-06-01' });
    const day = buildDayOut({ date: '2025-03-01' });
    expect(listClimbedCounts([day], [laterStart, timedStart])).toEqual([0, 1]);
  });
});

describe('state', () => {
  test('completes on the latest first ascent, ignoring later repeats', () => {
    const repeatDay = buildDayOut({ date: '2024-01-01', peakIds: [BEN_NEVIS_ID] });
    expect(calculateRounds([nevisDay, lomondDay, repeatDay])).toMatchObject([
      { state: 'complete', completedOn: lomondDay.date },
    ]);
  });

  test('is open with no completedOn while the latest round lacks a peak', () => {
    expect(calculateRounds([nevisDay])).toMatchObject([{ state: 'open', completedOn: null }]);
  });

  test('stays complete after the next round starts', () => {
    expect(listStates([nevisDay, lomondDay], [buildRoundStart()])).toEqual(['complete', 'open']);
  });

  test('is closed, never open, when an earlier round lacks a peak', () => {
    expect(listStates([nevisDay], [buildRoundStart()])).toEqual(['closed', 'open']);
  });

  test('is open for a list with no members', () => {
    const progress = calculateListProgress(buildList({ peakIds: [] }), buildAscentIndex([]));
    expect(progress.currentRound.state).toBe('open');
  });
});

test.each([
  [0, 282, 0],
  [281, 282, 99],
  [282, 282, 100],
  [29, 100, 29],
  [0, 0, 0],
])('shows %i of %i as %i%%', (climbedCount, totalCount, expectedPercent) => {
  expect(calculatePercentComplete({ climbedCount, totalCount })).toBe(expectedPercent);
});
