import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each server test file opens several PostgreSQL connections, of 100 available by default.
    maxWorkers: 4,
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          name: 'server',
          include: ['server/{src,test}/**/*.test.ts', 'dev/**/*.test.ts'],
          exclude: ['server/test/production/**'],
          globalSetup: 'server/test/globalSetup.ts',
          // The server's child processes inherit this and load TypeScript with it.
          execArgv: ['--import', 'tsx'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'production',
          include: ['server/test/production/*.test.ts'],
          globalSetup: 'server/test/production/buildServer.ts',
          // Each file runs up to ten processes, so the files run one by one after the others.
          fileParallelism: false,
          sequence: { groupOrder: 1 },
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
