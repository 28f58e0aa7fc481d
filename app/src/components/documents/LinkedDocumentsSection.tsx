import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useListDocumentsInfiniteQuery, useUpdateDocumentMutation } from '../../services/documents';
import { ActionMenu, Button, QueryFallback, RowGroup, Section, Text } from '../common';
import { DocumentPickerSheet } from './DocumentPickerSheet';
import { DocumentRow } from './DocumentRow';
import { UploadList } from './UploadList';
import { useUploadSheet } from './useUploadSheet';

function AddDocumentMenu({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const openUploadSheet = useUploadSheet({ linkedInvoiceId: invoiceId });
  const [updateDocument] = useUpdateDocumentMutation();
  const actions = [
    {
      label: t('documents.upload.action'),
      icon: CloudUpload,
      onPress: openUploadSheet,
      requiresServer: true,
    },
    {
      label: t('documents.pickFromDocuBox'),
      icon: Link,
      onPress: picker.open,
      requiresServer: true,
    },
  ];
  return (
    <>
      <ActionMenu icon={Plus} label={t('documents.add')} actions={actions} />
      {picker.isOpen && (
        <DocumentPickerSheet
          onSelect={({ id }) => void updateDocument({ id, linkedInvoiceId: invoiceId })}
          onClose={picker.close}
        />
      )}
    </>
  );
}

function LinkedDocuments({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListDocumentsInfiniteQuery({ invoiceId });
  const documents = query.currentData?.pages.flatMap(page => page.items);
  if (!documents) return <QueryFallback query={query} skeletonCardCount={1} />;
  if (documents.length === 0) return <Text color="secondary">{t('documents.empty.invoice')}</Text>;
  return (
    <RowGroup>
      {documents.map(document => (
        <DocumentRow
          key={document.id}
          document={document}
          onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
        />
      ))}
      {query.hasNextPage && (
        <Button label={t('common.loadMore')} variant="link" onPress={query.fetchNextPage} />
      )}
    </RowGroup>
  );
}

/** An invoice's issued PDFs and the documents linked to it. */
export function LinkedDocumentsSection({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const canLink = usePermission('documents.write');
  return (
    <Section
      title={t('documents.documents')}
      action={canLink && <AddDocumentMenu invoiceId={invoiceId} />}
    >
      <UploadList />
      <LinkedDocuments invoiceId={invoiceId} />
    </Section>
  );
}
