import type { Peak, PeaksById } from '../../catalog/types';
import { listPeakNames } from '../../search/peakSearch';
import { splitSearchWords } from '../../search/searchKey';
import type { ImportTaskOptions } from '../importFile';
import { visitInSlices } from './slicedWork';

const PEAKS_PER_SLICE = 100;

export interface PeakIndex {
  peaksById: PeaksById;
  peaksByNameKey: ReadonlyMap<string, readonly Peak[]>;
}

/** Returns the search key of `name` with "Mt" and "Mtn" written out. */
export function createNameKey(name: string): string {
  const words = splitSearchWords(name).map((word) => {
    if (word === 'mt') return 'mount';
    return word === 'mtn' ? 'mountain' : word;
  });
  // The name of a custom peak can consist of punctuation only.
  return words.length > 0 ? words.join('') : name.trim();
}

const indexesByPeaks = new WeakMap<readonly Peak[], PeakIndex>();

/** Returns the index of `peaks`, building it on the first call for that array. */
export async function loadPeakIndex(
  peaks: readonly Peak[],
  options: ImportTaskOptions,
): Promise<PeakIndex> {
  const cachedIndex = indexesByPeaks.get(peaks);
  if (cachedIndex) return cachedIndex;

  const peaksByNameKey = new Map<string, Peak[]>();
  const addPeak = (peak: Peak) => {
    for (const nameKey of new Set(listPeakNames(peak).map(createNameKey))) {
      peaksByNameKey.set(nameKey, [...(peaksByNameKey.get(nameKey) ?? []), peak]);
    }
  };
  await visitInSlices(peaks, PEAKS_PER_SLICE, addPeak, options);
  const index = { peaksById: new Map(peaks.map((peak) => [peak.id, peak])), peaksByNameKey };
  indexesByPeaks.set(peaks, index);
  return index;
}
