import fc from 'fast-check';

import { readAscentIndex } from '@/db/dayOutRepository';
import { readLists } from '@/db/listRepository';
import { buildAscentIndex, buildList } from '@/testing/builders';
import { dayEditsArbitrary, daysArbitrary, roundStartsArbitrary } from '@/testing/logArbitraries';
import { openTestLogStore } from '@/testing/openTestLogStore';

import type { DayOut } from '../days/dayOut';
import { createUpsert, type RecordChange, type RoundStart } from '../records/logRecord';
import { calculateListProgress } from './rounds';

const MEMBER_IDS = buildList().peakIds;
const PARAMETERS = { numRuns: 500 };

const calculateRounds = (days: DayOut[], roundStarts: RoundStart[]) =>
  calculateListProgress(buildList({ roundStarts }), buildAscentIndex(days)).rounds;

/** Sorts chronologically as text, since the generated times have one digit. */
const createTimeKey = (date: string, epochMs: number | null) => `${date} ${epochMs ?? 0}`;

/** Each round hands the days from the next start onwards to the next round. */
function calculateReferenceRounds(days: DayOut[], roundStarts: RoundStart[]) {
  const numbers = [...new Set([1, ...roundStarts.map((start) => start.number)])].sort();
  let remainingDays = days;
  return numbers.map((number, index) => {
    const [endKey] = roundStarts
      .filter((start) => start.number === numbers[index + 1])
      .map((start) => createTimeKey(start.startedOn, start.startedAt))
      .sort();
    const roundDays = remainingDays.filter(
      (day) => endKey === undefined || createTimeKey(day.date, day.createdAt) < endKey,
    );
    remainingDays = remainingDays.filter((day) => !roundDays.includes(day));

    const firstDates = MEMBER_IDS.flatMap((peakId) =>
      roundDays
        .filter((day) => day.peakIds.includes(peakId))
        .map((day) => day.date)
        .sort()
        .slice(0, 1),
    ).sort();
    const isComplete = firstDates.length === MEMBER_IDS.length;
    const incompleteState = endKey === undefined ? 'open' : 'closed';
    return {
      number,
      climbedCount: firstDates.length,
      firstAscentOn: firstDates[0] ?? null,
      completedOn: isComplete ? firstDates.at(-1) : null,
      state: isComplete ? 'complete' : incompleteState,
    };
  });
}

/** Commits `changes` one by one to a new log and returns the rounds of the test list. */
async function replayChanges(changes: readonly (RecordChange & { updatedAt?: number })[]) {
  const store = await openTestLogStore();
  const customList = { id: 'test-list', title: 'Test list', peakIds: MEMBER_IDS };
  await store.commitLocalChanges([createUpsert('customList', customList)]);
  for (const { updatedAt, ...change } of changes) {
    if (updatedAt === undefined) await store.commitLocalChanges([change]);
    else await store.commitPulledRecords([{ ...change, updatedAt }], async () => {});
  }
  const list = (await readLists(store.database)).find(({ id }) => id === customList.id);
  const ascents = await readAscentIndex(store.database);
  await store.database.close();
  return list && calculateListProgress(list, ascents).rounds;
}

function withPermutation<Item>(itemsArbitrary: fc.Arbitrary<Item[]>) {
  return itemsArbitrary.chain((items) =>
    fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
  );
}

test('rounds equal the reference calculation', () => {
  fc.assert(
    fc.property(daysArbitrary, roundStartsArbitrary, (days, roundStarts) => {
      expect(calculateRounds(days, roundStarts)).toMatchObject(
        calculateReferenceRounds(days, roundStarts),
      );
    }),
    PARAMETERS,
  );
});

test('an ascent never counts in two rounds', () => {
  fc.assert(
    fc.property(daysArbitrary, roundStartsArbitrary, (days, roundStarts) => {
      const ascentKeys = calculateRounds(days, roundStarts).flatMap((round) =>
        Array.from(round.firstDayByPeakId, ([peakId, day]) => `${day.id}/${peakId}`),
      );
      expect(new Set(ascentKeys).size).toBe(ascentKeys.length);
    }),
    PARAMETERS,
  );
});

test('every climbed member counts in some round', () => {
  fc.assert(
    fc.property(daysArbitrary, roundStartsArbitrary, (days, roundStarts) => {
      const rounds = calculateRounds(days, roundStarts);
      expect(MEMBER_IDS.filter((id) => rounds.some((r) => r.firstDayByPeakId.has(id)))).toEqual(
        MEMBER_IDS.filter((id) => days.some((day) => day.peakIds.includes(id))),
      );
    }),
    PARAMETERS,
  );
});

test('rounds do not depend on the order of round starts', () => {
  fc.assert(
    fc.property(
      daysArbitrary,
      withPermutation(roundStartsArbitrary),
      (days, [starts, shuffled]) => {
        expect(calculateRounds(days, shuffled)).toEqual(calculateRounds(days, starts));
      },
    ),
    PARAMETERS,
  );
});

describe('through the LogStore', () => {
  const changesArbitrary = fc
    .tuple(dayEditsArbitrary, roundStartsArbitrary)
    .map(([edits, roundStarts]): RecordChange[] => [
      ...edits.map(({ dayId, day }) => ({ type: 'dayOut' as const, id: dayId, value: day })),
      ...roundStarts.map((roundStart) => createUpsert('roundStart', roundStart)),
    ]);

  test('rounds depend only on the final local edit of each record', async () => {
    await fc.assert(
      fc.asyncProperty(changesArbitrary, async (changes) => {
        const finalChanges = [...new Map(changes.map((change) => [change.id, change])).values()];
        expect(await replayChanges(finalChanges.reverse())).toEqual(await replayChanges(changes));
      }),
      { numRuns: 40 },
    );
  });

  test('rounds do not depend on the order in which edits are pulled', async () => {
    const recordsArbitrary = changesArbitrary.map((changes) =>
      changes.map((change, index) => ({ ...change, updatedAt: index % 3 })),
    );
    await fc.assert(
      fc.asyncProperty(withPermutation(recordsArbitrary), async ([records, shuffled]) => {
        expect(await replayChanges(shuffled)).toEqual(await replayChanges(records));
      }),
      { numRuns: 40 },
    );
  });
});
