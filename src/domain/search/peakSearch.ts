import { getLocalizedName } from '../catalog/names';
import type { Peak } from '../catalog/types';
import { createSearchKey, splitSearchWords } from './searchKey';

/** Delimits keys in the joined strings below. A search key never contains white space. */
const DELIMITER = '\n';

const MATCH_RANK = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3 };

/** All keys of a peak are joined, so that ranking it takes at most four substring scans. */
interface JoinedKeys {
  nameKeys: string;
  /** The suffixes of each name key that begin at its second or a later word. */
  wordSuffixes: string;
}

export interface PeakSearchOptions {
  languageTag: string;
  /** Peaks that precede others of the same match rank. */
  preferredPeakIds: ReadonlySet<string>;
  maxResultCount: number;
}

export interface PeakSearchResult {
  peak: Peak;
  /** The name that matched, or null when the displayed name matches equally well. */
  matchedName: string | null;
}

export function listPeakNames(peak: Peak): string[] {
  const names = Object.values(peak.names).filter((name) => name !== undefined);
  return [...new Set([peak.defaultName, ...names, ...peak.aliases])];
}

function joinKeys(names: readonly string[]): JoinedKeys {
  let nameKeys = DELIMITER;
  let wordSuffixes = '';
  for (const name of names) {
    const words = splitSearchWords(name);
    nameKeys += words.join('') + DELIMITER;
    for (let wordIndex = 1; wordIndex < words.length; wordIndex++) {
      wordSuffixes += DELIMITER + words.slice(wordIndex).join('');
    }
  }
  return { nameKeys, wordSuffixes };
}

const keysByPeak = new WeakMap<Peak, JoinedKeys>();

function getPeakKeys(peak: Peak): JoinedKeys {
  let keys = keysByPeak.get(peak);
  if (keys === undefined) {
    keys = joinKeys(listPeakNames(peak));
    keysByPeak.set(peak, keys);
  }
  return keys;
}

/** Computes the keys of `peaks` ahead of the first search. */
export function precomputeSearchKeys(peaks: readonly Peak[]): void {
  peaks.forEach(getPeakKeys);
}

function rankMatch(keys: JoinedKeys, queryKey: string): number | null {
  if (!keys.nameKeys.includes(queryKey)) return null;
  const prefix = DELIMITER + queryKey;
  if (keys.nameKeys.includes(prefix + DELIMITER)) return MATCH_RANK.exact;
  if (keys.nameKeys.includes(prefix)) return MATCH_RANK.prefix;
  return keys.wordSuffixes.includes(prefix) ? MATCH_RANK.wordPrefix : MATCH_RANK.substring;
}

function findMatchedName(peak: Peak, queryKey: string, rank: number, languageTag: string) {
  const hasRank = (name: string) => rankMatch(joinKeys([name]), queryKey) === rank;
  if (hasRank(getLocalizedName(peak, languageTag))) return null;
  return listPeakNames(peak).find(hasRank) ?? null;
}

/** Returns the peaks with a name or alias that contains `query`, in their given order. */
export function filterPeaksByName(peaks: readonly Peak[], query: string): Peak[] {
  const queryKey = createSearchKey(query);
  return peaks.filter((peak) => getPeakKeys(peak).nameKeys.includes(queryKey));
}

/** Returns the best matches by rank, then preferred peaks, then height. */
export function searchPeaks(
  peaks: readonly Peak[],
  query: string,
  { languageTag, preferredPeakIds, maxResultCount }: PeakSearchOptions,
): PeakSearchResult[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '') return [];

  const groupsByRank = Object.values(MATCH_RANK).map(() => ({
    preferredPeaks: [] as Peak[],
    otherPeaks: [] as Peak[],
  }));
  for (const peak of peaks) {
    const rank = rankMatch(getPeakKeys(peak), queryKey);
    const groups = rank === null ? undefined : groupsByRank[rank];
    if (!groups) continue;
    (preferredPeakIds.has(peak.id) ? groups.preferredPeaks : groups.otherPeaks).push(peak);
  }

  const results: PeakSearchResult[] = [];
  for (const [rank, { preferredPeaks, otherPeaks }] of groupsByRank.entries()) {
    for (const group of [preferredPeaks, otherPeaks]) {
      // One letter matches most of the catalogue, so groups beyond the limit are never sorted.
      if (results.length >= maxResultCount) return results;
      group.sort((a, b) => b.heightM - a.heightM);
      for (const peak of group.slice(0, maxResultCount - results.length)) {
        results.push({ peak, matchedName: findMatchedName(peak, queryKey, rank, languageTag) });
      }
    }
  }
  return results;
}
