import { BEN_NEVIS_ID, buildPeak, MATTERHORN_ID } from '@/testing/builders';

import { calculateDistanceM } from '../geography';
import { calculateContentHash } from '../records/recordVersion';
import {
  ALTERNATE_SUMMITS,
  BUILT_IN_LISTS,
  CATALOG_PEAKS,
  findPeakRange,
  indexPeaks,
  RANGES_BY_ID,
  resolvePeaks,
} from './catalog';
import type { NamedEntity } from './types';

const peaksById = indexPeaks();
const ranges = [...RANGES_BY_ID.values()];
const listedPeakIds = new Set(BUILT_IN_LISTS.flatMap((list) => list.peakIds));
const aliases = CATALOG_PEAKS.flatMap((peak) => peak.aliases);
const listNames = (entities: readonly NamedEntity[]) =>
  entities.flatMap((entity) => Object.values(entity.names));

describe('the bundled data', () => {
  test('has 1,936 peaks', () => {
    expect(CATALOG_PEAKS).toHaveLength(1936);
  });

  test('has no duplicate peak id', () => {
    expect(peaksById.size).toBe(CATALOG_PEAKS.length);
  });

  test('has 238 ranges', () => {
    expect(RANGES_BY_ID.size).toBe(238);
  });

  test('has nine lists of the published sizes', () => {
    const sizes = BUILT_IN_LISTS.map((list) => [list.id, list.peakIds.length]);
    expect(Object.fromEntries(sizes)).toEqual({
      'colorado-14ers': 58,
      'adirondack-46': 46,
      'alps-4000': 82,
      munros: 282,
      corbetts: 222,
      grahams: 231,
      donalds: 89,
      wainwrights: 214,
      hyakumeizan: 100,
    });
  });

  test('has no list that repeats a peak', () => {
    expect(BUILT_IN_LISTS.filter(({ peakIds }) => new Set(peakIds).size < peakIds.length)).toEqual(
      [],
    );
  });

  test('has 1,294 distinct list members, all in the catalogue', () => {
    expect(resolvePeaks([...listedPeakIds], peaksById)).toHaveLength(1294);
  });

  test('has 642 peaks on no list', () => {
    expect(CATALOG_PEAKS.filter((peak) => !listedPeakIds.has(peak.id))).toHaveLength(642);
  });

  test('has 16,215 peak names, aliases included', () => {
    expect(listNames(CATALOG_PEAKS).length + aliases.length).toBe(16_215);
  });

  test('has 3,601 range names', () => {
    expect(listNames(ranges)).toHaveLength(3601);
  });

  test('has no empty or untrimmed name', () => {
    const entities = [...CATALOG_PEAKS, ...ranges];
    const names = [...listNames(entities), ...aliases, ...entities.map((e) => e.defaultName)];
    expect(names.filter((name) => !name || name !== name.trim())).toEqual([]);
  });

  test('has a range for every rangeId', () => {
    expect(CATALOG_PEAKS.filter((peak) => peak.rangeId !== null && !findPeakRange(peak))).toEqual(
      [],
    );
  });

  test('has valid coordinates and heights', () => {
    const invalidPeaks = CATALOG_PEAKS.filter(
      ({ lat, lon, heightM }) =>
        !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && heightM > 0 && heightM <= 8900),
    );
    expect(invalidPeaks).toEqual([]);
  });

  test('has 14 alternate summits, each within 5 km of its peak', () => {
    const nearbySummits = ALTERNATE_SUMMITS.filter((summit) => {
      const peak = peaksById.get(summit.peakId);
      return peak && calculateDistanceM(peak, summit) < 5000;
    });
    expect(nearbySummits).toHaveLength(14);
  });

  // Logs store peak ids. When peaks are added, exclude them here and keep the hash.
  test('keeps every released peak id', () => {
    const joinedIds = [...peaksById.keys()].sort().join();
    expect(calculateContentHash(joinedIds)).toBe(
      '88c0f710adc958eb75b1a629260854bf1cdbe417d83629d4747eeffb99d37e83',
    );
  });
});

test('finds no range for a peak whose rangeId is null', () => {
  expect(findPeakRange(buildPeak({ rangeId: null }))).toBeUndefined();
});

test('indexes custom peaks with the catalogue', () => {
  const customPeak = buildPeak({ isCustom: true });
  expect(indexPeaks([customPeak]).get(customPeak.id)).toBe(customPeak);
});

test('resolves ids in order and omits an unknown id', () => {
  const peaks = resolvePeaks([MATTERHORN_ID, 'unknown', BEN_NEVIS_ID], peaksById);
  expect(peaks.map((peak) => peak.defaultName)).toEqual(['Matterhorn', 'Ben Nevis']);
});
