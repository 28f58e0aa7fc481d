import { calculateBalances } from '@treuva/domain/books/postings';
import { calculateFigures, listMonthFigures, type Figures } from '@treuva/domain/dashboard/figures';
import {
  calculateForecast,
  findFirstForecastMonth,
  type BookHistory,
} from '@treuva/domain/dashboard/forecast';
import { getMonthRange, toMonth, toZurichDate, type DateRange } from '@treuva/domain/dates';
import { getFiscalYear, getFiscalYearRange, subtractYear } from '@treuva/domain/fiscalYear';
import { findNextReminderDate, MAX_REMINDER_LEVEL } from '@treuva/domain/reminders/reminders';
import { findInvoices, getInvoiceSummary } from './invoiceQueries';
import type { CompanyContext, Handlers } from './records';

function sumFigures({ journal }: CompanyContext, { from, to }: DateRange): Figures {
  const balances = calculateBalances(journal.filter(({ date }) => date >= from && date <= to));
  return calculateFigures(
    Object.entries(balances).map(([account, balance]) => ({ account, balance })),
  );
}

function buildBookHistory(context: CompanyContext): BookHistory {
  const months = [...new Set(context.journal.map(row => toMonth(row.date)))];
  return {
    today: context.today,
    signUpMonth: toMonth(toZurichDate(new Date(context.company.createdAt))),
    actuals: Object.fromEntries(
      months.map(month => [month, sumFigures(context, getMonthRange(month))]),
    ),
  };
}

export const dashboardHandlers: Handlers = {
  getDashboard(context, input) {
    const { company, journal, today } = context;
    const currentYear = getFiscalYear(today, company.fiscalYearStart);
    const postedYears = journal.map(row => getFiscalYear(row.date, company.fiscalYearStart));
    const year = input.year ?? currentYear;
    const range = getFiscalYearRange(year, company.fiscalYearStart);
    const history = buildBookHistory(context);
    const { openTotal, overdueTotal } = getInvoiceSummary(context, {});
    return {
      year,
      ...range,
      ...sumFigures(context, range),
      previous: sumFigures(context, {
        from: subtractYear(range.from),
        to: subtractYear(year === currentYear ? today : range.to),
      }),
      availableYears: [...new Set([currentYear, ...postedYears])].sort(
        (first, second) => second - first,
      ),
      openReceivables: openTotal,
      overdueTotal,
      months: listMonthFigures(history.actuals, toMonth(today), 12),
      firstForecastMonth: findFirstForecastMonth(history),
      hasFigures: journal.length > 0,
    };
  },
  getForecast(context) {
    const openAmounts = findInvoices(context, 'open').flatMap(({ dueDate, openAmount }) =>
      dueDate ? [{ dueDate, openAmount }] : [],
    );
    return calculateForecast(buildBookHistory(context), openAmounts);
  },
  getTodos(context) {
    const { counts, overdueTotal } = getInvoiceSummary(context, {});
    return {
      companyId: context.company.id,
      overdueTotal,
      overdueCount: counts.overdue,
      hasDueReminders: findInvoices(context, 'overdue').some(
        invoice =>
          invoice.reminderLevel < MAX_REMINDER_LEVEL &&
          findNextReminderDate(invoice, context.today) === null,
      ),
      readyToSendCount: counts.ready_to_send,
      failedDeliveryCount: 0,
      receiptsToBookCount: 0,
      openQuestionCount: 0,
      bankReviewCount: 0,
      dueVatReturn: null,
    };
  },
  getSetupProgress: ({ company, contacts, items, invitesByEmail }) => ({
    iban: Boolean(company.iban ?? company.qrIban),
    logo: company.logoFileId !== null,
    contact: contacts.size > 0,
    item: items.size > 0,
    team: invitesByEmail.size > 0,
  }),
};
