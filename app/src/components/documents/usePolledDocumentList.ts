import type { Input } from '@treuva/domain/contract/endpoints';
import {
  useGetDocumentSummaryQuery,
  useListDocumentsInfiniteQuery,
} from '../../services/documents';
import { useReadingPoll } from './useReadingPoll';

export type DocumentFilter = Omit<Input<'listDocuments'>, 'limit' | 'cursor'>;

const PAGE_SIZE = 25;

/** Polls while any document is being read, because its text may make it a hit of this search. */
export function usePolledDocumentList(filter: DocumentFilter) {
  const listQuery = useListDocumentsInfiniteQuery({ ...filter, limit: PAGE_SIZE });
  const summaryQuery = useGetDocumentSummaryQuery();
  const documents = listQuery.currentData?.pages.flatMap(page => page.items) ?? [];
  const isPending =
    Boolean(summaryQuery.currentData?.pendingCount) ||
    documents.some(({ ocrStatus }) => ocrStatus === 'pending');
  useReadingPoll(isPending, () => Promise.all([listQuery.refetch(), summaryQuery.refetch()]));
  return listQuery;
}
