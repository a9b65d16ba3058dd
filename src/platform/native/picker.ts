import { copyFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickerService } from '../types';
import { decodeFileUri, prepareDestination } from './paths';

export const picker: PickerService = {
  async pickFile() {
    try {
      // Most CAD formats have no registered type, so any narrower filter would disable them in the picker.
      const [{ uri, name, size }] = await pick({ mode: 'import', type: [types.allFiles] });
      return { uri, name: name ?? new File(uri).name, sizeBytes: size ?? new File(uri).size };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async copyFile(file, destination) {
    await copyFile(decodeFileUri(file.uri), await prepareDestination(destination));
  },

  async releaseFile(file) {
    // In import mode iOS returns a temporary copy, whereas Android returns the user's own document.
    const path = decodeFileUri(file.uri);
    if (Platform.OS === 'ios' && (await exists(path))) {
      await unlink(path);
    }
  },
};
