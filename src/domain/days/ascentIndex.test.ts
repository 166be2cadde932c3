import fc from 'fast-check';

import { BEN_LOMOND_ID, BEN_NEVIS_ID, buildAscentIndex, buildDayOut } from '@/testing/builders';
import { dayEditsArbitrary } from '@/testing/logArbitraries';

import { updateAscentIndex } from './ascentIndex';
import type { DayOut } from './dayOut';

test('indexes a day under each of its peaks', () => {
  const day = buildDayOut({ peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID] });
  expect([...buildAscentIndex([day]).daysByPeakId]).toEqual([
    [BEN_NEVIS_ID, [day]],
    [BEN_LOMOND_ID, [day]],
  ]);
});

test('an update equals a rebuild after every edit', () => {
  fc.assert(
    fc.property(dayEditsArbitrary, (edits) => {
      const daysById = new Map<string, DayOut>();
      let index = buildAscentIndex([]);
      for (const { dayId, day } of edits) {
        if (day) daysById.set(dayId, day);
        else daysById.delete(dayId);
        index = updateAscentIndex(index, dayId, day);
        expect(index).toEqual(buildAscentIndex([...daysById.values()]));
      }
    }),
  );
});

test('an update does not mutate the previous index', () => {
  const day = buildDayOut();
  const index = buildAscentIndex([day]);
  updateAscentIndex(index, day.id, { ...day, peakIds: [BEN_LOMOND_ID] });
  expect(index).toEqual(buildAscentIndex([day]));
});
