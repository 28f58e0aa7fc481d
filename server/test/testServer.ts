import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, inject } from 'vitest';
import { createDatabase, generateDatabaseName } from '../../dev/databases';
import { startLocalServer, type LocalServerOptions } from '../../dev/localServer';

export const TEST_DATE = '2027-01-07';

/**
 * Starts a server on its own database, with the clock at TEST_DATE, and stops it after the file's
 * tests. Call it at the top level. Jobs stay queued unless `runsJobs` is true.
 */
export async function startTestServer(options: Partial<LocalServerOptions> = {}) {
  const templateName = inject('templateName');
  const databaseUrl = await createDatabase(generateDatabaseName(templateName), templateName);
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'treuva-test-'));
  const server = await startLocalServer({
    databaseUrl,
    filesDirectory,
    runsJobs: false,
    ...options,
  });
  server.clock.setDate(TEST_DATE);

  afterAll(async () => {
    await server.stop();
    await rm(filesDirectory, { recursive: true, force: true });
  });

  return {
    ...server,
    databaseUrl,
    filesDirectory,
    getMailsTo: (address: string) =>
      server.mailCatcher.mails.filter(mail => mail.recipients.includes(address)),
  };
}
