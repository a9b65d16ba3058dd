import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Bounds, DrawingSheet } from '@/domain/drawing/sheet';
import {
  type CameraLimits,
  fitCamera,
  getCameraLimits,
  panCamera,
  type SheetCamera,
  zoomCamera,
} from '@/domain/drawing/sheetCamera';
import { getCenter, type Rectangle } from '@/domain/viewer/camera';
import { DOUBLE_TAP_DISTANCE_POINTS, DRAG_THRESHOLD_POINTS } from './gestureThresholds';

const MOVE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const FLING_TIMING = { duration: 540, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out that covers this many seconds of the release velocity starts at that velocity. */
const FLING_SECONDS = FLING_TIMING.duration / 3000;
/** In points per second. */
const MIN_FLING_SPEED = 250;
const DOUBLE_TAP_ZOOM = 3;

/** What the fingers have done since the first one landed. */
type TouchKind = 'tap' | 'pan' | 'pinch';

/**
 * Owns the camera of one sheet. Gestures and animations move liveCamera on the UI thread, without React.
 * settledCamera follows when the fingers lift or the motion ends, and is what the sheet is drawn with.
 * toolGesture, if given, takes the place of the double tap.
 */
export function useSheetCamera(sheet: DrawingSheet, stage: Rectangle, toolGesture: ComposedGesture | null) {
  const [settledCamera, setSettledCamera] = useState(() => fitCamera(sheet.fitBounds, stage));
  const liveCamera = useSharedValue(settledCamera);
  const touchKind = useSharedValue<TouchKind>('tap');
  const limits = useMemo(() => getCameraLimits(sheet, stage), [sheet, stage]);
  /** Null once the user has moved the camera. */
  const fittedBoundsRef = useRef<Bounds | null>(sheet.fitBounds);
  const stageRef = useRef(stage);

  /** Draws the destination first, so that no blank area comes into view on the way. */
  function moveTo(camera: SheetCamera): void {
    setSettledCamera(camera);
    liveCamera.set(withTiming(camera, MOVE_TIMING));
  }

  function fitTo(bounds: Bounds): void {
    fittedBoundsRef.current = bounds;
    moveTo(fitCamera(bounds, stage));
  }

  const followStage = useEffectEvent((previousStage: Rectangle) => {
    if (fittedBoundsRef.current) {
      fitTo(fittedBoundsRef.current);
    } else {
      const [previous, current] = [previousStage, stage].map(getCenter);
      moveTo(panCamera(settledCamera, { x: current.x - previous.x, y: current.y - previous.y }, limits));
    }
  });
  useEffect(() => {
    if (stageRef.current !== stage) {
      followStage(stageRef.current);
      stageRef.current = stage;
    }
  }, [stage]);

  const gesture = useMemo(
    () =>
      createSheetGesture(liveCamera, touchKind, limits, toolGesture, camera => {
        fittedBoundsRef.current = null;
        setSettledCamera(camera);
      }),
    [liveCamera, touchKind, limits, toolGesture],
  );
  return { liveCamera, settledCamera, gesture, fitTo };
}

function createSheetGesture(
  camera: SharedValue<SheetCamera>,
  touchKind: SharedValue<TouchKind>,
  limits: CameraLimits,
  toolGesture: ComposedGesture | null,
  onSettle: (camera: SheetCamera) => void,
): ComposedGesture {
  const settleCamera = () => {
    'worklet';
    scheduleOnRN(onSettle, { ...camera.get() });
  };
  const animateTo = (target: SheetCamera, timing: typeof MOVE_TIMING) => {
    'worklet';
    camera.set(withTiming(target, timing, isFinished => isFinished && scheduleOnRN(onSettle, target)));
  };

  const pan = Gesture.Pan()
    .withTestId('sheet-pan')
    .minDistance(DRAG_THRESHOLD_POINTS)
    .averageTouches(true)
    .onBegin(() => touchKind.set('tap'))
    .onStart(() => touchKind.get() === 'tap' && touchKind.set('pan'))
    .onChange(({ changeX, changeY }) => camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, limits)))
    .onFinalize(({ velocityX, velocityY }) => {
      // This runs when the last finger lifts, also if the pan was cancelled or only the pinch was recognised.
      if (touchKind.get() !== 'tap') {
        settleCamera();
      }
      if (touchKind.get() === 'pan' && Math.hypot(velocityX, velocityY) > MIN_FLING_SPEED) {
        const distance = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
        animateTo(panCamera(camera.get(), distance, limits), FLING_TIMING);
      }
    });

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    touchKind.set('pinch');
    camera.set(zoomCamera(camera.get(), { x: focalX, y: focalY }, scaleChange, limits));
  });

  const doubleTap = Gesture.Tap()
    .withTestId('sheet-double-tap')
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_DISTANCE_POINTS)
    .onStart(({ x, y }) => animateTo(zoomCamera(camera.get(), { x, y }, DOUBLE_TAP_ZOOM, limits), MOVE_TIMING));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), toolGesture ?? doubleTap);
}
