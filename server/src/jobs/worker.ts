import { EventEmitter } from 'node:events';
import { parseCronItems, run, type Task, type WorkerEvents } from 'graphile-worker';
import { createBaseContext } from '../context';
import { createPool } from '../db/database';
import { features } from '../features';
import type { Services } from '../services';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, releaseAbandonedJobs } from './heartbeat';
import { CONCURRENCY_BY_LANE, type Job } from './job';
import { createQueueLogger } from './queueLogger';

export interface RunningWorker {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

function createTask(services: Services, job: Job): Task {
  return (payload, { job: { attempts, max_attempts } }) =>
    job.run({ ...createBaseContext(services), isLastAttempt: attempts >= max_attempts }, payload);
}

function createCronItems(jobs: Job[]) {
  return parseCronItems(
    jobs.flatMap(({ name, schedule, maxAttempts }) =>
      schedule ? [{ task: name, match: schedule, options: { maxAttempts } }] : [],
    ),
  );
}

export async function startWorker(services: Services, databaseUrl: string): Promise<RunningWorker> {
  const { db, logger } = services;
  const pgPool = createPool(databaseUrl, logger, { max: CONCURRENCY_BY_LANE.default });
  const poolIds: string[] = [];

  const startLane = (lane: string, concurrency: number) => {
    const jobs = features.flatMap(feature => feature.jobs ?? []).filter(job => job.lane === lane);
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
    return run({
      pgPool,
      concurrency,
      events,
      noHandleSignals: true,
      logger: createQueueLogger(logger),
      taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(services, job)])),
      parsedCronItems: createCronItems(jobs),
    });
  };
  const runners = await Promise.all(
    Object.entries(CONCURRENCY_BY_LANE).map(([lane, concurrency]) => startLane(lane, concurrency)),
  );

  const heartbeatTimer = setInterval(() => {
    recordHeartbeat(db, poolIds)
      .then(() => releaseAbandonedJobs(db))
      .catch((error: unknown) => logger.warn({ error }, 'worker heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      clearInterval(heartbeatTimer);
      await pgPool.end();
    },
  };
}
