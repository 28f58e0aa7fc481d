import { beforeEach, describe, expect, it } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { expectRejection, sumJournalRows } from '../../test/assertions';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { lockLedger } from '../books/ledger';
import { createBaseContext, runInTransaction } from '../context';
import { recordPayments } from './recordPayments';

const server = await startTestServer();
const BALANCES_AFTER_SENDING = { 1100: '291.85', 2200: '-21.85', 3200: '-270.00' };

let owner, id, contactId;
beforeEach(async () => {
  owner = await createOwner(server);
  ({ id, contactId } = await createSentInvoice(owner));
});

function payInvoice(amount, overrides = {}) {
  return owner.call('recordPayment', { id, amount, ...overrides });
}

function reverseLastPayment({ id, payments }) {
  return owner.call('reversePayment', { id, paymentId: payments.at(-1).id, reason: 'Mistake' });
}

async function getCreditBalance() {
  return (await owner.call('getCredit', { id: contactId })).balance;
}

describe('a payment', () => {
  it('is dated today by default and enters the history with its author', async () => {
    const invoice = await payInvoice('100');
    expect(invoice.payments).toMatchObject([{ amount: '100.00', date: TEST_DATE }]);
    expect(invoice.history.at(-1)).toMatchObject({
      type: 'payment_recorded',
      createdByName: owner.user.displayName,
    });
  });

  it.each([
    [{ amount: '0' }, { amount: 'must_be_positive' }],
    [{ amount: '-5.00' }, { amount: 'must_be_positive' }],
    [{ amount: '1.005' }, { amount: 'too_many_decimals' }],
    [{ date: '2027-01-08' }, { date: 'date_in_future' }],
  ])('is rejected with %j', (input, fields) =>
    expectRejection(payInvoice('1.00', input), 'invalid_input', { fields }),
  );

  it('accepts a decimal comma', async () => {
    expect((await payInvoice('86,40')).paidAmount).toBe('86.40');
  });

  it('is rejected on a draft', async () => {
    const draft = await createDraft(owner);
    await expectRejection(payInvoice('1.00', { id: draft.id }), 'invoice_not_issued');
  });

  it('of a rounded total leaves no open centime', async () => {
    const rounded = await createSentInvoice(owner, {
      lines: [{ description: 'Paper', unitPrice: '19.99' }],
    });
    await payInvoice('21.60', { id: rounded.id });
    expect(await sumJournalRows(server, owner)).toMatchObject({
      1100: BALANCES_AFTER_SENDING[1100],
    });
  });

  it('is recorded once when its Idempotency-Key is repeated', async () => {
    const sendRequest = () =>
      owner.call('recordPayment', { id, amount: '50.00' }, { idempotencyKey: 'key' });
    await Promise.all([sendRequest(), sendRequest()]);
    expect((await owner.call('getInvoice', { id })).paidAmount).toBe('50.00');
  });

  it('in full excludes a concurrent one', async () => {
    await Promise.allSettled([payInvoice('291.85'), payInvoice('291.85')]);
    expect(await sumJournalRows(server, owner)).toEqual({
      1020: '291.85',
      2200: '-21.85',
      3200: '-270.00',
    });
  });

  it('in full and a concurrent cancellation exclude each other', async () => {
    const results = await Promise.allSettled([
      payInvoice('291.85'),
      owner.call('cancelInvoice', { id }),
    ]);
    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['invoice_locked']);
    expect(await sumJournalRows(server, owner)).not.toHaveProperty('1100');
  });

  it('in a batch sees the earlier payments of the same invoice', async () => {
    const context = {
      ...createBaseContext(server.services),
      companyId: owner.companyId,
      user: owner.user,
    };
    const request = { invoiceId: id, amount: '200.00', acceptOverpayment: true };
    const payments = await runInTransaction(context, async writeContext =>
      recordPayments(await lockLedger(writeContext), [request, request]),
    );
    expect(payments.map(payment => payment.appliedAmount)).toEqual(['200.00', '91.85']);
    expect(await owner.call('getInvoice', { id })).toMatchObject({ status: 'paid', payments });
  });
});

