import fc from 'fast-check';

import {
  BEN_LOMOND_ID,
  BEN_NEVIS_ID,
  buildAscentIndex,
  buildDayOut,
  buildList,
  buildPeak,
  buildRoundStart,
} from '@/testing/builders';

import {
  customListFormSchema,
  findRevertedRounds,
  moveMember,
  selectPeaksToStore,
} from './customListForm';

const createPeakIds = (count: number) => Array.from({ length: count }, (_, index) => `p${index}`);
const VALID_VALUES = { title: 'x'.repeat(80), peakIds: createPeakIds(500), draftPeaks: [] };

test('accepts a list at its limits', () => {
  expect(customListFormSchema.safeParse(VALID_VALUES).success).toBe(true);
});

test.each([
  ['nameRequired', { title: ' ' }],
  ['titleTooLong', { title: 'x'.repeat(81) }],
  ['peaksRequired', { peakIds: [] }],
  ['tooManyPeaks', { peakIds: createPeakIds(501) }],
])('reports %s', (expectedCode, overrides) => {
  const { error } = customListFormSchema.safeParse({ ...VALID_VALUES, ...overrides });
  expect(error?.issues).toMatchObject([{ message: expectedCode }]);
});

test('moves a member to the clamped index and keeps the order of the others', () => {
  const peakIds = createPeakIds(6);
  fc.assert(
    fc.property(fc.constantFrom(...peakIds), fc.integer({ min: -2, max: 8 }), (peakId, index) => {
      const movedIds = moveMember(peakIds, peakId, index);
      const isOtherId = (id: string) => id !== peakId;
      expect(movedIds.indexOf(peakId)).toBe(Math.min(Math.max(index, 0), 5));
      expect(movedIds.filter(isOtherId)).toEqual(peakIds.filter(isOtherId));
    }),
  );
});

describe('selectPeaksToStore', () => {
  const draft = { id: 'draft', name: 'Box Hill', lat: 51, lon: 0, heightM: 224 };
  const values = { title: 'Hills', peakIds: [BEN_NEVIS_ID], draftPeaks: [draft] };

  test('drops a new peak that was removed again', () => {
    expect(selectPeaksToStore(values, new Map())).toEqual([]);
  });

  test('keeps the correction of a stored peak that was removed', () => {
    expect(selectPeaksToStore(values, new Map([[draft.id, buildPeak()]]))).toEqual([draft]);
  });
});

describe('findRevertedRounds', () => {
  const list = buildList({ peakIds: [BEN_NEVIS_ID], roundStarts: [buildRoundStart()] });
  const peakIds = [BEN_NEVIS_ID, BEN_LOMOND_ID];

  test('finds an earlier round that lacks the added member', () => {
    const ascents = buildAscentIndex([buildDayOut()]);
    expect(findRevertedRounds(list, peakIds, ascents)).toMatchObject([{ number: 1 }]);
  });

  test('ignores a round in which the added member was climbed', () => {
    const ascents = buildAscentIndex([buildDayOut({ peakIds })]);
    expect(findRevertedRounds(list, peakIds, ascents)).toEqual([]);
  });
});
