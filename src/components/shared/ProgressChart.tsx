import { memo, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { resolvePeaks } from '@/domain/catalog/catalog';
import { createSkyline } from '@/domain/lists/skyline';
import { useIsReduceMotionEnabled } from '@/hooks/device';
import { usePeaksById } from '@/hooks/peaks';

import { Skyline } from './Skyline';

/** The delay lets the Log day form slide away before the chart fills. */
const FILL_DELAY_MS = 300;
const FILL_DURATION_MS = 700;
const FILL_STYLE = { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' } as const;

const MIN_VISIBLE_FRACTION = 0.03;

/** Keeps the first peak and the last of a long list from vanishing in the card's rounded corners. */
function calculateDrawnFraction(fraction: number): number {
  if (fraction === 0 || fraction === 1) return fraction;
  return Math.min(Math.max(fraction, MIN_VISIBLE_FRACTION), 1 - MIN_VISIBLE_FRACTION);
}

interface ProgressChartProps {
  peakIds: readonly string[];
  /** From 0 to 1. */
  fraction: number;
  height?: number;
}

/** A list's skyline above its progress bar, filled from the start edge. Its card carries the label. */
export const ProgressChart = memo(function ProgressChart({
  peakIds,
  fraction,
  height = 84,
}: ProgressChartProps) {
  const peaksById = usePeaksById();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const mountains = useMemo(
    () => createSkyline(resolvePeaks(peakIds, peaksById)),
    [peakIds, peaksById],
  );
  const [width, setWidth] = useState(0);
  const drawnFraction = calculateDrawnFraction(fraction);
  const filledFraction = useSharedValue(drawnFraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${filledFraction.get() * 100}%` }));

  useEffect(() => {
    filledFraction.set(
      isReduceMotionEnabled
        ? drawnFraction
        : withDelay(FILL_DELAY_MS, withTiming(drawnFraction, { duration: FILL_DURATION_MS })),
    );
  }, [filledFraction, drawnFraction, isReduceMotionEnabled]);

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={{ height }}>
        <Skyline mountains={mountains} />
      </View>
      <View className="h-1.5 bg-chartUnfilledShade" />
      <Animated.View style={[FILL_STYLE, fillStyle]}>
        <View style={{ width, height }}>
          <Skyline mountains={mountains} isFilled />
        </View>
        <View className="h-1.5 bg-primary" />
      </Animated.View>
    </View>
  );
});
