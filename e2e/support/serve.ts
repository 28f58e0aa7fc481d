// Runs as a child of globalSetup.ts: the real server, the inbox and a production build of the app.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, dropDatabase, generateDatabaseName } from '../../dev/databases';
import { startInbox } from '../../dev/inbox';
import { startLocalServer } from '../../dev/localServer';
import { startWebBuildServer } from '../../dev/webServer';

const databaseName = generateDatabaseName('treuva_e2e');
const databaseUrl = await createDatabase(databaseName);
const directory = await mkdtemp(path.join(tmpdir(), 'treuva-e2e-'));
try {
  const server = await startLocalServer({
    databaseUrl,
    filesDirectory: path.join(directory, 'files'),
  });
  const inboxUrl = await startInbox(server.mailCatcher.mails);
  const appUrl = await startWebBuildServer(server.url, path.join(directory, 'web'));
  process.send({ url: server.url, databaseUrl, inboxUrl, appUrl });

  await once(process, 'disconnect');
  await server.stop();
} finally {
  await dropDatabase(databaseName);
  await rm(directory, { recursive: true, force: true });
}
process.exit(0);
