import { type PeakList, selectActiveLists } from './lists/peakList';

const FREE_ACTIVE_LIST_COUNT = 2;

export const PRO_FEATURES = [
  'moreLists',
  'readOnlyList',
  'customLists',
  'advancedStats',
  'certificates',
  'gpxImport',
  'widgets',
] as const;

/** The reason that an action needs Pro. The Paywall names it. */
export type ProFeature = (typeof PRO_FEATURES)[number];

/** Actions that can need Pro. Editing or deleting a day, export and sync never do. */
export type GatedAction =
  | { type: 'activateList'; listId: string }
  /** Starting or removing a round, or logging a day from the list's own screen. */
  | { type: 'writeToList'; listId: string }
  | { type: 'logDay'; peakIds: readonly string[] }
  | { type: 'useFeature'; feature: ProFeature };

interface AccessContext {
  isPro: boolean;
  lists: readonly PeakList[];
}

/** Returns the Pro feature that `action` needs and the user lacks, or null when it is allowed. */
export function findMissingFeature(
  action: GatedAction,
  { isPro, lists }: AccessContext,
): ProFeature | null {
  if (isPro) return null;
  const activeLists = selectActiveLists(lists);
  const writableLists = activeLists.slice(0, FREE_ACTIVE_LIST_COUNT);
  const readOnlyLists = activeLists.slice(FREE_ACTIVE_LIST_COUNT);

  switch (action.type) {
    case 'activateList': {
      const otherLists = activeLists.filter((list) => list.id !== action.listId);
      return otherLists.length >= FREE_ACTIVE_LIST_COUNT ? 'moreLists' : null;
    }
    case 'writeToList':
      return readOnlyLists.some((list) => list.id === action.listId) ? 'readOnlyList' : null;
    case 'logDay': {
      const isReadOnlyPeak = (peakId: string) =>
        readOnlyLists.some((list) => list.peakIds.includes(peakId)) &&
        !writableLists.some((list) => list.peakIds.includes(peakId));
      return action.peakIds.some(isReadOnlyPeak) ? 'readOnlyList' : null;
    }
    case 'useFeature':
      return action.feature;
  }
}

export class ProRequiredError extends Error {
  constructor(readonly feature: ProFeature) {
    super(`feature ${feature} requires Pro`);
    this.name = 'ProRequiredError';
  }
}

/** Guards a write. Throws `ProRequiredError` when `action` is not allowed. */
export function assertAccess(action: GatedAction, context: AccessContext): void {
  const feature = findMissingFeature(action, context);
  if (feature) throw new ProRequiredError(feature);
}
