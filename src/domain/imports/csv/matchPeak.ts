import type { Peak } from '../../catalog/types';
import { LIST_TITLE_SEPARATOR } from '../../csvExport';
import { listPeakNames } from '../../search/peakSearch';
import type { HeightUnit } from '../../units';
import { parseHeightsM } from './measurementText';
import { createNameKey, type PeakIndex } from './peakIndex';
import type { FieldTexts, PeakIssueReason, TitledList } from './types';

const HILL_ID_PREFIX = 'dobih-';
/** Covers a height rounded to a whole metre from a slightly different survey. */
const ROUNDING_TOLERANCE_M = 1.5;
/** Covers a resurvey, when choosing between peaks of the same name. */
const SURVEY_TOLERANCE_M = 10;
/** Beyond this, the row describes another hill that shares the name of a known peak. */
const NAMESAKE_TOLERANCE_M = 50;
const NAME_PART_SEPARATOR_PATTERN = /[()[\]（）,/]| - /;

export interface PeakMatchRules {
  index: PeakIndex;
  lists: readonly TitledList[];
  heightUnits: readonly HeightUnit[];
  isAppExport: boolean;
}

export type PeakMatch = { nameKey: string | null } & (
  | { peak: Peak }
  | { peak: null; reason: PeakIssueReason | 'heightInvalid'; candidatePeaks: readonly Peak[] }
);

function filterByHeight(peaks: readonly Peak[], heightsM: readonly number[], toleranceM: number) {
  return peaks.filter((peak) =>
    heightsM.some((heightM) => Math.abs(peak.heightM - heightM) <= toleranceM),
  );
}

function filterByLists(peaks: readonly Peak[], listsText: string, lists: readonly TitledList[]) {
  const delimit = (text: string) => LIST_TITLE_SEPARATOR + text + LIST_TITLE_SEPARATOR;
  const namedLists = lists.filter(({ title }) => delimit(listsText).includes(delimit(title)));
  if (namedLists.length === 0) return [];
  return peaks.filter((peak) => namedLists.every(({ peakIds }) => peakIds.includes(peak.id)));
}

/** Applies each filter that leaves at least one peak, until one peak is left. */
function narrowPeaks(
  peaks: readonly Peak[],
  filters: readonly ((peaks: readonly Peak[]) => readonly Peak[])[],
): readonly Peak[] {
  let remainingPeaks = peaks;
  for (const filterPeaks of filters) {
    if (remainingPeaks.length === 1) break;
    const filteredPeaks = filterPeaks(remainingPeaks);
    if (filteredPeaks.length > 0) remainingPeaks = filteredPeaks;
  }
  return remainingPeaks;
}

function narrowNamesakes(
  namesakes: readonly Peak[],
  texts: FieldTexts,
  heightsM: readonly number[],
  { lists, isAppExport }: PeakMatchRules,
): readonly Peak[] {
  const candidates = narrowPeaks(namesakes, [
    (peaks) => filterByHeight(peaks, heightsM, SURVEY_TOLERANCE_M),
    (peaks) => filterByHeight(peaks, heightsM, ROUNDING_TOLERANCE_M),
  ]);
  // Only the export has unrounded heights and exact spellings: elsewhere, 992 can mean 992.3.
  const exportFilters = [
    (peaks: readonly Peak[]) => filterByHeight(peaks, heightsM, 0),
    (peaks: readonly Peak[]) => peaks.filter((peak) => listPeakNames(peak).includes(texts.peak)),
  ];
  return narrowPeaks(candidates, [
    ...(isAppExport ? exportFilters : []),
    (peaks) => filterByLists(peaks, texts.lists, lists),
  ]);
}

/** Returns the peaks named by a part of `name`, such as "Ben More" in "Ben More (Mull)". */
function suggestPeaks(name: string, { peaksByNameKey }: PeakIndex): Peak[] {
  const nameKeys = name
    .split(NAME_PART_SEPARATOR_PATTERN)
    .map(createNameKey)
    .flatMap((key) => [key, `mount${key}`, `${key}mountain`, `${key}peak`]);
  return [...new Set(nameKeys.flatMap((key) => peaksByNameKey.get(key) ?? []))];
}

function createRowNameKey({ peak, hillNumber }: FieldTexts): string | null {
  if (hillNumber !== '') return `${createNameKey(peak)}#${hillNumber}`;
  return peak === '' ? null : createNameKey(peak);
}

/** Resolves the peak of a row by hill number, then by any name or alias, then by height. */
export function matchPeak(texts: FieldTexts, rules: PeakMatchRules): PeakMatch {
  const nameKey = createRowNameKey(texts);
  const createDoubt = (
    reason: PeakIssueReason | 'heightInvalid',
    candidatePeaks: readonly Peak[],
  ): PeakMatch => ({ nameKey, peak: null, reason, candidatePeaks });
  if (nameKey === null) return createDoubt('peakMissing', []);

  const numberedPeak = rules.index.peaksById.get(HILL_ID_PREFIX + Number(texts.hillNumber));
  if (numberedPeak) return { nameKey, peak: numberedPeak };

  const namesakes = rules.index.peaksByNameKey.get(createNameKey(texts.peak));
  if (!namesakes) return createDoubt('peakUnknown', suggestPeaks(texts.peak, rules.index));

  const hasHeight = texts.height !== '';
  const heightsM = hasHeight ? parseHeightsM(texts.height, rules.heightUnits) : [];
  if (hasHeight && heightsM.length === 0) return createDoubt('heightInvalid', namesakes);

  const candidates = narrowNamesakes(namesakes, texts, heightsM, rules);
  const [peak] = candidates;
  if (!peak || candidates.length > 1) return createDoubt('peakAmbiguous', candidates);

  const isWithin = (toleranceM: number) => filterByHeight([peak], heightsM, toleranceM).length > 0;
  if (hasHeight && !isWithin(NAMESAKE_TOLERANCE_M)) return createDoubt('heightMismatch', namesakes);
  // A peak with another hill number is another hill, unless its height confirms the name.
  const hasOtherNumber = texts.hillNumber !== '' && peak.id.startsWith(HILL_ID_PREFIX);
  if (hasOtherNumber && !isWithin(ROUNDING_TOLERANCE_M)) {
    return createDoubt('peakUnknown', namesakes);
  }
  return { nameKey, peak };
}
