import { hasOwnPosting, type BankLine } from '@treuva/domain/bank/line';
import { getCorrectionDate } from '@treuva/domain/books/corrections';
import { createReversalPostings } from '@treuva/domain/books/journal';
import type { Input } from '@treuva/domain/contract/endpoints';
import { ApiError, createValidationError } from '@treuva/domain/errors/apiError';
import { findEffectiveRows } from '../books/effectiveRows';
import { lockLedger, postEntry, type LedgerContext } from '../books/ledger';
import type { WriteContext } from '../context';
import { reverseExpense, undoExpensePayment } from '../expenses/corrections';
import { reversePayment } from '../payments/reversePayment';
import { getLineRow } from './lineRows';
import { getBankLine } from './queries';
import { releaseBankLines, returnLineToReview } from './releaseLines';
import type { LineRow } from './tables';

interface Reversal {
  /** The `sourceId` of the rows to reverse. */
  id: string;
  reason: string;
}

async function reverseAccountPosting(ledger: LedgerContext, { id: sourceId, reason }: Reversal) {
  const { company, today } = ledger;
  const rows = await findEffectiveRows(ledger, { sourceType: 'bank', sourceId });
  await postEntry(ledger, {
    date: getCorrectionDate(rows[0]?.date ?? today, company.lockDate, today),
    sourceType: 'bank',
    sourceId,
    note: reason,
    postings: createReversalPostings(rows),
  });
  await releaseBankLines(ledger, sourceId);
}

/** Each of these use cases ends with releaseBankLines(). */
function reverseOwnPosting(
  ledger: LedgerContext,
  line: LineRow,
  reversal: Reversal,
): Promise<unknown> {
  const { invoiceId, resolution } = line;
  if (invoiceId)
    return reversePayment(ledger, { ...reversal, id: invoiceId, paymentId: reversal.id });
  if (resolution === 'expense_payment') return undoExpensePayment(ledger, reversal);
  if (resolution === 'expense') return reverseExpense(ledger, reversal);
  return reverseAccountPosting(ledger, reversal);
}

export async function reopenBankLine(
  context: WriteContext,
  { id, reason }: Input<'reopenBankLine'>,
): Promise<BankLine> {
  const ledger = await lockLedger(context);
  const line = await getLineRow(ledger, id);
  if (line.status === 'review') throw new ApiError('bank_line_not_resolved');

  if (line.sourceId && hasOwnPosting(line)) {
    if (!reason) throw createValidationError({ reason: 'required' });
    await reverseOwnPosting(ledger, line, { id: line.sourceId, reason });
  } else {
    await returnLineToReview(ledger, line);
  }
  return getBankLine(ledger, { id });
}
