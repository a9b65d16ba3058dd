import { ModelTooLargeError, selectLevels } from '@/domain/viewer/levelOfDetail';
import { createTableManifest } from '../../support/viewerFixtures';

const full = { path: 'geometry.glb', triangleCount: 20e6, byteLength: 600e6 };
const medium = { path: 'levels/1.glb', triangleCount: 6e6, byteLength: 180e6 };
const coarse = { path: 'levels/2.glb', triangleCount: 1.5e6, byteLength: 45e6 };
const manifest = createTableManifest({ levels: [full, medium, coarse] });

test.each([
  [8e9, { rest: full, motion: coarse, isReduced: false }],
  [2e9, { rest: medium, motion: coarse, isReduced: true }],
  [0.5e9, { rest: coarse, motion: coarse, isReduced: true }],
])('a device with %i bytes of memory gets the finest levels that fit', (memoryBytes, expected) => {
  expect(selectLevels(manifest, memoryBytes)).toEqual(expected);
});

test('a model whose coarsest level does not fit is refused', () => {
  expect(() => selectLevels(manifest, 0.1e9)).toThrow(ModelTooLargeError);
});

test('a small file that draws too many triangles opens at lower detail', () => {
  const instanced = createTableManifest({
    levels: [{ ...full, triangleCount: 150e6, byteLength: 5e6 }, medium, coarse],
  });
  expect(selectLevels(instanced, 8e9).rest).toEqual(medium);
});

test('a manifest without levels draws geometry.glb at rest and in motion', () => {
  const { rest, motion } = selectLevels(createTableManifest({ levels: undefined }), 8e9);
  expect(rest.path).toBe('geometry.glb');
  expect(motion).toBe(rest);
});
