import type { AnyObjectSchema, InferType } from 'yup';
import type { Permission } from '../roles';

/** `public` needs no token, `user` needs a session, and a permission also needs a membership. */
export type Access = 'public' | 'user' | Permission;

export interface JsonOutput<Body> {
  type: 'json';
  /** Never set: it only carries the response type. */
  body?: Body;
}

export interface FileOutput {
  type: 'file';
}

interface EmptyOutput {
  type: 'empty';
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Express syntax. A `:name` segment is filled from the input property of that name. */
  path: string;
  access: Access;
  /** One sentence for the OpenAPI file. */
  summary: string;
  /** Path parameters merged with the query (GET, DELETE) or the body (other methods). */
  input: AnyObjectSchema;
  output: JsonOutput<unknown> | FileOutput | EmptyOutput;
  /** Makes the request multipart: the field `file`, with the input as further text fields. */
  upload?: { maxMegabytes: number };
  /** Overrides the client's timeout for a call that can take long. */
  timeoutMs?: number;
}

export type Endpoints = Record<string, Endpoint>;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const FILE_OUTPUT: FileOutput = { type: 'file' };
export const EMPTY_OUTPUT: EmptyOutput = { type: 'empty' };

export function declareJson<Body>(): JsonOutput<Body> {
  return { type: 'json' };
}

export function hasRequestBody({ method }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

export type EndpointInput<E extends Endpoint> = InferType<E['input']>;

export type EndpointOutput<E extends Endpoint> =
  E['output'] extends JsonOutput<infer Body> ? Body : undefined;
