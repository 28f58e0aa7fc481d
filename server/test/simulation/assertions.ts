import { expect } from 'vitest';
import type { ApiClient } from '../../../dev/apiClient';
import { readAllPages } from '../../../dev/readAllPages';
import { formatCentimes, parseCentimes, sumCentimes } from './model/centimes';
import { describeInvoice, getOpenAmount, getStatus } from './model/invoices';
import { addEntry, sumPeriod, type Ledger } from './model/ledger';
import type { BankLine, Model } from './model/model';

const MAX_VAT_ROUNDING_PER_INVOICE = 3;

function toModelAccount(account: string): string {
  return account.startsWith('3') ? 'revenue' : account;
}

/** The model posts only on open dates, so this also finds a posting in a locked period. */
async function assertJournalMatches(client: ApiClient, model: Model) {
  const rows = await readAllPages(page => client.call('listJournal', page));
  const balancesByDate: Ledger['balancesByDate'] = {};
  for (const { date, debitAccount, creditAccount, amount } of rows) {
    const centimes = parseCentimes(amount);
    addEntry(balancesByDate, { date, balances: { [toModelAccount(debitAccount)]: centimes } });
    addEntry(balancesByDate, { date, balances: { [toModelAccount(creditAccount)]: -centimes } });
  }
  expect(balancesByDate, 'journal per day').toEqual(model.balancesByDate);
}

/** The model numbers invoices consecutively, so this also finds a gap or a repeated number. */
async function assertInvoicesMatch(client: ApiClient, { invoices, today }: Model) {
  const storedInvoices = await readAllPages(page => client.call('listInvoices', page));
  expect(storedInvoices.map(({ id }) => id).sort()).toEqual(Object.keys(invoices).sort());
  expect(storedInvoices).toMatchObject(
    storedInvoices.map(({ id }) => describeInvoice(invoices[id], today)),
  );
}

function getLineStatus({ resolution }: BankLine) {
  if (!resolution) return 'review';
  return resolution.type === 'setAside' ? 'set_aside' : 'booked';
}

async function assertBankLinesMatch(client: ApiClient, { bankLines }: Model) {
  const storedLines = await readAllPages(page => client.call('listBankLines', page));
  const expectedLines = Object.values(bankLines).map(line => `${line.text} ${getLineStatus(line)}`);
  expect(storedLines.map(line => `${line.text} ${line.status}`).sort()).toEqual(
    expectedLines.sort(),
  );
}

async function assertRecordsMatch(client: ApiClient, model: Model) {
  await assertInvoicesMatch(client, model);
  await assertBankLinesMatch(client, model);
  await assertJournalMatches(client, model);
}

async function assertOpenItemsMatch(client: ApiClient, model: Model) {
  const { 1100: receivables = 0, 2000: payables = 0, 2030: credit = 0 } = sumPeriod(model);
  const customers = Object.values(model.customers);
  expect((await client.call('getInvoiceSummary')).openTotal).toBe(formatCentimes(receivables));
  expect((await client.call('getExpenseSummary')).unpaidTotal).toBe(formatCentimes(-payables));
  expect(sumCentimes(customers.map(customer => customer.credit)) + credit).toBe(0);
  for (const customer of customers) {
    const { balance } = await client.call('getCredit', { id: customer.id });
    expect(balance).toBe(formatCentimes(customer.credit));
  }
}

function getFigures(model: Model, datePrefix: string) {
  const balances = sumPeriod(model, datePrefix);
  const revenue = -(balances.revenue ?? 0);
  const expenseAccounts = Object.keys(balances).filter(account => /^[4-8]/.test(account));
  const expenses = sumCentimes(expenseAccounts.map(account => balances[account]));
  return {
    revenue: formatCentimes(revenue),
    expenses: formatCentimes(expenses),
    result: formatCentimes(revenue - expenses),
  };
}

async function assertDashboardMatches(client: ApiClient, model: Model) {
  const dashboard = await client.call('getDashboard');
  const invoices = Object.values(model.invoices);
  const overdueInvoices = invoices.filter(invoice => getStatus(invoice, model.today) === 'overdue');
  expect(dashboard).toMatchObject({
    ...getFigures(model, model.today.slice(0, 4)),
    openReceivables: formatCentimes(sumCentimes(invoices.map(getOpenAmount))),
    overdueTotal: formatCentimes(sumCentimes(overdueInvoices.map(getOpenAmount))),
    months: dashboard.months.map(({ month }) => getFigures(model, month)),
  });
}

async function assertVatReturnMatches(client: ApiClient, model: Model) {
  const year = model.today.slice(0, 4);
  const period = { from: `${year}-01-01`, to: `${year}-12-31` };
  const { figures, roundingGap } = await client.call('getVatReturn', period);
  const { 1170: materialsVat = 0, 1171: otherVat = 0, 2200: salesVat = 0 } = sumPeriod(model, year);
  expect(figures).toMatchObject({
    399: formatCentimes(parseCentimes(roundingGap) - salesVat),
    400: formatCentimes(materialsVat),
    405: formatCentimes(otherVat),
  });
  // Figure 399 comes from the turnover, so turnover under a wrong rate would widen the gap.
  const maxGap = MAX_VAT_ROUNDING_PER_INVOICE * (model.issuedCount + 1);
  expect(Math.abs(parseCentimes(roundingGap))).toBeLessThanOrEqual(maxGap);
}

export async function assertCompanyMatches(client: ApiClient, model: Model) {
  await assertRecordsMatch(client, model);
  await assertOpenItemsMatch(client, model);
  await assertDashboardMatches(client, model);
  await assertVatReturnMatches(client, model);
  expect((await client.call('verifyBooks')).difference).toBeNull();
}
