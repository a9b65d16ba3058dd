import { InvalidPackageError } from '@/domain/manifest';
import { GL } from './glContext';

/** The file header and the header of the JSON chunk. */
export const GLB_HEADER_BYTE_LENGTH = 20;
const CHUNK_HEADER_BYTE_LENGTH = 8;
const GLB_MAGIC = 0x46546c67;
const MAX_JSON_BYTE_LENGTH = 64 * 1024 * 1024;
const INSTANCE_BYTE_LENGTH = 44;
const DECODE_CHUNK_LENGTH = 8192;

/** A range of the GLB file. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where one batch of docs/package-format.md is stored, and how to draw it. */
export interface BatchLayout {
  vertices: ByteRange;
  vertexStride: number;
  quantized: boolean;
  /** indexCount triangle indices, followed by edgeIndexCount edge indices. */
  indices: ByteRange;
  indexCount: number;
  edgeIndexCount: number;
  /** The instance attributes. A merged batch has none in the file, and is one instance with its node's transform. */
  instances: ByteRange | Float32Array;
  instanceCount: number;
  /** The end of the batch's last range. */
  end: number;
  transparent: boolean;
  closed: boolean;
}

export interface GlbLayout {
  componentTable: ByteRange;
  batches: BatchLayout[];
}

interface GltfNode {
  mesh?: number;
  translation: number[];
  scale: number[];
  extensions?: { EXT_mesh_gpu_instancing: { attributes: { TRANSLATION: number } } };
}

interface GltfPrimitive {
  attributes: { POSITION: number };
  indices: number;
  material: number;
  extras: { closed: boolean; edges?: number };
}

interface GltfDocument {
  nodes: GltfNode[];
  meshes: { primitives: GltfPrimitive[] }[];
  materials: { alphaMode?: string }[];
  accessors: { bufferView: number; componentType: number; count: number }[];
  bufferViews: { byteOffset: number; byteLength: number; byteStride: number }[];
  extras: { componentTable: number };
}

/** Returns the length of the JSON chunk that follows header. Throws InvalidPackageError. */
export function parseGlbHeader(header: Uint8Array): number {
  const view = new DataView(header.buffer, header.byteOffset, GLB_HEADER_BYTE_LENGTH);
  const jsonByteLength = view.getUint32(12, true);
  if (view.getUint32(0, true) !== GLB_MAGIC || jsonByteLength > MAX_JSON_BYTE_LENGTH) {
    throw new InvalidPackageError(`GLB header has a wrong magic number or an oversized JSON length ${jsonByteLength}`);
  }
  return jsonByteLength;
}

/** Throws InvalidPackageError where the document does not have the layout that the server writes. */
export function parseGlbLayout(jsonChunk: Uint8Array): GlbLayout {
  const binaryStart = GLB_HEADER_BYTE_LENGTH + jsonChunk.length + CHUNK_HEADER_BYTE_LENGTH;
  try {
    const document: GltfDocument = JSON.parse(decodeAscii(jsonChunk));
    let previousEnd = binaryStart;
    const takeRange = (viewIndex: number, expectedByteLength?: number): ByteRange => {
      const { byteOffset, byteLength } = document.bufferViews[viewIndex];
      const range = { start: binaryStart + byteOffset, end: binaryStart + byteOffset + byteLength };
      const isOrdered = range.start >= previousEnd && range.start % 4 === 0 && range.end > range.start;
      if (!isOrdered || !Number.isInteger(byteLength) || byteLength !== (expectedByteLength ?? byteLength)) {
        throw new RangeError(`buffer view ${viewIndex} has unexpected offset ${byteOffset} or length ${byteLength}`);
      }
      previousEnd = range.end;
      return range;
    };

    const layout: GlbLayout = { componentTable: takeRange(document.extras.componentTable), batches: [] };
    for (const node of document.nodes) {
      if (node.mesh !== undefined) {
        layout.batches.push(parseBatch(document, node, document.meshes[node.mesh].primitives[0], takeRange));
      }
    }
    if (layout.batches.length === 0) {
      throw new RangeError('no node has a mesh');
    }
    return layout;
  } catch (cause) {
    throw new InvalidPackageError(`GLB document is invalid: ${String(cause)}`, { cause });
  }
}

function parseBatch(
  { accessors, bufferViews, materials }: GltfDocument,
  node: GltfNode,
  { attributes, indices: indexAccessor, material, extras }: GltfPrimitive,
  takeRange: (viewIndex: number, expectedByteLength: number) => ByteRange,
): BatchLayout {
  const positions = accessors[attributes.POSITION];
  const vertexStride = bufferViews[positions.bufferView].byteStride;
  const vertices = takeRange(positions.bufferView, positions.count * vertexStride);

  const indexCount = accessors[indexAccessor].count;
  const edgeIndexCount = extras.edges === undefined ? 0 : accessors[extras.edges].count;
  const indices = takeRange(accessors[indexAccessor].bufferView, 2 * (indexCount + edgeIndexCount));

  const translations = node.extensions && accessors[node.extensions.EXT_mesh_gpu_instancing.attributes.TRANSLATION];
  const instanceRange = translations && takeRange(translations.bufferView, translations.count * INSTANCE_BYTE_LENGTH);
  return {
    vertices,
    vertexStride,
    quantized: positions.componentType === GL.UNSIGNED_SHORT,
    indices,
    indexCount,
    edgeIndexCount,
    instances: instanceRange ?? new Float32Array([...node.translation, 0, 0, 0, 1, ...node.scale, 0]),
    instanceCount: translations?.count ?? 1,
    end: (instanceRange ?? indices).end,
    transparent: materials[material].alphaMode === 'BLEND',
    closed: extras.closed,
  };
}

/** The document has no text but ASCII. Hermes' TextDecoder is a polyfill that loops over bytes in JavaScript. */
function decodeAscii(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_LENGTH) {
    chunks.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + DECODE_CHUNK_LENGTH)));
  }
  return chunks.join('');
}
