import type { Item } from '@treuva/domain/contract/items';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteItemMutation, useUpdateItemMutation } from '../../services/items';
import { ActionMenu, IconButton, useConfirm } from '../common';

export function ItemActions({ item }: { item: Item }) {
  const { id, name, archived } = item;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const canEdit = usePermission('items.write');
  const canDelete = usePermission('items.delete');
  const [updateItem] = useUpdateItemMutation();
  const [deleteItem] = useDeleteItemMutation();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('items.delete.title'),
      message: t('items.delete.message', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && !(await deleteItem({ id })).error) navigation.goBack();
  }

  const menuActions = [
    {
      label: archived ? t('items.restore') : t('items.archive'),
      description: archived ? undefined : t('items.archiveHint'),
      icon: archived ? ArchiveRestore : Archive,
      requiresServer: true,
      onPress: () => updateItem({ id, archived: !archived }),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      requiresServer: true,
      onPress: confirmAndDelete,
    },
  ];
  return (
    <>
      {canEdit && (
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          requiresServer
          onPress={() => navigation.navigate('ItemEditor', { item })}
        />
      )}
      {canDelete && <ActionMenu actions={menuActions} />}
    </>
  );
}
