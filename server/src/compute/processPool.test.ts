import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { waitUntil } from '../../../dev/waitUntil';
import { createProcessPool } from './processPool';

const EXIT_DELAY_MS = 200;

const scriptPath = path.join(import.meta.dirname, '../../test/fixtures/pidProcess.ts');
const logEntries = [];
const logger = pino({}, { write: line => logEntries.push(JSON.parse(line)) });
const poolOptions = { scriptPath, maxProcesses: 1, timeoutMs: 60_000, logger };
const pool = createProcessPool(poolOptions);
afterAll(() => pool.close());

function blockEventLoop() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, EXIT_DELAY_MS);
}

test.each([
  ['is about to exit', () => undefined],
  ['has exited unnoticed', blockEventLoop],
  ['is known to have exited', () => sleep(EXIT_DELAY_MS)],
])('a task moves to a new process if the signalled one %s', async (_state, waitForState) => {
  const pid = await pool.run('getPid');
  process.kill(pid, 'SIGTERM');
  await waitForState();
  expect(await pool.run('getPid')).not.toBe(pid);
});

test('a task that crashes its process fails', async () => {
  await expect(pool.run('crash')).rejects.toThrow('SIGKILL');
});

test('the pool closes although a process died while idle', async () => {
  const ownPool = createProcessPool(poolOptions);
  process.kill(await ownPool.run('getPid'), 'SIGTERM');
  await sleep(EXIT_DELAY_MS);
  await expect(ownPool.close()).resolves.toBeUndefined();
});

test('what a running task prints is logged as a JSON line', async () => {
  const ownPool = createProcessPool(poolOptions);
  const task = ownPool.run('printAndHang', 'Decoding image failed').catch(() => undefined);
  await waitUntil('the output is logged', () => logEntries.length > 0);
  await Promise.all([ownPool.close(), task]);
  expect(logEntries).toMatchObject([
    { task: 'printAndHang', output: { stdout: 'Decoding image failed\n' } },
  ]);
});
