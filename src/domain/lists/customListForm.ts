import { z } from 'zod';

import type { PeaksById } from '../catalog/types';
import type { AscentIndex } from '../days/ascentIndex';
import type { CustomList, CustomPeak } from '../records/logRecord';
import { calculateListProgress, type Round } from '../rounds/rounds';
import { customListDetailsSchema } from './customListSchema';
import type { PeakList } from './peakList';

export const customListFormSchema = customListDetailsSchema.extend({
  title: z.string().trim().pipe(customListDetailsSchema.shape.title),
  /** Custom peaks created or corrected in this form. They are stored with the list. */
  draftPeaks: z.array(z.custom<CustomPeak>()),
});

export type CustomListFormValues = z.infer<typeof customListFormSchema>;

export function createCustomListFormValues(list: CustomList | null): CustomListFormValues {
  return { title: list?.title ?? '', peakIds: [...(list?.peakIds ?? [])], draftPeaks: [] };
}

/** Moves `peakId` to `targetIndex`, clamped to the bounds of `peakIds`. */
export function moveMember(peakIds: readonly string[], peakId: string, targetIndex: number) {
  const otherIds = peakIds.filter((id) => id !== peakId);
  const index = Math.max(0, targetIndex);
  return [...otherIds.slice(0, index), peakId, ...otherIds.slice(index)];
}

/** Returns the drafts to store: all except new peaks that were removed from the list again. */
export function selectPeaksToStore(
  { peakIds, draftPeaks }: CustomListFormValues,
  storedPeaksById: PeaksById,
): CustomPeak[] {
  return draftPeaks.filter(({ id }) => peakIds.includes(id) || storedPeaksById.has(id));
}

/** Returns the complete rounds of `list` that would be incomplete with `peakIds` as its members. */
export function findRevertedRounds(
  list: PeakList,
  peakIds: readonly string[],
  ascents: AscentIndex,
): Round[] {
  const updatedRounds = calculateListProgress({ ...list, peakIds }, ascents).rounds;
  return calculateListProgress(list, ascents).rounds.filter(
    (round, index) => round.state === 'complete' && updatedRounds[index]?.state !== 'complete',
  );
}
