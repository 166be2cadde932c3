import { useBackButton } from '@/hooks/useBackButton';
import { useOverlayStore } from '@/store/overlayStore';

/** Makes Android's back button call `onBack`, unless there is a sheet or a dialog for it to close. */
export function useStepBack(onBack: (() => void) | null): void {
  const hasOverlay = useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
  useBackButton(hasOverlay ? null : onBack);
}
