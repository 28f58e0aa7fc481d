import type { Contact } from '@treuva/domain/contract/contacts';
import { Avatar, ListRow } from '../common';

export function ContactRow({ contact, onPress }: { contact: Contact; onPress: () => void }) {
  const details = [contact.address.city, contact.email ?? contact.phone];
  return (
    <ListRow
      title={contact.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Avatar name={contact.name} />}
      isTruncated
      onPress={onPress}
    />
  );
}
