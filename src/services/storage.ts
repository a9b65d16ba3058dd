import { nanoid } from 'nanoid/non-secure';
import type { FileService, StoragePath, StorageRoot } from '@/platform/types';

export const STORAGE_ROOTS: StorageRoot[] = ['documents', 'cache'];

/** Holds received files until a user is signed in to import them. */
export const INCOMING_DIRECTORY: StoragePath = 'documents/incoming';

export interface ModelKey {
  id: string;
  ownerId: string;
}

export function getUserDirectory(root: StorageRoot, userId: string): StoragePath {
  return `${root}/users/${userId}`;
}

/** Offline copies are under `documents`. Packages fetched only for viewing are under `cache`. */
export function getPackagesDirectory(root: StorageRoot, userId: string): StoragePath {
  return `${getUserDirectory(root, userId)}/packages`;
}

export function getPackageDirectory(root: StorageRoot, model: ModelKey): StoragePath {
  return `${getPackagesDirectory(root, model.ownerId)}/${model.id}`;
}

export function getThumbnailPath(model: ModelKey): StoragePath {
  return `${getUserDirectory('cache', model.ownerId)}/thumbnails/${model.id}.png`;
}

export function getShareDirectory(userId: string): StoragePath {
  return `${getUserDirectory('cache', userId)}/share`;
}

export function getQueryCachePath(userId: string): StoragePath {
  return `${getUserDirectory('documents', userId)}/queries.json`;
}

/** Holds unfinished work. Each root has its own, so that moving a result out of it is an atomic rename. */
export function getStagingDirectory(root: StorageRoot): StoragePath {
  return `${root}/staging`;
}

/** Runs `task` with a unique directory path, and removes whatever the task leaves there. */
export async function withTemporaryDirectory<Result>(
  files: FileService,
  root: StorageRoot,
  task: (directory: StoragePath) => Promise<Result>,
): Promise<Result> {
  const directory: StoragePath = `${getStagingDirectory(root)}/${nanoid()}`;
  try {
    return await task(directory);
  } finally {
    await files.removePath(directory);
  }
}

export class InsufficientSpaceError extends Error {
  readonly missingBytes: number;

  constructor(requiredBytes: number, freeBytes: number) {
    super(`required space of ${requiredBytes} bytes exceeds free space of ${freeBytes} bytes`);
    this.name = 'InsufficientSpaceError';
    this.missingBytes = requiredBytes - freeBytes;
  }
}

export async function assertFreeSpace(files: FileService, requiredBytes: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeBytes);
  }
}
