import { useMutation } from '@tanstack/react-query';

import type { GatedAction } from '@/domain/access';
import { customListDetailsSchema, customPeakDetailsSchema } from '@/domain/lists/customListSchema';
import {
  createTombstone,
  createUpsert,
  type CustomList,
  type CustomPeak,
} from '@/domain/records/logRecord';

import { useAssertAccess } from './access';
import { useRuntime, useServices } from './runtime';

const EDIT_LIST_ACTION: GatedAction = { type: 'useFeature', feature: 'customLists' };

interface CustomListChange {
  list: CustomList;
  /** New and corrected custom peaks. */
  peaks: readonly CustomPeak[];
  isNew: boolean;
}

/** Stores a list with its custom peaks in one transaction, and activates it if it is new. */
export function useSaveCustomList() {
  const { logStore } = useRuntime();
  const { clock } = useServices();
  const assertAccess = useAssertAccess();
  return useMutation({
    mutationFn: async ({ list, peaks, isNew }: CustomListChange) => {
      customListDetailsSchema.parse(list);
      customPeakDetailsSchema.array().parse(peaks);
      await assertAccess(EDIT_LIST_ACTION);
      const activation = { id: list.id, activatedAt: clock.getNow() };
      await logStore.commitLocalChanges([
        ...peaks.map((peak) => createUpsert('customPeak', peak)),
        createUpsert('customList', list),
        ...(isNew ? [createUpsert('listActivation', activation)] : []),
      ]);
    },
  });
}

/**
 * Tombstones the list record only. Its activation, rounds and certificates show nowhere without
 * it, and are intact if a later edit on another device wins over the deletion.
 */
export function useDeleteCustomList() {
  const { logStore } = useRuntime();
  const assertAccess = useAssertAccess();
  return useMutation({
    mutationFn: async (listId: string) => {
      await assertAccess(EDIT_LIST_ACTION);
      await logStore.commitLocalChanges([createTombstone('customList', listId)]);
    },
  });
}
