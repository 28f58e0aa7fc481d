import type { User } from '@treuva/domain/contract/auth';
import type { EndpointName } from '@treuva/domain/contract/endpoints';
import { toZurichDate } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { Api } from '../../app/src/api/api';
import { RequestError } from '../../app/src/api/requestError';
import { normalizeServerUrl } from '../../app/src/api/serverUrl';
import { applyFault, createNetworkError, type Fault } from './faults';
import { handleRequest, type InMemoryRequest } from './handleRequest';
import type { CompanyRecords } from './records';

interface InMemoryApi extends Api {
  companies: Map<string, CompanyRecords>;
  /** Every request that was sent while the server was reachable, oldest first. */
  requests: InMemoryRequest[];
  /** While false, every request fails with `network_error`. */
  isReachable: boolean;
  /** Applies `fault` to the next request to the endpoint `name`. */
  injectFault(name: EndpointName, fault: Fault): void;
}

/** A stand-in for the server that serves one user from Maps. All rules come from `domain`. */
export function createInMemoryApi(user: User): InMemoryApi {
  const faults = new Map<EndpointName, Fault>();
  const exchangesByKey = new Map<string, { requestJson: string; responseJson: string }>();
  let hasTokens = false;
  let serverUrl = 'https://treuva.example';

  /** Bodies pass through JSON, as on the wire, so the app never shares objects with the Maps. */
  function processRequest({ idempotencyKey = crypto.randomUUID(), ...request }: InMemoryRequest) {
    const requestJson = JSON.stringify(request);
    let exchange = exchangesByKey.get(idempotencyKey);
    if (!exchange) {
      const now = new Date();
      const context = {
        user,
        companies: api.companies,
        now: now.toISOString(),
        today: toZurichDate(now),
      };
      const response = handleRequest(context, JSON.parse(requestJson) as InMemoryRequest);
      exchange = { requestJson, responseJson: JSON.stringify(response ?? null) };
      exchangesByKey.set(idempotencyKey, exchange);
    }
    if (exchange.requestJson !== requestJson) throw new ApiError('idempotency_key_reused');
    return (JSON.parse(exchange.responseJson) as unknown) ?? undefined;
  }

  async function sendRequest<Result>(request: InMemoryRequest): Promise<Result> {
    if (!api.isReachable) throw createNetworkError();
    api.requests.push(request);
    const fault = faults.get(request.name);
    faults.delete(request.name);
    try {
      const createResponse = () => processRequest(request);
      return (fault ? await applyFault(fault, createResponse) : createResponse()) as Result;
    } catch (error) {
      throw error instanceof ApiError ? new RequestError(error.toBody()) : error;
    }
  }

  const api: InMemoryApi = {
    companies: new Map(),
    requests: [],
    isReachable: true,
    injectFault: (name, fault) => faults.set(name, fault),
    call: (name, input, options) => sendRequest({ name, input, ...options }),
    upload: (name, input, file, options) => sendRequest({ name, input, file, ...options }),
    download: (name, input, options) => sendRequest({ name, input, ...options }),
    restoreSession: () => Promise.resolve(hasTokens),
    setTokens(tokens) {
      hasTokens = tokens !== null;
      return Promise.resolve();
    },
    getServerUrl: () => serverUrl,
    setServerUrl(url) {
      serverUrl = normalizeServerUrl(url, true);
      return Promise.resolve();
    },
  };
  return api;
}
