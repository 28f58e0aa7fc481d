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
          globalSetup: 'server/test/globalSetup.ts',
          // The server's child processes inherit this and load TypeScript with it.
          execArgv: ['--import', 'tsx'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
