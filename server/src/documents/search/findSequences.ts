import type { QueryTerm, WordPattern } from '@treuva/domain/search/query';
import { sql } from 'kysely';
import type { CompanyContext } from '../../context';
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

/** How many of the newest documents are scanned before the index is used. */
export const SCAN_WINDOW_SIZE = 500;

function toEntryPattern({ text, position }: WordPattern): string {
  return { anywhere: `%${text}%`, start: `% ${text}%`, whole: `% ${text} %` }[position];
}

function toDictionaryPattern({ text, position }: WordPattern): string {
  return { anywhere: `%${text}%`, start: `${text}%`, whole: text }[position];
}

function buildTermCondition({ patterns }: QueryTerm) {
  return sql`(' ' || words || ' ') like any(${patterns.map(toEntryPattern)})`;
}

function buildHitCondition({ terms, excludedTerms }: SequenceSearch) {
  const matchAll = (allTerms: QueryTerm[]) =>
    sql.join(allTerms.map(buildTermCondition), sql` and `);
  return excludedTerms
    ? sql`${matchAll(terms)} and not (${matchAll(excludedTerms)})`
    : matchAll(terms);
}

async function scanNewestDocuments({ db }: CompanyContext, search: SequenceSearch) {
  const newestDocuments = search.documents
    .select('sequence')
    .where('sequence', '<', search.beforeSequence)
    .orderBy('sequence', 'desc')
    .limit(SCAN_WINDOW_SIZE);
  const { rows } = await sql<{ sequence: number; isHit: boolean; termMatches: boolean[] }>`
    select sequence, ${buildHitCondition(search)} as is_hit,
      json_build_array(${sql.join(search.terms.map(buildTermCondition))}) as term_matches
    from search_entries
    where sequence = any(array(${newestDocuments}))
    order by sequence desc
  `.execute(db);
  return rows;
}

/**
 * Expands `drivingTerm` to dictionary words and probes the index once per word. `offset 0` fixes
 * that join order, because the planner's estimates for word patterns are far off.
 */
async function searchIndex(
  { db, companyId }: CompanyContext,
  search: SequenceSearch,
  drivingTerm: QueryTerm,
): Promise<number[]> {
  const wordQueries = drivingTerm.patterns.map(
    pattern => sql`
      select word from search_words
      where company_id = ${companyId} and word like ${toDictionaryPattern(pattern)}`,
  );
  const filteredDocument = search.documents
    .select('id')
    .where(sql<boolean>`documents.sequence = candidates.sequence`);
  const { rows } = await sql<{ sequence: number }>`
    select candidates.sequence
    from (
      select distinct sequence
      from (${sql.join(wordQueries, sql` union all `)}) as matching_words, lateral (
        select sequence from search_entries
        where company_id = ${companyId} and string_to_array(words, ' ') @> array[word]
        offset 0
      ) as entries
      where sequence < ${search.beforeSequence}
      order by sequence desc
    ) as candidates, lateral (
      select from search_entries
      where sequence = candidates.sequence
        and exists ${filteredDocument} and ${buildHitCondition(search)}
      offset 0
    ) as hits
    order by candidates.sequence desc
    limit ${search.limit}
  `.execute(db);
  return rows.map(({ sequence }) => sequence);
}

/**
 * Returns the sequences of the matching documents, newest first. Common words fill the page from
 * the newest documents. For other queries that scan shows which term is rarest, to drive the index.
 */
export async function findSequences(
  context: CompanyContext,
  search: SequenceSearch,
): Promise<number[]> {
  const rows = await scanNewestDocuments(context, search);
  const hits = rows.filter(({ isHit }) => isHit).map(({ sequence }) => sequence);
  if (hits.length >= search.limit || rows.length < SCAN_WINDOW_SIZE) {
    return hits.slice(0, search.limit);
  }

  const rarest = search.terms
    .map((term, index) => ({ term, count: rows.filter(row => row.termMatches[index]).length }))
    .reduce((first, second) => (second.count < first.count ? second : first));
  return searchIndex(context, search, rarest.term);
}
