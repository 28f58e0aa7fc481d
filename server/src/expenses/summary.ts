import type { ExpenseSummary } from '@treuva/domain/contract/expenses';
import type { Money } from '@treuva/domain/money';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { countRows } from '../db/queries';
import { selectExpenseRows } from './expenseRows';

/** A proposal's document does not await booking, so the two counts can be added. */
export function countProposedExpenses(context: CompanyContext): Promise<number> {
  return countRows(selectExpenseRows(context).where('status', '=', 'proposed'));
}

export async function getExpenseSummary(context: CompanyContext): Promise<ExpenseSummary> {
  const payables = await selectExpenseRows(context)
    .select([
      sql<number>`count(*)`.as('unpaidCount'),
      sql<Money>`coalesce(sum(total), 0.00)`.as('unpaidTotal'),
      sql<Money>`coalesce(sum(total) filter (where due_date < ${context.today}), 0.00)`.as(
        'overdueTotal',
      ),
    ])
    .where('status', '=', 'unpaid')
    .executeTakeFirstOrThrow();
  return { ...payables, proposedCount: await countProposedExpenses(context) };
}
