import Svg, { Path } from 'react-native-svg';
import { toScreenPoint } from '@/domain/drawing/sheetCamera';
import type { SheetPalette } from '@/domain/drawing/sheetStyle';
import { MAGNIFICATION, MAGNIFIER_RADIUS } from '@/domain/review/magnifier';
import type { Point } from '@/domain/viewer/camera';
import type { SheetMeasureTarget } from '@/store/SheetMeasureTarget';

interface SheetMagnifierContentProps {
  target: SheetMeasureTarget;
  source: Point;
  palette: SheetPalette;
}

/** Draws only the lines around source, since redrawing the whole sheet would not keep up with the finger. */
export function SheetMagnifierContent({ target, source, palette }: SheetMagnifierContentProps) {
  const { camera } = target.store.getState();

  function formatPoint(sheetPoint: Point): string {
    const { x, y } = toScreenPoint(camera, sheetPoint);
    return [x - source.x, y - source.y].map(offset => (MAGNIFIER_RADIUS + offset * MAGNIFICATION).toFixed(1)).join(' ');
  }

  const pathData = target
    .findSegments(source, MAGNIFIER_RADIUS / MAGNIFICATION)
    .map(({ line }) => `M${formatPoint(line.start)}L${formatPoint(line.end)}`)
    .join('');
  return (
    <Svg width={2 * MAGNIFIER_RADIUS} height={2 * MAGNIFIER_RADIUS} style={{ backgroundColor: palette.background }}>
      <Path d={pathData} fill="none" stroke={palette.foreground} strokeLinecap="round" />
    </Svg>
  );
}
