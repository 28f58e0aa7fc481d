import type { MonthFigures } from '@treuva/domain/dashboard/figures';
import type { ForecastMonth } from '@treuva/domain/dashboard/forecast';
import type { Money } from '@treuva/domain/money';

export type ChartMonth = MonthFigures &
  ({ isForecast: false } | { isForecast: true; receivablesDue: Money });

export type SeriesName = 'revenue' | 'receivablesDue' | 'expenses' | 'result';

export function toChartMonths(actuals: MonthFigures[], forecasts: ForecastMonth[]): ChartMonth[] {
  return [
    ...actuals.map(figures => ({ ...figures, isForecast: false as const })),
    ...forecasts.map(forecast => ({
      month: forecast.month,
      revenue: forecast.averageRevenue,
      expenses: forecast.expectedExpenses,
      result: forecast.expectedResult,
      receivablesDue: forecast.receivablesDue,
      isForecast: true as const,
    })),
  ];
}

/** Open invoices come last because they are not part of the result. */
export function listSeriesValues(month: ChartMonth): { name: SeriesName; value: Money }[] {
  return [
    { name: 'revenue', value: month.revenue },
    { name: 'expenses', value: month.expenses },
    { name: 'result', value: month.result },
    ...(month.isForecast ? [{ name: 'receivablesDue' as const, value: month.receivablesDue }] : []),
  ];
}
