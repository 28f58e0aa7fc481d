import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/**
 * Uses pg's callback API. Its promise API creates a closure that V8 allocates in the old
 * generation, which keeps every result in memory until the next full garbage collection.
 */
function runQuery(client: pg.PoolClient, config: pg.QueryConfig) {
  return new Promise<pg.QueryResult>((resolve, reject) => {
    client.query(config, (error, result) => (error ? reject(error) : resolve(result)));
  });
}

export function adaptPool(
  pool: pg.Pool,
  getStatementName?: (text: string, parameterCount: number) => string | undefined,
): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        runQuery(client, { name: getStatementName?.(text, values.length), text, values });
      return {
        // Kysely's other overload takes a cursor, which this dialect is not configured with.
        query: query as unknown as PostgresPoolClient['query'],
        release: shouldDestroy => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}
