import { getCorrectionDate } from '@treuva/domain/books/corrections';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Expense } from '@treuva/domain/expenses/expense';
import { calculateInputVat, createExpensePostings } from '@treuva/domain/expenses/postings';
import { hasPermission } from '@treuva/domain/roles';
import { recordActivity } from '../activity/recordActivity';
import { lockLedger, type LedgerContext } from '../books/ledger';
import { postAndReadEntry } from '../books/manualEntries';
import type { WriteContext } from '../context';
import { attachVoucher } from '../documents/vouchers';
import { toEntrySource, updateExpenseRow } from './expenseRows';
import { changeProposal, insertProposal } from './proposals';

async function postProposal(
  ledger: LedgerContext,
  proposal: Expense,
  { acceptLatePosting }: Pick<Input<'bookExpense'>, 'acceptLatePosting'>,
): Promise<Expense> {
  const { company, today } = ledger;
  const { id, supplier, total, documentId } = proposal;
  const date = acceptLatePosting
    ? getCorrectionDate(proposal.date, company.lockDate, today)
    : proposal.date;
  const postings = createExpensePostings(proposal, company);
  const { id: entryId } = await postAndReadEntry(ledger, [
    { ...toEntrySource(proposal, proposal.description), date, postings },
  ]);
  if (documentId) await attachVoucher(ledger, { documentId, entryId, date });
  await recordActivity(ledger, { type: 'expense_booked', subject: supplier, amount: total, date });

  const isPaid = proposal.paymentMethod !== 'unpaid';
  return updateExpenseRow(ledger, id, {
    status: isPaid ? 'paid' : 'unpaid',
    paidDate: isPaid ? proposal.date : null,
    inputVat: calculateInputVat(proposal, company),
    entryId,
    proposedDocumentId: null,
  });
}

export async function createExpense(
  context: WriteContext,
  input: Input<'createExpense'>,
): Promise<Expense> {
  const ledger = await lockLedger(context);
  const proposal = await insertProposal(ledger, input);
  return hasPermission(ledger.role, 'books.write')
    ? postProposal(ledger, proposal, input)
    : proposal;
}

export async function bookExpense(
  context: WriteContext,
  input: Input<'bookExpense'>,
): Promise<Expense> {
  const ledger = await lockLedger(context);
  return postProposal(ledger, await changeProposal(ledger, input), input);
}
