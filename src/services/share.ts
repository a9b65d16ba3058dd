import { MANIFEST_ENTRY } from '@/domain/manifest';
import { createPackageFileName, PACKAGE_MIME_TYPE } from '@/domain/packageArchive';
import type { FileService, StoragePath } from '@/platform/types';
import { readManifestOverrides } from '@/store/viewerStateStore';
import type { ServiceContext } from './context';
import { ensurePackage } from './download';
import type { LibraryModel } from './library';
import { assertFreeSpace, getShareDirectory, withTemporaryDirectory } from './storage';

/** Returns the entries, by name, that the shared copy adds to the stored package or replaces in it. */
async function createSharedEntries(
  files: FileService,
  model: LibraryModel,
  packageDirectory: StoragePath,
): Promise<Record<string, string | Uint8Array>> {
  // Parsed without the schema, so that fields written by a later release are passed on.
  const manifest: object = JSON.parse(await files.readText(`${packageDirectory}/${MANIFEST_ENTRY}`));
  const overrides = await readManifestOverrides(model.id);
  return { [MANIFEST_ENTRY]: JSON.stringify({ ...manifest, ...overrides, name: model.name }) };
}

/** Builds a package with the model's current name and corrections, and opens the share sheet for it. */
export async function shareModel(context: ServiceContext, model: LibraryModel): Promise<void> {
  const { files, zip } = context.platform;
  const packageDirectory = await ensurePackage(context, model);

  // The receiving app may read the file after the share sheet has closed, so it is kept until the next share.
  const shareDirectory = getShareDirectory(model.ownerId);
  const archive: StoragePath = `${shareDirectory}/${model.id}/${createPackageFileName(model.name)}`;
  await files.removePath(shareDirectory);
  await assertFreeSpace(files, (model.unpackedSizeBytes ?? 0) + (model.processedSizeBytes ?? 0));

  await withTemporaryDirectory(files, 'cache', async directory => {
    await files.copyDirectory(packageDirectory, directory);
    const entries = await createSharedEntries(files, model, packageDirectory);
    for (const [entryName, content] of Object.entries(entries)) {
      await files.writeFile(`${directory}/${entryName}`, content);
    }
    await zip.createArchive(directory, archive);
  });
  await context.platform.shareFile(archive, PACKAGE_MIME_TYPE);
}
