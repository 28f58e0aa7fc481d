import { addDays } from '@treuva/domain/dates';
import { negateMoney, sumMoney } from '@treuva/domain/money';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createCustomer, createSentInvoice } from '../../../dev/sampleRecords';
import { listJournalRows, sumJournalRows } from '../../test/assertions';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { cases } from './fixtures/lifecycle-cases.json';

const server = await startTestServer();
beforeEach(() => server.clock.setDate(TEST_DATE));

const CALLS_BY_ACTION = {
  look: 'getInvoice',
  pay: 'recordPayment',
  remind: 'sendReminder',
  waive_fees: 'waiveFees',
  write_off_rest: 'writeOffInvoice',
  undo_write_off: 'undoWriteOff',
  reverse_last_payment: 'reversePayment',
  apply_credit: 'applyCredit',
  cancel: 'cancelInvoice',
};

/** Returns the code of a 409 response, or null on success. */
async function applyEvent(client, id, { action, ...input }) {
  const { payments } = await client.call('getInvoice', { id });
  const paymentId = payments.at(-1)?.id;
  try {
    await client.call(CALLS_BY_ACTION[action], { ...input, id, paymentId, reason: 'Mistake' });
    return null;
  } catch (error) {
    if (error.status !== 409) throw error;
    return error.code;
  }
}

it.each(cases)('follows the sequence $id', async ({ input, expected }) => {
  const owner = await createOwner(server, {
    vatRegistered: input.vatRegistered,
    reminderFeeChf: input.reminderFee,
  });
  const lines = input.lines.map(line => ({ ...line, description: 'Work' }));
  const { id, total, dueDate } = await createSentInvoice(owner, {
    lines,
    issueDate: input.issueDate,
  });
  expect(dueDate).toBe(input.dueDate);

  const steps = [];
  for (const event of input.events) {
    server.clock.setDate(event.date);
    const previousRows = await listJournalRows(server, owner);
    const refusal = await applyEvent(owner, id, event);
    const postings = (await listJournalRows(server, owner)).slice(previousRows.length);
    steps.push({ ...(await owner.call('getInvoice', { id })), refusal, postings });
  }
  expect({ total, steps }).toMatchObject({ total: expected.total, steps: expected.steps });
  expect(await sumJournalRows(server, owner)).toEqual(expected.finalBalances);
});

const amountArbitrary = fc
  .integer({ min: 500, max: 40_000 })
  .map(centimes => (centimes / 100).toFixed(2));
const linesArbitrary = fc.array(
  fc.record({
    description: fc.constant('Work'),
    unitPrice: amountArbitrary,
    vatRate: fc.constantFrom('8.1', '3.8', '2.6', '0'),
  }),
  { minLength: 1, maxLength: 4 },
);
const eventArbitrary = fc.oneof(
  {
    weight: 1,
    arbitrary: amountArbitrary.map(amount => ({ action: 'pay', amount, acceptOverpayment: true })),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      action: fc.constantFrom(
        'remind',
        'waive_fees',
        'write_off_rest',
        'undo_write_off',
        'reverse_last_payment',
        'apply_credit',
        'cancel',
      ),
    }),
  },
);

async function expectConsistentReceivables(owner, contactId) {
  const balances = await sumJournalRows(server, owner);
  const { items } = await owner.call('listInvoices', {});
  const summary = await owner.call('getInvoiceSummary', {});
  const credit = await owner.call('getCredit', { id: contactId });
  expect(sumMoney(items.map(invoice => invoice.openAmount))).toBe(balances['1100'] ?? '0.00');
  expect(negateMoney(credit.balance)).toBe(balances['2030'] ?? '0.00');
  expect(summary).toEqual(await owner.call('getInvoiceSummary', { contactId }));
}

it('keeps open amounts, credit and the summary equal to the books after any sequence', async () => {
  const property = fc.asyncProperty(
    fc.array(linesArbitrary, { minLength: 3, maxLength: 3 }),
    fc.array(fc.tuple(fc.nat(2), eventArbitrary), { minLength: 20, maxLength: 20 }),
    async (lineLists, events) => {
      const owner = await createOwner(server, { reminderFeeChf: '20.00' });
      const { id: contactId } = await createCustomer(owner, { paymentTermDays: 0 });
      const invoiceIds = [];
      for (const lines of lineLists) {
        const { id } = await createSentInvoice(owner, { contactId, lines, issueDate: TEST_DATE });
        await owner.call('recordPayment', { id, amount: '1.00' });
        invoiceIds.push(id);
      }
      for (const [step, [invoiceIndex, event]] of events.entries()) {
        server.clock.setDate(addDays(TEST_DATE, 10 * (step + 1)));
        await applyEvent(owner, invoiceIds[invoiceIndex], event);
        await expectConsistentReceivables(owner, contactId);
      }
    },
  );
  await fc.assert(property, { seed: 1100, numRuns: 8, endOnFailure: true });
});
