import type { Peak } from '../catalog/types';

export const SKYLINE_WIDTH = 360;
export const SKYLINE_HEIGHT = 90;

const MAX_MOUNTAIN_COUNT = 17;
const MIN_HEIGHT_FRACTION = 0.3;
/** The horizontal run of a flank for each unit of height. */
const FLANK_RUN = 0.82;
/** The line between the lit and the shaded face: x offset and descent, as fractions of the height. */
const SPINE_POINTS = [
  [0.1, 0.28],
  [-0.05, 0.52],
  [0.17, 0.78],
  [0.08, 1],
] as const;

/** A triangle in a SKYLINE_WIDTH × SKYLINE_HEIGHT box. The shade path is drawn over the body path. */
export interface SkylineMountain {
  summitX: number;
  height: number;
  halfWidth: number;
  bodyPath: string;
  shadePath: string;
}

type SkylinePeak = Pick<Peak, 'lon' | 'heightM'>;

function listGroupHeights(peaks: readonly SkylinePeak[]): number[] {
  const heightsM = [...peaks].sort((a, b) => a.lon - b.lon).map((peak) => peak.heightM);
  const groupCount = Math.min(MAX_MOUNTAIN_COUNT, heightsM.length);
  const getStartIndex = (groupIndex: number) =>
    Math.floor((groupIndex * heightsM.length) / groupCount);
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    Math.max(...heightsM.slice(getStartIndex(groupIndex), getStartIndex(groupIndex + 1))),
  );
}

function formatPath(points: readonly (readonly number[])[]): string {
  return `M${points.map((point) => point.map((value) => value.toFixed(1)).join(' ')).join('L')}Z`;
}

function createMountain(summitX: number, height: number, minHalfWidth: number): SkylineMountain {
  const summitY = SKYLINE_HEIGHT - height;
  const halfWidth = Math.max(height * FLANK_RUN, minHalfWidth);
  const summit = [summitX, summitY];
  const eastFoot = [summitX + halfWidth, SKYLINE_HEIGHT];
  const spine = SPINE_POINTS.map(([offset, descent]) => [
    summitX + offset * height,
    summitY + descent * height,
  ]);
  return {
    summitX,
    height,
    halfWidth,
    bodyPath: formatPath([[summitX - halfWidth, SKYLINE_HEIGHT], summit, eastFoot]),
    shadePath: formatPath([summit, ...spine, eastFoot]),
  };
}

/** Draws `peaks` from west to east as up to 17 mountains, and returns them tallest first. */
export function createSkyline(peaks: readonly SkylinePeak[]): SkylineMountain[] {
  const heightsM = listGroupHeights(peaks);
  const minHeightM = Math.min(...heightsM);
  const heightRangeM = Math.max(...heightsM) - minHeightM;
  const groupWidth = SKYLINE_WIDTH / heightsM.length;
  return heightsM
    .map((heightM, groupIndex) => {
      const relativeHeight = heightRangeM === 0 ? 1 : (heightM - minHeightM) / heightRangeM;
      const heightFraction = MIN_HEIGHT_FRACTION + (1 - MIN_HEIGHT_FRACTION) * relativeHeight;
      return { summitX: (groupIndex + 0.5) * groupWidth, height: heightFraction * SKYLINE_HEIGHT };
    })
    .sort((a, b) => b.height - a.height)
    .map(({ summitX, height }) => createMountain(summitX, height, groupWidth * 0.75));
}
