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
import { calculateListProgress } from '../rounds/rounds';
import { listCompletedRounds, summarizeRoundDays } from './completedRounds';

const BOTH_PEAK_IDS = [BEN_NEVIS_ID, BEN_LOMOND_ID];

function summarizeDays(days: DayOut[]) {
  return summarizeRoundDays(
    calculateListProgress(buildList(), buildAscentIndex(days)).currentRound,
  );
}

test('lists no round while a member is unclimbed', () => {
  expect(listCompletedRounds([buildList()], buildAscentIndex([buildDayOut()]))).toEqual([]);
});

test('lists the complete round of an inactive list', () => {
  const ascents = buildAscentIndex([buildDayOut({ peakIds: BOTH_PEAK_IDS })]);
  expect(listCompletedRounds([buildList({ activatedAt: null })], ascents)).toHaveLength(1);
});

test('lists no round when the ascents are split between two rounds', () => {
  const list = buildList({ roundStarts: [buildRoundStart({ startedOn: '2025-01-01' })] });
  const ascents = buildAscentIndex([
    buildDayOut({ date: '2024-06-15', peakIds: [BEN_NEVIS_ID] }),
    buildDayOut({ date: '2025-06-15', peakIds: [BEN_LOMOND_ID] }),
  ]);
  expect(listCompletedRounds([list], ascents)).toEqual([]);
});

test('lists the latest completion first', () => {
  const list = buildList({ roundStarts: [buildRoundStart({ startedOn: '2025-01-01' })] });
  const ascents = buildAscentIndex([
    buildDayOut({ date: '2024-06-15', peakIds: BOTH_PEAK_IDS }),
    buildDayOut({ date: '2025-06-15', peakIds: BOTH_PEAK_IDS }),
  ]);
  expect(listCompletedRounds([list], ascents)).toMatchObject([
    { certificateId: 'test-list:2', completedOn: '2025-06-15' },
    { certificateId: 'test-list:1', completedOn: '2024-06-15' },
  ]);
});

test('counts only the days that added a peak to the round', () => {
  const { dayCount } = summarizeDays([
    buildDayOut({ date: '2020-01-01', peakIds: [BEN_NEVIS_ID] }),
    buildDayOut({ date: '2021-01-01', peakIds: [BEN_NEVIS_ID] }),
    buildDayOut({ date: '2022-01-01', peakIds: [BEN_LOMOND_ID] }),
  ]);
  expect(dayCount).toBe(2);
});

test('names the last new member as the last peak, not a repeat or a peak off the list', () => {
  const { lastPeakId } = summarizeDays([
    buildDayOut({ date: '2020-01-01', peakIds: [BEN_NEVIS_ID] }),
    buildDayOut({ date: '2022-01-01', peakIds: [BEN_LOMOND_ID, BEN_NEVIS_ID, MATTERHORN_ID] }),
  ]);
  expect(lastPeakId).toBe(BEN_LOMOND_ID);
});
