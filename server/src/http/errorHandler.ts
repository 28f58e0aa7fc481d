import { ApiError } from '@treuva/domain/errors/apiError';
import type { ErrorRequestHandler, Request } from 'express';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

function toApiError(error: unknown, request: Request): ApiError {
  if (error instanceof ApiError) return error;
  // Express throws this for a malformed percent-escape in the path.
  if (error instanceof URIError) return new ApiError('malformed_request');
  // Foreign keys include the company, so another company's id in a body fails like an unknown one.
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(request.method === 'DELETE' ? 'concurrent_change' : 'not_found');
  }
  // Possible when a record is deleted while another request starts to reference it.
  if (error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED) {
    request.log.warn({ error }, 'transaction rolled back');
    return new ApiError('concurrent_change');
  }
  request.log.error({ error }, 'request failed');
  return new ApiError('internal_error');
}

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const apiError = toApiError(error, request);
  if (response.headersSent) {
    // Closing the socket tells the client that the streamed file is incomplete.
    response.destroy();
    return;
  }
  if (apiError.code === 'too_many_requests') {
    response.set('Retry-After', String(apiError.params?.retryAfterSeconds));
  }
  response.removeHeader('Content-Disposition');
  response.status(apiError.status).type('json').json(apiError.toBody());
};
