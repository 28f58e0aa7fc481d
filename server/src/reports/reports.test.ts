import { calculateBalances } from '@treuva/domain/books/postings';
import { REPORT_TYPES } from '@treuva/domain/contract/reports';
import { addDays } from '@treuva/domain/dates';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { extractText } from '../../../dev/pdfInspection';
import { createCustomer, createSentInvoice } from '../../../dev/sampleRecords';
import { parseRow, postManualEntry, readBalances } from '../../test/books';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { assertRowLimit } from '../books/journalQueries';

const server = await startTestServer();

/** Profits of 300.00 in 2025, 7,000.00 in 2026 and 1,150.00 in 2027. */
async function createBooks(company = {}) {
  const client = await createOwner(server, company);
  await postManualEntry(client, '2025-03-01', '1020/2800 20000', '1020/3400 300');
  await postManualEntry(client, '2026-01-05', '1020/3400 1000');
  await postManualEntry(client, '2026-07-01', '1020/3400 9000');
  await postManualEntry(client, '2026-12-31', '5000/1020 3000');
  await postManualEntry(client, '2027-01-04', '1020/3400 2000');
  await postManualEntry(client, '2027-01-01', '6000/1020 800', '8900/2208 50');
  return client;
}

const owner = await createBooks();
const summarizeLines = lines => lines.map(line => [line.key, line.amount, line.previousAmount]);

it('gives the balances of the journal rows for any range', async () => {
  const { items: rows } = await owner.call('listJournal', {});
  const dateNearRow = fc
    .tuple(fc.constantFrom(...rows), fc.integer({ min: -2, max: 2 }))
    .map(([row, dayCount]) => addDays(row.date, dayCount));
  await fc.assert(
    fc.asyncProperty(dateNearRow, dateNearRow, async (first, second) => {
      const [from, to] = [first, second].sort();
      const expected = calculateBalances(rows.filter(({ date }) => date >= from && date <= to));
      expect(await readBalances(owner, { from, to })).toEqual(expected);
    }),
    { seed: 1, numRuns: 60 },
  );
});

describe('statements', () => {
  it('shows the income statement in statutory order beside the same span last year', async () => {
    expect(summarizeLines((await owner.call('getIncomeStatement')).lines)).toEqual([
      ['netSales', '2000.00', '1000.00'],
      ['otherOperatingExpenses', '-800.00', '0.00'],
      ['operatingResult', '1200.00', '1000.00'],
      ['resultBeforeTaxes', '1200.00', '1000.00'],
      ['directTaxes', '-50.00', '0.00'],
      ['result', '1150.00', '1000.00'],
    ]);
  });

  it("rolls earlier years' results into equity", async () => {
    const { liabilitiesAndEquity } = await owner.call('getBalanceSheet');
    expect(summarizeLines(liabilitiesAndEquity).slice(-5)).toEqual([
      ['capital', '20000.00', '20000.00'],
      ['carriedForward', '7300.00', '300.00'],
      ['yearResult', '1150.00', '7000.00'],
      ['equity', '28450.00', '27300.00'],
      ['totalLiabilitiesAndEquity', '28500.00', '27300.00'],
    ]);
  });

  it('closes a fiscal year that starts in July on 30 June', async () => {
    const sheet = await (await createBooks({ fiscalYearStart: 7 })).call('getBalanceSheet');
    expect(sheet.previousDate).toBe('2026-06-30');
    expect(summarizeLines(sheet.liabilitiesAndEquity)).toContainEqual([
      'yearResult',
      '7150.00',
      '1000.00',
    ]);
  });

  it('opens the trial balance with income and expenses at zero', async () => {
    const { items, totals } = await owner.call('getTrialBalance');
    expect([...items, totals].map(row => Object.values(row).join(' '))).toEqual([
      '1020 27300.00 2000.00 800.00 28500.00',
      '2208 0.00 0.00 50.00 -50.00',
      '2800 -20000.00 0.00 0.00 -20000.00',
      '2970 -7300.00 0.00 0.00 -7300.00',
      '3400 0.00 0.00 2000.00 -2000.00',
      '6000 0.00 800.00 0.00 800.00',
      '8900 0.00 50.00 0.00 50.00',
      '0.00 2850.00 2850.00 0.00',
    ]);
  });
});

describe('account ledger', () => {
  it('continues the running balance on the next page', async () => {
    const input = { account: '1020', from: '2026-07-01', limit: 2 };
    const firstPage = await owner.call('getAccountLedger', input);
    const lastPage = await owner.call('getAccountLedger', {
      ...input,
      cursor: firstPage.nextCursor,
    });
    const balances = [...firstPage.items, ...lastPage.items].map(row => row.balance);
    expect(balances).toEqual(['28500.00', '26500.00', '27300.00', '30300.00']);
    expect(lastPage).toMatchObject({ openingBalance: '21300.00', nextCursor: null });
  });

  it('rejects a malformed cursor', async () => {
    await expect(
      owner.call('getAccountLedger', { account: '1020', cursor: 'x' }),
    ).rejects.toMatchObject({ status: 400 });
  });
});

