import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import {
  calculateCameraDistance,
  calculateLayerTransform,
  type Camera,
  type Viewport,
} from '@/domain/map/camera';
import { useIsScreenReaderEnabled } from '@/hooks/device';

/** Beyond this many screens or zoom levels, the 32-bit transforms would lose precision. */
const MAX_ANCHOR_DISTANCE = 4;

interface CameraLayerProps extends PropsWithChildren {
  /** The viewport that `children` are drawn for. */
  viewport: Viewport;
  liveCamera: SharedValue<Camera>;
}

function AnchoredLayer({
  anchor,
  viewport,
  liveCamera,
  children,
}: CameraLayerProps & { anchor: Camera }) {
  const liveStyle = useAnimatedStyle(() => ({
    transform: calculateLayerTransform(anchor, liveCamera.get()),
  }));
  const drawnStyle = { transform: calculateLayerTransform(viewport.camera, anchor) };
  return (
    <Animated.View style={[StyleSheet.absoluteFill, liveStyle]}>
      <View style={[StyleSheet.absoluteFill, drawnStyle]}>{children}</View>
    </Animated.View>
  );
}

/**
 * Shows `children` from `liveCamera`. React and the UI thread cannot change one transform in the
 * same frame, so each has its own, relative to an anchor camera, and a redraw never flickers.
 */
export function CameraLayer(props: CameraLayerProps) {
  const { viewport } = props;
  const [anchor, setAnchor] = useState(viewport.camera);
  // TalkBack cannot explore a view outside its parent, so both transforms must rest at identity.
  const maxDistance = useIsScreenReaderEnabled() ? 0 : MAX_ANCHOR_DISTANCE;
  if (calculateCameraDistance(anchor, viewport) > maxDistance) setAnchor(viewport.camera);
  return (
    <AnchoredLayer key={`${anchor.x}/${anchor.y}/${anchor.zoom}`} anchor={anchor} {...props} />
  );
}