describe('a reversal', () => {
  it('needs a reason', async () => {
    const { payments } = await payInvoice('100.00');
    await expectRejection(
      owner.call('reversePayment', { id, paymentId: payments[0].id }),
      'invalid_input',
    );
  });

  it('is possible only once', async () => {
    const invoice = await reverseLastPayment(await payInvoice('100.00'));
    await expectRejection(reverseLastPayment(invoice), 'payment_already_reversed');
  });

  it("takes the payment's date, so re-entering the payment does not double it at the year end", async () => {
    await reverseLastPayment(await payInvoice('100.00', { date: '2026-12-20' }));
    await payInvoice('100.00', { date: '2026-12-20' });
    const { items } = await owner.call('getBalances', { to: '2026-12-31' });
    expect(items.find(({ account }) => account === '1020').balance).toBe('100.00');
  });

  it("is dated today if the payment's date is locked", async () => {
    const invoice = await payInvoice('100.00', { date: '2026-12-20' });
    await owner.call('lockPeriod', { lockDate: '2026-12-31' });
    await reverseLastPayment(invoice);
    const { items } = await owner.call('listJournal', { account: '1020' });
    expect(items.map(({ date }) => date)).toEqual([TEST_DATE, '2026-12-20']);
  });

  it('leaves a cancelled invoice cancelled and takes the credit back', async () => {
    await payInvoice('100.00');
    const invoice = await reverseLastPayment(await owner.call('cancelInvoice', { id }));
    expect(invoice).toMatchObject({ status: 'cancelled', openAmount: '0.00' });
    expect(await sumJournalRows(server, owner)).toEqual({});
  });
});

describe('credit from an overpayment', () => {
  let overpaid, next;
  beforeEach(async () => {
    overpaid = await payInvoice('300.00', { acceptOverpayment: true });
    next = await createSentInvoice(owner, { contactId });
  });

  it("settles part of the customer's next invoice", async () => {
    expect(await owner.call('applyCredit', { id: next.id })).toMatchObject({
      status: 'partially_paid',
      openAmount: '283.70',
    });
    expect(await getCreditBalance()).toBe('0.00');
  });

  it('is not available to another customer', async () => {
    const other = await createSentInvoice(owner);
    await expectRejection(owner.call('applyCredit', { id: other.id }), 'credit_insufficient');
  });

  it('is refunded from the bank account', async () => {
    await owner.call('refundCredit', { id: contactId, amount: '8.15' });
    expect(await sumJournalRows(server, owner)).toMatchObject({ 1020: '291.85' });
  });

  it('is spent once when a refund and an application arrive together', async () => {
    await Promise.allSettled([
      owner.call('refundCredit', { id: contactId, amount: '8.15' }),
      owner.call('applyCredit', { id: next.id }),
    ]);
    expect(await getCreditBalance()).toBe('0.00');
  });

  it('is taken back with the reversal of its payment', async () => {
    await reverseLastPayment(overpaid);
    expect(await getCreditBalance()).toBe('0.00');
  });

  it('blocks the reversal of its payment while it is spent', async () => {
    await owner.call('applyCredit', { id: next.id });
    await expectRejection(reverseLastPayment(overpaid), 'credit_spent');
  });

  it('returns when its application is reversed', async () => {
    await reverseLastPayment(await owner.call('applyCredit', { id: next.id }));
    expect(await getCreditBalance()).toBe('8.15');
  });
});

describe('a write-off', () => {
  it('of an unpaid invoice is a bad debt and reclaims exactly the VAT charged', async () => {
    await owner.call('writeOffInvoice', { id });
    expect(await sumJournalRows(server, owner)).toEqual({ 3200: '-270.00', 3805: '270.00' });
  });

  it.each([
    ['262.67', '3800'],
    ['262.66', '3805'],
  ])('after a payment of %s defaults to account %s', async (amount, expectedAccount) => {
    await payInvoice(amount);
    await owner.call('writeOffInvoice', { id });
    expect(await sumJournalRows(server, owner)).toHaveProperty(expectedAccount);
  });

  it('in two parts reclaims exactly the VAT charged', async () => {
    await payInvoice('280.00');
    await reverseLastPayment(await owner.call('writeOffInvoice', { id }));
    await owner.call('writeOffInvoice', { id });
    expect(await sumJournalRows(server, owner)).toEqual({ 3200: '-270.00', 3805: '270.00' });
  });

  it('can be undone', async () => {
    await owner.call('writeOffInvoice', { id });
    expect((await owner.call('undoWriteOff', { id })).status).toBe('sent');
    expect(await sumJournalRows(server, owner)).toEqual(BALANCES_AFTER_SENDING);
  });

  it('is reversed when its reopened invoice is cancelled', async () => {
    await payInvoice('280.00');
    await reverseLastPayment(await owner.call('writeOffInvoice', { id }));
    await owner.call('cancelInvoice', { id });
    expect(await sumJournalRows(server, owner)).toEqual({});
  });
});

it.each([
  'recordPayment',
  'writeOffInvoice',
  'undoWriteOff',
  'applyCredit',
  'sendReminder',
  'waiveFees',
  'cancelInvoice',
  'duplicateInvoice',
])("answers %s on another company's invoice with 404", async name => {
  const otherOwner = await createOwner(server);
  await expectRejection(otherOwner.call(name, { id, amount: '1.00' }), 'not_found');
});
