import { AxiosError, type AxiosAdapter } from 'axios';
import type { Account, CreditPage, CreditTransaction, ErrorCode, FormatList, Model, ModelPage } from '@/api/types';
import type { FakePlatform } from './fakePlatform';
import { createPackageArchive } from './packageArchive';

export const API_URL = 'https://api.cutaway.test';
export const MEGABYTE = 1024 * 1024;
export const SIGN_IN_CODE = '482913';

const TIMESTAMP = '2026-01-08T14:02:00Z';

const FORMATS: FormatList = {
  formats: [
    { name: 'STEP', category: 'Exchange', extensions: ['step', 'stp'], dimension: '3d' },
    { name: 'AutoCAD', category: 'Drawings', extensions: ['dwg', 'dxf'], dimension: '2d' },
  ],
  maxSourceSizeBytes: 500 * MEGABYTE,
  bytesPerCredit: 50 * MEGABYTE,
};

export interface RecordedRequest {
  /** The method and path, such as `GET /models`. */
  route: string;
  body: Record<string, never>;
  params: Record<string, string>;
  headers: Record<string, unknown>;
}

interface FakeResponse {
  status: number;
  data?: unknown;
}

/** `unreachable` drops the request, and `responseLost` drops the response after the request has taken effect. */
type Failure = 'unreachable' | 'responseLost' | { status: number; code: ErrorCode };

/** An in-memory API for screen tests. The Playwright tests cover the calls against the real server. */
export class FakeServer {
  account: Account = {
    id: 'user-1',
    email: 'ada@example.com',
    displayName: 'ada',
    credits: 5,
    createdAt: TIMESTAMP,
    deletionRequested: false,
    storageUsedBytes: 293 * MEGABYTE,
  };
  models: Model[] = [];
  transactions: CreditTransaction[] = [];
  checkoutAvailable = true;
  isReachable = true;
  readonly failures = new Map<string, Failure>();
  private readonly requests: RecordedRequest[] = [];
  private readonly uploadedModelIds = new Set<string>();
  private modelCount = 0;

  addModel(fields: Partial<Model> = {}): Model {
    const id = `model-${++this.modelCount}`;
    const status = fields.status ?? 'ready';
    const isReady = status === 'ready';
    const model: Model = {
      id,
      ownerId: this.account.id,
      name: 'Gearbox',
      fileName: 'Gearbox.step',
      sourceFormat: 'step',
      sourceSizeBytes: 64 * MEGABYTE,
      dimension: '3d',
      origin: 'upload',
      status,
      statusHistory: [{ status, at: TIMESTAMP }],
      progress: 0,
      attempt: 1,
      maxAttempts: 3,
      errorCode: status === 'failed' ? 'CONVERSION_TIMEOUT' : null,
      missingFiles: [],
      rootCandidates: [],
      warnings: [],
      creditCost: 2,
      creditsCharged: isReady ? 2 : 0,
      packageId: isReady ? `package-${id}` : null,
      processedPath: isReady ? `/models/${id}/package` : null,
      thumbnailPath: null,
      processedSizeBytes: isReady ? 2 * MEGABYTE : null,
      unpackedSizeBytes: isReady ? 6 * MEGABYTE : null,
      componentCount: isReady ? 67 : null,
      triangleCount: isReady ? 1000 : null,
      sheetCount: isReady ? 0 : null,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      ...fields,
    };
    this.models.unshift(model);
    return model;
  }

