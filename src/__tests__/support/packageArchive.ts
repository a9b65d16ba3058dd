import { strToU8, zipSync } from 'fflate';

/** Returns a .cadpkg file with a valid manifest. Its geometry is not renderable. A null entry is left out. */
export function createPackageArchive(manifestFields = {}, entries: Record<string, string | null> = {}): Uint8Array {
  const manifest = {
    version: 1,
    packageId: 'shared-package',
    name: 'Shared pump',
    sourceFormat: 'step',
    dimension: '3d',
    unit: 'mm',
    bbox: [0, 0, 0, 10, 10, 10],
    components: [createComponent('0', null)],
    layers: [],
    ...manifestFields,
  };
  const contents = {
    'manifest.json': JSON.stringify(manifest),
    'geometry.glb': 'glTF',
    'thumbnail.png': 'PNG',
    ...entries,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(contents).flatMap(([name, text]) => (text === null ? [] : [[name, strToU8(text)]])),
    ),
  );
}

export function createComponent(id: string, parentId: string | null) {
  return { id, name: `Part ${id}`, parentId, center: [5, 5, 5], boundingSize: [10, 10, 10] };
}
