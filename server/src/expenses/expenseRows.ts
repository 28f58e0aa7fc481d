import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { Expense, ExpenseValues } from '@treuva/domain/expenses/expense';
import { sumGross } from '@treuva/domain/expenses/values';
import { normalizeSearchText } from '@treuva/domain/searchText';
import { sql, type Updateable } from 'kysely';
import type { LedgerContext, NewEntry } from '../books/ledger';
import type { CompanyContext } from '../context';
import type { ExpenseTables } from './tables';

const EXPENSE_COLUMNS = [
  'id',
  'companyId',
  'status',
  'date',
  'supplier',
  'contactId',
  'description',
  'account',
  'amounts',
  'total',
  'inputVat',
  'currency',
  'foreignTotal',
  'paymentMethod',
  'dueDate',
  'paidDate',
  'reference',
  'entryId',
  'reversalReason',
  'createdBy',
  'createdAt',
  sql<string>`(select display_name from users where id = expenses.created_by)`.as('createdByName'),
  sql<string | null>`coalesce(proposed_document_id, (
    select document_id from vouchers
    where entry_id = expenses.entry_id and company_id = expenses.company_id
    order by (select sequence from documents where id = document_id)
    limit 1
  ))`.as('documentId'),
] as const;

export function selectExpenseRows({ db, companyId }: CompanyContext) {
  return db.selectFrom('expenses').where('companyId', '=', companyId);
}

export function selectExpenses(context: CompanyContext) {
  return selectExpenseRows(context).select(EXPENSE_COLUMNS);
}

export function getExpense(context: CompanyContext, { id }: { id: string }): Promise<Expense> {
  return selectExpenses(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

export function toValueColumns({ amounts, documentId, ...values }: ExpenseValues) {
  const total = sumGross(amounts);
  return {
    ...values,
    amounts: JSON.stringify(amounts),
    total,
    proposedDocumentId: documentId,
    supplierKey: normalizeSearchText(values.supplier),
    searchText: normalizeSearchText([values.supplier, values.description, total].join(' ')),
  };
}

/** Takes a LedgerContext because the company's lock serializes every change to an expense. */
export async function updateExpenseRow(
  ledger: LedgerContext,
  id: string,
  columns: Updateable<ExpenseTables['expenses']>,
): Promise<Expense> {
  await ledger.db
    .updateTable('expenses')
    .set(columns)
    .where(eb => eb.and({ companyId: ledger.companyId, id }))
    .execute();
  return getExpense(ledger, { id });
}

/** The fields that every journal entry of an expense shares. */
export function toEntrySource(
  { id, supplier }: Pick<Expense, 'id' | 'supplier'>,
  detail: string | null,
): Pick<NewEntry, 'sourceType' | 'sourceId' | 'note'> {
  return {
    sourceType: 'expense',
    sourceId: id,
    note: detail ? `${supplier} · ${detail}` : supplier,
  };
}
