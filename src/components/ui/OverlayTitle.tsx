import { View } from 'react-native';

import { AppText } from './AppText';
import { useInitialFocus } from './useInitialFocus';

/** The heading of a sheet or dialog. It takes screen reader focus when it appears. */
export function OverlayTitle({ title }: { title: string }) {
  const ref = useInitialFocus();
  return (
    <View ref={ref} accessible role="heading" className="shrink grow">
      <AppText variant="title">{title}</AppText>
    </View>
  );
}
