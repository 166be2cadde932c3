import { getDrawnBounds, getWorldSize, type Viewport } from './camera';
import { doBoundsIntersect, type WorldBounds } from './projection';

/** One square of a quadtree over the world, which has `2 ** depth` squares on each side. */
export interface TileAddress {
  depth: number;
  column: number;
  row: number;
}

/** SVG path data by layer. `land` and `lakes` are areas, and the others are lines. */
export interface TilePaths {
  land: string;
  lakes: string;
  rivers: string;
  countryBorders: string;
  stateBorders: string;
  countyBorders: string;
}

/** The tiles whose zoom range includes a given zoom never overlap. Open sea has no tile. */
export interface OutlineTile extends TileAddress, TilePaths {
  minZoom: number;
  /** Exclusive. */
  maxZoom: number;
  /** The side of the tile in path units. */
  extent: number;
}

export interface PositionedTile {
  key: string;
  tile: OutlineTile;
  /** The screen position of the tile's origin. */
  x: number;
  y: number;
  /** Screen pixels per path unit. */
  scale: number;
}

export function getTileBounds({ depth, column, row }: TileAddress): WorldBounds {
  const side = 2 ** -depth;
  return {
    minX: column * side,
    minY: row * side,
    maxX: (column + 1) * side,
    maxY: (row + 1) * side,
  };
}

/** Positions the tiles that `viewport` draws, once for each copy of the world that it reaches. */
export function positionTiles(tiles: readonly OutlineTile[], viewport: Viewport): PositionedTile[] {
  const { camera, width, height } = viewport;
  const worldSize = getWorldSize(camera.zoom);
  const drawn = getDrawnBounds(viewport);
  const zoomTiles = tiles.filter(
    (tile) => tile.minZoom <= camera.zoom && camera.zoom < tile.maxZoom,
  );

  const positionedTiles: PositionedTile[] = [];
  for (let worldIndex = Math.floor(drawn.minX); worldIndex < drawn.maxX; worldIndex++) {
    const area = { ...drawn, minX: drawn.minX - worldIndex, maxX: drawn.maxX - worldIndex };
    for (const tile of zoomTiles) {
      const bounds = getTileBounds(tile);
      if (!doBoundsIntersect(bounds, area)) continue;
      positionedTiles.push({
        key: `${worldIndex}/${tile.depth}/${tile.column}/${tile.row}`,
        tile,
        x: width / 2 + (bounds.minX + worldIndex - camera.x) * worldSize,
        y: height / 2 + (bounds.minY - camera.y) * worldSize,
        scale: worldSize / 2 ** tile.depth / tile.extent,
      });
    }
  }
  return positionedTiles;
}
