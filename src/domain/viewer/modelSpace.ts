import { Box3, Matrix4, Vector3 } from 'three';

import type { LengthUnit, Manifest, ManifestComponent, UpAxis, Vector } from '../manifest';
import { METRES_PER_UNIT } from './units';
import type { ViewerState } from './viewerState';

/** The viewer's world space: the package's coordinates after the user's unit and up-axis corrections. Z is up. */
export interface ModelSpace {
  unit: LengthUnit;
  unitsPerMetre: number;
  upAxis: UpAxis;
  /** Maps package coordinates to world coordinates. */
  rotation: Matrix4;
  bounds: Box3;
  center: Vector3;
  /** Half the diagonal of bounds. Always positive. */
  radius: number;
  /** Added to a world coordinate, it gives the source coordinate that the user sees. */
  originOffset: Vector3;
  storeys: Manifest['storeys'];
}

/** The world directions of the package's X and Y axes, for each package axis that points up. */
// prettier-ignore
const AXIS_DIRECTIONS: Record<UpAxis, [Vector, Vector]> = {
  x: [[0, 0, 1], [0, 1, 0]],
  y: [[1, 0, 0], [0, 0, 1]],
  z: [[1, 0, 0], [0, 1, 0]],
  '-x': [[0, 0, -1], [0, 1, 0]],
  '-y': [[1, 0, 0], [0, 0, -1]],
  '-z': [[1, 0, 0], [0, -1, 0]],
};

export function createModelSpace(
  manifest: Manifest,
  corrections: Pick<ViewerState, 'unitOverride' | 'upAxisOverride'>,
): ModelSpace {
  const unit = corrections.unitOverride ?? manifest.unitOverride ?? manifest.unit;
  const upAxis = corrections.upAxisOverride ?? manifest.upAxisOverride ?? 'z';
  const [xAxis, yAxis] = AXIS_DIRECTIONS[upAxis].map(direction => new Vector3(...direction));
  const rotation = new Matrix4().makeBasis(xAxis, yAxis, xAxis.clone().cross(yAxis));
  const bounds = new Box3().setFromArray(manifest.bbox).applyMatrix4(rotation);
  return {
    unit,
    unitsPerMetre: 1 / METRES_PER_UNIT[unit],
    upAxis,
    rotation,
    bounds,
    center: bounds.getCenter(new Vector3()),
    radius: bounds.min.distanceTo(bounds.max) / 2 || 1,
    originOffset: new Vector3(...manifest.originOffset).applyMatrix4(rotation),
    storeys: upAxis === 'z' ? manifest.storeys : [],
  };
}

/** Returns the bounding size of component along the world axes. */
export function getComponentSize(space: ModelSpace, component: ManifestComponent): Vector {
  const { x, y, z } = new Vector3(...component.boundingSize).applyMatrix4(space.rotation);
  return [Math.abs(x), Math.abs(y), Math.abs(z)];
}

/** Returns the centre of component in the source file's coordinates. */
export function getComponentCenter(space: ModelSpace, component: ManifestComponent): Vector {
  return new Vector3(...component.center).applyMatrix4(space.rotation).add(space.originOffset).toArray();
}

/** Returns the largest dot product of direction with a point of box. */
export function projectBoxMax({ min, max }: Box3, { x, y, z }: Vector3): number {
  return x * (x > 0 ? max.x : min.x) + y * (y > 0 ? max.y : min.y) + z * (z > 0 ? max.z : min.z);
}

/** Returns the interval that box covers along the unit vector direction. */
export function projectBox(box: Box3, direction: Vector3): { min: number; max: number } {
  return { min: -projectBoxMax(box, direction.clone().negate()), max: projectBoxMax(box, direction) };
}
