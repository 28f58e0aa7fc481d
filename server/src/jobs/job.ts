import { sql } from 'kysely';
import type { BaseContext } from '../context';
import type { Db } from '../db/database';

/** Each lane has its own workers, so an OCR backlog cannot delay mail. */
export const CONCURRENCY_BY_LANE = { default: 6, ocr: 1 };
export type Lane = keyof typeof CONCURRENCY_BY_LANE;

export interface JobContext extends BaseContext {
  /** True if the job will not be retried when this attempt throws. */
  isLastAttempt: boolean;
}

/** A job runs at least once, so `run` must be safe to repeat. */
export interface Job<Payload = unknown> {
  name: string;
  lane: Lane;
  /** Attempt n is followed by a pause of e^min(n, 10) seconds. */
  maxAttempts: number;
  /** A cron expression in UTC. */
  schedule?: string;
  run(context: JobContext, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job exists only if that commits. A lower `priority` runs first. */
export async function enqueueJob<Payload>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  { priority = 0 } = {},
): Promise<void> {
  await sql`
    select 1 from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      max_attempts => ${job.maxAttempts}, priority => ${priority}
    )
  `.execute(db);
}
