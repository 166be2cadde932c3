import type { PropsWithChildren, ReactNode } from 'react';

import { NavigationBar } from './NavigationBar';
import { Overlay } from './Overlay';
import { Screen } from './Screen';
import { useInitialFocus } from './useInitialFocus';

interface FullScreenOverlayProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
}

/** A screen that returns a value to the form beneath it, open while mounted. */
export function FullScreenOverlay({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<FullScreenOverlayProps>) {
  const titleRef = useInitialFocus();
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen
        header={<NavigationBar title={title} titleRef={titleRef} isModal onDismiss={onClose} />}
        footer={footer}
      >
        {children}
      </Screen>
    </Overlay>
  );
}
