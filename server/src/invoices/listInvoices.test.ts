import { expect, it, onTestFinished } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createCustomer, createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { expectRejection } from '../../test/assertions';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { createBaseContext } from '../context';
import { markOverdueJob } from './overdueJob';
import { sumOpenAmountsByDueDate } from './summary';

const server = await startTestServer();
const owner = await createOwner(server);
const { id: contactId } = await createCustomer(owner, { name: 'Bäckerei Müller' });
const { id: itemId } = await owner.call('createItem', { name: 'Audit', unitPriceChf: '135.00' });

const invoices = {
  paid: await createSentInvoice(owner, {
    issueDate: '2026-10-01',
    lines: [{ itemId }, { itemId }],
  }),
  partPaidAndLate: await createSentInvoice(owner, { issueDate: '2026-11-01', contactId }),
  dueToday: await createSentInvoice(owner, { issueDate: '2026-12-08' }),
  cancelled: await createSentInvoice(owner),
  draft: await createDraft(owner, { contactId }),
  ready: await createDraft(owner, { readyToSend: true }),
};
await owner.call('recordPayment', { id: invoices.paid.id, amount: '291.85' });
await owner.call('recordPayment', { id: invoices.partPaidAndLate.id, amount: '91.85' });
await owner.call('cancelInvoice', { id: invoices.cancelled.id });
await server.db
  .updateTable('deliveries')
  .set({ status: 'failed' })
  .where('invoiceId', '=', invoices.dueToday.id)
  .execute();

async function listKeys(input) {
  const { items } = await owner.call('listInvoices', input);
  return items.map(({ id }) => Object.keys(invoices).find(key => invoices[key].id === id));
}

it.each([
  [undefined, ['ready', 'draft', 'cancelled', 'dueToday', 'partPaidAndLate', 'paid']],
  ['draft', ['ready', 'draft']],
  ['ready_to_send', ['ready']],
  ['sent', ['dueToday']],
  ['open', ['dueToday', 'partPaidAndLate']],
  ['overdue', ['partPaidAndLate']],
  ['partially_paid', ['partPaidAndLate']],
  ['paid', ['paid']],
  ['cancelled', ['cancelled']],
  ['delivery_failed', ['dueToday']],
])('lists and counts the filter %s as %j', async (status, expected) => {
  const { counts } = await owner.call('getInvoiceSummary', {});
  expect(await listKeys({ status })).toEqual(expected);
  expect(counts[status ?? 'all']).toBe(expected.length);
});

it('sums the paid, open and overdue amounts', async () => {
  expect(await owner.call('getInvoiceSummary', {})).toMatchObject({
    paidTotal: '383.70',
    openTotal: '491.85',
    overdueTotal: '200.00',
  });
});

it('limits the summary to one contact', async () => {
  expect(await owner.call('getInvoiceSummary', { contactId })).toMatchObject({
    counts: { all: 2 },
    openTotal: '200.00',
  });
});

it('sums the open amounts per due date, with everything overdue under yesterday', async () => {
  expect(
    await sumOpenAmountsByDueDate({ db: server.db, companyId: owner.companyId, today: TEST_DATE }),
  ).toEqual([
    { dueDate: '2027-01-06', openAmount: '200.00' },
    { dueDate: '2027-01-07', openAmount: '291.85' },
  ]);
});

it.each([
  ['re-00003', ['dueToday']],
  ['mueller BACK', ['draft', 'partPaidAndLate']],
  ['mü', ['draft', 'partPaidAndLate']],
  ['ck', []],
  ['03', ['dueToday']],
  ['%', []],
  ['_', []],
  ['\\', []],
])('finds for "%s" the invoices %j', async (q, expected) => {
  expect(await listKeys({ q })).toEqual(expected);
});

it('lists an invoice once however many lines have the item', async () => {
  expect(await listKeys({ itemId })).toEqual(['paid']);
});

it('continues a list from its cursor', async () => {
  const { nextCursor } = await owner.call('listInvoices', { limit: 4 });
  expect(await listKeys({ cursor: nextCursor })).toEqual(['partPaidAndLate', 'paid']);
});

it.each([{ contactId }, { itemId }])(
  "answers a filter by another company's record with 404 (%#)",
  async filter => {
    const otherOwner = await createOwner(server);
    await expectRejection(otherOwner.call('listInvoices', filter), 'not_found');
  },
);

it('stores the overdue status on the day after the due date', async () => {
  server.clock.setTime('2027-01-07T23:01:00Z');
  onTestFinished(() => server.clock.setDate(TEST_DATE));
  await markOverdueJob.run(createBaseContext(server.services));
  const rows = await server.db
    .selectFrom('invoices')
    .select('id')
    .where('status', '=', 'overdue')
    .orderBy('dueDate')
    .execute();
  expect(rows.map(row => row.id)).toEqual([invoices.partPaidAndLate.id, invoices.dueToday.id]);
});
