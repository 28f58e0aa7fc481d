import { EventEmitter } from 'node:events';
import { parseCronItems, run, type Task, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import { createBaseContext } from '../context';
import type { Services } from '../services';
import type { Job } from './job';
import { createQueueLogger } from './queueLogger';

export interface RunningLane {
  /** The id under which the lane locks jobs, or null while it runs none. */
  getBusyPoolId(): string | null;
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

/** Only batched results are retried. Without a delay, a lost connection crashes the process. */
const RESULT_BATCHING = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

function createTask(services: Services, job: Job): Task {
  // A scheduled job scans whole tables, so it gains nothing from a reused plan.
  const db = job.schedule ? services.db : services.preparedDb;
  return (payload, { job: { id, attempts, max_attempts } }) => {
    const logger = services.logger.child({ job: { id, name: job.name } });
    const context = createBaseContext({ ...services, logger });
    return job.run({ ...context, db, isLastAttempt: attempts >= max_attempts }, payload);
  };
}

function createCronItems(jobs: Job[]) {
  return parseCronItems(
    jobs.flatMap(({ name, schedule, maxAttempts }) =>
      schedule ? [{ task: name, match: schedule, options: { maxAttempts } }] : [],
    ),
  );
}

export async function startLane(
  services: Services,
  { pgPool, jobs, concurrency }: { pgPool: pg.Pool; jobs: Job[]; concurrency: number },
): Promise<RunningLane> {
  let poolId: string | null = null;
  let runningJobCount = 0;
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => (poolId = workerPool.id));
  events.on('job:start', () => runningJobCount++);
  events.on('job:complete', () => runningJobCount--);

  const runner = await run({
    pgPool,
    concurrency,
    events,
    noHandleSignals: true,
    logger: createQueueLogger(services.logger),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(services, job)])),
    parsedCronItems: createCronItems(jobs),
    preset: { worker: RESULT_BATCHING },
  });

  let isStopping = false;
  // Left unhandled on purpose: a worker that takes no more jobs must exit to be restarted.
  void runner.promise.then(() => {
    if (!isStopping) throw new Error('The job runner stopped after an unrecoverable error');
  });

  return {
    getBusyPoolId: () => (runningJobCount > 0 ? poolId : null),
    stop() {
      isStopping = true;
      return runner.stop();
    },
  };
}
