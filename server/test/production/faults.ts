import { readlink, rename, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { startMailCatcher } from '../../../dev/mailCatcher';
import { waitUntil } from '../../../dev/waitUntil';

function waitForFailedDelivery({ db }) {
  return waitUntil('a delivery attempt has failed', () =>
    db
      .selectFrom('deliveries')
      .select('id')
      .where('failureReason', 'is not', null)
      .executeTakeFirst(),
  );
}

/** Atomic, so that the server cannot create a directory at `linkPath` in between. */
async function replaceSymlink(linkPath, targetPath) {
  await symlink(targetPath, `${linkPath}.new`);
  await rename(`${linkPath}.new`, linkPath);
}

async function killApi(deployment, processes) {
  await processes.api.kill();
  return async () => {
    processes.api = await deployment.startApi();
  };
}

async function killWorker(deployment, processes) {
  await processes.worker.kill();
  return async () => {
    // Ages the rows past the heartbeat deadline.
    await sql`
      update worker_heartbeats set seen_at = seen_at - interval '1 minute';
      update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute';
    `.execute(deployment.db);
    processes.worker = await deployment.startWorker();
  };
}

async function dropConnections({ db }) {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'treuva-server'
  `.execute(db);
  return () => undefined;
}

async function stopSmtp(deployment) {
  const { url, mails, stop } = deployment.mailCatcher;
  await stop();
  return async () => {
    await waitForFailedDelivery(deployment);
    deployment.mailCatcher = await startMailCatcher(Number(new URL(url).port));
    deployment.mailCatcher.mails.unshift(...mails);
  };
}

/** Permissions do not stop root, so `filesDirectory`, a symlink, is pointed at a regular file. */
async function makeFilesDirectoryUnwritable(deployment) {
  const volumePath = await readlink(deployment.filesDirectory);
  const regularFilePath = path.join(deployment.rootDirectory, 'regular-file');
  await writeFile(regularFilePath, '');
  await replaceSymlink(deployment.filesDirectory, regularFilePath);
  return async () => {
    await waitForFailedDelivery(deployment);
    await replaceSymlink(deployment.filesDirectory, volumePath);
  };
}

/** Each function injects its fault and returns the function that repairs it. */
export const FAULTS = {
  'a killed API process': killApi,
  'a killed worker': killWorker,
  'dropped database connections': dropConnections,
  'a stopped SMTP server': stopSmtp,
  'an unwritable file directory': makeFilesDirectoryUnwritable,
};
