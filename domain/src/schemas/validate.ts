import { ValidationError, type InferType, type Schema } from 'yup';
import { createValidationError } from '../errors/apiError';
import { toFieldErrorCode, type FieldErrors } from '../errors/fieldErrors';

const MAX_REPORTED_ERRORS = 50;

/** Returns the normalized input without unknown properties, or throws `invalid_input`. */
export function validateInput<S extends Schema>(schema: S, input: unknown): InferType<S> {
  try {
    return schema.validateSync(input, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: FieldErrors = {};
    for (const { path, message } of error.inner.slice(0, MAX_REPORTED_ERRORS)) {
      fields[path || 'body'] ??= toFieldErrorCode(message);
    }
    throw createValidationError(fields);
  }
}
