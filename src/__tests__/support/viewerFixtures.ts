import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseManifest } from '@/domain/manifest';
import type { PackageSource } from '@/domain/packageSource';
import { createScene } from '@/domain/viewer/scene';
import { createSessionState, parseViewerState } from '@/domain/viewer/viewerState';

/**
 * A version 1 package from the server's writer. It is never regenerated, since every release must open it.
 * It holds a table from the origin to (1000, 600, 750) mm, with two levels of detail and these components:
 *
 *   0 Table: 1 Glass top, 2 Left legs (3 Front leg, 4 Rear leg), 5 Right legs (6, 7), 8 Café tray
 */
export const TABLE_ENTRIES = unzipSync(readFileSync(path.join(__dirname, '../fixtures/version1.cadpkg')));
export const TABLE_MANIFEST = JSON.parse(Buffer.from(TABLE_ENTRIES['manifest.json']).toString());

export function createTableSource(manifestChanges = {}, entryChanges: Record<string, Uint8Array> = {}): PackageSource {
  const entries = { ...TABLE_ENTRIES, ...entryChanges };
  return {
    hasEntry: async name => entries[name] !== undefined,
    readText: async () => JSON.stringify({ ...TABLE_MANIFEST, ...manifestChanges }),
    readBytes: async (name, byteOffset, byteLength) => entries[name].slice(byteOffset, byteOffset + byteLength),
    getUri: async name => `file:///${name}`,
  };
}

export function createTableManifest(changes = {}) {
  return parseManifest(JSON.stringify({ ...TABLE_MANIFEST, ...changes }));
}

export function createTableScene(stateChanges = {}, manifestChanges = {}) {
  return createScene(createTableManifest(manifestChanges), createSessionState(parseViewerState(stateChanges)));
}
