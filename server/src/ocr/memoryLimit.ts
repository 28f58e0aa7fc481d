import { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 50;

// Inline JavaScript, because worker threads do not inherit the TypeScript loader on Node 20.
const WATCHDOG_SOURCE = `
  const { workerData } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > workerData.maxResidentBytes) process.kill(process.pid, 'SIGKILL');
  }, workerData.pollIntervalMs);
`;

/**
 * Kills this process once its resident memory exceeds `maxResidentBytes`. V8's heap limit does
 * not cover native or WebAssembly memory, and a decoder can block the main thread while it
 * allocates, so the check runs in a worker thread.
 */
export function enforceMemoryLimit(maxResidentBytes: number): void {
  const workerData = { maxResidentBytes, pollIntervalMs: POLL_INTERVAL_MS };
  new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData }).unref();
}
