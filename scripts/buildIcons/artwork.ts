import colors from '../../src/theme/colors.json';

export const CANVAS_SIZE = 1024;

// In the 96-unit view box of logo.svg. It is below the middle, because the cairn is bottom-heavy.
const LOGO_CENTER = { x: 48, y: 51 };
const CONTOUR_COUNT = 9;
const CONTOUR_POINT_COUNT = 180;

interface CairnStyle {
  stoneColor: string;
  capstoneColor: string;
  /** Canvas pixels per logo unit. */
  scale: number;
}

interface TerrainStyle {
  topColor: string;
  bottomColor: string;
  contourColor: string;
  /** Below 1, the contours shrink towards the centre. */
  scale: number;
}

/** `stonePaths` holds the path data of logo.svg, from the top stone down. */
function drawCairn(stonePaths: string[], style: CairnStyle): string {
  const stones = stonePaths.map(
    (path, index) =>
      `<path d="${path}" fill="${index === 0 ? style.capstoneColor : style.stoneColor}"/>`,
  );
  const center = CANVAS_SIZE / 2;
  return `<g transform="translate(${center} ${center}) scale(${style.scale})
    translate(${-LOGO_CENTER.x} ${-LOGO_CENTER.y})">${stones.join('')}</g>`;
}

/** One irregular ring around the summit, as on a survey map. */
function drawContour(contourIndex: number, scale: number): string {
  const meanRadius = 215 + contourIndex * 72;
  const points = Array.from({ length: CONTOUR_POINT_COUNT }, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / CONTOUR_POINT_COUNT;
    const distortion =
      0.075 * Math.sin(3 * angle + 0.6 + contourIndex * 0.16) +
      0.045 * Math.sin(2 * angle + 1.9) +
      0.022 * Math.sin(5 * angle + contourIndex * 0.42);
    const radius = meanRadius * (1 + distortion) * scale;
    return [Math.cos(angle), Math.sin(angle)].map((unit) => CANVAS_SIZE / 2 + radius * unit);
  });
  return `<polygon points="${points.join(' ')}"/>`;
}

function drawTerrain(style: TerrainStyle): string {
  const contours = Array.from({ length: CONTOUR_COUNT }, (_, index) =>
    drawContour(index, style.scale),
  );
  // The translucent fills overlap, so the ground gets lighter towards the summit.
  return `<linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${style.topColor}"/><stop offset="1" stop-color="${style.bottomColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#ground)"/>
    <g fill="${style.contourColor}" fill-opacity="0.035" stroke="${style.contourColor}"
      stroke-opacity="0.2" stroke-width="${5 * style.scale}">${contours.join('')}</g>`;
}

/** Returns the SVG content of each image, keyed by file name. */
export function drawImages(stonePaths: string[]): Record<string, string> {
  const { light, dark } = colors;
  const greenTerrain = {
    topColor: light.primary,
    bottomColor: dark.onPrimary,
    contourColor: dark.primary,
  };
  const darkTerrain = {
    topColor: dark.background,
    bottomColor: 'black',
    contourColor: dark.contour,
  };
  const paleStones = { stoneColor: light.surface, capstoneColor: dark.accent };
  const greenStones = { stoneColor: dark.primary, capstoneColor: dark.accent };
  const whiteStones = { stoneColor: 'white', capstoneColor: 'white' };

  const iconScale = 7.6;
  // Android shows the middle 72 of an adaptive icon's 108 dp, and guarantees a circle of 66 dp.
  const adaptiveScale = 4.7;
  // Android masks a splash image with a circle.
  const splashScale = 7;

  return {
    'icon.png':
      drawTerrain({ ...greenTerrain, scale: 1 }) +
      drawCairn(stonePaths, { ...paleStones, scale: iconScale }),
    'icon-dark.png':
      drawTerrain({ ...darkTerrain, scale: 1 }) +
      drawCairn(stonePaths, { ...greenStones, scale: iconScale }),
    'icon-tinted.png':
      drawTerrain({ topColor: 'black', bottomColor: 'black', contourColor: 'gray', scale: 1 }) +
      drawCairn(stonePaths, { ...whiteStones, scale: iconScale }),
    'adaptive-background.png': drawTerrain({ ...greenTerrain, scale: 72 / 108 }),
    'adaptive-foreground.png': drawCairn(stonePaths, { ...paleStones, scale: adaptiveScale }),
    'adaptive-monochrome.png': drawCairn(stonePaths, { ...whiteStones, scale: adaptiveScale }),
    'splash.png': drawCairn(stonePaths, {
      stoneColor: light.primary,
      capstoneColor: dark.accent,
      scale: splashScale,
    }),
    'splash-dark.png': drawCairn(stonePaths, { ...greenStones, scale: splashScale }),
  };
}
