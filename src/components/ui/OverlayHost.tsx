import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useOverlayStore } from '@/store/overlayStore';

/** Hosts every Overlay, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: PropsWithChildren) {
  const hasOverlay = useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
  return (
    <PortalProvider>
      <View aria-hidden={hasOverlay} collapsable={false} className="flex-1">
        {children}
      </View>
    </PortalProvider>
  );
}
