import { sql, type Expression } from 'kysely';
import type { BaseContext } from '../context';
import type { Db } from '../db/database';

/** Each lane has its own workers, so an OCR backlog cannot delay mail. */
export const CONCURRENCY_BY_LANE = { default: 3, ocr: 3 };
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
  /** Called once no attempt is left, also if the worker was killed during the last one. */
  recordFailure?(context: BaseContext, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  /** A lower value runs first. */
  priority?: number;
  /** Jobs with the same queue name run one at a time. */
  queueName?: string | null;
}

/** Returns the SQL expression that queues `job`, for use inside another statement. */
export function buildEnqueueCall<Payload>(
  job: Job<Payload>,
  payload: Expression<Payload>,
  { priority = 0, queueName = null }: EnqueueOptions = {},
) {
  return sql`graphile_worker.add_job(
    ${job.name}, ${payload}::json,
    max_attempts => ${job.maxAttempts}, priority => ${priority}, queue_name => ${queueName}
  )`;
}

/** Inside a transaction, the job exists only if that commits. */
export async function enqueueJob<Payload extends object>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  options?: EnqueueOptions,
): Promise<void> {
  await sql`select 1 from ${buildEnqueueCall(job, sql.val(payload), options)}`.execute(db);
}
