import escapeHtml from 'escape-html';
import { describe, expect, it } from 'vitest';
import { createOwner, generateEmail } from '../../../dev/accounts';
import { extractText } from '../../../dev/pdfInspection';
import { createSampleImage } from '../../../dev/sampleImage';
import { CONSULTING_LINE, createCustomer, createSentInvoice } from '../../../dev/sampleRecords';
import { waitForJobs } from '../../../dev/waitForJobs';
import { parseRow } from '../books';
import { startTestServer } from '../testServer';

const MARKUP = `<b>"A" & 'B'</b>`;
const TEXT = `${MARKUP}\r\nBcc: x@example.test`;
const SINGLE_LINE_TEXT = `${MARKUP} Bcc: x@example.test`;
const LAST_QUARTER = { from: '2026-10-01', to: '2026-12-31' };

const server = await startTestServer({ runsJobs: true });
const owner = await createOwner(server, { legalName: TEXT, invoicePrefix: '../' });
await owner.call('updateProfile', { displayName: TEXT });
const customer = await createCustomer(owner, { name: TEXT });
const invoice = await createSentInvoice(owner, {
  contactId: customer.id,
  message: TEXT,
  lines: [{ ...CONSULTING_LINE, description: `Line ${TEXT}` }],
});
const invite = await owner.call('inviteMember', { email: generateEmail(), role: 'viewer' });
await owner.call('updateCompany', { iban: 'CH5604835012345678009' });
await waitForJobs(server);

describe.each([
  ['invoice', customer.email],
  ['invite', invite.email],
  ['bank details', owner.user.email],
])('the %s mail', (_kind, recipient) => {
  const [mail] = server.getMailsTo(recipient);

  it('shows markup as text', () => {
    expect(mail.html).toContain(escapeHtml(MARKUP));
    expect(mail.html).not.toContain('<b>');
  });

  it('gets no header or recipient from a line break', () => {
    expect(mail.subject).toContain(SINGLE_LINE_TEXT);
    expect(mail.recipients).toEqual([recipient]);
    expect(mail.from.value).toMatchObject([{ address: 'no-reply@treuva.test' }]);
  });
});

it('the invoice PDF prints markup as typed', async () => {
  const text = await extractText(await owner.download('downloadInvoicePdf', { id: invoice.id }));
  expect(text).toContain(`Line ${MARKUP}`);
});

describe('file names', () => {
  it('an invoice number adds no path to the name of the attachment', () => {
    const [{ attachments }] = server.getMailsTo(customer.email);
    expect(attachments[0].filename).toMatch(/^[^/\\]+\.pdf$/);
  });

  it('an uploaded file loses its path', async () => {
    const file = { ...(await createSampleImage()), fileName: '../../logo.png' };
    expect(await owner.upload('uploadFile', file)).toMatchObject({ fileName: 'logo.png' });
  });

  it('the name of a document stays one quoted value in Content-Disposition', async () => {
    const [{ id }] = (await owner.call('listDocuments', { invoiceId: invoice.id })).items;
    await owner.call('updateDocument', { id, fileName: 'a/b\\"; c=d\r\nX: y.pdf' });
    const { headers } = await owner.sendRequest('downloadDocument', { id });
    expect(headers.get('Content-Disposition')).toBe('attachment; filename="a-b-\\"; c=d X: y.pdf"');
  });
});

describe('exports', () => {
  it('the VAT file escapes the name of the company', async () => {
    const xml = await owner.download('exportVatReturn', LAST_QUARTER);
    expect(xml.toString()).toContain('&lt;b&gt;');
    expect(xml.toString()).not.toContain('<b>');
  });

  it('the VAT file holds no character that XML forbids', async () => {
    const client = await createOwner(server, { legalName: 'A\u0001\uFFFF AG' });
    const xml = await client.download('exportVatReturn', LAST_QUARTER);
    expect(xml.toString()).not.toContain('\u0001');
    expect(xml.toString()).not.toContain('\uFFFF');
  });

  it('a note adds no line or comment to the hledger file', async () => {
    const note = 'Rent; January\n    1000  5.00 CHF';
    await owner.call('createManualEntry', { note, rows: [parseRow('6500/1020 80.00')] });
    const journal = await owner.download('exportJournal', { format: 'hledger' });
    expect(journal.toString()).toContain('Rent January 1000 5.00 CHF\n');
  });
});
