/**
 * Decodes the Draco and meshopt compression of a glTF document.
 *
 * Usage: gltf.js DOCUMENT_JSON OUTPUT_GLB
 *
 * The caller has replaced every buffer and image URI by the name of a file in the working directory.
 */
import { NodeIO } from '@gltf-transform/core';
import { ALL_EXTENSIONS, EXTMeshoptCompression, KHRDracoMeshCompression } from '@gltf-transform/extensions';
import draco3d from 'draco3dgltf';
import { MeshoptDecoder } from 'meshoptimizer';

const [documentPath, outputPath] = process.argv.slice(2);

await MeshoptDecoder.ready;
const io = new NodeIO().registerExtensions(ALL_EXTENSIONS).registerDependencies({
  'draco3d.decoder': await draco3d.createDecoderModule(),
  'meshopt.decoder': MeshoptDecoder,
});
const gltfDocument = await io.read(documentPath);
gltfDocument.createExtension(KHRDracoMeshCompression).dispose();
gltfDocument.createExtension(EXTMeshoptCompression).dispose();
await io.write(outputPath, gltfDocument);
