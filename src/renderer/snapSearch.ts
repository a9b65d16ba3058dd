import { SNAP_RADII, type SnapKind } from '@/domain/review/measurement';
import { SNAP_FEATURES } from './shaders/snap';

export const SNAP_PIXELS_PER_POINT = 2;
/** One more pixel than the largest radius, so that every searched pixel has all its neighbours. */
export const SNAP_CENTER_PIXEL = SNAP_RADII.vertex * SNAP_PIXELS_PER_POINT + 1;
export const SNAP_SIDE_PIXELS = 2 * SNAP_CENTER_PIXEL + 1;

const NEIGHBOR_OFFSETS = [1, -1, SNAP_SIDE_PIXELS, -SNAP_SIDE_PIXELS];
const FEATURE_SHIFT = 24;
const COMPONENT_MASK = 0xffffff;

export interface SnapPixel {
  column: number;
  /** Counted from the bottom. */
  row: number;
  componentIndex: number;
  snap: SnapKind;
  /** The pixel shows the inside of a solid through its cap, so the point belongs on the cut plane. */
  isOnCap: boolean;
}

/** Returns what a point would snap to at the pixel, or null for one that a cap hides. */
function classifyPixel(pixels: Uint32Array, index: number): SnapKind | null {
  const feature = pixels[index] >>> FEATURE_SHIFT;
  if (feature === SNAP_FEATURES.surface) {
    return 'surface';
  }
  const neighbors = NEIGHBOR_OFFSETS.map(offset => pixels[index + offset]);
  const touchesOutside = neighbors.some(neighbor => neighbor >>> FEATURE_SHIFT <= SNAP_FEATURES.surface);
  const neighborCaps = neighbors.filter(neighbor => neighbor >>> FEATURE_SHIFT === SNAP_FEATURES.cap);
  if (feature === SNAP_FEATURES.cap) {
    return touchesOutside || neighborCaps.some(neighbor => neighbor !== pixels[index]) ? 'edge' : 'surface';
  }
  if (neighborCaps.length > 0 && !touchesOutside) {
    return null;
  }
  return feature === SNAP_FEATURES.vertex ? 'vertex' : 'edge';
}

/** Finds the pixel that a touch at the centre snaps to. pixels is the first attachment of the snap target. */
export function findSnapPixel(pixels: Uint32Array): SnapPixel | null {
  const nearestDistances = { ...SNAP_RADII };
  const nearestPixels: Partial<Record<SnapKind, SnapPixel>> = {};
  for (let row = 1; row < SNAP_SIDE_PIXELS - 1; row++) {
    for (let column = 1; column < SNAP_SIDE_PIXELS - 1; column++) {
      const index = row * SNAP_SIDE_PIXELS + column;
      const snap = pixels[index] === SNAP_FEATURES.background ? null : classifyPixel(pixels, index);
      if (snap === null) {
        continue;
      }
      const distance = Math.hypot(column - SNAP_CENTER_PIXEL, row - SNAP_CENTER_PIXEL) / SNAP_PIXELS_PER_POINT;
      if (distance < nearestDistances[snap]) {
        const isOnCap = pixels[index] >>> FEATURE_SHIFT === SNAP_FEATURES.cap;
        nearestDistances[snap] = distance;
        nearestPixels[snap] = { column, row, componentIndex: pixels[index] & COMPONENT_MASK, snap, isOnCap };
      }
    }
  }
  return nearestPixels.vertex ?? nearestPixels.edge ?? nearestPixels.surface ?? null;
}
