import { useCallback, useState } from 'react';

import { chooseMapKind } from '@/domain/map/mapKind';

import { useIsOnline, useIsScreenReaderEnabled } from '../device';
import { useServices } from '../runtime';
import { useFocusedValue } from '../useFocusedValue';

export type MapKindState = ReturnType<typeof useMapKind>;

/** Chooses between the tile map and the outline map. A new connection retries failed tiles. */
export function useMapKind() {
  const { TileMap } = useServices();
  const isOnline = useFocusedValue(useIsOnline());
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [haveTilesFailed, setHaveTilesFailed] = useState(false);
  if (!isOnline && haveTilesFailed) setHaveTilesFailed(false);

  return {
    kind: chooseMapKind({
      hasTileMap: TileMap !== null,
      isOnline,
      isScreenReaderEnabled,
      haveTilesFailed,
    }),
    isOnline,
    haveTilesFailed,
    onTilesFail: useCallback(() => setHaveTilesFailed(true), []),
    retryTiles: () => setHaveTilesFailed(false),
  };
}
