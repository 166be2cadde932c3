export const TILE_TIMEOUT_MS = 10_000;

export interface MapConditions {
  /** False on Android without a Google Maps key. */
  hasTileMap: boolean;
  isOnline: boolean;
  isScreenReaderEnabled: boolean;
  haveTilesFailed: boolean;
}

export type MapKind = 'tiles' | 'outline';

/** Tile map markers are not reliably announced, so a screen reader gets the outline map. */
export function chooseMapKind(conditions: MapConditions): MapKind {
  const { hasTileMap, isOnline, isScreenReaderEnabled, haveTilesFailed } = conditions;
  return hasTileMap && isOnline && !isScreenReaderEnabled && !haveTilesFailed ? 'tiles' : 'outline';
}
