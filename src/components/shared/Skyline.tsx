import { Fragment, memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { SKYLINE_HEIGHT, SKYLINE_WIDTH, type SkylineMountain } from '@/domain/lists/skyline';

import { mergeSkylineLayers } from './skylineLayers';

interface SkylineProps {
  mountains: readonly SkylineMountain[];
  bodyColor: string;
  shadeColor: string;
}

/** Stretches `mountains` over its parent. */
export const Skyline = memo(function Skyline({ mountains, bodyColor, shadeColor }: SkylineProps) {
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
