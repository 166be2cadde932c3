import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { GUTTER } from '@/theme/sizes';

const MAX_SCALE = 5;
const BUTTON_ZOOM_FACTOR = 2;
const FILL_STYLE = { flex: 1 };

export function ZoomablePhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Scales by `factor` about the centre and moves by the deltas, keeping the photo in view. */
  function adjustView(factor: number, deltaX: number, deltaY: number) {
    'worklet';
    const current = view.get();
    const scale = Math.min(MAX_SCALE, Math.max(1, current.scale * factor));
    const limitOffset = (offset: number, length: number) => {
      const maxOffset = (length * (scale - 1)) / 2;
      return Math.min(maxOffset, Math.max(-maxOffset, (offset * scale) / current.scale));
    };
    view.set({
      scale,
      x: limitOffset(current.x + deltaX, width),
      y: limitOffset(current.y + deltaY, height),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => adjustView(event.scaleChange, 0, 0)),
    Gesture.Pan().onChange((event) => adjustView(1, event.changeX, event.changeY)),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View className="flex-1 overflow-hidden">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[FILL_STYLE, transformStyle]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={t('photo.title')}
              contentFit="contain"
              allowDownscaling={false}
              style={FILL_STYLE}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute end-4 flex-row gap-2" style={{ bottom: insets.bottom + GUTTER }}>
        <IconButton
          label={t('map.zoomOut')}
          icon={ZoomOut}
          onPress={() => adjustView(1 / BUTTON_ZOOM_FACTOR, 0, 0)}
        />
        <IconButton
          label={t('map.zoomIn')}
          icon={ZoomIn}
          onPress={() => adjustView(BUTTON_ZOOM_FACTOR, 0, 0)}
        />
      </View>
    </View>
  );
}
