import type {
  AccountBalance,
  BalanceSheet,
  IncomeStatement,
  TrialBalance,
} from '@treuva/domain/contract/reports';
import { addDays, type DateRange } from '@treuva/domain/dates';
import { subtractYear } from '@treuva/domain/fiscalYear';
import {
  buildTrialBalanceRows,
  MOVEMENT_COLUMNS,
  sumColumns,
  type TrialBalanceRow,
} from '@treuva/domain/reports/balances';
import { buildBalanceSheet, buildIncomeStatement } from '@treuva/domain/reports/statements';
import { getAccountBalances } from '../books/balances';
import type { CompanyContext } from '../context';
import {
  getBalanceMap,
  getCarriedBalances,
  getPreviousYearEnd,
  runReport,
  type ReportContext,
} from './periods';

export async function getBalances(
  context: CompanyContext,
  range: Partial<DateRange>,
): Promise<{ items: AccountBalance[] }> {
  return { items: await getAccountBalances(context, range) };
}

export function getIncomeStatement(
  context: CompanyContext,
  range: Partial<DateRange>,
): Promise<IncomeStatement> {
  return runReport(context, range, async report => {
    const { period } = report;
    const previousPeriod = { from: subtractYear(period.from), to: subtractYear(period.to) };
    const current = await getBalanceMap(report, period);
    const previous = await getBalanceMap(report, previousPeriod);
    return { period, previousPeriod, ...buildIncomeStatement({ current, previous }) };
  });
}

export function getBalanceSheet(
  context: CompanyContext,
  { to }: Partial<DateRange>,
): Promise<BalanceSheet> {
  return runReport(context, { to }, async report => {
    const date = report.period.to;
    const previousDate = getPreviousYearEnd(report, date);
    const current = await getCarriedBalances(report, date, previousDate);
    const previous = await getCarriedBalances(
      report,
      previousDate,
      getPreviousYearEnd(report, previousDate),
    );
    return { date, previousDate, ...buildBalanceSheet({ current, previous }) };
  });
}

export async function getTrialBalanceRows(report: ReportContext): Promise<TrialBalanceRow[]> {
  const { from } = report.period;
  return buildTrialBalanceRows(
    await getCarriedBalances(report, addDays(from, -1), getPreviousYearEnd(report, from)),
    await getAccountBalances(report, report.period),
  );
}

export function getTrialBalance(
  context: CompanyContext,
  range: Partial<DateRange>,
): Promise<TrialBalance> {
  return runReport(context, range, async report => {
    const items = await getTrialBalanceRows(report);
    return { period: report.period, items, totals: sumColumns(items, MOVEMENT_COLUMNS) };
  });
}
