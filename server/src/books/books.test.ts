import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import {
  formatRows,
  parseRow,
  postManualEntry,
  readBalances,
  uploadReceipt,
} from '../../test/books';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { lockLedger, postEntry } from './ledger';

const server = await startTestServer();
const reason = 'Wrong account';

async function createInvoiceEntry(owner, overrides = {}) {
  const { id: invoiceId } = await createSentInvoice(owner, overrides);
  const { items } = await owner.call('listJournal', { invoiceId });
  return { invoiceId, entryId: items[0].entryId };
}

function moveRevenue(client, id, toAccount = '3400') {
  return client.call('moveEntryAccount', { id, fromAccount: '3200', toAccount, reason });
}

describe('journal', async () => {
  const owner = await createOwner(server);
  const rent = await postManualEntry(owner, '2026-12-01', '6000/1020 1800');
  const { invoiceId } = await createInvoiceEntry(owner);
  const invoiceRows = ['1100/2200 21.85', '1100/3200 270.00'];

  it.each([
    ['nothing', {}, [...invoiceRows, '6000/1020 1800.00']],
    ['invoiceId', { invoiceId }, invoiceRows],
    ['sourceId', { sourceId: invoiceId }, invoiceRows],
    ['entryId', { entryId: rent.id }, ['6000/1020 1800.00']],
    ['a debited account', { account: '6000' }, ['6000/1020 1800.00']],
    ['a credited account', { account: '3200' }, ['1100/3200 270.00']],
    ['sourceType', { sourceType: 'manual' }, ['6000/1020 1800.00']],
    ['from', { from: TEST_DATE }, invoiceRows],
    ['to', { to: '2026-12-01' }, ['6000/1020 1800.00']],
  ])('filters by %s, newest first', async (_name, filter, expected) => {
    expect(formatRows((await owner.call('listJournal', filter)).items)).toEqual(expected);
  });

  it('shows a Viewer the invoice and customer of a row', async () => {
    const viewer = await addMember(server, owner.companyId, 'viewer');
    const { items } = await viewer.call('listJournal', { invoiceId });
    expect(items[0]).toMatchObject({ invoiceNumber: 'RE-00001', contactName: 'Keller Bau GmbH' });
  });

  it.each([
    ['listJournal', { invoiceId }],
    ['getJournalEntry', { id: rent.id }],
    ['reverseManualEntry', { id: rent.id, reason }],
  ])("answers %s for another company's record with 404", async (name, input) => {
    const otherOwner = await createOwner(server);
    await expect(otherOwner.call(name, input)).rejects.toMatchObject({ status: 404 });
  });
});

describe('manual entries', () => {
  it('posts the net and the VAT of a gross amount', async () => {
    const entry = await postManualEntry(
      await createOwner(server),
      TEST_DATE,
      '1000/3400 108.10 8.1',
    );
    expect(entry.rows).toMatchObject([
      {
        kind: 'revenue',
        creditAccount: '3400',
        amount: '100.00',
        vatRate: '8.1',
        vatAmount: '8.10',
      },
      { kind: 'vat', creditAccount: '2200', amount: '8.10', vatRate: '8.1', vatAmount: '0.00' },
    ]);
  });

  it('accepts "none" as the VAT choice on a revenue account', async () => {
    const entry = await postManualEntry(await createOwner(server), TEST_DATE, '1000/3400 50 none');
    expect(formatRows(entry.rows)).toEqual(['1000/3400 50.00']);
  });

  it.each([
    ['1100/3200 10', { code: 'control_account' }],
    ['6500/2000 10', { code: 'control_account' }],
    ['2030/1020 10', { code: 'control_account' }],
    ['6501/1020 10', { code: 'unknown_account' }],
    ['1020/1020 10', { fields: { 'rows[1].creditAccount': 'same_account' } }],
    ['6500/1020 0', { fields: { 'rows[1].amount': 'must_be_positive' } }],
    ['5000/1020 10 8.1', { fields: { 'rows[1].vatRate': 'invalid' } }],
    ['6800/1520 10 8.1', { fields: { 'rows[1].vatRate': 'invalid' } }],
    ['2200/3200 10 8.1', { fields: { 'rows[1].vatRate': 'invalid' } }],
  ])('rejects the whole entry for the row %s', async (row, expectedError) => {
    const owner = await createOwner(server);
    await expect(postManualEntry(owner, TEST_DATE, '6000/1020 5', row)).rejects.toMatchObject(
      expectedError,
    );
    expect(await readBalances(owner)).toEqual({});
  });
});

