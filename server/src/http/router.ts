import { hash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import type { Endpoint } from '@treuva/domain/contract/endpoint';
import { getPathParameters } from '@treuva/domain/contract/request';
import { Router, type Request, type Response } from 'express';
import { createBaseContext, runInTransaction } from '../context';
import type { Services } from '../services';
import { authorizeRequest } from './authentication';
import { runIdempotently } from './idempotency';
import { readJsonBody, readUpload } from './requestBody';
import { parseRequestInput } from './requestInput';
import type { FileResponse, Route, UploadedFile } from './route';

/** Authorizes first, so the body of a forbidden request is never parsed. */
async function runRoute(services: Services, route: Route, request: Request, response: Response) {
  const { endpoint, handle } = route;
  const baseContext = {
    ...createBaseContext({ ...services, logger: request.log }),
    db: services.preparedDb,
  };

  if (endpoint.access === 'public') {
    const ip = request.ip ?? 'unknown';
    await services.rateLimiter.consume('publicRequestsPerIp', ip);
    await readJsonBody(request, response);
    return handle({ ...baseContext, ip }, parseRequestInput(request, endpoint));
  }

  const context = await authorizeRequest(baseContext, request, endpoint.access);
  let file: UploadedFile | undefined;
  if (endpoint.upload) {
    await services.rateLimiter.consume('uploadsPerUser', context.user.id);
    file = await readUpload(request, response, endpoint.upload.maxMegabytes);
  } else {
    await readJsonBody(request, response);
  }
  const input = parseRequestInput(request, endpoint);
  if (endpoint.method === 'GET') return handle({ ...context, db: services.db }, input);

  return runInTransaction(context, writeContext => {
    const runHandler = () => handle(writeContext, input, file);
    const idempotencyKey = request.get('Idempotency-Key');
    if (!idempotencyKey) return runHandler();
    const fingerprint = {
      name: route.name,
      companyId: 'companyId' in context ? context.companyId : null,
      input,
      fileHash: file && hash('sha256', file.bytes),
    };
    return runIdempotently(writeContext, idempotencyKey, fingerprint, runHandler);
  });
}

async function sendResult(response: Response, endpoint: Endpoint, result: unknown): Promise<void> {
  if (endpoint.output.type === 'json') {
    response.json(result);
  } else if (endpoint.output.type === 'empty') {
    response.status(204).end();
  } else {
    const { fileName, mimeType, body } = result as FileResponse;
    response.attachment(fileName.replace(/[/\\]/g, '-')).type(mimeType);
    if (Buffer.isBuffer(body)) response.send(body);
    else await pipeline(body, response);
  }
}

export function createRouter(services: Services, routes: Route[]): Router {
  const router = Router();
  // Fewer parameters first, so that `/invoices/summary` is not taken for `/invoices/:id`.
  const orderedRoutes = routes.toSorted(
    (first, second) =>
      getPathParameters(first.endpoint).length - getPathParameters(second.endpoint).length,
  );
  for (const route of orderedRoutes) {
    const method = route.endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](route.endpoint.path, async (request, response) => {
      const result = await runRoute(services, route, request, response);
      await sendResult(response, route.endpoint, result);
    });
  }
  return router;
}
