import { type BufferGeometry, Color, Matrix4, type TypedArray } from 'three';

/** A node of a generated model. Coordinates are in metres, with Z up. */
export interface ModelNode {
  name: string;
  /** Nodes that share a geometry are instances of one mesh, in the colour of the first. */
  geometry?: BufferGeometry;
  color?: string;
  opacity?: number;
  matrix?: Matrix4;
  children?: ModelNode[];
}

const FLOAT = 5126;
const UNSIGNED_SHORT = 5123;
const UNSIGNED_INT = 5125;

/** Encodes roots as a conventional GLB, with one node per part, to be uploaded or converted. */
export function encodeGlb(roots: ModelNode[]): Uint8Array {
  const arrays: TypedArray[] = [];
  const bufferViews: { buffer: 0; byteOffset: number; byteLength: number }[] = [];
  const accessors: object[] = [];
  const materials: object[] = [];
  const meshes: object[] = [];
  const nodes: object[] = [];
  const indicesByKey = new Map<unknown, number>();
  let binaryByteLength = 0;

  function addOnce(list: object[], key: unknown, createItem: () => object): number {
    const index = indicesByKey.get(key) ?? list.push(createItem()) - 1;
    indicesByKey.set(key, index);
    return index;
  }

  function addAccessor({ array, count }: { array: TypedArray; count: number }, format: object): number {
    arrays.push(array);
    const bufferView = bufferViews.push({ buffer: 0, byteOffset: binaryByteLength, byteLength: array.byteLength }) - 1;
    binaryByteLength += alignLength(array.byteLength);
    return accessors.push({ bufferView, count, componentType: FLOAT, type: 'VEC3', ...format }) - 1;
  }

  function createMesh(geometry: BufferGeometry, { color = '#bec3cb', opacity = 1 }: ModelNode): object {
    geometry.computeBoundingBox();
    const { attributes, index, boundingBox } = geometry;
    const componentType = index?.array instanceof Uint16Array ? UNSIGNED_SHORT : UNSIGNED_INT;
    const primitive = {
      attributes: {
        POSITION: addAccessor(attributes.position, {
          min: boundingBox?.min.toArray(),
          max: boundingBox?.max.toArray(),
        }),
        NORMAL: attributes.normal && addAccessor(attributes.normal, {}),
      },
      indices: index ? addAccessor(index, { componentType, type: 'SCALAR' }) : undefined,
      material: addOnce(materials, color + opacity, () => ({
        pbrMetallicRoughness: { baseColorFactor: [...new Color(color).toArray(), opacity], metallicFactor: 0 },
        alphaMode: opacity < 1 ? 'BLEND' : 'OPAQUE',
      })),
    };
    return { primitives: [primitive] };
  }

  function addNode(node: ModelNode): number {
    const { name, geometry, matrix } = node;
    const mesh = geometry && addOnce(meshes, geometry, () => createMesh(geometry, node));
    return nodes.push({ name, mesh, matrix: matrix?.toArray(), children: node.children?.map(addNode) }) - 1;
  }

  const zUpToYUp = new Matrix4(1, 0, 0, 0, 0, 0, 1, 0, 0, -1, 0, 0, 0, 0, 0, 1);
  const scenes = [{ nodes: [addNode({ name: '', matrix: zUpToYUp, children: roots })] }];
  const buffers = [{ byteLength: binaryByteLength }];
  const gltf = {
    asset: { version: '2.0' },
    scene: 0,
    scenes,
    nodes,
    meshes,
    materials,
    accessors,
    bufferViews,
    buffers,
  };
  const json = new TextEncoder().encode(JSON.stringify(gltf));

  const jsonByteLength = alignLength(json.length);
  const binaryStart = 28 + jsonByteLength;
  const file = new Uint8Array(binaryStart + binaryByteLength).fill(0x20, 0, binaryStart);
  const writeArray = ({ buffer, byteOffset, byteLength }: TypedArray, offset: number) =>
    file.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
  writeArray(Uint32Array.of(0x46546c67, 2, file.length, jsonByteLength, 0x4e4f534a), 0);
  writeArray(json, 20);
  writeArray(Uint32Array.of(binaryByteLength, 0x004e4942), 20 + jsonByteLength);
  arrays.forEach((array, index) => writeArray(array, binaryStart + bufferViews[index].byteOffset));
  return file;
}

function alignLength(byteLength: number): number {
  return Math.ceil(byteLength / 4) * 4;
}
