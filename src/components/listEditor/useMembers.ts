import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { Peak } from '@/domain/catalog/types';
import { type CustomListFormValues, moveMember } from '@/domain/lists/customListForm';
import { convertCustomPeak } from '@/domain/lists/customPeak';
import type { CustomPeak } from '@/domain/records/logRecord';
import { usePeaksById } from '@/hooks/peaks';

export interface Member {
  peakId: string;
  /** Undefined while a synced list refers to a peak that this device does not have yet. */
  peak: Peak | undefined;
}

export type MemberActions = ReturnType<typeof useMemberActions>;

/** The members of the list form in order, with unsaved custom peaks in place of stored ones. */
export function useMembers(): Member[] {
  const peaksById = usePeaksById();
  const peakIds = useWatch<CustomListFormValues, 'peakIds'>({ name: 'peakIds' });
  const draftPeaks = useWatch<CustomListFormValues, 'draftPeaks'>({ name: 'draftPeaks' });
  return useMemo(() => {
    const draftsById = new Map(draftPeaks.map((draft) => [draft.id, convertCustomPeak(draft)]));
    return peakIds.map((peakId) => ({
      peakId,
      peak: draftsById.get(peakId) ?? peaksById.get(peakId),
    }));
  }, [peakIds, draftPeaks, peaksById]);
}

/** The changes to the members of the list form. The result keeps its identity between renders. */
export function useMemberActions() {
  const { getValues, setValue } = useFormContext<CustomListFormValues>();
  return useMemo(() => {
    const setPeakIds = (peakIds: string[]) =>
      setValue('peakIds', peakIds, { shouldDirty: true, shouldValidate: true });

    function addMember(peakId: string) {
      const peakIds = getValues('peakIds');
      if (!peakIds.includes(peakId)) setPeakIds([...peakIds, peakId]);
    }

    return {
      addMember,
      removeMember: (peakId: string) =>
        setPeakIds(getValues('peakIds').filter((id) => id !== peakId)),
      moveMember: (peakId: string, targetIndex: number) =>
        setPeakIds(moveMember(getValues('peakIds'), peakId, targetIndex)),
      /** Adds `peak` as a member, or corrects the member with its id. */
      applyCustomPeak(peak: CustomPeak) {
        const otherDrafts = getValues('draftPeaks').filter(({ id }) => id !== peak.id);
        setValue('draftPeaks', [...otherDrafts, peak], { shouldDirty: true });
        addMember(peak.id);
      },
    };
  }, [getValues, setValue]);
}
