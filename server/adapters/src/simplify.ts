/**
 * Reduces triangle meshes with meshoptimizer.
 *
 * Usage: simplify.js INPUT OUTPUT
 *
 * Both files hold one record of little-endian 32-bit values per mesh.
 * INPUT:  vertexCount, indexCount, maxIndexCount, keepsTopology, float32 positions, indices
 * OUTPUT: indexCount (at most maxIndexCount), indices into the input's vertices
 */
import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import { MeshoptSimplifier } from 'meshoptimizer';

/** Relative to a mesh's extent, so only maxIndexCount ends the simplification. */
const MAX_ERROR = 1;

const [inputPath, outputPath] = process.argv.slice(2);

await MeshoptSimplifier.ready;
const input = openSync(inputPath, 'r');
const output = openSync(outputPath, 'w');
const header = new Uint32Array(4);
while (readSync(input, header) > 0) {
  const [vertexCount, indexCount, maxIndexCount, keepsTopology] = header;
  const positions = new Float32Array(3 * vertexCount);
  let indices: Uint32Array = new Uint32Array(indexCount);
  readSync(input, positions);
  readSync(input, indices);

  if (keepsTopology) {
    [indices] = MeshoptSimplifier.simplify(indices, positions, 3, maxIndexCount, MAX_ERROR);
  }
  if (indices.length > maxIndexCount) {
    [indices] = MeshoptSimplifier.simplifySloppy(indices, positions, 3, null, maxIndexCount, MAX_ERROR);
  }
  writeFileSync(output, Uint32Array.of(indices.length));
  writeFileSync(output, indices);
}
closeSync(output);
