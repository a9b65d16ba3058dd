import { listContents, unzip, zip as zipDirectory } from 'react-native-zip-archive';
import type { ZipService } from '../types';
import { prepareDestination, resolvePath } from './paths';

export const zip: ZipService = {
  async listEntries(archive) {
    const entries = await listContents(resolvePath(archive));
    return entries.map(entry => ({ path: entry.path, sizeBytes: entry.size }));
  },

  async extractArchive(archive, outputDirectory) {
    await unzip(resolvePath(archive), await prepareDestination(outputDirectory));
  },

  async createArchive(sourceDirectory, archive) {
    await zipDirectory(resolvePath(sourceDirectory), await prepareDestination(archive));
  },
};
