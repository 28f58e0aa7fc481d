import type { MonthFigures } from '@treuva/domain/dashboard/figures';
import type { ForecastMonth } from '@treuva/domain/dashboard/forecast';
import type { Money } from '@treuva/domain/money';
import type { TFunction } from 'i18next';

export type ChartMonth = MonthFigures &
  ({ isForecast: false; isCurrent: boolean } | { isForecast: true; receivablesDue: Money });

export type SeriesName = 'revenue' | 'receivablesDue' | 'expenses' | 'result';

export function toChartMonths(actuals: MonthFigures[], forecasts: ForecastMonth[]): ChartMonth[] {
  return [
    ...actuals.map((figures, index) => ({
      ...figures,
      isForecast: false as const,
      isCurrent: index === actuals.length - 1,
    })),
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

export function getMonthTitle(t: TFunction, chartMonth: ChartMonth): string {
  const { month } = chartMonth;
  if (chartMonth.isForecast) return t('home.chart.forecastMonth', { month });
  return t(chartMonth.isCurrent ? 'home.chart.currentMonth' : 'home.chart.month', { month });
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
