import type { Input } from '@treuva/domain/contract/endpoints';
import { ApiError } from '@treuva/domain/errors/apiError';
import { canDeleteProposal, type Expense } from '@treuva/domain/expenses/expense';
import { resolveExpenseValues } from '@treuva/domain/expenses/values';
import { assertAccountsExist } from '../books/chart';
import { lockLedger, type LedgerContext } from '../books/ledger';
import type { WriteContext } from '../context';
import { refreshAwaitsBooking } from '../documents/vouchers';
import { assertNoDuplicate } from './duplicates';
import { getExpense, toValueColumns, updateExpenseRow } from './expenseRows';

async function getProposal(ledger: LedgerContext, id: string): Promise<Expense> {
  const expense = await getExpense(ledger, { id });
  if (expense.status !== 'proposed') throw new ApiError('expense_not_proposed');
  return expense;
}

async function validateProposal(ledger: LedgerContext, proposal: Expense, acceptDuplicate = false) {
  await assertAccountsExist(ledger, [proposal.account]);
  if (!acceptDuplicate) await assertNoDuplicate(ledger, proposal);
}

export async function insertProposal(
  ledger: LedgerContext,
  input: Input<'createExpense'>,
): Promise<Expense> {
  const { db, companyId, user, now, today } = ledger;
  const id = crypto.randomUUID();
  const columns = toValueColumns(resolveExpenseValues(input, today));
  await db
    .insertInto('expenses')
    .values({ ...columns, id, companyId, status: 'proposed', createdBy: user.id, createdAt: now })
    .execute();
  const proposal = await getExpense(ledger, { id });
  await validateProposal(ledger, proposal, input.acceptDuplicate);
  await refreshAwaitsBooking(ledger, proposal.documentId);
  return proposal;
}

export async function changeProposal(
  ledger: LedgerContext,
  input: Input<'updateExpense'>,
): Promise<Expense> {
  const previous = await getProposal(ledger, input.id);
  const values = resolveExpenseValues({ ...previous, ...input }, ledger.today);
  const proposal = await updateExpenseRow(ledger, input.id, toValueColumns(values));
  await validateProposal(ledger, proposal, input.acceptDuplicate);
  await refreshAwaitsBooking(ledger, previous.documentId);
  await refreshAwaitsBooking(ledger, proposal.documentId);
  return proposal;
}

export async function updateExpense(
  context: WriteContext,
  input: Input<'updateExpense'>,
): Promise<Expense> {
  return changeProposal(await lockLedger(context), input);
}

export async function deleteExpense(
  context: WriteContext,
  { id }: Input<'deleteExpense'>,
): Promise<void> {
  const ledger = await lockLedger(context);
  const proposal = await getProposal(ledger, id);
  if (!canDeleteProposal(proposal, ledger.role, ledger.user.id)) throw new ApiError('forbidden');
  await ledger.db
    .deleteFrom('expenses')
    .where(eb => eb.and({ companyId: ledger.companyId, id }))
    .execute();
  await refreshAwaitsBooking(ledger, proposal.documentId);
}
