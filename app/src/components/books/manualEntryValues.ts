import type { CalendarDate } from '@treuva/domain/dates';
import type { VatRate } from '@treuva/domain/vatRates';

export interface ManualRowValues {
  debitAccount: string;
  creditAccount: string;
  amount: string;
  /** Undefined until the user chooses. Null means no VAT. */
  vatRate?: VatRate | null;
}

export interface ManualEntryValues {
  date: CalendarDate;
  note: string;
  rows: ManualRowValues[];
  /** Only in a correction. */
  reason?: string;
}

export const EMPTY_ROW: ManualRowValues = { debitAccount: '', creditAccount: '', amount: '' };
