import { exists, getFSInfo, moveFile, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Directory, File, FileMode } from 'expo-file-system';
import type { FileService } from '../types';
import { prepareDestination, resolvePath, resolveUri } from './paths';

/** File content goes through expo-file-system, because react-native-fs converts it to base64 in JavaScript. */
export const files: FileService = {
  exists: path => exists(resolvePath(path)),

  async listDirectory(directory) {
    if (!(await files.exists(directory))) {
      return [];
    }
    const entries = await readDir(resolvePath(directory));
    return entries.map(entry => ({ name: entry.name, sizeBytes: entry.size, modifiedAt: entry.mtime?.getTime() ?? 0 }));
  },

  readText: path => new File(resolveUri(path)).text(),

  async readBytes(path, byteOffset, byteLength) {
    const handle = new File(resolveUri(path)).open(FileMode.ReadOnly);
    try {
      handle.offset = byteOffset;
      return handle.readBytes(byteLength);
    } finally {
      handle.close();
    }
  },

  async writeFile(path, content) {
    await prepareDestination(path);
    new File(resolveUri(path)).write(content);
  },

  async copyDirectory(source, destination) {
    await prepareDestination(destination);
    await new Directory(resolveUri(source)).copy(new Directory(resolveUri(destination)));
  },

  async movePath(source, destination) {
    await moveFile(resolvePath(source), await prepareDestination(destination));
  },

  async removePath(path) {
    if (await files.exists(path)) {
      await unlink(resolvePath(path));
    }
  },

  getUri: async path => resolveUri(path),

  getFreeBytes: async () => (await getFSInfo()).freeSpace,
};
