import FileSearch from 'lucide-react-native/icons/file-search';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import { DocumentBrowser } from '../../components/documents/DocumentBrowser';
import { UploadButton } from '../../components/documents/UploadButton';
import { FolderTiles, type Tile } from '../../components/folders/FolderTiles';
import { NewFolderButton } from '../../components/folders/NewFolderButton';
import { useAppNavigation } from '../../navigation/routes';
import { useGetDocumentSummaryQuery } from '../../services/documents';

/** Tiles for the lists that fill themselves. An empty list has none. */
function useListTiles(): Tile[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { awaitingBookingCount = 0, issuedCount = 0 } =
    useGetDocumentSummaryQuery().currentData ?? {};
  const lists = [
    { id: 'awaitsBooking', icon: Receipt, tone: 'attention', documentCount: awaitingBookingCount },
    { id: 'issued', icon: Send, tone: 'good', documentCount: issuedCount },
  ] as const;
  return lists
    .filter(({ documentCount }) => documentCount > 0)
    .map(list => ({
      ...list,
      name: t(`documents.lists.${list.id}.title`),
      onPress: () => navigation.navigate('DocumentList', { filter: list.id }),
    }));
}

export function DocuBoxScreen() {
  const { t } = useTranslation();
  const listTiles = useListTiles();
  return (
    <DocumentBrowser
      title={t('common.tabs.DocuBox')}
      actions={
        <>
          <NewFolderButton parentId={null} />
          <UploadButton variant="icon" />
        </>
      }
      header={<FolderTiles parentId={null} leadingTiles={listTiles} />}
      emptyState={
        <EmptyState
          icon={FileSearch}
          title={t('documents.empty.noUploads')}
          message={t('documents.empty.docuBox')}
        >
          <UploadButton />
        </EmptyState>
      }
    />
  );
}
