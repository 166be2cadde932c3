import { useCallback, useMemo } from 'react';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { toScreenPoint } from '@/domain/map/camera';
import { findNearestMarker, layOutMarkers, type Marker } from '@/domain/map/markers';
import { groupPinsByRegion } from '@/domain/map/pinRegions';
import type { WorldPoint } from '@/domain/map/projection';
import type { MapKindState } from '@/hooks/map/useMapKind';
import type { MapPins } from '@/hooks/map/useMapPins';
import type { MapViewControls } from '@/hooks/map/useMapViewControls';
import { useMarkerLabel } from '@/hooks/map/useMarkerLabel';
import type { MapSurfaceProps } from '@/services/map/tileMap';

import { OutlineMap } from './outline/OutlineMap';
import { TimedTileMap } from './TimedTileMap';

interface MapSurfaceInputs {
  mapKind: MapKindState;
  mapPins: MapPins;
  viewControls: MapViewControls;
}

/** Lays out the markers and hands them to the tile map or the outline map. */
export function MapSurface({ mapKind, mapPins, viewControls }: MapSurfaceInputs) {
  const { pins, selectedPin, selectPeak } = mapPins;
  const { size, viewport, cameraMove, onCameraChange, revealPin, expandCluster } = viewControls;
  const getMarkerLabel = useMarkerLabel();
  const regions = useMemo(() => groupPinsByRegion(pins), [pins]);
  const markers = useMemo(
    () => layOutMarkers(regions, viewport, selectedPin),
    [regions, viewport, selectedPin],
  );

  const onMarkerPress = useCallback(
    (marker: Marker) => {
      if (marker.kind === 'cluster') return expandCluster(marker.cluster);
      playSelectionHaptic();
      selectPeak(marker.pin.peak.id);
      revealPin(marker.pin);
    },
    [expandCluster, revealPin, selectPeak],
  );
  const onMapPress = useCallback(
    (point: WorldPoint) => {
      const marker = findNearestMarker(markers, toScreenPoint(point, viewport));
      if (marker) onMarkerPress(marker);
      else selectPeak(null);
    },
    [markers, viewport, onMarkerPress, selectPeak],
  );

  const surfaceProps: MapSurfaceProps = {
    size,
    camera: viewport.camera,
    cameraMove,
    markers,
    getMarkerLabel,
    onCameraChange,
    onMarkerPress,
    onMapPress,
  };
  return mapKind.kind === 'tiles' ? (
    <TimedTileMap {...surfaceProps} onTimeout={mapKind.onTilesFail} />
  ) : (
    <OutlineMap {...surfaceProps} insets={viewControls.currentInsets} />
  );
}
