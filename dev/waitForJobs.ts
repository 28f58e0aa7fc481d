import { sql } from 'kysely';
import type { Db } from '../server/src/db/database';
import { waitUntil } from './waitUntil';

async function hasPendingJobs(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select 1 from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts)
    limit 1
  `.execute(db);
  return rows.length > 0;
}

/** Resolves once no job is running or due. A job that waits for its retry does not count. */
export async function waitForJobs({ db }: { db: Db }, timeoutMs?: number): Promise<void> {
  await waitUntil('no job is pending', async () => !(await hasPendingJobs(db)), timeoutMs);
}
