import { useMutation } from '@tanstack/react-query';

import type { DayOut } from '@/domain/days/dayOut';
import { dayOutDetailsSchema } from '@/domain/days/dayOutSchema';
import { createTombstone, createUpsert } from '@/domain/records/logRecord';

import { useAssertAccess } from './access';
import { useRuntime } from './runtime';

/** Stores `days` in one transaction. GPX needs Pro; CSV is free, also for a read-only list. */
export function useSaveImportedDays() {
  const { logStore } = useRuntime();
  const assertAccess = useAssertAccess();
  return useMutation({
    mutationFn: async (days: readonly DayOut[]) => {
      if (days.some(({ source }) => source === 'gpx')) {
        await assertAccess({ type: 'useFeature', feature: 'gpxImport' });
      }
      for (const day of days) dayOutDetailsSchema.parse(day);
      await logStore.commitLocalChanges(days.map((day) => createUpsert('dayOut', day)));
    },
  });
}

/** Deletes `days` in one transaction. */
export function useUndoImport() {
  const { logStore } = useRuntime();
  return useMutation({
    mutationFn: (days: readonly DayOut[]) =>
      logStore.commitLocalChanges(days.map(({ id }) => createTombstone('dayOut', id))),
  });
}
