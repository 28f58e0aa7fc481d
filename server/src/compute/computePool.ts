import { availableParallelism } from 'node:os';
import type { computeTasks } from './computeProcess';
import { createProcessPool, resolveSiblingModule, type ProcessPool } from './processPool';

export type ComputePool = ProcessPool<typeof computeTasks>;

const TASK_TIMEOUT_MS = 60_000;

export function createComputePool(): ComputePool {
  return createProcessPool({
    scriptPath: resolveSiblingModule(import.meta.url, 'computeProcess'),
    maxProcesses: Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2))),
    timeoutMs: TASK_TIMEOUT_MS,
  });
}
