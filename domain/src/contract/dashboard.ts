import { object } from 'yup';
import type { Figures, MonthFigures } from '../dashboard/figures';
import type { Forecast, ForecastBasis } from '../dashboard/forecast';
import type { DateRange, Month } from '../dates';
import type { Money } from '../money';
import { createIntegerSchema, emptyInputSchema } from '../schemas/primitives';
import type { VatDeadline } from '../vat/periods';
import { declareJson, type Endpoints } from './endpoint';
import type { InvoiceHeader } from './invoices';
import type { Page } from './pagination';

/** The figures of the fiscal year from `from` to `to`. */
export interface Dashboard extends Figures, DateRange {
  /** The calendar year in which the fiscal year starts. */
  year: number;
  /** The fiscal years from the first posting to today, newest first. */
  availableYears: number[];
  /** The same span one year earlier. For the running year it ends a year before today. */
  previous: Figures;
  /** Today's open amounts from all years, with VAT. Includes `overdueTotal`. */
  openReceivables: Money;
  overdueTotal: Money;
  /** The twelve months that end with the current one, whatever `year` is. */
  months: MonthFigures[];
  /** The first month in which there is a forecast. Null while the books are empty. */
  firstForecastMonth: Month | null;
  /** False until there is revenue, an expense or an open invoice. */
  hasFigures: boolean;
}

export interface ForecastExplanation extends ForecastBasis {
  /** The first invoices that fall due in the forecast months, earliest first. */
  dueInvoices: InvoiceHeader[];
  hasMoreDueInvoices: boolean;
}

export interface Todos {
  companyId: string;
  overdueTotal: Money;
  receiptsToBookCount: number;
  openQuestionCount: number;
  overdueCount: number;
  /** True if an overdue invoice can be reminded today. */
  hasDueReminders: boolean;
  readyToSendCount: number;
  failedDeliveryCount: number;
  bankReviewCount: number;
  /** The ended VAT period that is next to file. */
  dueVatReturn: VatDeadline | null;
}

export const SETUP_STEPS = ['iban', 'logo', 'contact', 'item', 'team'] as const;
type SetupStep = (typeof SETUP_STEPS)[number];

export const dashboardEndpoints = {
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    access: 'records.read',
    summary: 'Read the figures of a fiscal year, by default the current one.',
    input: object({ year: createIntegerSchema(1899, 2198) }),
    output: declareJson<Dashboard>(),
  },
  getForecast: {
    method: 'GET',
    path: '/forecast',
    access: 'records.read',
    summary: 'Read the forecast for the three months after this one.',
    input: emptyInputSchema,
    output: declareJson<Forecast>(),
  },
  getForecastExplanation: {
    method: 'GET',
    path: '/forecast/explanation',
    access: 'records.read',
    summary: 'Read the months and invoices behind the forecast, and its past deviations.',
    input: emptyInputSchema,
    output: declareJson<ForecastExplanation>(),
  },
  getTodos: {
    method: 'GET',
    path: '/dashboard/todos',
    access: 'records.read',
    summary: 'Count the work that is waiting.',
    input: emptyInputSchema,
    output: declareJson<Todos>(),
  },
  getSetupProgress: {
    method: 'GET',
    path: '/dashboard/setup',
    access: 'records.read',
    summary: 'Read which set-up steps are complete.',
    input: emptyInputSchema,
    output: declareJson<Record<SetupStep, boolean>>(),
  },
  listCompanyOverviews: {
    method: 'GET',
    path: '/companies/overview',
    access: 'user',
    summary: 'Count the waiting work in each of the user’s companies.',
    input: emptyInputSchema,
    output: declareJson<Page<Todos>>(),
  },
} satisfies Endpoints;
