import { buildAscentIndex, buildDayOut, buildList } from '@/testing/builders';

import { CATALOG_PEAKS, indexPeaks } from '../catalog/catalog';
import { convertCustomPeak, selectVisiblePeaks } from './customPeak';

const peak = convertCustomPeak({ id: 'custom', name: 'Home Hill', lat: 1, lon: 2, heightM: 300 });
const peaksById = indexPeaks([peak]);

test('gives a custom peak only its own name', () => {
  expect(peak).toMatchObject({ defaultName: 'Home Hill', aliases: [], rangeId: null });
  expect(peak.names).toEqual({});
});

test('shows a custom peak that is on a list', () => {
  const lists = [buildList({ peakIds: [peak.id], activatedAt: null })];
  expect(selectVisiblePeaks(peaksById, lists, buildAscentIndex([]))).toContain(peak);
});

test('shows a climbed custom peak after its list is deleted', () => {
  const ascents = buildAscentIndex([buildDayOut({ peakIds: [peak.id] })]);
  expect(selectVisiblePeaks(peaksById, [], ascents)).toContain(peak);
});

test('hides a custom peak with no list and no ascent', () => {
  expect(selectVisiblePeaks(peaksById, [], buildAscentIndex([]))).toEqual(CATALOG_PEAKS);
});
