import { beforeEach, describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { createCustomer, createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { startTestServer, TEST_DATE } from '../../test/testServer';

const server = await startTestServer();

beforeEach(() => server.clock.setDate(TEST_DATE));

function sendInvoice(client, issueDate, unitPrice, overrides = {}) {
  return createSentInvoice(client, {
    issueDate,
    lines: [{ description: 'Work', unitPrice }],
    ...overrides,
  });
}

function postRent(client, date, amount) {
  return client.call('createManualEntry', {
    date,
    note: 'Rent',
    rows: [{ debitAccount: '6000', creditAccount: '1020', amount }],
  });
}

it('returns zeros and twelve empty months for a new company', async () => {
  const dashboard = await (await createOwner(server)).call('getDashboard');
  expect(dashboard).toMatchObject({
    hasFigures: false,
    result: '0.00',
    openReceivables: '0.00',
    availableYears: [2027],
  });
  expect(dashboard.months.map(month => month.result)).toEqual(Array(12).fill('0.00'));
});

it('has no figures after opening balances alone', async () => {
  const owner = await createOwner(server);
  const balances = [{ account: '1020', balance: '12500.00' }];
  await owner.call('setOpeningBalances', { date: '2027-01-01', balances });
  expect(await owner.call('getDashboard')).toMatchObject({ hasFigures: false });
});

it('has figures after the first expense', async () => {
  const owner = await createOwner(server);
  await postRent(owner, '2024-03-01', '750.50');
  expect(await owner.call('getDashboard')).toMatchObject({ hasFigures: true });
});

describe('a fiscal year that starts in July', async () => {
  const owner = await createOwner(server, { fiscalYearStart: 7 });
  await sendInvoice(owner, '2026-01-07', '100');
  await sendInvoice(owner, '2026-01-08', '200');
  await sendInvoice(owner, '2026-06-30', '400');
  await sendInvoice(owner, '2026-07-01', '1000');
  await sendInvoice(owner, '2027-01-07', '2000');
  await postRent(owner, '2026-12-01', '750.50');

  it('sums the running year from July, without VAT', async () => {
    expect(await owner.call('getDashboard')).toMatchObject({
      year: 2026,
      from: '2026-07-01',
      to: '2027-06-30',
      revenue: '3000.00',
      expenses: '750.50',
      result: '2249.50',
    });
  });

  it('compares with last year up to the same day', async () => {
    expect((await owner.call('getDashboard')).previous.revenue).toBe('100.00');
  });

  it.each([
    ['2027-06-29', '300.00'],
    ['2027-06-30', '700.00'],
  ])('compares up to the same day late in a month, on %s', async (today, expectedRevenue) => {
    server.clock.setDate(today);
    expect((await owner.call('getDashboard')).previous.revenue).toBe(expectedRevenue);
  });

  it('switches to an earlier year', async () => {
    expect(await owner.call('getDashboard', { year: 2025 })).toMatchObject({
      revenue: '700.00',
      availableYears: [2026, 2025],
    });
  });

  it('sums receivables from all years, with VAT', async () => {
    expect(await owner.call('getDashboard')).toMatchObject({
      openReceivables: '3999.70',
      overdueTotal: '1837.70',
    });
  });
});

it('counts opening balances in the year but in no month', async () => {
  const owner = await createOwner(server);
  const balances = [
    { account: '1020', balance: '5000.00' },
    { account: '3200', balance: '-5000.00' },
  ];
  await owner.call('setOpeningBalances', { date: '2027-01-05', balances });

  const dashboard = await owner.call('getDashboard');
  expect(dashboard).toMatchObject({ revenue: '5000.00', firstForecastMonth: null });
  expect(dashboard.months.at(-1)).toMatchObject({ month: '2027-01', revenue: '0.00' });
});

it('finds the start of books that are older than the compared years', async () => {
  const owner = await createOwner(server);
  await postRent(owner, '2023-11-01', '100');
  await sendInvoice(owner, '2024-03-15', '100');
  await sendInvoice(owner, '2026-12-15', '100');

  expect(await owner.call('getDashboard')).toMatchObject({
    availableYears: [2027, 2026, 2025, 2024, 2023],
    firstForecastMonth: '2024-06',
  });
});

describe('forecast', async () => {
  const owner = await createOwner(server);
  const { id: contactId } = await createCustomer(owner, { paymentTermDays: 60 });
  await sendInvoice(owner, '2026-10-15', '3000');
  const dueInFebruary = await sendInvoice(owner, '2026-12-15', '6000', { contactId });
  await postRent(owner, '2026-11-01', '1500');

  it('adds the invoices due to the average revenue but not to the result', async () => {
    expect((await owner.call('getForecast')).months[0]).toEqual({
      month: '2027-02',
      averageRevenue: '3000.00',
      receivablesDue: '6486.00',
      expectedRevenue: '9486.00',
      expectedExpenses: '500.00',
      expectedResult: '2500.00',
    });
  });

  it('lists the averaged months and the invoices due', async () => {
    expect(await owner.call('getForecastExplanation')).toMatchObject({
      averagedMonths: [{ revenue: '3000.00' }, { expenses: '1500.00' }, { revenue: '6000.00' }],
      dueInvoices: [{ id: dueInFebruary.id }],
    });
  });

  it('names the month from which there is enough data', async () => {
    server.clock.setDate('2026-12-31');
    expect((await owner.call('getForecast')).enoughData).toBe(false);
    expect((await owner.call('getDashboard')).firstForecastMonth).toBe('2027-01');
  });
});

describe('waiting work', async () => {
  const owner = await createOwner(server);
  const operator = await addMember(server, owner.companyId, 'operator');
  await createSentInvoice(owner, { issueDate: '2026-11-01' });
  await createDraft(owner, { readyToSend: true });
  await operator.call('createNote', {
    targetType: 'company',
    targetId: owner.companyId,
    text: 'Lease?',
    isQuestion: true,
  });

  it('is counted for the to-do card', async () => {
    expect(await owner.call('getTodos')).toMatchObject({
      overdueTotal: '291.85',
      overdueCount: 1,
      readyToSendCount: 1,
      openQuestionCount: 1,
      failedDeliveryCount: 0,
    });
  });

  it('is listed for the companies of the user only', async () => {
    expect((await operator.call('listCompanyOverviews')).items).toEqual([
      await owner.call('getTodos'),
    ]);
  });

  it('includes the set-up steps', async () => {
    expect(await owner.call('getSetupProgress')).toEqual({
      iban: true,
      logo: false,
      contact: true,
      item: false,
      team: true,
    });
  });
});
