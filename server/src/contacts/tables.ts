import type { Contact } from '@treuva/domain/contract/contacts';

export interface ContactRow extends Contact {
  /** The normalized name. */
  sortName: string;
  /** The normalized text of every searchable field. */
  searchText: string;
}

export interface ContactTables {
  contacts: ContactRow;
}
