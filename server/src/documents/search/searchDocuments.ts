import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@treuva/domain/contract/pagination';
import type { DocumentListItem } from '@treuva/domain/documents/document';
import { sequenceSchema } from '@treuva/domain/schemas/primitives';
import { listMisspellings, parseQuery, type QueryTerm } from '@treuva/domain/search/query';
import { listSearchableTexts } from '@treuva/domain/search/searchableText';
import { createSnippet } from '@treuva/domain/search/snippet';
import { sql } from 'kysely';
import { boolean } from 'yup';
import type { CompanyContext } from '../../context';
import { decodeCursor, encodeCursor } from '../../db/pagination';
import { selectDocuments, selectHeaders, type DocumentQuery } from '../queries';
import { findSequences, type SequenceSearch } from './findSequences';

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

/** Extends `term` by those of its misspellings that occur in the company's documents. */
async function addMisspellings(context: CompanyContext, term: QueryTerm): Promise<QueryTerm> {
  const rows = await context.db
    .selectFrom('searchWords')
    .select('word')
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`word = any(${listMisspellings(term)})`)
    .execute();
  const patterns = rows.map(({ word }) => ({ text: word, position: 'whole' as const }));
  return { ...term, patterns: [...term.patterns, ...patterns] };
}

async function findExactHits(context: CompanyContext, search: SequenceSearch): Promise<Hit[]> {
  const sequences = await findSequences(context, search);
  return sequences.map(sequence => ({ sequence, isExact: true, terms: search.terms }));
}

async function findMisspeltHits(context: CompanyContext, search: SequenceSearch): Promise<Hit[]> {
  const terms: QueryTerm[] = [];
  for (const term of search.terms) terms.push(await addMisspellings(context, term));
  const patterns = terms.flatMap(term => term.patterns);
  if (!patterns.some(({ position }) => position === 'whole')) return [];

  const sequences = await findSequences(context, { ...search, terms, excludedTerms: search.terms });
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
  const hits = startsInExactHits ? await findExactHits(context, search) : [];
  if (hits.length < search.limit) {
    const misspeltHits = await findMisspeltHits(context, {
      ...search,
      beforeSequence: startsInExactHits ? MAX_SEQUENCE : beforeSequence,
      limit: search.limit - hits.length,
    });
    hits.push(...misspeltHits);
  }

  const lastHit = hits.length > limit ? hits[limit - 1] : undefined;
  return {
    items: await loadItems(context, hits.slice(0, limit)),
    nextCursor: lastHit ? encodeCursor([lastHit.isExact, lastHit.sequence]) : null,
  };
}
