import { describeEntry } from '@treuva/domain/books/descriptions';
import { calculateBalances } from '@treuva/domain/books/postings';
import { beforeEach, expect, it } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createCustomer, createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { waitForJobs } from '../../../dev/waitForJobs';
import { expectRejection, listJournalRows, sumJournalRows } from '../../test/assertions';
import { startTestServer, TEST_DATE } from '../../test/testServer';

const server = await startTestServer({ runsJobs: true });

let owner, customer, id;
beforeEach(async () => {
  server.clock.setDate(TEST_DATE);
  owner = await createOwner(server, { reminderFeeChf: '20.00' });
  customer = await createCustomer(owner);
  ({ id } = await createOverdueInvoice(customer));
});

async function createOverdueInvoice(contact, overrides = {}) {
  const draft = await createDraft(owner, {
    contactId: contact.id,
    issueDate: '2026-11-01',
    ...overrides,
  });
  return owner.call('sendInvoice', { id: draft.id, delivery: 'share' });
}

async function advanceToSecondLevel() {
  await owner.call('sendReminder', { id, delivery: 'share' });
  server.clock.setDate('2027-01-17');
}

it('names the next possible date when a reminder comes too soon', async () => {
  await owner.call('sendReminder', { id });
  await expectRejection(owner.call('sendReminder', { id }), 'reminder_too_soon', {
    params: { nextDate: '2027-01-17' },
  });
});

it('charges one fee for two concurrent reminders', async () => {
  await advanceToSecondLevel();
  await Promise.allSettled([
    owner.call('sendReminder', { id }),
    owner.call('sendReminder', { id }),
  ]);
  expect(await owner.call('getInvoice', { id })).toMatchObject({
    total: '291.85',
    openAmount: '311.85',
    reminders: [
      { level: 1, feeChf: '0.00' },
      { level: 2, feeChf: '20.00' },
    ],
  });
});

it('mails the open amount including the fee', async () => {
  await advanceToSecondLevel();
  await owner.call('sendReminder', { id });
  await waitForJobs(server);
  expect(server.getMailsTo(customer.email).map(mail => mail.text)).toEqual([
    expect.stringContaining('311.85'),
  ]);
});

it('previews a reminder without issuing it', async () => {
  await advanceToSecondLevel();
  const { reminder, pages } = await owner.call('previewReminder', { id });
  expect(reminder).toMatchObject({ level: 2, openAmount: '311.85', recipient: customer.email });
  expect(pages).toHaveLength(1);
  expect((await owner.call('getInvoice', { id })).reminderLevel).toBe(1);
});

it('issues the reminder for sharing if the contact has no e-mail address', async () => {
  const invoice = await createOverdueInvoice(await createCustomer(owner, { email: null }));
  const { deliveries } = await owner.call('sendReminder', { id: invoice.id });
  expect(deliveries.at(-1)).toMatchObject({ kind: 'reminder', status: 'shared' });
});

it('lists only the reminders that are possible today', async () => {
  await createSentInvoice(owner);
  const reminded = await createOverdueInvoice(customer);
  await owner.call('sendReminder', { id: reminded.id });
  expect(await owner.call('listDueReminders')).toMatchObject({
    items: [{ invoice: { id }, level: 1, recipient: customer.email }],
    nextDate: '2027-01-17',
  });
});

it('is a to-do only while a reminder is possible', async () => {
  await owner.call('sendReminder', { id, delivery: 'share' });
  expect((await owner.call('getTodos')).hasDueReminders).toBe(false);
  server.clock.setDate('2027-01-17');
  expect((await owner.call('getTodos')).hasDueReminders).toBe(true);
});

it("describes a fee's VAT row as a reminder fee", async () => {
  await advanceToSecondLevel();
  await owner.call('sendReminder', { id, delivery: 'share' });
  const { items } = await owner.call('listJournal', { account: '2200' });
  expect(items.map(row => describeEntry(row, 'en').title)).toEqual([
    'Reminder fee RE-00001',
    'Invoice RE-00001',
  ]);
});

it('lists the next level with its fee on the tenth day', async () => {
  await advanceToSecondLevel();
  expect((await owner.call('listDueReminders')).items).toMatchObject([
    { level: 2, feeChf: '20.00', openAmount: '311.85' },
  ]);
});

it('sends the rest of a batch when some reminders are rejected', async () => {
  const notDue = await createSentInvoice(owner);
  const withoutEmail = await createOverdueInvoice(await createCustomer(owner, { email: null }));
  const { items } = await owner.call('sendReminders', {
    invoiceIds: [notDue.id, id, withoutEmail.id, id],
  });
  expect(items.map(outcome => outcome.error?.code)).toEqual([
    'not_overdue',
    undefined,
    'contact_has_no_email',
  ]);
  expect((await owner.call('getInvoice', { id })).reminderLevel).toBe(1);
});

it('rejects waiving fees while part of the invoice itself is open', async () => {
  await advanceToSecondLevel();
  await owner.call('sendReminder', { id });
  await expectRejection(owner.call('waiveFees', { id }), 'fees_not_waivable');
});

it('waives only the unpaid part of a fee', async () => {
  await advanceToSecondLevel();
  await owner.call('sendReminder', { id });
  await owner.call('recordPayment', { id, amount: '301.85' });
  expect(await owner.call('waiveFees', { id })).toMatchObject({
    status: 'paid',
    feeTotal: '10.00',
  });
  expect(await sumJournalRows(server, owner)).toEqual({
    1020: '301.85',
    2200: '-22.60',
    3200: '-270.00',
    3600: '-9.25',
  });
});

it('reclaims exactly the VAT of each rate when an invoice is written off with its fees', async () => {
  const lines = [
    { description: 'Consulting', unitPrice: '270.00', vatRate: '8.1' },
    { description: 'Book', unitPrice: '49.99', vatRate: '2.6' },
  ];
  owner = await createOwner(server, { reminderFeeChf: '15.00' });
  ({ id } = await createOverdueInvoice(await createCustomer(owner), { lines }));
  for (const date of [TEST_DATE, '2027-01-17', '2027-01-27']) {
    server.clock.setDate(date);
    await owner.call('sendReminder', { id, delivery: 'share' });
  }
  await owner.call('writeOffInvoice', { id });

  const vatRows = (await listJournalRows(server, owner)).filter(row => row.kind === 'vat');
  expect(calculateBalances(vatRows.filter(row => row.vatRate === '8.1'))).toEqual({});
  expect(calculateBalances(vatRows.filter(row => row.vatRate === '2.6'))).toEqual({});
  expect(await sumJournalRows(server, owner)).toEqual({
    3200: '-320.00',
    3600: '-27.96',
    3805: '347.96',
  });
});
