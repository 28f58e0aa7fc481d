import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/useSearchText';
import { NoResults, Screen, SearchBar } from '../common';
import { DocumentFilterBar } from './DocumentFilterBar';
import { DocumentList } from './DocumentList';
import { UploadList } from './UploadList';
import type { DocumentFilter } from './usePolledDocumentList';

interface DocumentBrowserProps {
  title: string;
  actions?: ReactNode;
  /** Without it, the screen searches all documents and otherwise lists only the uploaded ones. */
  scope?: DocumentFilter;
  /** Shown above the documents while nothing is searched or filtered. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A screen of documents with search and filters. */
export function DocumentBrowser({
  title,
  actions,
  scope,
  header,
  emptyState,
}: DocumentBrowserProps) {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const [filter, setFilter] = useState<DocumentFilter>({});
  const isSearching = Boolean(q) || Object.values(filter).some(Boolean);

  const toolbar = (
    <>
      <SearchBar label={t('documents.search')} value={text} onChange={setText} />
      <DocumentFilterBar
        filter={filter}
        onChange={setFilter}
        offersFolder={!scope?.folderId}
        offersUploadsOnly={!scope && Boolean(q ?? filter.origin)}
      />
    </>
  );
  return (
    <Screen title={title} actions={actions} layout="list" toolbar={toolbar}>
      <DocumentList
        filter={isSearching ? { ...filter, ...scope, q } : (scope ?? { origin: 'upload' })}
        header={
          <>
            <UploadList />
            {!isSearching && header}
          </>
        }
        heading={scope || isSearching ? undefined : t('documents.recent')}
        emptyState={isSearching ? <NoResults /> : emptyState}
      />
    </Screen>
  );
}
