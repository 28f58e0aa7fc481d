import { availableParallelism } from 'node:os';
import type { Logger } from 'pino';
import type { computeTasks } from './computeProcess';
import { createProcessPool, resolveSiblingModule, type ProcessPool } from './processPool';
import { WARM_UP_LETTER } from './warmUpLetter';

export type ComputePool = ProcessPool<typeof computeTasks>;

const TASK_TIMEOUT_MS = 60_000;
const DEFAULT_PROCESS_COUNT = Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2)));

export function createComputePool(
  logger: Logger,
  maxProcesses = DEFAULT_PROCESS_COUNT,
): ComputePool {
  return createProcessPool({
    scriptPath: resolveSiblingModule(import.meta.url, 'computeProcess'),
    maxProcesses,
    timeoutMs: TASK_TIMEOUT_MS,
    logger,
  });
}

/** Starts every process and renders one PDF in each, so that no request or mail waits for that. */
export async function warmUpComputePool(pool: ComputePool): Promise<void> {
  const renderLetter = () => pool.run('renderLetter', { letter: WARM_UP_LETTER, logo: null });
  await Promise.all(Array.from({ length: pool.maxProcesses }, renderLetter));
}
