import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { PackageSource } from '@/domain/packageSource';
import { createTableSource } from './viewerFixtures';

/**
 * A version 1 package of the sample floor plan. It is never regenerated, since every release must open it.
 * It has the sheets Model, A-101 Plan and A-501 Details, and 12 layers, of which E-LITE is off.
 */
const PLAN_ENTRIES = unzipSync(readFileSync(path.join(__dirname, '../fixtures/version1-drawing.cadpkg')));

export function readPlanEntry(name: string): string {
  return strFromU8(PLAN_ENTRIES[name]);
}

export const PLAN_MANIFEST = JSON.parse(readPlanEntry('manifest.json'));

export function createPlanSource(entryChanges: Record<string, string> = {}): PackageSource {
  return { ...createTableSource(), readText: jest.fn(async name => entryChanges[name] ?? readPlanEntry(name)) };
}
