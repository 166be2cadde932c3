// Usage: npx tsx scripts/map/buildOutlines.ts
// Cuts the source shapes into the quadtree of SVG paths that the outline map draws.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { BUILT_IN_LISTS, indexPeaks, resolvePeaks } from '@/domain/catalog/catalog';
import { fitCamera, getWorldSize, MAX_ZOOM } from '@/domain/map/camera';
import {
  getTileBounds,
  type OutlineTile,
  type TileAddress,
  type TilePaths,
} from '@/domain/map/outlineTiles';
import {
  calculateBounds,
  doBoundsIntersect,
  projectCoordinates,
  type WorldBounds,
  type WorldPoint,
} from '@/domain/map/projection';

import {
  calculateSignedArea,
  clipShapes,
  createShape,
  encodeSubpath,
  type Shape,
  simplifyPoints,
  smoothRing,
} from './geometry';
import { installSources, type Layers, readDetailLayers, readWorldLayers } from './sources';

interface Level {
  minZoom: number;
  maxZoom: number;
  /** The zoom at which one path unit is one pixel. */
  gridZoom: number;
  /** Returns the greatest error allowed at `point`, in world units. */
  getTolerance: (point: WorldPoint) => number;
}

const OUTPUT_PATH = join(__dirname, '../../assets/map/outlines.tiles');
const PHONE_SIZE = { width: 390, height: 760 };
const PHONE_INSETS = { top: 100, bottom: 60, horizontal: 30 };
const COUNTRY_DEPTH = 3;
const DETAIL_DEPTH = 7;
const DETAIL_MIN_ZOOM = 6;
const LIST_MARGIN_PIXELS = 230;
const PEAK_MARGIN_PIXELS = 40;
/** Islands and lakes smaller than this many squares of the tolerance are omitted. */
const MIN_RING_AREA = 40;
/** Tiles overlap by this many pixels at their `minZoom`, so that land covers the cut edges. */
const OVERLAP_PIXELS = 3;

const getPixelSize = (zoom: number) => 1 / getWorldSize(zoom);

function expandBounds({ minX, minY, maxX, maxY }: WorldBounds, margin: number): WorldBounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

const peaksById = indexPeaks();
/** Each list's bounds, and the size of a pixel when the list fills a phone's screen. */
const listAreas = BUILT_IN_LISTS.map(({ peakIds }) => {
  const points = resolvePeaks(peakIds, peaksById).map(projectCoordinates);
  const { zoom } = fitCamera(points, PHONE_SIZE, PHONE_INSETS);
  const pixelSize = getPixelSize(Math.max(zoom, DETAIL_MIN_ZOOM));
  const bounds = calculateBounds(points);
  // A list that spans a country needs detail only around each of its peaks.
  const detailAreas =
    zoom < DETAIL_MIN_ZOOM
      ? points.map((point) =>
          expandBounds(calculateBounds([point]), PEAK_MARGIN_PIXELS * pixelSize),
        )
      : [expandBounds(bounds, LIST_MARGIN_PIXELS * pixelSize)];
  return { bounds, pixelSize, detailAreas };
});

/** Returns a fraction of a pixel inside a list's bounds, growing with the distance from them. */
function getDetailTolerance({ x, y }: WorldPoint): number {
  const tolerances = listAreas.map(({ bounds, pixelSize }) => {
    const distance = Math.max(
      0,
      bounds.minX - x,
      x - bounds.maxX,
      bounds.minY - y,
      y - bounds.maxY,
    );
    return pixelSize / 6 + distance / 700;
  });
  return Math.min(...tolerances);
}

const WORLD_LEVEL: Level = {
  minZoom: 0,
  maxZoom: 3,
  gridZoom: 4,
  getTolerance: () => getPixelSize(3) * 0.7,
};
const COUNTRY_LEVEL: Level = {
  minZoom: 3,
  maxZoom: MAX_ZOOM + 1,
  gridZoom: 7,
  getTolerance: () => getPixelSize(6),
};
const SURROUNDING_LEVEL: Level = { ...COUNTRY_LEVEL, minZoom: DETAIL_MIN_ZOOM };
const DETAIL_LEVEL: Level = {
  ...SURROUNDING_LEVEL,
  gridZoom: 12,
  getTolerance: getDetailTolerance,
};

