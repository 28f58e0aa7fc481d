import { readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { createCamtFile } from '../../../dev/camtFile';
import { createCustomer, createSentInvoice } from '../../../dev/sampleRecords';
import { importEntries, importLine, listLines, STATEMENT_DATE } from '../../test/bank';
import { readBalances } from '../../test/books';
import { expectRejection } from '../../test/assertions';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const OTHER_IBAN = 'CH5800791123000889012';
const NOTIFICATION = { messageType: 'camt.054' };

let owner, id, reference;
beforeEach(async () => {
  owner = await createOwner(server);
  ({ id, reference } = await createSentInvoice(owner, { issueDate: '2026-12-20' }));
});

async function listPaidAmounts() {
  const { payments } = await owner.call('getInvoice', { id });
  return payments.map(payment => payment.amount);
}

function createBatch(overrides = {}) {
  const payments = ['191.85', '50.00'].map(amount => ({ amount, reference }));
  return { bankReference: 'B1', payments, ...overrides };
}

describe('a credit with the reference of an open invoice', () => {
  it('is recorded as its payment on the booking date', async () => {
    const line = await importLine(owner, { amount: '291.85', reference });
    expect(line).toMatchObject({ amount: '291.85', direction: 'credit', reference, invoiceId: id });
    expect(await owner.call('getInvoice', { id })).toMatchObject({
      status: 'paid',
      payments: [{ date: STATEMENT_DATE }],
    });
  });

  it('gets its own amount in a batch, not the total', async () => {
    await importEntries(owner, [createBatch()]);
    expect(await listPaidAmounts()).toEqual(['191.85', '50.00']);
  });

  it('posts on the first open day if its period is locked', async () => {
    await owner.call('lockPeriod', { lockDate: '2026-12-31' });
    await importEntries(owner, [{ amount: '291.85', reference, date: '2026-12-28' }]);
    expect((await owner.call('getInvoice', { id })).payments[0].date).toBe('2027-01-01');
  });

  it('is recorded when the Operator imports it', async () => {
    const operator = await addMember(server, owner.companyId, 'operator');
    await importEntries(operator, [{ amount: '291.85', reference }]);
    expect(await listPaidAmounts()).toEqual(['291.85']);
  });

  it('is ignored while it is pending', async () => {
    const summary = await importEntries(owner, [{ amount: '50.00', reference, isPending: true }]);
    expect(summary).toMatchObject({ imported: 0, pending: 1 });
  });

  it.each([
    ['overpayment', { amount: '291.90' }],
    ['foreign_currency', { currency: 'EUR' }],
    ['reversal', { isReversal: true }],
    ['debit', { direction: 'debit' }],
    ['future_date', { date: '2027-01-08' }],
  ])('goes to review as %s with %j', async (reviewReason, overrides) => {
    const line = await importLine(owner, { amount: '100.00', reference, ...overrides });
    expect(line).toMatchObject({ status: 'review', reviewReason, invoiceId: null });
    expect(await listPaidAmounts()).toEqual([]);
  });

  it('goes to review if the same amount was typed in', async () => {
    await owner.call('recordPayment', { id, amount: '100.00' });
    const line = await importLine(owner, { amount: '100.00', reference });
    expect(line.reviewReason).toBe('typed_payment');
  });

  it('goes to review once an earlier credit of the file has paid the invoice', async () => {
    const payment = { amount: '291.85', reference };
    await importEntries(owner, [payment, payment]);
    expect((await listLines(owner)).map(line => line.reviewReason)).toEqual([
      null,
      'invoice_closed',
    ]);
  });

  it('does not pay the invoice of another company', async () => {
    const line = await importLine(await createOwner(server), { amount: '291.85', reference });
    expect(line.reviewReason).toBe('unknown_reference');
  });
});

describe('the same money', () => {
  it('is kept once for review if it matches no invoice', async () => {
    const entry = { amount: '50.00', reference: 'RF18539007547034', bankReference: 'B1' };
    await importEntries(owner, [entry]);
    await importEntries(owner, [entry]);
    expect(await listLines(owner)).toMatchObject([{ amount: '50.00', status: 'review' }]);
  });

  it('posts once from overlapping files without bank references', async () => {
    const entry = { amount: '50.00', reference, bankReference: null };
    await importEntries(owner, [entry]);
    expect(await importEntries(owner, [entry, entry])).toMatchObject({ matched: 1, duplicates: 1 });
  });

  it('posts once from a file that repeats a statement', async () => {
    const file = createCamtFile([{ amount: '50.00', reference }], { date: STATEMENT_DATE });
    const bytes = Buffer.from(file.bytes.toString().replace(/<Stmt>.*<\/Stmt>/, '$&$&'));
    await owner.upload('importBankStatement', { ...file, bytes });
    expect(await listPaidAmounts()).toEqual(['50.00']);
  });

  it('posts once from concurrent imports', async () => {
    const entry = { amount: '50.00', reference, bankReference: 'B1' };
    await Promise.all(
      [{}, {}, NOTIFICATION].map(options => importEntries(owner, [entry], options)),
    );
    expect(await listPaidAmounts()).toEqual(['50.00']);
  });

  it('posts once if the notification names the account differently', async () => {
    await importEntries(owner, [createBatch()]);
    const file = createCamtFile([createBatch()], {
      ...NOTIFICATION,
      date: STATEMENT_DATE,
      iban: OTHER_IBAN,
    });
    const summary = await owner.upload('importBankStatement', file, { acceptOtherAccount: true });
    expect(summary).toMatchObject({ imported: 0, duplicates: 2 });
  });

  it('goes to review if a notification repeats it under another bank reference', async () => {
    await importEntries(owner, [createBatch()]);
    await importEntries(owner, [{ amount: '50.00', reference }], NOTIFICATION);
    expect((await listLines(owner)).at(-1).reviewReason).toBe('possible_duplicate');
  });

  it('is not assumed for two payments that share only a bank reference', async () => {
    const entry = { amount: '50.00', bankReference: 'B1' };
    await importEntries(owner, [{ ...entry, reference: 'RF18539007547034' }]);
    await importEntries(owner, [{ ...entry, reference }]);
    expect(await listPaidAmounts()).toEqual(['50.00']);
  });

  it('is not assumed for equal instalments with their own bank references', async () => {
    await importEntries(owner, [{ amount: '50.00', reference }]);
    await importEntries(owner, [{ amount: '50.00', reference }]);
    expect(await listPaidAmounts()).toEqual(['50.00', '50.00']);
  });
});

describe('the details of a batch total that was booked by hand', () => {
  let total;
  beforeEach(async () => {
    total = await importLine(owner, createBatch({ omitsDetails: true }));
    await owner.call('bookBankLineToAccount', { id: total.id, account: '1000' });
  });

  it.each(['B1', 'B2'])('post nothing under bank reference %s', async bankReference => {
    await importEntries(owner, [createBatch({ bankReference })], NOTIFICATION);
    expect((await readBalances(owner))[1020]).toBe('241.85');
  });

  it('replace the total when it returns to review', async () => {
    await importEntries(owner, [createBatch()], NOTIFICATION);
    await owner.call('reopenBankLine', { id: total.id, reason: 'Details arrived' });
    expect(await listLines(owner)).toMatchObject([
      { amount: '191.85', status: 'review' },
      { amount: '50.00', status: 'review' },
    ]);
  });
});

describe('three files about one day', () => {
  const [DETAILED, SUMMARY, NOTICE] = ['053-v08-detailed', '053-v08-summary', '054-v08'];
  const TOTALS_BY_REFERENCE = {
    '000000000000000000000000011': '291.85',
    '000000000000000000000000026': '500.00',
    RF18539007547034: '540.50',
  };

  async function createOwnerWithInvoices() {
    const client = await createOwner(server, { iban: OTHER_IBAN });
    const { id: contactId } = await createCustomer(client);
    for (const [number, gross] of Object.entries(TOTALS_BY_REFERENCE)) {
      await client.call('carryOverInvoice', {
        contactId,
        number,
        reference: number,
        issueDate: '2026-12-01',
        dueDate: '2026-12-31',
        grossByRate: [{ vatRate: '8.1', gross }],
      });
    }
    return client;
  }

  it.each([
    [DETAILED, SUMMARY, NOTICE],
    [DETAILED, NOTICE, SUMMARY],
    [SUMMARY, DETAILED, NOTICE],
    [SUMMARY, NOTICE, DETAILED],
    [NOTICE, DETAILED, SUMMARY],
    [NOTICE, SUMMARY, DETAILED],
  ])('give the same books when imported twice as %s, %s, %s', async (...names) => {
    const client = await createOwnerWithInvoices();
    for (const name of [...names, ...names]) {
      const bytes = await readFile(new URL(`fixtures/made-day-${name}.xml`, import.meta.url));
      await client.upload('importBankStatement', { fileName: 'day.xml', bytes });
    }
    const lines = await listLines(client);
    expect(lines.map(line => `${line.direction} ${line.amount} ${line.status}`).sort()).toEqual([
      'credit 100.00 booked',
      'credit 100.00 booked',
      'credit 291.85 booked',
      'credit 540.50 booked',
      'debit 100.00 review',
      'debit 5.00 review',
    ]);
    expect(await readBalances(client)).toMatchObject({ 1020: '1032.35', 1100: '300.00' });
  });
});

describe('a file', () => {
  it('for another account needs confirmation', async () => {
    const request = importEntries(owner, [{ amount: '50.00', reference }], { iban: OTHER_IBAN });
    await expectRejection(request, 'other_bank_account', { status: 409 });
    expect(await listLines(owner)).toEqual([]);
  });

  it.each([
    ['is not camt', Buffer.from('Datum;Betrag'), 415],
    ['has a DOCTYPE', Buffer.from('<!DOCTYPE a><Document><BkToCstmrStmt/></Document>'), 400],
    ['is over the size limit', Buffer.alloc(11 * 1024 * 1024), 413],
  ])('that %s is refused', (_description, bytes, status) =>
    expect(owner.upload('importBankStatement', { fileName: 'a.xml', bytes })).rejects.toMatchObject(
      { status },
    ),
  );

  it('with one invalid entry imports none', async () => {
    const entries = [
      { amount: '50.00', reference },
      { amount: '1.00', date: '2027-02-30' },
    ];
    await expectRejection(importEntries(owner, entries), 'camt_invalid_value');
    expect(await listLines(owner)).toEqual([]);
  });
});
