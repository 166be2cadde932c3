import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Contours } from '@/components/ui/Contours';
import { usePalette } from '@/theme/colors';

const HEIGHT = 280;

/** Contours that run under the status bar and fade into the page. */
export function PaywallBackdrop() {
  const { background } = usePalette();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute self-center"
      style={{ top: -top, width, height: HEIGHT + top }}
    >
      <Contours />
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="contourFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.25" stopColor={background} stopOpacity={0} />
              <Stop offset="1" stopColor={background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#contourFade)" />
        </Svg>
      </View>
    </View>
  );
}
