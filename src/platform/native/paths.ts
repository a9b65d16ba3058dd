import { CachesDirectoryPath, DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import type { StoragePath } from '../types';

export function resolvePath(path: StoragePath): string {
  const rootDirectory = path.startsWith('cache/') ? CachesDirectoryPath : DocumentDirectoryPath;
  return rootDirectory + path.slice(path.indexOf('/'));
}

export function resolveUri(path: StoragePath): string {
  return `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs removes the `file://` prefix of a URI but does not decode its percent escapes. */
export function decodeFileUri(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

/** Creates the parent directory of `path`, excluded from iCloud backup, and returns the absolute form of `path`. */
export async function prepareDestination(path: StoragePath): Promise<string> {
  const absolutePath = resolvePath(path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
  return absolutePath;
}
