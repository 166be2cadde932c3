import { Fragment, memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { SKYLINE_HEIGHT, SKYLINE_WIDTH, type SkylineMountain } from '@/domain/lists/skyline';
import { usePalette } from '@/theme/colors';

import { mergeSkylineLayers } from './skylineLayers';

interface SkylineProps {
  mountains: readonly SkylineMountain[];
  /** Draws the mountains in the colours of a climbed list. */
  isFilled?: boolean;
}

/** Stretches `mountains` over its parent. */
export const Skyline = memo(function Skyline({ mountains, isFilled = false }: SkylineProps) {
  const palette = usePalette();
  const bodyColor = isFilled ? palette.chartFilled : palette.chartUnfilled;
  const shadeColor = isFilled ? palette.chartFilledShade : palette.chartUnfilledShade;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SKYLINE_WIDTH} ${SKYLINE_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {mergeSkylineLayers(mountains).map(({ bodyPath, shadePath }) => (
        <Fragment key={bodyPath}>
          <Path d={bodyPath} fill={bodyColor} />
          <Path d={shadePath} fill={shadeColor} />
        </Fragment>
      ))}
    </Svg>
  );
});