  addTransaction(fields: Pick<CreditTransaction, 'amount' | 'reason'> & Partial<CreditTransaction>): void {
    const id = `transaction-${this.transactions.length}`;
    this.account.credits += fields.amount;
    this.transactions.unshift({
      id,
      userId: this.account.id,
      modelId: null,
      modelName: null,
      reserved: false,
      createdAt: TIMESTAMP,
      ...fields,
    });
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  readonly axiosAdapter: AxiosAdapter = async config => {
    const { status, data } = this.receiveRequest({
      route: `${config.method!.toUpperCase()} ${config.url}`,
      body: JSON.parse(config.data ?? '{}'),
      params: config.params ?? {},
      headers: config.headers.toJSON(),
    });
    const response = { status, statusText: '', data: JSON.stringify(data), headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  serveTransfers({ transfers, files }: FakePlatform): void {
    const receiveTransfer = (method: string, url: string, headers: Record<string, string>) =>
      this.receiveRequest({ route: `${method} ${url.replace(API_URL, '')}`, body: {}, params: {}, headers });

    transfers.uploadFile.mockImplementation(async (_file, { url, headers }) => {
      const { status, data } = receiveTransfer('PUT', url, headers);
      return { status, body: JSON.stringify(data) };
    });
    transfers.downloadFile.mockImplementation(async (destination, { url, headers }) => {
      const { status, data } = receiveTransfer('GET', url, headers);
      if (!(data instanceof Uint8Array)) {
        return { status, body: JSON.stringify(data) };
      }
      await files.writeFile(destination, data);
      return { status, body: '' };
    });
  }

  private receiveRequest(request: RecordedRequest): FakeResponse {
    this.requests.push(request);
    const failure = this.isReachable ? this.failures.get(request.route) : 'unreachable';
    if (typeof failure === 'object') {
      return { status: failure.status, data: { code: failure.code, message: failure.code } };
    }
    const response = failure === 'unreachable' ? null : this.handleRequest(request);
    if (failure || !response) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    return response;
  }

  private handleRequest(request: RecordedRequest): FakeResponse {
    const { route, body, params } = request;
    switch (route) {
      case 'GET /healthz':
      case 'POST /auth/logout':
      case 'DELETE /me':
        return { status: 204 };
      case 'POST /auth/code':
        return { status: 202, data: { expiresInSeconds: 600, resendAfterSeconds: 30 } };
      case 'POST /auth/session':
        return body.code === SIGN_IN_CODE
          ? { status: 200, data: { accessToken: 'new-token', user: this.account } }
          : { status: 400, data: { code: 'CODE_INCORRECT' } };
      case 'GET /me':
        return { status: 200, data: this.account };
      case 'GET /formats':
        return { status: 200, data: FORMATS };
      case 'GET /credits': {
        const { account, checkoutAvailable, transactions } = this;
        const page: CreditPage = { balance: account.credits, checkoutAvailable, transactions, nextCursor: null };
        return { status: 200, data: page };
      }
      case 'POST /credits/checkout':
        return { status: 201, data: { orderId: 'order-1', checkoutUrl: 'https://pay.cutaway.test/order-1' } };
      case 'GET /models': {
        const startIndex = Number(params.cursor);
        const endIndex = startIndex + Number(params.limit);
        const nextCursor = endIndex < this.models.length ? String(endIndex) : null;
        return {
          status: 200,
          data: { models: this.models.slice(startIndex, endIndex), nextCursor } satisfies ModelPage,
        };
      }
      case 'POST /models': {
        const model = this.addModel({ ...body, name: String(body.fileName).split('.')[0], status: 'uploading' });
        this.addTransaction({
          amount: -Math.ceil(model.sourceSizeBytes / FORMATS.bytesPerCredit),
          reason: 'processing',
        });
        return { status: 201, data: { model, uploadUrl: `${API_URL}/models/${model.id}/source` } };
      }
      default:
        return this.handleModelRequest(request);
    }
  }

  private handleModelRequest({ route, body }: RecordedRequest): FakeResponse {
    const [, method, modelId, subresource] = /^(\w+) \/models\/([^/]+)\/?(\w*)$/.exec(route)!;
    const model = this.models.find(({ id }) => id === modelId);
    if (!model) {
      return { status: 404, data: { code: 'NOT_FOUND' } };
    }
    if (subresource === 'thumbnail') {
      return { status: 200, data: new Uint8Array(8) };
    }
    if (subresource === 'package') {
      return { status: 200, data: createPackageArchive({ packageId: model.packageId, name: 'Name at conversion' }) };
    }
    if (subresource === 'jobs' && !this.uploadedModelIds.has(modelId)) {
      return { status: 409, data: { code: 'UPLOAD_INCOMPLETE' } };
    }
    if (subresource === 'source') {
      this.uploadedModelIds.add(modelId);
    } else if (subresource === 'jobs' || subresource === 'retry') {
      model.status = 'queued';
    } else if (method === 'PATCH') {
      model.name = body.name;
    } else if (method === 'DELETE') {
      this.models = this.models.filter(other => other !== model);
    }
    return { status: 200, data: model };
  }
}
