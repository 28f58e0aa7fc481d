import type { Contact } from '@treuva/domain/contract/contacts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteContactMutation, useUpdateContactMutation } from '../../services/contacts';
import { ArchiveMenu, IconButton } from '../common';

/** The detail screen's header buttons. */
export function ContactActions({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('contacts.write');
  const [updateContact] = useUpdateContactMutation();
  const [deleteContact] = useDeleteContactMutation();
  const openEditor = () => navigation.navigate('ContactEditor', { contactId: contact.id });
  return (
    <>
      {canEdit && (
        <IconButton icon={Pencil} label={t('common.edit')} requiresServer onPress={openEditor} />
      )}
      <ArchiveMenu
        resource="contacts"
        record={contact}
        onUpdate={updateContact}
        onDelete={deleteContact}
      />
    </>
  );
}
