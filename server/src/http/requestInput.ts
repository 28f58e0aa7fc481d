import { hasRequestBody, type Endpoint } from '@treuva/domain/contract/endpoint';
import { ApiError, createValidationError } from '@treuva/domain/errors/apiError';
import { validateInput } from '@treuva/domain/schemas/validate';
import type { Request } from 'express';

const MAX_DEPTH = 8;
const MAX_LIST_LENGTH = 1000;

/** Bounds the work of schema validation, which visits every element before it reports. */
function assertPlainData(value: unknown, depth = 1): void {
  // JSON.parse() reads 1e400 as Infinity, which a text field would store as "Infinity".
  if (typeof value === 'number' && !Number.isFinite(value)) throw new ApiError('malformed_request');
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_DEPTH) throw new ApiError('nesting_too_deep', { maxDepth: MAX_DEPTH });
  const entries = Object.entries(value);
  if (entries.length > MAX_LIST_LENGTH) {
    throw new ApiError('list_too_long', { maxLength: MAX_LIST_LENGTH });
  }
  for (const [key, child] of entries) {
    // Keys such as `toString` and `__proto__` make yup throw a TypeError.
    if (key in Object.prototype) throw new ApiError('malformed_request');
    assertPlainData(child, depth + 1);
  }
}

/** A parameter without a value, as in `?status=&q=`, counts as absent. */
function readQuery({ query }: Request): object {
  const parameters = Object.entries(query);
  for (const [name, value] of parameters) {
    // Express turns a repeated parameter into an array, which yup would cast to its first number.
    if (Array.isArray(value)) throw createValidationError({ [name]: 'too_many' });
  }
  return Object.fromEntries(parameters.filter(([, value]) => value !== ''));
}

/** Merges the path parameters with the query or body and validates them against `endpoint`. */
export function parseRequestInput(request: Request, endpoint: Endpoint): object {
  const values: unknown = hasRequestBody(endpoint) ? request.body : readQuery(request);
  if (Array.isArray(values)) throw new ApiError('malformed_request');
  assertPlainData(values);
  try {
    return validateInput(endpoint.input, { ...(values as object), ...request.params }) as object;
  } catch (error) {
    const hasInvalidPath =
      error instanceof ApiError && Object.keys(request.params).some(name => error.fields?.[name]);
    throw hasInvalidPath ? new ApiError('not_found') : error;
  }
}
