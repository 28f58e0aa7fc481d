import { hash } from 'node:crypto';
import { ApiError } from '@treuva/domain/errors/apiError';
import type pg from 'pg';
import type { Logger } from 'pino';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createPool } from '../db/database';

export const DEFAULT_RATE_LIMITS = {
  codesPerAddress: { count: 5, windowSeconds: 600 },
  codesPerIp: { count: 300, windowSeconds: 600 },
  publicRequestsPerIp: { count: 1_200, windowSeconds: 60 },
  requestsPerUser: { count: 10_000, windowSeconds: 10 },
  uploadsPerUser: { count: 1_200, windowSeconds: 60 },
  invitesPerUser: { count: 200, windowSeconds: 3_600 },
  registerCallsPerUser: { count: 12, windowSeconds: 60 },
  /** The UID register blocks a client that makes more than 20 calls a minute. */
  registerCallsPerServer: { count: 18, windowSeconds: 60 },
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export interface RateLimiter {
  /** Counts one use of `limit` by `key`. Throws `too_many_requests` past the limit. */
  consume(limit: keyof RateLimits, key: string): Promise<void>;
  close(): Promise<void>;
}

function createLimiter(pool: pg.Pool, name: string, limit: RateLimits[keyof RateLimits]) {
  const options = { keyPrefix: name, points: limit.count, duration: limit.windowSeconds };
  // This limit shields one process from a flood. Sharing it would add a write to every request.
  if (name === 'requestsPerUser') return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });
}

export function createRateLimiter(
  databaseUrl: string,
  logger: Logger,
  overrides: Partial<RateLimits> = {},
): RateLimiter {
  // A pool of its own: a caller inside a transaction already holds a connection of the main one.
  const pool = createPool(databaseUrl, logger, { max: 2 });
  const limiters = new Map(
    Object.entries({ ...DEFAULT_RATE_LIMITS, ...overrides }).map(([name, limit]) => [
      name,
      createLimiter(pool, name, limit),
    ]),
  );
  return {
    async consume(limit, key) {
      try {
        await limiters.get(limit)?.consume(hash('sha256', key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
        throw new ApiError('too_many_requests', { retryAfterSeconds });
      }
    },
    close: () => pool.end(),
  };
}
