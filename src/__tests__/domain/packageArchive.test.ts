import fc from 'fast-check';
import { InvalidPackageError } from '@/domain/manifest';
import { calculateRequiredBytes, createSharedFileName, validateArchiveEntries } from '@/domain/packageArchive';

const MANIFEST = { path: 'manifest.json', sizeBytes: 100 };

test('the unpacked size is the sum of the entries', () => {
  expect(validateArchiveEntries([MANIFEST, { path: 'sheets/a..b.svg', sizeBytes: 20 }])).toBe(120);
});

test.each(['../a', 'sheets/../../a', '/a', 'C:/a', 'sheets\\..\\a'])('entry path %s is refused', path => {
  expect(() => validateArchiveEntries([MANIFEST, { path, sizeBytes: 1 }])).toThrow(InvalidPackageError);
});

test.each([
  ['more than 10,000 entries', Array(10_001).fill(MANIFEST)],
  ['a manifest above 64 MB', [{ ...MANIFEST, sizeBytes: 65 * 1024 ** 2 }]],
  ['a negative size', [MANIFEST, { path: 'geometry.glb', sizeBytes: -1 }]],
])('an archive with %s is refused', (_name, entries) => {
  expect(() => validateArchiveEntries(entries)).toThrow(InvalidPackageError);
});

test.each([
  [10, 8, 20],
  [10, 35, 45],
])('a package of %d bytes that unpacks to %d needs %d', (processedBytes, unpackedBytes, expected) => {
  expect(calculateRequiredBytes(processedBytes, unpackedBytes)).toBe(expected);
});

test.each([
  ['Façade 齿轮', 'Façade 齿轮.cadpkg'],
  ['../Valve 1/2": rev?', 'Valve 1 2 rev.cadpkg'],
  ['???', 'Model.cadpkg'],
])('model "%s" is shared as "%s"', (modelName, expected) => {
  expect(createSharedFileName(modelName)).toBe(expected);
});

test('any model name gives one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), modelName => {
      const fileName = createSharedFileName(modelName);
      expect(fileName).toMatch(/^[^./\\][^/\\]*\.cadpkg$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
