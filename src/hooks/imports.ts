import { useMutation } from '@tanstack/react-query';

import { readAscentIndex } from '@/db/dayOutRepository';
import { readLists } from '@/db/listRepository';
import { toCalendarDate } from '@/domain/calendarDate';
import type { DayOut } from '@/domain/days/dayOut';
import { dayOutDetailsSchema } from '@/domain/days/dayOutSchema';
import {
  createImportedDays,
  findCompletedRound,
  type ImportSource,
} from '@/domain/imports/importedDays';
import {
  type ImportReview,
  toDayOutDetails,
  updateLoggedAscents,
} from '@/domain/imports/importReview';
import { createTombstone, createUpsert } from '@/domain/records/logRecord';

import { useAssertAccess } from './access';
import { useRuntime, useServices } from './runtime';

interface ImportResult {
  days: readonly DayOut[];
  /** The first round that `days` completed, on an active list or not. */
  completedRound: { listId: string; roundNumber: number } | null;
}

/**
 * Stores the selected ascents of a review in one transaction, except those that the log gained
 * while the review was open. GPX needs Pro; CSV is free, also for a read-only list.
 */
export function useSaveImport(source: ImportSource) {
  const { logStore } = useRuntime();
  const { clock, generateId } = useServices();
  const assertAccess = useAssertAccess();
  return useMutation({
    mutationFn: async (review: ImportReview): Promise<ImportResult> => {
      if (source === 'gpx') await assertAccess({ type: 'useFeature', feature: 'gpxImport' });
      const lists = await readLists(logStore.database);
      const ascents = await readAscentIndex(logStore.database);
      const now = clock.getNow();
      const details = toDayOutDetails(updateLoggedAscents(review, ascents), toCalendarDate(now));
      const days = createImportedDays(details, source, { now, generateId });
      for (const day of days) dayOutDetailsSchema.parse(day);
      await logStore.commitLocalChanges(days.map((day) => createUpsert('dayOut', day)));
      return { days, completedRound: findCompletedRound(lists, ascents, days) };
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
