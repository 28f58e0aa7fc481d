import { sumMoney } from '@treuva/domain/money';
import { getRoundingShare, VAT_FIGURES } from '@treuva/domain/vat/figures';
import { XMLParser } from 'fast-xml-parser';
import { beforeEach, describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { extractText } from '../../../dev/pdfInspection';
import { sendInvoiceWithRates } from '../../../dev/sampleVatInvoice';
import { formatRows, postManualEntry, readBalances } from '../../test/books';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { findDueVatReturn } from './deadlines';

const server = await startTestServer();

const Q3 = { from: '2026-07-01', to: '2026-09-30' };
const Q4 = { from: '2026-10-01', to: '2026-12-31' };
const Q1 = { from: '2027-01-01', to: '2027-03-31' };

const readFigures = async (client, period) => (await client.call('getVatReturn', period)).figures;
const expectRefusal = (request, code) => expect(request).rejects.toMatchObject({ code });

async function readDeclaration(client, period) {
  const xml = await client.download('exportVatReturn', period);
  return new XMLParser({ parseTagValue: false }).parse(xml).VATDeclaration;
}

async function readSettlement(client, { filings }) {
  return (await client.call('getJournalEntry', { id: filings.at(-1).entryId })).rows;
}

function bookExpense(client, date, account, gross, vatRate) {
  const supplier = `Supplier ${account}`;
  return client.call('createExpense', { date, supplier, account, amounts: [{ gross, vatRate }] });
}

/** Posts 21.85 of VAT in Q4, where the return counts 21.87. */
async function createCompanyWithSale(company = {}) {
  const client = await createOwner(server, company);
  const invoice = await sendInvoiceWithRates(client, '2026-11-02', ['270', '8.1']);
  return { ...client, invoice };
}

async function createWorkedQuarter() {
  const client = await createOwner(server, { reminderFeeChf: '20.00' });
  await sendInvoiceWithRates(client, '2026-09-30', ['7000', '8.1']);
  await sendInvoiceWithRates(client, '2027-01-01', ['9000', '8.1']);

  server.clock.setDate('2026-12-01');
  await sendInvoiceWithRates(
    client,
    '2026-10-01',
    ['10270', '8.1'],
    ['1999.99', '2.6'],
    ['850.50', '3.8'],
  );
  const cancelled = await sendInvoiceWithRates(
    client,
    '2026-10-05',
    ['500', '8.1'],
    ['100', '2.6'],
  );
  const writtenOff = await sendInvoiceWithRates(client, '2026-10-06', ['1000', '8.1']);
  const reminded = await sendInvoiceWithRates(client, '2026-10-07', ['2000', '8.1']);
  await client.call('cancelInvoice', { id: cancelled.id });
  await client.call('recordPayment', { id: writtenOff.id, amount: '756.70', date: '2026-11-01' });
  await client.call('writeOffInvoice', { id: writtenOff.id });
  await client.call('sendReminder', { id: reminded.id });

  server.clock.setDate('2026-12-31');
  await client.call('sendReminder', { id: reminded.id });
  await bookExpense(client, '2026-10-10', '4000', '3243.00', '8.1');
  await bookExpense(client, '2026-11-10', '6500', '540.50', '8.1');
  await bookExpense(client, '2026-12-31', '6640', '207.60', '3.8');
  await bookExpense(client, '2026-12-10', '6300', '900.00', null);
  return client;
}

const workedQuarter = await createWorkedQuarter();

beforeEach(() => server.clock.setDate(TEST_DATE));

describe('a worked quarter', () => {
  it('gives the figures calculated in whole centimes from its invoices and receipts', async () => {
    const toFrancs = centimes => (centimes / 100).toFixed(2);
    const extractVat = (gross, permille) => Math.round((gross * permille) / (1000 + permille));
    const fee = 20_00 - extractVat(20_00, 81);
    const unpaid = 1081_00 - 756_70;
    const writeOff = unpaid - extractVat(unpaid, 81);
    const invoiced = 10_270_00 + 1999_99 + 850_50 + 500_00 + 100_00 + 1000_00 + 2000_00;
    const standard = 10_270_00 + 1000_00 + 2000_00 + fee - writeOff;
    const taxOwed = Math.round((standard * 81 + 1999_99 * 26 + 850_50 * 38) / 1000);
    const materials = extractVat(3243_00, 81);
    const otherCosts = extractVat(540_50, 81) + extractVat(207_60, 38);

    expect(await readFigures(workedQuarter, Q4)).toMatchObject({
      200: toFrancs(invoiced + fee),
      235: toFrancs(500_00 + 100_00 + writeOff),
      299: toFrancs(standard + 1999_99 + 850_50),
      303: toFrancs(standard),
      313: '1999.99',
      343: '850.50',
      399: toFrancs(taxOwed),
      400: toFrancs(materials),
      405: toFrancs(otherCosts),
      479: toFrancs(materials + otherCosts),
      500: toFrancs(taxOwed - materials - otherCosts),
      510: '0.00',
    });
  });

  it.each(VAT_FIGURES.filter(figure => figure !== '510'))(
    'explains figure %s by its postings and the rounding gap',
    async figure => {
      const vatReturn = await workedQuarter.call('getVatReturn', Q4);
      const { items } = await workedQuarter.call('listVatPostings', { ...Q4, figure });
      const amounts = [...items.map(row => row.figureAmount), getRoundingShare(vatReturn, figure)];
      expect(sumMoney(amounts)).toBe(vatReturn.figures[figure]);
    },
  );

  it('writes the figures to the eCH-0217 file', async () => {
    expect(await readDeclaration(workedQuarter, Q4)).toMatchObject({
      generalInformation: {
        uid: 'CHE123456788',
        reportingPeriodTill: Q4.to,
        typeOfSubmission: '1',
      },
      turnoverComputation: { totalConsideration: '16738.99', reductionOfConsideration: '900.00' },
      effectiveReportingMethod: {
        suppliesPerTaxRate: [
          { taxRate: '8.10', turnover: '12988.50' },
          { taxRate: '2.60', turnover: '1999.99' },
          { taxRate: '3.80', turnover: '850.50' },
        ],
        inputTaxMaterialAndServices: '243.00',
        inputTaxInvestments: '48.10',
      },
      payableTax: '845.29',
    });
  });

  it('prints the figures in the PDF', async () => {
    const options = { ...Q4, format: 'pdf', language: 'de' };
    const text = await extractText(await workedQuarter.download('exportVatReturn', options));
    expect(text).toContain('303 Normalsatz 8.1% 12’988.50 1’052.07');
    expect(text).toContain('500 Zu bezahlender Betrag 845.29');
  });
});

describe('figures', () => {
  it('deducts a cancellation in the period in which it is posted', async () => {
    const owner = await createCompanyWithSale();
    await owner.call('cancelInvoice', { id: owner.invoice.id });
    expect(await readFigures(owner, Q4)).toMatchObject({ 299: '270.00', 500: '21.87' });
    expect(await readFigures(owner, Q1)).toMatchObject({
      200: '0.00',
      235: '270.00',
      510: '21.87',
    });
  });

  it('stays the same when revenue moves to another account', async () => {
    const owner = await createCompanyWithSale();
    const expected = await readFigures(owner, Q4);
    const [{ entryId: id }] = (await owner.call('listJournal', {})).items;
    const move = { id, fromAccount: '3200', toAccount: '3800', reason: 'Wrong account' };
    await owner.call('moveEntryAccount', move);
    expect(await readFigures(owner, Q4)).toEqual(expected);
  });

  it('counts manual rows that carry a rate, and no others', async () => {
    const owner = await createOwner(server);
    const taxedRows = ['1000/3400 1081 8.1', '3800/1000 108.10 8.1', '6500/1000 54.05 8.1'];
    await postManualEntry(owner, '2026-10-02', ...taxedRows, '1020/3600 500', '1170/1020 70');
    expect(await readFigures(owner, Q4)).toMatchObject({
      200: '1000.00',
      235: '100.00',
      479: '4.05',
      excluded: '-70.00',
    });
  });

  it('reports VAT from the former books as excluded', async () => {
    const owner = await createOwner(server);
    const balances = [{ account: '2200', balance: '-810.00' }];
    await owner.call('setOpeningBalances', { date: '2026-11-01', balances });
    expect(await readFigures(owner, Q4)).toMatchObject({ 399: '0.00', excluded: '810.00' });
  });

  it('takes back the input tax of a reversed expense', async () => {
    const owner = await createOwner(server);
    const { id } = await bookExpense(owner, '2026-10-10', '4000', '108.10', '8.1');
    await owner.call('reverseExpense', { id, reason: 'Private' });
    expect(await readFigures(owner, Q4)).toMatchObject({ 400: '0.00' });
  });

  it.each([
    [{ vatRegistered: false }, 'vat_not_registered'],
    [{ vatRegisteredFrom: '2027-01-01' }, 'vat_not_registered'],
    [{ vatMethod: 'net_tax_rate' }, 'vat_method_unsupported'],
    [{ vatBasis: 'received' }, 'vat_basis_unsupported'],
  ])('prepares no return for a company with %o', async (settings, code) => {
    const owner = await createOwner(server, settings);
    await expectRefusal(owner.call('getVatReturn', Q4), code);
    await expectRefusal(owner.download('exportVatReturn', Q4), code);
    await expectRefusal(owner.call('fileVatReturn', Q4), code);
  });
});

describe('turnover at 0%', () => {
  async function createCompanyWithExport() {
    const client = await createOwner(server);
    const invoice = await sendInvoiceWithRates(client, '2026-11-02', ['3000', '0']);
    const [{ entryId }] = (await client.call('listJournal', {})).items;
    return { ...client, invoice, entryId };
  }

  const setReason = (client, reason) =>
    client.call('setZeroRateReason', { entryId: client.entryId, reason });

  it('blocks the file and the filing until it has a reason', async () => {
    const owner = await createCompanyWithExport();
    await expectRefusal(owner.download('exportVatReturn', Q4), 'vat_reason_missing');
    await expectRefusal(owner.call('fileVatReturn', Q4), 'vat_reason_missing');
  });

  it('keeps existing reasons when the rest is assigned at once', async () => {
    const owner = await createCompanyWithExport();
    await postManualEntry(owner, '2026-10-02', '1020/3400 400 0');
    await setReason(owner, '220');
    await owner.call('assignZeroRateTurnover', { ...Q4, reason: '230' });
    expect((await readDeclaration(owner, Q4)).turnoverComputation).toMatchObject({
      totalConsideration: '3400.00',
      suppliesToForeignCountries: '3000.00',
      suppliesExemptFromTax: '400.00',
    });
  });

  it("gives a later write-off its invoice's reason", async () => {
    const owner = await createCompanyWithExport();
    await setReason(owner, '221');
    await owner.call('writeOffInvoice', { id: owner.invoice.id });
    expect(await readFigures(owner, Q1)).toMatchObject({ 221: '-3000.00', 299: '0.00' });
  });

  it('needs no reason for an invoice cancelled within the period', async () => {
    const owner = await createOwner(server);
    const { id } = await sendInvoiceWithRates(owner, TEST_DATE, ['3000', '0']);
    await owner.call('cancelInvoice', { id });
    expect(await owner.call('getVatReturn', Q1)).toMatchObject({ unassignedCount: 0 });
  });

  it('keeps a filed reason while the period is locked', async () => {
    const owner = await createCompanyWithExport();
    await setReason(owner, '220');
    await owner.call('fileVatReturn', Q4);
    await expectRefusal(setReason(owner, '221'), 'period_locked');
  });

  it("does not find another company's entry", async () => {
    const { entryId } = await createCompanyWithExport();
    await expectRefusal(setReason({ ...(await createOwner(server)), entryId }, '220'), 'not_found');
  });
});

describe('filing', () => {
  it('clears the VAT accounts into 2201 and posts the rounding gap', async () => {
    const owner = await createCompanyWithSale();
    await postManualEntry(owner, '2026-10-02', '4000/1020 108.10 8.1', '6500/1020 54.05 8.1');
    const rows = await readSettlement(owner, await owner.call('fileVatReturn', Q4));
    expect(rows[0].date).toBe(Q4.to);
    expect(formatRows(rows)).toEqual([
      '2200/2201 21.85',
      '2201/1170 8.10',
      '2201/1171 4.05',
      '6945/2201 0.02',
    ]);
  });

  it('locks the period', async () => {
    const owner = await createCompanyWithSale();
    await owner.call('fileVatReturn', Q4);
    await expectRefusal(postManualEntry(owner, Q4.to, '6500/1020 10'), 'period_locked');
  });

  it('settles on the first open day if the period is already locked', async () => {
    const owner = await createCompanyWithSale();
    await owner.call('lockPeriod', { lockDate: '2027-01-03' });
    const [row] = await readSettlement(owner, await owner.call('fileVatReturn', Q4));
    expect(row.date).toBe('2027-01-04');
    expect(await owner.call('getCompany')).toMatchObject({ lockDate: '2027-01-03' });
  });

  it('files a period without postings', async () => {
    const vatReturn = await (await createOwner(server)).call('fileVatReturn', Q4);
    expect(vatReturn).toMatchObject({ status: 'filed', filings: [{ entryId: null }] });
  });

  it('settles once when two people file at the same time', async () => {
    const owner = await createCompanyWithSale();
    const operator = await addMember(server, owner.companyId, 'operator');
    const results = await Promise.allSettled(
      [owner, operator].map(client => client.call('fileVatReturn', Q4)),
    );
    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['vat_already_filed']);
    expect(await readBalances(owner)).toMatchObject({ 2201: '-21.87' });
  });

  it.each([
    [Q1, 'vat_period_running'],
    [{ from: '2026-04-01', to: '2026-04-30' }, 'vat_period_invalid'],
    [{ from: Q3.from, to: Q4.to }, 'vat_period_overlaps'],
    [{ ...Q4, payableTax: '21.85' }, 'vat_return_changed'],
  ])('refuses %o after Q3 is filed', async (input, code) => {
    const owner = await createCompanyWithSale();
    await owner.call('fileVatReturn', Q3);
    await expectRefusal(owner.call('fileVatReturn', input), code);
  });
});

