import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

test('a process past its memory limit is killed even while its main thread is blocked', () => {
  const source = `
    import { enforceMemoryLimit } from '${new URL('memoryLimit.ts', import.meta.url)}';
    enforceMemoryLimit(process.memoryUsage.rss() + 100_000_000);
    const memory = new Int32Array(new SharedArrayBuffer(300_000_000)).fill(1);
    Atomics.wait(memory, 0, 1, 60_000);
  `;
  const { signal } = spawnSync(process.execPath, ['--import', 'tsx', '--input-type=module'], {
    input: source,
  });
  expect(signal).toBe('SIGKILL');
});
