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
import { daysArbitrary } from '@/testing/logArbitraries';

import { indexPeaks } from './catalog/catalog';
import { compareDays, type DayOut } from './days/dayOut';
import { calculateListProgress } from './rounds/rounds';
import { calculateAdvancedStatistics, calculateBasicStatistics } from './statistics';

const customPeak = buildPeak({ isCustom: true, heightM: 500 });
const peaksById = indexPeaks([customPeak]);
const calculateBasic = (days: DayOut[]) =>
  calculateBasicStatistics(buildAscentIndex(days), peaksById);
const calculateAdvanced = (days: DayOut[]) =>
  calculateAdvancedStatistics(buildAscentIndex(days), peaksById, []);

describe('basic statistics', () => {
  test('are zero or null for an empty log', () => {
    expect(calculateBasic([])).toEqual({
      distinctPeakCount: 0,
      ascentCount: 0,
      heightClimbedM: 0,
      dayCount: 0,
      bestYear: null,
      firstAscent: null,
      latestAscent: null,
    });
  });

  test('count a repeated peak once and its height each time', () => {
    const days = [1, 2].map(() => buildDayOut({ peakIds: [customPeak.id] }));
    expect(calculateBasic(days)).toMatchObject({ distinctPeakCount: 1, heightClimbedM: 1000 });
  });

  test('count an unknown peak without height', () => {
    const days = [buildDayOut({ peakIds: ['unknown'] })];
    expect(calculateBasic(days)).toMatchObject({ distinctPeakCount: 1, heightClimbedM: 0 });
  });

  test('give a tie in ascents to the later year, whatever the day counts', () => {
    const days = [
      buildDayOut({ date: '2020-01-01' }),
      buildDayOut({ date: '2020-12-31' }),
      buildDayOut({ date: '2021-01-01', peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID] }),
    ];
    expect(calculateBasic(days).bestYear).toEqual({ year: 2021, ascentCount: 2, dayCount: 1 });
  });

  test('order ascents on one date by createdAt', () => {
    const days = [buildDayOut({ id: 'a', createdAt: 2 }), buildDayOut({ id: 'b', createdAt: 1 })];
    expect(calculateBasic(days)).toMatchObject({
      firstAscent: { dayId: 'b' },
      latestAscent: { dayId: 'a' },
    });
  });
});

describe('advanced statistics', () => {
  test('are empty for an empty log', () => {
    expect(calculateAdvanced([])).toEqual({ years: [], lists: [], ranges: [], companions: [] });
  });

  test('include a year with no ascent between two others', () => {
    const days = ['2020-06-01', '2022-06-01'].map((date) => buildDayOut({ date }));
    expect(calculateAdvanced(days).years).toEqual([
      { year: 2020, ascentCount: 1, dayCount: 1 },
      { year: 2021, ascentCount: 0, dayCount: 0 },
      { year: 2022, ascentCount: 1, dayCount: 1 },
    ]);
  });

  test('merge companions that differ by case under the latest spelling, most days first', () => {
    const days = [['dad'], ['Dad'], ['Guide']].map((companions) => buildDayOut({ companions }));
    expect(calculateAdvanced(days).companions).toEqual([
      { name: 'Dad', dayCount: 2 },
      { name: 'Guide', dayCount: 1 },
    ]);
  });

  test('order ranges by distinct peaks before ascents', () => {
    const days = [
      ...[1, 2, 3].map(() => buildDayOut({ peakIds: [BEN_NEVIS_ID] })),
      buildDayOut({ peakIds: ['alps-castor', 'alps-pollux'] }),
    ];
    expect(calculateAdvanced(days).ranges).toMatchObject([
      { range: { id: 'pennine-alps' }, distinctPeakCount: 2, ascentCount: 2 },
      { distinctPeakCount: 1, ascentCount: 3 },
    ]);
  });

  test('report the current round and the completed rounds of a list', () => {
    const list = buildList({ roundStarts: [buildRoundStart({ startedOn: '2025-01-01' })] });
    const ascents = buildAscentIndex([
      buildDayOut({ date: '2024-01-01', peakIds: list.peakIds }),
      buildDayOut({ date: '2025-06-01' }),
    ]);
    const progress = calculateListProgress(list, ascents);
    expect(calculateAdvancedStatistics(ascents, peaksById, [progress]).lists).toEqual([
      {
        list,
        roundNumber: 2,
        climbedCount: 1,
        totalCount: 2,
        percentComplete: 50,
        completedRoundCount: 1,
      },
    ]);
  });
});

