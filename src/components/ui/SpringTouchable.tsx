import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useIsReduceMotionEnabled } from '@/hooks/device';

import { Touchable, type TouchableProps } from './Touchable';

const PRESSED_SCALE = 0.97;
const SPRING = { damping: 22, stiffness: 420, mass: 0.7 };
const CONTAINER_STYLE = { maxWidth: '100%', flexShrink: 1 } as const;

/** A Touchable that dims when pressed and, unless motion is reduced, shrinks on a spring. */
export function SpringTouchable({ className = '', ...touchableProps }: TouchableProps) {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(targetScale: number) {
    if (!isReduceMotionEnabled) scale.set(withSpring(targetScale, SPRING));
  }

  return (
    <Animated.View style={[CONTAINER_STYLE, animatedStyle]}>
      <Touchable
        className={`active:opacity-80 ${className}`}
        onPressIn={() => animateScale(PRESSED_SCALE)}
        onPressOut={() => animateScale(1)}
        {...touchableProps}
      />
    </Animated.View>
  );
}
