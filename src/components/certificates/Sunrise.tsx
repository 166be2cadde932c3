import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Skyline } from '@/components/shared/Skyline';
import { CairnMark } from '@/components/ui/CairnMark';
import type { SkylineMountain } from '@/domain/lists/skyline';
import { useIsReduceMotionEnabled } from '@/hooks/device';
import { usePalette } from '@/theme/colors';

/** The delay lets the screen slide in first. */
const RISE_DELAY_MS = 350;
const RISE_DURATION_MS = 1400;
// Fractions of the scene's height.
const SUN_DIAMETER = 0.68;
const CAIRN_SIZE = 0.36;
const SKYLINE_HEIGHT_FRACTION = 0.44;

interface SunriseProps {
  mountains: readonly SkylineMountain[];
  height: number;
}

/** A sun that carries the cairn up from behind `mountains`. Under reduced motion it is already up. */
export function Sunrise({ mountains, height }: SunriseProps) {
  const palette = usePalette();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const riseFraction = useSharedValue(isReduceMotionEnabled ? 1 : 0);
  const sunStyle = useAnimatedStyle(() => ({
    opacity: riseFraction.get(),
    transform: [{ translateY: (1 - riseFraction.get()) * height * SUN_DIAMETER }],
  }));
  const sunDiameter = height * SUN_DIAMETER;

  useEffect(() => {
    const timing = { duration: RISE_DURATION_MS, easing: Easing.out(Easing.cubic) };
    riseFraction.set(isReduceMotionEnabled ? 1 : withDelay(RISE_DELAY_MS, withTiming(1, timing)));
  }, [isReduceMotionEnabled, riseFraction]);

  return (
    <View aria-hidden className="items-center overflow-hidden" style={{ height }}>
      <Animated.View style={sunStyle}>
        <View
          className="items-center justify-center rounded-full border border-accent bg-accentSubtle"
          style={{ width: sunDiameter, height: sunDiameter }}
        >
          <CairnMark size={height * CAIRN_SIZE} color={palette.accent} />
        </View>
      </Animated.View>
      <View
        className="absolute inset-x-0 bottom-0"
        style={{ height: height * SKYLINE_HEIGHT_FRACTION }}
      >
        <Skyline mountains={mountains} isFilled />
      </View>
    </View>
  );
}
