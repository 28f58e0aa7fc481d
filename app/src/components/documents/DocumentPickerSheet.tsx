import type { DocumentHeader } from '@treuva/domain/documents/document';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/useSearchText';
import { EmptyState, NoResults, PagedList, SearchBar, Sheet } from '../common';
import { DocumentRow } from './DocumentRow';
import { usePolledDocumentList } from './usePolledDocumentList';

interface DocumentPickerSheetProps {
  /** Called after `onClose`. */
  onSelect: (document: DocumentHeader) => void;
  onClose: () => void;
}

/** Picks one of the uploaded documents. */
export function DocumentPickerSheet({ onSelect, onClose }: DocumentPickerSheetProps) {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const query = usePolledDocumentList({ origin: 'upload', q });

  function renderDocument(document: DocumentHeader) {
    const selectDocument = () => {
      onClose();
      onSelect(document);
    };
    return <DocumentRow document={document} onPress={selectDocument} />;
  }

  const noDocuments = (
    <EmptyState
      icon={FileText}
      title={t('documents.empty.title')}
      message={t('documents.empty.picker')}
    />
  );
  return (
    <Sheet
      title={t('documents.pickFromDocuBox')}
      layout="list"
      toolbar={<SearchBar label={t('documents.search')} value={text} onChange={setText} />}
      onClose={onClose}
    >
      <PagedList
        query={query}
        separator="line"
        renderItem={renderDocument}
        emptyState={q ? <NoResults /> : noDocuments}
      />
    </Sheet>
  );
}
