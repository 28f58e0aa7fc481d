import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { MAX_RESENDS } from '@treuva/domain/deliveries/resending';
import { sql } from 'kysely';
import { afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { createOwner, generateEmail } from '../../../dev/accounts';
import { startMailCatcher } from '../../../dev/mailCatcher';
import { extractText } from '../../../dev/pdfInspection';
import { createCustomer, createDraft } from '../../../dev/sampleRecords';
import { startTestServer } from '../../test/testServer';
import { createBaseContext } from '../context';
import { createSmtpMailer } from '../mail/mailer';
import { deliverDocumentJob } from './deliverDocument';

// No worker runs: each test makes the job's attempts itself.
const server = await startTestServer();
afterEach(() => server.mailCatcher.setRejectionCode(null));

async function queueInvoice({ company = {}, delivery = 'email' } = {}) {
  const owner = await createOwner(server, company);
  const contact = await createCustomer(owner);
  const { id } = await createDraft(owner, { contactId: contact.id });
  const { deliveries } = await owner.call('sendInvoice', { id, delivery });
  const deliveryId = deliveries[0].id;
  return {
    owner,
    contact,
    id,
    deliveryId,
    getMails: () => server.getMailsTo(contact.email),
    getDelivery: async () => (await owner.call('getInvoice', { id })).deliveries[0],
    listFiles: () => readdir(path.join(server.filesDirectory, owner.companyId, 'originals')),
    downloadPdf: () => owner.download('downloadInvoicePdf', { id }),
    resendMail: () => owner.call('resendDelivery', { id: deliveryId }),
    runAttempt: ({ isLastAttempt = false, resendCount = 0, services = {} } = {}) =>
      deliverDocumentJob.run(
        { ...createBaseContext({ ...server.services, ...services }), isLastAttempt },
        { companyId: owner.companyId, deliveryId, resendCount },
      ),
  };
}

async function createRejectedDelivery(responseCode) {
  const queued = await queueInvoice();
  server.mailCatcher.setRejectionCode(responseCode);
  const [attempt] = await Promise.allSettled([queued.runAttempt()]);
  server.mailCatcher.setRejectionCode(null);
  return { ...queued, isRetried: attempt.status === 'rejected' };
}

describe('the stored PDF', () => {
  it('can be downloaded before the job has run', async () => {
    const { downloadPdf } = await queueInvoice();
    expect(await extractText(await downloadPdf())).toContain('Rechnung RE-00001');
  });

  it('is one file for the job and concurrent downloads', async () => {
    const { owner, id, downloadPdf, runAttempt, getMails, listFiles } = await queueInvoice();
    const [, ...pdfs] = await Promise.all([
      runAttempt(),
      downloadPdf(),
      downloadPdf(),
      downloadPdf(),
    ]);
    const mailedPdf = getMails()[0].attachments[0].content;
    expect(pdfs.map(pdf => pdf.equals(mailedPdf))).toEqual([true, true, true]);
    expect(await listFiles()).toEqual([(await owner.call('getInvoice', { id })).pdfFileId]);
  });

  it('ignores changes made between Send and rendering', async () => {
    const { owner, contact, downloadPdf } = await queueInvoice();
    await owner.call('updateCompany', { legalName: 'Renamed AG' });
    await owner.call('updateContact', { id: contact.id, name: 'Renamed GmbH', language: 'fr' });
    expect(await extractText(await downloadPdf())).not.toMatch(/Renamed|Facture/);
  });

  it('is removed if filing it fails', async () => {
    const { runAttempt, listFiles } = await queueInvoice();
    await sql`alter table documents add constraint reject_all check (false) not valid`.execute(
      server.db,
    );
    onTestFinished(() => sql`alter table documents drop constraint reject_all`.execute(server.db));
    await expect(runAttempt()).rejects.toThrow('reject_all');
    expect(await listFiles()).toEqual([]);
  });

  it('of a shared invoice is filed for search and not mailed', async () => {
    const { owner, id, runAttempt, getMails } = await queueInvoice({ delivery: 'share' });
    await runAttempt();
    const { items } = await owner.call('listDocuments', { q: 'Consulting' });
    expect(items).toMatchObject([{ fileName: 'Rechnung RE-00001.pdf', linkedInvoiceId: id }]);
    expect(getMails()).toEqual([]);
  });
});

describe('the mail', () => {
  it('carries the name and reply-to address of the company', async () => {
    const company = { legalName: 'Müller, "Söhne" <AG>', replyToEmail: 'office@example.test' };
    const { runAttempt, getMails } = await queueInvoice({ company });
    await runAttempt();
    const [mail] = getMails();
    expect(mail.from.value).toEqual([{ name: company.legalName, address: 'no-reply@treuva.test' }]);
    expect(mail.replyTo.text).toBe(company.replyToEmail);
  });

  it('is not sent again by a repeated job', async () => {
    const { runAttempt, getMails, getDelivery } = await queueInvoice();
    await runAttempt();
    await runAttempt();
    expect(getMails()).toHaveLength(1);
    expect(await getDelivery()).toMatchObject({ status: 'handed_over' });
  });

  it('keeps its Message-ID when a lost acknowledgement causes a retry', async () => {
    const { runAttempt, getMails } = await queueInvoice();
    const mailer = {
      async send(mail) {
        await server.services.mailer.send(mail);
        throw new Error('Connection closed');
      },
    };
    await expect(runAttempt({ services: { mailer } })).rejects.toThrow('Connection closed');
    await runAttempt();
    const [first, second] = getMails();
    expect(second.messageId).toBe(first.messageId);
  });

  it('fails at once on an SMTP 5xx', async () => {
    const { isRetried, getDelivery } = await createRejectedDelivery(550);
    expect(isRetried).toBe(false);
    expect(await getDelivery()).toMatchObject({
      status: 'failed',
      failureReason: 'recipient_rejected',
      failureDetail: '550 Recipient rejected',
    });
  });

  it('stays queued with its reason on an SMTP 4xx', async () => {
    const { isRetried, getDelivery } = await createRejectedDelivery(451);
    expect(isRetried).toBe(true);
    expect(await getDelivery()).toMatchObject({
      status: 'queued',
      failureReason: 'temporarily_rejected',
    });
  });

  it('loses its failure reason when a retry succeeds', async () => {
    const { runAttempt, getDelivery } = await createRejectedDelivery(451);
    await runAttempt();
    expect(await getDelivery()).toMatchObject({ status: 'handed_over', failureReason: null });
  });

  it.each([
    ['queued', false],
    ['failed', true],
  ])('is %s with SMTP down if isLastAttempt is %s', async (status, isLastAttempt) => {
    const stoppedCatcher = await startMailCatcher();
    const mailer = createSmtpMailer(stoppedCatcher.url, 'no-reply@treuva.test');
    onTestFinished(() => mailer.close());
    const { runAttempt, getDelivery } = await queueInvoice();
    await stoppedCatcher.stop();
    await expect(runAttempt({ isLastAttempt, services: { mailer } })).rejects.toThrow(
      'ECONNREFUSED',
    );
    expect(await getDelivery()).toMatchObject({ status, failureReason: 'server_unreachable' });
  });

  it('stays queued with its reason if the PDF cannot be stored', async () => {
    const { runAttempt, getDelivery } = await queueInvoice();
    const fileStore = {
      ...server.services.fileStore,
      write: () => Promise.reject(new Error('ENOSPC')),
    };
    await expect(runAttempt({ services: { fileStore } })).rejects.toThrow('ENOSPC');
    expect(await getDelivery()).toMatchObject({ status: 'queued', failureReason: 'pdf_failed' });
  });

  it('is withdrawn if the invoice is cancelled before the retry', async () => {
    const { owner, id, runAttempt, getDelivery, getMails } = await createRejectedDelivery(451);
    await owner.call('cancelInvoice', { id });
    await runAttempt();
    expect(await getDelivery()).toMatchObject({ status: 'withdrawn' });
    expect(getMails()).toEqual([]);
  });
});

describe('Resend', () => {
  it('goes to the current address of the contact', async () => {
    const { owner, contact, resendMail, runAttempt } = await createRejectedDelivery(550);
    const { email } = await owner.call('updateContact', { id: contact.id, email: generateEmail() });
    await resendMail();
    await runAttempt({ resendCount: 1 });
    expect(server.getMailsTo(email)).toHaveLength(1);
  });

  it('posts nothing', async () => {
    const { owner, id, resendMail } = await createRejectedDelivery(550);
    const journal = await owner.call('listJournal', { invoiceId: id });
    await resendMail();
    expect(await owner.call('listJournal', { invoiceId: id })).toEqual(journal);
  });

  it('uses a new Message-ID', async () => {
    const { resendMail, runAttempt, getMails } = await queueInvoice();
    await runAttempt();
    await resendMail();
    await runAttempt({ resendCount: 1 });
    const [first, second] = getMails();
    expect(second.messageId).not.toBe(first.messageId);
  });

  it('supersedes a pending retry', async () => {
    const { resendMail, runAttempt, getMails } = await createRejectedDelivery(451);
    await resendMail();
    await runAttempt({ resendCount: 0 });
    expect(getMails()).toEqual([]);
  });

  it('accepts only one of two concurrent requests', async () => {
    const { resendMail } = await createRejectedDelivery(550);
    const results = await Promise.allSettled([resendMail(), resendMail()]);
    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['delivery_in_progress']);
  });

  it('is limited per document', async () => {
    const { resendMail, runAttempt } = await createRejectedDelivery(550);
    for (let resendCount = 1; resendCount <= MAX_RESENDS; resendCount++) {
      await resendMail();
      await runAttempt({ resendCount });
    }
    await expect(resendMail()).rejects.toMatchObject({ code: 'resend_limit_reached' });
  });

  it('is refused for a cancelled invoice', async () => {
    const { owner, id, resendMail } = await createRejectedDelivery(550);
    await owner.call('cancelInvoice', { id });
    await expect(resendMail()).rejects.toMatchObject({ code: 'delivery_obsolete' });
  });

  it('is refused for a contact without an address', async () => {
    const { owner, contact, resendMail } = await createRejectedDelivery(550);
    await owner.call('updateContact', { id: contact.id, email: null });
    await expect(resendMail()).rejects.toMatchObject({ code: 'contact_has_no_email' });
  });
});

it('clears a failure when the document is marked as shared', async () => {
  const { owner, deliveryId } = await createRejectedDelivery(550);
  expect(await owner.call('markDeliveryShared', { id: deliveryId })).toMatchObject({
    status: 'shared',
    failureReason: null,
  });
});

it.each(['downloadDeliveryPdf', 'getDeliveryPages', 'resendDelivery', 'markDeliveryShared'])(
  'answers %s with 404 for another company',
  async name => {
    const { deliveryId } = await queueInvoice();
    const otherOwner = await createOwner(server);
    await expect(otherOwner.sendRequest(name, { id: deliveryId })).rejects.toMatchObject({
      status: 404,
    });
  },
);
