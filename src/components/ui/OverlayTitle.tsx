import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/runtime';

import { AppText } from './AppText';
import { FOCUS_DELAY_MS } from './Overlay';

/** The heading of a sheet or dialog. It takes screen reader focus when it appears. */
export function OverlayTitle({ title }: { title: string }) {
  const { accessibilityMonitor } = useServices();
  const ref = useRef<View>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (ref.current) accessibilityMonitor.focusView(ref.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [accessibilityMonitor]);

  return (
    <View ref={ref} accessible role="heading" className="shrink grow">
      <AppText variant="title">{title}</AppText>
    </View>
  );
}
