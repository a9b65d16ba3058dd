import { MathUtils } from 'three';

import type { Point, Rectangle } from '../viewer/camera';

export const MAGNIFIER_RADIUS = 56;
export const MAGNIFICATION = 2.5;
const DISTANCE_FROM_FINGER = 100;

export interface Magnifier {
  /** The touched point, which the magnifier shows at its centre. */
  source: Point;
  center: Point;
}

/** Puts the magnifier above the finger. Near the top of stage it swings to the side that has more room. */
export function positionMagnifier(source: Point, stage: Rectangle): Magnifier {
  const rise = MathUtils.clamp(source.y - stage.y - MAGNIFIER_RADIUS, 0, DISTANCE_FROM_FINGER);
  const direction = source.x < stage.x + stage.width / 2 ? 1 : -1;
  const x = source.x + direction * Math.sqrt(DISTANCE_FROM_FINGER ** 2 - rise ** 2);
  const clampedX = MathUtils.clamp(x, stage.x + MAGNIFIER_RADIUS, stage.x + stage.width - MAGNIFIER_RADIUS);
  return { source, center: { x: clampedX, y: source.y - rise } };
}
