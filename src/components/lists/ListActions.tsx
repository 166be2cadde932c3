import { router, useNavigation } from 'expo-router';
import ListMinus from 'lucide-react-native/icons/list-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteErrorHandler } from '@/components/shared/useWriteErrorHandler';
import { RowCard } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { MenuRow } from '@/components/ui/MenuRow';
import { navigateBack } from '@/components/ui/NavigationBar';
import { Sheet } from '@/components/ui/Sheet';
import type { ListProgress } from '@/domain/rounds/rounds';
import { useAccess } from '@/hooks/access';
import { useHasCertificate } from '@/hooks/certificateRecords';
import { useDeactivateList, useRemoveLatestRound } from '@/hooks/listMutations';
import { useFormatter } from '@/hooks/runtime';
import { showSnackbar } from '@/store/snackbarStore';

import { StartRoundDialog } from './StartRoundDialog';

export type ListOverlay = 'menu' | 'startRound' | 'removeRound' | null;

interface ListActionsProps {
  progress: ListProgress;
  overlay: ListOverlay;
  onChangeOverlay(overlay: ListOverlay): void;
}

/** The menu of a list's screen and the dialogs that it opens. */
export function ListActions({ progress, overlay, onChangeOverlay }: ListActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getListTitle } = useFormatter();
  const { runWithAccess } = useAccess();
  const { mutateAsync: deactivateList } = useDeactivateList();
  const { mutateAsync: removeLatestRound } = useRemoveLatestRound();
  const hasCertificate = useHasCertificate();
  const handleWriteError = useWriteErrorHandler();
  const { list, currentRound } = progress;
  const closeOverlay = () => onChangeOverlay(null);

  // After a sync starts or removes a round, an open dialog would act on a different round.
  const onRoundChange = useEffectEvent(closeOverlay);
  useEffect(() => onRoundChange(), [currentRound.number]);

  function openRoundDialog(dialog: ListOverlay) {
    closeOverlay();
    runWithAccess({ type: 'writeToList', listId: list.id }, () => onChangeOverlay(dialog));
  }

  function openEditor() {
    closeOverlay();
    runWithAccess({ type: 'useFeature', feature: 'customLists' }, () =>
      router.navigate({ pathname: '/edit-list', params: { listId: list.id } }),
    );
  }

  async function deactivateAndLeave() {
    closeOverlay();
    await deactivateList(list.id);
    showSnackbar({ message: t('listDetail.deactivated', { list: getListTitle(list) }) });
    // The user can leave while the write waits behind a sync.
    if (navigation.isFocused()) navigateBack();
  }

  if (overlay === 'startRound')
    return <StartRoundDialog progress={progress} onClose={closeOverlay} />;
  if (overlay === 'removeRound') {
    return (
      <ConfirmDialog
        title={t('rounds.remove.title', { number: currentRound.number })}
        message={
          hasCertificate(list.id, currentRound)
            ? t('rounds.remove.messageWithCertificate')
            : t('rounds.remove.message')
        }
        confirmLabel={t('common.remove')}
        isDestructive
        onClose={closeOverlay}
        onConfirm={() => {
          closeOverlay();
          removeLatestRound(progress).catch(handleWriteError);
        }}
      />
    );
  }
  if (overlay === null) return null;

  const isActive = list.activatedAt !== null;
  return (
    <Sheet title={getListTitle(list)} onClose={closeOverlay}>
      <RowCard>
        {isActive && (
          <MenuRow
            icon={RotateCw}
            label={t('rounds.start.action')}
            onPress={() => openRoundDialog('startRound')}
          />
        )}
        {isActive && currentRound.number > 1 && (
          <MenuRow
            icon={Undo2}
            label={t('rounds.remove.action', { number: currentRound.number })}
            onPress={() => openRoundDialog('removeRound')}
          />
        )}
        {list.kind === 'custom' && (
          <MenuRow icon={Pencil} label={t('listDetail.edit')} onPress={openEditor} />
        )}
        {isActive && (
          <MenuRow
            icon={ListMinus}
            label={t('listDetail.deactivate')}
            description={t('listDetail.deactivateHint')}
            hasChevron={false}
            onPress={() => void deactivateAndLeave().catch(handleWriteError)}
          />
        )}
      </RowCard>
    </Sheet>
  );
}
