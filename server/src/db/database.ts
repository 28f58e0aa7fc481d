import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './schema';

export type Db = Kysely<Database>;
export type DbTransaction = Transaction<Database>;

const CONNECTION_TIMEOUT_MS = 30_000;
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
    // JIT compilation takes longer than any of our queries.
    options: '-c jit=off',
    ...options,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function connectDatabase(databaseUrl: string, logger: Logger): Db {
  const pool = createPool(databaseUrl, logger, {
    max: MAX_CONNECTIONS,
    types: createTypeParsers(),
  });
  return new Kysely<Database>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
