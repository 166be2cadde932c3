import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/device';

const MIN_REGULAR_WIDTH = 360;

/** True when space is short, on a small phone or with large text. */
export function useIsCompactLayout(): boolean {
  const { width } = useWindowDimensions();
  return useIsLargeText() || width < MIN_REGULAR_WIDTH;
}
