import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { Point } from '@/domain/viewer/camera';
import type { MeasureSession } from '@/store/MeasureSession';

const HOLD_DURATION_MS = 250;

/** A tap adds a point. Holding shows the magnifier, and adds the point where the finger lifts. */
export function createMeasureGesture(session: MeasureSession, onPointAdded: () => void): ComposedGesture {
  function addPoint({ x, y }: Point): void {
    if (session.addPoint({ x, y })) {
      onPointAdded();
    }
  }

  const tap = Gesture.Tap().runOnJS(true).onStart(addPoint);
  const hold = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(({ x, y }) => session.moveCursor({ x, y }))
    .onUpdate(({ x, y }) => session.moveCursor({ x, y }))
    .onEnd((event, isLifted) => {
      session.hideCursor();
      if (isLifted) {
        addPoint(event);
      }
    });
  return Gesture.Race(hold, tap);
}
