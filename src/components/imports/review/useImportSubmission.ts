import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDescribeWriteError,
  useWriteErrorHandler,
} from '@/components/shared/useWriteErrorHandler';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { ProRequiredError } from '@/domain/access';
import type { DayOut } from '@/domain/days/dayOut';
import type { ImportSource } from '@/domain/imports/importedDays';
import type { ImportReview } from '@/domain/imports/importReview';
import { openPaywall } from '@/hooks/access';
import { useSaveImport, useUndoImport } from '@/hooks/imports';
import { showSnackbar } from '@/store/snackbarStore';

/** The steps from a confirmed review to the Journal: the write, Undo and a completed round. */
export function useImportSubmission(source: ImportSource, allowLeaving: () => void) {
  const { t } = useTranslation();
  const saveImport = useSaveImport(source);
  const undoImport = useUndoImport();
  const describeWriteError = useDescribeWriteError();
  const handleWriteError = useWriteErrorHandler();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Stays set after a successful write, until the review unmounts, so that a second tap does nothing.
  const hasStartedWrite = useRef(false);

  function confirmAddedDays(days: readonly DayOut[]) {
    const showUndone = () => showSnackbar({ message: t('imports.undone') });
    playSuccessHaptic();
    showSnackbar({
      message: t('imports.added', { count: days.length }),
      action: {
        label: t('common.undo'),
        onPress: () => void undoImport.mutateAsync(days).then(showUndone, handleWriteError),
      },
    });
  }

  async function saveAndLeave(review: ImportReview) {
    const { days, completedRound } = await saveImport.mutateAsync(review);
    if (days.length > 0) confirmAddedDays(days);
    else showSnackbar({ message: t('imports.review.nothingToAdd') });
    allowLeaving();
    router.dismissTo('/journal');
    if (completedRound) router.push({ pathname: '/round-complete', params: completedRound });
  }

  async function submitReview(review: ImportReview): Promise<void> {
    if (hasStartedWrite.current) return;
    hasStartedWrite.current = true;
    setErrorMessage(null);
    try {
      await saveAndLeave(review);
    } catch (error) {
      hasStartedWrite.current = false;
      if (error instanceof ProRequiredError) {
        openPaywall(error.feature, () => void submitReview(review));
      } else setErrorMessage(describeWriteError(error));
    }
  }

  return { submitReview, isSaving: saveImport.isPending, errorMessage };
}