describe('chart of accounts', () => {
  const account = { number: '1021', name: 'Sparkonto', translations: { fr: 'Compte épargne' } };

  it('uses the name for the languages without a translation', async () => {
    const owner = await createOwner(server);
    await owner.call('createAccount', account);
    expect((await owner.call('listAccounts')).items).toContainEqual({
      number: '1021',
      names: { de: 'Sparkonto', fr: 'Compte épargne', it: 'Sparkonto', en: 'Sparkonto' },
      isCustom: true,
    });
  });

  it('keeps a custom account to its company', async () => {
    await (await createOwner(server)).call('createAccount', account);
    await expect(
      postManualEntry(await createOwner(server), TEST_DATE, '1021/1020 5'),
    ).rejects.toMatchObject({ code: 'unknown_account' });
  });

  it('rejects a number that is in use', async () => {
    const owner = await createOwner(server);
    await expect(
      owner.call('createAccount', { number: '1020', name: 'ZKB' }),
    ).rejects.toMatchObject({ fields: { number: 'already_used' } });
  });

  it('renames a standard account', async () => {
    const owner = await createOwner(server);
    await owner.call('renameAccount', { number: '1020', name: 'ZKB' });
    const { items } = await owner.call('listAccounts');
    expect(items.filter(({ number }) => number === '1020')).toMatchObject([
      { names: { de: 'ZKB' }, isCustom: false },
    ]);
  });

  it('deletes an unused custom account', async () => {
    const owner = await createOwner(server);
    await owner.call('createAccount', account);
    await owner.call('deleteAccount', { number: '1021' });
    expect((await owner.call('listAccounts')).items.some(row => row.isCustom)).toBe(false);
  });

  it('keeps an account with postings', async () => {
    const owner = await createOwner(server);
    await owner.call('createAccount', account);
    await postManualEntry(owner, TEST_DATE, '1021/1020 5', '1020/1021 5');
    await expect(owner.call('deleteAccount', { number: '1021' })).rejects.toMatchObject({
      code: 'account_in_use',
    });
  });
});

describe('VAT accounts in the chart', () => {
  async function listVatAccounts(client) {
    const { items } = await client.call('listAccounts');
    return items.filter(({ names }) => names.en.includes('VAT')).map(({ number }) => number);
  }

  it('lists them for a registered company', async () => {
    const owner = await createOwner(server);
    expect(await listVatAccounts(owner)).toEqual(['1170', '1171', '2200', '2201', '3809']);
  });

  it('omits them for a company without registration', async () => {
    const owner = await createOwner(server, { vatRegistered: false });
    expect(await listVatAccounts(owner)).toEqual([]);
  });

  it('keeps those with postings after deregistration', async () => {
    const owner = await createOwner(server);
    await postManualEntry(owner, TEST_DATE, '2201/1020 5', '1020/2201 5');
    await owner.call('updateCompany', { vatRegistered: false });
    expect(await listVatAccounts(owner)).toEqual(['2201']);
  });
});

