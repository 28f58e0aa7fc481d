import type { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { adaptPool } from './adaptPool';
import { createPreparingPool } from './preparedStatements';
import type { Database } from './schema';
import { PooledDb } from './transactions';

export type Db = Kysely<Database>;

const CONNECTION_TIMEOUT_MS = 30_000;
/** Kept open while idle, because a new connection starts without cached plans. */
const MIN_CONNECTIONS = 2;
const MAX_CONNECTIONS = 10;

/** Makes rows match the wire format. By default pg reads a `date` as local midnight. */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...options,
    // JIT compilation takes longer than any of our queries.
    options: `-c jit=off ${options.options ?? ''}`,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Two handles on one connection pool, which `db.destroy()` ends. */
export interface DatabaseHandles {
  /** Plans each statement anew, which lists and reports need: their best plan depends on the company. */
  db: PooledDb;
  /** Reuses plans. It suits writes and the session lookup, which address rows by key. */
  preparedDb: PooledDb;
}

export function createDatabaseHandles(databaseUrl: string, logger: Logger): DatabaseHandles {
  const pool = createPool(databaseUrl, logger, {
    min: MIN_CONNECTIONS,
    max: MAX_CONNECTIONS,
    pipeline: true,
    types: createTypeParsers(),
  });
  return { db: new PooledDb(adaptPool(pool)), preparedDb: new PooledDb(createPreparingPool(pool)) };
}

export function connectDatabase(databaseUrl: string, logger: Logger): PooledDb {
  return createDatabaseHandles(databaseUrl, logger).db;
}
