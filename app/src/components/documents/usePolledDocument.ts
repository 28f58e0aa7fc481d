import { skipToken } from '@reduxjs/toolkit/query';
import { useGetDocumentQuery } from '../../services/documents';
import { useReadingPoll } from './useReadingPoll';

/** The query for a document, which updates by itself until the reading has finished. */
export function usePolledDocument(documentId: string | null | undefined) {
  const query = useGetDocumentQuery(documentId ? { id: documentId } : skipToken);
  useReadingPoll(query.currentData?.ocrStatus === 'pending', query.refetch);
  return query;
}
