import { BUILT_IN_LISTS } from '../catalog/catalog';
import type { BuiltInListId } from '../catalog/types';
import type { CustomList, ListActivation, RoundStart } from '../records/logRecord';

interface ListState {
  peakIds: readonly string[];
  /** Epoch milliseconds, or null while the list is inactive. */
  activatedAt: number | null;
  roundStarts: readonly RoundStart[];
}

export type PeakList = ListState &
  ({ kind: 'builtin'; id: BuiltInListId } | { kind: 'custom'; id: string; title: string });

/** Returns every list, built-in ones first, with its activation and round starts. */
export function assembleLists(
  customLists: readonly CustomList[],
  activations: readonly ListActivation[],
  roundStarts: readonly RoundStart[],
): PeakList[] {
  const getListState = (listId: string) => ({
    activatedAt: activations.find((activation) => activation.id === listId)?.activatedAt ?? null,
    roundStarts: roundStarts.filter((roundStart) => roundStart.listId === listId),
  });
  return [
    ...BUILT_IN_LISTS.map((list): PeakList => ({
      ...list,
      kind: 'builtin',
      ...getListState(list.id),
    })),
    ...customLists.map((list): PeakList => ({ ...list, kind: 'custom', ...getListState(list.id) })),
  ];
}

/** Returns the active lists in order of activation. */
export function selectActiveLists(lists: readonly PeakList[]): PeakList[] {
  return lists
    .filter((list) => list.activatedAt !== null)
    .sort((a, b) => (a.activatedAt ?? 0) - (b.activatedAt ?? 0));
}

export function collectPeakIds(lists: readonly PeakList[]): Set<string> {
  return new Set(lists.flatMap((list) => list.peakIds));
}
