import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { TransferRequest, TransferResponse } from '@/platform/types';

export type TransferOptions = Pick<TransferRequest, 'signal' | 'onProgress'>;

/**
 * Returns the request options that send an axios request through a native streaming transfer. The request keeps the
 * client's token and error handling, and its body never enters JavaScript memory.
 */
export function createTransferConfig(
  transfer: (request: TransferRequest) => Promise<TransferResponse>,
  { signal, onProgress }: TransferOptions,
): { adapter: AxiosAdapter; signal?: AbortSignal } {
  const adapter: AxiosAdapter = async config => {
    const headers = { Authorization: String(config.headers.Authorization) };
    const { status, body } = await transfer({ url: axios.getUri(config), headers, signal, onProgress }).catch(
      (error: Error) => Promise.reject(new AxiosError(error.message, AxiosError.ERR_NETWORK, config)),
    );
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 300) {
      throw new AxiosError(
        `Transfer failed with status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
  return { adapter, signal };
}
