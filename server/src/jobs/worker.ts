import { createBaseContext } from '../context';
import { createPool } from '../db/database';
import { features } from '../features';
import type { Services } from '../services';
import { discardExhaustedJobs } from './exhaustedJobs';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, releaseAbandonedJobs } from './heartbeat';
import { CONCURRENCY_BY_LANE } from './job';
import { startLane, type RunningLane } from './lane';

interface RunningWorker {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

const QUEUE_CONNECTION_COUNT = 6;

const jobs = features.flatMap(feature => feature.jobs ?? []);

/** An idle lane sends no heartbeat, which frees a job that it locked but never received. */
async function maintainQueue(services: Services, lanes: RunningLane[]): Promise<void> {
  try {
    const busyPoolIds = lanes.flatMap(lane => lane.getBusyPoolId() ?? []);
    await recordHeartbeat(services.db, busyPoolIds);
    await releaseAbandonedJobs(services.db);
    await discardExhaustedJobs(createBaseContext(services), jobs);
  } catch (error) {
    services.logger.warn({ error }, 'worker heartbeat failed');
  }
}

export async function startWorker(services: Services, databaseUrl: string): Promise<RunningWorker> {
  const pgPool = createPool(databaseUrl, services.logger, {
    max: QUEUE_CONNECTION_COUNT,
    // This pool only locks and completes jobs. Losing that in a database crash repeats a job.
    options: '-c synchronous_commit=off',
  });
  const lanes = await Promise.all(
    Object.entries(CONCURRENCY_BY_LANE).map(([lane, concurrency]) =>
      startLane(services, { pgPool, concurrency, jobs: jobs.filter(job => job.lane === lane) }),
    ),
  );

  let maintenance = maintainQueue(services, lanes);
  const heartbeatTimer = setInterval(() => {
    maintenance = maintainQueue(services, lanes);
  }, HEARTBEAT_INTERVAL_MS);
  services.logger.info('worker started');

  return {
    async stop() {
      await Promise.all(lanes.map(lane => lane.stop()));
      clearInterval(heartbeatTimer);
      await Promise.all([maintenance, pgPool.end()]);
    },
  };
}
