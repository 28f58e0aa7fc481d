import { listRequiredParts, rankContacts } from '@treuva/domain/contacts/contactSearch';
import type { Contact } from '@treuva/domain/contract/contacts';
import { parseSearchTerms } from '@treuva/domain/searchText';
import { sql } from 'kysely';
import { escapeLikePattern } from '../db/likePattern';
import type { selectContacts } from './queries';

type ContactQuery = ReturnType<typeof selectContacts>;
type SearchColumn = 'sortName' | 'searchText';

/** Bounds the time that fuse.js spends on the request thread. */
const MAX_CANDIDATE_COUNT = 200;
const MAX_BIGRAM_COUNT = 24;

function listBigrams(term: string): string[] {
  return Array.from({ length: Math.max(1, term.length - 1) }, (_, index) =>
    term.slice(index, index + 2),
  );
}

function matchSubstring(column: SearchColumn, substring: string) {
  return sql<boolean>`(${sql.ref(column)} like ${`%${escapeLikePattern(substring)}%`})`;
}

function countSubstrings(column: SearchColumn, substrings: string[]) {
  const hits = substrings.map(substring => sql`${matchSubstring(column, substring)}::int`);
  return sql.join(hits, sql` + `);
}

/** Matches the contacts that contain at least one part of every term. */
function matchParts(partsByTerm: string[][]) {
  const conditions = partsByTerm.map(parts => {
    const tests = parts.map(part => matchSubstring('searchText', part));
    return sql`(${sql.join(tests, sql` or `)})`;
  });
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}

function matchExactly(terms: string[]) {
  return matchParts(terms.map(term => [term]));
}

/** Drops the contacts that rankContacts() could not return, which spares scoring them. */
function filterPossibleMatches(contacts: ContactQuery, terms: string[]): ContactQuery {
  const exactMatches = contacts.where(matchExactly(terms));
  const matchRequiredParts = (hasExactMatch: boolean) =>
    matchParts(terms.map(term => listRequiredParts(term, hasExactMatch)));
  return contacts.where(
    sql<boolean>`case when exists ${exactMatches}
      then ${matchRequiredParts(true)} else ${matchRequiredParts(false)} end`,
  );
}

/** A misspelt term still shares most bigrams with its match. Exact matches need no such score. */
function countSharedBigrams(terms: string[]) {
  const bigrams = [...new Set(terms.flatMap(listBigrams))].slice(0, MAX_BIGRAM_COUNT);
  return sql`case when not ${matchExactly(terms)}
    then ${countSubstrings('searchText', bigrams)} + ${countSubstrings('sortName', bigrams)} end`;
}

function findCandidates(contacts: ContactQuery, terms: string[]): Promise<Contact[]> {
  return filterPossibleMatches(contacts, terms)
    .orderBy(countSubstrings('searchText', terms), 'desc')
    .orderBy(countSubstrings('sortName', terms), 'desc')
    .orderBy(sql`starts_with(sort_name, ${terms.join(' ')})`, 'desc')
    .orderBy(countSharedBigrams(terms), 'desc')
    .orderBy('sortName')
    .orderBy('id')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
}

/** Returns those of `contacts` that match `query`, best first. */
export async function searchContacts(contacts: ContactQuery, query: string): Promise<Contact[]> {
  const terms = parseSearchTerms(query);
  return terms.length > 0 ? rankContacts(await findCandidates(contacts, terms), terms) : [];
}
