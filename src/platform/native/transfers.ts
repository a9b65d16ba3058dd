import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import type { TransferService } from '../types';
import { prepareDestination } from './paths';

const PROGRESS_INTERVAL_MS = 100;
const IDLE_TIMEOUT_MS = 30_000;

export const transfers: TransferService = {
  uploadFile: (file, { url, headers, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
    }),

  async downloadFile(destination, { url, headers, signal, onProgress }) {
    const toFile = await prepareDestination(destination);
    if (signal?.aborted) {
      throw new Error(`Download of ${url} was aborted`);
    }
    return new Promise((resolve, reject) => {
      const { jobId, promise } = downloadFile({
        fromUrl: url,
        toFile,
        headers,
        cacheable: false,
        connectionTimeout: IDLE_TIMEOUT_MS,
        readTimeout: IDLE_TIMEOUT_MS,
        progressInterval: PROGRESS_INTERVAL_MS,
        progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
        // On iOS, `promise` never settles if the connection drops after a resumable response: only this is called.
        resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
      });
      const abortDownload = () => {
        stopDownload(jobId);
        reject(new Error(`Download of ${url} was aborted`));
      };
      signal?.addEventListener('abort', abortDownload);
      promise
        .then(({ statusCode, body }) => resolve({ status: statusCode, body: body ?? '' }), reject)
        .finally(() => signal?.removeEventListener('abort', abortDownload));
    });
  },
};
