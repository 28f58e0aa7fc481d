import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { Logger } from 'pino';
import workerpool from 'workerpool';

type TaskMap = Record<string, (input: never) => unknown>;

export interface ProcessPool<Tasks extends TaskMap> {
  maxProcesses: number;
  /** Input and result must be structured-cloneable. An ApiError thrown by the task is rethrown. */
  run<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

interface ProcessPoolOptions {
  /** A module that calls `workerpool.worker()`. */
  scriptPath: string;
  maxProcesses: number;
  /** A task that runs longer is rejected with workerpool's TimeoutError, and its process killed. */
  timeoutMs: number;
  /** Receives what a task prints. Libraries such as libheif print plain text, not JSON lines. */
  logger: Logger;
  environment?: Record<string, string>;
}

/** Longer than the second after which workerpool kills a process that does not exit. */
const CLOSE_TIMEOUT_MS = 1_500;

/** Returns the path of a module beside `moduleUrl`: `.ts` in the source tree, `.js` in the build. */
export function resolveSiblingModule(moduleUrl: string, baseName: string): string {
  const { dir, ext } = path.parse(fileURLToPath(moduleUrl));
  return path.join(dir, baseName + ext);
}

/** An error loses its class when it crosses the process boundary. */
function restoreError(error: unknown): unknown {
  if (!(error instanceof Error) || error.name !== 'ApiError') return error;
  const { code, params, fields } = error as ApiError;
  return new ApiError(code, params, fields);
}

/** Matches a process that died while idle, or of a signal sent to the whole process group. */
function wasInterrupted(error: unknown): boolean {
  return (
    error instanceof workerpool.TerminateError &&
    /^Worker is terminated|^Workerpool Worker error|signalCode: `SIG(TERM|INT)`/.test(error.message)
  );
}

/** Processes start on first use and are replaced after a crash. */
export function createProcessPool<Tasks extends TaskMap>(
  options: ProcessPoolOptions,
): ProcessPool<Tasks> {
  const pool = workerpool.pool(options.scriptPath, {
    workerType: 'process',
    maxWorkers: options.maxProcesses,
    emitStdStreams: true,
    forkOpts: {
      serialization: 'advanced',
      execArgv: process.execArgv,
      env: { ...process.env, ...options.environment },
    },
  });
  return {
    maxProcesses: options.maxProcesses,
    async run(name, input) {
      const logOutput = (output: unknown) =>
        options.logger.warn({ task: name, output }, 'task printed output');
      // workerpool discards one dead process per failed call, and all of them can be dead.
      for (let retryCount = 0; ; retryCount++) {
        try {
          return (await pool
            .exec(name, [input], { on: logOutput })
            .timeout(options.timeoutMs)) as never;
        } catch (error) {
          const isRetried = wasInterrupted(error) && retryCount < options.maxProcesses;
          if (!isRetried) throw restoreError(error);
        }
      }
    },
    async close() {
      // Without a timeout, workerpool waits forever for a process that died while idle.
      try {
        await pool.terminate(true, CLOSE_TIMEOUT_MS);
      } catch (error) {
        if (!(error instanceof workerpool.Promise.TimeoutError)) throw error;
      }
    },
  };
}
