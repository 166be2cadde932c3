import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  use,
  useEffect,
  useEffectEvent,
  useId,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { useServices } from '@/hooks/runtime';
import { registerOverlay, useOverlayStore } from '@/store/overlayStore';

/** The time that the platform needs to rebuild its accessibility tree before focus can move. */
export const FOCUS_DELAY_MS = 300;

/** An overlay opened from inside another cannot see the screen that both belong to. */
const IsParentShownContext = createContext(true);

interface OverlayProps {
  label: string;
  onClose(): void;
}

/**
 * Draws `children` above the navigator while mounted, closes on Android's back button and returns
 * screen reader focus afterwards. A native Modal is avoided because iOS drops a picker, a share
 * sheet or a second modal that opens while one is closing. While a link, a widget or the Paywall
 * puts another screen in front of its own, it is hidden and keeps its state.
 *
 * `children` render in a portal: they see the app's providers but not the screen's, and an input
 * must keep its text in a component inside the overlay.
 */
export function Overlay({ label, onClose, children }: PropsWithChildren<OverlayProps>) {
  const { accessibilityMonitor } = useServices();
  const overlayId = useId();
  const isScreenFocused = useIsFocused();
  const isShown = use(IsParentShownContext) && isScreenFocused;
  const isCovered = useOverlayStore(({ overlayIds }) =>
    overlayIds.slice(0, -1).includes(overlayId),
  );
  const isTopmost = isShown && !isCovered;
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    if (!isShown) return;
    const openerRef = useOverlayStore.getState().lastPressedRef;
    const unregisterOverlay = registerOverlay(overlayId);
    Keyboard.dismiss();
    return () => {
      unregisterOverlay();
      if (!accessibilityMonitor.getSettings().isScreenReaderEnabled) return;
      setTimeout(() => {
        if (openerRef?.current) accessibilityMonitor.focusView(openerRef.current);
      }, FOCUS_DELAY_MS);
    };
  }, [accessibilityMonitor, overlayId, isShown]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isShown) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [isShown]);

  return (
    <Portal name={overlayId}>
      <View
        key={overlayId}
        role="dialog"
        aria-label={label}
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        // Without this, React Native creates no native view, and VoiceOver's escape has no target.
        collapsable={false}
        onAccessibilityEscape={onClose}
        className={`absolute inset-0 ${isShown ? '' : 'hidden'}`}
      >
        <IsParentShownContext value={isShown}>{children}</IsParentShownContext>
      </View>
    </Portal>
  );
}
