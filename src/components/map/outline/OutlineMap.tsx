import { memo, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MapInsets } from '@/domain/map/camera';
import { isOnScreen, type Marker } from '@/domain/map/markers';
import type { MapSurfaceProps } from '@/services/map/tileMap';
import { usePalette } from '@/theme/colors';

import { GEOGRAPHIC_DIRECTION } from '../geographicDirection';
import { CameraLayer } from './CameraLayer';
import { ClusterBadge } from './ClusterBadge';
import { Geography } from './Geography';
import { MarkerFrame } from './MarkerFrame';
import { PinDisc } from './PinDisc';
import { PinNames } from './PinNames';
import { useFocusReturn } from './useFocusReturn';
import { useOutlineGestures } from './useOutlineGestures';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** The map that needs no connection: bundled shapes, with ordinary views as pins. */
export const OutlineMap = memo(function OutlineMap(props: MapSurfaceProps & { insets: MapInsets }) {
  const { size, insets, camera, markers, getMarkerLabel, onMarkerPress } = props;
  const palette = usePalette();
  const { liveCamera, gesture } = useOutlineGestures(props);
  const { pinKey, pinRef } = useFocusReturn(markers);
  const viewport = useMemo(() => ({ camera, ...size }), [camera, size]);

  // A finger selects the nearest marker through the tap gesture; these serve assistive technology.
  function getAccessibilityProps(marker: Marker): ViewProps {
    if (!isOnScreen(marker, viewport)) return { 'aria-hidden': true };
    return {
      accessible: true,
      role: 'button',
      'aria-label': getMarkerLabel(marker),
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: () => onMarkerPress(marker),
      onAccessibilityTap: () => onMarkerPress(marker),
    };
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="outline-map"
        collapsable={false}
        className="absolute inset-0 overflow-hidden bg-mapWater"
        style={GEOGRAPHIC_DIRECTION}
      >
        <CameraLayer viewport={viewport} liveCamera={liveCamera}>
          <Geography viewport={viewport} />
          <PinNames markers={markers} viewport={viewport} insets={insets} />
          {markers.map((marker) => (
            <MarkerFrame
              key={marker.key}
              ref={marker.key === pinKey ? pinRef : undefined}
              center={marker}
              {...getAccessibilityProps(marker)}
            >
              {marker.kind === 'pin' ? (
                <PinDisc marker={marker} palette={palette} />
              ) : (
                <ClusterBadge marker={marker} />
              )}
            </MarkerFrame>
          ))}
        </CameraLayer>
      </View>
    </GestureDetector>
  );
});
