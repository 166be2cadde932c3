import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { getMarkerDiameter, type PinMarker } from '@/domain/map/markers';
import type { Palette } from '@/theme/colors';

interface PinDiscProps extends ViewProps {
  marker: PinMarker;
  palette: Palette;
  ref?: Ref<View>;
}

const TICK_TRANSFORM = [{ rotate: '-45deg' }];

/** A pin. Hundreds are drawn at once, so it is at most two plain views, with no hook or class. */
export function PinDisc({ marker, palette, ...viewProps }: PinDiscProps) {
  const diameter = getMarkerDiameter(marker);
  const isClimbed = marker.pin.climbedOn !== null;
  const isSelected = marker.size === 'selected';
  const tickThickness = Math.max(1.5, diameter / 12);
  return (
    <View
      {...viewProps}
      style={{
        position: 'absolute',
        left: marker.x - diameter / 2,
        top: marker.y - diameter / 2,
        width: diameter,
        height: diameter,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: diameter / 2,
        borderWidth: isClimbed ? Math.max(1, diameter / 14) : tickThickness,
        borderColor: isClimbed ? palette.surface : palette.outline,
        backgroundColor: isClimbed ? palette.primary : palette.surface,
        boxShadow: isSelected
          ? `0 0 0 6px ${palette.shadow}, 0 4px 12px ${palette.shadow}`
          : undefined,
      }}
    >
      {isClimbed && (
        <View
          style={{
            width: diameter * 0.44,
            height: diameter * 0.26,
            marginTop: -diameter * 0.1,
            borderLeftWidth: tickThickness,
            borderBottomWidth: tickThickness,
            borderColor: palette.onPrimary,
            transform: TICK_TRANSFORM,
          }}
        />
      )}
    </View>
  );
}
