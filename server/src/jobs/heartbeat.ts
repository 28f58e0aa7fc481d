import { sql } from 'kysely';
import type { Db } from '../db/database';

export const HEARTBEAT_INTERVAL_MS = 5_000;

const heartbeatDeadline = sql`now() - interval '30 seconds'`;

export async function recordHeartbeat(db: Db, poolIds: string[]): Promise<void> {
  await sql`
    insert into worker_heartbeats (pool_id, seen_at)
    select unnest(${poolIds}::text[]), now()
    on conflict (pool_id) do update set seen_at = excluded.seen_at
  `.execute(db);
}

/** graphile-worker alone would keep a killed worker's jobs locked for four hours. */
export async function releaseAbandonedJobs(db: Db): Promise<void> {
  await sql`delete from worker_heartbeats where seen_at < ${heartbeatDeadline}`.execute(db);
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${heartbeatDeadline}
      and locked_by not in (select pool_id from worker_heartbeats)
    having count(*) > 0
  `.execute(db);
}
