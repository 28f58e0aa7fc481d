import type { ParsedRow } from '@treuva/domain/contactImport/parseRows';
import { sql } from 'kysely';
import { selectContacts } from '../contacts/queries';
import type { CompanyContext } from '../context';

/** A prepared statement hashes a subquery, but would search `= any($1)` linearly for each row. */
function matchIdentifier(field: 'email' | 'uid', parsedRows: ParsedRow[]) {
  const identifiers = parsedRows.flatMap(({ contact }) => contact?.[field] ?? []);
  return sql<boolean>`${sql.ref(field)} in (select unnest(${identifiers}::text[]))`;
}

/** Of several contacts with one identifier, a row matches the oldest that is not archived. */
export function selectDuplicatedContacts(context: CompanyContext, parsedRows: ParsedRow[]) {
  return selectContacts(context)
    .where(({ or }) =>
      or([matchIdentifier('email', parsedRows), matchIdentifier('uid', parsedRows)]),
    )
    .orderBy('archived')
    .orderBy('createdAt')
    .orderBy('id');
}

/** One JSON value is parsed several times faster than thousands of rows. */
export async function listContactNames({ db, companyId }: CompanyContext): Promise<string[]> {
  const { names } = await db
    .selectFrom('contacts')
    .select(sql<string[] | null>`json_agg(name order by archived, created_at)`.as('names'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return names ?? [];
}
