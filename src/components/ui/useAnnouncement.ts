import { useEffect } from 'react';

import { useServices } from '@/hooks/runtime';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { accessibilityMonitor } = useServices();
  useEffect(() => {
    if (message) accessibilityMonitor.announceMessage(message);
  }, [accessibilityMonitor, message]);
}
