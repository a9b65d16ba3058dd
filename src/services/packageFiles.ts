import {
  InvalidPackageError,
  listRequiredEntries,
  MANIFEST_ENTRY,
  parseManifest,
  type Manifest,
} from '@/domain/manifest';
import { validateArchiveEntries } from '@/domain/packageArchive';
import type { PackageSource } from '@/domain/packageSource';
import { parseSavedViews, SAVED_VIEWS_ENTRY, type SavedView } from '@/domain/review/savedViews';
import type { FileService, PlatformServices, StoragePath } from '@/platform/types';
import { assertFreeSpace } from './storage';

export function createPackageSource(files: FileService, directory: StoragePath): PackageSource {
  return {
    hasEntry: entryName => files.exists(`${directory}/${entryName}`),
    readText: entryName => files.readText(`${directory}/${entryName}`),
    readBytes: (entryName, byteOffset, byteLength) =>
      files.readBytes(`${directory}/${entryName}`, byteOffset, byteLength),
    getUri: entryName => files.getUri(`${directory}/${entryName}`),
  };
}

/** Reads the manifest of an extracted package and checks that every entry it refers to exists. */
export async function validatePackage(files: FileService, directory: StoragePath): Promise<Manifest> {
  const manifest = parseManifest(await files.readText(`${directory}/${MANIFEST_ENTRY}`));
  for (const entryName of listRequiredEntries(manifest)) {
    if (!(await files.exists(`${directory}/${entryName}`))) {
      throw new InvalidPackageError(`entry ${entryName} is missing`);
    }
  }
  return manifest;
}

export async function extractPackage(
  { files, zip }: PlatformServices,
  archive: StoragePath,
  outputDirectory: StoragePath,
): Promise<{ manifest: Manifest; unpackedSizeBytes: number }> {
  const unpackedSizeBytes = validateArchiveEntries(await zip.listEntries(archive));
  await assertFreeSpace(files, unpackedSizeBytes);
  await zip.extractArchive(archive, outputDirectory);
  return { manifest: await validatePackage(files, outputDirectory), unpackedSizeBytes };
}

/** Returns the views that the sender of an extracted package had saved. */
export async function readSavedViews(files: FileService, directory: StoragePath): Promise<SavedView[]> {
  const path: StoragePath = `${directory}/${SAVED_VIEWS_ENTRY}`;
  return (await files.exists(path)) ? parseSavedViews(await files.readText(path)) : [];
}
