import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@treuva/domain/contract/pagination';
import type { DocumentListItem } from '@treuva/domain/documents/document';
import { sequenceSchema } from '@treuva/domain/schemas/primitives';
import { parseQuery, type QueryTerm } from '@treuva/domain/search/query';
import { listSearchableTexts } from '@treuva/domain/search/searchableText';
import { createSnippet } from '@treuva/domain/search/snippet';
import { sql } from 'kysely';
import { boolean } from 'yup';
import type { CompanyContext } from '../../context';
import { decodeCursor, encodeCursor } from '../../db/pagination';
import { selectDocuments, selectHeaders, type DocumentQuery } from '../queries';
import type { SequenceSearch } from './conditions';
import { addMisspellings, createTermExpander, type TermExpander } from './dictionary';
import { findSequences } from './findSequences';

interface Hit {
  sequence: number;
  isExact: boolean;
  /** The terms to highlight. */
  terms: QueryTerm[];
}

type Position = [isExact: boolean, beforeSequence: number];

const MAX_SEQUENCE = Number.MAX_SAFE_INTEGER;

function decodePosition(cursor?: string): Position {
  if (!cursor) return [true, MAX_SEQUENCE];
  return decodeCursor(cursor, [boolean(), sequenceSchema]) as Position;
}

async function findExactHits(
  context: CompanyContext,
  search: SequenceSearch,
  expandTerm: TermExpander,
): Promise<Hit[]> {
  const sequences = await findSequences(context, search, expandTerm);
  return sequences.map(sequence => ({ sequence, isExact: true, terms: search.terms }));
}

async function findMisspeltHits(
  context: CompanyContext,
  search: SequenceSearch,
  expandTerm: TermExpander,
): Promise<Hit[]> {
  const terms: QueryTerm[] = [];
  for (const term of search.terms) terms.push(await addMisspellings(context, term));
  const patterns = terms.flatMap(term => term.patterns);
  if (!patterns.some(({ position }) => position === 'whole')) return [];

  const misspeltSearch = { ...search, terms, excludedTerms: search.terms };
  const sequences = await findSequences(context, misspeltSearch, expandTerm);
  return sequences.map(sequence => ({ sequence, isExact: false, terms }));
}

async function loadItems(context: CompanyContext, hits: Hit[]): Promise<DocumentListItem[]> {
  const rows = await selectHeaders(selectDocuments(context))
    .select(['sequence', 'ocrText', 'alternativeText'])
    .where(sql<boolean>`sequence = any(${hits.map(hit => hit.sequence)})`)
    .execute();
  return hits.flatMap(hit => {
    const row = rows.find(({ sequence }) => sequence === hit.sequence);
    // The document was deleted after the search found it.
    if (!row) return [];
    const { sequence, ocrText, alternativeText, ...header } = row;
    return { ...header, snippet: createSnippet(listSearchableTexts(row), hit.terms) };
  });
}

/** Lists the exact hits among `documents`, then those with a misspelt word, each newest first. */
export async function searchDocuments(
  context: CompanyContext,
  documents: DocumentQuery,
  query: string,
  { limit = DEFAULT_PAGE_SIZE, cursor }: PageInput,
): Promise<Page<DocumentListItem>> {
  const [startsInExactHits, beforeSequence] = decodePosition(cursor);
  const terms = parseQuery(query);
  if (terms.length === 0) return { items: [], nextCursor: null };

  const search = { documents, terms, beforeSequence, limit: limit + 1 };
  const expandTerm = createTermExpander(context);
  const hits = startsInExactHits ? await findExactHits(context, search, expandTerm) : [];
  if (hits.length < search.limit) {
    const remainder = {
      ...search,
      beforeSequence: startsInExactHits ? MAX_SEQUENCE : beforeSequence,
      limit: search.limit - hits.length,
    };
    hits.push(...(await findMisspeltHits(context, remainder, expandTerm)));
  }

  const lastHit = hits.length > limit ? hits[limit - 1] : undefined;
  return {
    items: await loadItems(context, hits.slice(0, limit)),
    nextCursor: lastHit ? encodeCursor([lastHit.isExact, lastHit.sequence]) : null,
  };
}
