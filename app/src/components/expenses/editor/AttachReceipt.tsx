import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../device/device';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePermission } from '../../../hooks/usePermission';
import { Button, Row } from '../../common';
import { DocumentPickerSheet } from '../../documents/DocumentPickerSheet';
import { UploadList } from '../../documents/UploadList';
import { useDocumentUploads } from '../../documents/useDocumentUploads';
import { FileSourceSheet } from '../../files/FileSourceSheet';

export function AttachReceipt({ onAttach }: { onAttach: (documentId: string) => void }) {
  const { t } = useTranslation();
  const canUpload = usePermission('documents.write');
  const sourceSheet = useDisclosure();
  const documentPicker = useDisclosure();
  const { uploadFiles } = useDocumentUploads();

  async function uploadReceipt(files: LocalFile[]) {
    const [document] = await uploadFiles(files);
    if (document) onAttach(document.id);
  }

  return (
    <>
      <Row $justify="space-between" $gap={0} $wrap>
        {canUpload && (
          <Button
            label={t('expenses.editor.addReceipt')}
            icon={Camera}
            variant="link"
            isCompact
            requiresServer
            onPress={sourceSheet.open}
          />
        )}
        <Button
          label={t('expenses.editor.pickReceipt')}
          icon={FolderOpen}
          variant="link"
          isCompact
          onPress={documentPicker.open}
        />
      </Row>
      <UploadList onRetried={({ id }) => onAttach(id)} />
      {sourceSheet.isOpen && (
        <FileSourceSheet
          title={t('expenses.editor.addReceipt')}
          onPick={files => void uploadReceipt(files)}
          onClose={sourceSheet.close}
        />
      )}
      {documentPicker.isOpen && (
        <DocumentPickerSheet onSelect={({ id }) => onAttach(id)} onClose={documentPicker.close} />
      )}
    </>
  );
}
