import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';
import type { ErrorBody, ErrorCode } from './types';

export type ApiClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 20_000;

export class ApiError extends Error {
  /** `NETWORK_ERROR` means that no response arrived. */
  readonly code: ErrorCode | 'NETWORK_ERROR';
  readonly status: number | null;

  constructor(code: ApiError['code'], status: number | null, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Reports whether the same request could succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status === 429 || error.status >= 500);
}

interface Credentials {
  accessToken: string;
  /** Called on status 401 only: a timeout or any other failure never ends a session. */
  onUnauthorized: () => void;
}

/** Creates a client whose requests reject with `ApiError`, or with axios's `CanceledError` when aborted. */
export function createApiClient(baseUrl: string, credentials?: Credentials): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: credentials ? { Authorization: `Bearer ${credentials.accessToken}` } : {},
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
      throw error;
    }
    const { response, message } = error;
    if (isCancel(error)) {
      throw error;
    }
    if (!response) {
      throw new ApiError('NETWORK_ERROR', null, message);
    }
    if (response.status === 401) {
      credentials?.onUnauthorized();
    }
    throw new ApiError(response.data?.code ?? 'INTERNAL_ERROR', response.status, response.data?.message ?? message);
  });

  return client;
}
