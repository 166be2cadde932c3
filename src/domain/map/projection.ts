import type { Coordinates } from '../catalog/types';
import { RADIANS_PER_DEGREE } from '../geography';

/** Web Mercator. The world is the unit square: `x` grows eastward and `y` southward. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldBounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export const MAX_LATITUDE = 85.051_128;

/** Projects `coordinates`. A latitude beyond `MAX_LATITUDE` maps to the edge of the world. */
export function projectCoordinates({ lat, lon }: Coordinates): WorldPoint {
  const latitudeRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapOffset(x - 0.5) * 360,
  };
}

/** Returns the shortest equivalent of `offsetX`, since the world repeats east and west. */
export function wrapOffset(offsetX: number): number {
  'worklet';
  return offsetX - Math.round(offsetX);
}

/** Returns the bounds of `points`, which are inverted and infinite when there are none. */
export function calculateBounds(points: readonly WorldPoint[]): WorldBounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

export function doBoundsIntersect(a: WorldBounds, b: WorldBounds): boolean {
  return a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
}
