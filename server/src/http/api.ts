import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ApiError } from '@treuva/domain/errors/apiError';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { features } from '../features';
import type { Services } from '../services';
import { handleError } from './errorHandler';
import { createGracefulClose } from './gracefulClose';
import { createRouter } from './router';

interface ApiOptions {
  host: string;
  port: number;
  /** How many reverse proxies' X-Forwarded-For entries to trust. */
  trustedProxyCount?: number;
}

interface RunningApi {
  url: string;
  /** Waits for the requests in progress. */
  stop(): Promise<void>;
}

/** Longer than a reverse proxy's idle timeout, so that it never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

/** Logs no headers, query or body, since they hold tokens, search terms and business data. */
function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    genReqId(_request, response) {
      const requestId = crypto.randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, path }: express.Request) => ({ id, method, path }),
      res: ({ statusCode }: express.Response) => ({ statusCode }),
    },
  });
}

function createApp(services: Services, trustedProxyCount: number): Express {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(services.logger), helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.get('/health', async (_request, response) => {
    await sql`select 1`.execute(services.db);
    response.json({ status: 'ok' });
  });
  app.use(
    createRouter(
      services,
      features.flatMap(feature => feature.routes),
    ),
  );
  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(handleError);
  return app;
}

export async function startApi(services: Services, options: ApiOptions): Promise<RunningApi> {
  const server = createServer(createApp(services, options.trustedProxyCount ?? 0));
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  const stop = createGracefulClose(server);
  await once(server.listen(options.port, options.host), 'listening');
  const url = `http://${options.host}:${(server.address() as AddressInfo).port}`;
  services.logger.info({ url }, 'listening');
  return { url, stop };
}
