/**
 * Triangulates elements of an IFC file with web-ifc, in metres with Y up.
 *
 * Usage: ifc.js INPUT_IFC ELEMENT_IDS_JSON OUTPUT
 *
 * OUTPUT is created once the model is open, and then grows by one record per ID, so the caller can tell which element
 * was in progress when the process crashed or stalled. A record is little-endian:
 *
 *   uint32 name length, the IFC class name, uint32 placement count, and for each placement:
 *     float64 x 16 column-major transform, float64 x 4 RGBA, uint32 1 if the colour is the file's, uint32 geometry ID,
 *     uint32 vertex count, uint32 index count, float32 x 6 position and normal per vertex, uint32 indices.
 *
 * Geometry IDs are local to OUTPUT. A geometry's counts are zero after its first placement.
 */
import { createHash } from 'node:crypto';
import { appendFileSync, openSync, readFileSync, readSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { PlacedGeometry } from 'web-ifc';

// An ES import would first scan the 6 MB CommonJS bundle for its export names.
const { IfcAPI, LogLevel }: typeof import('web-ifc') = createRequire(import.meta.url)('web-ifc');

/** Steps of 18 degrees, which the server shades as smooth. */
const CIRCLE_SEGMENTS = 21;
const FLOATS_PER_VERTEX = 6;

const [inputPath, elementIdsPath, outputPath] = process.argv.slice(2);
const api = new IfcAPI();
await api.Init();
api.SetLogLevel(LogLevel.LOG_LEVEL_OFF);

const input = openSync(inputPath, 'r');
const modelId = api.OpenModelFromCallback(
  (offset, size) => {
    const chunk = Buffer.allocUnsafe(size);
    return chunk.subarray(0, readSync(input, chunk, 0, size, offset));
  },
  { CIRCLE_SEGMENTS },
);
if (modelId < 0) {
  throw new Error('web-ifc could not open the model');
}

/** Keyed by content, because web-ifc keeps the ID of a shared solid for each element that cuts openings into it. */
const geometryIdsByDigest = new Map<string, number>();

function readGeometry(expressId: number): [number, Float32Array, Uint32Array] {
  const geometry = api.GetGeometry(modelId, expressId);
  const vertices = api.GetVertexArray(geometry.GetVertexData(), geometry.GetVertexDataSize());
  const indices = api.GetIndexArray(geometry.GetIndexData(), geometry.GetIndexDataSize());
  geometry.delete();
  const digest = createHash('sha256').update(vertices).update(indices).digest('base64');
  const writtenId = geometryIdsByDigest.get(digest);
  if (writtenId !== undefined) {
    return [writtenId, new Float32Array(), new Uint32Array()];
  }
  const geometryId = geometryIdsByDigest.size;
  geometryIdsByDigest.set(digest, geometryId);
  return [geometryId, vertices, indices];
}

function encodePlacement({
  flatTransformation,
  color,
  hasColor,
  geometryExpressID,
}: PlacedGeometry): ArrayBufferView[] {
  const [geometryId, vertices, indices] = readGeometry(geometryExpressID);
  return [
    Float64Array.of(...flatTransformation, color.x, color.y, color.z, color.w),
    Uint32Array.of(Number(hasColor), geometryId, vertices.length / FLOATS_PER_VERTEX, indices.length),
    vertices,
    indices,
  ];
}

function encodeElement(elementId: number): Buffer {
  const className = Buffer.from(api.GetNameFromTypeCode(api.GetLineType(modelId, elementId)));
  const placements: ArrayBufferView[][] = [];
  api.StreamMeshes(modelId, [elementId], ({ geometries }) => {
    for (let index = 0; index < geometries.size(); index++) {
      placements.push(encodePlacement(geometries.get(index)));
    }
  });
  const views = [Uint32Array.of(className.length), className, Uint32Array.of(placements.length), ...placements.flat()];
  return Buffer.concat(views.map(view => new Uint8Array(view.buffer, view.byteOffset, view.byteLength)));
}

const elementIds: number[] = JSON.parse(readFileSync(elementIdsPath, 'utf8'));
const output = openSync(outputPath, 'w');
for (const elementId of elementIds) {
  appendFileSync(output, encodeElement(elementId));
}
