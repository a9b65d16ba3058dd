import { nanoid } from 'nanoid/non-secure';
import { MAX_MODEL_NAME_LENGTH } from '@/domain/formInputs';
import type { Manifest } from '@/domain/manifest';
import { mergeSavedViews } from '@/domain/review/savedViews';
import type { DirectoryEntry, FileService, IncomingFile, StoragePath } from '@/platform/types';
import { useActionQueueStore } from '@/store/actionQueueStore';
import { listDeviceModels, type DeviceModel } from '@/store/deviceIndexStore';
import { setHasPendingFiles, setImportFailure } from '@/store/incomingFileStore';
import { updateSavedViews } from '@/store/savedViewStore';
import { createKeyedMutex } from '@/utils/mutex';
import type { ServiceContext } from './context';
import { mergeLibrary, type LibraryModel } from './library';
import { getCachedModels } from './modelCache';
import { saveOfflineCopy, withModelLock } from './offlineCopies';
import { extractPackage, readSavedViews } from './packageFiles';
import { getPackageDirectory, INCOMING_DIRECTORY, withTemporaryDirectory } from './storage';

/** These bound what a received file adds to the device index. The viewer reads all warnings from the manifest. */
const MAX_WARNING_COUNT = 20;
const MAX_WARNING_LENGTH = 500;
const MAX_EXTENSION_LENGTH = 12;

export interface ImportedModel {
  modelId: string;
  isDuplicate: boolean;
  /** True if the sender's saved views are damaged, or too large to store. */
  areViewsSkipped: boolean;
}

const withDirectoryLock = createKeyedMutex();

/** Copies `file` into app storage at once, where it outlasts sign-in and a restart. */
export async function receiveFile(files: FileService, file: IncomingFile): Promise<void> {
  try {
    await withTemporaryDirectory(files, 'documents', async directory => {
      await file.saveTo(`${directory}/received`);
      await files.movePath(`${directory}/received`, `${INCOMING_DIRECTORY}/${nanoid()}.cadpkg`);
    });
    setHasPendingFiles(true);
  } catch (error) {
    setImportFailure({ error });
  }
}

function truncateText(text: string, maxLength: number): string {
  return [...text.slice(0, 2 * maxLength)].slice(0, maxLength).join('');
}

function summarizeManifest(manifest: Manifest) {
  const parentIds = new Set(manifest.components.map(component => component.parentId));
  return {
    packageId: manifest.packageId,
    name: truncateText(manifest.name.trim(), MAX_MODEL_NAME_LENGTH) || 'Shared model',
    dimension: manifest.dimension,
    sourceFormat: manifest.sourceFormat ? truncateText(manifest.sourceFormat, MAX_EXTENSION_LENGTH) : null,
    componentCount: manifest.components.filter(component => !parentIds.has(component.id)).length,
    sheetCount: manifest.sheets.length,
    warnings: manifest.warnings.slice(0, MAX_WARNING_COUNT).map(({ code, detail }) => ({
      code: truncateText(code, MAX_WARNING_LENGTH),
      detail: truncateText(detail, MAX_WARNING_LENGTH),
    })),
  } satisfies Partial<DeviceModel>;
}

function findModelOfPackage({ queryClient, userId }: ServiceContext, packageId: string): LibraryModel | undefined {
  const deviceModels = listDeviceModels().filter(model => model.ownerId === userId);
  const library = mergeLibrary(getCachedModels(queryClient), deviceModels, useActionQueueStore.getState().queue);
  return library.find(model => model.packageId === packageId);
}

/** Merges the views of the package in `directory` into the stored ones. Returns false on failure: they are optional. */
async function importSavedViews(files: FileService, directory: StoragePath, modelId: string): Promise<boolean> {
  try {
    const receivedViews = await readSavedViews(files, directory);
    await updateSavedViews(modelId, views => mergeSavedViews(views, receivedViews));
    return true;
  } catch {
    return false;
  }
}

function importPackage(context: ServiceContext, entry: DirectoryEntry): Promise<ImportedModel> {
  const { files } = context.platform;
  return withTemporaryDirectory(files, 'documents', async directory => {
    // Moved to staging first: if this file kills the app, the next launch discards it instead of trying again.
    const archive: StoragePath = `${directory}/${entry.name}`;
    await files.movePath(`${INCOMING_DIRECTORY}/${entry.name}`, archive);

    const outputDirectory: StoragePath = `${directory}/extracted`;
    const { manifest, unpackedSizeBytes } = await extractPackage(context.platform, archive, outputDirectory);
    const existing = findModelOfPackage(context, manifest.packageId);
    if (existing?.offline) {
      const areViewsSkipped = !(await importSavedViews(files, outputDirectory, existing.id));
      return { modelId: existing.id, isDuplicate: true, areViewsSkipped };
    }

    // The package of one of the user's own uploads becomes the offline copy of that model.
    const summary = summarizeManifest(manifest);
    const model: DeviceModel = {
      ...summary,
      id: existing?.id ?? nanoid(),
      ownerId: context.userId,
      name: existing?.name ?? summary.name,
      origin: existing?.origin ?? 'shared',
      sourceSizeBytes: existing?.sourceSizeBytes ?? null,
      processedSizeBytes: entry.sizeBytes,
      unpackedSizeBytes,
      createdAt: existing?.createdAt ?? new Date().toISOString(),
    };
    await withModelLock(model.id, () => saveOfflineCopy(files, model, outputDirectory));
    const areViewsSkipped = !(await importSavedViews(files, getPackageDirectory('documents', model), model.id));
    return { modelId: model.id, isDuplicate: existing !== undefined, areViewsSkipped };
  });
}

/** Imports every received file for the signed-in user. Needs no network and costs no credits. */
export function importIncomingFiles(
  context: ServiceContext,
  onImported: (imported: ImportedModel) => void,
): Promise<void> {
  setHasPendingFiles(false);
  return withDirectoryLock(INCOMING_DIRECTORY, async () => {
    for (const entry of await context.platform.files.listDirectory(INCOMING_DIRECTORY)) {
      await importPackage(context, entry).then(onImported, (error: unknown) => setImportFailure({ error }));
    }
  });
}
