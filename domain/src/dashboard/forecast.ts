import { addMonths, toMonth, type CalendarDate, type Month } from '../dates';
import { Decimal, isZero, subtractMoney, sumMoney, toMoney, type Money } from '../money';
import { listMonthFigures, type Figures, type FiguresByMonth, type MonthFigures } from './figures';

const AVERAGED_MONTH_COUNT = 3;
const CHECKED_MONTH_COUNT = 6;
export const FORECAST_MONTH_COUNT = 3;
/** How many months before the current one the forecast and its explanation read. */
export const HISTORY_MONTH_COUNT = CHECKED_MONTH_COUNT + AVERAGED_MONTH_COUNT;

export interface BookHistory {
  today: CalendarDate;
  /** Without opening balances. */
  actuals: FiguresByMonth;
  signUpMonth: Month;
}

export interface ForecastMonth {
  month: Month;
  averageRevenue: Money;
  /** Includes VAT and is already booked as revenue, so it is not part of `expectedResult`. */
  receivablesDue: Money;
  /** averageRevenue + receivablesDue. */
  expectedRevenue: Money;
  expectedExpenses: Money;
  expectedResult: Money;
}

export interface Forecast {
  enoughData: boolean;
  openReceivables: Money;
  overdue: Money;
  dueRestOfThisMonth: Money;
  dueLater: Money;
  /** Empty unless `enoughData` is true. */
  months: ForecastMonth[];
}

/** The average of the three preceding months minus what the month really had. */
export type ForecastDeviation = Omit<MonthFigures, 'result'>;

export interface ForecastBasis {
  averagedMonths: MonthFigures[];
  average: Figures;
  deviations: ForecastDeviation[];
}

/**
 * Returns the first month that has three complete months of books before it, or null for empty
 * books. Expenses from before sign-up do not start the books, so one old receipt unlocks nothing.
 */
export function findFirstForecastMonth({ actuals, signUpMonth }: BookHistory): Month | null {
  const [startMonth] = Object.entries(actuals)
    .filter(
      ([month, figures]) =>
        figures &&
        (!isZero(figures.revenue) || (!isZero(figures.expenses) && month >= signUpMonth)),
    )
    .map(([month]) => month as Month)
    .sort();
  return startMonth ? addMonths(startMonth, AVERAGED_MONTH_COUNT) : null;
}

function hasEnoughData(history: BookHistory, month: Month): boolean {
  const firstMonth = findFirstForecastMonth(history);
  return firstMonth !== null && month >= firstMonth;
}

function listMonthsBefore(actuals: FiguresByMonth, month: Month, monthCount: number) {
  return listMonthFigures(actuals, addMonths(month, -1), monthCount);
}

function calculateAverageBefore(actuals: FiguresByMonth, month: Month): Figures {
  const months = listMonthsBefore(actuals, month, AVERAGED_MONTH_COUNT);
  const calculateAverage = (amounts: Money[]) =>
    toMoney(new Decimal(sumMoney(amounts)).dividedBy(AVERAGED_MONTH_COUNT));
  const revenue = calculateAverage(months.map(figures => figures.revenue));
  const expenses = calculateAverage(months.map(figures => figures.expenses));
  return { revenue, expenses, result: subtractMoney(revenue, expenses) };
}

export function calculateForecast(
  history: BookHistory,
  openInvoices: readonly { dueDate: CalendarDate; openAmount: Money }[],
): Forecast {
  const { today, actuals } = history;
  const currentMonth = toMonth(today);
  const lastMonth = addMonths(currentMonth, FORECAST_MONTH_COUNT);
  const enoughData = hasEnoughData(history, currentMonth);
  const average = calculateAverageBefore(actuals, currentMonth);
  const sumDue = (predicate: (dueDate: CalendarDate) => boolean) =>
    sumMoney(openInvoices.filter(open => predicate(open.dueDate)).map(open => open.openAmount));

  const months = Array.from({ length: enoughData ? FORECAST_MONTH_COUNT : 0 }, (_, index) => {
    const month = addMonths(currentMonth, index + 1);
    const receivablesDue = sumDue(dueDate => toMonth(dueDate) === month);
    return {
      month,
      averageRevenue: average.revenue,
      receivablesDue,
      expectedRevenue: sumMoney([average.revenue, receivablesDue]),
      expectedExpenses: average.expenses,
      expectedResult: average.result,
    };
  });

  return {
    enoughData,
    openReceivables: sumMoney(openInvoices.map(open => open.openAmount)),
    overdue: sumDue(dueDate => dueDate < today),
    dueRestOfThisMonth: sumDue(dueDate => dueDate >= today && toMonth(dueDate) === currentMonth),
    dueLater: sumDue(dueDate => toMonth(dueDate) > lastMonth),
    months,
  };
}

export function explainForecast(history: BookHistory): ForecastBasis {
  const { today, actuals } = history;
  const currentMonth = toMonth(today);
  const deviations = listMonthsBefore(actuals, currentMonth, CHECKED_MONTH_COUNT)
    .filter(({ month }) => hasEnoughData(history, month))
    .map(({ month, revenue, expenses }) => {
      const average = calculateAverageBefore(actuals, month);
      return {
        month,
        revenue: subtractMoney(average.revenue, revenue),
        expenses: subtractMoney(average.expenses, expenses),
      };
    });
  return {
    averagedMonths: listMonthsBefore(actuals, currentMonth, AVERAGED_MONTH_COUNT),
    average: calculateAverageBefore(actuals, currentMonth),
    deviations,
  };
}
