import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createCompletionHref } from '@/components/certificates/roundRoute';
import { useDescribeWriteError } from '@/components/shared/useWriteErrorHandler';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { navigateBack } from '@/components/ui/NavigationBar';
import { ProRequiredError } from '@/domain/access';
import { findRoundCompletedByEdit } from '@/domain/certificates/completedRounds';
import {
  type CustomListFormValues,
  findRevertedRounds,
  selectPeaksToStore,
} from '@/domain/lists/customListForm';
import { openPaywall } from '@/hooks/access';
import { useAscentIndex } from '@/hooks/ascents';
import { useHasCertificate } from '@/hooks/certificateRecords';
import { useDeleteCustomList, useSaveCustomList } from '@/hooks/customLists';
import { useLists } from '@/hooks/lists';
import { usePeaksById } from '@/hooks/peaks';
import { useServices } from '@/hooks/runtime';
import { showSnackbar } from '@/store/snackbarStore';

/** A write that waits for the user's confirmation. */
export interface ListConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** The steps from a valid form to the next screen. `listId` is null for a new list. */
export function useListSubmission(listId: string | null, allowLeaving: () => void) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const storedList = useLists().find(({ id }) => id === listId);
  const peaksById = usePeaksById();
  const ascents = useAscentIndex();
  const hasCertificate = useHasCertificate();
  const describeWriteError = useDescribeWriteError();
  const { mutateAsync: saveCustomList } = useSaveCustomList();
  const { mutateAsync: deleteCustomList } = useDeleteCustomList();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [confirmation, setConfirmation] = useState<ListConfirmation | null>(null);
  // Stays set after a successful write, until the form unmounts, so that a second tap does nothing.
  const hasStartedWrite = useRef(false);

  async function runWrite(write: () => Promise<void>) {
    if (hasStartedWrite.current) return;
    hasStartedWrite.current = true;
    setConfirmation(null);
    setErrorMessage(null);
    try {
      await write();
    } catch (error) {
      hasStartedWrite.current = false;
      if (error instanceof ProRequiredError) openPaywall(error.feature, () => void runWrite(write));
      else setErrorMessage(describeWriteError(error));
    }
  }

  function removesCertificate(peakIds: readonly string[]): boolean {
    if (!storedList) return false;
    return findRevertedRounds(storedList, peakIds, ascents).some((round) =>
      hasCertificate(storedList.id, round),
    );
  }

  async function saveAndLeave(values: CustomListFormValues) {
    const list = { id: listId ?? generateId(), title: values.title, peakIds: values.peakIds };
    const isNew = listId === null;
    await saveCustomList({ list, peaks: selectPeaksToStore(values, peaksById), isNew });
    playSuccessHaptic();
    showSnackbar({ message: t('listEditor.saved') });
    allowLeaving();
    if (isNew) router.replace({ pathname: '/lists/[listId]', params: { listId: list.id } });
    else navigateBack();
    const completedRound = findRoundCompletedByEdit(storedList, list, ascents);
    if (completedRound) router.push(createCompletionHref(completedRound));
  }

  async function deleteAndLeave(deletedListId: string) {
    await deleteCustomList(deletedListId);
    showSnackbar({ message: t('listEditor.delete.done') });
    allowLeaving();
    router.dismissTo('/');
  }

  function submitValues(values: CustomListFormValues) {
    const startSave = () => void runWrite(() => saveAndLeave(values));
    if (!removesCertificate(values.peakIds)) return startSave();
    setConfirmation({
      title: t('certificateWarning.title'),
      message: t('certificateWarning.message', { lists: values.title }),
      confirmLabel: t('certificateWarning.confirm'),
      onConfirm: startSave,
    });
  }

  function requestDeletion(deletedListId: string) {
    setConfirmation({
      title: t('listEditor.delete.title'),
      message: removesCertificate([])
        ? t('listEditor.delete.messageWithCertificate')
        : t('listEditor.delete.message'),
      confirmLabel: t('listEditor.delete.action'),
      onConfirm: () => void runWrite(() => deleteAndLeave(deletedListId)),
    });
  }

  return {
    submitValues,
    requestDeletion,
    errorMessage,
    confirmation,
    dismissConfirmation: () => setConfirmation(null),
  };
}
