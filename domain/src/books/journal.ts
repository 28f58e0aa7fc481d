import { addDays, getLaterDate, type CalendarDate, type Timestamp } from '../dates';
import { ApiError, createValidationError } from '../errors/apiError';
import { reversePosting, type Posting, type SourceType } from './postings';

/** A stored posting. The rows of one entry share `entryId`, `entryNo`, date, source and note. */
export interface JournalRow extends Posting {
  id: string;
  companyId: string;
  /** The row's position in the company's hash chain, from 1 without gaps. */
  sequence: number;
  entryId: string;
  entryNo: number;
  date: CalendarDate;
  sourceType: SourceType;
  sourceId: string;
  /** Set on every row that concerns an invoice, whatever its source. */
  invoiceId: string | null;
  /** The row that this one reverses. A row can be reversed only once. */
  reversesRowId: string | null;
  /** Set on both entries of a correction: the reversal and the re-entry. */
  correctsEntryId: string | null;
  note: string | null;
  createdBy: string;
  createdAt: Timestamp;
  hash: string;
}

export function isPeriodOpen(lockDate: CalendarDate | null, date: CalendarDate): boolean {
  return lockDate === null || date > lockDate;
}

export function assertPeriodOpen(lockDate: CalendarDate | null, date: CalendarDate): void {
  if (lockDate && !isPeriodOpen(lockDate, date)) throw new ApiError('period_locked', { lockDate });
}

export function assertNotInFuture(date: CalendarDate, today: CalendarDate, field = 'date'): void {
  if (date > today) throw createValidationError({ [field]: 'date_in_future' });
}

export function createReversalPostings(
  rows: readonly (Posting & { id: string })[],
): (Posting & { reversesRowId: string })[] {
  return rows.map(row => ({ ...reversePosting(row), reversesRowId: row.id }));
}

/** Returns `date`, or the day after `lockDate` if `date` is in a locked period. */
export function getFirstOpenDate(date: CalendarDate, lockDate: CalendarDate | null): CalendarDate {
  return lockDate ? getLaterDate(date, addDays(lockDate, 1)) : date;
}
