import type { Input } from '@treuva/domain/contract/endpoints';
import type { RecentSupplier } from '@treuva/domain/contract/expenses';
import type { Page } from '@treuva/domain/contract/pagination';
import type { Expense } from '@treuva/domain/expenses/expense';
import { dateSchema, sequenceSchema } from '@treuva/domain/schemas/primitives';
import { normalizeSearchText, parseSearchTerms } from '@treuva/domain/searchText';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';
import { assertRecordExists } from '../db/queries';
import { selectExpenseRows, selectExpenses } from './expenseRows';

const MAX_SUPPLIER_COUNT = 20;
/** Bounds the rows that are grouped by supplier. */
const MAX_RECENT_EXPENSE_COUNT = 500;

const NEWEST_FIRST = {
  direction: 'desc',
  keys: [
    { column: 'date', property: 'date', schema: dateSchema },
    { column: 'sequence', property: 'sequence', schema: sequenceSchema },
  ],
} as const;

export async function listExpenses(
  context: CompanyContext,
  { limit, cursor, q = '', from, to, ...columnValues }: Input<'listExpenses'>,
): Promise<Page<Expense>> {
  if (columnValues.contactId) await assertRecordExists(context, 'contacts', columnValues.contactId);
  let query = selectExpenses(context)
    .select('sequence')
    .where(eb => eb.and(columnValues));
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  for (const term of parseSearchTerms(q)) {
    query = query.where(sql<boolean>`strpos(search_text, ${term}) > 0`);
  }
  const page = await fetchPage(query, NEWEST_FIRST, { limit, cursor });
  return { ...page, items: page.items.map(({ sequence, ...expense }) => expense) };
}

export async function listRecentSuppliers(
  context: CompanyContext,
  { q = '', contactId }: Input<'listRecentSuppliers'>,
): Promise<Page<RecentSupplier>> {
  if (contactId) await assertRecordExists(context, 'contacts', contactId);
  const key = normalizeSearchText(q);
  const expenses = await selectExpenseRows(context)
    .select(['supplierKey', 'supplier', 'contactId', 'account', 'paymentMethod'])
    .where('status', 'not in', ['proposed', 'reversed'])
    .where(
      sql<boolean>`(
        strpos(supplier_key, ${key}) > 0 or starts_with(${key}, supplier_key || ' ')
        or contact_id = ${contactId ?? null}
      )`,
    )
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .limit(MAX_RECENT_EXPENSE_COUNT)
    .execute();

  const latestByKey = new Map<string, RecentSupplier>();
  for (const { supplierKey, ...supplier } of expenses) {
    if (!latestByKey.has(supplierKey)) latestByKey.set(supplierKey, supplier);
  }
  return { items: [...latestByKey.values()].slice(0, MAX_SUPPLIER_COUNT), nextCursor: null };
}