describe('opening balances', () => {
  const setBankBalance = (owner, balance, date = '2027-01-01') =>
    owner.call('setOpeningBalances', { date, balances: [{ account: '1020', balance }] });

  it('posts them against 9100', async () => {
    const owner = await createOwner(server);
    await setBankBalance(owner, '-500');
    expect(await readBalances(owner)).toEqual({ 1020: '-500.00', 9100: '500.00' });
  });

  it('leaves the rows of an invoice whose client-chosen id equals the company id', async () => {
    const owner = await createOwner(server);
    await createSentInvoice(owner, { id: owner.companyId });
    await setBankBalance(owner, '500');
    expect(await readBalances(owner)).toMatchObject({ 1100: '291.85' });
  });

  it('reverses the previous ones on their own date', async () => {
    const owner = await createOwner(server);
    await setBankBalance(owner, '500', '2026-01-01');
    expect(await setBankBalance(owner, '700')).toEqual({
      date: '2027-01-01',
      balances: [{ account: '1020', balance: '700.00' }],
    });
    expect(await readBalances(owner, { to: '2026-12-31' })).toEqual({});
  });

  it('rejects a control account', async () => {
    const owner = await createOwner(server);
    const balances = [{ account: '1100', balance: '5' }];
    await expect(
      owner.call('setOpeningBalances', { date: TEST_DATE, balances }),
    ).rejects.toMatchObject({ code: 'control_account' });
  });

  it('cannot replace those of a locked period', async () => {
    const owner = await createOwner(server);
    await setBankBalance(owner, '500', '2026-01-01');
    await owner.call('lockPeriod', { lockDate: '2026-12-31' });
    await expect(setBankBalance(owner, '700')).rejects.toMatchObject({ code: 'period_locked' });
  });
});

describe('corrections', () => {
  const rows = [parseRow('6570/1020 90')];

  it('keeps the original, its reversal with the reason, and the replacement', async () => {
    const owner = await createOwner(server);
    const { id } = await postManualEntry(owner, '2026-12-01', '6500/1020 80');
    await owner.call('correctManualEntry', { id, reason, rows });
    expect((await owner.call('listJournal', { to: '2026-12-01' })).items).toMatchObject([
      { debitAccount: '6570', amount: '90.00', correctsEntryId: id, isReversed: false },
      { creditAccount: '6500', amount: '80.00', correctsEntryId: id, note: reason },
      { debitAccount: '6500', amount: '80.00', isReversed: true },
    ]);
  });

  it('gives the replacement the voucher of the original', async () => {
    const owner = await createOwner(server);
    const document = await uploadReceipt(owner);
    const { id } = await postManualEntry(owner, TEST_DATE, '6500/1020 80');
    await owner.call('attachVoucher', { id: document.id, entryId: id });

    const replacement = await owner.call('correctManualEntry', { id, reason, rows });
    expect(replacement.vouchers).toMatchObject([{ documentId: document.id }]);
  });

  it('reverses an entry once when two requests race', async () => {
    const owner = await createOwner(server);
    const { id } = await postManualEntry(owner, TEST_DATE, '6500/1020 80');
    const reverseEntry = () => owner.call('reverseManualEntry', { id, reason });
    const results = await Promise.allSettled([reverseEntry(), reverseEntry()]);
    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual([
      'entry_already_reversed',
    ]);
    expect(await readBalances(owner)).toEqual({});
  });

  it("moves only the revenue side of an invoice's entry", async () => {
    const owner = await createOwner(server);
    const { invoiceId, entryId } = await createInvoiceEntry(owner);
    expect((await moveRevenue(owner, entryId)).rows).toMatchObject([
      { kind: 'revenue', sourceType: 'invoice', invoiceId, vatRate: '8.1', vatAmount: '21.85' },
    ]);
    expect(await readBalances(owner)).toEqual({ 1100: '291.85', 2200: '-21.85', 3400: '-270.00' });
  });

  it('mirrors the moved revenue when the invoice is cancelled', async () => {
    const owner = await createOwner(server);
    const { invoiceId, entryId } = await createInvoiceEntry(owner);
    await moveRevenue(owner, entryId);
    await owner.call('cancelInvoice', { id: invoiceId });
    expect(await readBalances(owner)).toEqual({});
  });

  it('does not move an account of a payment', async () => {
    const owner = await createOwner(server);
    const { invoiceId } = await createInvoiceEntry(owner);
    await owner.call('recordPayment', { id: invoiceId, amount: '100' });
    const { items } = await owner.call('listJournal', { sourceType: 'payment' });
    const move = { id: items[0].entryId, fromAccount: '1020', toAccount: '1000', reason };
    await expect(owner.call('moveEntryAccount', move)).rejects.toMatchObject({
      code: 'entry_not_correctable',
    });
  });

  it.each([
    ['6500', 'account_class_mismatch'],
    ['1020', 'account_class_mismatch'],
    ['3401', 'unknown_account'],
  ])('does not move revenue to account %s', async (toAccount, code) => {
    const owner = await createOwner(server);
    const { entryId } = await createInvoiceEntry(owner);
    await expect(moveRevenue(owner, entryId, toAccount)).rejects.toMatchObject({ code });
  });

  it("does not reverse an invoice's entry as a whole", async () => {
    const owner = await createOwner(server);
    const { entryId: id } = await createInvoiceEntry(owner);
    await expect(owner.call('reverseManualEntry', { id, reason })).rejects.toMatchObject({
      code: 'entry_not_correctable',
    });
  });
});

