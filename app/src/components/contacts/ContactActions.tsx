import type { Contact } from '@treuva/domain/contract/contacts';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteContactMutation, useUpdateContactMutation } from '../../services/contacts';
import { ActionMenu, IconButton, showSuccessToast, useConfirm } from '../common';

/** The detail screen's header buttons. */
export function ContactActions({ contact: { id, name, archived } }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const canEdit = usePermission('contacts.write');
  const canDelete = usePermission('contacts.delete');
  const [updateContact] = useUpdateContactMutation();
  const [deleteContact] = useDeleteContactMutation();
  const archiveAction = archived ? 'restore' : 'archive';

  async function toggleArchived() {
    const { error } = await updateContact({ id, archived: !archived });
    if (!error) showSuccessToast(t(`contacts.${archiveAction}.done`));
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('contacts.delete.title'),
      message: t('contacts.delete.message', { name }),
      confirmLabel: t('contacts.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteContact({ id });
    if (error) return;
    navigation.goBack();
    showSuccessToast(t('contacts.delete.done'));
  }

  const menuActions = [
    {
      label: t(`contacts.${archiveAction}.action`),
      description: t(`contacts.${archiveAction}.description`),
      icon: archived ? ArchiveRestore : Archive,
      onPress: toggleArchived,
      requiresServer: true,
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: confirmAndDelete,
      requiresServer: true,
    },
  ];
  return (
    <>
      {canEdit && (
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          requiresServer
          onPress={() => navigation.navigate('ContactEditor', { contactId: id })}
        />
      )}
      {canDelete && <ActionMenu actions={menuActions} />}
    </>
  );
}
