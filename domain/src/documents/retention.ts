import { getLaterDate, type CalendarDate } from '../dates';
import { ApiError } from '../errors/apiError';
import { getFiscalYear, getFiscalYearRange } from '../fiscalYear';

/** Code of Obligations art. 958f. The period starts when the fiscal year ends. */
const RETENTION_YEARS = 10;

/** `recordDates` are the issue date of an issued PDF and the dates of the entries it vouches for. */
export function getRetentionEnd(
  recordDates: CalendarDate[],
  fiscalYearStart: number,
): CalendarDate | null {
  if (recordDates.length === 0) return null;
  const fiscalYear = getFiscalYear(recordDates.reduce(getLaterDate), fiscalYearStart);
  return getFiscalYearRange(fiscalYear + RETENTION_YEARS, fiscalYearStart).to;
}

export function isRetained(retainedUntil: CalendarDate | null, today: CalendarDate): boolean {
  return retainedUntil !== null && today <= retainedUntil;
}

export function assertRetentionEnded(
  retainedUntil: CalendarDate | null,
  today: CalendarDate,
): void {
  if (retainedUntil && isRetained(retainedUntil, today)) {
    throw new ApiError('document_retained', { retainedUntil });
  }
}
