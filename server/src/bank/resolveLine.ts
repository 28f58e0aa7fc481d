import { getAccountPair, type BankLine } from '@treuva/domain/bank/line';
import type { Direction } from '@treuva/domain/bank/statement';
import { getFirstOpenDate } from '@treuva/domain/books/journal';
import type { Input } from '@treuva/domain/contract/endpoints';
import { ApiError } from '@treuva/domain/errors/apiError';
import { HOME_CURRENCY } from '@treuva/domain/money';
import { getJournalEntry } from '../books/journalQueries';
import { lockLedger, postEntry, type LedgerContext } from '../books/ledger';
import { buildManualEntry } from '../books/manualEntries';
import type { WriteContext } from '../context';
import { createExpense } from '../expenses/bookExpense';
import { getExpense } from '../expenses/expenseRows';
import { payExpense } from '../expenses/payExpense';
import { recordPayments } from '../payments/recordPayments';
import { findMatchableRows } from './bookedSources';
import { getLineRow, updateLineRows } from './lineRows';
import { toPaymentRequest } from './payInvoices';
import { getBankLine } from './queries';
import type { LineRow } from './tables';

async function lockLineInReview(context: WriteContext, id: string) {
  const ledger = await lockLedger(context);
  const line = await getLineRow(ledger, id);
  if (line.status !== 'review') throw new ApiError('bank_line_resolved');
  return { ledger, line };
}

function assertHomeCurrency({ currency }: LineRow): void {
  if (currency !== HOME_CURRENCY) throw new ApiError('bank_line_foreign_currency', { currency });
}

/** The returned line's `postingDate` is in an open period. */
async function lockLineForPosting(
  context: WriteContext,
  id: string,
  expectedDirection?: Direction,
) {
  const { ledger, line } = await lockLineInReview(context, id);
  const postingDate = getFirstOpenDate(line.postingDate, ledger.company.lockDate);
  assertHomeCurrency(line);
  if (expectedDirection && line.direction !== expectedDirection)
    throw new ApiError('bank_line_mismatch');
  if (postingDate > ledger.today) throw new ApiError('bank_line_in_future', { date: postingDate });
  return { ledger, line: { ...line, postingDate } };
}

async function markLineBooked(ledger: LedgerContext, line: LineRow, columns: Partial<LineRow>) {
  await updateLineRows(ledger, [line], { ...columns, status: 'booked' });
  return getBankLine(ledger, line);
}

export async function assignBankLine(
  context: WriteContext,
  { id, invoiceId, acceptOverpayment }: Input<'assignBankLine'>,
): Promise<BankLine> {
  const { ledger, line } = await lockLineForPosting(context, id, 'credit');
  const request = { ...toPaymentRequest(line, invoiceId), acceptOverpayment };
  const [payment] = await recordPayments(ledger, [request]);
  const sourceId = payment?.id;
  return markLineBooked(ledger, line, { resolution: 'invoice_payment', sourceId, invoiceId });
}

export async function matchBankLine(
  context: WriteContext,
  { id, entryId }: Input<'matchBankLine'>,
): Promise<BankLine> {
  const { ledger, line } = await lockLineInReview(context, id);
  assertHomeCurrency(line);
  const entry = await getJournalEntry(ledger, { id: entryId });
  const { sourceId, invoiceId } = entry.rows[0];
  const matchableRows = await findMatchableRows(ledger, line, [sourceId]);
  if (matchableRows.length === 0) throw new ApiError('bank_line_mismatch');
  return markLineBooked(ledger, line, { resolution: 'match', sourceId, invoiceId });
}

export async function payExpenseWithBankLine(
  context: WriteContext,
  { id, expenseId }: Input<'payExpenseWithBankLine'>,
): Promise<BankLine> {
  const { ledger, line } = await lockLineForPosting(context, id, 'debit');
  const { total } = await getExpense(ledger, { id: expenseId });
  if (total !== line.amount) throw new ApiError('bank_line_mismatch');
  await payExpense(ledger, { id: expenseId, date: line.postingDate, paymentMethod: 'bank' });
  return markLineBooked(ledger, line, { resolution: 'expense_payment', sourceId: expenseId });
}

export async function bookBankLineAsExpense(
  context: WriteContext,
  { id, vatRate, ...values }: Input<'bookBankLineAsExpense'>,
): Promise<BankLine> {
  const { ledger, line } = await lockLineForPosting(context, id, 'debit');
  const expense = await createExpense(ledger, {
    ...values,
    date: line.postingDate,
    amounts: [{ gross: line.amount, vatRate }],
    paymentMethod: 'bank',
  });
  return markLineBooked(ledger, line, { resolution: 'expense', sourceId: expense.id });
}

export async function bookBankLineToAccount(
  context: WriteContext,
  { id, account, vatRate, note }: Input<'bookBankLineToAccount'>,
): Promise<BankLine> {
  const { ledger, line } = await lockLineForPosting(context, id);
  const content = await buildManualEntry(ledger, {
    date: line.postingDate,
    note: note ?? line.counterparty ?? line.text,
    rows: [{ ...getAccountPair(line.direction, account), amount: line.amount, vatRate }],
  });
  await postEntry(ledger, { ...content, sourceType: 'bank', sourceId: id });
  return markLineBooked(ledger, line, { resolution: 'account', sourceId: id });
}

export async function setBankLineAside(
  context: WriteContext,
  { id }: Input<'setBankLineAside'>,
): Promise<BankLine> {
  const { ledger, line } = await lockLineInReview(context, id);
  await updateLineRows(ledger, [line], { status: 'set_aside' });
  return getBankLine(ledger, line);
}
