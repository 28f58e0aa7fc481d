import type { DocumentListItem } from '@treuva/domain/documents/document';
import type { Expense } from '@treuva/domain/expenses/expense';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useListExpensesInfiniteQuery } from '../../services/expenses';
import { EmptyState, NoResults, PagedList, type ListQueryResult } from '../common';
import { DocumentCard } from '../documents/DocumentCard';
import { usePolledDocumentList } from '../documents/usePolledDocumentList';
import { ExpenseCard } from './ExpenseCard';

/** Pages through the proposals, then through the documents that await booking. */
function useToBookQuery(q: string | undefined): ListQueryResult<Expense | DocumentListItem> {
  const proposals = useListExpensesInfiniteQuery({ status: 'proposed', q });
  const documents = usePolledDocumentList({ awaitsBooking: true, q });
  const proposalPages = proposals.currentData?.pages;
  const documentPages = proposals.hasNextPage ? [] : documents.currentData?.pages;
  const { hasNextPage, fetchNextPage } = proposals.hasNextPage ? proposals : documents;
  return {
    currentData: proposalPages && documentPages && { pages: [...proposalPages, ...documentPages] },
    error: proposals.error ?? documents.error,
    isFetching: proposals.isFetching || documents.isFetching,
    refetch: () => Promise.all([proposals.refetch(), documents.refetch()]),
    hasNextPage,
    fetchNextPage,
  };
}

export function ToBookList({ q }: { q: string | undefined }) {
  const { t } = useTranslation();
  const query = useToBookQuery(q);
  const allBooked = (
    <EmptyState
      icon={CircleCheck}
      tone="good"
      title={t('expenses.allBooked.title')}
      message={t('expenses.allBooked.message')}
    />
  );
  return (
    <PagedList
      query={query}
      renderItem={item =>
        'fileId' in item ? <DocumentCard document={item} /> : <ExpenseCard expense={item} />
      }
      emptyState={q ? <NoResults /> : allBooked}
    />
  );
}
