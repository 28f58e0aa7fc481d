import type { CalendarDate } from '../dates';
import { ApiError } from '../errors/apiError';
import { isExpenseAccount, isIncomeStatementAccount, isRevenueAccount } from './accounts';
import { getInputVatAccount } from './inputVat';
import { isPeriodOpen, type JournalRow } from './journal';
import { listRowAccounts } from './manualEntries';
import type { Posting } from './postings';

interface AccountMove {
  fromAccount: string;
  toAccount: string;
}

/** A correction keeps the entry's date while that is open, and is dated today otherwise. */
export function getCorrectionDate(
  entryDate: CalendarDate,
  lockDate: CalendarDate | null,
  today: CalendarDate,
): CalendarDate {
  return isPeriodOpen(lockDate, entryDate) ? entryDate : today;
}

/**
 * Returns the accounts on which an automatic entry can be corrected. Its balance-sheet side belongs
 * to its source. Manual entries and opening balances are replaced as a whole instead.
 */
export function listMovableAccounts(effectiveRows: readonly JournalRow[]): string[] {
  const automaticRows = effectiveRows.filter(
    ({ sourceType, kind }) => sourceType !== 'manual' && kind !== 'opening',
  );
  return [...new Set(listRowAccounts(automaticRows).filter(isIncomeStatementAccount))];
}

/** Revenue stays revenue and an expense stays an expense, so that the row's VAT remains right. */
export function canMoveAccount({ fromAccount, toAccount }: AccountMove): boolean {
  const isSameType = isRevenueAccount(fromAccount) ? isRevenueAccount : isExpenseAccount;
  return toAccount !== fromAccount && isSameType(toAccount);
}

function usesAccount(row: Posting, account: string): boolean {
  return row.debitAccount === account || row.creditAccount === account;
}

function replaceAccount(row: Posting, { fromAccount, toAccount }: AccountMove): Posting {
  const { kind, debitAccount, creditAccount, amount, vatRate, vatAmount } = row;
  return {
    kind,
    debitAccount: debitAccount === fromAccount ? toAccount : debitAccount,
    creditAccount: creditAccount === fromAccount ? toAccount : creditAccount,
    amount,
    vatRate,
    vatAmount,
  };
}

/**
 * Returns the rows to reverse and the postings that replace them. `entryRows` and `sourceRows` are
 * the effective rows of the entry and of its source. Input VAT follows a cost between 1170 and 1171.
 */
export function planAccountMove(
  entryRows: readonly JournalRow[],
  sourceRows: readonly JournalRow[],
  move: AccountMove,
): { reversedRows: JournalRow[]; postings: Posting[] } {
  if (!listMovableAccounts(entryRows).includes(move.fromAccount)) {
    throw new ApiError('entry_not_correctable');
  }
  if (!canMoveAccount(move)) throw new ApiError('account_class_mismatch');

  const netRows = entryRows.filter(row => usesAccount(row, move.fromAccount));
  const vatMove = {
    fromAccount: getInputVatAccount(move.fromAccount),
    toAccount: getInputVatAccount(move.toAccount),
  };
  const vatRows =
    vatMove.fromAccount === vatMove.toAccount
      ? []
      : sourceRows.filter(row => row.kind === 'input_vat' && usesAccount(row, vatMove.fromAccount));
  return {
    reversedRows: [...netRows, ...vatRows],
    postings: [
      ...netRows.map(row => replaceAccount(row, move)),
      ...vatRows.map(row => replaceAccount(row, vatMove)),
    ],
  };
}
