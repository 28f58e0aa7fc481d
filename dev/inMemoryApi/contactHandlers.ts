import {
  applyContactChanges,
  completeContact,
  listMatchingTypes,
} from '@treuva/domain/contacts/contactValues';
import type { Contact, ContactValues } from '@treuva/domain/contract/contacts';
import { ApiError } from '@treuva/domain/errors/apiError';
import { matchesQuery } from '@treuva/domain/searchText';
import {
  compareNames,
  deleteRecord,
  getRecord,
  upsertRecord,
  toPage,
  type CompanyContext,
  type Handlers,
} from './records';

export function insertContact(
  { contacts, company, now }: CompanyContext,
  values: ContactValues,
  importSource: string | null,
): Contact {
  return upsertRecord(contacts, {
    ...values,
    id: crypto.randomUUID(),
    companyId: company.id,
    importSource,
    archived: false,
    createdAt: now,
    updatedAt: now,
  });
}

export const contactHandlers: Handlers = {
  listContacts({ contacts }, { q = '', type, archived = false, ...page }) {
    const matches = [...contacts.values()]
      .filter(contact => contact.archived === archived && matchesQuery(contact.name, q))
      .filter(contact => !type || listMatchingTypes(type).includes(contact.type));
    return toPage(matches.sort(compareNames), page);
  },
  getContact: ({ contacts }, { id }) => getRecord(contacts, id),
  createContact: (context, input) => insertContact(context, completeContact(input), null),
  updateContact({ contacts, now }, { id, archived, ...changes }) {
    const contact = getRecord(contacts, id);
    return upsertRecord(contacts, {
      ...contact,
      ...applyContactChanges(contact, changes),
      archived: archived ?? contact.archived,
      updatedAt: now,
    });
  },
  deleteContact({ contacts, invoices }, { id }) {
    const ownInvoices = [...invoices.values()].filter(invoice => invoice.contactId === id);
    if (ownInvoices.some(invoice => invoice.number)) throw new ApiError('contact_has_invoices');
    if (ownInvoices.length > 0) throw new ApiError('contact_has_drafts');
    return deleteRecord(contacts, id);
  },
};
