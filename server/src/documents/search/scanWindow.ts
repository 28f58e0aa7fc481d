import type { QueryTerm } from '@treuva/domain/search/query';
import { sql } from 'kysely';
import type { CompanyContext } from '../../context';
import { matchTerm, selectHits, type SequenceSearch } from './conditions';

/** How many documents one scan reads. */
export const SCAN_WINDOW_SIZE = 500;

function selectNewestFirst({ documents, beforeSequence }: SequenceSearch) {
  return documents
    .select('sequence')
    .where('sequence', '<', beforeSequence)
    .orderBy('sequence', 'desc');
}

/** Tests the newest documents one by one. `lastSequence` is null if they do not fill a window. */
export function scanWindow({ db }: CompanyContext, search: SequenceSearch) {
  const newestFirst = selectNewestFirst(search);
  const hits = selectHits(newestFirst.limit(SCAN_WINDOW_SIZE), search);
  const lastDocument = newestFirst.offset(SCAN_WINDOW_SIZE - 1).limit(1);
  return db
    .selectNoFrom([
      sql<number[]>`to_json(array(${hits}))`.as('sequences'),
      lastDocument.as('lastSequence'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns the term that the fewest documents of the window match, or the first of several. */
export async function findRarestTerm(
  { db }: CompanyContext,
  search: SequenceSearch,
): Promise<QueryTerm> {
  const counts = search.terms.map(term => sql`count(*) filter (where ${matchTerm(term)})`);
  const window = selectNewestFirst(search).limit(SCAN_WINDOW_SIZE);
  const { matchCounts } = await db
    .selectFrom('searchEntries')
    .select(sql<number[]>`array[${sql.join(counts)}]::int[]`.as('matchCounts'))
    .where(sql<boolean>`sequence = any(array(${window}))`)
    .executeTakeFirstOrThrow();
  return search.terms[matchCounts.indexOf(Math.min(...matchCounts))] as QueryTerm;
}
