import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

/**
 * Asks before a screen with `hasChanges` is left by any route: button, swipe or Android's back.
 * Render `discardDialog`, and call `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Dispatching the same action object again passes the guard.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    discardDialog: blockedAction && (
      <DiscardDialog
        onClose={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}
