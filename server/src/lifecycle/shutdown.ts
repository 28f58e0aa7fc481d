import type { Logger } from 'pino';

/** Below the 30 seconds after which Kubernetes sends SIGKILL. */
const STOP_TIMEOUT_MS = 25_000;

/** `disconnect` means that the parent process has exited. */
const STOP_EVENTS = ['SIGTERM', 'SIGINT', 'disconnect'];

/** Resolves on the first stop request. The process exits STOP_TIMEOUT_MS later at the latest. */
export async function waitForStopRequest(logger: Logger): Promise<undefined> {
  await new Promise<void>(resolve => {
    // The listeners stay: a signal to the process group reaches the worker again via its parent.
    for (const event of STOP_EVENTS) process.on(event, () => resolve());
    // The parent can exit while this process is still loading its modules.
    if (process.send && !process.connected) resolve();
  });
  logger.info('stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: STOP_TIMEOUT_MS }, 'graceful stop timed out');
    process.exit(1);
  }, STOP_TIMEOUT_MS);
}

/** Node's default output includes an error's properties, where PostgreSQL puts row values. */
export function exitOnUncaughtException(logger: Logger): void {
  process.on('uncaughtException', error => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });
}
