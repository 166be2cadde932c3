import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDescribeWriteError,
  useWriteErrorHandler,
} from '@/components/shared/useWriteErrorHandler';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { ProRequiredError } from '@/domain/access';
import type { DayOut, DayOutDetails } from '@/domain/days/dayOut';
import {
  createImportedDays,
  findCompletedRound,
  type ImportSource,
} from '@/domain/imports/importedDays';
import { openPaywall } from '@/hooks/access';
import { useAscentIndex } from '@/hooks/ascents';
import { useSaveImportedDays, useUndoImport } from '@/hooks/imports';
import { useActiveLists } from '@/hooks/lists';
import { useServices } from '@/hooks/runtime';
import { showSnackbar } from '@/store/snackbarStore';

/** The steps from a confirmed review to the Journal: the write, Undo and a completed round. */
export function useImportSubmission(source: ImportSource, allowLeaving: () => void) {
  const { t } = useTranslation();
  const { clock, generateId } = useServices();
  const activeLists = useActiveLists();
  const ascents = useAscentIndex();
  const saveDays = useSaveImportedDays();
  const undoImport = useUndoImport();
  const describeWriteError = useDescribeWriteError();
  const handleWriteError = useWriteErrorHandler();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Stays set after a successful write, until the review unmounts, so that a second tap does nothing.
  const hasStartedWrite = useRef(false);

  function showResult(days: readonly DayOut[]) {
    const showUndone = () => showSnackbar({ message: t('imports.undone') });
    playSuccessHaptic();
    showSnackbar({
      message: t('imports.added', { count: days.length }),
      action: {
        label: t('common.undo'),
        onPress: () => void undoImport.mutateAsync(days).then(showUndone, handleWriteError),
      },
    });
    allowLeaving();
    router.dismissTo('/journal');
    const completedRound = findCompletedRound(activeLists, ascents, days);
    if (completedRound) router.push({ pathname: '/round-complete', params: completedRound });
  }

  async function submitDays(details: readonly DayOutDetails[]): Promise<void> {
    if (hasStartedWrite.current) return;
    hasStartedWrite.current = true;
    setErrorMessage(null);
    const days = createImportedDays(details, source, { now: clock.getNow(), generateId });
    try {
      await saveDays.mutateAsync(days);
    } catch (error) {
      hasStartedWrite.current = false;
      if (error instanceof ProRequiredError) {
        openPaywall(error.feature, () => void submitDays(details));
      } else setErrorMessage(describeWriteError(error));
      return;
    }
    showResult(days);
  }

  return { submitDays, isSaving: saveDays.isPending, errorMessage };
}
