import { MathUtils, Vector3 } from 'three';

import type { Vector } from '../manifest';

export type MeasurementKind = 'distance' | 'angle';
export type SnapKind = 'vertex' | 'edge' | 'surface';

/** How far from the touch each kind attracts a point, in points. The first kind within its radius wins. */
export const SNAP_RADII: Record<SnapKind, number> = { vertex: 14, edge: 10, surface: 10 };

/** An angle's points are an end, the vertex, and the other end. */
export const POINT_COUNTS: Record<MeasurementKind, number> = { distance: 2, angle: 3 };

export interface MeasurePoint {
  /** In the package's coordinates: on the assembled model, or on the sheet. */
  position: Vector;
  /** How far position can be from the source file's geometry. */
  uncertainty: number;
  snap: SnapKind;
  /** What the point lies on: a component index in 3D, a sheet index in 2D. */
  ownerIndex: number;
}

export interface Measurement {
  kind: MeasurementKind;
  points: MeasurePoint[];
}

/** The true offset between two points, in the unit of the model or drawing. */
export interface Offset {
  /** Along X and Y, and in 3D along Z. */
  deltas: number[];
  uncertainty: number;
  /** Null where the file declares no trustworthy unit. */
  metresPerUnit: number | null;
}

export function subtractPoints(end: MeasurePoint, start: MeasurePoint): Vector3 {
  return new Vector3(...end.position).sub(new Vector3(...start.position));
}

/** Returns the angle between two offsets from one vertex, and its uncertainty, in degrees. */
export function calculateAngle(first: Offset, second: Offset): { degrees: number; uncertainty: number } {
  const [firstArm, secondArm] = [first, second].map(offset => new Vector3(...offset.deltas));
  const uncertainty = first.uncertainty / firstArm.length() + second.uncertainty / secondArm.length();
  return { degrees: MathUtils.radToDeg(firstArm.angleTo(secondArm)), uncertainty: MathUtils.radToDeg(uncertainty) };
}
