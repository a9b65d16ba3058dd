import { type LengthUnit, lengthUnitSchema } from '../manifest';
import { METRES_PER_UNIT } from '../viewer/units';
import type { DrawingSheet } from './sheet';

export interface SheetUnit {
  /** The unit in which to show lengths. */
  unit: LengthUnit;
  /** Converts a length in sheet coordinates to unit. */
  factor: number;
  isAssumed: boolean;
}

/** Returns the unit nearest to the sheet's own. The user's correction applies to the model, not to the paper. */
export function getSheetUnit(sheet: DrawingSheet, unitOverride: LengthUnit | null | undefined): SheetUnit {
  if (unitOverride && sheet.kind === 'model') {
    return { unit: unitOverride, factor: 1, isAssumed: false };
  }
  const getFactor = (unit: LengthUnit) => sheet.millimetresPerUnit / 1000 / METRES_PER_UNIT[unit];
  const getDistance = (unit: LengthUnit) => Math.abs(Math.log(getFactor(unit)));
  const [unit] = [...lengthUnitSchema.options].sort((left, right) => getDistance(left) - getDistance(right));
  return { unit, factor: getFactor(unit), isAssumed: sheet.unitAssumed };
}
