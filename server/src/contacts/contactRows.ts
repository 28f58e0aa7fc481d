import { buildContactSearchText } from '@treuva/domain/contacts/contactSearch';
import type { Contact, ContactValues } from '@treuva/domain/contract/contacts';
import { normalizeSearchText } from '@treuva/domain/searchText';
import { truncateCodePoints } from '@treuva/domain/textLength';
import type { CompanyContext } from '../context';
import type { ContactRow } from './tables';

/** Keeps a cursor and an index entry short. Unicode normalization can lengthen a name. */
const MAX_SORT_NAME_LENGTH = 200;

export function buildNewContact(
  { companyId, now }: Pick<CompanyContext, 'companyId' | 'now'>,
  values: ContactValues,
  importSource: string | null = null,
): Contact {
  return {
    id: crypto.randomUUID(),
    companyId,
    ...values,
    importSource,
    archived: false,
    createdAt: now,
    updatedAt: now,
  };
}

/** Adds the derived columns. Every write to `contacts` goes through it. */
export function toContactRow(contact: Contact): ContactRow {
  const sortName = truncateCodePoints(normalizeSearchText(contact.name), MAX_SORT_NAME_LENGTH);
  return { ...contact, sortName, searchText: buildContactSearchText(contact) };
}
