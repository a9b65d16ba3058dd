// Small generated models for the viewer's tests. Lengths are in millimetres.
import { BoxGeometry, type BufferGeometry, ExtrudeGeometry, Matrix4, Path, Shape, Vector2 } from 'three';
import { encodeGlb, type ModelNode } from '../../dev/models/encodeGlb';

type Vector = [number, number, number];

/** Hues that the picture analysis tells apart from each other and from the orange of caps and selection. */
const PART_COLORS = { green: '#20c020', cyan: '#20c0c0', blue: '#2020e0', magenta: '#c020c0' };
type PartColor = keyof typeof PART_COLORS;

export function createModelFile(parts: ModelNode[]): { name: string; buffer: Buffer } {
  const root = { name: 'Model', matrix: new Matrix4().makeScale(0.001, 0.001, 0.001), children: parts };
  return { name: 'Model.glb', buffer: Buffer.from(encodeGlb([root])) };
}

export function createPart(
  name: string,
  color: PartColor,
  geometry: BufferGeometry,
  position: Vector = [0, 0, 0],
): ModelNode {
  return { name, color: PART_COLORS[color], geometry, matrix: new Matrix4().makeTranslation(...position) };
}

export function createBox(name: string, color: PartColor, size: Vector, center?: Vector): ModelNode {
  return createPart(name, color, new BoxGeometry(...size), center);
}

/** Returns a 20 mm cube around the origin, with a 10 mm bore along Z. */
export function createHousingGeometry(): BufferGeometry {
  const outline = createPolygon([-10, -10], [10, -10], [10, 10], [-10, 10]);
  outline.holes.push(new Path().absarc(0, 0, 5, 0, 2 * Math.PI));
  return extrudeShape(outline);
}

/** Returns the shaft that fills the housing's bore. */
export function createShaftGeometry(): BufferGeometry {
  return extrudeShape(new Shape().absarc(0, 0, 5, 0, 2 * Math.PI));
}

/** Returns an L with a section of 300 mm², from X = 5 to 25. */
export function createAngleGeometry(): BufferGeometry {
  return extrudeShape(createPolygon([5, 0], [25, 0], [25, 10], [15, 10], [15, 20], [5, 20]));
}

function createPolygon(...corners: [number, number][]): Shape {
  return new Shape(corners.map(corner => new Vector2(...corner)));
}

function extrudeShape(shape: Shape): BufferGeometry {
  return new ExtrudeGeometry(shape, { depth: 20, bevelEnabled: false, curveSegments: 32 }).translate(0, 0, -10);
}
