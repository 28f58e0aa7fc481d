import type { JournalRow } from '@treuva/domain/books/journal';
import type { CompanyContext } from '../context';

/** A source needs its type, because a client chooses an invoice's id and can reuse any other id. */
type RowFilter =
  { invoiceId: string } | Pick<JournalRow, 'sourceType' | 'sourceId'> | { entryId: string };

/** Returns the matching rows that are neither reversals nor reversed, in posting order. */
export function findEffectiveRows(
  { db, companyId }: CompanyContext,
  filter: RowFilter,
): Promise<JournalRow[]> {
  return db
    .selectFrom('journalRows')
    .selectAll()
    .where(eb => eb.and({ companyId, ...filter }))
    .where('reversesRowId', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('journalRows as reversal')
            .select('reversal.id')
            .where('reversal.companyId', '=', companyId)
            .whereRef('reversal.reversesRowId', '=', 'journalRows.id'),
        ),
      ),
    )
    .orderBy('sequence')
    .execute();
}
