import { ApiError } from '@treuva/domain/errors/apiError';
import type { ErrorRequestHandler, Request } from 'express';
import { isDatabaseError } from '../db/errors';

function toApiError(error: unknown, request: Request): ApiError {
  if (error instanceof ApiError) return error;
  // Express throws this for a malformed percent-escape in the path.
  if (error instanceof URIError) return new ApiError('malformed_request');
  // Foreign keys include the company, so another company's id in a body fails like an unknown one.
  if (isDatabaseError(error, 'foreignKeyViolation')) {
    return new ApiError(request.method === 'DELETE' ? 'concurrent_change' : 'not_found');
  }
  // Possible when a record is deleted while another request starts to reference it.
  if (isDatabaseError(error, 'deadlock')) {
    request.log.warn({ error }, 'transaction rolled back');
    return new ApiError('concurrent_change');
  }
  request.log.error({ error }, 'request failed');
  return new ApiError('internal_error');
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  if (response.headersSent) {
    request.log.warn({ error }, 'download ended early');
    // Closing the socket tells the client that the streamed file is incomplete.
    response.destroy();
    return;
  }
  const apiError = toApiError(error, request);
  if (apiError.code === 'too_many_requests') {
    response.set('Retry-After', String(apiError.params?.retryAfterSeconds));
  }
  response.removeHeader('Content-Disposition');
  response.status(apiError.status).type('json').json(apiError.toBody());
};
