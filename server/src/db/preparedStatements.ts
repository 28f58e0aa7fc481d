import type { PostgresPool } from 'kysely';
import type pg from 'pg';
import { adaptPool } from './adaptPool';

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

  // The owner of `pool` ends it.
  return { ...adaptPool(pool, getStatementName), end: () => Promise.resolve() };
}
