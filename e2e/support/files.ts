import { test } from '@playwright/test';
import { truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLES_DIRECTORY } from './settings';

export const MEGABYTE = 1024 * 1024;
export const GEARBOX_PATH = path.join(SAMPLES_DIRECTORY, 'gearbox.step');

const TETRAHEDRON_FACES = [
  ['0 0 0', '0 10 0', '10 0 0'],
  ['0 0 0', '10 0 0', '0 0 10'],
  ['0 0 0', '0 0 10', '0 10 0'],
  ['10 0 0', '0 10 0', '0 0 10'],
];

/** Returns an STL file that converts at once, to a model called `modelName`. */
export function createStlFile(modelName: string): { name: string; buffer: Buffer } {
  const facets = TETRAHEDRON_FACES.map(
    vertices =>
      `facet normal 0 0 0\nouter loop\n${vertices.map(vertex => `vertex ${vertex}\n`).join('')}endloop\nendfacet\n`,
  );
  return { name: `${modelName}.stl`, buffer: Buffer.from(`solid part\n${facets.join('')}endsolid part\n`) };
}

/** Writes a zero-filled file that occupies no disk space, and returns its path. */
export async function createSparseFile(fileName: string, sizeBytes: number): Promise<string> {
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, '');
  await truncate(filePath, sizeBytes);
  return filePath;
}
