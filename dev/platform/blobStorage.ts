import { unzipSync, zipSync, type Zippable } from 'fflate';
import type { ArchiveEntry, DirectoryEntry, FileService, ZipService } from '@/platform/types';

export interface StoredFile {
  blob: Blob;
  modifiedAt: number;
}

/** A flat store of files by path: IndexedDB in the preview, a `Map` in unit tests. Directories are implicit. */
export interface BlobStore {
  get(path: string): Promise<StoredFile | undefined> | StoredFile | undefined;
  set(path: string, file: StoredFile): unknown;
  delete(path: string): unknown;
  keys(): Promise<Iterable<string>> | Iterable<string>;
}

export async function writeBlob(store: BlobStore, path: string, content: Blob | string | Uint8Array): Promise<void> {
  await store.set(path, { blob: new Blob([content as BlobPart]), modifiedAt: Date.now() });
}

export async function readBlob(store: BlobStore, path: string): Promise<Blob> {
  const file = await store.get(path);
  if (!file) {
    throw new Error(`file ${path} does not exist`);
  }
  return file.blob;
}

async function readAllBytes(store: BlobStore, path: string): Promise<Uint8Array> {
  return new Uint8Array(await (await readBlob(store, path)).arrayBuffer());
}

/** Lists the file `path`, or every file below the directory `path`. */
async function listTree(store: BlobStore, path: string): Promise<string[]> {
  return [...(await store.keys())].filter(key => key === path || key.startsWith(`${path}/`));
}

export function createBlobFileService(store: BlobStore, getFreeBytes: () => Promise<number>): FileService {
  const files: FileService = {
    getFreeBytes,
    exists: async path => (await listTree(store, path)).length > 0,
    readText: async path => (await readBlob(store, path)).text(),
    writeFile: (path, content) => writeBlob(store, path, content),
    getUri: async path => URL.createObjectURL(await readBlob(store, path)),

    async listDirectory(directory) {
      const entries = new Map<string, DirectoryEntry>();
      for (const path of await listTree(store, directory)) {
        const [name] = path.slice(directory.length + 1).split('/');
        const file = await store.get(path);
        entries.set(name, { name, sizeBytes: file?.blob.size ?? 0, modifiedAt: file?.modifiedAt ?? 0 });
      }
      return [...entries.values()];
    },

    async readBytes(path, byteOffset, byteLength) {
      const blob = await readBlob(store, path);
      return new Uint8Array(await blob.slice(byteOffset, byteOffset + byteLength).arrayBuffer());
    },

    async copyDirectory(source, destination) {
      if (!(await files.exists(source)) || (await files.exists(destination))) {
        throw new Error(`source ${source} does not exist, or destination ${destination} does`);
      }
      for (const path of await listTree(store, source)) {
        await writeBlob(store, destination + path.slice(source.length), await readBlob(store, path));
      }
    },

    async movePath(source, destination) {
      await files.copyDirectory(source, destination);
      await files.removePath(source);
    },

    async removePath(path) {
      await Promise.all((await listTree(store, path)).map(filePath => store.delete(filePath)));
    },
  };
  return files;
}

export function createBlobZipService(store: BlobStore): ZipService {
  return {
    async listEntries(archive) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await readAllBytes(store, archive), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize });
          return false;
        },
      });
      return entries;
    },

    async extractArchive(archive, outputDirectory) {
      const entries = unzipSync(await readAllBytes(store, archive), { filter: ({ name }) => !name.endsWith('/') });
      for (const [entryName, content] of Object.entries(entries)) {
        await writeBlob(store, `${outputDirectory}/${entryName}`, content);
      }
    },

    async createArchive(sourceDirectory, archive) {
      const entries: Zippable = {};
      for (const path of await listTree(store, sourceDirectory)) {
        entries[path.slice(sourceDirectory.length + 1)] = await readAllBytes(store, path);
      }
      await writeBlob(store, archive, zipSync(entries));
    },
  };
}
