import { Box3, type Vector3 } from 'three';

import type { ManifestComponent } from '../manifest';
import type { ModelSpace } from './modelSpace';

const EXPLODE_COEFFICIENT = 1.5;
/** Up to this many leaves are framed one by one. More share one extent, which keeps the cost of a frame constant. */
export const MAX_EXTENT_COUNT = 128;

/** What bounds a set of leaves at any explode value: their world box, and the box of their centres. */
export interface LeafExtent {
  bounds: Box3;
  centers: Box3;
}

/** Converts the slider's percentage to the factor in: displacement = (center - assemblyCenter) * factor. */
export function getExplodeFactor(explodePercent: number): number {
  return (EXPLODE_COEFFICIENT * explodePercent) / 100;
}

export function getExplodeDisplacement(center: Vector3, assemblyCenter: Vector3, explodePercent: number): Vector3 {
  return center.clone().sub(assemblyCenter).multiplyScalar(getExplodeFactor(explodePercent));
}

/** Returns a box that contains the exploded leaves of extent. It is tight for a single leaf. */
export function explodeExtent({ bounds, centers }: LeafExtent, assemblyCenter: Vector3, explodePercent: number): Box3 {
  return new Box3(
    getExplodeDisplacement(centers.min, assemblyCenter, explodePercent).add(bounds.min),
    getExplodeDisplacement(centers.max, assemblyCenter, explodePercent).add(bounds.max),
  );
}

export function measureLeafExtents(space: ModelSpace, leaves: ManifestComponent[]): LeafExtent[] {
  const groups = leaves.length > MAX_EXTENT_COUNT ? [leaves] : leaves.map(leaf => [leaf]);
  return groups.map(group => ({
    bounds: measureBox(group, 0.5).applyMatrix4(space.rotation),
    centers: measureBox(group, 0).applyMatrix4(space.rotation),
  }));
}

/** Returns the box that reaches sizeFraction of each leaf's bounding size beyond its centre. */
function measureBox(leaves: ManifestComponent[], sizeFraction: number): Box3 {
  const box = new Box3();
  for (let axis = 0; axis < 3; axis++) {
    let min = Infinity;
    let max = -Infinity;
    for (const { center, boundingSize } of leaves) {
      min = Math.min(min, center[axis] - boundingSize[axis] * sizeFraction);
      max = Math.max(max, center[axis] + boundingSize[axis] * sizeFraction);
    }
    box.min.setComponent(axis, min);
    box.max.setComponent(axis, max);
  }
  return box;
}
