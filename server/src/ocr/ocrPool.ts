import { createProcessPool, resolveSiblingModule, type ProcessPool } from '../compute/processPool';
import type { ocrTasks } from './ocrProcess';

export type OcrPool = ProcessPool<typeof ocrTasks>;

const TASK_TIMEOUT_MS = 120_000;

export function createOcrPool(): OcrPool {
  return createProcessPool({
    scriptPath: resolveSiblingModule(import.meta.url, 'ocrProcess'),
    maxProcesses: 1,
    timeoutMs: TASK_TIMEOUT_MS,
    // onnxruntime sends telemetry unless this is set before it loads.
    environment: { ORT_DISABLE_TELEMETRY: '1' },
  });
}
