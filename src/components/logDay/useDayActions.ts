import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useWriteErrorHandler } from '@/components/shared/useWriteErrorHandler';
import { playSuccessHaptic } from '@/components/ui/haptics';
import type { GatedAction } from '@/domain/access';
import type { DayOut } from '@/domain/days/dayOut';
import {
  countGainedPeaks,
  type DayChangeEffects,
  predictDayChange,
} from '@/domain/rounds/dayChangeEffects';
import { createAscentsQuery, useAscentIndex } from '@/hooks/ascents';
import { useHasCertificate } from '@/hooks/certificateRecords';
import { useDeleteDayOut, useSaveDayOut } from '@/hooks/dayOuts';
import { createListsQuery, useLists } from '@/hooks/lists';
import { useFormatter, useRuntime } from '@/hooks/runtime';
import { showSnackbar } from '@/store/snackbarStore';

/** Saves and deletes days, and tells the user what that changes. The writes reject on failure. */
export function useDayActions() {
  const { t } = useTranslation();
  const { getListTitle, joinList } = useFormatter();
  const { database } = useRuntime().logStore;
  const queryClient = useQueryClient();
  const lists = useLists();
  const ascents = useAscentIndex();
  const hasCertificate = useHasCertificate();
  const handleWriteError = useWriteErrorHandler();
  const { mutateAsync: saveDayOut } = useSaveDayOut();
  const { mutateAsync: deleteDayOut } = useDeleteDayOut();

  function describeSave({ advanced: [effect] }: DayChangeEffects): string {
    if (!effect) return t('logDay.saved');
    return t('logDay.savedWithProgress', {
      count: countGainedPeaks(effect),
      list: getListTitle(effect.list),
      climbed: effect.after.climbedCount,
      total: effect.after.totalCount,
    });
  }

  return {
    /** Returns the titles of the lists that would lose a certificate, or null when none would. */
    findLostCertificates(dayId: string, replacement: DayOut | null): string | null {
      const titles = predictDayChange(lists, ascents, dayId, replacement)
        .reverted.filter(({ list, before }) => hasCertificate(list.id, before))
        .map(({ list }) => getListTitle(list));
      return titles.length > 0 ? joinList(titles) : null;
    },

    async saveDay(day: DayOut, gatedAction: GatedAction | null): Promise<DayChangeEffects> {
      // The Paywall can resume this call long after the render that created it.
      const [currentLists, currentAscents] = await Promise.all([
        queryClient.fetchQuery(createListsQuery(database)),
        queryClient.fetchQuery(createAscentsQuery(database)),
      ]);
      const effects = predictDayChange(currentLists, currentAscents, day.id, day);
      await saveDayOut({ day, gatedAction });
      playSuccessHaptic();
      if (effects.completed.length === 0) showSnackbar({ message: describeSave(effects) });
      return effects;
    },

    async deleteDay(day: DayOut): Promise<void> {
      const deletedDay = (await deleteDayOut(day.id)) ?? day;
      const restoreDay = () =>
        void saveDayOut({ day: deletedDay, gatedAction: null }).catch(handleWriteError);
      showSnackbar({
        message: t('logDay.deleted'),
        action: { label: t('common.undo'), onPress: restoreDay },
      });
    },
  };
}
