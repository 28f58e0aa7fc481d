import { getCorrectionDate } from '@treuva/domain/books/corrections';
import { createReversalPostings } from '@treuva/domain/books/journal';
import type { Input } from '@treuva/domain/contract/endpoints';
import { ApiError } from '@treuva/domain/errors/apiError';
import { isBooked, type Expense } from '@treuva/domain/expenses/expense';
import { planPaymentUndo } from '@treuva/domain/expenses/postings';
import { getDefaultDueDate } from '@treuva/domain/expenses/values';
import { recordActivity } from '../activity/recordActivity';
import { releaseBankLines } from '../bank/releaseLines';
import { findEffectiveRows } from '../books/effectiveRows';
import { lockLedger, postEntries, postEntry } from '../books/ledger';
import type { WriteContext } from '../context';
import { toEntrySource, getExpense, updateExpenseRow } from './expenseRows';

export async function undoExpensePayment(
  context: WriteContext,
  { id, reason }: Input<'undoExpensePayment'>,
): Promise<Expense> {
  const ledger = await lockLedger(context);
  const expense = await getExpense(ledger, { id });
  const rows = await findEffectiveRows(ledger, { sourceType: 'expense', sourceId: id });
  const { date, postings } = planPaymentUndo(expense, rows);
  await postEntry(ledger, {
    ...toEntrySource(expense, reason),
    date: getCorrectionDate(date, ledger.company.lockDate, ledger.today),
    postings,
  });
  const { supplier, total } = expense;
  await recordActivity(ledger, {
    type: 'payment_reversed',
    subject: supplier,
    amount: total,
    reason,
  });
  await releaseBankLines(ledger, id);
  return updateExpenseRow(ledger, id, {
    status: 'unpaid',
    paymentMethod: 'unpaid',
    paidDate: null,
    dueDate: expense.dueDate ?? getDefaultDueDate(expense.date),
  });
}

/** Reverses each row on its own date while that is open, so no period keeps a part of the expense. */
export async function reverseExpense(
  context: WriteContext,
  { id, reason }: Input<'reverseExpense'>,
): Promise<Expense> {
  const ledger = await lockLedger(context);
  const expense = await getExpense(ledger, { id });
  if (!isBooked(expense)) throw new ApiError('expense_not_booked');

  const rows = await findEffectiveRows(ledger, { sourceType: 'expense', sourceId: id });
  const reversals = [...new Set(rows.map(row => row.date))].map(date => ({
    ...toEntrySource(expense, reason),
    date: getCorrectionDate(date, ledger.company.lockDate, ledger.today),
    postings: createReversalPostings(rows.filter(row => row.date === date)),
  }));
  await postEntries(ledger, reversals);
  const { supplier, total } = expense;
  await recordActivity(ledger, {
    type: 'expense_reversed',
    subject: supplier,
    amount: total,
    reason,
  });
  await releaseBankLines(ledger, id);
  return updateExpenseRow(ledger, id, { status: 'reversed', reversalReason: reason });
}
