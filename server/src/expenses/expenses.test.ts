import { beforeEach, describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { renderReceiptPdf } from '../../../dev/receiptImage';
import { STATIONERY_RECEIPT, uploadDocument } from '../../../dev/sampleDocuments';
import { createCustomer } from '../../../dev/sampleRecords';
import { createSeededRandom } from '../../../dev/seededRandom';
import { waitForJobs } from '../../../dev/waitForJobs';
import { expectRejection } from '../../test/assertions';
import { readBalances } from '../../test/books';
import { createExpense } from '../../test/expenses';
import { startTestServer, TEST_DATE } from '../../test/testServer';

const server = await startTestServer({ runsJobs: true });
const receipt = { fileName: 'Quittung.pdf', bytes: await renderReceiptPdf(STATIONERY_RECEIPT) };
const reason = 'Entered by mistake';

let owner;
let member;

beforeEach(async () => {
  owner = await createOwner(server);
  member = await addMember(server, owner.companyId, 'member');
});

async function uploadReadReceipt(client = owner) {
  const { id } = await uploadDocument(client, receipt);
  await waitForJobs(server);
  return id;
}

describe('booking', () => {
  it('debits the net cost and the input VAT of each rate', async () => {
    const amounts = [
      { gross: '108.10', vatRate: '8.1' },
      { gross: '51.30', vatRate: '2.6' },
      { gross: '5' },
    ];
    expect(await createExpense(owner, { amounts })).toMatchObject({
      status: 'paid',
      date: TEST_DATE,
      total: '164.40',
      inputVat: '9.40',
    });
    expect(await readBalances(owner)).toEqual({ 1020: '-164.40', 1171: '9.40', 6500: '155.00' });
  });

  it('puts the input VAT of materials on 1170', async () => {
    await createExpense(owner, { account: '4000' });
    expect(await readBalances(owner)).toMatchObject({ 1170: '8.10' });
  });

  it.each([
    ['without VAT registration', { vatRegistered: false }, {}],
    ['under the net-tax-rate method', { vatMethod: 'net_tax_rate' }, {}],
    ['before the registration starts', { vatRegisteredFrom: '2027-01-01' }, { date: '2026-12-31' }],
    ['for a foreign receipt', {}, { currency: 'EUR', foreignTotal: '115' }],
  ])('makes the gross amount the cost %s', async (_title, company, values) => {
    const client = await createOwner(server, company);
    await createExpense(client, values);
    expect(await readBalances(client)).toEqual({ 1020: '-108.10', 6500: '108.10' });
  });

  it.each([
    ['cash', 'AG', '1000'],
    ['unpaid', 'AG', '2000'],
    ['private', 'AG', '2260'],
    ['private', 'Einzelunternehmen', '2850'],
  ])(
    'with payment method %s and legal form %s credits %s',
    async (paymentMethod, legalForm, account) => {
      const client = await createOwner(server, { legalForm });
      await createExpense(client, { paymentMethod });
      expect(await readBalances(client)).toMatchObject({ [account]: '-108.10' });
    },
  );

  it.each([
    [{ date: '2027-01-08' }, { date: 'date_in_future' }],
    [{ dueDate: '2027-01-06' }, { dueDate: 'date_before_start' }],
    [{ account: '2000' }, { account: 'invalid_choice' }],
    [{ amounts: [] }, { amounts: 'required' }],
    [{ amounts: [null] }, { 'amounts[0]': 'invalid' }],
    [{ amounts: [{ gross: '0' }] }, { 'amounts[0].gross': 'must_be_positive' }],
    [{ date: '2023-12-31' }, { 'amounts[0].vatRate': 'invalid' }],
  ])('refuses %j', async (values, fields) => {
    await expect(createExpense(owner, values)).rejects.toMatchObject({ status: 400, fields });
  });

  it('refuses an account that is not in the chart', async () => {
    await expectRejection(createExpense(owner, { account: '6599' }), 'unknown_account');
  });
});

describe('a locked period', () => {
  const date = '2026-12-20';
  const lockYear = () => owner.call('lockPeriod', { lockDate: '2026-12-31' });

  it('refuses an expense and stores nothing', async () => {
    await lockYear();
    await expectRejection(createExpense(owner, { date }), 'period_locked');
    expect((await owner.call('listExpenses')).items).toEqual([]);
  });

  it('lets a late receipt be posted today on request', async () => {
    await lockYear();
    await createExpense(owner, { date, acceptLatePosting: true });
    expect(await readBalances(owner, { from: TEST_DATE })).toMatchObject({ 6500: '100.00' });
  });

  it('refuses a payment', async () => {
    const { id } = await createExpense(owner, { date, paymentMethod: 'unpaid' });
    await lockYear();
    await expectRejection(owner.call('payExpense', { id, date }), 'period_locked');
  });

  it('moves a reversal to today', async () => {
    const { id } = await createExpense(owner, { date });
    await lockYear();
    await owner.call('reverseExpense', { id, reason });
    expect(await readBalances(owner, { from: TEST_DATE })).toMatchObject({ 6500: '-100.00' });
  });
});

describe('proposals', () => {
  it('post nothing', async () => {
    expect(await createExpense(member)).toMatchObject({ status: 'proposed' });
    expect(await readBalances(owner)).toEqual({});
  });

  it('cannot be booked by a Member', async () => {
    const { id } = await createExpense(member);
    await expectRejection(member.call('bookExpense', { id }), 'forbidden');
  });

  it('are booked by an Operator with changed values', async () => {
    const operator = await addMember(server, owner.companyId, 'operator');
    const { id } = await createExpense(member, { paymentMethod: 'cash' });
    await operator.call('bookExpense', { id, account: '6570' });
    expect(await readBalances(owner)).toEqual({ 1000: '-108.10', 1171: '8.10', 6570: '100.00' });
  });

  it('are booked once by simultaneous requests', async () => {
    const { id } = await createExpense(member);
    await Promise.allSettled([1, 2, 3].map(() => owner.call('bookExpense', { id })));
    expect(await readBalances(owner)).toMatchObject({ 6500: '100.00' });
  });

  it('keep the values that a change leaves out', async () => {
    const proposal = await createExpense(member, { paymentMethod: 'unpaid' });
    const changed = await member.call('updateExpense', { id: proposal.id, description: 'Toner' });
    expect(changed).toEqual({ ...proposal, description: 'Toner' });
  });

  it('cannot be deleted by another Member', async () => {
    const { id } = await createExpense(member);
    const otherMember = await addMember(server, owner.companyId, 'member');
    await expectRejection(otherMember.call('deleteExpense', { id }), 'forbidden');
  });

  it.each(['updateExpense', 'deleteExpense'])('%s refuses a booked expense', async name => {
    const { id } = await createExpense(owner);
    await expectRejection(owner.call(name, { id }), 'expense_not_proposed');
  });
});

describe('payments and corrections', () => {
  it('paying a bill clears account 2000', async () => {
    const { id } = await createExpense(owner, { paymentMethod: 'unpaid' });
    await owner.call('payExpense', { id });
    expect(await readBalances(owner)).toEqual({ 1020: '-108.10', 1171: '8.10', 6500: '100.00' });
  });

  it('a paid expense cannot be paid again', async () => {
    const { id } = await createExpense(owner);
    await expectRejection(owner.call('payExpense', { id }), 'expense_not_unpaid');
  });

  it('undoing the payment of an expense booked as paid makes it payable', async () => {
    const { id } = await createExpense(owner, { paymentMethod: 'cash' });
    await owner.call('undoExpensePayment', { id, reason });
    expect(await readBalances(owner)).toEqual({ 1171: '8.10', 2000: '-108.10', 6500: '100.00' });
  });

  it('an expense is reversed only once', async () => {
    const { id } = await createExpense(owner);
    await owner.call('reverseExpense', { id, reason });
    await expectRejection(owner.call('reverseExpense', { id, reason }), 'expense_not_booked');
  });

  it('an expense follows its entry to another account', async () => {
    const { id, entryId } = await createExpense(owner);
    await owner.call('moveEntryAccount', {
      id: entryId,
      fromAccount: '6500',
      toAccount: '4000',
      reason,
    });
    expect(await owner.call('getExpense', { id })).toMatchObject({ account: '4000' });
  });

  async function applyRandomStep(id, { drawElement }) {
    const { status, entryId, account: fromAccount } = await owner.call('getExpense', { id });
    if (drawElement([true, false, false])) {
      const toAccount = drawElement(
        ['4000', '6500', '6570'].filter(account => account !== fromAccount),
      );
      return owner.call('moveEntryAccount', { id: entryId, fromAccount, toAccount, reason });
    }
    if (status === 'paid') return owner.call('undoExpensePayment', { id, reason });
    return owner.call('payExpense', {
      id,
      paymentMethod: drawElement(['bank', 'cash', 'private']),
    });
  }

  it.each(['bank', 'cash', 'unpaid'])(
    'the books verify after each random step from %s',
    async paymentMethod => {
      const random = createSeededRandom(paymentMethod);
      const { id } = await createExpense(owner, { paymentMethod });
      for (let step = 0; step < 10; step++) {
        await applyRandomStep(id, random);
        expect(await owner.call('verifyBooks')).toMatchObject({ difference: null });
      }
    },
  );

  it.each(['bank', 'cash', 'unpaid'])(
    'a reversal after random steps from %s leaves no balance in any period',
    async paymentMethod => {
      const random = createSeededRandom(paymentMethod);
      const { id } = await createExpense(owner, { paymentMethod, date: '2026-12-20' });
      for (let step = 0; step < 10; step++) await applyRandomStep(id, random);
      await owner.call('reverseExpense', { id, reason });
      expect(await readBalances(owner, { to: '2026-12-31' })).toEqual({});
      expect(await readBalances(owner)).toEqual({});
    },
  );

  it('verification finds a bill whose total was altered in the database', async () => {
    const { id } = await createExpense(owner, { paymentMethod: 'unpaid' });
    await server.db.updateTable('expenses').set({ total: '1.00' }).where('id', '=', id).execute();
    const { difference } = await owner.call('verifyBooks');
    expect(difference).toMatchObject({ type: 'open_items', account: '2000' });
  });
});

describe('duplicates', () => {
  it('the same supplier and total within five days warns', async () => {
    await createExpense(owner, { date: '2027-01-02', supplier: 'PAPETERIE MUELLER' });
    await expectRejection(createExpense(owner), 'duplicate_expense');
  });

  it.each([{ acceptDuplicate: true }, { date: '2027-01-01' }, { supplier: 'Keller AG' }])(
    'a second expense with %j is booked',
    async values => {
      await createExpense(owner);
      expect(await createExpense(owner, values)).toMatchObject({ status: 'paid' });
    },
  );

  it('a second upload of a voucher warns', async () => {
    await createExpense(owner, { documentId: await uploadReadReceipt() });
    const request = createExpense(owner, {
      supplier: 'Keller AG',
      documentId: await uploadReadReceipt(),
    });
    await expectRejection(request, 'document_already_booked');
  });

  it('the document of a proposal warns', async () => {
    const documentId = await uploadReadReceipt();
    await createExpense(member, { documentId });
    await expectRejection(createExpense(owner, { documentId }), 'document_already_booked');
  });

  it('a reversed expense is entered again with its voucher without a warning', async () => {
    const { id } = await createExpense(owner, { documentId: await uploadReadReceipt() });
    const { documentId } = await owner.call('reverseExpense', { id, reason });
    expect(await createExpense(owner, { documentId })).toMatchObject({
      documentId: expect.any(String),
    });
  });
});

describe('documents and contacts', () => {
  it('a voucher cannot be deleted', async () => {
    const { documentId } = await createExpense(owner, { documentId: await uploadReadReceipt() });
    await expectRejection(owner.call('deleteDocument', { id: documentId }), 'document_retained');
  });

  it('a detached voucher leaves its expense and can be deleted', async () => {
    const { id, documentId, entryId } = await createExpense(owner, {
      documentId: await uploadReadReceipt(),
    });
    await owner.call('detachVoucher', { id: documentId, entryId });
    expect(await owner.call('getExpense', { id })).toMatchObject({ documentId: null });
    await owner.call('deleteDocument', { id: documentId });
  });

  it('a proposal outlives its deleted document', async () => {
    const { id, documentId } = await createExpense(member, {
      documentId: await uploadReadReceipt(),
    });
    await owner.call('deleteDocument', { id: documentId });
    expect(await owner.call('getExpense', { id })).toMatchObject({ documentId: null });
  });

  it('a receipt awaits booking only while no proposal uses it', async () => {
    const { id, documentId } = await createExpense(member, {
      documentId: await uploadReadReceipt(),
    });
    expect(await owner.call('getDocument', { id: documentId })).toMatchObject({
      awaitsBooking: false,
    });
    await member.call('deleteExpense', { id });
    expect(await owner.call('getDocument', { id: documentId })).toMatchObject({
      awaitsBooking: true,
    });
  });

  it('the contact of an expense cannot be deleted', async () => {
    const { id } = await createCustomer(owner);
    await createExpense(owner, { contactId: id });
    await expectRejection(owner.call('deleteContact', { id }), 'contact_in_use');
  });

  it("another company's expense, document and contact are not found", async () => {
    const otherOwner = await createOwner(server);
    const documentId = await uploadReadReceipt(otherOwner);
    const { id: contactId } = await createCustomer(otherOwner);
    const { id } = await createExpense(otherOwner);
    await expectRejection(owner.call('reverseExpense', { id, reason }), 'not_found');
    await expectRejection(createExpense(owner, { documentId }), 'not_found');
    await expectRejection(createExpense(owner, { contactId }), 'not_found');
    await expectRejection(owner.call('listExpenses', { contactId }), 'not_found');
    await expectRejection(owner.call('listRecentSuppliers', { contactId }), 'not_found');
  });
});

describe('lists', () => {
  it.each([
    [{ q: 'mueller' }, ['Papeterie Müller AG']],
    [{ q: "1'250.50" }, ['Keller AG']],
    [{ q: '%' }, []],
    [{ status: 'unpaid' }, ['Keller AG']],
    [{ account: '6500' }, ['Papeterie Müller AG']],
    [{ to: '2026-12-31' }, ['Keller AG']],
  ])('the filter %j finds %j', async (filter, expected) => {
    await createExpense(owner);
    await createExpense(owner, {
      supplier: 'Keller AG',
      date: '2026-11-02',
      account: '4400',
      amounts: [{ gross: '1250.50' }],
      paymentMethod: 'unpaid',
    });
    const { items } = await owner.call('listExpenses', filter);
    expect(items.map(({ supplier }) => supplier)).toEqual(expected);
  });

  it('a bill is overdue from the day after its due date', async () => {
    await createExpense(owner, { date: '2026-12-01', dueDate: '2027-01-06' });
    await createExpense(owner, { dueDate: TEST_DATE });
    expect(await owner.call('getExpenseSummary')).toMatchObject({
      unpaidTotal: '216.20',
      overdueTotal: '108.10',
    });
  });

  it('a supplier is listed once, with the values of its latest booked expense', async () => {
    await createExpense(owner, { date: '2026-12-01', account: '6570', paymentMethod: 'private' });
    await createExpense(owner, { date: '2026-11-01' });
    await createExpense(member, { account: '6600' });
    const { items } = await owner.call('listRecentSuppliers', { q: 'papeterie' });
    expect(items).toMatchObject([{ account: '6570', paymentMethod: 'private' }]);
  });
});
