import { createQrReference } from '@treuva/domain/swiss/reference';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createCustomer, createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { expectRejection, listJournalRows, sumJournalRows } from '../../test/assertions';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const QR_IBAN = 'CH4431999123000889012';

let owner, contactId;
beforeEach(async () => {
  owner = await createOwner(server);
  ({ id: contactId } = await createCustomer(owner));
});

describe('cancelling', () => {
  it('gives a draft no number and no posting', async () => {
    const { id } = await createDraft(owner);
    expect(await owner.call('cancelInvoice', { id, notice: 'email' })).toMatchObject({
      status: 'cancelled',
      number: null,
      deliveries: [],
    });
    expect(await listJournalRows(server, owner)).toEqual([]);
  });

  it('reverses VAT that was rounded up from a half by the same amount', async () => {
    const { id } = await createSentInvoice(owner, {
      lines: [{ description: 'Paper', unitPrice: '25.00' }],
    });
    await owner.call('cancelInvoice', { id });
    expect((await listJournalRows(server, owner)).at(-1)).toMatchObject({
      debitAccount: '2200',
      amount: '2.05',
    });
  });

  it('queues a notice on request', async () => {
    const { id } = await createSentInvoice(owner);
    const { deliveries } = await owner.call('cancelInvoice', { id, notice: 'email' });
    expect(deliveries.at(-1)).toMatchObject({ kind: 'cancellation', status: 'queued' });
  });

  it('reverses revenue on the account that it was moved to', async () => {
    const { id } = await createSentInvoice(owner);
    const [revenueRow] = await listJournalRows(server, owner);
    await owner.call('moveEntryAccount', {
      id: revenueRow.entryId,
      fromAccount: '3200',
      toAccount: '3400',
      reason: 'A service',
    });
    await owner.call('cancelInvoice', { id });
    expect(await sumJournalRows(server, owner)).toEqual({});
  });
});

describe('a draft', () => {
  it('made by duplicating keeps the contact and lines, and has no dates', async () => {
    const original = await createSentInvoice(owner, {
      contactId,
      issueDate: '2026-12-01',
      serviceDateFrom: '2026-11-01',
    });
    expect(await owner.call('duplicateInvoice', { id: original.id })).toMatchObject({
      status: 'draft',
      contactId,
      total: '291.85',
      lines: [{ description: 'Consulting' }],
      issueDate: null,
      serviceDateFrom: null,
    });
  });

  it('keeps its date through repeated saves', async () => {
    let draft = await createDraft(owner, { issueDate: '2027-01-05' });
    for (let saveCount = 0; saveCount < 3; saveCount++) {
      draft = await owner.call('updateInvoice', draft);
    }
    expect(draft.issueDate).toBe('2027-01-05');
  });

  it('saves after its item was deleted', async () => {
    const item = await owner.call('createItem', { name: 'Audit', unitPriceChf: '100.00' });
    const { id, lines } = await createDraft(owner, { lines: [{ itemId: item.id }] });
    await owner.call('deleteItem', { id: item.id });
    expect((await owner.call('updateInvoice', { id, lines })).lines).toMatchObject([
      { itemId: null, name: 'Audit', unitPrice: '100.00' },
    ]);
  });

  it('loses its VAT when the company deregisters', async () => {
    const { id } = await createDraft(owner);
    await owner.call('updateCompany', { vatRegistered: false });
    expect((await owner.call('getInvoice', { id })).total).toBe('270.00');
  });
});

it.each([
  "update invoices set number = 'X' where company_id = ",
  'update invoices set subtotal = 1 where company_id = ',
  "update invoices set snapshot = '{}' where company_id = ",
  "update invoices set status = 'draft', open_amount = 0 where company_id = ",
  'delete from invoices where company_id = ',
  'update invoice_lines set unit_price = 1 where company_id = ',
  'delete from invoice_lines where company_id = ',
  'insert into invoice_lines select * from invoice_lines where company_id = ',
])('has PostgreSQL reject "%s…" on an issued invoice', async statement => {
  await createSentInvoice(owner, { contactId });
  await expect(sql`${sql.raw(statement)}${owner.companyId}`.execute(server.db)).rejects.toThrow(
    'is issued',
  );
});

