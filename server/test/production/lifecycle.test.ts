import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { getPriority } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createSampleImage } from '../../../dev/sampleImage';
import { createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { waitForJobs } from '../../../dev/waitForJobs';
import { waitUntil } from '../../../dev/waitUntil';
import { createDeployment } from './deployment';

const deployment = await createDeployment();
afterAll(deployment.destroy);

function waitForBlockedQuery() {
  return waitUntil('a query waits for a lock', async () => {
    const { rows } = await sql`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `.execute(deployment.db);
    return rows.length > 0;
  });
}

describe('start-up fails with one line', () => {
  async function expectStartFailure(overrides, expectedText) {
    const server = deployment.spawnServer(overrides);
    expect(await server.exitCode).toBe(1);
    expect(server.errorLines).toEqual([expect.stringMatching(expectedText)]);
  }

  test('for missing and malformed settings', async () => {
    await expectStartFailure({ SMTP_URL: '', PORT: 'http' }, /^Invalid settings: SMTP_URL.*PORT/);
  });

  test('for a database that does not exist', async () => {
    const DATABASE_URL = deployment.databaseUrl.replace('treuva_test', 'missing');
    await expectStartFailure({ DATABASE_URL }, /DATABASE_URL/);
  });

  test('for an unwritable FILES_DIR', async () => {
    const FILES_DIR = path.join(deployment.rootDirectory, 'regular-file');
    await writeFile(FILES_DIR, '');
    await expectStartFailure({ FILES_DIR }, /FILES_DIR/);
  });

  test('for a port in use', async () => {
    const listener = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => listener.close());
    await once(listener, 'listening');
    await expectStartFailure({ PORT: String(listener.address().port) }, /PORT.*EADDRINUSE/);
  });
});

test('SIGTERM ends a start-up that waits for the migration lock', async () => {
  await deployment.db.transaction().execute(async lockHolder => {
    await sql`select pg_advisory_xact_lock(hashtext('treuva_migrations'))`.execute(lockHolder);
    const server = deployment.spawnServer();
    await waitForBlockedQuery();
    process.kill(server.pid, 'SIGTERM');
    expect(await server.exitCode).toBe(0);
  });
});

test('SIGTERM to the process group lets a request in progress render its PDF', async () => {
  const server = await deployment.startApi('all');
  await server.waitForLog('worker started');
  const owner = await createOwner(server);
  const { id } = await createDraft(owner);

  let download;
  await deployment.db.transaction().execute(async lockHolder => {
    await sql`lock table invoice_lines`.execute(lockHolder);
    download = owner.download('downloadInvoicePdf', { id });
    await waitForBlockedQuery();
    server.signalGroup('SIGTERM');
    await server.waitForLog('stopping', 1);
  });

  expect((await download).toString('latin1')).toMatch(/^%PDF/);
  expect(await server.exitCode).toBe(0);
  expect(server.logEntries.map(entry => entry.msg)).not.toContain('graceful stop timed out');
});

describe('a server with its own worker', () => {
  let server;
  let workerPid;
  beforeAll(async () => {
    server = await deployment.startApi('all');
    workerPid = (await server.waitForLog('worker started')).pid;
  });

  test('runs the worker at a niceness of at least 10', () => {
    expect(getPriority(workerPid)).toBe(Math.max(10, getPriority(server.pid)));
  });

  test("logs a request's error under the id in its response", async () => {
    const owner = await createOwner(server);
    const { fileId } = await owner.upload('uploadFile', await createSampleImage());
    await rm(path.join(deployment.filesDirectory, owner.companyId), { recursive: true });
    const response = await fetch(`${server.url}/files/${fileId}`, {
      headers: { Authorization: `Bearer ${owner.token}` },
    });
    expect(await server.waitForLog('request failed')).toMatchObject({
      req: { id: response.headers.get('X-Request-Id') },
      error: { code: 'ENOENT' },
    });
  });

  test('restarts a killed worker', async () => {
    process.kill(workerPid, 'SIGKILL');
    await server.waitForLog('worker process exited, restarting');
    await createSentInvoice(await createOwner(server));
    await waitForJobs(deployment);
    expect(deployment.mailCatcher.mails).toHaveLength(1);
  });

  test('leaves no child process when it is killed', async () => {
    process.kill(server.pid, 'SIGKILL');
    await expect(server.exitCode).resolves.toBeNull();
  });
});
