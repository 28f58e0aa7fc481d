import { ApiError } from '@treuva/domain/errors/apiError';
import type { ErrorCode } from '@treuva/domain/errors/catalog';
import { RequestError } from '../../app/src/api/requestError';

export const TIMEOUT_MS = 30_000;

export type Fault =
  | { type: 'slow'; delayMs: number }
  /** The request never arrives, and the client gives up after TIMEOUT_MS. */
  | { type: 'timeout' }
  /** The request is processed, but the connection drops before the response arrives. */
  | { type: 'lost_response' }
  | { type: 'rejection'; code: ErrorCode };

function waitFor(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

export function createNetworkError(): RequestError {
  return new RequestError({ code: 'network_error', message: 'The connection failed' });
}

export async function applyFault(fault: Fault, processRequest: () => unknown): Promise<unknown> {
  switch (fault.type) {
    case 'slow':
      await waitFor(fault.delayMs);
      return processRequest();
    case 'timeout':
      await waitFor(TIMEOUT_MS);
      throw new RequestError({ code: 'timeout', message: `No response within ${TIMEOUT_MS} ms` });
    case 'lost_response':
      processRequest();
      throw createNetworkError();
    case 'rejection':
      throw new ApiError(fault.code);
  }
}
