import type { Brep, BrepEdge, BrepFace, GeometryBase, Mesh, SubD } from 'rhino3dm';

import { listItems, rhino } from './library.js';

/** A SubD is subdivided until its control net has this many faces, at least once and at most MAX_SUBD_LEVEL times. */
const MIN_SUBD_FACE_COUNT = 8000;
const MAX_SUBD_LEVEL = 3;

function encodeArray(array: ArrayBufferView): string {
  return Buffer.from(array.buffer, array.byteOffset, array.byteLength).toString('base64');
}

function describeMesh(mesh: Mesh) {
  const { data } = mesh.toThreejsJSON() as {
    data: { attributes: Partial<Record<'normal' | 'color', { array: number[] }>>; index: { array: number[] } };
  };
  return {
    positions: encodeArray(Float64Array.from(mesh.vertices().toPoint3dArray().flat())),
    normals: encodeArray(Float32Array.from(data.attributes.normal?.array ?? [])),
    colors: encodeArray(Float32Array.from(data.attributes.color?.array ?? [])),
    indices: encodeArray(Uint32Array.from(data.index.array)),
  };
}

function describeEdge(edge: BrepEdge) {
  const curve = edge.toNurbsCurve();
  return { degree: curve.degree, knots: curve.knots().toList(), points: listItems(curve.points()) };
}

function describeFace(face: BrepFace) {
  const surface = face.underlyingSurface().toNurbsSurface();
  const points = surface.points();
  return {
    isReversed: face.orientationIsReversed,
    degrees: [surface.orderU - 1, surface.orderV - 1],
    knots: [surface.knotsU().toList(), surface.knotsV().toList()],
    points: Array.from({ length: points.countU }, (_, u) =>
      listItems({ count: points.countV, get: v => points.get(u, v) }),
    ),
    loops: listItems(face.loops).map(loop =>
      listItems(loop.trims).map(({ edgeIndex, isReversed, startVertexIndex, endVertexIndex }) => ({
        edgeIndex,
        isReversed,
        startVertexIndex,
        endVertexIndex,
      })),
    ),
  };
}

function describeBrep(brep: Brep) {
  const faces = listItems(brep.faces());
  const meshes = faces.map(face => face.getMesh(rhino.MeshType.Any));
  if (meshes.every(Boolean)) {
    return { meshes: meshes.map(describeMesh) };
  }
  return {
    brep: {
      vertices: listItems(brep.vertices()).map(vertex => vertex.location),
      edges: listItems(brep.edges()).map(describeEdge),
      faces: faces.map(describeFace),
    },
  };
}

function subdivideToMesh(subd: SubD): Mesh {
  for (let level = 1; ; level++) {
    subd.subdivide(1);
    const mesh = rhino.Mesh.createFromSubDControlNet(subd, false);
    if (level === MAX_SUBD_LEVEL || mesh.faces().count >= MIN_SUBD_FACE_COUNT) {
      return mesh;
    }
  }
}

/** Returns the members that describe geometry. Curves, points and annotations have none. */
export function describeGeometry(geometry: GeometryBase): object {
  if (geometry instanceof rhino.InstanceReference) {
    // toFloatArray would round to single precision.
    const { m00, m10, m20, m01, m11, m21, m02, m12, m22, m03, m13, m23 } = geometry.xform;
    const transform = [m00, m10, m20, 0, m01, m11, m21, 0, m02, m12, m22, 0, m03, m13, m23, 1];
    return { blockId: geometry.parentIdefId, transform };
  }
  if (geometry instanceof rhino.Mesh) {
    return { kind: 'Mesh', meshes: [describeMesh(geometry)] };
  }
  if (geometry instanceof rhino.SubD) {
    return { kind: 'SubD', meshes: [describeMesh(subdivideToMesh(geometry))] };
  }
  if (geometry instanceof rhino.Extrusion) {
    const mesh = geometry.getMesh(rhino.MeshType.Any);
    return { kind: 'Extrusion', ...(mesh ? { meshes: [describeMesh(mesh)] } : describeBrep(geometry.toBrep(true))) };
  }
  if (geometry instanceof rhino.Brep) {
    return { kind: geometry.faces().count > 1 ? 'Polysurface' : 'Surface', ...describeBrep(geometry) };
  }
  if (geometry instanceof rhino.Surface) {
    return { kind: 'Surface', ...describeBrep(rhino.Brep.createFromSurface(geometry)) };
  }
  return {};
}
