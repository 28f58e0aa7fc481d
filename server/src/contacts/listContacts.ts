import { rankContacts } from '@treuva/domain/contacts/contactSearch';
import { listMatchingTypes } from '@treuva/domain/contacts/contactValues';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Page } from '@treuva/domain/contract/pagination';
import { uuidSchema } from '@treuva/domain/schemas/primitives';
import { createTextSchema } from '@treuva/domain/schemas/text';
import { parseSearchTerms } from '@treuva/domain/searchText';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { fetchPage, slicePage } from '../db/pagination';
import { selectContacts } from './queries';

type ContactQuery = ReturnType<typeof selectContacts>;

/** Bounds the time that fuse.js spends on the request thread. */
const MAX_CANDIDATE_COUNT = 200;
const MAX_BIGRAM_COUNT = 24;

const BY_NAME = {
  direction: 'asc',
  keys: [
    { column: 'sortName', property: 'sortName', schema: createTextSchema(400) },
    { column: 'id', property: 'id', schema: uuidSchema },
  ],
} as const;

function listBigrams(term: string): string[] {
  return Array.from({ length: Math.max(1, term.length - 1) }, (_, index) =>
    term.slice(index, index + 2),
  );
}

function countSubstrings(column: 'sortName' | 'searchText', substrings: string[]) {
  const hits = substrings.map(text => sql`(strpos(${sql.ref(column)}, ${text}) > 0)::int`);
  return sql.join(hits, sql` + `);
}

/** Scores every contact in PostgreSQL. A misspelt term still shares most bigrams with its match. */
function findCandidates(query: ContactQuery, terms: string[]): Promise<Contact[]> {
  const bigrams = [...new Set(terms.flatMap(listBigrams))].slice(0, MAX_BIGRAM_COUNT);
  return query
    .orderBy(countSubstrings('searchText', terms), 'desc')
    .orderBy(countSubstrings('sortName', terms), 'desc')
    .orderBy(sql`starts_with(sort_name, ${terms.join(' ')})`, 'desc')
    .orderBy(
      sql`${countSubstrings('searchText', bigrams)} + ${countSubstrings('sortName', bigrams)}`,
      'desc',
    )
    .orderBy('sortName')
    .orderBy('id')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
}

export async function listContacts(
  context: CompanyContext,
  input: Input<'listContacts'>,
): Promise<Page<Contact>> {
  let query = selectContacts(context).where('archived', '=', input.archived ?? false);
  if (input.type) query = query.where('type', 'in', listMatchingTypes(input.type));

  if (input.q) {
    const terms = parseSearchTerms(input.q);
    const candidates = terms.length > 0 ? await findCandidates(query, terms) : [];
    return slicePage(rankContacts(candidates, terms), input);
  }
  const page = await fetchPage(query.select('sortName'), BY_NAME, input);
  return { ...page, items: page.items.map(({ sortName, ...contact }) => contact) };
}
