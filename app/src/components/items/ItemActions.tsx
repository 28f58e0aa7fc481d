import type { Item } from '@treuva/domain/contract/items';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteItemMutation, useUpdateItemMutation } from '../../services/items';
import { ArchiveMenu, IconButton } from '../common';

/** The detail screen's header buttons. */
export function ItemActions({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('items.write');
  const [updateItem] = useUpdateItemMutation();
  const [deleteItem] = useDeleteItemMutation();
  const openEditor = () => navigation.navigate('ItemEditor', { item });
  return (
    <>
      {canEdit && (
        <IconButton icon={Pencil} label={t('common.edit')} requiresServer onPress={openEditor} />
      )}
      <ArchiveMenu resource="items" record={item} onUpdate={updateItem} onDelete={deleteItem} />
    </>
  );
}
