import { addDays, type CalendarDate, type DateRange } from '../dates';
import { normalizeSearchText } from '../searchText';
import type { ExpenseValues } from './expense';

type Supplier = Pick<ExpenseValues, 'supplier' | 'contactId'>;

/** Covers a card payment's delay over a weekend, but not a weekly purchase. */
const DUPLICATE_WINDOW_DAYS = 5;

/** Matches the same contact, or a name that only adds words, as "Keller AG" does to "Keller". */
export function isSameSupplier(first: Supplier, second: Supplier): boolean {
  if (first.contactId && second.contactId) return first.contactId === second.contactId;
  const firstName = `${normalizeSearchText(first.supplier)} `;
  const secondName = `${normalizeSearchText(second.supplier)} `;
  return firstName.startsWith(secondName) || secondName.startsWith(firstName);
}

/** The dates on which an expense with the same supplier and total is a likely duplicate. */
export function getDuplicateWindow(date: CalendarDate): DateRange {
  return { from: addDays(date, -DUPLICATE_WINDOW_DAYS), to: addDays(date, DUPLICATE_WINDOW_DAYS) };
}
