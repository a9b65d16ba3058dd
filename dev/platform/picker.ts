import type { PickerService } from '@/platform/types';
import { writeBlob } from './blobStorage';
import { indexedDbStore } from './indexedDbStore';

/** The picked files by URI. A `File` refers to the disk, so the browser streams it when it is uploaded. */
export const pickedFiles = new Map<string, File>();

export const picker: PickerService = {
  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.oncancel = input.onchange = () => {
        const file = input.files?.[0];
        input.remove();
        if (!file) {
          return resolve(null);
        }
        const uri = URL.createObjectURL(file);
        pickedFiles.set(uri, file);
        resolve({ uri, name: file.name, sizeBytes: file.size });
      };
      document.body.append(input);
      input.click();
    }),

  copyFile: ({ uri }, destination) => writeBlob(indexedDbStore, destination, pickedFiles.get(uri)!),

  async releaseFile({ uri }) {
    pickedFiles.delete(uri);
    URL.revokeObjectURL(uri);
  },
};
