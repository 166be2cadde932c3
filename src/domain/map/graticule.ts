import { getDrawnBounds, getWorldSize, toScreenPoint, type Viewport } from './camera';
import { projectCoordinates, unprojectPoint } from './projection';

const STEPS_IN_DEGREES = [0.005, 0.01, 0.02, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 15];
const MAX_STEP_IN_DEGREES = 30;
const MIN_LINE_SPACING = 70;

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Returns the screen positions of the round meridians and parallels in the drawn area. */
export function calculateGraticule(viewport: Viewport): { xValues: number[]; yValues: number[] } {
  const { camera, width } = viewport;
  const worldSize = getWorldSize(camera.zoom);
  const step =
    STEPS_IN_DEGREES.find((degrees) => (degrees / 360) * worldSize >= MIN_LINE_SPACING) ??
    MAX_STEP_IN_DEGREES;
  const { minX, minY, maxX, maxY } = getDrawnBounds(viewport);
  const southLatitude = unprojectPoint({ x: 0, y: maxY }).lat;
  const northLatitude = unprojectPoint({ x: 0, y: minY }).lat;
  return {
    xValues: listMultiples(step / 360, minX, maxX).map(
      (x) => width / 2 + (x - camera.x) * worldSize,
    ),
    yValues: listMultiples(step, southLatitude, northLatitude).map(
      (lat) => toScreenPoint(projectCoordinates({ lat, lon: 0 }), viewport).y,
    ),
  };
}
