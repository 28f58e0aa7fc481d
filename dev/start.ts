import path from 'node:path';
import {
  createDatabase,
  DatabaseUnavailableError,
  DEV_DATABASE_URL,
  listDatabases,
} from './databases';
import { hasDemoCompany, seedDemoCompany } from './demo/demoCompany';
import { TEAM } from './demo/masterData';
import { startInbox } from './inbox';
import { startLocalServer } from './localServer';
import { startWebDevServer } from './webServer';

/** The app and the inbox listen on the next two ports. */
const apiPort = Number(process.env.PORT ?? 3000);
const databaseName = new URL(DEV_DATABASE_URL).pathname.slice(1);

try {
  if (!(await listDatabases()).includes(databaseName)) await createDatabase(databaseName);
} catch (error) {
  if (!(error instanceof DatabaseUnavailableError)) throw error;
  console.error(error.message);
  process.exit(1);
}

const server = await startLocalServer({
  databaseUrl: DEV_DATABASE_URL,
  filesDirectory: path.join(import.meta.dirname, '../.data', databaseName),
  port: apiPort,
});
if (!(await hasDemoCompany(server))) {
  console.log('Creating the demo company. This happens once.');
  await seedDemoCompany(server);
}
const appUrl = await startWebDevServer(server.url, apiPort + 1);
const inboxUrl = await startInbox(server.mailCatcher.mails, apiPort + 2);

console.log(`
Treuva is running.

  App    ${appUrl}
  Inbox  ${inboxUrl}
  API    ${server.url}

Sign in with a test login, or with any other address to set up a new company.
The code arrives in the inbox.

${Object.values(TEAM)
  .map(({ email }) => `  ${email}`)
  .join('\n')}
`);
