import contoursJson from '@assets/artwork/contours.json';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorScheme, PALETTES, useActiveScheme } from '@/theme/colors';

const CONTOUR_VIEW_BOX = '8 8 400 240';
export const CONTOUR_OPACITY = 0.3;

/** Returns one of the three contour drawings. Any non-negative `patternIndex` is valid. */
export function getContourLayers(patternIndex: number) {
  return contoursJson[patternIndex % contoursJson.length] ?? [];
}

interface ContoursProps {
  patternIndex?: number;
  /** Overrides the system's scheme, for a certificate, which is always light. */
  scheme?: ColorScheme;
}

/** Fills its parent with contour lines. */
export const Contours = memo(function Contours({ patternIndex = 0, scheme }: ContoursProps) {
  const activeScheme = useActiveScheme();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={CONTOUR_VIEW_BOX}
        preserveAspectRatio="xMaxYMin slice"
      >
        {getContourLayers(patternIndex).map(({ path, strokeWidth }) => (
          <Path
            key={strokeWidth}
            d={path}
            fill="none"
            stroke={PALETTES[scheme ?? activeScheme].contour}
            strokeOpacity={CONTOUR_OPACITY}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
});
