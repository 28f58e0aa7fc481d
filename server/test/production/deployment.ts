import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createDatabase, dropDatabase, generateDatabaseName } from '../../../dev/databases';
import { startMailCatcher } from '../../../dev/mailCatcher';
import { spawnServer } from '../../../dev/serverProcess';
import { waitUntil } from '../../../dev/waitUntil';
import { connectDatabase } from '../../src/db/database';
import { createLogger } from '../../src/logger';

function spawnObservedServer(settings) {
  const child = spawnServer(settings, { stdout: 'pipe', stderr: 'pipe' });
  const logEntries = [];
  const errorLines = [];
  createInterface(child.stdout).on('line', line => logEntries.push(JSON.parse(line)));
  createInterface(child.stderr).on('line', line => errorLines.push(line));

  // Child processes inherit the pipes, so `close` means that all of them have exited too.
  const exitCode = once(child, 'close').then(([code]) => code);
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const signalGroup = signal => process.kill(-child.pid, signal);

  return {
    pid: child.pid,
    exitCode,
    logEntries,
    errorLines,
    signalGroup,
    waitForLog: (message, index = 0) =>
      waitUntil(`"${message}" is logged`, () => {
        if (!isRunning()) throw new Error(`Exited: ${JSON.stringify([errorLines, logEntries])}`);
        return logEntries.filter(entry => entry.msg === message)[index];
      }),
    async kill() {
      if (isRunning()) signalGroup('SIGKILL');
      await exitCode;
    },
  };
}

/** An empty database, a file directory and an SMTP server, for processes of the production build. */
export async function createDeployment() {
  const databaseName = generateDatabaseName('treuva_test_deployment');
  const databaseUrl = await createDatabase(databaseName);
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'treuva-test-'));
  const servers = [];

  const deployment = {
    databaseUrl,
    rootDirectory,
    filesDirectory: path.join(rootDirectory, 'files'),
    db: connectDatabase(databaseUrl, createLogger('silent')),
    mailCatcher: await startMailCatcher(),

    spawnServer(overrides = {}) {
      const server = spawnObservedServer({
        DATABASE_URL: databaseUrl,
        SMTP_URL: deployment.mailCatcher.url,
        FILES_DIR: deployment.filesDirectory,
        PORT: '0',
        LOG_LEVEL: 'info',
        // Tells the server's connections from those of the test.
        PGAPPNAME: 'treuva-server',
        ...overrides,
      });
      servers.push(server);
      return server;
    },
    async startApi(role = 'api') {
      const server = deployment.spawnServer({ PROCESS_ROLE: role });
      const { url } = await server.waitForLog('listening');
      return { ...server, url, db: deployment.db };
    },
    async startWorker() {
      const server = deployment.spawnServer({ PROCESS_ROLE: 'worker' });
      await server.waitForLog('worker started');
      return server;
    },
    async destroy() {
      await Promise.all(servers.map(server => server.kill()));
      await Promise.all([deployment.db.destroy(), deployment.mailCatcher.stop()]);
      await dropDatabase(databaseName);
      await rm(rootDirectory, { recursive: true });
    },
  };
  return deployment;
}
