import { ERROR_CATALOG, type ErrorCode } from './catalog';
import { FIELD_ERROR_MESSAGES, type FieldErrors } from './fieldErrors';

type ErrorParams = Record<string, string | number>;

/** The JSON body of every error response. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** The values interpolated into `message`, so that a client can translate it. */
  params?: ErrorParams;
  fields?: FieldErrors;
}

/** An expected rejection of a request. Any other exception becomes a 500. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly params?: ErrorParams;
  readonly fields?: FieldErrors;

  constructor(code: ErrorCode, params?: ErrorParams, fields?: FieldErrors) {
    const [status, template] = ERROR_CATALOG[code];
    super(template.replace(/{{(\w+)}}/g, (_, name: string) => String(params?.[name])));
    this.code = code;
    this.status = status;
    this.params = params;
    this.fields = fields;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, params: this.params, fields: this.fields };
  }

  /** Keeps `params` and `fields` when the error is serialized by a child process. */
  toJSON(): ErrorBody & { name: string } {
    return { name: this.name, ...this.toBody() };
  }
}

export function createValidationError(fields: FieldErrors): ApiError {
  const details = Object.entries(fields)
    .map(([path, code]) => `${path} ${FIELD_ERROR_MESSAGES[code]}`)
    .join('; ');
  return new ApiError('invalid_input', { details }, fields);
}

/** Pass to Kysely's `executeTakeFirstOrThrow`. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found');
}
