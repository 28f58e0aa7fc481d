import { sql } from 'kysely';
import { runInTransaction, type BaseContext } from '../context';
import type { Job } from './job';

/** Deletes the jobs that have no attempt left, and calls their `recordFailure`. */
export function discardExhaustedJobs(context: BaseContext, jobs: Job[]): Promise<void> {
  return runInTransaction(context, async transaction => {
    // The `jobs` view has no payload column, but complete_jobs() returns the deleted row.
    const { rows } = await sql<{ id: number; name: string; payload: unknown }>`
      with exhausted as (
        select id, task_identifier as name from graphile_worker.jobs
        where attempts >= max_attempts and locked_at is null
      )
      select id, name, payload
      from graphile_worker.complete_jobs(array(select id from exhausted))
      join exhausted using (id)
    `.execute(transaction.db);

    for (const { id, name, payload } of rows) {
      await jobs.find(job => job.name === name)?.recordFailure?.(transaction, payload);
      context.services.logger.error({ job: { id, name } }, 'job has no attempt left');
    }
  });
}
