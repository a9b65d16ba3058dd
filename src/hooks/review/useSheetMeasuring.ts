import { useState } from 'react';
import type { DrawingSheet } from '@/domain/drawing/sheet';
import { getSheetUnit } from '@/domain/drawing/sheetUnit';
import type { UnitSystem } from '@/domain/review/measurementText';
import type { UnitCorrections } from '@/domain/review/sheetScale';
import { MeasureSession } from '@/store/MeasureSession';
import { SheetMeasureTarget } from '@/store/SheetMeasureTarget';
import { useUnitSystem } from './useUnitSystem';

export interface SheetMeasuring {
  target: SheetMeasureTarget;
  session: MeasureSession;
  unitSystem: UnitSystem;
  corrections: UnitCorrections;
  correctUnit: (corrections: UnitCorrections) => void;
}

export function useSheetMeasuring(
  sheets: DrawingSheet[],
  corrections: UnitCorrections,
  onCorrectionsChange: (corrections: UnitCorrections) => void,
): SheetMeasuring {
  const [target] = useState(() => new SheetMeasureTarget(sheets, corrections));
  const [session] = useState(() => new MeasureSession(target));
  const unitSystem = useUnitSystem(getSheetUnit(sheets[0], corrections.unitOverride).unit);

  function correctUnit(changed: UnitCorrections): void {
    target.setCorrections(changed);
    onCorrectionsChange(changed);
  }
  return { target, session, unitSystem, corrections, correctUnit };
}
