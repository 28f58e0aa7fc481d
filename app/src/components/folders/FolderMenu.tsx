import type { Folder } from '@treuva/domain/contract/folders';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteFolderMutation, useUpdateFolderMutation } from '../../services/folders';
import { ActionMenu, showSuccessToast } from '../common';
import { FolderNameSheet } from './FolderNameSheet';
import { FolderPickerSheet } from './FolderPickerSheet';

export function FolderMenu({ folder }: { folder: Folder }) {
  const { id } = folder;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('documents.write');
  const canDelete = usePermission('documents.delete');
  const nameSheet = useDisclosure();
  const moveSheet = useDisclosure();
  const [updateFolder] = useUpdateFolderMutation();
  const [deleteFolder] = useDeleteFolderMutation();

  // No confirmation: the server deletes only an empty folder, so nothing can be lost.
  async function handleDelete() {
    const { error } = await deleteFolder({ id });
    if (error) return;
    navigation.goBack();
    showSuccessToast(t('documents.folder.deleted'));
  }

  const actions = [
    canEdit && { label: t('documents.rename'), icon: Pencil, onPress: nameSheet.open },
    canEdit && { label: t('documents.move'), icon: FolderInput, onPress: moveSheet.open },
    canDelete && {
      label: t('documents.folder.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: handleDelete,
    },
  ];
  return (
    <>
      <ActionMenu actions={actions.map(action => action && { ...action, requiresServer: true })} />
      {nameSheet.isOpen && (
        <FolderNameSheet
          title={t('documents.rename')}
          initialName={folder.name}
          onSave={name => updateFolder({ id, name }).unwrap()}
          onClose={nameSheet.close}
        />
      )}
      {moveSheet.isOpen && (
        <FolderPickerSheet
          title={t('documents.move')}
          rootLabel={t('documents.folder.topLevel')}
          selectedId={folder.parentId}
          excludedId={id}
          onSelect={parentId => void updateFolder({ id, parentId })}
          onClose={moveSheet.close}
        />
      )}
    </>
  );
}
