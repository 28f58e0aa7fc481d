import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useGetExpenseSummaryQuery, useListExpensesInfiniteQuery } from '../../services/expenses';
import { EmptyState, NoResults, PagedList } from '../common';
import { ExpenseCard } from './ExpenseCard';
import type { ExpenseFilter } from './ExpenseFilterBar';
import { NoExpenses } from './NoExpenses';
import { PayablesCard } from './PayablesCard';

function NoUnpaidBills() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleCheck}
      tone="good"
      title={t('expenses.allPaid.title')}
      message={t('expenses.allPaid.message')}
    />
  );
}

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
  const unfilteredEmptyState = status === 'unpaid' ? <NoUnpaidBills /> : <NoExpenses />;
  return (
    <PagedList
      query={query}
      header={
        listsEveryBill && summary && summary.unpaidCount > 0 && <PayablesCard summary={summary} />
      }
      renderItem={expense => <ExpenseCard expense={expense} />}
      emptyState={listsEveryBill ? unfilteredEmptyState : <NoResults />}
    />
  );
}
