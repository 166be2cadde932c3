import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isRedrawNeeded, panCamera, toWorldPoint, zoomCamera } from '@/domain/map/camera';
import { useIsReduceMotionEnabled } from '@/hooks/device';
import type { MapSurfaceProps } from '@/services/map/tileMap';

const MOVE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const FLING_TIMING = { duration: 480, easing: Easing.out(Easing.cubic) };
/** With the cubic easing of `FLING_TIMING`, this distance starts at the finger's own speed. */
const FLING_SECONDS = 0.16;
const MAX_TAP_MOVEMENT = 8;

type GestureOptions = Pick<
  MapSurfaceProps,
  'size' | 'camera' | 'cameraMove' | 'onCameraChange' | 'onMapPress'
>;

/**
 * Moves `liveCamera` on the UI thread. React hears of it, through `onCameraChange`, only when a
 * movement ends or leaves the area that is drawn for `camera`.
 */
export function useOutlineGestures({
  size,
  camera,
  cameraMove,
  onCameraChange,
  onMapPress,
}: GestureOptions) {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const liveCamera = useSharedValue(camera);
  const handledMoveRef = useRef(cameraMove);
  const { width, height } = size;

  useEffect(() => {
    if (!cameraMove || cameraMove === handledMoveRef.current) return;
    handledMoveRef.current = cameraMove;
    const { x, y, zoom } = cameraMove.camera;
    // The copy of the target that is nearest, so that no animation travels around the world.
    const targetCamera = { x: x + Math.round(liveCamera.get().x - x), y, zoom };
    const reportTarget = (isFinished?: boolean) => {
      'worklet';
      if (isFinished) scheduleOnRN(onCameraChange, targetCamera);
    };
    liveCamera.set(
      cameraMove.isAnimated ? withTiming(targetCamera, MOVE_TIMING, reportTarget) : targetCamera,
    );
  }, [cameraMove, liveCamera, onCameraChange]);

  useAnimatedReaction(
    () => (isRedrawNeeded(camera, { camera: liveCamera.get(), width, height }) ? camera : null),
    (staleCamera, previousStaleCamera) => {
      // One request for each drawing, however many frames React takes to replace it.
      if (staleCamera && staleCamera !== previousStaleCamera)
        scheduleOnRN(onCameraChange, liveCamera.get());
    },
  );

  const gesture = useMemo(() => {
    const reportCamera = (isFinished?: boolean) => {
      'worklet';
      if (isFinished) scheduleOnRN(onCameraChange, liveCamera.get());
    };
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        liveCamera.set(panCamera(liveCamera.get(), changeX, changeY)),
      )
      .onEnd(({ velocityX, velocityY }) => {
        if (isReduceMotionEnabled) return reportCamera(true);
        const restingCamera = panCamera(
          liveCamera.get(),
          velocityX * FLING_SECONDS,
          velocityY * FLING_SECONDS,
        );
        liveCamera.set(withTiming({ ...restingCamera }, FLING_TIMING, reportCamera));
      });
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        const viewport = { camera: liveCamera.get(), width, height };
        liveCamera.set(zoomCamera(viewport, Math.log2(scaleChange), { x: focalX, y: focalY }));
      })
      .onEnd(() => reportCamera(true));
    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAX_TAP_MOVEMENT)
      .onStart(({ x, y }) => {
        scheduleOnRN(
          onMapPress,
          toWorldPoint({ x, y }, { camera: liveCamera.get(), width, height }),
        );
      });
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [liveCamera, width, height, isReduceMotionEnabled, onCameraChange, onMapPress]);

  return { liveCamera, gesture };
}
