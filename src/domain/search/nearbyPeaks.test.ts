import { BEN_NEVIS_ID, buildPeak } from '@/testing/builders';

import { CATALOG_PEAKS, indexPeaks, resolvePeaks } from '../catalog/catalog';
import { METRES_PER_LATITUDE_DEGREE } from '../geography';
import { findNearbyPeaks, MAX_NEARBY_DISTANCE_M } from './nearbyPeaks';

const buildPeakAt = (northingM: number) =>
  buildPeak({ lat: northingM / METRES_PER_LATITUDE_DEGREE });

test('suggests the neighbours of Ben Nevis, nearest first', () => {
  const peaks = findNearbyPeaks(resolvePeaks([BEN_NEVIS_ID], indexPeaks()), CATALOG_PEAKS, 3);
  expect(peaks.map((peak) => peak.defaultName)).toEqual([
    'Carn Mor Dearg',
    'Aonach Beag',
    'Aonach Mor',
  ]);
});

test('measures from the nearest selected peak', () => {
  const candidates = [buildPeakAt(-2000), buildPeakAt(21_000)];
  const peaks = findNearbyPeaks([buildPeakAt(0), buildPeakAt(20_000)], candidates, 5);
  expect(peaks).toEqual([candidates[1], candidates[0]]);
});

test('omits a peak beyond MAX_NEARBY_DISTANCE_M', () => {
  const inside = buildPeakAt(MAX_NEARBY_DISTANCE_M - 1);
  const outside = buildPeakAt(MAX_NEARBY_DISTANCE_M + 1);
  expect(findNearbyPeaks([buildPeakAt(0)], [inside, outside], 5)).toEqual([inside]);
});

test('omits the selected peaks', () => {
  const peaks = [buildPeakAt(0), buildPeakAt(100)];
  expect(findNearbyPeaks(peaks, peaks, 5)).toEqual([]);
});

test('suggests nothing when nothing is selected', () => {
  expect(findNearbyPeaks([], CATALOG_PEAKS, 5)).toEqual([]);
});
