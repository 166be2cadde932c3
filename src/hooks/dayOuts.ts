import { useMutation, useQuery } from '@tanstack/react-query';

import { listPeakDayOuts } from '@/db/dayOutRepository';
import { findRecordValue } from '@/db/recordRepository';
import type { GatedAction } from '@/domain/access';
import type { DayOut } from '@/domain/days/dayOut';
import { createTombstone, createUpsert } from '@/domain/records/logRecord';

import { useAssertAccess } from './access';
import { useRuntime } from './runtime';

/** Reads a day once, with no invalidation, so that a sync never changes an open form. */
export function useDayOutSnapshot(dayId: string) {
  const { database } = useRuntime().logStore;
  return useQuery({
    queryKey: ['dayOutSnapshot', dayId],
    queryFn: () => findRecordValue(database, 'dayOut', dayId),
    gcTime: 0,
  });
}

/** The days on which `peakId` was climbed, newest first. */
export function usePeakDayOuts(peakId: string) {
  const { database } = useRuntime().logStore;
  return useQuery({
    queryKey: ['peakDayOuts', peakId],
    queryFn: async () => (await listPeakDayOuts(database, peakId)).reverse(),
    meta: { recordTypes: ['dayOut'] },
    gcTime: 0,
  });
}

/** Stores `day`. `gatedAction` is null for an edit or an Undo, which are always free. */
export function useSaveDayOut() {
  const { logStore } = useRuntime();
  const assertAccess = useAssertAccess();
  return useMutation({
    mutationFn: async ({ day, gatedAction }: { day: DayOut; gatedAction: GatedAction | null }) => {
      if (gatedAction) await assertAccess(gatedAction);
      await logStore.commitLocalChanges([createUpsert('dayOut', day)]);
    },
  });
}

/** Resolves to the deleted version, which a sync can have replaced since the form read the day. */
export function useDeleteDayOut() {
  const { logStore } = useRuntime();
  return useMutation({
    mutationFn: async (dayId: string): Promise<DayOut | null> => {
      const deletedDay = await findRecordValue(logStore.database, 'dayOut', dayId);
      await logStore.commitLocalChanges([createTombstone('dayOut', dayId)]);
      return deletedDay;
    },
  });
}
