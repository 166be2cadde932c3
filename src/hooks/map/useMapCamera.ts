import { useCallback, useMemo, useState } from 'react';

import {
  calculateCameraDistance,
  type Camera,
  isRedrawNeeded,
  type Size,
  type Viewport,
} from '@/domain/map/camera';
import type { CameraMove } from '@/services/map/tileMap';

import { useIsReduceMotionEnabled } from '../device';

/** A longer move jumps, because an animation would cross map that is not drawn. */
const MAX_ANIMATED_DISTANCE = 2.5;

interface CameraState {
  /** The camera that the map is drawn for. */
  camera: Camera;
  /** Where the map will rest, so that quick presses of a button add up. */
  targetCamera: Camera;
  cameraMove: CameraMove | null;
}

function areCamerasEqual(a: Camera, b: Camera): boolean {
  return a.x === b.x && a.y === b.y && a.zoom === b.zoom;
}

/** Holds the camera of either map. It jumps to `homeCamera` whenever that is a new object. */
export function useMapCamera(homeCamera: Camera, size: Size) {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [appliedHomeCamera, setAppliedHomeCamera] = useState(homeCamera);
  const [{ camera, targetCamera, cameraMove }, setState] = useState<CameraState>({
    camera: homeCamera,
    targetCamera: homeCamera,
    cameraMove: null,
  });
  const viewport: Viewport = useMemo(() => ({ camera, ...size }), [camera, size]);

  const moveCamera = useCallback(
    (nextCamera: Camera, { canAnimate = !isReduceMotionEnabled } = {}) => {
      const isAnimated =
        canAnimate && calculateCameraDistance(nextCamera, viewport) <= MAX_ANIMATED_DISTANCE;
      // A drawing that covers the whole animation is made before it; any other, after it.
      const isDrawnFirst = !isAnimated || !isRedrawNeeded(nextCamera, viewport);
      setState({
        camera: isDrawnFirst ? nextCamera : viewport.camera,
        targetCamera: nextCamera,
        cameraMove: { camera: nextCamera, isAnimated },
      });
    },
    [viewport, isReduceMotionEnabled],
  );

  if (homeCamera !== appliedHomeCamera) {
    setAppliedHomeCamera(homeCamera);
    moveCamera(homeCamera, { canAnimate: false });
  }

  const onCameraChange = useCallback((nextCamera: Camera) => {
    setState((state) =>
      areCamerasEqual(state.camera, nextCamera)
        ? state
        : { ...state, camera: nextCamera, targetCamera: nextCamera },
    );
  }, []);

  return { viewport, targetCamera, cameraMove, moveCamera, onCameraChange };
}
