import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createCompletionHref } from '@/components/certificates/roundRoute';
import { useGuardedWrite } from '@/components/shared/useGuardedWrite';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { navigateBack } from '@/components/ui/NavigationBar';
import { findRoundCompletedByEdit } from '@/domain/certificates/completedRounds';
import {
  type CustomListFormValues,
  findRevertedRounds,
  selectPeaksToStore,
} from '@/domain/lists/customListForm';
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
  const { mutateAsync: saveCustomList } = useSaveCustomList();
  const { mutateAsync: deleteCustomList } = useDeleteCustomList();
  const { runWrite, isWriting, errorMessage } = useGuardedWrite();
  const [confirmation, setConfirmation] = useState<ListConfirmation | null>(null);

  function startWrite(write: () => Promise<void>) {
    setConfirmation(null);
    void runWrite(write);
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
    const startSave = () => startWrite(() => saveAndLeave(values));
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
      onConfirm: () => startWrite(() => deleteAndLeave(deletedListId)),
    });
  }

  return {
    submitValues,
    requestDeletion,
    isWriting,
    errorMessage,
    confirmation,
    dismissConfirmation: () => setConfirmation(null),
  };
}