describe('a correction after reopening', () => {
  async function createChangedQuarter() {
    const client = await createCompanyWithSale();
    await client.call('fileVatReturn', Q4);
    await client.call('reopenPeriod', { reason: 'Late receipt' });
    await bookExpense(client, '2026-12-20', '6500', '108.10', '8.1');
    return client;
  }

  it('shows the new figures beside the filed ones', async () => {
    expect(await (await createChangedQuarter()).call('getVatReturn', Q4)).toMatchObject({
      status: 'changed',
      payableTax: '13.77',
      filings: [{ amounts: { payableTax: '21.87' } }],
    });
  });

  it('is the next period to file', async () => {
    expect(await (await createChangedQuarter()).call('getNextVatDeadline')).toMatchObject(Q4);
  });

  it('is a to-do', async () => {
    expect((await (await createChangedQuarter()).call('getTodos')).dueVatReturn).toMatchObject(Q4);
  });

  it('is no to-do while the figures are unchanged', async () => {
    const client = await createCompanyWithSale();
    await client.call('fileVatReturn', Q4);
    await client.call('reopenPeriod', { reason: 'Late accrual' });
    expect((await client.call('getTodos')).dueVatReturn).toBeNull();
  });

  it('is marked as a correction in the file', async () => {
    const { generalInformation } = await readDeclaration(await createChangedQuarter(), Q4);
    expect(generalInformation.typeOfSubmission).toBe('2');
  });

  it('settles only the difference and locks the period again', async () => {
    const owner = await createChangedQuarter();
    const rows = await readSettlement(owner, await owner.call('fileVatReturn', Q4));
    expect(formatRows(rows)).toEqual(['2201/1171 8.10']);
    expect(await owner.call('getCompany')).toMatchObject({ lockDate: Q4.to });
  });
});

describe('the due return', () => {
  const findDue = ({ companyId }) =>
    findDueVatReturn({ db: server.db, companyId, today: TEST_DATE });

  it('is at first the last ended quarter, due 60 days after its end', async () => {
    expect(await findDue(await createCompanyWithSale())).toEqual({ ...Q4, dueDate: '2027-03-01' });
  });

  it('follows the last filed period and has its length', async () => {
    const owner = await createCompanyWithSale();
    await owner.call('fileVatReturn', { from: '2026-01-01', to: '2026-06-30' });
    expect(await findDue(owner)).toMatchObject({ from: Q3.from, to: Q4.to });
  });

  it('is null once the last ended period is filed', async () => {
    const owner = await createCompanyWithSale();
    await owner.call('fileVatReturn', Q4);
    expect(await findDue(owner)).toBeNull();
  });

  it('is null while the books do not reach back to an ended quarter', async () => {
    expect(await findDue(await createOwner(server))).toBeNull();
  });

  it('is null for a company on another method', async () => {
    expect(await findDue(await createCompanyWithSale({ vatMethod: 'net_tax_rate' }))).toBeNull();
  });
});
