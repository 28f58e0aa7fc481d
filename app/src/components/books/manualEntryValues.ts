import { toManualRows } from '@treuva/domain/books/manualEntries';
import type { JournalEntry } from '@treuva/domain/contract/books';
import type { CalendarDate } from '@treuva/domain/dates';
import type { VatRate } from '@treuva/domain/vatRates';

interface ManualRowValues {
  debitAccount: string;
  creditAccount: string;
  amount: string;
  /** Undefined until the user chooses. Null means no VAT. */
  vatRate?: VatRate | null;
}

export interface EntryTemplate {
  note: string;
  rows: ManualRowValues[];
}

export interface ManualEntryValues extends EntryTemplate {
  date: CalendarDate;
  /** Only in a correction. */
  reason?: string;
}

export const EMPTY_ROW: ManualRowValues = { debitAccount: '', creditAccount: '', amount: '' };

export function toEntryTemplate({ rows }: JournalEntry): EntryTemplate {
  return { note: rows[0].note ?? '', rows: toManualRows(rows) };
}
