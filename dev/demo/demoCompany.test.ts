import { negateMoney, sumMoney } from '@treuva/domain/money';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../server/test/testServer';
import { readAllPages } from '../readAllPages';
import { seedDemoCompany } from './demoCompany';

const server = await startTestServer();
const { viewer } = await seedDemoCompany(server);
const currentYear = await viewer.call('getDashboard');
const previousYear = await viewer.call('getDashboard', { year: currentYear.year - 1 });

/** Each `balance` is debit minus credit. */
function sumFigures(rows) {
  const sumAccounts = pattern =>
    sumMoney(rows.filter(row => pattern.test(row.account)).map(row => row.balance));
  return {
    revenue: negateMoney(sumAccounts(/^3/)),
    expenses: sumAccounts(/^[4-8]/),
    result: negateMoney(sumAccounts(/^[3-8]/)),
  };
}

async function readBalanceSheet(to) {
  const { assets, liabilitiesAndEquity } = await viewer.call('getBalanceSheet', { to });
  return Object.fromEntries(
    [...assets, ...liabilitiesAndEquity].map(line => [line.key, line.amount]),
  );
}

describe.each([previousYear, currentYear])('fiscal year $year', dashboard => {
  const { from, to, revenue, expenses, result } = dashboard;
  const expectedFigures = { revenue, expenses, result };

  it('has revenue and expenses', () => {
    expect(Number(revenue)).toBeGreaterThan(0);
    expect(Number(expenses)).toBeGreaterThan(0);
  });

  it('has cards that equal the accounts they list', async () => {
    const { items } = await viewer.call('getBalances', { from, to });
    expect(sumFigures(items)).toEqual(expectedFigures);
  });

  it('has cards that equal the journal rows', async () => {
    const rows = await readAllPages(page => viewer.call('listJournal', { ...page, from, to }));
    const balances = rows.flatMap(row => [
      { account: row.debitAccount, balance: row.amount },
      { account: row.creditAccount, balance: negateMoney(row.amount) },
    ]);
    expect(sumFigures(balances)).toEqual(expectedFigures);
  });

  it('has cards that equal the income statement', async () => {
    const statement = await viewer.call('getIncomeStatement', { from, to });
    const balances = statement.lines
      .flatMap(line => line.accounts)
      .map(({ account, amount }) => ({ account, balance: negateMoney(amount) }));
    expect({ ...sumFigures(balances), result: statement.result }).toEqual(expectedFigures);
  });

  it('has cards that equal the trial balance', async () => {
    const { items } = await viewer.call('getTrialBalance', { from, to });
    const balances = items.map(row => ({ account: row.account, balance: row.closingBalance }));
    expect(sumFigures(balances)).toEqual(expectedFigures);
  });

  it.each([from, to])('has a balance sheet that balances on %s', async date => {
    const { totalAssets, totalLiabilitiesAndEquity } = await readBalanceSheet(date);
    expect(totalAssets).toMatch(/^\d+\.\d\d$/);
    expect(totalLiabilitiesAndEquity).toBe(totalAssets);
  });
});

it.each([
  { card: 'openReceivables', status: 'open' },
  { card: 'overdueTotal', status: 'overdue' },
] as const)('shows $card as the sum of the $status invoices', async ({ card, status }) => {
  const invoices = await readAllPages(page => viewer.call('listInvoices', { ...page, status }));
  expect(invoices.length).toBeGreaterThan(0);
  expect(sumMoney(invoices.map(invoice => invoice.openAmount))).toBe(currentYear[card]);
});

it("carries last year's result forward into equity", async () => {
  const closing = await readBalanceSheet(previousYear.to);
  const opening = await readBalanceSheet(currentYear.from);
  expect(closing.yearResult).toBe(previousYear.result);
  expect(opening.carriedForward).toBe(sumMoney([closing.carriedForward, closing.yearResult]));
});

it('passes "Verify books"', async () => {
  expect(await viewer.call('verifyBooks')).toMatchObject({ difference: null });
});
