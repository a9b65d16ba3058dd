import { MANIFEST_ENTRY } from '@/domain/manifest';
import { createSharedFileName, PACKAGE_MIME_TYPE } from '@/domain/packageArchive';
import { SAVED_VIEWS_ENTRY, serializeSavedViews } from '@/domain/review/savedViews';
import type { CapturableView, FileService, PlatformServices, StoragePath } from '@/platform/types';
import { loadSavedViews } from '@/store/savedViewStore';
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
  return {
    [MANIFEST_ENTRY]: JSON.stringify({ ...manifest, ...overrides, name: model.name }),
    [SAVED_VIEWS_ENTRY]: serializeSavedViews(await loadSavedViews(model.id)),
  };
}

/** Builds a package with the model's current name, corrections and saved views, and opens the share sheet for it. */
export async function shareModel(context: ServiceContext, model: LibraryModel): Promise<void> {
  const { files, zip } = context.platform;
  const packageDirectory = await ensurePackage(context, model);

  // The receiving app may read the file after the share sheet has closed, so it is kept until the next share.
  const shareDirectory = getShareDirectory(model.ownerId);
  const archive: StoragePath = `${shareDirectory}/${model.id}/${createSharedFileName(model.name)}`;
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

/** Opens the share sheet for a PNG picture of `view`, named after `model`. */
export async function shareSnapshot(
  platform: PlatformServices,
  model: LibraryModel,
  view: CapturableView,
): Promise<void> {
  const path: StoragePath = `${getShareDirectory(model.ownerId)}/${model.id}/${createSharedFileName(model.name, 'png')}`;
  await platform.files.removePath(path);
  await platform.captureView(view, path);
  await platform.shareFile(path, 'image/png');
}
