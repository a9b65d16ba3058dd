import type { Point, Rectangle, Size } from '../viewer/camera';
import type { Bounds, DrawingSheet } from './sheet';

/** Shows the sheet point (x, y) at (offsetX + x * scale, offsetY - y * scale) on the screen. */
export interface SheetCamera extends Record<string, number> {
  offsetX: number;
  offsetY: number;
  /** Points per sheet unit. */
  scale: number;
}

/** What keeps a sheet in reach. */
export interface CameraLimits {
  minScale: number;
  maxScale: number;
  bounds: Bounds;
  /** The part of the screen that bounds must overlap. */
  area: Rectangle;
}

export const FIT_FRACTION = 0.96;
const MIN_ZOOM = 0.5;
/** Zooming ends before the rounding of coordinates shows. */
const MAX_POINTS_PER_STEP = 0.5;

export function fitCamera([minX, minY, maxX, maxY]: Bounds, stage: Rectangle): SheetCamera {
  const scale = FIT_FRACTION * Math.min(stage.width / (maxX - minX), stage.height / (maxY - minY));
  return {
    offsetX: stage.x + stage.width / 2 - ((minX + maxX) / 2) * scale,
    offsetY: stage.y + stage.height / 2 + ((minY + maxY) / 2) * scale,
    scale,
  };
}

export function getCameraLimits(sheet: DrawingSheet, stage: Rectangle): CameraLimits {
  const { x, y, width, height } = stage;
  return {
    minScale: MIN_ZOOM * fitCamera(sheet.bounds, stage).scale,
    maxScale: MAX_POINTS_PER_STEP / sheet.precision,
    bounds: sheet.bounds,
    area: { x: x + width / 4, y: y + height / 4, width: width / 2, height: height / 2 },
  };
}

export function panCamera(camera: SheetCamera, change: Point, { bounds, area }: CameraLimits): SheetCamera {
  'worklet';
  const { scale } = camera;
  const offsetX = Math.max(camera.offsetX + change.x, area.x - bounds[2] * scale);
  const offsetY = Math.max(camera.offsetY + change.y, area.y + bounds[1] * scale);
  return {
    offsetX: Math.min(offsetX, area.x + area.width - bounds[0] * scale),
    offsetY: Math.min(offsetY, area.y + area.height + bounds[3] * scale),
    scale,
  };
}

/** Keeps the sheet point under focus in place. */
export function zoomCamera(camera: SheetCamera, focus: Point, factor: number, limits: CameraLimits): SheetCamera {
  'worklet';
  const scale = Math.min(Math.max(camera.scale * factor, limits.minScale), limits.maxScale);
  return {
    offsetX: focus.x + ((camera.offsetX - focus.x) * scale) / camera.scale,
    offsetY: focus.y + ((camera.offsetY - focus.y) * scale) / camera.scale,
    scale,
  };
}

/** Returns the transform style that makes a screen-sized picture drawn with source look as if drawn with target. */
export function getViewTransform(source: SheetCamera, target: SheetCamera, screen: Size) {
  'worklet';
  const scale = target.scale / source.scale;
  // A view scales about its centre.
  return [
    { translateX: target.offsetX - source.offsetX * scale + ((scale - 1) * screen.width) / 2 },
    { translateY: target.offsetY - source.offsetY * scale + ((scale - 1) * screen.height) / 2 },
    { scale },
  ] as const;
}

export function getVisibleBounds({ offsetX, offsetY, scale }: SheetCamera, screen: Size): Bounds {
  return [-offsetX / scale, (offsetY - screen.height) / scale, (screen.width - offsetX) / scale, offsetY / scale];
}

export function toScreenPoint({ offsetX, offsetY, scale }: SheetCamera, { x, y }: Point): Point {
  return { x: offsetX + x * scale, y: offsetY - y * scale };
}

export function toSheetPoint({ offsetX, offsetY, scale }: SheetCamera, { x, y }: Point): Point {
  return { x: (x - offsetX) / scale, y: (offsetY - y) / scale };
}
