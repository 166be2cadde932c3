import { View } from 'react-native';

import { getMarkerDiameter, type PinMarker, SELECTED_HALO_WIDTH } from '@/domain/map/markers';
import type { Palette } from '@/theme/colors';

interface PinDiscProps {
  marker: PinMarker;
  palette: Palette;
}

const TICK_TRANSFORM = [{ rotate: '-45deg' }];

/** A pin. Hundreds are drawn at once, so it is at most two plain views, with no hook or class. */
export function PinDisc({ marker, palette }: PinDiscProps) {
  const diameter = getMarkerDiameter(marker);
  const isClimbed = marker.pin.climbedOn !== null;
  const isSelected = marker.size === 'selected';
  const tickThickness = Math.max(1.5, diameter / 12);
  return (
    <View
      style={{
        width: diameter,
        height: diameter,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: diameter / 2,
        borderWidth: isClimbed ? Math.max(1, diameter / 14) : tickThickness,
        borderColor: isClimbed ? palette.surface : palette.outline,
        backgroundColor: isClimbed ? palette.primary : palette.surface,
        boxShadow: isSelected
          ? `0 0 0 ${SELECTED_HALO_WIDTH}px ${palette.shadow}, 0 4px 12px ${palette.shadow}`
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
