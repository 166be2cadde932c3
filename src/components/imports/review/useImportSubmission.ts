import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useGuardedWrite } from '@/components/shared/useGuardedWrite';
import { useWriteErrorHandler } from '@/components/shared/useWriteErrorHandler';
import { playSuccessHaptic } from '@/components/ui/haptics';
import type { DayOut } from '@/domain/days/dayOut';
import type { ImportSource } from '@/domain/imports/importedDays';
import type { ImportReview } from '@/domain/imports/importReview';
import { useSaveImport, useUndoImport } from '@/hooks/imports';
import { showSnackbar } from '@/store/snackbarStore';

/** The steps from a confirmed review to the Journal: the write, Undo and a completed round. */
export function useImportSubmission(source: ImportSource, allowLeaving: () => void) {
  const { t } = useTranslation();
  const { mutateAsync: saveImport } = useSaveImport(source);
  const { mutateAsync: undoImport } = useUndoImport();
  const handleWriteError = useWriteErrorHandler();
  const { runWrite, isWriting, errorMessage } = useGuardedWrite();

  function confirmAddedDays(days: readonly DayOut[]) {
    const showUndone = () => showSnackbar({ message: t('imports.undone') });
    playSuccessHaptic();
    showSnackbar({
      message: t('imports.added', { count: days.length }),
      action: {
        label: t('common.undo'),
        onPress: () => void undoImport(days).then(showUndone, handleWriteError),
      },
    });
  }

  async function saveAndLeave(review: ImportReview) {
    const { days, completedRound } = await saveImport(review);
    if (days.length > 0) confirmAddedDays(days);
    else showSnackbar({ message: t('imports.review.nothingToAdd') });
    allowLeaving();
    router.dismissTo('/journal');
    if (completedRound) router.push({ pathname: '/round-complete', params: completedRound });
  }

  return {
    submitReview: (review: ImportReview) => void runWrite(() => saveAndLeave(review)),
    isSaving: isWriting,
    errorMessage,
  };
}