describe('aged receivables', async () => {
  const client = await createOwner(server);
  const { id } = await createSentInvoice(client, { issueDate: '2026-10-01' });
  await client.call('recordPayment', { id, amount: '91.85', date: '2026-11-10' });
  await client.call('cancelInvoice', { id });

  it.each([
    ['2026-09-30', []],
    ['2026-11-09', [{ overdue1To30: '291.85', total: '291.85' }]],
    ['2026-12-31', [{ overdue61To90: '200.00', total: '200.00' }]],
    [TEST_DATE, []],
  ])('shows what was open on %s despite a later payment and cancellation', async (to, expected) => {
    expect((await client.call('getAgedReceivables', { to })).items).toMatchObject(expected);
  });

  it.each([
    [0, 'notDue'],
    [1, 'overdue1To30'],
    [30, 'overdue1To30'],
    [31, 'overdue31To60'],
    [90, 'overdue61To90'],
    [91, 'overdueOver90'],
  ])('counts an invoice %i days past its due date as %s', async (dayCount, bucket) => {
    const client = await createOwner(server);
    await createSentInvoice(client, { issueDate: addDays(TEST_DATE, -30 - dayCount) });
    expect((await client.call('getAgedReceivables')).items).toMatchObject([
      { name: 'Keller Bau GmbH', [bucket]: '291.85', total: '291.85' },
    ]);
  });

  it('pages the customers and totals all of them on each page', async () => {
    const client = await createOwner(server);
    await Promise.all([createSentInvoice(client), createSentInvoice(client)]);
    const { nextCursor } = await client.call('getAgedReceivables', { limit: 1 });
    expect(await client.call('getAgedReceivables', { cursor: nextCursor })).toMatchObject({
      items: [{ total: '291.85' }],
      nextCursor: null,
      totals: { total: '583.70' },
    });
  });
});

describe('exports', () => {
  const readCsv = bytes =>
    Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

  it('prints the income statement in the requested language', async () => {
    const bytes = await owner.download('exportReport', { type: 'incomeStatement', language: 'fr' });
    expect(await extractText(bytes)).toContain('Bénéfice ou perte 1’150.00 1’000.00');
  });

  it.each(REPORT_TYPES)('prints the %s of empty books', async type => {
    const client = await createOwner(server);
    expect(await extractText(await client.download('exportReport', { type }))).toContain('0.00');
  });

  it('writes amounts to XLSX as numbers', async () => {
    const bytes = await owner.download('exportReport', {
      type: 'balanceSheet',
      format: 'xlsx',
      language: 'en',
    });
    expect(await readSheet(bytes)).toContainEqual(['Total assets', 28500, 27300]);
  });

  it('writes a ledger oldest first, between its opening and closing balance', async () => {
    const rows = await readSheet(
      await owner.download('exportAccountLedger', { account: '1020', format: 'xlsx' }),
    );
    expect(rows.slice(-4).map(row => row.at(-1))).toEqual([27300, 26500, 28500, 28500]);
  });

  it('carries the balance through a ledger of several batches', async () => {
    const client = await createOwner(server);
    for (let index = 0; index < 6; index++) {
      await postManualEntry(client, TEST_DATE, ...Array(100).fill('1000/2800 1'));
    }
    const rows = await readSheet(
      await client.download('exportAccountLedger', { account: '1000', format: 'xlsx' }),
    );
    const balances = rows.slice(4, -1).map(row => row.at(-1));
    expect(balances).toEqual(Array.from({ length: 601 }, (_, index) => index));
  });

  it('streams each row of a journal of several batches once', async () => {
    const client = await createOwner(server);
    for (let index = 0; index < 3; index++) {
      await postManualEntry(client, TEST_DATE, ...Array(100).fill('6500/1000 10.80 8.1'));
    }
    const sequences = readCsv(await client.download('exportJournal')).map(row =>
      Number(row.sequence),
    );
    expect(sequences).toEqual(Array.from({ length: 600 }, (_, index) => index + 1));
  });

  it.each(['=SUM(A1)', '+41 44', '-2+3', '@home'])('keeps the note %s text in CSV', async note => {
    const client = await createOwner(server);
    await client.call('createManualEntry', { note, rows: [parseRow('6500/1000 5')] });
    expect(readCsv(await client.download('exportJournal'))).toMatchObject([{ note: `'${note}` }]);
  });

  it('keeps a customer name that looks like a formula text in XLSX', async () => {
    const client = await createOwner(server);
    await createSentInvoice(client, {
      contactId: (await createCustomer(client, { name: '=1+1' })).id,
    });
    const rows = await readSheet(
      await client.download('exportReport', { type: 'agedReceivables', format: 'xlsx' }),
    );
    expect(rows.at(-2)[0]).toBe('=1+1');
  });

  it('limits the XLSX journal to the period', async () => {
    const bytes = await owner.download('exportJournal', {
      format: 'xlsx',
      language: 'en',
      from: '2027-01-02',
    });
    expect((await readSheet(bytes)).slice(4)).toEqual([
      [
        new Date('2027-01-04'),
        '5',
        'Manual entry',
        null,
        '1020 Bank',
        '3400 Sales of services',
        2000,
        null,
      ],
    ]);
  });

  it("removes hledger's syntax characters from names and notes", async () => {
    const client = await createOwner(server);
    await client.call('createAccount', { number: '6501', name: 'Office: pens; paper' });
    await client.call('createManualEntry', {
      note: 'Pens ; date:2020-01-01',
      rows: [parseRow('6501/1000 5')],
    });
    const text = String(
      await client.download('exportJournal', { format: 'hledger', language: 'en' }),
    );
    expect(text.trimEnd().split('\n').slice(-3)).toEqual([
      '2027-01-07 (1) Manual entry · Pens date 2020-01-01',
      '    6501 Office pens paper  5.00 CHF',
      '    1000 Cash  -5.00 CHF',
    ]);
  });

  it('rejects an export only above its row limit', async () => {
    const context = { db: server.db, companyId: owner.companyId };
    await expect(assertRowLimit(context, {}, 8)).resolves.toBeUndefined();
    await expect(assertRowLimit(context, {}, 7)).rejects.toMatchObject({ status: 413 });
  });
});
