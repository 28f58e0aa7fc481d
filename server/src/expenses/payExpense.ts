import type { Input } from '@treuva/domain/contract/endpoints';
import type { Expense } from '@treuva/domain/expenses/expense';
import { createPaymentPostings } from '@treuva/domain/expenses/postings';
import { recordActivity } from '../activity/recordActivity';
import { lockLedger, postEntry } from '../books/ledger';
import type { WriteContext } from '../context';
import { toEntrySource, getExpense, updateExpenseRow } from './expenseRows';

export async function payExpense(
  context: WriteContext,
  { id, date = context.today, paymentMethod = 'bank' }: Input<'payExpense'>,
): Promise<Expense> {
  const ledger = await lockLedger(context);
  const expense = await getExpense(ledger, { id });
  const { supplier, total, description } = expense;
  const postings = createPaymentPostings(expense, { date, paymentMethod }, ledger);
  await postEntry(ledger, { ...toEntrySource(expense, description), date, postings });
  await recordActivity(ledger, { type: 'expense_paid', subject: supplier, amount: total, date });
  return updateExpenseRow(ledger, id, { status: 'paid', paymentMethod, paidDate: date });
}
