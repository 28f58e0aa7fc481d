import type { DocumentListItem } from '@treuva/domain/documents/document';
import type { ReactElement, ReactNode } from 'react';
import { PagedList } from '../common';
import { DocumentCard } from './DocumentCard';
import { usePolledDocumentList, type DocumentFilter } from './usePolledDocumentList';

interface DocumentListProps {
  filter: DocumentFilter;
  header?: ReactNode;
  emptyState: ReactElement;
}

export function DocumentList({ filter, ...listProps }: DocumentListProps) {
  const query = usePolledDocumentList(filter);
  return (
    <PagedList
      query={query}
      renderItem={(document: DocumentListItem) => <DocumentCard document={document} />}
      {...listProps}
    />
  );
}
