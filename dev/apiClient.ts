import {
  endpoints,
  type CallName,
  type DownloadName,
  type EndpointName,
  type Input,
  type Output,
  type UploadName,
} from '@treuva/domain/contract/endpoints';
import { buildRequest, toTextFields } from '@treuva/domain/contract/request';
import type { ErrorBody } from '@treuva/domain/errors/apiError';

interface Credentials {
  token?: string;
  companyId?: string;
}

export interface FileToUpload {
  fileName: string;
  bytes: Uint8Array;
}

export interface RequestOptions {
  idempotencyKey?: string;
  file?: FileToUpload;
}

export class HttpError extends Error {
  readonly status: number;
  readonly code: ErrorBody['code'];
  readonly params: ErrorBody['params'];
  readonly fields: ErrorBody['fields'];

  constructor(name: EndpointName, status: number, body: ErrorBody) {
    super(`${name} returned ${status} ${body.code}: ${body.message}`);
    this.status = status;
    this.code = body.code;
    this.params = body.params;
    this.fields = body.fields;
  }
}

function createFormData(fields: object, file: FileToUpload): FormData {
  const form = new FormData();
  for (const [name, text] of toTextFields(fields)) form.set(name, text);
  form.set('file', new Blob([new Uint8Array(file.bytes)]), file.fileName);
  return form;
}

/** A typed HTTP client for tests and tools. A status other than 2xx throws an HttpError. */
export function createApiClient(serverUrl: string, credentials: Credentials = {}) {
  async function sendRequest(name: EndpointName, input?: object, options: RequestOptions = {}) {
    const { method, url, body } = buildRequest(endpoints[name], input);
    const response = await fetch(serverUrl + url, {
      method,
      headers: toTextFields({
        Authorization: credentials.token && `Bearer ${credentials.token}`,
        'X-Company-Id': credentials.companyId,
        'Idempotency-Key': options.idempotencyKey,
        'Content-Type': body && !options.file ? 'application/json' : undefined,
      }),
      body: body && (options.file ? createFormData(body, options.file) : JSON.stringify(body)),
    });
    if (response.ok) return response;
    throw new HttpError(name, response.status, (await response.json()) as ErrorBody);
  }

  return {
    sendRequest,
    async call<Name extends CallName>(name: Name, input?: Input<Name>, options?: RequestOptions) {
      const response = await sendRequest(name, input, options);
      return (response.status === 204 ? undefined : await response.json()) as Output<Name>;
    },
    async upload<Name extends UploadName>(name: Name, file: FileToUpload, input?: Input<Name>) {
      const response = await sendRequest(name, input, { file });
      return (await response.json()) as Output<Name>;
    },
    async download<Name extends DownloadName>(name: Name, input?: Input<Name>): Promise<Buffer> {
      const response = await sendRequest(name, input);
      return Buffer.from(await response.arrayBuffer());
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
