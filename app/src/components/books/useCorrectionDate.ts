import { getCorrectionDate } from '@treuva/domain/books/corrections';
import type { JournalEntry } from '@treuva/domain/contract/books';
import type { CalendarDate } from '@treuva/domain/dates';
import { useToday } from '../../hooks/useToday';
import { useLockDate } from './useLockDate';

export function useCorrectionDate(entry: JournalEntry): CalendarDate {
  return getCorrectionDate(entry.rows[0].date, useLockDate(), useToday());
}