function carryOverInvoice(overrides = {}) {
  return owner.call('carryOverInvoice', {
    contactId,
    number: '2026-117',
    issueDate: '2026-11-01',
    dueDate: '2026-12-01',
    grossByRate: [{ vatRate: '8.1', gross: '1081.00' }],
    ...overrides,
  });
}

describe('a carried-over invoice', () => {
  it('keeps its number, dates and reference, and sends nothing', async () => {
    expect(await carryOverInvoice({ reference: 'rf18 5390 0754 7034' })).toMatchObject({
      number: '2026-117',
      dueDate: '2026-12-01',
      reference: 'RF18539007547034',
      status: 'overdue',
      deliveries: [],
    });
  });

  it('posts only its open amount, as an opening balance', async () => {
    await carryOverInvoice({ openAmount: '540.50' });
    expect(await listJournalRows(server, owner)).toMatchObject([
      { sourceType: 'opening', debitAccount: '1100', creditAccount: '9100', amount: '540.50' },
    ]);
  });

  it('is cancelled like a write-off, with credit only for payments recorded here', async () => {
    const { id } = await carryOverInvoice({ openAmount: '540.50' });
    await owner.call('recordPayment', { id, amount: '40.00' });
    await owner.call('cancelInvoice', { id });
    expect(await sumJournalRows(server, owner)).toEqual({
      1020: '40.00',
      2030: '-40.00',
      2200: '40.50',
      3800: '500.00',
      9100: '-540.50',
    });
  });

  it.each([null, 'RF18539007547034', createQrReference('7')])(
    'can be reminded with the reference %s',
    async reference => {
      const { id } = await carryOverInvoice({ reference });
      expect((await owner.call('previewReminder', { id })).pageCount).toBe(1);
    },
  );

  it.each([
    [{ openAmount: '1081.05' }, { openAmount: 'too_large' }],
    [{ issueDate: '2027-01-08', dueDate: '2027-02-01' }, { issueDate: 'date_in_future' }],
    [{ dueDate: '2026-10-31' }, { dueDate: 'date_before_start' }],
    [{ reference: 'RF19539007547034' }, { reference: 'invalid_reference' }],
  ])('is rejected with %j', (input, fields) =>
    expectRejection(carryOverInvoice(input), 'invalid_input', { fields }),
  );
});

describe('numbering', () => {
  it('continues after a carried-over number of the same series', async () => {
    await carryOverInvoice({ number: 'RE-00117' });
    expect((await createSentInvoice(owner)).number).toBe('RE-00118');
  });

  it('rejects a carried-over number that is in use', async () => {
    const { number } = await createSentInvoice(owner);
    await expectRejection(carryOverInvoice({ number }), 'invoice_number_taken');
  });

  it('rejects a send whose reference a carried-over invoice has, and takes no number', async () => {
    await owner.call('updateCompany', { qrIban: QR_IBAN });
    await carryOverInvoice({ reference: createQrReference('1') });
    await expectRejection(createSentInvoice(owner), 'reference_taken', { status: 409 });
    expect((await owner.call('getCompany')).nextInvoiceNo).toBe(1);
  });

  it.each(['A-', 'a/'])(
    'rejects the prefix %s, which would repeat a number',
    async invoicePrefix => {
      await carryOverInvoice({ number: 'A-00500' });
      await expectRejection(
        owner.call('updateCompany', { invoicePrefix }),
        'numbering_would_repeat',
      );
    },
  );

  it('accepts a former prefix with a next number beyond its series', async () => {
    await carryOverInvoice({ number: 'A-00500' });
    await owner.call('updateCompany', { invoicePrefix: 'A-', nextInvoiceNo: 501 });
    expect((await createSentInvoice(owner)).number).toBe('A-00501');
  });
});
