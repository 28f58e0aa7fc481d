import type { Logger } from 'pino';
import { createProcessPool, resolveSiblingModule, type ProcessPool } from '../compute/processPool';
import { PAGE_TIMEOUT_MS } from './limits';
import type { ocrTasks } from './ocrProcess';

export type OcrPool = ProcessPool<typeof ocrTasks>;

export function createOcrPool(logger: Logger, pageTimeoutMs = PAGE_TIMEOUT_MS): OcrPool {
  return createProcessPool({
    scriptPath: resolveSiblingModule(import.meta.url, 'ocrProcess'),
    maxProcesses: 1,
    timeoutMs: pageTimeoutMs,
    logger,
    environment: {
      // onnxruntime sends telemetry unless this is set before it loads.
      ORT_DISABLE_TELEMETRY: '1',
      // By default glibc keeps freed image buffers in one arena per thread.
      MALLOC_ARENA_MAX: '2',
    },
  });
}