describe('against a reference over a flat list of ascents', () => {
  const listAscents = (days: DayOut[]) =>
    [...days]
      .sort(compareDays)
      .flatMap(({ id, date, peakIds }) => peakIds.map((peakId) => ({ dayId: id, date, peakId })));
  const countPeaks = (ascents: { peakId: string }[]) => new Set(ascents.map((a) => a.peakId)).size;

  function listYears(days: DayOut[]) {
    return [...new Set(days.map((day) => day.date.slice(0, 4)))].sort().map((year) => ({
      year: Number(year),
      ascentCount: listAscents(days).filter(({ date }) => date.startsWith(year)).length,
      dayCount: days.filter(({ date }) => date.startsWith(year)).length,
    }));
  }

  test('the basic statistics are equal', () => {
    fc.assert(
      fc.property(daysArbitrary, (days) => {
        const ascents = listAscents(days);
        const heightsM = ascents.map(({ peakId }) => peaksById.get(peakId)?.heightM ?? 0);
        const years = listYears(days).sort(
          (a, b) => b.ascentCount - a.ascentCount || b.year - a.year,
        );
        expect(calculateBasic(days)).toEqual({
          distinctPeakCount: countPeaks(ascents),
          ascentCount: ascents.length,
          heightClimbedM: expect.closeTo(heightsM.reduce((sum, heightM) => sum + heightM, 0)),
          dayCount: days.length,
          bestYear: years[0] ?? null,
          firstAscent: ascents[0] ?? null,
          latestAscent: ascents.at(-1) ?? null,
        });
      }),
    );
  });

  test('the counts per year are equal', () => {
    fc.assert(
      fc.property(daysArbitrary, (days) => {
        const { years } = calculateAdvanced(days);
        expect(years.filter((year) => year.dayCount > 0)).toEqual(listYears(days));
      }),
    );
  });

  test('the counts per range are equal', () => {
    fc.assert(
      fc.property(daysArbitrary, (days) => {
        const getRangeId = ({ peakId }: { peakId: string }) => peaksById.get(peakId)?.rangeId;
        const ascents = listAscents(days).filter(getRangeId);
        const expectedCounts = ascents.map((ascent) => {
          const rangeAscents = ascents.filter((other) => getRangeId(other) === getRangeId(ascent));
          return [getRangeId(ascent), [countPeaks(rangeAscents), rangeAscents.length]];
        });
        const counts = calculateAdvanced(days).ranges.map((count) => [
          count.range.id,
          [count.distinctPeakCount, count.ascentCount],
        ]);
        expect(Object.fromEntries(counts)).toEqual(Object.fromEntries(expectedCounts));
      }),
    );
  });

  test('the counts per companion are equal', () => {
    fc.assert(
      fc.property(daysArbitrary, (days) => {
        const namesByDay = days.map((day) => day.companions.map((name) => name.toLowerCase()));
        const expectedCounts = [...new Set(namesByDay.flat())].map(
          (name) => `${name} ${namesByDay.filter((names) => names.includes(name)).length}`,
        );
        const counts = calculateAdvanced(days).companions.map(
          ({ name, dayCount }) => `${name.toLowerCase()} ${dayCount}`,
        );
        expect(counts.sort()).toEqual(expectedCounts.sort());
      }),
    );
  });
});