function createTile(address: TileAddress, layers: Layers, level: Level): OutlineTile[] {
  const { minZoom, maxZoom, gridZoom, getTolerance } = level;
  const bounds = getTileBounds(address);
  const clipBounds = expandBounds(bounds, OVERLAP_PIXELS * getPixelSize(minZoom));
  const extent = getWorldSize(gridZoom - address.depth);

  const encodeLines = (layerName: keyof TilePaths) =>
    clipShapes(layers[layerName], clipBounds, 'line')
      .map(({ points }) => encodeSubpath(simplifyPoints(points, getTolerance), bounds, extent))
      .join('');
  const isLargeEnough = (ring: WorldPoint[]) => {
    const area = Math.abs(calculateSignedArea(ring));
    return ring.some((point) => area >= MIN_RING_AREA * getTolerance(point) ** 2);
  };
  const encodeAreas = (layerName: keyof TilePaths) =>
    clipShapes(layers[layerName], clipBounds, 'ring')
      .map(({ points }) => simplifyPoints(points, getTolerance))
      .filter(isLargeEnough)
      .map((ring) => `${encodeSubpath(ring, bounds, extent)}z`)
      .join('');
  const paths: TilePaths = {
    land: encodeAreas('land'),
    lakes: encodeAreas('lakes'),
    rivers: encodeLines('rivers'),
    countryBorders: encodeLines('countryBorders'),
    stateBorders: encodeLines('stateBorders'),
    countyBorders: encodeLines('countyBorders'),
  };
  return paths.land === '' ? [] : [{ ...address, minZoom, maxZoom, extent, ...paths }];
}

function listDescendants({ depth, column, row }: TileAddress, levelCount: number): TileAddress[] {
  const sideCount = 2 ** levelCount;
  return Array.from({ length: sideCount ** 2 }, (_, index) => ({
    depth: depth + levelCount,
    column: column * sideCount + (index % sideCount),
    row: row * sideCount + Math.floor(index / sideCount),
  }));
}

function hasDetail(address: TileAddress): boolean {
  const bounds = getTileBounds(address);
  return listAreas.some(({ detailAreas }) =>
    detailAreas.some((area) => doBoundsIntersect(area, bounds)),
  );
}

installSources();
const worldLayers = readWorldLayers();
const detailLayers = readDetailLayers(worldLayers);

/** The detailed shorelines have a point every few hundred metres, which looks angular close up. */
function createSmoothTile(address: TileAddress): OutlineTile[] {
  const maxCut = getPixelSize(DETAIL_MIN_ZOOM + 1);
  const clipBounds = expandBounds(getTileBounds(address), 20 * maxCut);
  const smoothAreas = (shapes: Shape[]) =>
    clipShapes(shapes, clipBounds, 'ring').map(({ points }) =>
      createShape(smoothRing(smoothRing(points, maxCut), maxCut)),
    );
  return createTile(
    address,
    {
      ...detailLayers,
      land: smoothAreas(detailLayers.land),
      lakes: smoothAreas(detailLayers.lakes),
    },
    DETAIL_LEVEL,
  );
}

/** Subdivides `address` down to `DETAIL_DEPTH` near the lists, and leaves the rest coarse. */
function createDetailTiles(address: TileAddress): OutlineTile[] {
  if (!hasDetail(address)) return createTile(address, worldLayers, SURROUNDING_LEVEL);
  if (address.depth === DETAIL_DEPTH) return createSmoothTile(address);
  return listDescendants(address, 1).flatMap(createDetailTiles);
}

function createCountryTiles(address: TileAddress): OutlineTile[] {
  if (!hasDetail(address)) return createTile(address, worldLayers, COUNTRY_LEVEL);
  return [
    ...createTile(address, worldLayers, { ...COUNTRY_LEVEL, maxZoom: DETAIL_MIN_ZOOM }),
    ...createDetailTiles(address),
  ];
}

const rootAddress = { depth: 0, column: 0, row: 0 };
const tiles = [
  ...createTile(rootAddress, { ...worldLayers, rivers: [], stateBorders: [] }, WORLD_LEVEL),
  ...listDescendants(rootAddress, COUNTRY_DEPTH).flatMap(createCountryTiles),
];
const json = `[\n${tiles.map((tile) => JSON.stringify(tile)).join(',\n')}\n]\n`;
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${tiles.length} tiles, ${json.length} bytes, to ${OUTPUT_PATH}`);
