import { useCallback, useMemo } from 'react';

import {
  fitCamera,
  MAX_FIT_ZOOM,
  MAX_ZOOM,
  panCamera,
  revealPoint,
  toScreenPoint,
  zoomCamera,
} from '@/domain/map/camera';
import type { Cluster } from '@/domain/map/clusters';
import { isOnScreen } from '@/domain/map/markers';
import type { Pin } from '@/domain/map/pins';

import { useMapCamera } from './useMapCamera';
import { useMapFrame } from './useMapFrame';
import type { MapPins } from './useMapPins';

const PAN_STEP_RATIO = 0.28;

export type MapViewControls = ReturnType<typeof useMapViewControls>;

/** The viewport and every way of moving it other than a gesture. */
export function useMapViewControls({ pins, link, selectedPin }: MapPins) {
  const { size, insets, cardInsets, onLayout, onFilterBarLayout } = useMapFrame();
  const currentInsets = selectedPin ? cardInsets : insets;

  const { x, y, zoom } = useMemo(() => {
    const linkedPin = pins.find((pin) => pin.peak.id === link?.peakId);
    return linkedPin ? fitCamera([linkedPin], size, cardInsets) : fitCamera(pins, size, insets);
  }, [pins, link, size, insets, cardInsets]);
  // A new object only for a new framing or link, so that logging an ascent leaves the map still.
  const home = useMemo(() => ({ camera: { x, y, zoom }, link }), [x, y, zoom, link]);
  const { viewport, targetCamera, cameraMove, moveCamera, onCameraChange } = useMapCamera(
    home.camera,
    size,
  );

  const revealPin = useCallback(
    (pin: Pin) => {
      const camera = revealPoint(pin, viewport, cardInsets);
      if (camera !== viewport.camera) moveCamera(camera);
    },
    [viewport, cardInsets, moveCamera],
  );
  const expandCluster = useCallback(
    (cluster: Cluster) => {
      const maxZoom = Math.max(MAX_FIT_ZOOM, Math.min(MAX_ZOOM, viewport.camera.zoom + 2));
      moveCamera(fitCamera(cluster.pins, size, insets, maxZoom));
    },
    [size, insets, viewport, moveCamera],
  );

  return {
    size,
    currentInsets,
    viewport,
    cameraMove,
    onLayout,
    onFilterBarLayout,
    onCameraChange,
    revealPin,
    expandCluster,
    fitPins: () => moveCamera(fitCamera(pins, size, currentInsets)),
    focusPin: (pin: Pin) => moveCamera(fitCamera([pin], size, cardInsets), { canAnimate: false }),
    /** Zooms about the selected pin while it is on screen, else about the centre. */
    zoomBy(zoomDelta: number): void {
      const targetViewport = { camera: targetCamera, ...size };
      const pinPoint = selectedPin && toScreenPoint(selectedPin, targetViewport);
      const center = { x: size.width / 2, y: size.height / 2 };
      const focus = pinPoint && isOnScreen(pinPoint, targetViewport) ? pinPoint : center;
      moveCamera(zoomCamera(targetViewport, zoomDelta, focus));
    },
    /** Moves the view one step: a positive `stepX` is east and a positive `stepY` is south. */
    panBy(stepX: number, stepY: number): void {
      moveCamera(
        panCamera(
          targetCamera,
          -stepX * PAN_STEP_RATIO * size.width,
          -stepY * PAN_STEP_RATIO * size.height,
        ),
      );
    },
  };
}
