import { getUnlockedDateOrToday, postEntry, reverseEntry } from './ledger';
import { findBankLine, releaseBankLine, type Expense, type Model } from './model';

export function payExpense(model: Model, expense: Expense, account: string, date: string) {
  expense.payment = postEntry(model, { 2000: expense.total, [account]: -expense.total }, date);
  expense.status = 'paid';
}

export function undoExpensePayment(model: Model, expense: Expense) {
  const { id, total, creditAccount, entries, payment } = expense;
  if (payment) {
    releaseBankLine(findBankLine(model, id), reverseEntry(model, payment));
  } else {
    const date = getUnlockedDateOrToday(model, entries[0].date);
    entries.push(postEntry(model, { [creditAccount]: total, 2000: -total }, date));
  }
  expense.payment = null;
  expense.status = 'unpaid';
}

export function reverseExpense(model: Model, expense: Expense) {
  if (expense.payment) undoExpensePayment(model, expense);
  for (const entry of expense.entries) reverseEntry(model, entry);
  expense.status = 'reversed';
}
