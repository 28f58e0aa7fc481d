import type { ForecastExplanation } from '@treuva/domain/contract/dashboard';
import {
  calculateForecast,
  explainForecast,
  FORECAST_MONTH_COUNT,
  HISTORY_MONTH_COUNT,
  type BookHistory,
  type Forecast,
} from '@treuva/domain/dashboard/forecast';
import { addMonths, getMonthRange, toMonth } from '@treuva/domain/dates';
import { sql } from 'kysely';
import { getCompany } from '../company/queries';
import type { CompanyContext } from '../context';
import { matchDueDate } from '../invoices/filters';
import { selectInvoiceHeaders } from '../invoices/invoiceRows';
import { sumOpenAmountsByDueDate } from '../invoices/summary';
import { buildBookHistory, listClassBalances } from './bookHistory';

const MAX_DUE_INVOICES = 30;

async function getBookHistory(context: CompanyContext): Promise<BookHistory> {
  const fromMonth = addMonths(toMonth(context.today), -HISTORY_MONTH_COUNT);
  const [company, balances] = await Promise.all([
    getCompany(context),
    listClassBalances(context, fromMonth),
  ]);
  return buildBookHistory(context, company, balances);
}

export async function getForecast(context: CompanyContext): Promise<Forecast> {
  const [history, openAmounts] = await Promise.all([
    getBookHistory(context),
    sumOpenAmountsByDueDate(context),
  ]);
  return calculateForecast(history, openAmounts);
}

export async function getForecastExplanation(
  context: CompanyContext,
): Promise<ForecastExplanation> {
  const currentMonth = toMonth(context.today);
  const { from } = getMonthRange(addMonths(currentMonth, 1));
  const { to } = getMonthRange(addMonths(currentMonth, FORECAST_MONTH_COUNT));
  const dueInvoices = await selectInvoiceHeaders(context)
    .where(matchDueDate(context, sql`due_date between ${from} and ${to}`))
    .orderBy('dueDate')
    .orderBy('sortSequence')
    .limit(MAX_DUE_INVOICES + 1)
    .execute();
  return {
    ...explainForecast(await getBookHistory(context)),
    dueInvoices: dueInvoices.slice(0, MAX_DUE_INVOICES),
    hasMoreDueInvoices: dueInvoices.length > MAX_DUE_INVOICES,
  };
}
