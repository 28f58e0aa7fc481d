import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOwner, selectCompany } from '../../../dev/accounts';
import { renderReceiptPdf } from '../../../dev/receiptImage';
import { STATIONERY_RECEIPT, uploadDocument } from '../../../dev/sampleDocuments';
import { createSampleImage } from '../../../dev/sampleImage';
import { createSentInvoice } from '../../../dev/sampleRecords';
import { waitForJobs } from '../../../dev/waitForJobs';
import { expectGaplessNumbers } from '../assertions';
import { createDeployment } from './deployment';

const INVOICE_COUNT = 30;
const runProgram = promisify(execFile);

const deployment = await createDeployment();
afterAll(deployment.destroy);

let owner;
let invoices;
beforeAll(async () => {
  const [firstApi, secondApi] = await Promise.all([
    deployment.startApi(),
    deployment.startApi(),
    deployment.startWorker(),
  ]);
  owner = await createOwner(firstApi);
  const logo = await owner.upload('uploadFile', await createSampleImage());
  await owner.call('updateCompany', { logoFileId: logo.fileId });
  const receipt = { fileName: 'receipt.pdf', bytes: await renderReceiptPdf(STATIONERY_RECEIPT) };
  await uploadDocument(owner, receipt);

  const clients = [owner, selectCompany(secondApi, owner, owner.companyId)];
  invoices = await Promise.all(
    Array.from({ length: INVOICE_COUNT }, (_, index) => createSentInvoice(clients[index % 2])),
  );
  await waitForJobs(deployment);
});

describe('two API processes and a worker, started together on an empty database', () => {
  test('number concurrent invoices without a gap or repeat', () => {
    expectGaplessNumbers(invoices);
  });

  test('send each mail once', () => {
    const recipients = deployment.mailCatcher.mails.flatMap(mail => mail.recipients);
    const expectedRecipients = invoices.map(invoice => invoice.deliveries[0].recipient);
    expect(recipients.toSorted()).toEqual(expectedRecipients.toSorted());
  });
});

describe('the documented backup, restored into an empty database and directory', () => {
  let target;
  let restoredOwner;
  afterAll(() => target.destroy());

  beforeAll(async () => {
    target = await createDeployment();
    const dumpPath = path.join(target.rootDirectory, 'treuva.dump');
    const copyFiles = () =>
      cp(deployment.filesDirectory, target.filesDirectory, { recursive: true });

    await copyFiles();
    await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, deployment.databaseUrl]);
    await copyFiles();

    const restoreOptions = ['--no-owner', '--single-transaction'];
    await runProgram('pg_restore', [...restoreOptions, `--dbname=${target.databaseUrl}`, dumpPath]);
    restoredOwner = selectCompany(await target.startApi(), owner, owner.companyId);
  });

  test('passes Verify books with the same head hash', async () => {
    const { headHash } = await owner.call('verifyBooks');
    expect(await restoredOwner.call('verifyBooks')).toMatchObject({ headHash, difference: null });
  });

  test('serves every file', async () => {
    const files = await deployment.db.selectFrom('files').selectAll().execute();
    expect(files).toHaveLength(INVOICE_COUNT + 2);
    for (const { id, sha256 } of files) {
      expect(hash('sha256', await restoredOwner.download('downloadFile', { id }))).toBe(sha256);
    }
  });

  test('continues the invoice numbers', async () => {
    expectGaplessNumbers([...invoices, await createSentInvoice(restoredOwner)]);
  });
});
