import { useWriteErrorHandler } from '@/components/shared/useWriteErrorHandler';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useAccess } from '@/hooks/access';
import { useActivateList } from '@/hooks/listMutations';

/** Returns a function that activates a list, through the Paywall when the free limit is reached. */
export function useAddList() {
  const { runWithAccess } = useAccess();
  const { mutateAsync: activateList } = useActivateList();
  const handleWriteError = useWriteErrorHandler();
  return (listId: string) =>
    runWithAccess({ type: 'activateList', listId }, () => {
      activateList(listId).then(playSuccessHaptic, handleWriteError);
    });
}
