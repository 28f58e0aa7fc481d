import { addDays, getLaterDate, type CalendarDate, type DateRange } from '@treuva/domain/dates';
import { getFiscalYear, getFiscalYearRange } from '@treuva/domain/fiscalYear';
import {
  carryResultsForward,
  toBalanceMap,
  type BalanceMap,
} from '@treuva/domain/reports/balances';
import { getAccountBalances } from '../books/balances';
import { getCompany } from '../company/queries';
import { runInSnapshot, type CompanyContext } from '../context';

export interface ReportContext extends CompanyContext {
  fiscalYearStart: number;
  period: DateRange;
}

function getYearStart(date: CalendarDate, startMonth: number): CalendarDate {
  return getFiscalYearRange(getFiscalYear(date, startMonth), startMonth).from;
}

/** Runs `action` in one snapshot. `to` defaults to today and `from` to the fiscal year's start. */
export function runReport<Result>(
  context: CompanyContext,
  range: Partial<DateRange>,
  action: (report: ReportContext) => Promise<Result>,
): Promise<Result> {
  return runInSnapshot(context, async snapshot => {
    const { fiscalYearStart } = await getCompany(snapshot);
    const to = range.to ?? getLaterDate(range.from ?? context.today, context.today);
    const from = range.from ?? getYearStart(to, fiscalYearStart);
    return action({ ...snapshot, fiscalYearStart, period: { from, to } });
  });
}

export function getPreviousYearEnd(report: ReportContext, date: CalendarDate): CalendarDate {
  return addDays(getYearStart(date, report.fiscalYearStart), -1);
}

export async function getBalanceMap(
  context: CompanyContext,
  range: Partial<DateRange>,
): Promise<BalanceMap> {
  return toBalanceMap(await getAccountBalances(context, range));
}

/** Returns the balances at the end of `date`, with the results up to `closedUntil` in equity. */
export async function getCarriedBalances(
  context: CompanyContext,
  date: CalendarDate,
  closedUntil: CalendarDate,
): Promise<BalanceMap> {
  return carryResultsForward(
    await getBalanceMap(context, { to: date }),
    await getBalanceMap(context, { to: closedUntil }),
  );
}
