import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type { TileMapProps } from '@/services/map/tileMap';

/** Returns a stand-in for the platform's map that draws nothing but has a button for each marker. */
export function createFakeTileMap({ doTilesLoad = true } = {}) {
  return function FakeTileMap(props: TileMapProps) {
    const { cameraMove, markers, getMarkerLabel, onCameraChange, onMarkerPress, onTilesLoad } =
      props;

    useEffect(() => {
      if (doTilesLoad) onTilesLoad();
    }, [onTilesLoad]);
    useEffect(() => {
      if (cameraMove) onCameraChange(cameraMove.camera);
    }, [cameraMove, onCameraChange]);

    return (
      <View testID="tile-map">
        {markers.map((marker) => (
          <Pressable
            key={marker.key}
            role="button"
            aria-label={getMarkerLabel(marker)}
            onPress={() => onMarkerPress(marker)}
          />
        ))}
      </View>
    );
  };
}
