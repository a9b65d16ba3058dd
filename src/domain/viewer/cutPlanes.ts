import { MathUtils, Plane, Vector3 } from 'three';

import type { Vector } from '../manifest';
import { type ModelSpace, projectBox } from './modelSpace';
import { type CutPlane, MAX_CUT_PLANE_COUNT } from './viewerState';

export type CutAxis = CutPlane['axis'];

const DEFAULT_NORMALS: Record<CutAxis, Vector> = { x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1], custom: [1, -1, 1] };
const NEW_PLANE_AXES = ['z', 'y', 'x'] as const;
/** Planes cut this fraction of the model's radius deeper, so that a face lying in a plane does not flicker. */
const PLANE_BIAS = 1e-4;

export function getUnitNormal(normal: Vector): Vector3 {
  return new Vector3(...normal).normalize();
}

export function getOffsetRange(space: ModelSpace, normal: Vector): { min: number; max: number } {
  return projectBox(space.bounds, getUnitNormal(normal));
}

/**
 * Returns a plane through the centre of the model. A Z plane removes the upper half, and any other the half nearer to
 * a camera that looks along viewDirection.
 */
export function createCutPlane(space: ModelSpace, axis: CutAxis, viewDirection: Vector3): CutPlane {
  const unitNormal = getUnitNormal(DEFAULT_NORMALS[axis]);
  return {
    axis,
    normal: DEFAULT_NORMALS[axis],
    offset: unitNormal.dot(space.center),
    flipped: axis !== 'z' && unitNormal.dot(viewDirection) > 1e-6,
  };
}

/** Appends a plane on the first unused axis, unless planes is full. */
export function addCutPlane(space: ModelSpace, planes: CutPlane[], viewDirection: Vector3): CutPlane[] {
  const axis = NEW_PLANE_AXES.find(candidate => planes.every(plane => plane.axis !== candidate));
  return axis && planes.length < MAX_CUT_PLANE_COUNT ? [...planes, createCutPlane(space, axis, viewDirection)] : planes;
}

/** Limits offset to the model's extent along the plane's normal. */
export function setCutOffset(space: ModelSpace, plane: CutPlane, offset: number): CutPlane {
  const { min, max } = getOffsetRange(space, plane.normal);
  return { ...plane, offset: MathUtils.clamp(offset, min, max) };
}

/** Turns plane, keeping its distance from the centre of the model. A normal of zero length changes nothing. */
export function setCutNormal(space: ModelSpace, plane: CutPlane, normal: Vector): CutPlane {
  if (Math.hypot(...normal) === 0) {
    return plane;
  }
  const centerDistance = plane.offset - getUnitNormal(plane.normal).dot(space.center);
  return setCutOffset(space, { ...plane, normal }, getUnitNormal(normal).dot(space.center) + centerDistance);
}

/** Returns the world plane that has the removed points at a negative distance, as three's clipping planes do. */
export function toClippingPlane(space: ModelSpace, plane: CutPlane): Plane {
  const clippingPlane = new Plane(getUnitNormal(plane.normal), -plane.offset);
  if (!plane.flipped) {
    clippingPlane.negate();
  }
  const bias = PLANE_BIAS * space.radius;
  const removedDepth = -(projectBox(space.bounds, clippingPlane.normal).min + clippingPlane.constant);
  // At the end of its range a plane moves outwards instead, and leaves the model whole.
  clippingPlane.constant += removedDepth > bias ? -bias : 2 * bias;
  return clippingPlane;
}
