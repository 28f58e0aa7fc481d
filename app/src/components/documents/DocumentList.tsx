import type { DocumentListItem } from '@treuva/domain/documents/document';
import type { ReactElement, ReactNode } from 'react';
import { PagedList, Text } from '../common';
import { DocumentCard } from './DocumentCard';
import { usePolledDocumentList, type DocumentFilter } from './usePolledDocumentList';

interface DocumentListProps {
  filter: DocumentFilter;
  header: ReactNode;
  /** Shown below `header` unless the list is empty. */
  heading?: string;
  emptyState: ReactElement;
}

export function DocumentList({ filter, header, heading, emptyState }: DocumentListProps) {
  const query = usePolledDocumentList(filter);
  const isEmpty = query.currentData?.pages[0]?.items.length === 0;
  return (
    <PagedList
      query={query}
      renderItem={(document: DocumentListItem) => <DocumentCard document={document} />}
      header={
        <>
          {header}
          {heading !== undefined && !isEmpty && (
            <Text role="heading" variant="heading">
              {heading}
            </Text>
          )}
        </>
      }
      emptyState={emptyState}
    />
  );
}
