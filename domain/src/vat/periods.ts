import {
  addDays,
  createDate,
  getMonthNumber,
  getYear,
  isSamePeriod,
  type CalendarDate,
  type DateRange,
} from '../dates';

export const VAT_PERIOD_TYPES = ['quarter', 'halfYear', 'year'] as const;
type VatPeriodType = (typeof VAT_PERIOD_TYPES)[number];

const MONTH_COUNTS: Record<VatPeriodType, number> = { quarter: 3, halfYear: 6, year: 12 };

/** VAT Act art. 71 and 86. */
const FILING_TERM_DAYS = 60;

export interface VatDeadline extends DateRange {
  dueDate: CalendarDate;
}

/** Returns the 1-based position, within its year, of the period that contains `date`. */
export function getVatPeriodNumber(type: VatPeriodType, date: CalendarDate): number {
  return Math.ceil(getMonthNumber(date) / MONTH_COUNTS[type]);
}

/** Returns the period that contains `date`. It follows the calendar, whatever the fiscal year. */
export function getVatPeriod(type: VatPeriodType, date: CalendarDate): DateRange {
  const nextMonthNumber = getVatPeriodNumber(type, date) * MONTH_COUNTS[type] + 1;
  return {
    from: createDate(getYear(date), nextMonthNumber - MONTH_COUNTS[type], 1),
    to: createDate(getYear(date), nextMonthNumber, 0),
  };
}

export function findVatPeriodType(range: DateRange): VatPeriodType | undefined {
  return VAT_PERIOD_TYPES.find(type => isSamePeriod(getVatPeriod(type, range.from), range));
}

export function getPreviousVatPeriod(period: DateRange): DateRange {
  return getVatPeriod(findVatPeriodType(period) ?? 'quarter', addDays(period.from, -1));
}

export function getNextVatPeriod(period: DateRange): DateRange {
  return getVatPeriod(findVatPeriodType(period) ?? 'quarter', addDays(period.to, 1));
}

export function getVatDeadline({ from, to }: DateRange): VatDeadline {
  return { from, to, dueDate: addDays(to, FILING_TERM_DAYS) };
}
