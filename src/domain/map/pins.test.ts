import {
  BEN_LOMOND_ID,
  BEN_NEVIS_ID,
  buildAscentIndex,
  buildDayOut,
  buildList,
  buildRoundStart,
  MATTERHORN_ID,
} from '@/testing/builders';

import { indexPeaks } from '../catalog/catalog';
import type { DayOut } from '../days/dayOut';
import type { PeakList } from '../lists/peakList';
import { type PinFilter, selectPins } from './pins';

const peaksById = indexPeaks();

function selectDates(lists: PeakList[], days: DayOut[], filter: Partial<PinFilter> = {}) {
  const pins = selectPins(
    { lists, peaksById, ascents: buildAscentIndex(days) },
    { list: null, period: 'currentRound', linkedPeakId: null, ...filter },
  );
  return pins.map((pin) => [pin.peak.id, pin.climbedOn]);
}

describe('selectPins for all lists', () => {
  it('has one pin for a peak on two active lists, highest peak first', () => {
    const lists = [buildList({ id: 'other', peakIds: [BEN_LOMOND_ID] }), buildList()];
    expect(selectDates(lists, [])).toEqual([
      [BEN_NEVIS_ID, null],
      [BEN_LOMOND_ID, null],
    ]);
  });

  it('omits the peaks of an inactive list', () => {
    expect(selectDates([buildList({ activatedAt: null })], [])).toEqual([]);
  });

  it('includes a climbed peak that is on no list', () => {
    const days = [buildDayOut({ date: '2020-08-01', peakIds: [MATTERHORN_ID] })];
    expect(selectDates([], days)).toEqual([[MATTERHORN_ID, '2020-08-01']]);
  });

  it('dates a pin by its latest ascent', () => {
    const days = [buildDayOut({ date: '2023-05-01' }), buildDayOut({ date: '2019-05-01' })];
    expect(selectDates([], days)).toEqual([[BEN_NEVIS_ID, '2023-05-01']]);
  });

  it('includes the linked peak', () => {
    expect(selectDates([], [], { linkedPeakId: MATTERHORN_ID })).toEqual([[MATTERHORN_ID, null]]);
  });

  it('omits a peak id that this device does not know', () => {
    expect(selectDates([], [buildDayOut({ peakIds: ['unknown'] })])).toEqual([]);
  });
});

describe('selectPins for one list in round 2', () => {
  const list = buildList({ roundStarts: [buildRoundStart({ startedOn: '2025-01-01' })] });
  const days = [
    buildDayOut({ date: '2020-06-01', peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID, MATTERHORN_ID] }),
    buildDayOut({ date: '2025-03-01', peakIds: [BEN_NEVIS_ID] }),
    buildDayOut({ date: '2025-09-01', peakIds: [BEN_NEVIS_ID] }),
  ];

  it('marks only the ascents of the current round', () => {
    expect(selectDates([list], days, { list })).toEqual([
      [BEN_NEVIS_ID, '2025-09-01'],
      [BEN_LOMOND_ID, null],
    ]);
  });

  it('marks the ascents of earlier rounds for all time', () => {
    expect(selectDates([list], days, { list, period: 'allTime' })).toEqual([
      [BEN_NEVIS_ID, '2025-09-01'],
      [BEN_LOMOND_ID, '2020-06-01'],
    ]);
  });
});
