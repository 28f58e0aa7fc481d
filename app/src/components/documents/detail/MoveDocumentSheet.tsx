import type { Document } from '@treuva/domain/documents/document';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useUpdateDocumentMutation } from '../../../services/documents';
import { useCreateFolderMutation } from '../../../services/folders';
import { Button } from '../../common';
import { FolderNameSheet } from '../../folders/FolderNameSheet';
import { FolderPickerSheet } from '../../folders/FolderPickerSheet';

interface MoveDocumentSheetProps {
  document: Document;
  onClose: () => void;
}

/** Moves the document to an existing folder or to a new top-level one. */
export function MoveDocumentSheet({ document, onClose }: MoveDocumentSheetProps) {
  const { t } = useTranslation();
  const nameSheet = useDisclosure();
  const [createFolder] = useCreateFolderMutation();
  const [updateDocument] = useUpdateDocumentMutation();
  const createLabel = t('documents.folder.create');
  const moveDocument = (folderId: string | null) => updateDocument({ id: document.id, folderId });

  async function moveToNewFolder(name: string) {
    const folder = await createFolder({ name }).unwrap();
    await moveDocument(folder.id);
  }

  if (nameSheet.isOpen) {
    return <FolderNameSheet title={createLabel} onSave={moveToNewFolder} onClose={onClose} />;
  }
  return (
    <FolderPickerSheet
      title={t('documents.move')}
      rootLabel={t('documents.folder.none')}
      selectedId={document.folderId}
      footer={
        <Button
          label={createLabel}
          icon={FolderPlus}
          variant="secondary"
          onPress={nameSheet.open}
        />
      }
      onSelect={folderId => void moveDocument(folderId)}
      onClose={onClose}
    />
  );
}
