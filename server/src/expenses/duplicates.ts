import type { CalendarDate } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { Expense } from '@treuva/domain/expenses/expense';
import { getDuplicateWindow, isSameSupplier } from '@treuva/domain/expenses/suppliers';
import { findEffectiveRows } from '../books/effectiveRows';
import type { CompanyContext } from '../context';
import { getDocument, selectDocuments } from '../documents/queries';
import { selectExpenseRows } from './expenseRows';

/** Returns the date of another proposal or an unreversed entry that uses the same file content. */
async function findDocumentUseDate(
  context: CompanyContext,
  documentId: string,
  expenseId: string,
): Promise<CalendarDate | undefined> {
  const { sha256 } = await getDocument(context, { id: documentId });
  const identicalIds = selectDocuments(context)
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select('documents.id')
    .where('files.companyId', '=', context.companyId)
    .where('files.sha256', '=', sha256);

  const vouchers = await context.db
    .selectFrom('vouchers')
    .select(['entryId', 'date'])
    .where('companyId', '=', context.companyId)
    .where('documentId', 'in', identicalIds)
    .execute();
  for (const { entryId, date } of vouchers) {
    if ((await findEffectiveRows(context, { entryId })).length > 0) return date;
  }
  const proposal = await selectExpenseRows(context)
    .select('date')
    .where('proposedDocumentId', 'in', identicalIds)
    .where('id', '!=', expenseId)
    .executeTakeFirst();
  return proposal?.date;
}

async function findSimilarExpense(context: CompanyContext, expense: Expense) {
  const { from, to } = getDuplicateWindow(expense.date);
  const candidates = await selectExpenseRows(context)
    .select(['id', 'date', 'supplier', 'contactId'])
    .where(eb => eb.between('date', from, to))
    .where('total', '=', expense.total)
    .where('status', '!=', 'reversed')
    .where('id', '!=', expense.id)
    .execute();
  return candidates.find(candidate => isSameSupplier(candidate, expense));
}

export async function assertNoDuplicate(context: CompanyContext, expense: Expense): Promise<void> {
  const { id, documentId } = expense;
  const useDate = documentId && (await findDocumentUseDate(context, documentId, id));
  if (useDate) throw new ApiError('document_already_booked', { date: useDate });

  const similarExpense = await findSimilarExpense(context, expense);
  if (similarExpense) {
    const { id: expenseId, date, supplier } = similarExpense;
    throw new ApiError('duplicate_expense', { expenseId, date, supplier });
  }
}