describe('lock date', () => {
  const lockDate = '2026-12-31';

  async function createLockedOwner() {
    const owner = await createOwner(server);
    await owner.call('lockPeriod', { lockDate });
    return owner;
  }

  it.each(
    Object.entries({
      'a manual entry': owner => postManualEntry(owner, lockDate, '6500/1020 80'),
      'opening balances': owner =>
        owner.call('setOpeningBalances', {
          date: lockDate,
          balances: [{ account: '1020', balance: '5' }],
        }),
      'an invoice': async owner =>
        owner.call('sendInvoice', { id: (await createDraft(owner, { issueDate: lockDate })).id }),
      'a replacement': async owner => {
        const { id } = await postManualEntry(owner, '2027-01-01', '6500/1020 80');
        return owner.call('correctManualEntry', {
          id,
          reason,
          date: lockDate,
          rows: [parseRow('6570/1020 80')],
        });
      },
      'an earlier lock date': owner => owner.call('lockPeriod', { lockDate: '2026-06-30' }),
    }),
  )('rejects %s in the locked period', async (_name, action) => {
    await expect(action(await createLockedOwner())).rejects.toMatchObject({
      code: 'period_locked',
    });
  });

  it.each([
    ['recordPayment', { amount: '10' }],
    ['writeOffInvoice', {}],
    ['cancelInvoice', {}],
  ])('rejects %s while today is locked', async (name, input) => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);
    await owner.call('lockPeriod', { lockDate: TEST_DATE });
    await expect(owner.call(name, { id, ...input })).rejects.toMatchObject({
      code: 'period_locked',
    });
  });

  it('dates the correction of a locked entry today', async () => {
    const owner = await createOwner(server);
    const { entryId } = await createInvoiceEntry(owner, { issueDate: '2026-12-01' });
    await owner.call('lockPeriod', { lockDate });
    await moveRevenue(owner, entryId);
    expect(await readBalances(owner, { from: TEST_DATE })).toEqual({
      3200: '270.00',
      3400: '-270.00',
    });
  });

  it('is never in the future', async () => {
    const owner = await createOwner(server);
    await expect(owner.call('lockPeriod', { lockDate: '2027-01-08' })).rejects.toMatchObject({
      fields: { lockDate: 'date_in_future' },
    });
  });

  it('does not move forward by reopening', async () => {
    const owner = await createLockedOwner();
    await expect(
      owner.call('reopenPeriod', { lockDate: '2030-01-01', reason }),
    ).rejects.toMatchObject({ code: 'period_not_locked' });
  });

  it('accepts postings again after reopening', async () => {
    const owner = await createLockedOwner();
    await owner.call('reopenPeriod', { lockDate: '2026-11-30', reason });
    expect((await postManualEntry(owner, lockDate, '6500/1020 80')).rows).toHaveLength(1);
  });

  it('logs a reopening with its reason', async () => {
    const owner = await createLockedOwner();
    await owner.call('reopenPeriod', { reason });
    const activities = await server.db
      .selectFrom('activities')
      .select(['type', 'details'])
      .where('companyId', '=', owner.companyId)
      .execute();
    expect(activities).toContainEqual({ type: 'period_reopened', details: { reason } });
  });
});

