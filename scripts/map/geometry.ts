import { geoIdentity, geoMercator, geoPath, type GeoPermissibleObjects } from 'd3-geo';

import {
  calculateBounds,
  doBoundsIntersect,
  type WorldBounds,
  type WorldPoint,
} from '@/domain/map/projection';

/** A line, or a ring without its closing point. Outer rings run clockwise, holes anticlockwise. */
export interface Shape {
  points: WorldPoint[];
  bounds: WorldBounds;
}

// d3-geo's clipping treats distances below 1e-6 as zero, which is 40 m in the unit square.
const CLIP_SCALE = 2 ** 24;

export function createShape(points: WorldPoint[]): Shape {
  return { points, bounds: calculateBounds(points) };
}

function traceShapes(
  object: GeoPermissibleObjects,
  projection: Parameters<typeof geoPath>[0],
): Shape[] {
  const lines: WorldPoint[][] = [];
  const createPoint = (x: number, y: number) => ({ x: x / CLIP_SCALE, y: y / CLIP_SCALE });
  geoPath(projection, {
    moveTo: (x, y) => lines.push([createPoint(x, y)]),
    lineTo: (x, y) => lines.at(-1)?.push(createPoint(x, y)),
    beginPath() {},
    closePath() {},
    arc() {},
  })(object);
  return lines.map(createShape);
}

/** Projects spherical GeoJSON into the unit square, cutting it at the antimeridian. */
export function projectShapes(object: GeoPermissibleObjects): Shape[] {
  const projection = geoMercator()
    .scale(CLIP_SCALE / (2 * Math.PI))
    .translate([CLIP_SCALE / 2, CLIP_SCALE / 2])
    .precision(CLIP_SCALE / 2 ** 12);
  return traceShapes(object, projection);
}

/** Returns the signed area of a ring, which is positive when it runs clockwise on screen. */
export function calculateSignedArea(points: readonly WorldPoint[]): number {
  const doubledArea = points.reduce((sum, point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    return sum + (point.x - next.x) * (point.y + next.y);
  }, 0);
  return doubledArea / 2;
}

export function clipShapes(shapes: readonly Shape[], bounds: WorldBounds, kind: 'ring' | 'line') {
  const coordinates = shapes
    .filter((shape) => doBoundsIntersect(shape.bounds, bounds))
    .map(({ points }) => (kind === 'ring' ? [...points, ...points.slice(0, 1)] : points))
    .map((points) => points.map(({ x, y }) => [x * CLIP_SCALE, y * CLIP_SCALE]));
  const projection = geoIdentity().clipExtent([
    [bounds.minX * CLIP_SCALE, bounds.minY * CLIP_SCALE],
    [bounds.maxX * CLIP_SCALE, bounds.maxY * CLIP_SCALE],
  ]);
  const geometry: GeoPermissibleObjects =
    kind === 'ring' ? { type: 'Polygon', coordinates } : { type: 'MultiLineString', coordinates };
  return traceShapes(geometry, projection);
}

/** Rounds the corners of a ring by one pass of Chaikin's algorithm, cutting at most `maxCut`. */
export function smoothRing(points: readonly WorldPoint[], maxCut: number): WorldPoint[] {
  return points.flatMap((start, index) => {
    const end = points[(index + 1) % points.length] ?? start;
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const ratio = Math.min(0.25, maxCut / Math.hypot(deltaX, deltaY));
    return [
      { x: start.x + deltaX * ratio, y: start.y + deltaY * ratio },
      { x: end.x - deltaX * ratio, y: end.y - deltaY * ratio },
    ];
  });
}

function calculateSegmentDistance(point: WorldPoint, start: WorldPoint, end: WorldPoint): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const ratio = Math.max(0, Math.min(1, dotProduct / (deltaX ** 2 + deltaY ** 2 || 1)));
  return Math.hypot(point.x - start.x - ratio * deltaX, point.y - start.y - ratio * deltaY);
}

/** Simplifies by the Douglas-Peucker algorithm, with a tolerance that can vary by position. */
export function simplifyPoints(
  points: readonly WorldPoint[],
  getTolerance: (point: WorldPoint) => number,
): WorldPoint[] {
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end || points.length < 3) return [...points];
  const errors = points.map(
    (point) => calculateSegmentDistance(point, start, end) / getTolerance(point),
  );
  const maxError = errors.reduce((a, b) => Math.max(a, b));
  if (maxError <= 1) return [start, end];
  const splitIndex = errors.indexOf(maxError);
  return [
    ...simplifyPoints(points.slice(0, splitIndex + 1), getTolerance),
    ...simplifyPoints(points.slice(splitIndex), getTolerance).slice(1),
  ];
}

/** Encodes `points` as an SVG subpath of relative integer steps, with `bounds` as 0 to `extent`. */
export function encodeSubpath(points: readonly WorldPoint[], bounds: WorldBounds, extent: number) {
  const scale = extent / (bounds.maxX - bounds.minX);
  const gridPoints = points.map(({ x, y }) => ({
    x: Math.round((x - bounds.minX) * scale),
    y: Math.round((y - bounds.minY) * scale),
  }));
  const steps = gridPoints.flatMap(({ x, y }, index) => {
    const previous = gridPoints[index - 1];
    const isMove = previous && (previous.x !== x || previous.y !== y);
    return isMove ? [x - previous.x, y - previous.y] : [];
  });
  const [start] = gridPoints;
  if (!start || steps.length === 0) return '';
  return `M${start.x} ${start.y}l${steps.join(' ')}`.replaceAll(' -', '-');
}
