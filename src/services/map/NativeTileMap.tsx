import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, Marker as NativeMarker } from 'react-native-maps';

import type { Marker } from '@/domain/map/markers';
import { projectCoordinates, unprojectPoint } from '@/domain/map/projection';

import { convertCameraToRegion, convertRegionToCamera } from './mapRegion';
import { getMarkerImage } from './markerImages';
import type { TileMapProps } from './tileMap';

const MOVE_DURATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function getMarkerCoordinate(marker: Marker) {
  const { lat, lon } = marker.kind === 'pin' ? marker.pin.peak : unprojectPoint(marker.cluster);
  return { latitude: lat, longitude: lon };
}

function getZIndex(marker: Marker): number {
  if (marker.kind === 'cluster') return 2;
  if (marker.size === 'selected') return 3;
  return marker.pin.climbedOn === null ? 0 : 1;
}

/** Apple Maps on iOS and Google Maps on Android, as a view only: no location and no directions. */
export function NativeTileMap(props: TileMapProps) {
  const { size, camera, cameraMove, markers, colorScheme, getMarkerLabel } = props;
  const { onCameraChange, onMarkerPress, onMapPress, onTilesLoad } = props;
  const mapRef = useRef<MapView>(null);
  const handledMoveRef = useRef(cameraMove);
  const [initialRegion] = useState(() => convertCameraToRegion(camera, size));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !cameraMove || cameraMove === handledMoveRef.current) return;
    handledMoveRef.current = cameraMove;
    const durationMs = cameraMove.isAnimated ? MOVE_DURATION_MS : 0;
    mapRef.current?.animateToRegion(convertCameraToRegion(cameraMove.camera, size), durationMs);
  }, [isReady, cameraMove, size]);

  function handleReady() {
    setIsReady(true);
    // Apple Maps has no event for drawn tiles.
    if (Platform.OS === 'ios') onTilesLoad();
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action === 'marker-press') return;
    onMapPress(projectCoordinates({ lat: coordinate.latitude, lon: coordinate.longitude }));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'android' ? 'terrain' : 'mutedStandard'}
      userInterfaceStyle={colorScheme}
      toolbarEnabled={false}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onMapLoaded={onTilesLoad}
      onPress={handlePress}
      onRegionChangeComplete={(region) => onCameraChange(convertRegionToCamera(region, size))}
    >
      {markers.map((marker) => (
        // Markers with child views are slow and get clipped on Android, so each is an image.
        <NativeMarker
          key={marker.key}
          coordinate={getMarkerCoordinate(marker)}
          image={getMarkerImage(marker)}
          anchor={CENTER_ANCHOR}
          zIndex={getZIndex(marker)}
          title={getMarkerLabel(marker)}
          accessibilityLabel={getMarkerLabel(marker)}
          tracksViewChanges={false}
          stopPropagation
          onPress={() => onMarkerPress(marker)}
        />
      ))}
    </MapView>
  );
}
