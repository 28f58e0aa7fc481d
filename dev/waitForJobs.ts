import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../server/src/db/database';

const POLL_INTERVAL_MS = 25;

async function hasPendingJobs(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select 1 from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts)
    limit 1
  `.execute(db);
  return rows.length > 0;
}

/** Resolves once no job is running or due. A job that waits for its retry does not count. */
export async function waitForJobs({ db }: { db: Db }, timeoutMs = 120_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (await hasPendingJobs(db)) {
    if (Date.now() > deadline) throw new Error(`Jobs still pending after ${timeoutMs} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
