import type { AlternateSummit, Coordinates, Peak } from '../../catalog/types';
import {
  calculateDistanceM,
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../geography';

export const SUMMIT_RADIUS_M = 100;
export const NEAR_MISS_RADIUS_M = 300;

const CELLS_PER_DEGREE = 50;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const LATITUDE_MARGIN = NEAR_MISS_RADIUS_M / METRES_PER_LATITUDE_DEGREE;

interface GridEntry {
  peak: Peak;
  /** The peak's own position and its alternate summits. */
  positions: readonly Coordinates[];
}

/** Each cell lists the peaks within NEAR_MISS_RADIUS_M of it, so a point needs one look-up. */
export type SummitGrid = ReadonlyMap<number, readonly GridEntry[]>;

export interface NearbyPeak {
  peak: Peak;
  distanceM: number;
}

const getRow = (lat: number) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const getColumn = (lon: number) => Math.floor((lon + 180) * CELLS_PER_DEGREE);
// Columns wrap at the antimeridian.
const getCellKey = (row: number, column: number) =>
  row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);

function listCellKeys({ lat, lon }: Coordinates): number[] {
  const polewardLat = Math.min(90, Math.abs(lat) + LATITUDE_MARGIN);
  const longitudeMargin = Math.min(
    180,
    LATITUDE_MARGIN / Math.cos(polewardLat * RADIANS_PER_DEGREE),
  );
  const lastRow = getRow(lat + LATITUDE_MARGIN);
  const lastColumn = getColumn(lon + longitudeMargin);
  const cellKeys: number[] = [];
  for (let row = getRow(lat - LATITUDE_MARGIN); row <= lastRow; row++) {
    for (let column = getColumn(lon - longitudeMargin); column <= lastColumn; column++) {
      cellKeys.push(getCellKey(row, column));
    }
  }
  return cellKeys;
}

export function createSummitGrid(
  peaks: readonly Peak[],
  alternateSummits: readonly AlternateSummit[],
): SummitGrid {
  const alternatesByPeakId = new Map<string, Coordinates[]>();
  for (const summit of alternateSummits) {
    const alternates = alternatesByPeakId.get(summit.peakId) ?? [];
    alternatesByPeakId.set(summit.peakId, [...alternates, summit]);
  }

  const grid = new Map<number, GridEntry[]>();
  for (const peak of peaks) {
    const entry = { peak, positions: [peak, ...(alternatesByPeakId.get(peak.id) ?? [])] };
    for (const cellKey of entry.positions.flatMap(listCellKeys)) {
      const entries = grid.get(cellKey);
      if (!entries) grid.set(cellKey, [entry]);
      else if (!entries.includes(entry)) entries.push(entry);
    }
  }
  return grid;
}

/** Returns the peaks within NEAR_MISS_RADIUS_M of `point`. */
export function findNearbyPeaks(grid: SummitGrid, point: Coordinates): NearbyPeak[] {
  const nearbyPeaks: NearbyPeak[] = [];
  const entries = grid.get(getCellKey(getRow(point.lat), getColumn(point.lon)));
  if (!entries) return nearbyPeaks;
  for (const { peak, positions } of entries) {
    let distanceM = Infinity;
    for (const position of positions) {
      distanceM = Math.min(distanceM, calculateDistanceM(point, position));
    }
    if (distanceM <= NEAR_MISS_RADIUS_M) nearbyPeaks.push({ peak, distanceM });
  }
  return nearbyPeaks;
}
