import { CanceledError } from 'axios';
import { ApiError } from '@/api/client';
import { downloadModelFile } from '@/api/models';
import type { Model } from '@/api/types';
import type { Manifest } from '@/domain/manifest';
import { calculateRequiredBytes } from '@/domain/packageArchive';
import type { FileService, StoragePath } from '@/platform/types';
import { findDeviceModel } from '@/store/deviceIndexStore';
import { setDownload } from '@/store/transferStore';
import { calculatePercent } from '@/utils/percent';
import type { ServiceContext } from './context';
import type { LibraryModel } from './library';
import { saveOfflineCopy, withModelLock } from './offlineCopies';
import { extractPackage, validatePackage } from './packageFiles';
import { assertFreeSpace, getPackageDirectory, getPackagesDirectory, withTemporaryDirectory } from './storage';

const MAX_CACHED_PACKAGE_COUNT = 5;

/** Downloads the package of `model`, extracts it into `outputDirectory`, and reports to the transfer store. */
async function fetchPackage(
  { client, platform }: ServiceContext,
  model: Model,
  outputDirectory: StoragePath,
  signal?: AbortSignal,
): Promise<Manifest> {
  const { processedPath, processedSizeBytes, unpackedSizeBytes } = model;
  if (processedPath === null || processedSizeBytes === null || unpackedSizeBytes === null) {
    throw new ApiError('MODEL_NOT_READY', 409, `model ${model.id} has status ${model.status}, expected ready`);
  }
  if (signal?.aborted) {
    throw new CanceledError();
  }
  const controller = new AbortController();
  signal?.addEventListener('abort', () => controller.abort());

  const onProgress = (receivedBytes: number) => {
    if (!controller.signal.aborted) {
      const percent = calculatePercent(receivedBytes, processedSizeBytes);
      setDownload(model.id, { phase: 'downloading', percent, controller });
    }
  };

  try {
    onProgress(0);
    await assertFreeSpace(platform.files, calculateRequiredBytes(processedSizeBytes, unpackedSizeBytes));
    return await withTemporaryDirectory(platform.files, 'cache', async directory => {
      const archive: StoragePath = `${directory}/package.cadpkg`;
      await downloadModelFile(client, platform.transfers, processedPath, archive, {
        signal: controller.signal,
        onProgress,
      });
      setDownload(model.id, { phase: 'unpacking', percent: 100, controller });
      const { manifest } = await extractPackage(platform, archive, outputDirectory);
      if (controller.signal.aborted) {
        throw new CanceledError();
      }
      return manifest;
    });
  } finally {
    // Also drops the progress events that the native side delivers after the transfer has ended.
    controller.abort();
    setDownload(model.id, undefined);
  }
}

/** Returns null if the package is not cached, or if the system has evicted any of its files. */
function readCachedManifest(files: FileService, model: Model): Promise<Manifest | null> {
  return validatePackage(files, getPackageDirectory('cache', model)).catch(() => null);
}

/** Makes room for one more cached package by removing the oldest ones. */
async function evictCachedPackages(files: FileService, userId: string): Promise<void> {
  const directory = getPackagesDirectory('cache', userId);
  const newestFirst = (await files.listDirectory(directory)).sort((left, right) => right.modifiedAt - left.modifiedAt);
  for (const entry of newestFirst.slice(MAX_CACHED_PACKAGE_COUNT - 1)) {
    await files.removePath(`${directory}/${entry.name}`);
  }
}

export function downloadForOffline(context: ServiceContext, model: Model): Promise<void> {
  const { files } = context.platform;
  return withModelLock(model.id, async () => {
    if (findDeviceModel(model.id)) {
      return;
    }
    await withTemporaryDirectory(files, 'documents', async directory => {
      let manifest = await readCachedManifest(files, model);
      if (manifest) {
        await assertFreeSpace(files, model.unpackedSizeBytes ?? 0);
        await files.copyDirectory(getPackageDirectory('cache', model), directory);
      } else {
        manifest = await fetchPackage(context, model, directory);
      }
      const deviceModel = {
        id: model.id,
        ownerId: model.ownerId,
        packageId: manifest.packageId,
        name: model.name,
        origin: model.origin,
        dimension: model.dimension,
        sourceFormat: model.sourceFormat,
        sourceSizeBytes: model.sourceSizeBytes,
        processedSizeBytes: model.processedSizeBytes ?? 0,
        unpackedSizeBytes: model.unpackedSizeBytes ?? 0,
        componentCount: model.componentCount,
        sheetCount: model.sheetCount,
        warnings: model.warnings,
        createdAt: model.createdAt,
      };
      await saveOfflineCopy(files, deviceModel, directory);
    });
  });
}

/** Returns the directory of the extracted package: the offline copy, or else a cached one, fetched if necessary. */
export function ensurePackage(
  context: ServiceContext,
  model: LibraryModel,
  signal?: AbortSignal,
): Promise<StoragePath> {
  const { files } = context.platform;
  return withModelLock(model.id, async () => {
    const { remote } = model;
    if (!remote || findDeviceModel(model.id)) {
      return getPackageDirectory('documents', model);
    }
    const cachedDirectory = getPackageDirectory('cache', model);
    if (!(await readCachedManifest(files, remote))) {
      await files.removePath(cachedDirectory);
      await evictCachedPackages(files, model.ownerId);
      await withTemporaryDirectory(files, 'cache', async directory => {
        await fetchPackage(context, remote, directory, signal);
        await files.movePath(directory, cachedDirectory);
      });
    }
    return cachedDirectory;
  });
}
