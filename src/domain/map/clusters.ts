import type { Pin } from './pins';
import type { WorldPoint } from './projection';

/** Pins shown as one count badge, positioned at their centroid. */
export interface Cluster extends WorldPoint {
  pins: Pin[];
}

export function createCluster(pins: Pin[]): Cluster {
  let sumX = 0;
  let sumY = 0;
  for (const pin of pins) {
    sumX += pin.x;
    sumY += pin.y;
  }
  return { x: sumX / pins.length, y: sumY / pins.length, pins };
}

/** Groups `pins` by a grid that is fixed to the world, so that panning keeps the same groups. */
export function groupPinsByCell(pins: readonly Pin[], cellSize: number): Map<number, Pin[]> {
  const columnCount = Math.ceil(1 / cellSize);
  const pinsByCell = new Map<number, Pin[]>();
  for (const pin of pins) {
    const cell = Math.floor(pin.y / cellSize) * columnCount + Math.floor(pin.x / cellSize);
    const cellPins = pinsByCell.get(cell);
    if (cellPins) cellPins.push(pin);
    else pinsByCell.set(cell, [pin]);
  }
  return pinsByCell;
}

/** Merges `clusters` until every two are at least `minDistance` apart on one axis. */
export function mergeOverlappingClusters(
  clusters: readonly Cluster[],
  minDistance: number,
): Cluster[] {
  const separateClusters: Cluster[] = [];

  function insertCluster(cluster: Cluster): void {
    const overlapIndex = separateClusters.findIndex(
      ({ x, y }) => Math.abs(x - cluster.x) < minDistance && Math.abs(y - cluster.y) < minDistance,
    );
    const [overlapping] = overlapIndex === -1 ? [] : separateClusters.splice(overlapIndex, 1);
    if (overlapping) insertCluster(createCluster(overlapping.pins.concat(cluster.pins)));
    else separateClusters.push(cluster);
  }

  clusters.forEach(insertCluster);
  return separateClusters;
}
