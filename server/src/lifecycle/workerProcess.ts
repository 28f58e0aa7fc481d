import { fork } from 'node:child_process';
import { once } from 'node:events';
import { getPriority, setPriority } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1_000;

/** Under contention the API gets about nine times the CPU share of a worker process. */
const WORKER_NICENESS = 10;

/** Child processes that start afterwards inherit the priority. */
export function lowerProcessPriority(): void {
  // An unprivileged process cannot go below the niceness that it inherited.
  setPriority(Math.max(getPriority(), WORKER_NICENESS));
}

/** Runs `entryPath` as a worker, so that jobs never delay a request. Restarts it when it exits. */
export function superviseWorkerProcess(entryPath: string, logger: Logger) {
  const forkWorker = () => fork(entryPath, { env: { ...process.env, PROCESS_ROLE: 'worker' } });
  let child = forkWorker();
  let isStopping = false;

  async function restartUntilStopped(): Promise<void> {
    for (;;) {
      await once(child, 'exit');
      if (isStopping) return;
      const { exitCode, signalCode } = child;
      logger.error({ exitCode, signalCode }, 'worker process exited, restarting');
      await sleep(RESTART_DELAY_MS);
      if (isStopping) return;
      child = forkWorker();
    }
  }
  const stopped = restartUntilStopped();

  return {
    async stop(): Promise<void> {
      isStopping = true;
      child.kill();
      await stopped;
    },
  };
}
