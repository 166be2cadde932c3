import { buildPeak, MATTERHORN_ID } from '@/testing/builders';

import { CATALOG_PEAKS } from '../catalog/catalog';
import type { Peak } from '../catalog/types';
import {
  filterPeaksByName,
  listPeakNames,
  type PeakSearchOptions,
  searchPeaks,
} from './peakSearch';

const DEFAULT_OPTIONS: PeakSearchOptions = {
  languageTag: 'en',
  preferredPeakIds: new Set(),
  maxResultCount: 50,
};

const buildNamedPeaks = (...names: string[]) =>
  names.map((name) => buildPeak({ id: name, defaultName: name }));

function searchIds(peaks: readonly Peak[], query: string, options?: Partial<PeakSearchOptions>) {
  return searchPeaks(peaks, query, { ...DEFAULT_OPTIONS, ...options }).map(({ peak }) => peak.id);
}

describe('searchPeaks', () => {
  test('finds every catalogue peak by each of its names and aliases', () => {
    const unmatchedNames = CATALOG_PEAKS.flatMap((peak) =>
      listPeakNames(peak).filter((name) => searchIds([peak], name).length === 0),
    );
    expect(unmatchedNames).toEqual([]);
  });

  test('finds a peak by an alias', () => {
    expect(searchIds(CATALOG_PEAKS, 'Mont Cervin')[0]).toBe(MATTERHORN_ID);
  });

  test('orders exact, prefix, word prefix, then substring matches', () => {
    const peaks = buildNamedPeaks('Blackmore', 'Ben More', 'Moreton', 'More', 'Other');
    expect(searchIds(peaks, 'more')).toEqual(['More', 'Moreton', 'Ben More', 'Blackmore']);
  });

  test('ranks a word after a parenthesis as a word prefix', () => {
    const peaks = buildNamedPeaks('Aliathach', 'Mullach (Liathach)');
    expect(searchIds(peaks, 'liathach')).toEqual(['Mullach (Liathach)', 'Aliathach']);
  });

  test('puts a preferred peak first within a rank', () => {
    const peaks = buildNamedPeaks('Ben A', 'Ben B');
    const preferredPeakIds = new Set(['Ben B']);
    expect(searchIds(peaks, 'ben', { preferredPeakIds })).toEqual(['Ben B', 'Ben A']);
  });

  test('does not put a preferred peak above a better rank', () => {
    const peaks = buildNamedPeaks('Ben A', 'Ben');
    const preferredPeakIds = new Set(['Ben A']);
    expect(searchIds(peaks, 'ben', { preferredPeakIds })).toEqual(['Ben', 'Ben A']);
  });

  test('orders otherwise equal matches by descending height', () => {
    const peaks = [buildPeak({ id: 'low', heightM: 1 }), buildPeak({ id: 'high', heightM: 2 })];
    expect(searchIds(peaks, 'test')).toEqual(['high', 'low']);
  });

  test('keeps the best maxResultCount matches', () => {
    const peaks = buildNamedPeaks('Blackmore', 'Moreton', 'More');
    expect(searchIds(peaks, 'more', { maxResultCount: 2 })).toEqual(['More', 'Moreton']);
  });

  test('returns each peak that shares a name', () => {
    const results = searchPeaks(CATALOG_PEAKS, 'carn nan gobhar', DEFAULT_OPTIONS);
    expect(results.filter(({ peak }) => peak.defaultName === 'Carn nan Gobhar')).toHaveLength(2);
  });

  test('does not match across two names of a peak', () => {
    expect(searchIds([buildPeak({ defaultName: 'ab', aliases: ['cd'] })], 'b\nc')).toEqual([]);
  });

  test.each(['', '  ', "-.'", '[a-z]+', '\\'])('returns nothing for the query %j', (query) => {
    expect(searchIds(CATALOG_PEAKS, query)).toEqual([]);
  });

  test('reports the name that matched in another language', () => {
    const [result] = searchPeaks(CATALOG_PEAKS, 'まったーほるん', DEFAULT_OPTIONS);
    expect(result).toMatchObject({ peak: { id: MATTERHORN_ID }, matchedName: 'マッターホルン' });
  });

  test('reports no matchedName when the displayed name matches', () => {
    const [result] = searchPeaks(CATALOG_PEAKS, 'cervin', {
      ...DEFAULT_OPTIONS,
      languageTag: 'fr',
    });
    expect(result).toMatchObject({ peak: { id: MATTERHORN_ID }, matchedName: null });
  });
});

describe('filterPeaksByName', () => {
  const peaks = buildNamedPeaks('Ben More', 'Other', 'More');

  test('keeps the given order', () => {
    expect(filterPeaksByName(peaks, 'more').map((peak) => peak.id)).toEqual(['Ben More', 'More']);
  });

  test('keeps every peak for an empty query', () => {
    expect(filterPeaksByName(peaks, ' ')).toEqual(peaks);
  });
});
