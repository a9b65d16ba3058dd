import fc from 'fast-check';
import { BYTES_PER_CREDIT, calculateCreditCost, getFileExtension, validateUpload } from '@/domain/upload';

const MEGABYTE = 1024 * 1024;

test.each([
  [1, 1],
  [50 * MEGABYTE, 1],
  [50 * MEGABYTE + 1, 2],
  [120 * MEGABYTE, 3],
  [500 * MEGABYTE, 10],
])('%d bytes cost %d credits', (sizeBytes, expected) => {
  expect(calculateCreditCost(sizeBytes)).toBe(expected);
});

test('the cost is the smallest number of credits that covers the size', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 * MEGABYTE }), sizeBytes => {
      const unusedBytes = calculateCreditCost(sizeBytes) * BYTES_PER_CREDIT - sizeBytes;
      expect(unusedBytes).toBeGreaterThanOrEqual(0);
      expect(unusedBytes).toBeLessThan(BYTES_PER_CREDIT);
    }),
    { seed: 1 },
  );
});

test.each([
  ['Gearbox.STEP', 'step'],
  ['rev.2.final.stp', 'stp'],
  ['base.prt.3', 'prt'],
  ['TOP.ASM.12', 'asm'],
  ['plan.dwg.1', '1'],
  ['step', ''],
  ['model.', ''],
])('the extension of %s is "%s"', (fileName, expected) => {
  expect(getFileExtension(fileName)).toBe(expected);
});

test('a file of exactly the size limit is accepted', () => {
  const rules = { formats: [{ extensions: ['step'] }], maxSourceSizeBytes: 500 * MEGABYTE };

  expect(validateUpload({ name: 'Plant.step', sizeBytes: 500 * MEGABYTE }, rules)).toBeNull();
});
