import type { RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';

interface OverlayState {
  /** Ids of the mounted sheets and dialogs, topmost last. */
  overlayIds: readonly string[];
  /** The control that was pressed last. Screen reader focus returns to it when an overlay closes. */
  lastPressedRef: RefObject<View | null> | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  overlayIds: [],
  lastPressedRef: null,
}));

/** Returns a function that removes `overlayId` again. */
export function registerOverlay(overlayId: string): () => void {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}
