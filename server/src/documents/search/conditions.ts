import type { QueryTerm, WordPattern } from '@treuva/domain/search/query';
import { sql, type Expression } from 'kysely';
import type { DocumentQuery } from '../queries';

export interface SequenceSearch {
  /** The documents that pass the filters. */
  documents: DocumentQuery;
  terms: QueryTerm[];
  /** A document that matches all of these is left out. */
  excludedTerms?: QueryTerm[];
  /** Only documents with a lower sequence are returned. */
  beforeSequence: number;
  limit: number;
}

function toEntrySubstring({ text, position }: WordPattern): string {
  return { anywhere: text, start: ` ${text}`, whole: ` ${text} ` }[position];
}

/** Tests a row of `search_entries` without an index. strpos() is several times faster than LIKE. */
export function matchTerm({ patterns }: QueryTerm) {
  const tests = patterns.map(
    pattern => sql`strpos(' ' || words || ' ', ${toEntrySubstring(pattern)}) > 0`,
  );
  return sql`(${sql.join(tests, sql` or `)})`;
}

/** The cheapest term comes first, because a row that fails it is not tested further. */
function matchAllTerms(terms: QueryTerm[]) {
  const sorted = terms.toSorted((first, second) => first.patterns.length - second.patterns.length);
  return sql`(${sql.join(sorted.map(matchTerm), sql` and `)})`;
}

/**
 * Selects the hits among `candidates`, which must be ordered by descending sequence. `offset 0`
 * fixes the join order, so that entries are read only until the limit is reached.
 */
export function selectHits(
  candidates: Expression<unknown>,
  { documents, terms, excludedTerms, limit }: SequenceSearch,
) {
  const isHit = excludedTerms
    ? sql`${matchAllTerms(terms)} and not ${matchAllTerms(excludedTerms)}`
    : matchAllTerms(terms);
  const filteredDocument = documents
    .select('sequence')
    .where(sql<boolean>`documents.sequence = candidates.sequence`);
  return sql<{ sequence: number }>`
    select sequence
    from ${candidates} as candidates, lateral (
      select ${isHit} and exists ${filteredDocument} as is_hit
      from search_entries where sequence = candidates.sequence
      offset 0
    ) as entries
    where is_hit
    order by sequence desc
    limit ${limit}
  `;
}
