import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { usePlatform } from '@/contexts/PlatformContext';
import type { Point } from '@/domain/viewer/camera';
import type { DragKind } from '@/domain/viewer/CameraRig';
import type { Viewport } from '@/renderer/Viewport';
import { createMeasureGesture } from '../review/createMeasureGesture';
import { DOUBLE_TAP_DISTANCE_POINTS, DRAG_THRESHOLD_POINTS } from './gestureThresholds';
import { useScene, useViewerSession } from './useViewerSession';

export const DOUBLE_TAP_DELAY_MS = 280;
const LONG_PRESS_MS = 450;
/** Fingers that have zoomed by more than this fraction do not fling: they rarely leave the screen together. */
const MAX_FLING_ZOOM = 0.1;
const NO_VELOCITY = { x: 0, y: 0 };

/** Returns the gestures of the 3D canvas. They run on the JavaScript thread, which owns the GL context. */
export function useCanvasGesture(onLongPress: (point: Point) => void): ComposedGesture {
  const session = useViewerSession();
  const { triggerHaptic } = usePlatform();
  const isMeasuring = useScene(scene => scene.activeTool === 'measure');
  return useMemo(() => {
    if (isMeasuring) {
      const measure = createMeasureGesture(session.measureSession, () => triggerHaptic('selection'));
      return Gesture.Race(createCameraGesture(session.viewport), measure);
    }
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDuration(LONG_PRESS_MS)
      .onStart(({ x, y }) => session.selectAt({ x, y }) && triggerHaptic('selection'));
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(DOUBLE_TAP_DISTANCE_POINTS)
      .onStart(({ x, y }) => session.frameAt({ x, y }));
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .minDuration(LONG_PRESS_MS)
      .onStart(({ x, y, numberOfPointers }) => numberOfPointers === 1 && onLongPress({ x, y }));
    return Gesture.Race(createCameraGesture(session.viewport), longPress, Gesture.Simultaneous(tap, doubleTap));
  }, [session, triggerHaptic, onLongPress, isMeasuring]);
}

/** One finger orbits. Once a second has landed, the gesture pans and zooms until all fingers have lifted. */
function createCameraGesture(viewport: Viewport): ComposedGesture {
  // One object, because the worklets Babel plugin gives each gesture callback a copy of the variables that it captures.
  const state = { activeKind: null as DragKind | null, touchDownPoint: { x: 0, y: 0 }, totalMagnification: 1 };

  function beginDrag(kind: DragKind, point: Point): DragKind {
    if (state.activeKind !== 'pan' && state.activeKind !== kind) {
      state.activeKind = kind;
      viewport.beginDrag(kind, point);
    }
    return state.activeKind;
  }

  function endDrag(velocity: Point): void {
    if (state.activeKind) {
      viewport.endDrag(
        state.activeKind,
        Math.abs(state.totalMagnification - 1) < MAX_FLING_ZOOM ? velocity : NO_VELOCITY,
      );
    }
    state.activeKind = null;
    state.totalMagnification = 1;
  }

  const drag = Gesture.Pan()
    .withTestId('camera-drag')
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_POINTS)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      state.touchDownPoint = { x, y };
      viewport.rig.stopInertia();
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      const kind =
        numberOfPointers > 1
          ? beginDrag('pan', { x: x - changeX, y: y - changeY })
          : beginDrag('orbit', state.touchDownPoint);
      viewport.rig.applyDrag(kind, { x: changeX, y: changeY });
    })
    .onFinalize(({ velocityX, velocityY }, success) => endDrag(success ? { x: velocityX, y: velocityY } : NO_VELOCITY));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX, focalY, scaleChange }) => {
      beginDrag('pan', { x: focalX, y: focalY });
      state.totalMagnification *= scaleChange;
      viewport.rig.applyZoom(scaleChange);
    });

  return Gesture.Simultaneous(drag, pinch);
}
