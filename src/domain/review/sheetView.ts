import type { Bounds } from '../drawing/sheet';
import { FIT_FRACTION, type SheetCamera, toSheetPoint } from '../drawing/sheetCamera';
import { getCenter, type Rectangle } from '../viewer/camera';
import type { SheetView } from './savedViews';

type SheetRegion = Pick<SheetView, 'center' | 'extent'>;

export function captureSheetRegion(camera: SheetCamera, stage: Rectangle): SheetRegion {
  const { x, y } = toSheetPoint(camera, getCenter(stage));
  return { center: [x, y], extent: Math.min(stage.width, stage.height) / camera.scale };
}

/** Returns the bounds for which fitCamera shows region. */
export function getRegionBounds({ center: [x, y], extent }: SheetRegion): Bounds {
  const radius = (FIT_FRACTION * extent) / 2;
  return [x - radius, y - radius, x + radius, y + radius];
}
