import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { lockCompany } from '../company/queries';

const server = await startTestServer();

it('gives twenty concurrent sends twenty consecutive numbers', async () => {
  const owner = await createOwner(server, { nextInvoiceNo: 42 });
  const drafts = await Promise.all(Array.from({ length: 20 }, () => createDraft(owner)));
  await Promise.all(drafts.map(({ id }) => owner.call('sendInvoice', { id })));

  const { items } = await owner.call('listInvoices', {});
  expect(items.map(invoice => invoice.number)).toEqual(
    drafts.map((_, index) => `RE-000${61 - index}`),
  );
  expect((await owner.call('getCompany')).nextInvoiceNo).toBe(62);
});

it('dates an invoice by the day in Europe/Zurich', async () => {
  server.clock.setTime('2026-12-31T23:30:00Z');
  onTestFinished(() => server.clock.setDate(TEST_DATE));
  const invoice = await createSentInvoice(await createOwner(server));
  expect(invoice).toMatchObject({ issueDate: '2027-01-01', dueDate: '2027-01-31' });
});

it.each([
  'update journal_rows set amount = 1',
  'delete from journal_rows',
  'truncate journal_rows cascade',
])('is protected by PostgreSQL against "%s"', async statement => {
  await createSentInvoice(await createOwner(server));
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow('append-only');
});

it('numbers a draft once when it is sent twice at the same time', async () => {
  const owner = await createOwner(server);
  const { id } = await createDraft(owner);
  const results = await Promise.allSettled([
    owner.call('sendInvoice', { id }),
    owner.call('sendInvoice', { id }),
  ]);
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['invoice_locked']);
  expect((await owner.call('getCompany')).nextInvoiceNo).toBe(2);
});

it('rejects a send whose draft is edited while it waits for the company lock', async () => {
  const owner = await createOwner(server);
  const { id } = await createDraft(owner);
  const lockHolder = await server.db.startTransaction().execute();
  await lockCompany({ db: lockHolder, companyId: owner.companyId });
  const sendResult = owner.call('sendInvoice', { id }).catch(error => error);
  const lockWaiters = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await lockWaiters.execute(server.db)).rows.length > 0, 20_000);
  await owner.call('updateInvoice', { id, lines: [{ description: 'Other', unitPrice: '1.00' }] });
  await lockHolder.commit().execute();
  expect(await sendResult).toMatchObject({ code: 'version_conflict' });
});

it.each([createDraft, createSentInvoice])(
  'answers %o with what a read returns',
  async createInvoice => {
    const owner = await createOwner(server);
    const invoice = await createInvoice(owner);
    expect(invoice).toEqual(await owner.call('getInvoice', { id: invoice.id }));
  },
);

it("keeps the customer's name as it was at sending", async () => {
  const owner = await createOwner(server);
  const { id, contactId } = await createSentInvoice(owner);
  await owner.call('updateContact', { id: contactId, name: 'Keller Holding AG' });
  expect((await owner.call('getInvoice', { id })).contactName).toBe('Keller Bau GmbH');
});
