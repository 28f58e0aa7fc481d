import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { startTestServer, TEST_DATE } from '../../test/testServer';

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
