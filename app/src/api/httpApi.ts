import { BYTES_PER_MEGABYTE, type Endpoint } from '@treuva/domain/contract/endpoint';
import { endpoints } from '@treuva/domain/contract/endpoints';
import { buildRequest, toTextFields, type HttpRequest } from '@treuva/domain/contract/request';
import { ApiError } from '@treuva/domain/errors/apiError';
import axios from 'axios';
import type { Device, LocalFile, TransferRequest, TransferResponse } from '../device/device';
import type { Api, RequestOptions } from './api';
import { isFailure, RequestError } from './requestError';
import { normalizeServerUrl } from './serverUrl';
import { createTokenManager } from './tokenManager';

interface HttpApiOptions {
  device: Pick<Device, 'storage' | 'secretStorage' | 'fileTransfer'>;
  defaultServerUrl: string;
  /** False in release builds, which require HTTPS. */
  allowsHttp: boolean;
}

type Transport = (request: HttpRequest & TransferRequest) => Promise<TransferResponse>;

const SERVER_URL_KEY = 'serverUrl';
const READ_TIMEOUT_MS = 15_000;
const WRITE_TIMEOUT_MS = 30_000;

async function readResponse(pendingResponse: Promise<TransferResponse>): Promise<unknown> {
  const { status, data } = await pendingResponse.catch((error: unknown) => {
    const isTimeout = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
    throw new RequestError({
      code: isTimeout ? 'timeout' : 'network_error',
      message: String(error),
    });
  });
  if (status === 204) return undefined;
  if (status === 200 && typeof data === 'object') return data;
  // Any other body comes from a proxy or a captive portal, so our server was not reached.
  throw new RequestError(
    isFailure(data) ? data : { code: 'network_error', message: `HTTP ${status}` },
  );
}

/** Checked before sending, because on iOS an upload reads the whole file into memory. */
function assertFileSize({ sizeBytes }: LocalFile, maxMegabytes: number): void {
  if ((sizeBytes ?? 0) > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new RequestError(new ApiError('file_too_large', { maxMegabytes }).toBody());
  }
}

export function createHttpApi({ device, defaultServerUrl, allowsHttp }: HttpApiOptions): Api {
  let serverUrl = defaultServerUrl;
  const tokenManager = createTokenManager({
    secretStorage: device.secretStorage,
    getServerUrl: () => serverUrl,
    exchangeRefreshToken: refreshToken => api.call('refreshSession', { refreshToken }),
  });

  function sendRequest<Result>(
    endpoint: Endpoint,
    input: object,
    options: RequestOptions,
    transport: Transport,
  ) {
    const request = buildRequest(endpoint, input);
    const send = (token?: string) => {
      const headers = Object.fromEntries(
        toTextFields({
          Authorization: token && `Bearer ${token}`,
          'X-Company-Id': options.companyId,
          'Idempotency-Key': options.idempotencyKey,
        }),
      );
      return readResponse(
        transport({
          ...request,
          url: serverUrl + request.url,
          headers,
          timeoutMs: endpoint.timeoutMs,
        }),
      ) as Promise<Result>;
    };
    return endpoint.access === 'public' ? send() : tokenManager.sendWithToken(send);
  }

  const api: Api = {
    call(name, input, options = {}) {
      const endpoint: Endpoint = endpoints[name];
      const timeout =
        endpoint.timeoutMs ?? (endpoint.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
      return sendRequest(endpoint, input, options, ({ body, ...request }) =>
        axios.request({
          ...request,
          data: body,
          timeout,
          validateStatus: null,
          transitional: { clarifyTimeoutError: true },
        }),
      );
    },
    async upload(name, input, file, { onProgress, ...options } = {}) {
      assertFileSize(file, endpoints[name].upload.maxMegabytes);
      return sendRequest(endpoints[name], input, options, ({ body = {}, ...request }) =>
        device.fileTransfer.upload({ ...request, file, fields: toTextFields(body), onProgress }),
      );
    },
    download(name, input, options = {}) {
      return sendRequest(endpoints[name], input, options, request =>
        device.fileTransfer.download(request),
      );
    },
    async restoreSession() {
      serverUrl = (await device.storage.getItem(SERVER_URL_KEY)) ?? defaultServerUrl;
      return tokenManager.restoreTokens();
    },
    setTokens: tokenManager.setTokens,
    getServerUrl: () => serverUrl,
    async setServerUrl(url) {
      serverUrl = normalizeServerUrl(url, allowsHttp);
      await tokenManager.setTokens(null);
      await device.storage.setItem(SERVER_URL_KEY, serverUrl);
    },
  };
  return api;
}
