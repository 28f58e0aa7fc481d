import { mkdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sumMoney } from '@treuva/domain/money';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOwner, selectCompany } from '../../../dev/accounts';
import { createCustomer } from '../../../dev/sampleRecords';
import { createSeededRandom } from '../../../dev/seededRandom';
import { waitUntil } from '../../../dev/waitUntil';
import { expectGaplessNumbers, sumJournalRows } from '../assertions';
import { createDeployment } from './deployment';
import { FAULTS } from './faults';
import { createWorkload } from './workload';

const SEED = process.env.FAULT_SEED ?? '1';

const deployment = await createDeployment();
const processes = {};
afterAll(deployment.destroy);

beforeAll(async () => {
  const volumePath = path.join(deployment.rootDirectory, 'volume');
  await mkdir(volumePath);
  await symlink(volumePath, deployment.filesDirectory);
  [processes.api, processes.worker] = await Promise.all([
    deployment.startApi(),
    deployment.startWorker(),
  ]);
});

/** Skips the pauses between attempts. */
function drainQueue() {
  return waitUntil('the queue is empty', async () => {
    await sql`
      select graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where run_at > now()), run_at => now()
      )
    `.execute(deployment.db);
    const { rows } = await sql`select id from graphile_worker.jobs`.execute(deployment.db);
    return rows.length === 0;
  });
}

describe.each(Object.keys(FAULTS))(`after %s (FAULT_SEED=${SEED})`, faultName => {
  let client;
  let workload;

  beforeAll(async () => {
    const owner = await createOwner(processes.api);
    const getClient = () => selectCompany(processes.api, owner, owner.companyId);
    workload = createWorkload(getClient, (await createCustomer(owner)).id);
    const random = createSeededRandom(`${SEED}:${faultName}`);
    const invoiceCountAtFault = random.drawInteger(1, 6);

    const interruptedBatch = workload.runBatch();
    await waitUntil('the fault is due', () => workload.invoices.length >= invoiceCountAtFault);
    await sleep(random.drawInteger(0, 30));
    const repairFault = await FAULTS[faultName](deployment, processes);
    await Promise.all([interruptedBatch, workload.runBatch(), repairFault()]);
    await drainQueue();
    client = getClient();
  });

  test('exactly the acknowledged invoices exist, numbered without a gap', async () => {
    const { items } = await client.call('listInvoices');
    const listKeys = invoices => invoices.map(({ id, number }) => `${number} ${id}`).toSorted();
    expect(listKeys(items)).toEqual(listKeys(workload.invoices));
    expectGaplessNumbers(items);
  });

  test('each invoice is posted once and in full', async () => {
    const balances = await sumJournalRows(deployment, client);
    expect(balances['1100']).toBe(sumMoney(workload.invoices.map(invoice => invoice.total)));
    expect(await client.call('verifyBooks')).toMatchObject({ difference: null });
  });

  test('each invoice is mailed with its stored PDF', async () => {
    for (const { id } of workload.invoices) {
      const [delivery] = (await client.call('getInvoice', { id })).deliveries;
      const mail = deployment.mailCatcher.mails.find(({ messageId }) =>
        messageId.includes(delivery.id),
      );
      const pdf = await client.download('downloadInvoicePdf', { id });
      expect(delivery.status).toBe('handed_over');
      expect(mail.attachments[0].content.equals(pdf)).toBe(true);
    }
  });

  test('each acknowledged upload is stored and read', async () => {
    for (const { id, bytes } of workload.documents) {
      expect((await client.download('downloadDocument', { id })).equals(bytes)).toBe(true);
      expect(await client.call('getDocument', { id })).toMatchObject({ ocrStatus: 'done' });
    }
  });
});
