import fc from 'fast-check';

import type { DayOut } from '@/domain/days/dayOut';
import type { RoundStart } from '@/domain/records/logRecord';

import { BEN_LOMOND_ID, BEN_NEVIS_ID, buildDayOut, MATTERHORN_ID } from './builders';

// The value sets are small, so that equal dates, equal times and repeat ascents are frequent.
const CARN_MOR_DEARG_ID = 'dobih-282';
const PEAK_IDS = [BEN_NEVIS_ID, BEN_LOMOND_ID, CARN_MOR_DEARG_ID, MATTERHORN_ID, 'unknown-peak'];
const dateArbitrary = fc.constantFrom('2019-12-31', '2020-01-01', '2020-06-15', '2023-03-01');
const epochMsArbitrary = fc.integer({ min: 1, max: 4 });
const dayIdArbitrary = fc.constantFrom(...'abcdefghijkl');

const dayArbitrary: fc.Arbitrary<DayOut> = fc
  .record({
    id: dayIdArbitrary,
    date: dateArbitrary,
    createdAt: epochMsArbitrary,
    peakIds: fc.shuffledSubarray(PEAK_IDS, { minLength: 1, maxLength: 3 }),
    companions: fc.shuffledSubarray(['Dad', 'dad', 'Hill club', 'Guide']),
  })
  .map(buildDayOut);

/** Days with distinct ids, in any order. */
export const daysArbitrary = fc.uniqueArray(dayArbitrary, { selector: (day) => day.id });

/** A save, or a deletion when `day` is null. Ids repeat. */
export const dayEditsArbitrary = fc.array(
  fc
    .tuple(dayArbitrary, fc.integer({ min: 0, max: 3 }))
    .map(([day, choice]) => ({ dayId: day.id, day: choice === 0 ? null : day })),
  { maxLength: 30, size: 'max' },
);

/** Starts for the default list of `buildList`, with the duplicates and gaps that sync can produce. */
export const roundStartsArbitrary: fc.Arbitrary<RoundStart[]> = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    listId: fc.constant('test-list'),
    number: fc.integer({ min: 2, max: 4 }),
    startedOn: dateArbitrary,
    startedAt: fc.option(epochMsArbitrary),
  }),
  { selector: (roundStart) => roundStart.id, maxLength: 4 },
);
