import Hourglass from 'lucide-react-native/icons/hourglass';
import { ActivityIndicator } from 'react-native';

import { useIsReduceMotionEnabled } from '@/hooks/device';
import { type ColorToken, usePalette } from '@/theme/colors';

import { Icon } from './Icon';

/** Decorative: the text or control beside it reports the busy state. */
export function Spinner({ color = 'primary' }: { color?: ColorToken }) {
  const palette = usePalette();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  if (isReduceMotionEnabled) return <Icon icon={Hourglass} color={color} />;
  return <ActivityIndicator aria-hidden color={palette[color]} />;
}
