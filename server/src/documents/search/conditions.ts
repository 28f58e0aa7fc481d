import type { QueryTerm, WordPattern } from '@treuva/domain/search/query';
import { sql } from 'kysely';

function toEntrySubstring({ text, position }: WordPattern): string {
  return { anywhere: text, start: ` ${text}`, whole: ` ${text} ` }[position];
}

function toLikePattern({ text, position }: WordPattern): string {
  return { anywhere: `%${text}%`, start: `${text}%`, whole: text }[position];
}

/** Tests a row of `search_entries` without an index. strpos() is several times faster than LIKE. */
export function buildTermCondition({ patterns }: QueryTerm) {
  const tests = patterns.map(
    pattern => sql`strpos(' ' || words || ' ', ${toEntrySubstring(pattern)}) > 0`,
  );
  return sql`(${sql.join(tests, sql` or `)})`;
}

export function buildAllTermsCondition(terms: QueryTerm[]) {
  return sql`(${sql.join(terms.map(buildTermCondition), sql` and `)})`;
}

/** Selects the company's dictionary words that match the term. */
export function buildExpansionQuery(companyId: string, { patterns }: QueryTerm) {
  const queries = patterns.map(
    pattern => sql`
      select word from search_words
      where company_id = ${companyId} and word like ${toLikePattern(pattern)}`,
  );
  return sql`(${sql.join(queries, sql` union all `)})`;
}
