import { listMisspellings, type QueryTerm, type WordPattern } from '@treuva/domain/search/query';
import { sql } from 'kysely';
import type { CompanyContext } from '../../context';

/** A GIN scan slows down with each alternative word, so longer lists are split or left out. */
export const MAX_WORDS_PER_PROBE = 200;

function toLikePattern({ text, position }: WordPattern): string {
  return { anywhere: `%${text}%`, start: `${text}%`, whole: text }[position];
}

/** Selects the company's dictionary words that match one of `patterns`. */
export function selectMatchingWords(companyId: string, patterns: WordPattern[]) {
  const queries = patterns.map(
    pattern => sql`
      select word from search_words
      where company_id = ${companyId} and word like ${toLikePattern(pattern)}`,
  );
  return sql`(${sql.join(queries, sql` union all `)})`;
}

/** The materialized CTE hides the limit, for which the planner would give up the trigram index. */
async function listMatchingWords({ db, companyId }: CompanyContext, pattern: WordPattern) {
  const { rows } = await sql<{ word: string }>`
    with matches as materialized ${selectMatchingWords(companyId, [pattern])}
    select word from matches limit ${MAX_WORDS_PER_PROBE + 1}
  `.execute(db);
  return rows.map(({ word }) => word);
}

/** Resolves to the words that match `term`, or to null if they are too many for one probe. */
export type TermExpander = (term: QueryTerm) => Promise<string[] | null>;

/** The expander looks each pattern up once, for both the exact and the misspelt hits. */
export function createTermExpander(context: CompanyContext): TermExpander {
  const wordsByPattern = new Map<WordPattern, string[]>();

  async function expandPattern(pattern: WordPattern): Promise<string[]> {
    if (pattern.position === 'whole') return [pattern.text];
    const words = wordsByPattern.get(pattern) ?? (await listMatchingWords(context, pattern));
    wordsByPattern.set(pattern, words);
    return words;
  }

  return async ({ patterns }) => {
    const words: string[] = [];
    for (const pattern of patterns) {
      words.push(...(await expandPattern(pattern)));
      if (words.length > MAX_WORDS_PER_PROBE) return null;
    }
    return words;
  };
}

/** Extends `term` by those of its misspellings that occur in the company's documents. */
export async function addMisspellings(
  { db, companyId }: CompanyContext,
  term: QueryTerm,
): Promise<QueryTerm> {
  const misspellings = listMisspellings(term);
  if (misspellings.length === 0) return term;
  const rows = await db
    .selectFrom('searchWords')
    .select('word')
    .where('companyId', '=', companyId)
    // The subquery spares the planner an estimate for each of several hundred words.
    .where(sql<boolean>`word = any(array(select unnest(${misspellings}::text[])))`)
    .execute();
  const patterns = rows.map(({ word }) => ({ text: word, position: 'whole' as const }));
  return { ...term, patterns: [...term.patterns, ...patterns] };
}