describe('verification', () => {
  async function createBooks() {
    const owner = await createOwner(server);
    await createSentInvoice(owner);
    await postManualEntry(owner, TEST_DATE, '6000/1020 1800', '6500/1020 80');
    return owner;
  }

  /** Does what only the database's owner can: it changes rows with the append-only trigger off. */
  function alterDatabase(companyId, statement) {
    return sql
      .raw(
        `alter table journal_rows disable trigger append_only;
         ${statement} and company_id = '${companyId}';
         alter table journal_rows enable trigger append_only`,
      )
      .execute(server.db);
  }

  it('passes books that span several batches', async () => {
    const owner = await createBooks();
    for (let index = 0; index < 3; index++) {
      await postManualEntry(owner, TEST_DATE, ...Array(100).fill('6500/1000 10.80 8.1'));
    }
    expect(await owner.call('verifyBooks')).toMatchObject({ rowCount: 604, difference: null });
  });

  it('passes books with customer credit', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);
    await owner.call('recordPayment', { id, amount: '300', acceptOverpayment: true });
    expect(await owner.call('verifyBooks')).toMatchObject({ difference: null });
  });

  it.each(['1100', '2000', '2030'])(
    'finds a row on %s that no open item explains',
    async account => {
      const owner = await createOwner(server);
      await server.db.transaction().execute(async db => {
        const ledger = await lockLedger({ ...owner, db, now: server.clock.now().toISOString() });
        const postings = [
          { ...parseRow(`6500/${account} 5.00`), kind: 'manual', vatAmount: '0.00' },
        ];
        await postEntry(ledger, {
          date: TEST_DATE,
          sourceType: 'manual',
          sourceId: crypto.randomUUID(),
          postings,
        });
      });
      expect((await owner.call('verifyBooks')).difference).toMatchObject({
        type: 'open_items',
        account,
        recordedAmount: '0.00',
      });
    },
  );

  it('passes empty books', async () => {
    expect(await (await createOwner(server)).call('verifyBooks')).toMatchObject({
      rowCount: 0,
      difference: null,
    });
  });

  it.each([
    [
      'update journal_rows set amount = 1 where sequence >= 3',
      { type: 'altered_row', sequence: 3, entryNo: 2 },
    ],
    ["update journal_rows set note = 'x' where sequence = 1", { type: 'altered_row', sequence: 1 }],
    ['delete from journal_rows where sequence = 2', { type: 'missing_row', sequence: 2 }],
    ['delete from journal_rows where sequence = 4', { type: 'missing_row', sequence: 4 }],
    ["update journal_heads set hash = 'x' where true", { type: 'head' }],
    [
      "update account_months set debit = 81 where account = '6500'",
      {
        type: 'monthly_balance',
        month: '2027-01',
        account: '6500',
        journalAmount: '80.00',
        recordedAmount: '81.00',
      },
    ],
    [
      "delete from account_months where account = '6000'",
      { type: 'monthly_balance', account: '6000' },
    ],
    [
      'update invoices set open_amount = 1, paid_amount = 290.85 where true',
      {
        type: 'open_invoice',
        invoiceNumber: 'RE-00001',
        journalAmount: '291.85',
        recordedAmount: '1.00',
      },
    ],
  ])('finds "%s"', async (statement, difference) => {
    const owner = await createBooks();
    await alterDatabase(owner.companyId, statement);
    expect(await owner.call('verifyBooks')).toMatchObject({ difference });
  });
});
