import alternateSummitsJson from '@assets/catalog/alternate-summits.json';
import listsJson from '@assets/catalog/lists.json';
import peaksJson from '@assets/catalog/peaks.json';
import rangesJson from '@assets/catalog/ranges.json';

import type { AlternateSummit, BuiltInListDefinition, Peak, PeaksById, Range } from './types';

export const CATALOG_PEAKS: readonly Peak[] = peaksJson;
export const BUILT_IN_LISTS = listsJson as readonly BuiltInListDefinition[];
export const ALTERNATE_SUMMITS: readonly AlternateSummit[] = alternateSummitsJson;

const RANGES: readonly Range[] = rangesJson;
export const RANGES_BY_ID: ReadonlyMap<string, Range> = new Map(
  RANGES.map((range) => [range.id, range]),
);

export function findPeakRange(peak: Peak): Range | undefined {
  return peak.rangeId === null ? undefined : RANGES_BY_ID.get(peak.rangeId);
}

/** Indexes the catalogue together with `customPeaks`. */
export function indexPeaks(customPeaks: readonly Peak[] = []): PeaksById {
  return new Map([...CATALOG_PEAKS, ...customPeaks].map((peak) => [peak.id, peak]));
}

/**
 * Returns the peaks for `peakIds`, in order. An unknown id is omitted: a synced day can arrive
 * before its custom peak, or refer to a peak from a newer catalogue.
 */
export function resolvePeaks(peakIds: readonly string[], peaksById: PeaksById): Peak[] {
  return peakIds.flatMap((peakId) => peaksById.get(peakId) ?? []);
}
