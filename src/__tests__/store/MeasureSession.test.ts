import { MeasureSession } from '@/store/MeasureSession';

/** Taps at each x. Negative ones miss the model. */
function tapPoints(...xCoordinates) {
  const session = new MeasureSession({ snapPoint: ({ x }) => (x < 0 ? null : { position: [x, 0, 0] }) });
  xCoordinates.forEach(x => session.addPoint({ x, y: 0 }));
  return session;
}

function countEntries(session) {
  const { measurements, pendingPoints } = session.store.getState();
  return { measurementCount: measurements.length, pendingPointCount: pendingPoints.length };
}

test('every second point completes a distance', () => {
  expect(countEntries(tapPoints(1, 2, 3))).toEqual({ measurementCount: 1, pendingPointCount: 1 });
});

test('a tap beside the model adds no point', () => {
  expect(countEntries(tapPoints(1, -1))).toEqual({ measurementCount: 0, pendingPointCount: 1 });
});

test('a double tap adds one point', () => {
  expect(countEntries(tapPoints(1, 1))).toEqual({ measurementCount: 0, pendingPointCount: 1 });
});

test('undo removes an unfinished point before a finished measurement', () => {
  const session = tapPoints(1, 2, 3);

  session.undoLastStep();

  expect(countEntries(session)).toEqual({ measurementCount: 1, pendingPointCount: 0 });
});

test('changing the kind starts a new measurement', () => {
  const session = tapPoints(1);

  session.setKind('angle');

  expect(countEntries(session).pendingPointCount).toBe(0);
});
