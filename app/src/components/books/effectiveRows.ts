import type { JournalEntry, JournalListRow } from '@treuva/domain/contract/books';

/** Returns the rows that are neither reversed nor a reversal, which alone can be corrected. */
export function listEffectiveRows({ rows }: JournalEntry): JournalListRow[] {
  return rows.filter(row => !row.isReversed && !row.reversesRowId);
}
