import { useGetExpenseSummaryQuery, useListExpensesInfiniteQuery } from '../../services/expenses';
import { NoResults, PagedList } from '../common';
import { ExpenseCard } from './ExpenseCard';
import type { ExpenseFilter } from './ExpenseFilterBar';
import { NoExpenses } from './NoExpenses';
import { PayablesCard } from './PayablesCard';

export function ExpenseList({
  status,
  account,
  period,
  q,
}: ExpenseFilter & { q: string | undefined }) {
  const { data: summary } = useGetExpenseSummaryQuery();
  const query = useListExpensesInfiniteQuery({ status, account, q, ...period });
  const isNarrowed = Boolean(q ?? account ?? period);
  const listsEveryBill = !isNarrowed && (!status || status === 'unpaid');
  return (
    <PagedList
      query={query}
      header={
        listsEveryBill && summary && summary.unpaidCount > 0 && <PayablesCard summary={summary} />
      }
      renderItem={expense => <ExpenseCard expense={expense} />}
      emptyState={isNarrowed || status ? <NoResults /> : <NoExpenses />}
    />
  );
}
