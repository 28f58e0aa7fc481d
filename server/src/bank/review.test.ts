import { beforeEach, describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { createCustomer, createSentInvoice } from '../../../dev/sampleRecords';
import { importEntries, importLine, STATEMENT_DATE } from '../../test/bank';
import { parseRow, postManualEntry, readBalances } from '../../test/books';
import { expectRejection } from '../../test/assertions';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const CREDIT = { amount: '291.85', counterparty: 'KELLER BAU' };
const DEBIT = { amount: '108.10', direction: 'debit', counterparty: 'Papeterie Müller' };
const reason = 'Mistake';

let owner, operator, invoice;
beforeEach(async () => {
  owner = await createOwner(server);
  operator = await addMember(server, owner.companyId, 'operator');
  invoice = await createSentInvoice(owner, { issueDate: '2026-12-20' });
});

async function listSuggestions({ id }) {
  return (await operator.call('listBankSuggestions', { id })).items;
}

async function getStatus({ id }) {
  return (await operator.call('getBankLine', { id })).status;
}

function createExpense(paymentMethod) {
  const amounts = [{ gross: '108.10', vatRate: '8.1' }];
  return owner.call('createExpense', {
    date: '2027-01-04',
    supplier: 'Papeterie Müller',
    amounts,
    paymentMethod,
  });
}

function assignLine({ id }, overrides = {}) {
  return operator.call('assignBankLine', { id, invoiceId: invoice.id, ...overrides });
}

async function importAndMatch(entry) {
  const line = await importLine(operator, entry);
  const [suggestion] = await listSuggestions(line);
  return operator.call('matchBankLine', { id: line.id, entryId: suggestion.id });
}

describe('suggestions', () => {
  it('rank amount and name above amount alone', async () => {
    const { id: contactId } = await createCustomer(owner, { name: 'Zürcher Holz AG' });
    const { id } = await createSentInvoice(owner, { contactId, issueDate: '2026-11-01' });
    const line = await importLine(operator, { ...CREDIT, counterparty: 'ZUERCHER GMBH' });
    expect(await listSuggestions(line)).toMatchObject([
      { id, matchedBy: ['amount', 'name'] },
      { id: invoice.id, matchedBy: ['amount'] },
    ]);
  });

  it('find the invoice of a part payment by name', async () => {
    const line = await importLine(operator, { ...CREDIT, amount: '10.00' });
    expect(await listSuggestions(line)).toMatchObject([{ id: invoice.id, matchedBy: ['name'] }]);
  });

  it('find an invoice by its number in the text', async () => {
    const line = await importLine(operator, { amount: '10.00', text: `Nr. ${invoice.number}` });
    expect(await listSuggestions(line)).toMatchObject([
      { id: invoice.id, matchedBy: ['reference'] },
    ]);
  });

  it('offer an unpaid expense for a debit', async () => {
    const { id } = await createExpense('unpaid');
    expect(await listSuggestions(await importLine(operator, DEBIT))).toMatchObject([
      { type: 'expense', id },
    ]);
  });
});

describe.each([
  {
    action: 'assignBankLine',
    entry: CREDIT,
    createInput: () => ({ invoiceId: invoice.id }),
    expectedBalances: { 1020: '291.85' },
  },
  {
    action: 'payExpenseWithBankLine',
    entry: DEBIT,
    createInput: async () => ({ expenseId: (await createExpense('unpaid')).id }),
    expectedBalances: { 1020: '-108.10' },
  },
  {
    action: 'bookBankLineAsExpense',
    entry: DEBIT,
    createInput: () => ({ supplier: 'Papeterie', account: '6500', vatRate: '8.1' }),
    expectedBalances: { 1020: '-108.10', 1171: '8.10', 6500: '100.00' },
  },
  {
    action: 'bookBankLineToAccount',
    entry: { amount: '108.10' },
    createInput: () => ({ account: '3600', vatRate: '8.1' }),
    expectedBalances: { 1020: '108.10', 2200: '-29.95', 3600: '-100.00' },
  },
])('$action', ({ action, entry, createInput, expectedBalances }) => {
  let id, input;
  beforeEach(async () => {
    ({ id } = await importLine(operator, entry));
    input = { ...(await createInput()), id };
  });

  it('posts once from two concurrent requests', async () => {
    await Promise.allSettled([operator.call(action, input), operator.call(action, input)]);
    expect(await readBalances(owner)).toMatchObject(expectedBalances);
  });

  it('is reversed when the line returns to review', async () => {
    const balancesBefore = await readBalances(owner);
    await operator.call(action, input);
    expect((await operator.call('reopenBankLine', { id, reason })).status).toBe('review');
    expect(await readBalances(owner)).toEqual(balancesBefore);
  });

  it('can be repeated after a reversal without doubling the money on any day', async () => {
    await operator.call(action, input);
    await operator.call('reopenBankLine', { id, reason });
    await operator.call(action, input);
    expect(await readBalances(owner, { to: STATEMENT_DATE })).toMatchObject(expectedBalances);
    expect(await readBalances(owner)).toMatchObject(expectedBalances);
  });

  it('refuses another currency', async () => {
    const line = await importLine(operator, { ...entry, currency: 'EUR' });
    await expectRejection(
      operator.call(action, { ...input, id: line.id }),
      'bank_line_foreign_currency',
    );
  });

  it('answers 404 to another company', async () => {
    await expectRejection((await createOwner(server)).call(action, input), 'not_found');
  });
});

describe('assigning', () => {
  it('keeps a confirmed overpayment as credit', async () => {
    const line = await importLine(operator, { amount: '300.00' });
    await assignLine(line, { acceptOverpayment: true });
    expect(await readBalances(owner)).toMatchObject({ 1020: '300.00', 2030: '-8.15' });
  });

  it('refuses a debit', async () => {
    await expectRejection(assignLine(await importLine(operator, DEBIT)), 'bank_line_mismatch');
  });

  it('is undone by reversing the payment on the invoice', async () => {
    const line = await assignLine(await importLine(operator, CREDIT));
    const { id, payments } = await owner.call('getInvoice', { id: invoice.id });
    await operator.call('reversePayment', { id, paymentId: payments[0].id, reason });
    expect(await getStatus(line)).toBe('review');
  });
});

describe('matching', () => {
  const typePayment = () => owner.call('recordPayment', { id: invoice.id, amount: '291.85' });

  it('posts nothing', async () => {
    await typePayment();
    expect(await importAndMatch(CREDIT)).toMatchObject({ status: 'booked', invoiceId: invoice.id });
    expect((await readBalances(owner))[1020]).toBe('291.85');
  });

  it('uses an entry only once', async () => {
    await createExpense('bank');
    const { entryId } = await importAndMatch(DEBIT);
    const { id } = await importLine(operator, DEBIT);
    await expectRejection(operator.call('matchBankLine', { id, entryId }), 'bank_line_mismatch');
  });

  it('uses each row of a manual entry once', async () => {
    await postManualEntry(operator, STATEMENT_DATE, '5000/1020 900.00', '6500/1020 108.10 8.1');
    await importAndMatch(DEBIT);
    expect(await listSuggestions(await importLine(operator, DEBIT))).toEqual([]);
    expect((await importAndMatch({ ...DEBIT, amount: '900.00' })).status).toBe('booked');
  });

  it('is undone without reversing the entry', async () => {
    await typePayment();
    const { id } = await importAndMatch(CREDIT);
    await operator.call('reopenBankLine', { id });
    expect((await readBalances(owner))[1020]).toBe('291.85');
  });

  it.each([
    ['6700/1020 108.10', 'booked'],
    ['6500/1020 99.00', 'review'],
  ])('after a correction to %s leaves the status %s', async (row, status) => {
    const { id } = await postManualEntry(operator, STATEMENT_DATE, '6500/1020 108.10');
    const line = await importAndMatch(DEBIT);
    await operator.call('correctManualEntry', { id, reason, rows: [parseRow(row)] });
    expect(await getStatus(line)).toBe(status);
  });
});

describe('a line that is set aside', () => {
  it('can return to review', async () => {
    const { id } = await importLine(operator, DEBIT);
    expect((await operator.call('setBankLineAside', { id })).status).toBe('set_aside');
    expect((await operator.call('reopenBankLine', { id })).status).toBe('review');
  });
});

describe('the summary', () => {
  it('explains the latest closing balance by account 1020 and the lines to review', async () => {
    await importEntries(operator, [{ ...CREDIT, reference: invoice.reference }, DEBIT]);
    await importEntries(operator, [], { date: '2027-01-02', closingBalance: '7.00' });
    await postManualEntry(operator, '2027-01-06', '6500/1020 40.00');
    expect(await owner.call('getBankSummary')).toMatchObject({
      reviewCount: 1,
      reconciliation: {
        date: STATEMENT_DATE,
        closingBalance: '183.75',
        bookBalance: '291.85',
        reviewTotal: '-108.10',
        difference: '0.00',
      },
    });
  });
});

describe.each([
  {
    status: 'paid',
    closeInvoice: async () => assignLine(await importLine(operator, { amount: '291.85' })),
  },
  { status: 'cancelled', closeInvoice: () => owner.call('cancelInvoice', { id: invoice.id }) },
])('a payment for a $status invoice', ({ status, closeInvoice }) => {
  let line;
  beforeEach(async () => {
    await closeInvoice();
    line = await importLine(operator, { amount: '100.00', reference: invoice.reference });
  });

  async function getCreditBalance() {
    return (await owner.call('getCredit', { id: invoice.contactId })).balance;
  }

  it('suggests that invoice', async () => {
    expect(await listSuggestions(line)).toMatchObject([{ id: invoice.id, amount: '0.00' }]);
  });

  it('needs the overpayment to be accepted', async () => {
    await expect(assignLine(line)).rejects.toMatchObject({ code: 'overpayment' });
  });

  it('becomes customer credit', async () => {
    await assignLine(line, { acceptOverpayment: true });
    expect(await getCreditBalance()).toBe('100.00');
    expect(await owner.call('getInvoice', { id: invoice.id })).toMatchObject({ status });
    expect(await owner.call('verifyBooks', {})).toMatchObject({ difference: null });
  });

  it('withdraws the credit when it is reopened', async () => {
    const previousBalances = await readBalances(owner);
    await assignLine(line, { acceptOverpayment: true });
    await operator.call('reopenBankLine', { id: line.id, reason });
    expect(await getCreditBalance()).toBe('0.00');
    expect(await readBalances(owner)).toEqual(previousBalances);
  });
});
