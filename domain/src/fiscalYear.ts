import {
  addMonths,
  createDate,
  getMonthNumber,
  getMonthRange,
  getYear,
  toMonth,
  type CalendarDate,
  type DateRange,
} from './dates';

/** A fiscal year is named after the calendar year in which it starts. */
export function getFiscalYear(date: CalendarDate, startMonth: number): number {
  return getMonthNumber(date) >= startMonth ? getYear(date) : getYear(date) - 1;
}

export function getFiscalYearRange(fiscalYear: number, startMonth: number): DateRange {
  return {
    from: createDate(fiscalYear, startMonth, 1),
    to: createDate(fiscalYear + 1, startMonth, 0),
  };
}

/** A month's last day maps to that month's last day, which handles 28 and 29 February. */
export function subtractYear(date: CalendarDate): CalendarDate {
  const month = toMonth(date);
  if (date === getMonthRange(month).to) return getMonthRange(addMonths(month, -12)).to;
  return createDate(getYear(date) - 1, getMonthNumber(date), Number(date.slice(8)));
}
