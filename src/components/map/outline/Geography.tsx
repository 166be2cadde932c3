import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { OVERSCAN_RATIO, toScreenPoint, type Viewport } from '@/domain/map/camera';
import { calculateGraticule } from '@/domain/map/graticule';
import { positionTiles, type TilePaths } from '@/domain/map/outlineTiles';
import { useOutlineTiles } from '@/hooks/map/useOutlineTiles';
import { type ColorToken, usePalette } from '@/theme/colors';

interface LayerStyle {
  paths: keyof TilePaths;
  fill?: ColorToken;
  stroke?: ColorToken;
  strokeWidth?: number;
  minZoom?: number;
}

// A shore is stroked first and then partly covered by its fill, which also hides the tiles' cut edges.
const LAYER_STYLES: readonly LayerStyle[] = [
  { paths: 'land', stroke: 'contour', strokeWidth: 1.5 },
  { paths: 'land', fill: 'mapLand' },
  { paths: 'countyBorders', stroke: 'border', strokeWidth: 1 },
  { paths: 'rivers', stroke: 'mapWater', strokeWidth: 1.5 },
  // Zoomed out, a small outlined lake would look like an unclimbed pin.
  { paths: 'lakes', stroke: 'contour', strokeWidth: 2.2, minZoom: 9 },
  { paths: 'lakes', fill: 'mapWater', stroke: 'mapWater', strokeWidth: 1.2 },
  { paths: 'stateBorders', stroke: 'contour', strokeWidth: 0.7 },
  { paths: 'countryBorders', stroke: 'contour', strokeWidth: 1 },
];
const GRATICULE_OPACITY = 0.22;
const SOUTH_EDGE = { x: 0, y: 1 };

/** Land, water, borders and the graticule, for the viewport and its overscan. */
export const Geography = memo(function Geography({ viewport }: { viewport: Viewport }) {
  const palette = usePalette();
  const left = -viewport.width * OVERSCAN_RATIO;
  const top = -viewport.height * OVERSCAN_RATIO;
  const width = viewport.width - 2 * left;
  const height = viewport.height - 2 * top;

  const tiles = positionTiles(useOutlineTiles(), viewport);
  const { xValues, yValues } = calculateGraticule(viewport);
  const graticulePath = [
    ...xValues.map((x) => `M${x} ${top}v${height}`),
    ...yValues.map((y) => `M${left} ${y}h${width}`),
  ].join('');
  // The projection ends at 85° S, and Antarctica continues beyond it.
  const antarcticaY = Math.max(top, toScreenPoint(SOUTH_EDGE, viewport).y - 2);

  return (
    <View aria-hidden className="pointer-events-none absolute" style={{ left, top, width, height }}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        {LAYER_STYLES.flatMap(({ paths, fill, stroke, strokeWidth = 0, minZoom = 0 }, layerIndex) =>
          tiles
            .filter(({ tile }) => tile[paths] !== '' && viewport.camera.zoom >= minZoom)
            .map(({ key, tile, x, y, scale }) => (
              <Path
                key={`${layerIndex}/${key}`}
                d={tile[paths]}
                transform={[scale, 0, 0, scale, x, y]}
                fill={fill ? palette[fill] : 'none'}
                stroke={stroke ? palette[stroke] : 'none'}
                strokeWidth={strokeWidth / scale}
                strokeLinejoin="round"
              />
            )),
        )}
        {antarcticaY < top + height && (
          <Rect x={left} y={antarcticaY} width={width} height={height} fill={palette.mapLand} />
        )}
        <Path
          d={graticulePath}
          fill="none"
          stroke={palette.contour}
          strokeOpacity={GRATICULE_OPACITY}
        />
      </Svg>
    </View>
  );
});
