import type { DrawingSheet } from '../drawing/sheet';
import { getSheetUnit } from '../drawing/sheetUnit';
import type { Vector } from '../manifest';
import { METRES_PER_UNIT } from '../viewer/units';
import type { ViewerState } from '../viewer/viewerState';
import { type MeasurePoint, type Offset, subtractPoints } from './measurement';

export type UnitCorrections = Pick<ViewerState, 'unitOverride' | 'calibrations'>;

/** The coordinates in which the distance between two points of a sheet has its meaning. */
export interface MeasuredSpace {
  /** The sheet whose unit applies: the model for two points in one viewport, and otherwise the points' own. */
  sheetIndex: number;
  /** Converts a length on the points' sheet to the units of that sheet. */
  factor: number;
}

function containsPosition(outline: [number, number][], [x, y]: Vector): boolean {
  const crossedSides = outline.filter(([startX, startY], index) => {
    const [endX, endY] = outline[(index + 1) % outline.length];
    return startY > y !== endY > y && x < startX + ((y - startY) / (endY - startY)) * (endX - startX);
  });
  return crossedSides.length % 2 === 1;
}

export function findMeasuredSpace(sheets: DrawingSheet[], start: MeasurePoint, end: MeasurePoint): MeasuredSpace {
  const topmostFirst = [...sheets[start.ownerIndex].viewports].reverse();
  const [startViewport, endViewport] = [start, end].map(({ position }) =>
    topmostFirst.find(viewport => containsPosition(viewport.outline, position)),
  );
  const modelIndex = sheets.findIndex(sheet => sheet.kind === 'model');
  return startViewport && startViewport === endViewport && modelIndex >= 0
    ? { sheetIndex: modelIndex, factor: 1 / startViewport.scale }
    : { sheetIndex: start.ownerIndex, factor: 1 };
}

/** Returns null for a sheet whose unit is neither declared nor corrected by the user. */
export function getMetresPerUnit(
  sheets: DrawingSheet[],
  sheetIndex: number,
  corrections: UnitCorrections,
): number | null {
  const { unit, factor, isAssumed } = getSheetUnit(sheets[sheetIndex], corrections.unitOverride);
  return corrections.calibrations[sheetIndex] ?? (isAssumed ? null : factor * METRES_PER_UNIT[unit]);
}

export function calculateSheetOffset(
  sheets: DrawingSheet[],
  corrections: UnitCorrections,
  start: MeasurePoint,
  end: MeasurePoint,
): Offset {
  const { sheetIndex, factor } = findMeasuredSpace(sheets, start, end);
  const { x, y } = subtractPoints(end, start).multiplyScalar(factor);
  return {
    deltas: [x, y],
    uncertainty: (start.uncertainty + end.uncertainty) * factor,
    metresPerUnit: getMetresPerUnit(sheets, sheetIndex, corrections),
  };
}

/** Returns the calibration under which the distance from start to end is trueMetres. */
export function calculateCalibration(
  sheets: DrawingSheet[],
  [start, end]: MeasurePoint[],
  trueMetres: number,
): ViewerState['calibrations'] {
  const { sheetIndex, factor } = findMeasuredSpace(sheets, start, end);
  return { [sheetIndex]: trueMetres / (subtractPoints(end, start).length() * factor) };
}
