import { calculateBounds, type WorldBounds, type WorldPoint, wrapOffset } from './projection';

/** The world point at the centre of the map. Each `zoom` level doubles the magnification. */
export interface Camera extends WorldPoint {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Density-independent pixels from the top left corner of the map, in any layout direction. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Viewport extends Size {
  camera: Camera;
}

/** The margins of the map that controls cover. */
export interface MapInsets {
  top: number;
  bottom: number;
  horizontal: number;
}

export const MIN_ZOOM = 0.25;
export const MAX_ZOOM = 15;
export const MAX_FIT_ZOOM = 10.5;
export const WORLD_CAMERA: Camera = { x: 0.5, y: 0.45, zoom: 1 };
/** The fraction of the map's width and height that is drawn beyond each edge, ready for a drag. */
export const OVERSCAN_RATIO = 0.3;

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_LAYER_SCALE = 2.5;

export function getWorldSize(zoom: number): number {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function getZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
}

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

export function toScreenPoint(point: WorldPoint, { camera, width, height }: Viewport): ScreenPoint {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: width / 2 + wrapOffset(point.x - camera.x) * worldSize,
    y: height / 2 + (point.y - camera.y) * worldSize,
  };
}

export function toWorldPoint(point: ScreenPoint, { camera, width, height }: Viewport): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (point.x - width / 2) / worldSize,
    y: camera.y + (point.y - height / 2) / worldSize,
  };
}

/** Moves the map's content by `deltaX` and `deltaY` screen pixels. */
export function panCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x - deltaX / worldSize,
    y: clampNumber(camera.y - deltaY / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Changes the zoom by `zoomDelta` levels and keeps the content under `focus` in position. */
export function zoomCamera(viewport: Viewport, zoomDelta: number, focus: ScreenPoint): Camera {
  'worklet';
  const { x, y } = toWorldPoint(focus, viewport);
  const zoom = clampNumber(viewport.camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return panCamera({ x, y, zoom }, focus.x - viewport.width / 2, focus.y - viewport.height / 2);
}

/** Returns the area that is drawn: the viewport and its overscan. `x` can lie outside 0 to 1. */
export function getDrawnBounds({ camera, width, height }: Viewport): WorldBounds {
  const scale = (0.5 + OVERSCAN_RATIO) / getWorldSize(camera.zoom);
  return {
    minX: camera.x - width * scale,
    maxX: camera.x + width * scale,
    minY: camera.y - height * scale,
    maxY: camera.y + height * scale,
  };
}

function calculateFitBounds(points: readonly WorldPoint[]): WorldBounds {
  const bounds = calculateBounds(points);
  const pacificBounds = calculateBounds(points.map(({ x, y }) => ({ x: x < 0.5 ? x + 1 : x, y })));
  const isCompactAcrossPacific =
    bounds.maxX - bounds.minX > 0.5 && pacificBounds.maxX - pacificBounds.minX < 0.5;
  return isCompactAcrossPacific ? pacificBounds : bounds;
}

/** Returns the closest camera, up to `maxZoom`, that shows all `points` inside `insets`. */
export function fitCamera(
  points: readonly WorldPoint[],
  size: Size,
  insets: MapInsets,
  maxZoom = MAX_FIT_ZOOM,
): Camera {
  if (points.length === 0) return WORLD_CAMERA;
  const { minX, minY, maxX, maxY } = calculateFitBounds(points);
  const worldSize = Math.min(
    Math.max(1, size.width - 2 * insets.horizontal) / (maxX - minX),
    Math.max(1, size.height - insets.top - insets.bottom) / (maxY - minY),
  );
  const zoom = clampNumber(getZoomForWorldSize(worldSize), MIN_ZOOM, maxZoom);
  const centeredCamera = { x: (minX + maxX) / 2, y: (minY + maxY) / 2, zoom };
  return panCamera(centeredCamera, 0, (insets.top - insets.bottom) / 2);
}

/** Returns the camera after the shortest pan that brings `point` inside `insets`. */
export function revealPoint(point: WorldPoint, viewport: Viewport, insets: MapInsets): Camera {
  const { x, y } = toScreenPoint(point, viewport);
  const deltaX = clampNumber(x, insets.horizontal, viewport.width - insets.horizontal) - x;
  const deltaY = clampNumber(y, insets.top, viewport.height - insets.bottom) - y;
  return deltaX === 0 && deltaY === 0
    ? viewport.camera
    : panCamera(viewport.camera, deltaX, deltaY);
}

/** Returns the transform, about the centre, that shows content drawn for `drawn` from `current`. */
export function calculateLayerTransform(drawn: Camera, current: Camera) {
  'worklet';
  const worldSize = getWorldSize(current.zoom);
  return [
    { translateX: wrapOffset(drawn.x - current.x) * worldSize },
    { translateY: (drawn.y - current.y) * worldSize },
    { scale: 2 ** (current.zoom - drawn.zoom) },
  ] as const;
}

/** Reports whether content drawn for `drawn` no longer covers `viewport`, or is too magnified. */
export function isRedrawNeeded(drawn: Camera, { camera, width, height }: Viewport): boolean {
  'worklet';
  const [{ translateX }, { translateY }, { scale }] = calculateLayerTransform(drawn, camera);
  const marginRatio = (0.5 + OVERSCAN_RATIO) * scale - 0.5;
  return (
    scale > MAX_LAYER_SCALE ||
    Math.abs(translateX) > width * marginRatio ||
    Math.abs(translateY) > height * marginRatio
  );
}

/** Returns how far apart two cameras are: in zoom levels or in screens, whichever is greater. */
export function calculateCameraDistance(from: Camera, { camera, width, height }: Viewport): number {
  const [{ translateX }, { translateY }] = calculateLayerTransform(from, camera);
  return Math.max(
    Math.abs(camera.zoom - from.zoom),
    Math.abs(translateX) / width,
    Math.abs(translateY) / height,
  );
}
