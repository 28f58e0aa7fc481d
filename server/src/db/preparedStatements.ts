import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the plans that each connection keeps in PostgreSQL's memory. */
const MAX_STATEMENTS = 500;
/** A statement with more parameters has a list of varying length, so its text rarely repeats. */
const MAX_PARAMETERS = 32;

/** Wraps `pool` so that pg sends named statements, which PostgreSQL plans once per connection. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (
      !namesByText.has(text) &&
      namesByText.size < MAX_STATEMENTS &&
      parameterCount <= MAX_PARAMETERS
    ) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: getStatementName(text, values.length), text, values });
      return {
        // Kysely's other overload takes a cursor, which this dialect is not configured with.
        query: query as unknown as PostgresPoolClient['query'],
        release: shouldDestroy => client.release(shouldDestroy),
      };
    },
    // The owner of `pool` ends it.
    end: () => Promise.resolve(),
  };
}
