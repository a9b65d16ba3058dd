import { InvalidPackageError, MANIFEST_ENTRY } from './manifest';

export const PACKAGE_EXTENSION = 'cadpkg';
export const PACKAGE_MIME_TYPE = 'application/vnd.cutaway.cadpkg';

const MAX_ENTRY_COUNT = 10_000;
const MAX_UNPACKED_BYTES = 2 * 1024 ** 3;
/** The manifest is parsed as one string, so it has a lower limit than the archive. */
const MAX_MANIFEST_BYTES = 64 * 1024 ** 2;
/** 60 code points of at most 4 bytes each, plus the extension, fit the 255-byte limit of a file name. */
const MAX_FILE_NAME_LENGTH = 60;

function isContainedPath(path: string): boolean {
  return !/^\/|[\\:]/.test(path) && !path.split('/').includes('..');
}

/** Checks the directory of an archive before extraction and returns its unpacked size in bytes. */
export function validateArchiveEntries(entries: readonly { path: string; sizeBytes: number }[]): number {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new InvalidPackageError(`entry count ${entries.length} exceeds ${MAX_ENTRY_COUNT}`);
  }
  if (!entries.some(entry => entry.path === MANIFEST_ENTRY)) {
    throw new InvalidPackageError(`entry ${MANIFEST_ENTRY} is missing`);
  }
  let unpackedBytes = 0;
  for (const { path, sizeBytes } of entries) {
    if (!isContainedPath(path)) {
      throw new InvalidPackageError(`entry path ${path} is outside the package`);
    }
    if (sizeBytes < 0 || (path === MANIFEST_ENTRY && sizeBytes > MAX_MANIFEST_BYTES)) {
      throw new InvalidPackageError(`size ${sizeBytes} of entry ${path} is out of range`);
    }
    unpackedBytes += sizeBytes;
  }
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new InvalidPackageError(`unpacked size ${unpackedBytes} exceeds ${MAX_UNPACKED_BYTES} bytes`);
  }
  return unpackedBytes;
}

/** A download needs twice its size, and room for the archive and its extracted content at once. */
export function calculateRequiredBytes(processedSizeBytes: number, unpackedSizeBytes: number): number {
  return processedSizeBytes + Math.max(processedSizeBytes, unpackedSizeBytes);
}

/** Returns a file name that iOS, Android and Windows all accept. */
export function createSharedFileName(modelName: string, extension: string = PACKAGE_EXTENSION): string {
  const sanitizedName = modelName.replace(/[\p{Cc}\s/\\:*?"<>|#%]+/gu, ' ').replace(/^[\s.]+/, '');
  const baseName = [...sanitizedName].slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
  return `${baseName || 'Model'}.${extension}`;
}
