import type { Dashboard } from '@treuva/domain/contract/dashboard';
import type { Input } from '@treuva/domain/contract/endpoints';
import { calculateFigures, hasFigures, listMonthFigures } from '@treuva/domain/dashboard/figures';
import { findFirstForecastMonth } from '@treuva/domain/dashboard/forecast';
import { getMonthRange, toMonth } from '@treuva/domain/dates';
import { getFiscalYear, getFiscalYearRange, subtractYear } from '@treuva/domain/fiscalYear';
import { getCompany } from '../company/queries';
import type { CompanyContext } from '../context';
import { getInvoiceSummary } from '../invoices/summary';
import { buildBookHistory, listClassBalances, listMonthToDateBalances } from './bookHistory';

const CHART_MONTH_COUNT = 12;

export async function getDashboard(
  context: CompanyContext,
  input: Input<'getDashboard'>,
): Promise<Dashboard> {
  const { today } = context;
  const company = await getCompany(context);
  const currentYear = getFiscalYear(today, company.fiscalYearStart);
  const year = input.year ?? currentYear;
  const { from, to } = getFiscalYearRange(year, company.fiscalYearStart);
  const previousFrom = subtractYear(from);
  const previousTo = subtractYear(year === currentYear ? today : to);
  const [balances, lastMonthBalances, invoiceSummary] = await Promise.all([
    // The chart's months lie within the year before today.
    listClassBalances(context, toMonth(year > currentYear ? subtractYear(today) : previousFrom)),
    listMonthToDateBalances(context, previousTo),
    getInvoiceSummary(context, {}),
  ]);

  const firstMonth = balances[0]?.month ?? toMonth(today);
  const firstYear = getFiscalYear(getMonthRange(firstMonth).from, company.fiscalYearStart);
  const previousBalances = [
    ...balances.filter(
      ({ month }) => month >= toMonth(previousFrom) && month < toMonth(previousTo),
    ),
    ...lastMonthBalances,
  ];
  const history = buildBookHistory(context, company, balances);

  return {
    year,
    from,
    to,
    availableYears: Array.from(
      { length: currentYear - firstYear + 1 },
      (_, age) => currentYear - age,
    ),
    ...calculateFigures(
      balances.filter(({ month }) => month >= toMonth(from) && month <= toMonth(to)),
    ),
    previous: calculateFigures(previousBalances),
    openReceivables: invoiceSummary.openTotal,
    overdueTotal: invoiceSummary.overdueTotal,
    months: listMonthFigures(history.actuals, toMonth(today), CHART_MONTH_COUNT),
    firstForecastMonth: findFirstForecastMonth(history),
    hasFigures: hasFigures(balances, invoiceSummary.openTotal),
  };
}
