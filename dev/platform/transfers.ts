import axios from 'axios';
import type { TransferService } from '@/platform/types';
import { writeBlob } from './blobStorage';
import { indexedDbStore } from './indexedDbStore';
import { pickedFiles } from './picker';

const client = axios.create({ validateStatus: null });

export const transfers: TransferService = {
  async uploadFile(file, { url, headers, signal, onProgress }) {
    const { status, data } = await client.put<string>(url, pickedFiles.get(file.uri), {
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      signal,
      responseType: 'text',
      onUploadProgress: ({ loaded }) => onProgress?.(loaded),
    });
    return { status, body: data };
  },

  async downloadFile(destination, { url, headers, signal, onProgress }) {
    const { status, data } = await client.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
    });
    if (status !== 200) {
      return { status, body: await data.text() };
    }
    await writeBlob(indexedDbStore, destination, data);
    return { status, body: '' };
  },
};
