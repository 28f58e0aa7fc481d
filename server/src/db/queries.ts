import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { CompanyContext } from '../context';
import type { Database } from './schema';

/** Addresses one record of one company. */
export interface RecordKey {
  companyId: string;
  id: string;
}

/** Throws `not_found` if there is no row. */
export function getFirstRow<Row>([row]: Row[]): Row {
  if (!row) throw createNotFoundError();
  return row;
}

export async function countRows<Table extends keyof Database>(
  query: SelectQueryBuilder<Database, Table, object>,
): Promise<number> {
  const { rowCount } = await query
    .select(sql`count(*)`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Throws `not_found` if `id` is unknown or another company's. */
export async function assertRecordExists(
  { db, companyId }: CompanyContext,
  table: 'contacts' | 'folders' | 'invoices' | 'items',
  id: string,
): Promise<void> {
  await db
    .selectFrom(table)
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}
