import { sql } from 'kysely';
import type { Db } from './database';

/** Keys of different scopes never conflict. Every lock is released when its transaction ends. */
type LockScope = 'company_export' | 'contact_import' | 'search_words' | 'verify_books';

export async function acquireAdvisoryLock(
  db: Db,
  scope: LockScope,
  key: string,
  mode: 'exclusive' | 'shared' = 'exclusive',
): Promise<void> {
  const lock = mode === 'shared' ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  await sql`select ${lock}(hashtext(${scope}), hashtext(${key}))`.execute(db);
}

/** Resolves to false without waiting if another transaction holds the lock. */
export async function tryAdvisoryLock(db: Db, scope: LockScope, key: string): Promise<boolean> {
  const { rows } = await sql<{ isAcquired: boolean }>`
    select pg_try_advisory_xact_lock(hashtext(${scope}), hashtext(${key})) as is_acquired
  `.execute(db);
  return rows.some(row => row.isAcquired);
}
