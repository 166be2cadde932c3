import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useState } from 'react';

import { TILE_TIMEOUT_MS } from '@/domain/map/mapKind';
import { useServices } from '@/hooks/runtime';
import type { MapSurfaceProps } from '@/services/map/tileMap';
import { useActiveScheme } from '@/theme/colors';

/** The platform's map. No map SDK reports failed tiles, so `onTimeout` is called when none load. */
export const TimedTileMap = memo(function TimedTileMap({
  onTimeout,
  ...surfaceProps
}: MapSurfaceProps & { onTimeout: () => void }) {
  const { TileMap } = useServices();
  const colorScheme = useActiveScheme();
  const [haveTilesLoaded, setHaveTilesLoaded] = useState(false);
  const onTilesLoad = useCallback(() => setHaveTilesLoaded(true), []);

  useFocusEffect(
    useCallback(() => {
      if (haveTilesLoaded) return;
      const timeoutId = setTimeout(onTimeout, TILE_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }, [haveTilesLoaded, onTimeout]),
  );

  return (
    TileMap && <TileMap {...surfaceProps} colorScheme={colorScheme} onTilesLoad={onTilesLoad} />
  );
});
