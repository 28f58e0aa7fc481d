import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useCreateFolderMutation } from '../../services/folders';
import { IconButton } from '../common';
import { FolderNameSheet } from './FolderNameSheet';

/** Hidden for a role that cannot create folders. */
export function NewFolderButton({ parentId }: { parentId: string | null }) {
  const { t } = useTranslation();
  const canCreate = usePermission('documents.write');
  const sheet = useDisclosure();
  const [createFolder] = useCreateFolderMutation();
  if (!canCreate) return null;
  return (
    <>
      <IconButton
        icon={FolderPlus}
        label={t('documents.folder.create')}
        requiresServer
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <FolderNameSheet
          title={t('documents.folder.create')}
          onSave={name => createFolder({ name, parentId }).unwrap()}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
