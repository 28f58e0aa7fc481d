import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import {
  endpoints,
  type CallName,
  type DownloadName,
  type EndpointName,
  type UploadName,
} from '@treuva/domain/contract/endpoints';
import { buildRequest } from '@treuva/domain/contract/request';
import type { Api, UploadOptions } from '../api/api';
import { isConnectionFailure, toFailure, type Failure } from '../api/requestError';
import type { LocalFile } from '../device/device';
import { selectIsOnline, setOnline } from '../store/slices/connectivity';
import { selectScope } from '../store/slices/session';
import type { ThunkExtra } from '../store/thunkExtra';

interface ServiceRequest {
  name: EndpointName;
  input: object;
  file?: LocalFile;
  onProgress?: UploadOptions['onProgress'];
  /** Stores the response, and serves the stored one while the server is unreachable. */
  isAvailableOffline?: boolean;
}

type Result = { data: unknown; error?: undefined } | { error: Failure };
type State = Parameters<typeof selectScope>[0] & Parameters<typeof selectIsOnline>[0];

const OFFLINE_FAILURE: Failure = { code: 'network_error', message: 'The server is unreachable' };

function invokeApi(
  api: Api,
  { name, input, file }: ServiceRequest,
  options: UploadOptions,
): Promise<unknown> {
  if (file) return api.upload(name as UploadName, input, file, options);
  if (endpoints[name].output.type === 'file')
    return api.download(name as DownloadName, input as never, options);
  return api.call(name as CallName, input, options);
}

async function sendRequest(
  request: ServiceRequest,
  store: BaseQueryApi,
  idempotencyKey?: string,
): Promise<Result> {
  const { api } = store.extra as ThunkExtra;
  const companyId = selectScope(store.getState() as State)?.companyId;
  const result: Result = await invokeApi(api, request, {
    companyId,
    idempotencyKey,
    onProgress: request.onProgress,
  }).then(
    data => ({ data: data ?? null }),
    (error: unknown) => ({ error: toFailure(error) }),
  );
  const isOnline = !result.error || !isConnectionFailure(result.error);
  if (isOnline !== selectIsOnline(store.getState() as State)) store.dispatch(setOnline(isOnline));
  return result;
}

/** Repeating a write of unknown outcome reuses its key, so the server applies it only once. */
async function sendWrite(request: ServiceRequest, store: BaseQueryApi): Promise<Result> {
  const { device, unansweredWrites } = store.extra as ThunkExtra;
  const fingerprint = JSON.stringify([selectScope(store.getState() as State), request]);
  const idempotencyKey = unansweredWrites.get(fingerprint) ?? device.createUuid();
  unansweredWrites.set(fingerprint, idempotencyKey);
  const result = await sendRequest(request, store, idempotencyKey);
  // A 500 can follow a commit whose acknowledgement the server did not receive.
  const mayHaveCommitted =
    result.error && (isConnectionFailure(result.error) || result.error.code === 'internal_error');
  if (!mayHaveCommitted) unansweredWrites.delete(fingerprint);
  return result;
}

async function sendRead(request: ServiceRequest, store: BaseQueryApi): Promise<Result> {
  const { offlineCache } = store.extra as ThunkExtra;
  const state = store.getState() as State;
  const scope = selectScope(state);
  if (!scope || !request.isAvailableOffline) return sendRequest(request, store);

  const { url } = buildRequest(endpoints[request.name], request.input);
  const result: Result = selectIsOnline(state)
    ? await sendRequest(request, store)
    : { error: OFFLINE_FAILURE };
  if (!result.error) {
    // A response that arrives after sign-out must not refill the cleared cache.
    if (selectScope(store.getState() as State) === scope)
      offlineCache.write(scope, url, result.data);
    return result;
  }
  const data = isConnectionFailure(result.error) ? await offlineCache.read(scope, url) : null;
  return data ? { data } : result;
}

export const baseQuery: BaseQueryFn<ServiceRequest, unknown, Failure> = (request, store) =>
  endpoints[request.name].method === 'GET' ? sendRead(request, store) : sendWrite(request, store);
