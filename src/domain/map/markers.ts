import {
  getDrawnBounds,
  getWorldSize,
  type ScreenPoint,
  toScreenPoint,
  type Viewport,
} from './camera';
import { type Cluster, createCluster, groupPinsByCell, mergeOverlappingClusters } from './clusters';
import type { PinRegion } from './pinRegions';
import { countClimbedPins, type Pin } from './pins';
import { wrapOffset } from './projection';

export type PinSize = 'small' | 'medium' | 'large' | 'selected';

export interface PinMarker extends ScreenPoint {
  kind: 'pin';
  key: string;
  pin: Pin;
  size: PinSize;
}

export interface ClusterMarker extends ScreenPoint {
  kind: 'cluster';
  key: string;
  cluster: Cluster;
  climbedCount: number;
}

/** Something drawn on either map, at a screen position. */
export type Marker = PinMarker | ClusterMarker;

export const MAX_PIN_COUNT = 300;
export const CLUSTER_DIAMETER = 40;
export const SELECTED_HALO_WIDTH = 6;
export const MAX_TAP_DISTANCE = 32;

const PIN_DIAMETERS: Record<PinSize, { climbed: number; unclimbed: number }> = {
  small: { climbed: 14, unclimbed: 9 },
  medium: { climbed: 18, unclimbed: 13 },
  large: { climbed: 24, unclimbed: 19 },
  selected: { climbed: 32, unclimbed: 32 },
};
/** A region that spans fewer pixels than this has collapsed to a point. */
const COLLAPSED_REGION_SPAN = 56;
const CLUSTER_CELL_SIZE = 60;
const MIN_CLUSTER_PIN_COUNT = 3;
/** Pins are medium once one of these holds: the closer the zoom, the more pins have room. */
const MEDIUM_PIN_LIMITS = [
  { minZoom: 6.5, maxCount: 70 },
  { minZoom: 8.5, maxCount: 200 },
];
const LARGE_PIN_MIN_ZOOM = 10.5;

export function getPinDiameter(size: PinSize, isClimbed: boolean): number {
  return PIN_DIAMETERS[size][isClimbed ? 'climbed' : 'unclimbed'];
}

export function getMarkerDiameter(marker: Marker): number {
  if (marker.kind === 'cluster') return CLUSTER_DIAMETER;
  return getPinDiameter(marker.size, marker.pin.climbedOn !== null);
}

function choosePinSize(zoom: number, pinCount: number): PinSize {
  if (zoom >= LARGE_PIN_MIN_ZOOM) return 'large';
  const hasRoom = MEDIUM_PIN_LIMITS.some(
    ({ minZoom, maxCount }) => zoom >= minZoom && pinCount <= maxCount,
  );
  return hasRoom ? 'medium' : 'small';
}

/** Splits the pins in the drawn area into groups, each to be a badge if it is large enough. */
function groupDrawnPins(
  regions: readonly PinRegion[],
  viewport: Viewport,
  selectedPin: Pin | null,
) {
  const { camera } = viewport;
  const worldSize = getWorldSize(camera.zoom);
  const { maxX, minY, maxY } = getDrawnBounds(viewport);
  const isDrawn = (pin: Pin) =>
    pin.y >= minY &&
    pin.y <= maxY &&
    Math.abs(wrapOffset(pin.x - camera.x)) <= maxX - camera.x &&
    pin !== selectedPin;

  const collapsedGroups: Pin[][] = [];
  const otherPins: Pin[] = [];
  for (const { pins, bounds } of regions) {
    const drawnPins = pins.filter(isDrawn);
    const span = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) * worldSize;
    if (span < COLLAPSED_REGION_SPAN && camera.zoom < LARGE_PIN_MIN_ZOOM)
      collapsedGroups.push(drawnPins);
    else otherPins.push(...drawnPins);
  }
  const otherGroups =
    otherPins.length > MAX_PIN_COUNT
      ? [...groupPinsByCell(otherPins, CLUSTER_CELL_SIZE / worldSize).values()]
      : otherPins.map((pin) => [pin]);
  return [...collapsedGroups, ...otherGroups];
}

/**
 * Returns the markers in the drawn area, in drawing order: unclimbed pins, climbed pins, badges,
 * then `selectedPin`, which is never merged into a badge. A higher peak covers a lower one.
 */
export function layOutMarkers(
  regions: readonly PinRegion[],
  viewport: Viewport,
  selectedPin: Pin | null,
): Marker[] {
  const { zoom } = viewport.camera;
  const groups = groupDrawnPins(regions, viewport, selectedPin);
  const singlePins = groups.filter((group) => group.length < MIN_CLUSTER_PIN_COUNT).flat();
  const clusters = mergeOverlappingClusters(
    groups.filter((group) => group.length >= MIN_CLUSTER_PIN_COUNT).map(createCluster),
    CLUSTER_DIAMETER / getWorldSize(zoom),
  );

  const createPinMarker = (pin: Pin, size: PinSize): PinMarker => {
    const { x, y } = toScreenPoint(pin, viewport);
    return { kind: 'pin', key: pin.peak.id, x, y, pin, size };
  };
  const createClusterMarker = (cluster: Cluster): ClusterMarker => ({
    kind: 'cluster',
    key: `cluster/${cluster.pins[0]?.peak.id}/${cluster.pins.length}`,
    ...toScreenPoint(cluster, viewport),
    cluster,
    climbedCount: countClimbedPins(cluster.pins),
  });
  const size = choosePinSize(zoom, singlePins.length);
  const pinMarkers = singlePins
    .sort((a, b) => a.peak.heightM - b.peak.heightM)
    .map((pin) => createPinMarker(pin, size));
  return [
    ...pinMarkers.filter(({ pin }) => pin.climbedOn === null),
    ...pinMarkers.filter(({ pin }) => pin.climbedOn !== null),
    ...clusters.map(createClusterMarker),
    ...(selectedPin ? [createPinMarker(selectedPin, 'selected')] : []),
  ];
}

/** Returns the marker nearest to `point` within `MAX_TAP_DISTANCE`. A badge hides what it covers. */
export function findNearestMarker(markers: readonly Marker[], point: ScreenPoint): Marker | null {
  let nearestMarker: Marker | null = null;
  let nearestDistance = MAX_TAP_DISTANCE;
  for (const marker of markers) {
    const distance = Math.hypot(marker.x - point.x, marker.y - point.y);
    if (marker.kind === 'cluster' && distance <= CLUSTER_DIAMETER / 2) return marker;
    if (distance <= nearestDistance) {
      nearestMarker = marker;
      nearestDistance = distance;
    }
  }
  return nearestMarker;
}

export function isOnScreen({ x, y }: ScreenPoint, { width, height }: Viewport): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}
