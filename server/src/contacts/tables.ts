import type { Contact } from '@treuva/domain/contract/contacts';

export interface ContactTables {
  contacts: Contact;
}
