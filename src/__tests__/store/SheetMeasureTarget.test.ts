import { calculateCalibration } from '@/domain/review/sheetScale';
import { SheetMeasureTarget } from '@/store/SheetMeasureTarget';

const MODEL = { kind: 'model', millimetresPerUnit: 1000, unitAssumed: false, viewports: [] };
// prettier-ignore
const VIEWPORT = { outline: [[0, 0], [100, 0], [100, 100], [0, 100]], scale: 20 };
const LAYOUT = { kind: 'layout', millimetresPerUnit: 1, unitAssumed: false, viewports: [VIEWPORT] };
const NO_CORRECTIONS = { unitOverride: null, calibrations: {} };

/** Snaps on a tile whose grid coincides with the screen. */
function snapTo(pathData, x, y, { hiddenLayerIndices = [], parentIndex = null } = {}) {
  const target = new SheetMeasureTarget([MODEL], NO_CORRECTIONS);
  const tile = { origin: [0, 0], step: 1, tolerance: 0, bounds: [0, -500, 500, 0], parentIndex };
  target.store.setState({
    tiles: [{ tile, elements: [{ paint: 'stroke', layerIndex: 0, pathData }] }],
    hiddenLayerIndices: new Set(hiddenLayerIndices),
  });
  const point = target.snapPoint({ x, y });
  return { snap: point.snap, ...target.projectPoint(point) };
}

function createLayoutPoints(...xCoordinates) {
  return xCoordinates.map(x => ({ position: [x, 50, 0], uncertainty: 0, ownerIndex: 1 }));
}

function measureMetres(points, corrections = NO_CORRECTIONS) {
  const { deltas, metresPerUnit } = new SheetMeasureTarget([MODEL, LAYOUT], corrections).calculateOffset(...points);
  return Math.hypot(...deltas) * metresPerUnit;
}

describe('snapping', () => {
  test('prefers a corner to a nearer edge', () => {
    expect(snapTo('M100 100l200 0l0-50', 290, 101)).toEqual({ snap: 'vertex', x: 300, y: 100 });
  });

  test('finds the crossing of two lines', () => {
    expect(snapTo('M100 100l200 0m-100-50l0 100', 205, 104)).toEqual({ snap: 'vertex', x: 200, y: 100 });
  });

  test('finds the side that closes an outline', () => {
    expect(snapTo('M100 100l200 0l-200 200z', 104, 200)).toEqual({ snap: 'edge', x: 100, y: 200 });
  });

  test('ignores a hidden layer', () => {
    expect(snapTo('M100 100l200 0', 298, 101, { hiddenLayerIndices: [0] })).toEqual({
      snap: 'surface',
      x: 298,
      y: 101,
    });
  });

  test('takes the border of a tile for no corner', () => {
    expect(snapTo('M100 100l400 0', 496, 101, { parentIndex: 0 })).toEqual({ snap: 'edge', x: 496, y: 100 });
  });
});

describe('a distance on a layout', () => {
  test("is the model's inside a viewport", () => {
    expect(measureMetres(createLayoutPoints(10, 90))).toBeCloseTo(4);
  });

  test("is the paper's when it leaves the viewport", () => {
    expect(measureMetres(createLayoutPoints(10, 110))).toBeCloseTo(0.1);
  });

  test('follows a calibration from another distance in the viewport', () => {
    const calibrations = calculateCalibration([MODEL, LAYOUT], createLayoutPoints(10, 20), 3);

    expect(measureMetres(createLayoutPoints(10, 90), { unitOverride: null, calibrations })).toBeCloseTo(24);
  });
});
