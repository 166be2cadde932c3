import { groupPinsByCell } from './clusters';
import type { Pin } from './pins';
import { calculateBounds, type WorldBounds } from './projection';

/** Pins that lie together, such as all those in Scotland or in the Alps. */
export interface PinRegion {
  pins: Pin[];
  bounds: WorldBounds;
}

/** Cells on each side of the world. One cell spans 2.8 degrees of longitude. */
const GRID_SIZE = 128;
const NEIGHBOR_OFFSETS = [-GRID_SIZE, 0, GRID_SIZE].flatMap((row) => [row - 1, row, row + 1]);

/** Partitions `pins` into the connected groups of occupied grid cells. */
export function groupPinsByRegion(pins: readonly Pin[]): PinRegion[] {
  const pinsByCell = groupPinsByCell(pins, 1 / GRID_SIZE);

  function removeConnectedPins(cell: number): Pin[] {
    const cellPins = pinsByCell.get(cell);
    if (!cellPins) return [];
    pinsByCell.delete(cell);
    return cellPins.concat(...NEIGHBOR_OFFSETS.map((offset) => removeConnectedPins(cell + offset)));
  }

  return [...pinsByCell.keys()]
    .map(removeConnectedPins)
    .filter((regionPins) => regionPins.length > 0)
    .map((regionPins) => ({ pins: regionPins, bounds: calculateBounds(regionPins) }));
}
