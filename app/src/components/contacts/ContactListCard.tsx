import type { Contact } from '@treuva/domain/contract/contacts';
import { memo } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../common';
import { ContactRow } from './ContactRow';

export const ContactListCard = memo(function ContactListCard({ contact }: { contact: Contact }) {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ContactRow
        contact={contact}
        onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
      />
    </RowGroup>
  );
});
