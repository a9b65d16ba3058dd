import fc from 'fast-check';
import { InvalidPackageError } from '@/domain/manifest';
import { openGlb } from '@/renderer/glbReader';
import { createTableSource, TABLE_ENTRIES } from '../support/viewerFixtures';

const glb = TABLE_ENTRIES['geometry.glb'];

async function readBatches(bytes) {
  const reader = await openGlb(createTableSource({}, { 'geometry.glb': bytes }), 'geometry.glb');
  await reader.readComponentTable();
  const chunks = await Promise.all(
    Array.from({ length: reader.chunkCount }, (_chunk, index) => reader.readChunk(index)),
  );
  return chunks.flatMap(chunk => chunk.batches);
}

test('the open tray, the glass top and the instanced legs are separate batches', async () => {
  const batches = await readBatches(glb);
  expect(
    new Set(batches.map(({ closed, transparent, instanceCount }) => ({ closed, transparent, instanceCount }))),
  ).toEqual(
    new Set([
      { closed: false, transparent: false, instanceCount: 1 },
      { closed: true, transparent: true, instanceCount: 1 },
      { closed: true, transparent: false, instanceCount: 4 },
    ]),
  );
});

test('a file that is cut off anywhere is refused', async () => {
  const property = fc.asyncProperty(fc.nat(glb.length - 1), async length => {
    await expect(readBatches(glb.slice(0, length))).rejects.toThrow(InvalidPackageError);
  });
  await fc.assert(property, { seed: 1 });
});

test('a damaged document is read or refused, and fails in no other way', async () => {
  const documentEnd = 20 + Buffer.from(glb).readUInt32LE(12);
  const property = fc.asyncProperty(fc.nat(documentEnd), fc.constantFrom(...'-09.e x"'), async (offset, character) => {
    const damaged = glb.slice().fill(character.charCodeAt(0), offset, offset + 1);
    const outcome = await readBatches(damaged).catch(error => error);
    expect(outcome instanceof InvalidPackageError || outcome.length > 0).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
