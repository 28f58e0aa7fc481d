import { completeContact } from '@treuva/domain/contacts/contactValues';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { WriteContext } from '../context';

export async function createContact(
  { db, companyId, now }: WriteContext,
  input: Input<'createContact'>,
): Promise<Contact> {
  const contact: Contact = {
    id: crypto.randomUUID(),
    companyId,
    ...completeContact(input),
    importSource: null,
    archived: false,
    createdAt: now,
    updatedAt: now,
  };
  await db.insertInto('contacts').values(contact).execute();
  return contact;
}
