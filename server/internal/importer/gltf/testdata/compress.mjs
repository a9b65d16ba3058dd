// Prints a glTF file as a compressed GLB.
// Arguments: a path from which the libraries resolve, the input file, and the class name of the extension.
import { createRequire } from 'node:module';

const [libraryPath, inputPath, extensionName] = process.argv.slice(2);
const requireLibrary = createRequire(libraryPath);
const extension = requireLibrary('@gltf-transform/extensions')[extensionName];
const { MeshoptEncoder } = requireLibrary('meshoptimizer');
await MeshoptEncoder.ready;

const io = new (requireLibrary('@gltf-transform/core').NodeIO)().registerExtensions([extension]).registerDependencies({
  'draco3d.encoder': await requireLibrary('draco3dgltf').createEncoderModule(),
  'meshopt.encoder': MeshoptEncoder,
});
const gltfDocument = await io.read(inputPath);
// Draco compresses only indexed primitives.
const indices = gltfDocument.createAccessor().setArray(Uint16Array.of(0, 1, 2));
gltfDocument.getRoot().listMeshes()[0].listPrimitives()[0].setIndices(indices);
gltfDocument.createExtension(extension).setRequired(true);
process.stdout.write(await io.writeBinary(gltfDocument));
