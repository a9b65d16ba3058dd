import Ajv from 'ajv';
import fc from 'fast-check';
import { InvalidPackageError, listRequiredEntries, parseManifest } from '@/domain/manifest';
import schema from '../../../docs/manifest.schema.json';
import { PLAN_MANIFEST } from '../support/drawingFixtures';
import { createTableManifest, TABLE_MANIFEST } from '../support/viewerFixtures';

const matchesSchema = new Ajv().compile(schema);
const flatManifest = { ...TABLE_MANIFEST, dimension: '2d', components: [], levels: [] };
const layoutSheet = PLAN_MANIFEST.sheets[1];
const bounds = [0, 0, 420, 297];
const drawingManifest = {
  ...flatManifest,
  sheets: [{ ...layoutSheet, bounds, fitBounds: bounds, tiles: [{ ...layoutSheet.tiles[0], bounds }] }],
  layers: [{ name: 'Walls', visible: true, color: '#ff0000' }],
};
const documentManifest = { ...flatManifest, documentPath: 'document.pdf', sheets: [{ name: 'Page 1' }] };

function isAccepted(manifest) {
  try {
    return Boolean(parseManifest(JSON.stringify(manifest)));
  } catch (error) {
    expect(error).toBeInstanceOf(InvalidPackageError);
    return false;
  }
}

/** Returns every copy of value in which one field, at any depth, is replacement. */
function listMutations(value, replacement) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return Object.keys(value).flatMap(key =>
    [replacement, ...listMutations(value[key], replacement)].map(field =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: field }),
    ),
  );
}

function createComponents(...idPairs) {
  return idPairs.map(([id, parentId]) => ({ id, parentId, name: id, center: [0, 0, 0], boundingSize: [1, 1, 1] }));
}

test.each([
  ['model', TABLE_MANIFEST, ['manifest.json', 'geometry.glb', 'levels/1.glb']],
  ['drawing', drawingManifest, ['manifest.json', 'sheets/1.svg']],
  ['PDF', documentManifest, ['manifest.json', 'document.pdf']],
])('a %s manifest names its required entries', (_kind, manifest, expected) => {
  expect(listRequiredEntries(parseManifest(JSON.stringify(manifest)))).toEqual(expected);
});

test.each([[undefined], [null], ['../text'], [0.5], [true], [[]], [{}]])(
  'the reader agrees with the JSON Schema when any field is %j',
  replacement => {
    const singlePart = {
      ...TABLE_MANIFEST,
      unitOverride: 'cm',
      upAxisOverride: '-y',
      components: createComponents(['0', null]),
    };
    const mutations = [singlePart, drawingManifest, documentManifest]
      .flatMap(manifest => listMutations(manifest, replacement))
      .map(mutation => JSON.parse(JSON.stringify(mutation)))
      // The schema cannot express that a parent must exist.
      .filter(mutation => typeof mutation.components?.[0]?.parentId !== 'string');
    expect(mutations.filter(mutation => isAccepted(mutation) !== matchesSchema(mutation))).toEqual([]);
  },
);

test.each([
  ['an unknown version', { version: 2 }],
  ['an inverted bounding box', { bbox: [1, 0, 0, 0, 1, 1] }],
  ['a cyclic tree', { components: createComponents(['a', 'b'], ['b', 'a']) }],
  ['a component that is its own parent', { components: createComponents(['a', 'a']) }],
  ['a repeated component ID', { components: createComponents(['a', null], ['a', null]) }],
  ['a subtree that is not contiguous', { components: createComponents(['a', null], ['b', null], ['c', 'a']) }],
  [
    'an escaping sheet path',
    { ...drawingManifest, sheets: [{ ...PLAN_MANIFEST.sheets[0], path: 'sheets/../../a.svg' }] },
  ],
])('a manifest with %s is refused', (_fault, changes) => {
  expect(() => createTableManifest(changes)).toThrow(InvalidPackageError);
});

test('a manifest that is cut off anywhere is refused', () => {
  const text = JSON.stringify(TABLE_MANIFEST);
  const property = fc.property(fc.nat(text.length - 1), length => {
    expect(() => parseManifest(text.slice(0, length))).toThrow(InvalidPackageError);
  });
  fc.assert(property, { seed: 1 });
});

test('a byte order mark and unknown fields are ignored', () => {
  expect(parseManifest('\uFEFF' + JSON.stringify({ ...TABLE_MANIFEST, futureField: 1 }))).toEqual(
    createTableManifest(),
  );
});
