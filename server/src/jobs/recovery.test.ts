import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createSentInvoice } from '../../../dev/sampleRecords';
import { startTestServer } from '../../test/testServer';
import { createBaseContext } from '../context';
import { deliverDocumentJob } from '../deliveries/deliverDocument';
import { createLogger } from '../logger';
import { discardExhaustedJobs } from './exhaustedJobs';
import { recordHeartbeat, releaseAbandonedJobs } from './heartbeat';

const server = await startTestServer({ logger: createLogger('silent') });
const owner = await createOwner(server);

let invoice;
beforeEach(async () => {
  await sql`delete from graphile_worker._private_jobs`.execute(server.db);
  invoice = await createSentInvoice(owner);
});

/** Leaves the job as a worker does that began attempt `attemptNumber` a minute ago. */
async function lockJob(attemptNumber) {
  const poolId = crypto.randomUUID();
  await sql`
    update graphile_worker._private_jobs
    set attempts = ${attemptNumber}, locked_by = ${poolId}, locked_at = now() - interval '1 minute'
  `.execute(server.db);
  return poolId;
}

async function recoverJobs() {
  await releaseAbandonedJobs(server.db);
  await discardExhaustedJobs(createBaseContext(server.services), [deliverDocumentJob]);
  const { rows: jobs } = await sql`select locked_by from graphile_worker.jobs`.execute(server.db);
  const { deliveries } = await owner.call('getInvoice', { id: invoice.id });
  return { jobs, deliveryStatus: deliveries[0].status };
}

test('a job stays locked while its worker sends heartbeats', async () => {
  const poolId = await lockJob(deliverDocumentJob.maxAttempts);
  await recordHeartbeat(server.db, [poolId]);
  expect(await recoverJobs()).toEqual({ jobs: [{ lockedBy: poolId }], deliveryStatus: 'queued' });
});

test("a dead worker's job is released for another attempt", async () => {
  await lockJob(1);
  expect(await recoverJobs()).toEqual({ jobs: [{ lockedBy: null }], deliveryStatus: 'queued' });
});

test('a delivery fails if its worker dies during the last attempt', async () => {
  await lockJob(deliverDocumentJob.maxAttempts);
  expect(await recoverJobs()).toEqual({ jobs: [], deliveryStatus: 'failed' });
});
