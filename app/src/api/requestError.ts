import type { ErrorBody } from '@treuva/domain/errors/apiError';

/** Codes that the client produces itself. */
export const CLIENT_ERROR_CODES = [
  'network_error',
  'timeout',
  'invalid_server_url',
  'insecure_server_url',
  'unexpected_error',
] as const;

export type FailureCode = ErrorBody['code'] | (typeof CLIENT_ERROR_CODES)[number];

/** A failed request as plain data, which is how the store holds it. */
export interface Failure extends Omit<ErrorBody, 'code'> {
  code: FailureCode;
}

export class RequestError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message);
    this.failure = failure;
  }
}

export function isFailure(value: unknown): value is Failure {
  const isPlainObject = typeof value === 'object' && value !== null && !(value instanceof Error);
  return isPlainObject && 'code' in value && 'message' in value;
}

/** Accepts a RequestError, the value thrown by `unwrap()`, or any other exception. */
export function toFailure(error: unknown): Failure {
  if (error instanceof RequestError) return error.failure;
  return isFailure(error) ? error : { code: 'unexpected_error', message: String(error) };
}

/** True if no response arrived, so the server may or may not have processed the request. */
export function isConnectionFailure({ code }: Failure): boolean {
  return code === 'network_error' || code === 'timeout';
}
