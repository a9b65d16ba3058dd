import { downloadModelFile } from '@/api/models';
import { THUMBNAIL_ENTRY } from '@/domain/manifest';
import type { FileService, StoragePath } from '@/platform/types';
import type { ServiceContext } from './context';
import { withModelLock } from './offlineCopies';
import { getPackageDirectory, getThumbnailPath, withTemporaryDirectory, type ModelKey } from './storage';

/** Returns the URI of the thumbnail in the offline copy of `model`, or null if its package has none. */
export function getOfflineThumbnail(files: FileService, model: ModelKey): Promise<string | null> {
  const path: StoragePath = `${getPackageDirectory('documents', model)}/${THUMBNAIL_ENTRY}`;
  // The index lists a model before its directory is in place, and the lock is held until it is.
  return withModelLock(model.id, async () => ((await files.exists(path)) ? files.getUri(path) : null));
}

/** Returns the URI of the cached thumbnail of `model`, which is downloaded from `serverPath` on first use. */
export async function fetchThumbnail(
  { client, platform }: ServiceContext,
  model: ModelKey,
  serverPath: string,
  signal: AbortSignal,
): Promise<string> {
  const { files, transfers } = platform;
  const path = getThumbnailPath(model);
  if (!(await files.exists(path))) {
    await withTemporaryDirectory(files, 'cache', async directory => {
      const temporaryPath: StoragePath = `${directory}/${THUMBNAIL_ENTRY}`;
      await downloadModelFile(client, transfers, serverPath, temporaryPath, { signal });
      if (!(await files.exists(path))) {
        await files.movePath(temporaryPath, path);
      }
    });
  }
  return files.getUri(path);
}
