import type { BookDifference } from '@treuva/domain/books/verification';
import type { CompanyContext } from '../context';
import { EMPTY_JOURNAL_HEAD, hashJournalRow } from './hashChain';
import { JOURNAL_BATCH_SIZE } from './journalQueries';
import type { JournalHead } from './tables';

function readRowsAfter({ db, companyId }: CompanyContext, sequence: number) {
  return db
    .selectFrom('journalRows')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('sequence', '>', sequence)
    .orderBy('sequence')
    .limit(JOURNAL_BATCH_SIZE)
    .execute();
}

export async function findChainDifference(
  context: CompanyContext,
  head: JournalHead,
): Promise<BookDifference | null> {
  let previous = EMPTY_JOURNAL_HEAD;
  let rows = await readRowsAfter(context, previous.sequence);
  while (rows.length > 0) {
    for (const row of rows) {
      const sequence = previous.sequence + 1;
      if (row.sequence !== sequence) return { type: 'missing_row', sequence };
      if (row.hash !== hashJournalRow(previous.hash, row)) {
        return { type: 'altered_row', sequence, entryId: row.entryId, entryNo: row.entryNo };
      }
      previous = row;
    }
    rows = await readRowsAfter(context, previous.sequence);
  }

  if (previous.sequence < head.sequence)
    return { type: 'missing_row', sequence: previous.sequence + 1 };
  const matchesHead =
    previous.sequence === head.sequence &&
    previous.entryNo === head.entryNo &&
    previous.hash === head.hash;
  return matchesHead ? null : { type: 'head', sequence: previous.sequence };
}
