import {
  BEN_LOMOND_ID,
  BEN_NEVIS_ID,
  buildAscentIndex,
  buildDayOut,
  buildList,
} from '@/testing/builders';

import { countGainedPeaks, predictDayChange } from './dayChangeEffects';

const list = buildList({ peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID] });
const inactiveList = buildList({ activatedAt: null });
const firstDay = buildDayOut({ peakIds: [BEN_NEVIS_ID] });
const finalDay = buildDayOut({ peakIds: [BEN_LOMOND_ID] });

test('counts only the peaks that are new to the round', () => {
  const day = buildDayOut({ peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID] });
  const { advanced } = predictDayChange([list], buildAscentIndex([firstDay]), day.id, day);
  expect(advanced.map(countGainedPeaks)).toEqual([1]);
});

test('reports the round that a day completes', () => {
  const { completed } = predictDayChange(
    [list],
    buildAscentIndex([firstDay]),
    finalDay.id,
    finalDay,
  );
  expect(completed).toMatchObject([{ after: { number: 1, state: 'complete' } }]);
});

test('does not report a completion again when the final day is edited', () => {
  const ascents = buildAscentIndex([firstDay, finalDay]);
  const editedDay = { ...finalDay, date: '2024-07-01' };
  expect(predictDayChange([list], ascents, finalDay.id, editedDay).completed).toEqual([]);
});

test('does not report progress on an inactive list', () => {
  expect(
    predictDayChange([inactiveList], buildAscentIndex([]), firstDay.id, firstDay).advanced,
  ).toEqual([]);
});

test('reports a reverted round of an inactive list, which can hold a certificate', () => {
  const ascents = buildAscentIndex([firstDay, finalDay]);
  expect(predictDayChange([inactiveList], ascents, finalDay.id, null).reverted).toHaveLength(1);
});
